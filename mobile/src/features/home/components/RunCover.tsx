// Covers its parent with the run's first photo, or with an illustration when it has none.
import type { Run } from "@kilosnap/core/runs/run";
import { CoverImage } from "../../../components/CoverImage";
import { RunnerArtwork } from "../../../components/Artwork";
import { useRunCover } from "../../../hooks/library/useLibraryAssets";

export function RunCover({ run, artworkViewBox }: { run: Run; artworkViewBox: string }) {
  const cover = useRunCover(run);
  if (cover === null) return <RunnerArtwork landscape="sunrise" viewBox={artworkViewBox} />;
  return <CoverImage uri={cover.previewUri} />;
}

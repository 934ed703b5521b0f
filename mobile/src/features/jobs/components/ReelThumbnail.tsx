// A reel project's still, covering its parent.
import { CoverImage } from "../../../components/CoverImage";
import { RunnerArtwork } from "../../../components/Artwork";
import { useAdapters } from "../../../hooks/useAdapters";
import { getProjectFilePath } from "../../../services/project.service";
import type { ReelProject } from "../../../store/project.types";

export function ReelThumbnail({ project }: { project: ReelProject }) {
  const { files } = useAdapters();
  if (project.thumbnailFileName === undefined)
    return <RunnerArtwork landscape="night" viewBox="120 0 280 500" />;
  const uri = files.getUri(getProjectFilePath(project.id, project.thumbnailFileName));
  return <CoverImage uri={uri} />;
}

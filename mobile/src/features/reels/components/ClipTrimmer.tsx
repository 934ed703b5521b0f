// A clip's player above its trim controls. Give it the clip's id as `key`.
import { getPlayedRange } from "@kilosnap/core/reels/trim-range";
import { usePlayback } from "../../../hooks/reels/usePlayback";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import type { Clip } from "../../../store/reel-edit.types";
import { ClipPlayer } from "./ClipPlayer";
import { ClipStage } from "./ClipStage";
import { TrimControls } from "./TrimControls";

export function ClipTrimmer({ draft, clip }: { draft: ReelDraft; clip: Clip }) {
  const playback = usePlayback(getPlayedRange(clip).startMs);
  return (
    <>
      <ClipStage projectId={draft.project.id} clip={clip}>
        <ClipPlayer draft={draft} clip={clip} playback={playback} />
      </ClipStage>
      <TrimControls draft={draft} clip={clip} playback={playback} />
    </>
  );
}

// Trims a clip: drag either handle or the part between them, or step each end by one frame.
import {
  FRAME_DURATION_MS,
  getPlayedRange,
  moveTrim,
  type TrimPart,
  type TrimRange,
} from "@kilosnap/core/reels/trim-range";
import { useRef, useState } from "react";
import { View } from "react-native";
import { Row } from "../../../components/Row";
import type { Playback } from "../../../hooks/reels/usePlayback";
import type { ReelDraft } from "../../../hooks/reels/useReelDraft";
import { patchClip } from "../../../services/reels/clip-list.service";
import type { Clip } from "../../../store/reel-edit.types";
import { Filmstrip } from "./Filmstrip";
import { FrameStepper } from "./FrameStepper";
import { TrimWindow } from "./TrimWindow";

/** The middle third of a narrow range always moves the range as a whole. */
function findTouchedPart({ startMs, endMs }: TrimRange, timeMs: number, reachMs: number): TrimPart {
  const innerReachMs = Math.min(reachMs, (endMs - startMs) / 3);
  if (timeMs < startMs + innerReachMs) return "start";
  return timeMs > endMs - innerReachMs ? "end" : "both";
}

export function TrimControls({
  draft,
  clip,
  playback,
}: {
  draft: ReelDraft;
  clip: Clip;
  playback: Playback;
}) {
  const savedRange = getPlayedRange(clip);
  const touch = useRef<{ part: TrimPart; timeMs: number }>({ part: "both", timeMs: 0 });
  const [draggedRange, setDraggedRange] = useState<TrimRange>();
  const range = draggedRange ?? savedRange;

  /** Also shows the frame at the edge that moves. */
  function previewMove(part: TrimPart, deltaMs: number): TrimRange {
    const trim = moveTrim(savedRange, part, deltaMs, clip.durationMs);
    playback.pauseAt(part === "end" ? trim.endMs - FRAME_DURATION_MS : trim.startMs);
    return trim;
  }

  function saveMove(part: TrimPart, deltaMs: number): void {
    const trim = previewMove(part, deltaMs);
    setDraggedRange(undefined);
    if (trim.startMs === savedRange.startMs && trim.endMs === savedRange.endMs) return;
    draft.updateClips((clips) => patchClip(clips, clip.id, { trim }));
  }

  return (
    <View>
      <Filmstrip
        projectId={draft.project.id}
        clip={clip}
        playback={playback}
        onTouch={(timeMs, reachMs) => {
          touch.current = { part: findTouchedPart(savedRange, timeMs, reachMs), timeMs };
        }}
        onDrag={(timeMs) => setDraggedRange(previewMove(touch.current.part, timeMs - touch.current.timeMs))}
        onDragEnd={(timeMs) => saveMove(touch.current.part, timeMs - touch.current.timeMs)}
      >
        <TrimWindow range={range} clipDurationMs={clip.durationMs} onStep={saveMove} />
      </Filmstrip>
      <Row justify="space-between" wrap>
        <FrameStepper label="Start" timeMs={range.startMs} onStep={(deltaMs) => saveMove("start", deltaMs)} />
        <FrameStepper label="End" timeMs={range.endMs} onStep={(deltaMs) => saveMove("end", deltaMs)} />
      </Row>
    </View>
  );
}

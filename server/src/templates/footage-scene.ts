// The plain scene that most templates are made of: a range at normal speed, framed on the runner.
import { findFrameIndex, getFrameTime } from "../render/frame-times";
import type { ScenePlan, SceneTiming } from "../render/plan";
import { getSourceTime } from "../render/timing";
import { followRunner } from "./analysis/follow-runner";
import type { ClipContext } from "./template";
import type { TimeRange } from "./trim";

export async function planFootageScene(
  { source, signal }: ClipContext,
  range: TimeRange,
): Promise<ScenePlan> {
  const timing: SceneTiming = { type: "play", startMs: range.startMs, endMs: range.endMs };
  const { getCenter, subjectAreas } = await followRunner(source, range, signal);
  return {
    timing,
    // By the shown frame's own time: a crop that moved over a repeated frame would make the runner judder.
    getCropCenter: (frameIndex) =>
      getCenter(getFrameTime(source, findFrameIndex(source, getSourceTime(timing, frameIndex)))),
    subjectAreas,
    audio: "source",
    layers: [],
  };
}

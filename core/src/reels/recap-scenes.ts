// Chooses the video that stands for each run in a Monthly Recap.
import type { TimedClip } from "../runs/km-slots";
import type { TimeWindow } from "../runs/media-window";
import type { Run } from "../runs/run";
import { isClipTooLong } from "./limits";

type TimedRun = Pick<Run, "startAt" | "endAt">;

/** One clip length of slack at each end covers videos stamped at their start and at their end alike. */
function isFilmedDuring({ capturedAtMs, durationMs }: TimedClip, { fromMs, toMs }: TimeWindow): boolean {
  if (capturedAtMs === null) return false;
  return capturedAtMs + durationMs >= fromMs && capturedAtMs - durationMs <= toMs;
}

/** The runs that have a usable video, oldest first. The longest video gives the server the most to choose from. */
export function listRecapScenes<SceneRun extends TimedRun, Video extends TimedClip>(
  runs: readonly SceneRun[],
  videos: readonly Video[],
): { run: SceneRun; video: Video }[] {
  const unusedVideos = videos
    .filter((video) => !isClipTooLong(video.durationMs))
    .sort((first, second) => second.durationMs - first.durationMs);

  return [...runs]
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt))
    .flatMap((run) => {
      const window = { fromMs: Date.parse(run.startAt), toMs: Date.parse(run.endAt) };
      const index = unusedVideos.findIndex((video) => isFilmedDuring(video, window));
      return index < 0 ? [] : unusedVideos.splice(index, 1).map((video) => ({ run, video }));
    });
}

// Chooses which part of a clip to show.
import { clamp } from "@kilosnap/core/math";
import { findFrameIndex, getFrameTime } from "../../render/frame-times";
import type { MediaSource } from "../../render/probe";
import type { ClipContext } from "../template";
import { getTrimRange, type TimeRange } from "../trim";
import { isCropped } from "./follow-runner";
import { type Moment, scanClip } from "./scan-clip";

export interface RatedPart extends TimeRange {
  score: number;
}

/** The phone is still being raised, or already lowered, this close to the ends of a recording. */
const EDGE_MARGIN_MS = 1000;
/** With less room than this to move a part, the middle is taken without a scan. */
const MIN_SEARCH_RANGE_MS = 500;
const EDGE_PENALTY = 0.3;
const OFF_CENTER_PENALTY = 0.03;
const MOVEMENT_PENALTY = 0.5;
const NO_RUNNER_FACTOR = 0.5;

export function getRunnerFactor(moment: Moment): number {
  return moment.hasRunner ? 1 : NO_RUNNER_FACTOR;
}

/** The moments in `part`, and the one on either side of it: a fault may begin anywhere between two. */
function listCoveredMoments(moments: readonly Moment[], part: TimeRange): Moment[] {
  return moments.filter(
    (_, index) =>
      (moments[index + 1]?.timeMs ?? Infinity) > part.startMs + 1 &&
      (moments[index - 1]?.timeMs ?? -Infinity) < part.endMs - 1,
  );
}

/** Every candidate part of `durationMs` within `range`, best first. A part is as good as its worst moment allows. */
export function rankParts(
  source: MediaSource,
  moments: readonly Moment[],
  {
    range,
    durationMs,
    rateMoment,
  }: { range: TimeRange; durationMs: number; rateMoment(moment: Moment): number },
): RatedPart[] {
  const slackMs = range.endMs - range.startMs - durationMs;
  const marginMs = Math.min(EDGE_MARGIN_MS, slackMs / 2);
  // Sampled times are usually keyframes, from which rendering decodes nothing that it discards.
  const sampledOffsets = moments
    .map((moment) => moment.timeMs - range.startMs)
    .filter((offsetMs) => offsetMs <= slackMs);
  const parts = [...sampledOffsets, slackMs / 2, slackMs].map((offsetMs) => {
    const frameTimeMs = getFrameTime(source, findFrameIndex(source, range.startMs + offsetMs));
    const startMs = clamp(frameTimeMs, range.startMs, range.startMs + slackMs);
    const part = { startMs, endMs: startMs + durationMs };
    const ratings = listCoveredMoments(moments, part).map(rateMoment);
    const meanRating = ratings.reduce((sum, rating) => sum + rating, 0) / ratings.length;
    const edgeDistanceMs = Math.min(offsetMs, slackMs - offsetMs);
    const positionFactor =
      1 -
      EDGE_PENALTY * Math.max(0, 1 - edgeDistanceMs / marginMs) -
      OFF_CENTER_PENALTY * (1 - (2 * edgeDistanceMs) / slackMs);
    // The constant lets the position decide between parts with nothing to rate.
    return { ...part, score: ((meanRating + Math.min(...ratings) || 0) + 0.01) * positionFactor };
  });
  return parts.sort((first, second) => second.score - first.score);
}

/** The sharpest, steadiest, best exposed `durationMs` of the clip's trim range. A shorter range is kept whole. */
export async function choosePart(context: ClipContext, durationMs: number): Promise<TimeRange> {
  const { source, signal } = context;
  const range = getTrimRange(context);
  const slackMs = range.endMs - range.startMs - durationMs;
  if (slackMs <= 0) return range;

  const moments =
    slackMs < MIN_SEARCH_RANGE_MS
      ? []
      : await scanClip(source, range, { findsRunner: isCropped(source), signal });
  const rateMoment = (moment: Moment) =>
    moment.quality * (1 - MOVEMENT_PENALTY * moment.movement) * getRunnerFactor(moment);
  const [bestPart = range] = rankParts(source, moments, { range, durationMs, rateMoment });
  return bestPart;
}

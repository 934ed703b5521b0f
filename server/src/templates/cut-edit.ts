// Cut Edit: the liveliest sharp moments of each clip, favouring a runner in frame, in time order.
import { clamp } from "@kilosnap/core/math";
import { getRunnerFactor, rankParts } from "./analysis/choose-part";
import { type Moment, scanClip } from "./analysis/scan-clip";
import { planFootageScene } from "./footage-scene";
import { addClosingStats } from "./stats-layer";
import type { ClipContext, ClipPlanner } from "./template";
import { getTrimRange, type TimeRange } from "./trim";

const HIGHLIGHT_MS = 2000;
/** A clip gives about one highlight for each stretch of this length. */
const FOOTAGE_PER_HIGHLIGHT_MS = 6000;
const MAX_REEL_MS = 24_000;
/** Highlights closer than this would read as a glitch, not a cut. */
const MIN_GAP_MS = 900;
/** A further highlight must score at least this fraction of the clip's best. */
const MIN_RELATIVE_SCORE = 0.6;
const STILL_RATING = 0.25;

function rateMoment(moment: Moment): number {
  return moment.quality ** 2 * (STILL_RATING + moment.movement) * getRunnerFactor(moment);
}

async function chooseHighlights(context: ClipContext): Promise<TimeRange[]> {
  const { request, source, signal } = context;
  const range = getTrimRange(context);
  const rangeMs = range.endMs - range.startMs;
  if (rangeMs <= HIGHLIGHT_MS) return [range];

  const maxCount = Math.floor(MAX_REEL_MS / HIGHLIGHT_MS / request.clips.length);
  const count = clamp(Math.round(rangeMs / FOOTAGE_PER_HIGHLIGHT_MS), 1, maxCount);
  const moments = await scanClip(source, range, { findsRunner: true, signal });
  const parts = rankParts(source, moments, { range, durationMs: HIGHLIGHT_MS, rateMoment });
  const minScore = (parts[0]?.score ?? 0) * MIN_RELATIVE_SCORE;

  const highlights: TimeRange[] = [];
  for (const part of parts) {
    const isApart = highlights.every(
      ({ startMs }) => Math.abs(startMs - part.startMs) >= HIGHLIGHT_MS + MIN_GAP_MS,
    );
    if (isApart && part.score >= minScore && highlights.length < count) highlights.push(part);
  }
  return highlights.sort((first, second) => first.startMs - second.startMs);
}

export const planCutEditClip: ClipPlanner = async (context) => {
  const scenes = [];
  for (const range of await chooseHighlights(context)) scenes.push(await planFootageScene(context, range));
  return { scenes: await addClosingStats(scenes, context) };
};

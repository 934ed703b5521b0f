// What the parser knows about a page, and how its other figures relate to the selected run.
import type { Candidate, Candidates } from "./candidates";
import { getDistanceM, type Combination } from "./combinations";
import { isSameRow, measureGap } from "./geometry";
import type { PageLine } from "./page-line";
import type { Figure } from "./regions";

/** A half marathon, with a margin for the error of GPS. */
const MAX_UNTITLED_DISTANCE_M = 22_000;
/** Pauses rarely make elapsed time a greater multiple of moving time. */
export const MAX_ELAPSED_RATIO = 3;

export interface PageAnalysis {
  lines: readonly PageLine[];
  figures: readonly Figure[];
  candidates: Candidates;
  combinations: readonly Combination[];
}

/** The cells of one row belong together, however far apart they are. */
export function measureSeparation({ figure: first }: Candidate, { figure: second }: Candidate): number {
  return isSameRow(first.frame, second.frame) ? 0 : measureGap(first.frame, second.frame);
}

export function isSelected({ figure }: Candidate, { distance, duration, rate }: Combination): boolean {
  return [distance, duration, rate].some((candidate) => candidate?.figure === figure);
}

/** Such a distance passes only with a start time or a title, which may belong to a shorter run on the page. */
export function isLongDistance(selected: Combination): boolean {
  return getDistanceM(selected) > MAX_UNTITLED_DISTANCE_M;
}

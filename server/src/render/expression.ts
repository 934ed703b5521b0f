// Turns values computed in Node into ffmpeg filter expressions.
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";

/** `value` applies from `from` up to the next step. */
export interface Step {
  from: number;
  value: number;
}

function buildSearchTree(variable: string, steps: readonly Step[]): string {
  const middleIndex = steps.length >> 1;
  const middle = steps[middleIndex];
  if (middle === undefined) throw new Error("buildStepExpression: steps is empty");
  if (steps.length === 1) return String(middle.value);
  const below = buildSearchTree(variable, steps.slice(0, middleIndex));
  const above = buildSearchTree(variable, steps.slice(middleIndex));
  return `if(lt(${variable},${Number(middle.from.toFixed(4))}),${below},${above})`;
}

/** A step function of `variable`, as a binary search: ffmpeg limits an expression's nesting to 100 levels. */
export function buildStepExpression(variable: string, steps: readonly Step[]): string {
  const changes = steps.filter((step, index) => step.value !== steps[index - 1]?.value);
  return buildSearchTree(variable, changes);
}

/** `values[variable]` for a frame counter; past the end, the last value. */
export function buildTableExpression(variable: string, values: readonly number[]): string {
  return buildStepExpression(
    variable,
    values.map((value, index) => ({ from: index, value })),
  );
}

/** `values[0]` at output frame `frameOffset` and so on, by time: filters differ in where their counters start. */
export function buildFrameExpression(values: readonly number[], frameOffset = 0): string {
  return buildStepExpression(
    "t",
    values.map((value, index) => ({
      from: (frameOffset + index - 0.5) / REEL_FORMAT.framesPerSecond,
      value,
    })),
  );
}

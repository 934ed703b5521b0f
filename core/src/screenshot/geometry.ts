// Spatial relations between text frames.
import type { TextFrame } from "./text-line";

export function getCenterX(frame: TextFrame): number {
  return frame.left + frame.width / 2;
}

export function getCenterY(frame: TextFrame): number {
  return frame.top + frame.height / 2;
}

/** Negative when the frames overlap horizontally. */
export function measureHorizontalGap(first: TextFrame, second: TextFrame): number {
  return Math.abs(getCenterX(first) - getCenterX(second)) - (first.width + second.width) / 2;
}

/** Negative when the frames overlap vertically. */
export function measureVerticalGap(first: TextFrame, second: TextFrame): number {
  return Math.abs(getCenterY(first) - getCenterY(second)) - (first.height + second.height) / 2;
}

export function measureGap(first: TextFrame, second: TextFrame): number {
  return Math.hypot(
    Math.max(0, measureHorizontalGap(first, second)),
    Math.max(0, measureVerticalGap(first, second)),
  );
}

export function isSameRow(first: TextFrame, second: TextFrame): boolean {
  return measureVerticalGap(first, second) < -Math.min(first.height, second.height) / 2;
}

/** True when the frames are left-aligned, centred or right-aligned. */
export function isSameColumn(first: TextFrame, second: TextFrame): boolean {
  const tolerance = Math.min(first.height, second.height) * 0.6;
  return [0, 0.5, 1].some(
    (anchor) =>
      Math.abs(first.left + first.width * anchor - second.left - second.width * anchor) <= tolerance,
  );
}

/** 1 for equal heights, and greater otherwise. */
export function measureHeightMismatch(first: TextFrame, second: TextFrame): number {
  return Math.max(first.height / second.height, second.height / first.height);
}

/** True when `values` rise in equal steps, to within `tolerance` of a step. A lost value doubles a step. */
export function isEvenlySpaced(values: readonly number[], tolerance: number): boolean {
  const steps = values.slice(1).map((value, index) => value - (values[index] ?? 0));
  const smallestStep = Math.min(...steps);
  const isRegular = (step: number) =>
    [1, 2].some((multiple) => Math.abs(step / smallestStep - multiple) < tolerance);
  return smallestStep > 0 && steps.every(isRegular);
}

/** The part of `frame` between two fractions of its width. */
export function sliceFrame(frame: TextFrame, startFraction: number, endFraction: number): TextFrame {
  return {
    ...frame,
    left: frame.left + frame.width * startFraction,
    width: frame.width * (endFraction - startFraction),
  };
}

/** The item with the lowest finite cost. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item | undefined {
  let bestItem: Item | undefined;
  let lowestCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < lowestCost) [bestItem, lowestCost] = [item, cost];
  }
  return bestItem;
}

// Finds the frames of a segment that repeat the one before, so that each is graded and composited only once.
import { isDeepStrictEqual } from "node:util";
import type { ScenePlan } from "./plan";
import { listPlayedPictures, type Segment } from "./segments";

/** One flag per frame of consecutive runs: true on the first frame of each. */
export function markRunStarts(runLengths: readonly number[]): boolean[] {
  return runLengths.flatMap((length) => Array.from({ length }, (_, index) => index === 0));
}

/** Whether the zoom, the grade or a layer can differ from that of the scene's previous frame. */
function isAnimated({ zoom, getGrade, layers }: ScenePlan, frameIndex: number): boolean {
  return (
    zoom?.from !== zoom?.to ||
    !isDeepStrictEqual(getGrade?.(frameIndex), getGrade?.(frameIndex - 1)) ||
    layers.some((layer) => frameIndex <= (layer.staticFromFrameIndex ?? Infinity))
  );
}

/** The length of each run of identical output frames, in order. */
export function listStillRunLengths(segment: Segment): number[] {
  const isNewPicture = markRunStarts(listPlayedPictures(segment).map((picture) => picture.frameCount));
  const startIndexes = segment.spans.flatMap(({ scene, firstFrameIndex, frameOffset, frameCount }) =>
    Array.from({ length: frameCount }, (_, index) => index)
      .filter(
        (index) =>
          index === 0 || isNewPicture[frameOffset + index] || isAnimated(scene, firstFrameIndex + index),
      )
      .map((index) => frameOffset + index),
  );
  return startIndexes.map(
    (startIndex, runIndex) => (startIndexes[runIndex + 1] ?? segment.frameCount) - startIndex,
  );
}

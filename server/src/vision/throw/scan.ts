// The first pass: reduces a stream of small frames to camera poses and moving blobs, in bounded memory.
import type { RgbImage } from "../image";
import { estimateCameraMotion } from "./camera-motion";
import { type ChangedPixels, findChangedPixels } from "./changed-pixels";
import { groupBlobs, type MovingBlob } from "./moving-blobs";
import { buildPyramid, type Pyramid } from "./optical-flow";
import { composeTransforms, getRelativeTransform, IDENTITY, type Similarity } from "./similarity";

export interface ScannedFrame {
  timeMs: number;
  /** Maps the frame's pixels to those of the first scanned frame. */
  camera: Similarity;
  changes: ChangedPixels;
  blobs: MovingBlob[];
}

interface BufferedFrame {
  image: RgbImage;
  frame: ScannedFrame;
}

/** In this many frames a shoe moves clear of itself even near the top of a vertical throw. */
const REFERENCE_OFFSET = 5;
const BUFFER_LENGTH = 2 * REFERENCE_OFFSET + 1;
const MIN_REFERENCE_OFFSET = 2;

/** Near either end of the clip, both references come from the same side. */
function chooseReferenceIndexes(index: number, lastIndex: number): [number, number] {
  if (index < MIN_REFERENCE_OFFSET) return [index + REFERENCE_OFFSET, lastIndex];
  if (index > lastIndex - MIN_REFERENCE_OFFSET) return [index - REFERENCE_OFFSET, 0];
  return [Math.max(0, index - REFERENCE_OFFSET), Math.min(lastIndex, index + REFERENCE_OFFSET)];
}

function detectBlobs(buffer: readonly BufferedFrame[], index: number, threshold: number): void {
  const current = buffer[index];
  const [first, second] = chooseReferenceIndexes(index, buffer.length - 1).map(
    (referenceIndex) => buffer[referenceIndex],
  );
  if (!current || !first || !second) return;
  const alignFrame = ({ image, frame }: BufferedFrame) => ({
    image,
    transform: getRelativeTransform(current.frame.camera, frame.camera),
  });
  current.frame.changes = findChangedPixels(current.image, alignFrame(first), alignFrame(second), threshold);
  current.frame.blobs = groupBlobs(current.frame.changes, current.image);
}

/** Holds at most `BUFFER_LENGTH` images at a time. */
export async function scanFrames(
  images: AsyncIterable<RgbImage & { timeMs: number }>,
  threshold: number,
): Promise<ScannedFrame[]> {
  const frames: ScannedFrame[] = [];
  const buffer: BufferedFrame[] = [];
  let pendingIndex = 0;
  let camera = IDENTITY;
  let previousPyramid: Pyramid | undefined;
  for await (const image of images) {
    const pyramid = buildPyramid(image);
    if (previousPyramid) camera = composeTransforms(camera, estimateCameraMotion(pyramid, previousPyramid));
    previousPyramid = pyramid;

    if (buffer.length === BUFFER_LENGTH) {
      while (pendingIndex <= REFERENCE_OFFSET) detectBlobs(buffer, pendingIndex++, threshold);
      buffer.shift();
      pendingIndex--;
    }
    const frame = { timeMs: image.timeMs, camera, changes: new Int32Array(), blobs: [] };
    frames.push(frame);
    buffer.push({ image, frame });
  }
  while (pendingIndex < buffer.length) detectBlobs(buffer, pendingIndex++, threshold);
  return frames;
}

// Resolves a clip's scenes to the pictures they show, divided into segments that one ffmpeg process each encodes.
import { lerp, type Rectangle, type Size } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { findFrameIndex, getFrameTime } from "./frame-times";
import { getCropRectangle } from "./framing";
import type { ScenePlan } from "./plan";
import type { MediaSource } from "./probe";
import { countSceneFrames, getSourceRange, getSourceTime } from "./timing";

/** One crop of one source frame, shown for `frameCount` consecutive output frames. */
export interface Picture {
  sourceIndex: number;
  crop: Rectangle;
  frameCount: number;
}

/** The consecutive output frames of a segment that belong to one scene. */
export interface SceneSpan {
  scene: ScenePlan;
  /** Index of the span's first frame in the scene. */
  firstFrameIndex: number;
  /** Index of that frame in the segment. */
  frameOffset: number;
  frameCount: number;
}

/** Frames that one pass over the source yields, so a scene that continues the previous one shares its segment. */
export interface Segment {
  spans: [SceneSpan, ...SceneSpan[]];
  frameCount: number;
  /** In source order, which is the opposite of playback order when `isReversed`. */
  pictures: [Picture, ...Picture[]];
  isReversed: boolean;
}

/** The `reverse` filter holds a whole segment in memory, at 1.5 bytes a pixel. */
const MAX_REVERSED_PIXELS = 36 * countPixels(REEL_FORMAT);
/** Between scenes, a longer gap in the source is seeked over and not decoded. */
const MAX_DECODED_GAP_MS = 500;

function countPixels({ width, height }: Size): number {
  return width * height;
}

/** The zoom of the crop; a scene whose zoom changes magnifies that crop further. */
export function getBaseZoom({ zoom }: ScenePlan): number {
  return zoom ? Math.min(zoom.from, zoom.to) : 1;
}

export function getZoom({ zoom, timing }: ScenePlan, frameIndex: number): number {
  return zoom ? lerp(zoom.from, zoom.to, frameIndex / Math.max(1, countSceneFrames(timing) - 1)) : 1;
}

function getPicture(source: MediaSource, scene: ScenePlan, frameIndex: number): Picture {
  return {
    sourceIndex: findFrameIndex(source, getSourceTime(scene.timing, frameIndex)),
    crop: getCropRectangle(source, scene.getCropCenter?.(frameIndex), getBaseZoom(scene)),
    frameCount: 1,
  };
}

function isSamePicture(first: Picture, second: Picture): boolean {
  return (
    first.sourceIndex === second.sourceIndex &&
    first.crop.x === second.crop.x &&
    first.crop.y === second.crop.y
  );
}

export function listPlayedPictures({ pictures, isReversed }: Segment): readonly Picture[] {
  return isReversed ? pictures.toReversed() : pictures;
}

function getLastPlayedPicture({ pictures, isReversed }: Segment): Picture {
  return pictures.at(isReversed ? 0 : -1) ?? pictures[0];
}

/** Whether the pass that decodes `segment` can go on to `scene`, which starts with `picture`. */
function canContinue(source: MediaSource, segment: Segment, scene: ScenePlan, picture: Picture): boolean {
  const lastTimeMs = getFrameTime(source, getLastPlayedPicture(segment).sourceIndex);
  const direction = segment.isReversed ? -1 : 1;
  const gapMs = direction * (getFrameTime(source, picture.sourceIndex) - lastTimeMs);
  const { startMs, endMs } = getSourceRange(scene.timing);
  const hasZoom = scene.zoom !== undefined || segment.spans[0].scene.zoom !== undefined;
  return !hasZoom && direction * (endMs - startMs) >= 0 && gapMs >= 0 && gapMs <= MAX_DECODED_GAP_MS;
}

/** Pictures are reversed at the size of their crop or of the reel, whichever is smaller. */
function hasCapacity(segment: Segment, picture: Picture): boolean {
  if (!segment.isReversed || isSamePicture(getLastPlayedPicture(segment), picture)) return true;
  const pixelCount = Math.min(countPixels(picture.crop), countPixels(REEL_FORMAT));
  return (segment.pictures.length + 1) * pixelCount <= MAX_REVERSED_PIXELS;
}

function createSegment(scene: ScenePlan, frameIndex: number, picture: Picture): Segment {
  const { startMs, endMs } = getSourceRange(scene.timing);
  const span = { scene, firstFrameIndex: frameIndex, frameOffset: 0, frameCount: 1 };
  return { spans: [span], frameCount: 1, pictures: [picture], isReversed: startMs > endMs };
}

function appendFrame(segment: Segment, scene: ScenePlan, frameIndex: number, picture: Picture): void {
  const lastPicture = getLastPlayedPicture(segment);
  if (isSamePicture(lastPicture, picture)) lastPicture.frameCount++;
  else if (segment.isReversed) segment.pictures.unshift(picture);
  else segment.pictures.push(picture);

  const lastSpan = segment.spans.at(-1);
  if (lastSpan && frameIndex > 0) lastSpan.frameCount++;
  else segment.spans.push({ scene, firstFrameIndex: 0, frameOffset: segment.frameCount, frameCount: 1 });
  segment.frameCount++;
}

/** The segments of `scenes`, in playback order. */
export function splitIntoSegments(source: MediaSource, scenes: readonly ScenePlan[]): Segment[] {
  const segments: Segment[] = [];
  for (const scene of scenes) {
    for (let frameIndex = 0; frameIndex < countSceneFrames(scene.timing); frameIndex++) {
      const picture = getPicture(source, scene, frameIndex);
      const segment = segments.at(-1);
      const isContinued = segment && (frameIndex > 0 || canContinue(source, segment, scene, picture));
      if (isContinued && hasCapacity(segment, picture)) appendFrame(segment, scene, frameIndex, picture);
      else segments.push(createSegment(scene, frameIndex, picture));
    }
  }
  return segments;
}

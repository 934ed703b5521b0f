// Resolves a scene to the pictures it shows, divided into segments that one ffmpeg process each encodes.
import { lerp, type Rectangle } from "@kilosnap/core/math";
import { findFrameIndex } from "./frame-times";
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

export interface Segment {
  scene: ScenePlan;
  /** Index in the scene of the segment's first output frame. */
  firstFrameIndex: number;
  frameCount: number;
  /** In source order, which is the opposite of playback order when `isReversed`. */
  pictures: [Picture, ...Picture[]];
  isReversed: boolean;
}

/** The `reverse` filter holds a whole segment in memory, at 3.1 MB a picture. */
const MAX_REVERSED_PICTURES = 48;

/** The zoom of the crop; a scene whose zoom changes magnifies that crop further. */
export function getBaseZoom({ zoom }: ScenePlan): number {
  return zoom ? Math.min(zoom.from, zoom.to) : 1;
}

export function getZoom({ zoom, timing }: ScenePlan, frameIndex: number): number {
  return zoom ? lerp(zoom.from, zoom.to, frameIndex / Math.max(1, countSceneFrames(timing) - 1)) : 1;
}

function listPictures(source: MediaSource, scene: ScenePlan): Picture[] {
  const pictures: Picture[] = [];
  for (let frameIndex = 0; frameIndex < countSceneFrames(scene.timing); frameIndex++) {
    const sourceIndex = findFrameIndex(source, getSourceTime(scene.timing, frameIndex));
    const crop = getCropRectangle(source, scene.getCropCenter?.(frameIndex), getBaseZoom(scene));
    const previous = pictures.at(-1);
    const isRepeat =
      previous?.sourceIndex === sourceIndex && previous.crop.x === crop.x && previous.crop.y === crop.y;
    if (isRepeat) previous.frameCount++;
    else pictures.push({ sourceIndex, crop, frameCount: 1 });
  }
  return pictures;
}

/** The scene's segments in playback order. Only a reversed scene has more than one. */
export function splitIntoSegments(source: MediaSource, scene: ScenePlan): Segment[] {
  const { startMs, endMs } = getSourceRange(scene.timing);
  const isReversed = startMs > endMs;
  const segments: Segment[] = [];
  let firstFrameIndex = 0;
  for (const picture of listPictures(source, scene)) {
    const segment = segments.at(-1);
    if (!segment || (isReversed && segment.pictures.length === MAX_REVERSED_PICTURES)) {
      segments.push({
        scene,
        firstFrameIndex,
        frameCount: picture.frameCount,
        pictures: [picture],
        isReversed,
      });
    } else {
      if (isReversed) segment.pictures.unshift(picture);
      else segment.pictures.push(picture);
      segment.frameCount += picture.frameCount;
    }
    firstFrameIndex += picture.frameCount;
  }
  return segments;
}

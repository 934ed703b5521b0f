// Places a screenshot in a viewport so that the figures that were read are as large as possible.
import { clamp, type Point, type Size } from "../math";
import type { TextFrame } from "./text-line";

/** Context around the frames, as a fraction of the picture's width. */
const MARGIN = 0.06;

/** Centres `focus` in the viewport without uncovering it; a picture that fits is centred instead. */
function calculateOffset(focus: number, pictureLength: number, viewportLength: number): number {
  const slack = viewportLength - pictureLength;
  return slack >= 0 ? slack / 2 : clamp(viewportLength / 2 - focus, slack, 0);
}

/** The picture's scale and the position of its top left corner. Without frames, all of it is shown. */
export function fitPreview(
  picture: Size,
  frames: readonly TextFrame[],
  viewport: Size,
): Point & { scale: number } {
  const focusFrames = frames.length > 0 ? frames : [{ left: 0, top: 0, ...picture }];
  const margin = picture.width * MARGIN;
  const left = Math.max(0, Math.min(...focusFrames.map((frame) => frame.left)) - margin);
  const top = Math.max(0, Math.min(...focusFrames.map((frame) => frame.top)) - margin);
  const right = Math.min(
    picture.width,
    Math.max(...focusFrames.map((frame) => frame.left + frame.width)) + margin,
  );
  const bottom = Math.min(
    picture.height,
    Math.max(...focusFrames.map((frame) => frame.top + frame.height)) + margin,
  );

  const scale = Math.min(viewport.width / (right - left), viewport.height / (bottom - top));
  return {
    scale,
    x: calculateOffset(((left + right) / 2) * scale, picture.width * scale, viewport.width),
    y: calculateOffset(((top + bottom) / 2) * scale, picture.height * scale, viewport.height),
  };
}

// The filter chain that turns decoded source frames into a segment's 1080x1920 footage.
import type { Size } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { buildColourFilters } from "./colour";
import { buildFrameExpression, buildTableExpression } from "./expression";
import { buildSelectFilters } from "./frame-times";
import type { Grade } from "./plan";
import type { MediaSource } from "./probe";
import { getBaseZoom, getZoom, listPlayedPictures, type SceneSpan, type Segment } from "./segments";
import { markRunStarts } from "./still-frames";

const NEUTRAL_GRADE: Grade = { brightness: 1, saturation: 1 };
/** In fractions of the luma range, as `eq` takes them. It rounds its offset down to a hundredth. */
const BLACK_TO_MID_GREY = (128 - 16) / 255;
const EQ_ROUNDING = 0.009;

function isGraded({ brightness, saturation }: Grade): boolean {
  return brightness !== 1 || saturation !== 1;
}

function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}

/** Outputs input frame N `repeatCounts[N]` times. The last frame stands in for any that fail to decode. */
export function buildRepeatFilters(repeatCounts: readonly number[]): string[] {
  let totalCount = 0;
  const delays = repeatCounts.map((repeatCount, index) => {
    const delay = totalCount - index;
    totalCount += repeatCount;
    return delay;
  });
  return [
    "tpad=stop=-1:stop_mode=clone",
    `settb=1/${REEL_FORMAT.framesPerSecond}`,
    `setpts='N+${buildTableExpression("N", delays)}'`,
    `fps=${REEL_FORMAT.framesPerSecond}`,
    `trim=end_frame=${totalCount}`,
  ];
}

/** Outputs the source frame of each picture, in source order. */
function buildPictureFilters(source: MediaSource, { pictures }: Segment): string[] {
  const pictureCounts = new Map<number, number>();
  for (const { sourceIndex } of pictures)
    pictureCounts.set(sourceIndex, (pictureCounts.get(sourceIndex) ?? 0) + 1);
  return [
    ...buildSelectFilters(source, [...pictureCounts.keys()]),
    ...buildRepeatFilters([...pictureCounts.values()]),
  ];
}

function buildCropFilters(source: MediaSource, { pictures }: Segment): string[] {
  const [{ crop }] = pictures;
  if (isSameSize(crop, source)) return [];
  // Relative to iw and ih, which differ from the source's size when its pixels are not square.
  const toColumns = `*iw/${source.width}`;
  const toRows = `*ih/${source.height}`;
  const evenSize = `2*floor(${crop.width / 2}${toColumns}):2*floor(${crop.height / 2}${toRows})`;
  const [x, y] = (["x", "y"] as const).map((axis) =>
    buildTableExpression(
      "n",
      pictures.map((picture) => picture.crop[axis]),
    ),
  );
  return [`crop=${evenSize}:'${x}${toColumns}':'${y}${toRows}':exact=1`];
}

/** Converts colour and reverses at the smaller of the two sizes, where both cost less. */
function buildConversionFilters(source: MediaSource, { pictures, isReversed }: Segment): string[] {
  const scale = `scale=${REEL_FORMAT.width}:${REEL_FORMAT.height}:flags=bicubic`;
  // A cropped frame keeps the whole source frame in memory until it is copied.
  const filters = [...buildColourFilters(source.colour), ...(isReversed ? ["copy", "reverse"] : [])];
  const isReduced = pictures[0].crop.width > REEL_FORMAT.width;
  return [...(isReduced ? [scale, ...filters] : [...filters, scale]), "format=yuv420p", "setsar=1"];
}

/** `perspective` resamples at subpixel positions; `zoompan` and `crop` round, which makes a slow zoom shake. */
function buildZoomFilters({ scene, firstFrameIndex }: SceneSpan): string[] {
  if (scene.zoom?.from === scene.zoom?.to) return [];
  const getMagnification = (frameIndex: number) => getZoom(scene, frameIndex) / getBaseZoom(scene);
  const increment = getMagnification(1) - getMagnification(0);
  const inset = `(1-1/(${getMagnification(firstFrameIndex)}+${increment}*(in-1)))/2`;
  const [left, right, top, bottom] = [`W*${inset}`, `W-W*${inset}`, `H*${inset}`, `H-H*${inset}`];
  return [`perspective=${[left, top, right, top, left, bottom, right, bottom].join(":")}:eval=frame`];
}

/** `eq` scales luma about mid-grey, so an offset restores the black level. Its saturation would tint; `hue` does not. */
function buildGradeFilters({ spans }: Segment): string[] {
  const grades = spans.flatMap(({ scene, firstFrameIndex, frameCount }) =>
    Array.from(
      { length: frameCount },
      (_, index) => scene.getGrade?.(firstFrameIndex + index) ?? NEUTRAL_GRADE,
    ),
  );
  if (!grades.some(isGraded)) return [];

  const buildExpression = (getValue: (grade: Grade) => number) =>
    buildFrameExpression(grades.map((grade) => Number(getValue(grade).toFixed(3))));
  const enable = buildExpression((grade) => Number(isGraded(grade)));
  const lumaGain = buildExpression(({ brightness }) => brightness);
  const lumaOffset = buildExpression(({ brightness }) => (brightness - 1) * BLACK_TO_MID_GREY + EQ_ROUNDING);
  const chromaGain = buildExpression(({ brightness, saturation }) => brightness * saturation);
  return [
    `eq=eval=frame:contrast='${lumaGain}':brightness='${lumaOffset}':enable='${enable}'`,
    `hue=s='${chromaGain}':enable='${enable}'`,
  ];
}

/** Outputs only the first frame of each run of `stillRunLengths`, at its own time. */
export function buildFootageFilters(
  source: MediaSource,
  segment: Segment,
  stillRunLengths: readonly number[],
): string[] {
  // A photo arrives as one RGB frame that is already cropped and scaled.
  const pictureFilters =
    source.mediaType === "photo"
      ? ["scale=out_color_matrix=bt709:out_range=tv", "format=yuv420p", "setsar=1"]
      : [
          ...buildPictureFilters(source, segment),
          ...buildCropFilters(source, segment),
          ...buildConversionFilters(source, segment),
        ];
  return [
    ...pictureFilters,
    ...buildRepeatFilters(listPlayedPictures(segment).map((picture) => picture.frameCount)),
    `select='${buildFrameExpression(markRunStarts(stillRunLengths).map(Number))}'`,
    ...buildZoomFilters(segment.spans[0]),
    ...buildGradeFilters(segment),
  ];
}

// The filter chain that turns decoded source frames into a segment's 1080x1920 footage.
import type { Size } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { buildColourFilters } from "./colour";
import { buildStepExpression, buildTableExpression } from "./expression";
import { buildSelectFilters, formatSeconds } from "./frame-times";
import type { MediaSource } from "./probe";
import { getBaseZoom, getZoom, type Segment } from "./segments";
import { FRAME_DURATION_MS } from "./timing";

function isSameSize(first: Size, second: Size): boolean {
  return first.width === second.width && first.height === second.height;
}

/** Outputs input frame N `repeatCounts[N]` times. The last frame stands in for any that fail to decode. */
function buildRepeatFilters(repeatCounts: readonly number[]): string[] {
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

/** Converts colour at the smaller of the two sizes, where it costs less. */
function buildConversionFilters(source: MediaSource, cropSize: Size): string[] {
  const scale = `scale=${REEL_FORMAT.width}:${REEL_FORMAT.height}:flags=bicubic`;
  const colourFilters = buildColourFilters(source.colour);
  const filters = cropSize.width > REEL_FORMAT.width ? [scale, ...colourFilters] : [...colourFilters, scale];
  return [...filters, "format=yuv420p", "setsar=1"];
}

/** `perspective` resamples at subpixel positions; `zoompan` and `crop` round, which makes a slow zoom shake. */
function buildZoomFilters({ scene, firstFrameIndex }: Segment): string[] {
  if (scene.zoom?.from === scene.zoom?.to) return [];
  const getMagnification = (frameIndex: number) => getZoom(scene, frameIndex) / getBaseZoom(scene);
  const increment = getMagnification(1) - getMagnification(0);
  const inset = `(1-1/(${getMagnification(firstFrameIndex)}+${increment}*(in-1)))/2`;
  const [left, right, top, bottom] = [`W*${inset}`, `W-W*${inset}`, `H*${inset}`, `H-H*${inset}`];
  return [`perspective=${[left, top, right, top, left, bottom, right, bottom].join(":")}:eval=frame`];
}

function buildGradeFilters({ scene, firstFrameIndex, frameCount }: Segment): string[] {
  const commands: string[] = [];
  const enabledSteps = [];
  let previousCommand: string | undefined;
  for (let index = 0; index < frameCount; index++) {
    const { brightness, saturation } = scene.getGrade?.(firstFrameIndex + index) ?? {
      brightness: 1,
      saturation: 1,
    };
    const timeMs = Math.max(0, index - 0.5) * FRAME_DURATION_MS;
    const isEnabled = brightness !== 1 || saturation !== 1;
    enabledSteps.push({ from: timeMs / 1000, value: Number(isEnabled) });

    const luma = `16.5+(val-16)*${brightness.toFixed(3)}`;
    const chroma = `128.5+(val-128)*${(brightness * saturation).toFixed(3)}`;
    const command = `lutyuv y ${luma},lutyuv u ${chroma},lutyuv v ${chroma}`;
    if (!isEnabled || command === previousCommand) continue;
    commands.push(`${formatSeconds(timeMs)} ${command}`);
    previousCommand = command;
  }
  if (commands.length === 0) return [];
  return [`sendcmd='${commands.join(";")}'`, `lutyuv=enable='${buildStepExpression("t", enabledSteps)}'`];
}

export function buildFootageFilters(source: MediaSource, segment: Segment): string[] {
  const playedPictures = segment.isReversed ? segment.pictures.toReversed() : segment.pictures;
  // A photo arrives as one RGB frame that is already cropped and scaled.
  const pictureFilters =
    source.mediaType === "photo"
      ? ["scale=out_color_matrix=bt709:out_range=tv", "format=yuv420p", "setsar=1"]
      : [
          ...buildPictureFilters(source, segment),
          ...buildCropFilters(source, segment),
          ...buildConversionFilters(source, segment.pictures[0].crop),
        ];
  return [
    ...pictureFilters,
    ...(segment.isReversed ? ["reverse"] : []),
    ...buildRepeatFilters(playedPictures.map((picture) => picture.frameCount)),
    ...buildZoomFilters(segment),
    ...buildGradeFilters(segment),
  ];
}

// Feeds a scene's canvas layers to ffmpeg and composites them over the footage.
import type { Size } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { createCanvas } from "@napi-rs/canvas";
import { buildFrameExpression } from "./expression";
import { getPipeUrl } from "./ffmpeg";
import type { PixelFormat } from "./frames";
import type { SceneLayer } from "./plan";
import type { SceneSpan } from "./segments";

export function buildRawInputArguments(
  size: Size,
  pixelFormat: PixelFormat,
  pipeInputIndex: number,
): string[] {
  return [
    // By default ffmpeg would wait for 5 MB of frames from each input before it opens the next.
    ...["-probesize", "32"],
    ...["-f", "rawvideo", "-pixel_format", pixelFormat, "-video_size", `${size.width}x${size.height}`],
    ...["-framerate", String(REEL_FORMAT.framesPerSecond), "-i", getPipeUrl(pipeInputIndex)],
  ];
}

export function getCanvasSize({ size, downscale = 1 }: SceneLayer): Size {
  const getEvenSide = (side: number) => 2 * Math.ceil(side / downscale / 2);
  return { width: getEvenSide(size.width), height: getEvenSide(size.height) };
}

/** The scene's frames that are drawn for a span; `overlay` repeats the last of them. */
function listDrawnFrames(layer: SceneLayer, { firstFrameIndex, frameCount }: SceneSpan): number[] {
  const staticIndex = layer.staticFromFrameIndex ?? Infinity;
  const firstIndex = Math.min(firstFrameIndex, staticIndex);
  const lastIndex = Math.min(firstFrameIndex + frameCount - 1, staticIndex);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/** Draws each frame when ffmpeg is ready for it, as RGBA with straight alpha. */
export function* drawLayerFrames(layer: SceneLayer, span: SceneSpan): Generator<Uint8Array> {
  const { width, height } = getCanvasSize(layer);
  const scale = 1 / (layer.downscale ?? 1);
  const context = createCanvas(width, height).getContext("2d");
  for (const frameIndex of listDrawnFrames(layer, span)) {
    context.clearRect(0, 0, width, height);
    context.save();
    context.scale(scale, scale);
    layer.drawFrame(context, frameIndex);
    context.restore();
    const { data } = context.getImageData(0, 0, width, height);
    yield new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
  }
}

/** Continues an open filter chain with `layer`, which is ffmpeg's input `inputIndex`, on top. */
export function appendLayerFilters(
  graph: string,
  layer: SceneLayer,
  span: SceneSpan,
  inputIndex: number,
): string {
  const positions = listDrawnFrames(layer, span).map((frameIndex) => layer.getPosition(frameIndex));
  const [x, y] = (["x", "y"] as const).map((axis) =>
    buildFrameExpression(
      positions.map((position) => Math.round(position[axis])),
      span.frameOffset,
    ),
  );
  // `overlay` shows nothing before the layer's first frame, but would repeat its last one after the span.
  const enable = buildFrameExpression([1, 0], span.frameOffset + span.frameCount - 1);
  const { downscale = 1 } = layer;
  const scaleFilter = `scale=iw*${downscale}:ih*${downscale}:out_color_matrix=bt709:out_range=tv:flags=bilinear`;
  return [
    `${graph}[below${inputIndex}]`,
    `[${inputIndex}:v]${scaleFilter},format=yuva420p,setpts=PTS+${span.frameOffset}[layer${inputIndex}]`,
    `[below${inputIndex}][layer${inputIndex}]overlay='${x}':'${y}':enable='${enable}'`,
  ].join(";");
}

// Writes an MP4 of a drawn runner who throws a shoe, or does not, and returns where the shoe really was.
import type { TrackPoint } from "@kilosnap/core/api/jobs";
import { getPipeUrl, runFfmpeg } from "@kilosnap/server/render/ffmpeg";
import { type Canvas, createCanvas } from "@napi-rs/canvas";
import { BACKDROP_MARGIN, getShakeMatrix } from "./camera";
import { drawBird, renderBackdrop } from "./draw-backdrop";
import { drawPassersBy, drawThrowerBody, drawThrowingArm } from "./draw-people";
import { FOREGROUND_PARALLAX, locateShoe, renderShoeSprite } from "./draw-shoe";
import { createScenario, FRAMES_PER_SECOND, type Scenario, type ScenarioOptions } from "./scenario";
import { readVideoBackdrops } from "./video-backdrop";

export interface ThrowClipOptions extends Partial<ScenarioOptions> {
  /** A real video that replaces the drawn park. */
  backdropPath?: string;
}

export interface TruePoint extends TrackPoint {
  /** In pixels. */
  shoeLength: number;
}

export interface ThrowTruth {
  scenario: Scenario;
  /** Each frame between release and landing, including those outside the picture. Empty without a throw. */
  flight: TruePoint[];
}

const DEFAULT_OPTIONS: ScenarioOptions = {
  seed: 143,
  action: "across",
  size: { width: 640, height: 360 },
  durationS: 3,
  releaseS: 1.1,
  shoeFraction: 0.07,
  isHandheld: false,
  passerByCount: 0,
};

/** About 8 Mbit/s at 1080p, the order of a clip that a phone has compressed for upload. */
const BITS_PER_PIXEL = 0.13;

function listFrameTimes({ durationS }: Scenario): number[] {
  return Array.from(
    { length: Math.round(durationS * FRAMES_PER_SECOND) },
    (_, index) => index / FRAMES_PER_SECOND,
  );
}

export function getThrowTruth(options: ThrowClipOptions = {}): ThrowTruth {
  const scenario = createScenario({ ...DEFAULT_OPTIONS, ...options });
  const flight = listFrameTimes(scenario).flatMap((timeS) => {
    const { center, length, isInFlight } = locateShoe(scenario, timeS);
    const position = { x: center.x / scenario.size.width, y: center.y / scenario.size.height };
    return isInFlight ? [{ timeMs: timeS * 1000, ...position, shoeLength: length }] : [];
  });
  return { scenario, flight };
}

function renderFrame(canvas: Canvas, scenario: Scenario, backdrop: Canvas, timeS: number): Buffer {
  const { width, height } = scenario.size;
  const context = canvas.getContext("2d");
  const backdropScale = 1 + 2 * BACKDROP_MARGIN;
  context.reset();
  context.setTransform(getShakeMatrix(scenario, timeS, 1));
  context.drawImage(
    backdrop,
    -width * BACKDROP_MARGIN,
    -height * BACKDROP_MARGIN,
    width * backdropScale,
    height * backdropScale,
  );
  if (scenario.hasBird) drawBird(context, scenario, timeS);
  drawPassersBy(context, scenario, timeS);
  const foregroundMatrix = getShakeMatrix(scenario, timeS, FOREGROUND_PARALLAX);
  context.setTransform(foregroundMatrix);
  drawThrowerBody(context, scenario, timeS);
  if (scenario.action !== "emptySwing") {
    const sprite = renderShoeSprite(scenario, timeS);
    context.resetTransform();
    context.drawImage(sprite.canvas, sprite.origin.x, sprite.origin.y);
    context.setTransform(foregroundMatrix);
  }
  drawThrowingArm(context, scenario, timeS);
  return Buffer.from(canvas.data());
}

async function* renderFrames(scenario: Scenario, backdropPath?: string): AsyncGenerator<Buffer> {
  const canvas = createCanvas(scenario.size.width, scenario.size.height);
  const videoBackdrops = backdropPath === undefined ? undefined : readVideoBackdrops(scenario, backdropPath);
  let backdrop: Canvas | undefined;
  try {
    for (const timeS of listFrameTimes(scenario)) {
      backdrop = (await videoBackdrops?.next())?.value ?? backdrop ?? renderBackdrop(scenario);
      yield renderFrame(canvas, scenario, backdrop, timeS);
    }
  } finally {
    await videoBackdrops?.return(undefined);
  }
}

/** The default is a 3 s, 640×360 throw across the frame; `{ action: "stand" }` gives a clip with no throw. */
export async function writeThrowClip(
  outputPath: string,
  options: ThrowClipOptions = {},
): Promise<ThrowTruth> {
  const truth = getThrowTruth(options);
  const { size, durationS, seed } = truth.scenario;
  const maxBitrate = String(Math.round(size.width * size.height * FRAMES_PER_SECOND * BITS_PER_PIXEL));
  const sensorFilters = [
    "scale=out_color_matrix=bt709,format=yuv420p",
    `eq=eval=frame:brightness=0.012*sin(1.7*t+${seed})`,
    "noise=c0s=4:c0f=t",
  ];
  await runFfmpeg(
    [
      ...["-f", "rawvideo", "-pix_fmt", "rgba", "-s", `${size.width}x${size.height}`],
      ...["-r", String(FRAMES_PER_SECOND), "-i", getPipeUrl(0)],
      ...["-f", "lavfi", "-i", `anoisesrc=colour=brown:amplitude=0.05:seed=1:duration=${durationS}`],
      ...[
        "-vf",
        sensorFilters.join(","),
        "-c:v",
        "libx264",
        "-preset",
        "superfast",
        "-crf",
        "20",
        "-g",
        "30",
      ],
      ...["-maxrate", maxBitrate, "-bufsize", maxBitrate, "-colorspace", "bt709"],
      ...["-c:a", "aac", "-movflags", "+faststart", outputPath],
    ],
    { pipeInputs: [renderFrames(truth.scenario, options.backdropPath)] },
  );
  return truth;
}

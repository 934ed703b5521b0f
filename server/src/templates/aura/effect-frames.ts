// Works out, for each output frame, where the shoe and its trail are and how strongly the aura burns.
import { clamp, getDistance, lerp, type Point, type Size } from "@kilosnap/core/math";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { FRAME_CENTER, getCropRectangle, mapToOutput } from "../../render/framing";
import type { Grade } from "../../render/plan";
import type { ShoeCutout, TrackedThrow } from "../../vision/throw/tracked-throw";
import { smoothstep } from "./easing";
import { planCropCenters } from "./follow-crop";
import { estimateSpin, findNearestFrame, interpolateShoe, type ShoePlacement } from "./shoe-path";
import type { Timeline } from "./timeline";

/** Positions and lengths are in output pixels. */
export interface EffectFrame {
  index: number;
  /** The tracked frame to show. A 60 fps clip has frames between those, for which there is no cutout. */
  sourceTimeMs: number;
  cropCenter: Point;
  /** Where the source picture's top-left corner lies; it moves with the crop. */
  pictureOrigin: Point;
  center: Point;
  length: number;
  /** The length that scales the effects: the shoe's, but never so small or large that they are lost. */
  unit: number;
  /** 0 before the ignition, 1 during the return, and lower in the hold so that the hand shows. */
  intensity: number;
  /** Rises to 1 and decays at the ignition and at the catch. */
  flare: number;
  /** Negative before the catch. */
  framesSinceCatch: number;
  /** The path just travelled, from the shoe backwards. */
  trail: Point[];
  cutout: ShoeCutout;
  /** Output pixels per pixel of the cutout. */
  cutoutScale: number;
  /** Where the footage shows the shoe. In slow motion it is up to half a source frame from `center`. */
  filmedCenter: Point;
  /** How far the shoe has turned since it was filmed, in radians. */
  rotation: number;
}

const MIN_UNIT = 150;
const MAX_UNIT = 260;
const IGNITION_START_FRAME = 2;
const IGNITION_END_FRAME = 15;
const HOLD_FADE = 0.28;
const TRAIL_FRAME_COUNT = 18;
const TRAIL_POINTS_PER_FRAME = 12;
const MAX_TRAIL_UNITS = 4.2;

function getPulse(elapsedFrames: number, attackFrames: number, decayFrames: number): number {
  return smoothstep(-attackFrames, 0, elapsedFrames) * Math.exp(-Math.max(0, elapsedFrames) / decayFrames);
}

/** The shoe's positions over the preceding output frames, most recent first. */
function listRecentPositions(
  shoes: readonly ShoePlacement[],
  index: number,
  { returnIndex }: Timeline,
): Point[] {
  const recent = shoes.slice(Math.max(returnIndex, index - TRAIL_FRAME_COUNT), index + 1).reverse();
  return recent.flatMap((shoe, age) => {
    const earlier = recent[age + 1] ?? shoe;
    return Array.from({ length: TRAIL_POINTS_PER_FRAME }, (_, step) => ({
      x: lerp(shoe.x, earlier.x, step / TRAIL_POINTS_PER_FRAME),
      y: lerp(shoe.y, earlier.y, step / TRAIL_POINTS_PER_FRAME),
    }));
  });
}

/** Drops points closer together than a twelfth of `unit`, and those beyond the longest trail. */
function thinTrail(points: readonly Point[], unit: number): Point[] {
  const trail: Point[] = [];
  let length = 0;
  for (const point of points) {
    const step = getDistance(point, trail.at(-1) ?? point);
    if (trail.length > 0 && step < unit / 12) continue;
    length += step;
    if (length > MAX_TRAIL_UNITS * unit) break;
    trail.push(point);
  }
  return trail;
}

export function buildEffectFrames(
  source: Size,
  trackedThrow: TrackedThrow,
  timeline: Timeline,
): EffectFrame[] {
  const { frames, size } = trackedThrow;
  const cropCenters = planCropCenters(trackedThrow, timeline.sourceTimesMs);
  const shoes = timeline.sourceTimesMs.map((timeMs) => ({ ...interpolateShoe(frames, timeMs), timeMs }));
  const cutoutFrames = frames.flatMap(({ timeMs, cutout }) => (cutout ? [{ timeMs, cutout }] : []));
  const spin = estimateSpin(frames);
  return shoes.map((shoe, index) => {
    const cropCenter = cropCenters[index] ?? FRAME_CENTER;
    const crop = getCropRectangle(source, cropCenter);
    const toOutput = ({ x, y }: Point) =>
      mapToOutput({ x: (x * source.width) / size.width, y: (y * source.height) / size.height }, crop);
    const cutoutScale = (source.width / size.width) * (REEL_FORMAT.width / crop.width);
    const unit = clamp(shoe.length * cutoutScale, MIN_UNIT, MAX_UNIT);
    const filmed = findNearestFrame(cutoutFrames, shoe.timeMs);
    const framesSinceIgnition = index - timeline.ignitionIndex;
    const framesSinceCatch = index - timeline.catchIndex;
    return {
      index,
      sourceTimeMs: findNearestFrame(frames, shoe.timeMs).timeMs,
      cropCenter,
      pictureOrigin: toOutput({ x: 0, y: 0 }),
      center: toOutput(shoe),
      length: shoe.length * cutoutScale,
      unit,
      intensity:
        smoothstep(IGNITION_START_FRAME, IGNITION_END_FRAME, framesSinceIgnition) -
        HOLD_FADE * smoothstep(4, 24, framesSinceCatch),
      flare: Math.max(
        0.6 * getPulse(framesSinceIgnition - IGNITION_END_FRAME, 6, 7),
        getPulse(framesSinceCatch - 1, 2, 6),
      ),
      framesSinceCatch,
      trail: thinTrail(listRecentPositions(shoes, index, timeline).map(toOutput), unit),
      cutout: filmed.cutout,
      cutoutScale,
      filmedCenter: toOutput(interpolateShoe(frames, filmed.timeMs)),
      rotation: spin * (shoe.timeMs - filmed.timeMs),
    };
  });
}

/** Dims the scene while the shoe burns, so that the aura shines in daylight, and flashes at the catch. */
export function getGrade({ intensity, framesSinceCatch }: EffectFrame): Grade {
  return {
    brightness: 1 - 0.38 * intensity + 0.6 * getPulse(framesSinceCatch, 1, 2),
    saturation: 1 - 0.2 * intensity,
  };
}

/** An index past the end gives the last frame, for a scene that the stats overlay has lengthened. */
export function getEffectFrame(frames: readonly EffectFrame[], index: number): EffectFrame {
  const frame = frames[Math.min(index, frames.length - 1)];
  if (!frame) throw new Error(`getEffectFrame: no frame at index ${index}`);
  return frame;
}

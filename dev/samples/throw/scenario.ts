// Derives every parameter of a generated clip from its seed. World units are metres, seconds and radians.
import { lerp, type Size } from "@kilosnap/core/math";
import { createRandom } from "@kilosnap/core/random";

export const THROW_ACTIONS = ["across", "up", "away"] as const;
/** "feint" swings the shoe without releasing it; "emptySwing" swings an empty hand. */
export const NO_THROW_ACTIONS = ["feint", "emptySwing", "stand"] as const;
export type Action = (typeof THROW_ACTIONS)[number] | (typeof NO_THROW_ACTIONS)[number];

export const FRAMES_PER_SECOND = 30;
export const SHOE_LENGTH_M = 0.31;

const DEGREE = Math.PI / 180;
const SHOE_COLOURS = ["#F4F4F0", "#1B1C20", "#FF5A36", "#2F6BFF", "#C9F23A", "#8A8F98", "#F06EA9", "#19B5A5"];
const CLOTHING_COLOURS = ["#16181D", "#E9E9E4", "#C8362F", "#24488F", "#E5B72E", "#2E7D5B", "#6A4C93"];
const SKIN_COLOURS = ["#F0C7A8", "#D9A278", "#A86F48", "#6B4329"];

type Interval = readonly [number, number];
const LAUNCH_RANGES: Record<string, { speed: Interval; elevation: Interval; azimuth: Interval }> = {
  up: { speed: [3.8, 6.2], elevation: [82, 89], azimuth: [-10, 10] },
  away: { speed: [5.5, 8], elevation: [30, 50], azimuth: [55, 80] },
};
const ACROSS_RANGES = { speed: [4, 6], elevation: [35, 66], azimuth: [-8, 15] } as const;

export interface ScenarioOptions {
  seed: number;
  action: Action;
  size: Size;
  durationS: number;
  /** When the hand passes its release point. */
  releaseS: number;
  /** The shoe's length in the hand, as a fraction of the frame's long side. */
  shoeFraction: number;
  isHandheld: boolean;
  passerByCount: number;
}

export interface Outfit {
  skin: string;
  shirt: string;
  shorts: string;
}

export type Scenario = ReturnType<typeof createScenario>;

export function isThrowAction(action: Action): boolean {
  return THROW_ACTIONS.some((throwAction) => throwAction === action);
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error("getCyclicItem: items is empty");
  return item;
}

export function createScenario(options: ScenarioOptions) {
  const random = createRandom(options.seed);
  const sampleRange = (minimum: number, maximum: number) => lerp(minimum, maximum, random());
  const sampleItem = <Item>(items: readonly Item[]) =>
    getCyclicItem(items, Math.floor(random() * items.length));
  const sampleOutfit = (): Outfit => ({
    skin: sampleItem(SKIN_COLOURS),
    shirt: sampleItem(CLOTHING_COLOURS),
    shorts: sampleItem(CLOTHING_COLOURS),
  });

  const { width, height } = options.size;
  const pixelsPerMetre = (options.shoeFraction * Math.max(width, height)) / SHOE_LENGTH_M;
  const halfWidthM = width / 2 / pixelsPerMetre;
  const direction = sampleItem([1, -1]);
  const ranges = LAUNCH_RANGES[options.action] ?? ACROSS_RANGES;
  const isOverarm = options.action !== "up" && random() < 0.3;

  return {
    ...options,
    pixelsPerMetre,
    /** 1 when the thrower faces right, -1 when left. */
    direction,
    throwerX:
      -direction * halfWidthM * (options.action === "up" ? sampleRange(0.35, 0.6) : sampleRange(0.5, 0.7)),
    outfit: sampleOutfit(),
    shoe: {
      upper: sampleItem(SHOE_COLOURS),
      accent: sampleItem(SHOE_COLOURS),
      sole: sampleItem(["#F5F3EC", "#F5F3EC", "#2A2A2E"]),
    },
    launch: {
      isOverarm,
      speed: sampleRange(ranges.speed[0], ranges.speed[1]),
      elevation: sampleRange(ranges.elevation[0], ranges.elevation[1]) * (isOverarm ? 0.55 : 1) * DEGREE,
      /** 0 is parallel to the image plane; positive is away from the camera. */
      azimuth: sampleRange(ranges.azimuth[0], ranges.azimuth[1]) * DEGREE,
      spin: sampleRange(3, 13) * sampleItem([1, -1]),
    },
    exposureS: sampleItem([1 / 500, 1 / 250, 1 / 120, 1 / 60]),
    shakePhase: sampleRange(0, 100),
    /** Fractions of the frame's long side per second. */
    panSpeed: sampleItem([0, 0, 0.03]) * direction,
    hasBird: random() < 0.25,
    passersBy: Array.from({ length: options.passerByCount }, () => ({
      outfit: sampleOutfit(),
      depth: sampleRange(1.5, 12),
      xAtRelease: sampleRange(-1.2, 1.2) * halfWidthM,
      speed: sampleRange(1.1, 3.6) * sampleItem([1, -1]),
    })).sort((first, second) => second.depth - first.depth),
  };
}

// Separates the shoe from the other foreground of a patch, by its position and its colours.
import { getDistance, type Point } from "@kilosnap/core/math";
import { buildHistogram, type ColourHistogram } from "./colour-histogram";
import { type Component, findComponents, measureComponent } from "./components";
import { blurPlane, createPlane, type Plane, thresholdPlane } from "./plane";

export interface MatteInput {
  foreground: Plane;
  /** The colour bin of each pixel. */
  bins: Uint16Array;
  /** The shoe's expected length in pixels. */
  length: number;
}

/** `mask` is 1 on the shoe and 0 elsewhere. Positions are in pixels of the patch. */
export type Segment = Omit<Component, "indexes"> & { mask: Plane };

// Radii are in shoe lengths.
const SHOE_RADIUS = 0.68;
const SURROUND_RADIUS = 0.78;
const FRAGMENT_RADIUS = 0.5;
const CLOSING_RADIUS = 0.06;
const MEAN_SHIFT_COUNT = 3;
const MIN_FRAGMENT_SHARE = 0.08;
const STATIC_SURROUND_WEIGHT = 0.05;
const MIN_COLOUR_SHARE = 0.001;
/** A colour is fully the shoe's once this fraction of its occurrences is on the shoe. */
const FULL_COLOUR_POSTERIOR = 0.45;

/** Suppresses foreground whose colour is more common around the shoe than on it. */
function weighByColour(
  { foreground, bins, length }: MatteInput,
  center: Point,
  shoeColours: ColourHistogram,
): Plane {
  const weights = createPlane(foreground);
  const squaredRadius = (SURROUND_RADIUS * length) ** 2;
  for (let y = 0, index = 0; y < weights.height; y++) {
    for (let x = 0; x < weights.width; x++, index++) {
      if ((x - center.x) * (x - center.x) + (y - center.y) * (y - center.y) < squaredRadius) continue;
      weights.data[index] = STATIC_SURROUND_WEIGHT + (foreground.data[index] ?? 0);
    }
  }
  const surroundColours = buildHistogram([{ bins, weights }]);
  const factors = shoeColours.map((share, bin) => {
    const posterior =
      (share + MIN_COLOUR_SHARE) / (share + (surroundColours[bin] ?? 0) + 3 * MIN_COLOUR_SHARE);
    return Math.min(1, posterior / FULL_COLOUR_POSTERIOR);
  });
  const result = createPlane(foreground);
  for (let index = 0; index < bins.length; index++) {
    result.data[index] = (foreground.data[index] ?? 0) * (factors[bins[index] ?? 0] ?? 0);
  }
  return result;
}

/** Lists the pixels above 0.5 within `radius` of `center`. */
function listCoveredPixels({ width, height, data }: Plane, center: Point, radius: number): number[] {
  const indexes: number[] = [];
  const endRow = Math.min(height, center.y + radius);
  for (let y = Math.max(0, Math.ceil(center.y - radius)); y < endRow; y++) {
    const halfChord = Math.sqrt(radius * radius - (y - center.y) * (y - center.y));
    const endColumn = Math.min(width, center.x + halfChord);
    for (let x = Math.max(0, Math.ceil(center.x - halfChord)); x < endColumn; x++) {
      if ((data[y * width + x] ?? 0) > 0.5) indexes.push(y * width + x);
    }
  }
  return indexes;
}

function createMask(plane: Plane, indexes: readonly number[]): Plane {
  const mask = createPlane(plane);
  for (const index of indexes) mask.data[index] = 1;
  return mask;
}

/** Morphological closing: fills the stripes and panels that happen to match the background. */
function closeMask(mask: Plane, radius: number): Plane {
  const dilated = thresholdPlane(blurPlane(mask, radius), 0.001);
  return thresholdPlane(blurPlane(dilated, radius), 0.999);
}

/** Without `shoeColours`, all foreground near `expectedCenter` is taken as the shoe. */
export function segmentShoe(
  input: MatteInput,
  expectedCenter: Point,
  shoeColours?: ColourHistogram,
): Segment | undefined {
  const { length } = input;
  const likelihood = shoeColours ? weighByColour(input, expectedCenter, shoeColours) : input.foreground;
  let center = expectedCenter;
  let indexes: number[] = [];
  for (let iteration = 0; iteration < MEAN_SHIFT_COUNT; iteration++) {
    indexes = listCoveredPixels(likelihood, center, SHOE_RADIUS * length);
    if (indexes.length === 0) return undefined;
    center = measureComponent(likelihood, indexes);
  }

  const fragments = findComponents(createMask(likelihood, indexes), 1).filter(
    (fragment) =>
      fragment.mass >= MIN_FRAGMENT_SHARE * indexes.length &&
      getDistance(fragment, center) <= FRAGMENT_RADIUS * length,
  );
  if (fragments.length === 0) return undefined;
  const fragmentMask = createMask(
    likelihood,
    fragments.flatMap((fragment) => fragment.indexes),
  );
  const mask = closeMask(fragmentMask, Math.ceil(CLOSING_RADIUS * length));
  const { indexes: _indexes, ...measurements } = measureComponent(
    mask,
    listCoveredPixels(mask, center, length),
  );
  return { ...measurements, mask };
}

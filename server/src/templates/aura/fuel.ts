// The smooth shape that the flames are carved from: the shoe's outline, its trail, and a plume above both.
import { clamp, type Point, type Rectangle } from "@kilosnap/core/math";
import { createPlane, type Plane, samplePlane } from "../../vision/throw/plane";
import { smoothstep } from "./easing";
import type { EffectFrame } from "./effect-frames";

/** Values are 1 on the shoe and fall to 0. Cell (0, 0) has its top-left corner at output pixel (x, y). */
export interface FuelField extends Plane, Point {
  /** Output pixels per cell. */
  cellSize: number;
}

const CELLS_PER_UNIT = 48;
// Lengths are in effect units.
const AURA_REACH = 0.46;
const FLARE_REACH = 0.5;
const TRAIL_RADIUS = 0.58;
const PLUME_HEIGHT = 1.25;

function addShoe(field: FuelField, frame: EffectFrame, distances: Plane): void {
  const { center, filmedCenter, pictureOrigin, cutoutScale, cutout, rotation } = frame;
  const reach = frame.unit * (AURA_REACH * frame.intensity + FLARE_REACH * frame.flare) + 1;
  const pivotX = (filmedCenter.x - pictureOrigin.x) / cutoutScale - cutout.patch.x - 0.5;
  const pivotY = (filmedCenter.y - pictureOrigin.y) / cutoutScale - cutout.patch.y - 0.5;
  const cos = Math.cos(rotation) / cutoutScale;
  const sin = Math.sin(rotation) / cutoutScale;
  const { left, top, right, bottom } = getCellRange(
    field,
    center,
    reach + 0.4 * distances.width * cutoutScale,
  );
  for (let row = top; row < bottom; row++) {
    const offsetY = field.y + (row + 0.5) * field.cellSize - center.y;
    for (let column = left; column < right; column++) {
      const offsetX = field.x + (column + 0.5) * field.cellSize - center.x;
      const x = pivotX + cos * offsetX + sin * offsetY;
      const y = pivotY - sin * offsetX + cos * offsetY;
      const beyondPatch = Math.max(0, -x, -y, x - distances.width, y - distances.height);
      const distance = (samplePlane(distances, x, y) + beyondPatch) * cutoutScale;
      field.data[row * field.width + column] = Math.max(0, 1 - distance / reach);
    }
  }
}

function getCellRange({ x, y, width, height, cellSize }: FuelField, center: Point, radius: number) {
  return {
    left: clamp(Math.floor((center.x - radius - x) / cellSize), 0, width),
    right: clamp(Math.ceil((center.x + radius - x) / cellSize), 0, width),
    top: clamp(Math.floor((center.y - radius - y) / cellSize), 0, height),
    bottom: clamp(Math.ceil((center.y + radius - y) / cellSize), 0, height),
  };
}

function addTrailPoint(field: FuelField, center: Point, radius: number, peak: number): void {
  const { left, top, right, bottom } = getCellRange(field, center, radius);
  for (let row = top; row < bottom; row++) {
    const offsetY = field.y + (row + 0.5) * field.cellSize - center.y;
    for (let column = left; column < right; column++) {
      const offsetX = field.x + (column + 0.5) * field.cellSize - center.x;
      const distance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
      const value = peak * (1 - smoothstep(0, radius, distance));
      const index = row * field.width + column;
      if (value > (field.data[index] ?? 0)) field.data[index] = value;
    }
  }
}

function addPlume({ data, width }: FuelField, heightInCells: number): void {
  const decay = 1 / heightInCells;
  for (let index = data.length - width - 1; index >= 0; index--) {
    const risen = (data[index + width] ?? 0) - decay;
    if (risen > (data[index] ?? 0)) data[index] = risen;
  }
}

export function buildFuelField(frame: EffectFrame, distances: Plane, bounds: Rectangle): FuelField {
  const { unit, trail, intensity } = frame;
  const cellSize = unit / CELLS_PER_UNIT;
  const { width, height, data } = createPlane({
    width: Math.ceil(bounds.width / cellSize),
    height: Math.ceil(bounds.height / cellSize),
  });
  const field = { width, height, data, x: bounds.x, y: bounds.y, cellSize };
  addShoe(field, frame, distances);
  addPlume(field, 1 + PLUME_HEIGHT * CELLS_PER_UNIT * intensity);
  for (const [index, point] of trail.entries()) {
    const remaining = 1 - index / trail.length;
    addTrailPoint(
      field,
      point,
      unit * TRAIL_RADIUS * (0.15 + 0.85 * remaining),
      0.3 + 0.65 * Math.sqrt(remaining),
    );
  }
  return field;
}

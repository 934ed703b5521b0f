// Groups a frame's changed pixels into blobs.
import type { Point, Size } from "@kilosnap/core/math";
import { CELL_SIZE, type ChangedPixels } from "./changed-pixels";
import { BIN_COUNT, type Colour, getMeanColour } from "./colour-histogram";
import { type Component, findComponents } from "./components";
import { createPlane, type Plane } from "./plane";

/** Positions and sizes are in pixels of the frame. */
export interface MovingBlob extends Point {
  area: number;
  length: number;
  colour: Colour;
  /** Moving area just outside the blob, relative to that within it. Near 0 in free flight, high on a limb. */
  clutter: number;
}

/** Counting per cell drops thin edge noise and joins fragments. */
const MIN_CHANGES_PER_CELL = 2;
const MIN_AREA = 6;
const MAX_LENGTH_FRACTION = 0.3;
const MAX_BLOB_COUNT = 32;
// In blob lengths.
const INNER_RADIUS = 0.6;
const OUTER_RADIUS = 1.25;

function countPerCell(changes: ChangedPixels, { width, height }: Size): Plane {
  const cells = createPlane({ width: width / CELL_SIZE, height: height / CELL_SIZE });
  for (const change of changes) {
    const cellIndex = Math.floor(change / BIN_COUNT);
    cells.data[cellIndex] = (cells.data[cellIndex] ?? 0) + 1;
  }
  return cells;
}

function measureClutter(cells: Plane, { x, y, length }: Component): number {
  const innerRadius = INNER_RADIUS * length + 0.5;
  const outerRadius = OUTER_RADIUS * length + 1.5;
  const endRow = Math.min(cells.height, y + outerRadius);
  const endColumn = Math.min(cells.width, x + outerRadius);
  let innerCount = 1;
  let outerCount = 0;
  for (let row = Math.max(0, Math.floor(y - outerRadius)); row < endRow; row++) {
    for (let column = Math.max(0, Math.floor(x - outerRadius)); column < endColumn; column++) {
      const count = cells.data[row * cells.width + column] ?? 0;
      if (count < MIN_CHANGES_PER_CELL) continue;
      const distance = Math.sqrt((column + 0.5 - x) ** 2 + (row + 0.5 - y) ** 2);
      if (distance <= innerRadius) innerCount += count;
      else if (distance <= outerRadius) outerCount += count;
    }
  }
  return outerCount / innerCount;
}

function listBinsPerComponent(
  changes: ChangedPixels,
  cells: Plane,
  components: readonly Component[],
): number[][] {
  const labels = new Int8Array(cells.data.length).fill(-1);
  for (const [label, component] of components.entries()) {
    for (const cellIndex of component.indexes) labels[cellIndex] = label;
  }
  const bins = components.map((): number[] => []);
  for (const change of changes) {
    const label = labels[Math.floor(change / BIN_COUNT)] ?? -1;
    if (label >= 0) bins[label]?.push(change % BIN_COUNT);
  }
  return bins;
}

/** Only `selectedChanges` form blobs, but all `changes` count as clutter. */
export function groupBlobs(changes: ChangedPixels, size: Size, selectedChanges = changes): MovingBlob[] {
  const allCells = countPerCell(changes, size);
  const cells = selectedChanges === changes ? allCells : countPerCell(selectedChanges, size);
  const maxLength = MAX_LENGTH_FRACTION * Math.max(cells.width, cells.height);
  const components = findComponents(cells, MIN_CHANGES_PER_CELL)
    .filter((component) => component.mass >= MIN_AREA && component.length <= maxLength)
    .sort((first, second) => second.mass - first.mass)
    .slice(0, MAX_BLOB_COUNT);
  const bins = listBinsPerComponent(selectedChanges, cells, components);
  return components.map((component, index) => ({
    x: component.x * CELL_SIZE,
    y: component.y * CELL_SIZE,
    area: component.mass,
    length: component.length * CELL_SIZE,
    colour: getMeanColour(bins[index] ?? []),
    clutter: measureClutter(allCells, component),
  }));
}

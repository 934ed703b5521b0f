// A tiling fractal noise texture that gives the flames their shape.
import { lerp } from "@kilosnap/core/math";
import { createRandom } from "@kilosnap/core/random";
import { createPlane, type Plane, samplePlane } from "../../vision/throw/plane";
import { smoothstep } from "./easing";

const TILE_SIDE = 128;
const OCTAVES = [
  { cellCount: 8, amplitude: 1.3 },
  { cellCount: 16, amplitude: 0.7 },
  { cellCount: 32, amplitude: 0.3 },
];

/** Adds one octave of Perlin gradient noise. */
function addOctave(tile: Plane, cellCount: number, amplitude: number): void {
  const random = createRandom(cellCount);
  const angles = Array.from({ length: cellCount ** 2 }, () => 2 * Math.PI * random());
  const getSlope = (column: number, row: number, x: number, y: number) => {
    const angle = angles[(row % cellCount) * cellCount + (column % cellCount)] ?? 0;
    return Math.cos(angle) * (x - column) + Math.sin(angle) * (y - row);
  };
  tile.data.forEach((value, index) => {
    const x = ((index % tile.width) * cellCount) / TILE_SIDE;
    const y = (Math.floor(index / tile.width) * cellCount) / TILE_SIDE;
    const column = Math.floor(x);
    const row = Math.floor(y);
    const weightX = smoothstep(0, 1, x - column);
    const top = lerp(getSlope(column, row, x, y), getSlope(column + 1, row, x, y), weightX);
    const bottom = lerp(getSlope(column, row + 1, x, y), getSlope(column + 1, row + 1, x, y), weightX);
    tile.data[index] = value + amplitude * lerp(top, bottom, smoothstep(0, 1, y - row));
  });
}

export function createNoiseTile(): Plane {
  // The extra row and column repeat the first, so that interpolation wraps.
  const tile = createPlane({ width: TILE_SIDE + 1, height: TILE_SIDE + 1 });
  for (const { cellCount, amplitude } of OCTAVES) addOctave(tile, cellCount, amplitude);
  return tile;
}

/** Roughly in [-1, 1]; repeats every 1 along `x` and `y`. */
export function sampleNoise(tile: Plane, x: number, y: number): number {
  return samplePlane(tile, (x - Math.floor(x)) * TILE_SIDE, (y - Math.floor(y)) * TILE_SIDE);
}

// Connected components of a mask, with their centroid and length.
import type { Point } from "@kilosnap/core/math";
import type { Plane } from "./plane";

export interface Component extends Point {
  /** Indexes into the mask's data. */
  indexes: number[];
  /** The sum of the mask's values. */
  mass: number;
  /** The length of a bar with the same second moment along the major axis. */
  length: number;
  /** The direction of that axis in radians, between -π/2 and π/2. */
  angle: number;
}

export function measureComponent({ width, data }: Plane, indexes: number[]): Component {
  let mass = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXx = 0;
  let sumXy = 0;
  let sumYy = 0;
  for (const index of indexes) {
    const weight = data[index] ?? 0;
    const x = (index % width) + 0.5;
    const y = Math.floor(index / width) + 0.5;
    mass += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXx += weight * x * x;
    sumXy += weight * x * y;
    sumYy += weight * y * y;
  }
  const x = sumX / mass;
  const y = sumY / mass;
  const varianceX = sumXx / mass - x * x;
  const varianceY = sumYy / mass - y * y;
  const covariance = sumXy / mass - x * y;
  const majorVariance = (varianceX + varianceY + Math.hypot(varianceX - varianceY, 2 * covariance)) / 2;
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return { x, y, indexes, mass, angle, length: Math.sqrt(12 * majorVariance + 1) };
}

/** Groups the values of at least `threshold` by 8-connectivity. */
export function findComponents(mask: Plane, threshold: number): Component[] {
  const { width, height, data } = mask;
  const visited = new Uint8Array(data.length);
  const components: Component[] = [];
  for (let startIndex = 0; startIndex < data.length; startIndex++) {
    if ((data[startIndex] ?? 0) < threshold || visited[startIndex]) continue;
    visited[startIndex] = 1;
    // The array is also the queue of the flood fill.
    const indexes = [startIndex];
    for (const index of indexes) {
      const x = index % width;
      const y = (index - x) / width;
      for (let row = Math.max(y - 1, 0); row <= Math.min(y + 1, height - 1); row++) {
        for (let column = Math.max(x - 1, 0); column <= Math.min(x + 1, width - 1); column++) {
          const neighbour = row * width + column;
          if (visited[neighbour] || (data[neighbour] ?? 0) < threshold) continue;
          visited[neighbour] = 1;
          indexes.push(neighbour);
        }
      }
    }
    components.push(measureComponent(mask, indexes));
  }
  return components;
}

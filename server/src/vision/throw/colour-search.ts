// Searches again around a candidate using only its colours, which separates the shoe from hands and passers-by.
import { getDistance, type Size } from "@kilosnap/core/math";
import { CELL_SIZE } from "./changed-pixels";
import { BIN_COUNT } from "./colour-histogram";
import { findCandidateFlights, type Flight } from "./flight-search";
import { groupBlobs } from "./moving-blobs";
import type { ScannedFrame } from "./scan";

/** Long enough to reach the other half of a flight that went over the top of the picture. */
const WINDOW_FRAME_COUNT = 45;
/** In blob lengths. */
const OBJECT_RADIUS = 0.55;
/** A colour is kept when its share on the object is at least this multiple of its share elsewhere. */
const MIN_SHARE_RATIO = 0.8;

function normaliseCounts(counts: Float32Array): Float32Array {
  const total = counts.reduce((sum, count) => sum + count, 1);
  return counts.map((count) => count / total);
}

/** Returns, for each colour bin, whether it is more typical of the object than of the other movers. */
function findObjectColours(flight: Flight, frames: readonly ScannedFrame[], size: Size): boolean[] {
  const objectCounts = new Float32Array(BIN_COUNT);
  const otherCounts = new Float32Array(BIN_COUNT);
  const columnCount = size.width / CELL_SIZE;
  for (const { timeMs, changes } of frames) {
    const blob = flight.detections.find((detection) => detection.timeMs === timeMs)?.blob;
    for (const change of changes) {
      const bin = change % BIN_COUNT;
      const cellIndex = Math.floor(change / BIN_COUNT);
      const x = CELL_SIZE * ((cellIndex % columnCount) + 0.5);
      const y = CELL_SIZE * (Math.floor(cellIndex / columnCount) + 0.5);
      if (blob && getDistance({ x, y }, blob) <= OBJECT_RADIUS * blob.length) {
        objectCounts[bin] = (objectCounts[bin] ?? 0) + 1 / (1 + 10 * blob.clutter);
      } else {
        otherCounts[bin] = (otherCounts[bin] ?? 0) + 1;
      }
    }
  }
  const otherShares = normaliseCounts(otherCounts);
  return Array.from(
    normaliseCounts(objectCounts),
    (share, bin) => share > MIN_SHARE_RATIO * (otherShares[bin] ?? 0),
  );
}

export function findFlightsByColour(flight: Flight, frames: readonly ScannedFrame[], size: Size): Flight[] {
  const startIndex = Math.max(0, (flight.detections[0]?.frameIndex ?? 0) - WINDOW_FRAME_COUNT);
  const endIndex = (flight.detections.at(-1)?.frameIndex ?? 0) + WINDOW_FRAME_COUNT;
  const isObjectColour = findObjectColours(flight, frames.slice(startIndex, endIndex), size);
  const filteredFrames = frames.map((frame, index) => {
    if (index < startIndex || index >= endIndex) return { ...frame, blobs: [] };
    const objectChanges = frame.changes.filter((change) => isObjectColour[change % BIN_COUNT]);
    return { ...frame, blobs: groupBlobs(frame.changes, size, objectChanges) };
  });
  return [...findCandidateFlights(filteredFrames, size)];
}

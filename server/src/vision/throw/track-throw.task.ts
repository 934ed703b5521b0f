// Finds and follows a thrown shoe: a small-frame scan of the whole clip, then a detailed pass over the flight.
import { fitSize, readFrames } from "../../render/frames";
import { collectFlightFrames } from "./flight-frames";
import { buildFlightPath } from "./flight-path";
import { selectThrow } from "./flight-selection";
import { followShoe, type Sighting } from "./follow-shoe";
import { blurPlane } from "./plane";
import { scanFrames } from "./scan";
import type { ShoeFrame, ThrowQuery, TrackedThrow } from "./tracked-throw";

const FRAMES_PER_SECOND = 30;
const UNAIDED_SCAN = { maxSide: 384, threshold: 18 };
/** A hint narrows the scan to a few seconds, which pays for larger frames and a lower threshold. */
const HINTED_SCAN = { maxSide: 640, threshold: 12 };
const HINT_WINDOW_MS = 3000;
const DETAIL_MAX_SIDE = 1280;
/** The second pass scales frames so that the shoe is this many pixels long. */
const DETAIL_SHOE_LENGTH = 72;
const MIN_SEGMENTED_FRAME_COUNT = 5;

async function scanForThrow({ source, startMs, endMs, hint }: ThrowQuery) {
  const { maxSide, threshold } = hint ? HINTED_SCAN : UNAIDED_SCAN;
  const size = fitSize(source, maxSide);
  const images = readFrames(source, {
    size,
    pixelFormat: "rgb24",
    fastDecode: true,
    framesPerSecond: FRAMES_PER_SECOND,
    startMs: hint ? Math.max(startMs, hint.timeMs - HINT_WINDOW_MS) : startMs,
    endMs: hint ? Math.min(endMs, hint.timeMs + HINT_WINDOW_MS) : endMs,
  });
  const frames = await scanFrames(images, threshold);
  if (!hint) return { size, frames, flight: selectThrow(frames, size) };

  const frame = frames.find(({ timeMs }) => timeMs >= hint.timeMs - 500 / FRAMES_PER_SECOND);
  const flight =
    frame && selectThrow(frames, size, { frame, x: hint.x * size.width, y: hint.y * size.height });
  return { size, frames, flight };
}

function toShoeFrame({ x, y, length, frame, segment }: Sighting): ShoeFrame {
  const cutout = segment && {
    patch: frame.patch,
    background: frame.getLayers().background,
    matte: blurPlane(segment.mask, 1),
    area: segment.mass,
    angle: segment.angle,
  };
  return { timeMs: frame.point.timeMs, x, y, length, cutout };
}

/** Resolves to undefined when the range holds no throw. */
export default async function trackThrow(query: ThrowQuery): Promise<TrackedThrow | undefined> {
  const scan = await scanForThrow(query);
  if (!scan.flight) return undefined;

  const shoeFraction = scan.flight.trajectory.length / Math.max(scan.size.width, scan.size.height);
  const size = fitSize(query.source, Math.min(DETAIL_MAX_SIDE, DETAIL_SHOE_LENGTH / shoeFraction));
  const path = buildFlightPath(scan.flight, scan.frames, size.width / scan.size.width);
  const images = readFrames(query.source, {
    size,
    pixelFormat: "rgb24",
    timesMs: path.map((point) => point.timeMs),
  });
  const sightings = followShoe(await collectFlightFrames(images, path), size);
  if (sightings.filter((sighting) => sighting.segment).length < MIN_SEGMENTED_FRAME_COUNT) return undefined;
  return { size, frames: sightings.map(toShoeFrame) };
}

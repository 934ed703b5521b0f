// Draws a spider's web that fans out from a point to the edge of the reel.
import { lerp, type Point } from "@kilosnap/core/math";
import { createRandom } from "@kilosnap/core/random";
import { REEL_FORMAT } from "@kilosnap/core/reels/limits";
import { Path2D, type SKRSContext2D } from "@napi-rs/canvas";
import { lerpPoint } from "../../vision/pose/body";

/** In output pixels and radians. */
export interface Web {
  origin: Point;
  angle: number;
  /** The angle between the outermost strands. */
  spread: number;
  strandCount: number;
}

/** No stroke reaches further than this from the points of `listWebExtents`. */
export const WEB_MARGIN = 24;

const FIRST_RING_RADIUS = 70;
const RING_GROWTH = 1.16;
const RING_GAP = 26;
/** How far a cross thread sags towards the origin, per radian between its strands. */
const SAG_PER_RADIAN = 0.55;
const STRAND_WIDTH = 5.5;
const THREAD_WIDTH = 3.5;
const KNOT_RADIUS = 7;
/** A dark edge keeps the white silk visible against a bright sky. */
const STROKES = [
  { colour: "rgba(10, 14, 28, 0.4)", extraWidth: 4 },
  { colour: "#FFFFFF", extraWidth: 0 },
];

export function getPointAlong(origin: Point, angle: number, distance: number): Point {
  return { x: origin.x + Math.cos(angle) * distance, y: origin.y + Math.sin(angle) * distance };
}

/** The length of the ray from `origin` to the edge of the reel. */
export function measureDistanceToEdge(origin: Point, angle: number): number {
  const getDistance = (position: number, direction: number, frameLength: number) =>
    (direction >= 0 ? frameLength - position : position) / Math.abs(direction);
  return Math.min(
    getDistance(origin.x, Math.cos(angle), REEL_FORMAT.width),
    getDistance(origin.y, Math.sin(angle), REEL_FORMAT.height),
  );
}

function listAngles({ angle, spread }: Web, count: number): number[] {
  return Array.from({ length: count }, (_, index) => angle + spread * (index / (count - 1) - 0.5));
}

/** Points whose bounding box holds the visible part of the web. */
export function listWebExtents(web: Web): Point[] {
  const ends = listAngles(web, web.strandCount).map((angle) =>
    getPointAlong(web.origin, angle, measureDistanceToEdge(web.origin, angle)),
  );
  return [web.origin, ...ends];
}

function buildThreads(web: Web, length: number): Path2D {
  const random = createRandom(web.strandCount);
  const sag = (SAG_PER_RADIAN * web.spread) / (web.strandCount - 1);
  const threads = new Path2D();
  for (let radius = FIRST_RING_RADIUS; radius < length; radius = radius * RING_GROWTH + RING_GAP) {
    let previous: Point | undefined;
    for (const angle of listAngles(web, web.strandCount)) {
      const knot = getPointAlong(web.origin, angle, radius * lerp(1 - sag / 2, 1, random()));
      if (previous) {
        const control = lerpPoint(lerpPoint(previous, knot, 0.5), web.origin, sag);
        threads.moveTo(previous.x, previous.y);
        threads.quadraticCurveTo(control.x, control.y, knot.x, knot.y);
      }
      previous = knot;
    }
  }
  return threads;
}

/** `growth` runs from 0 to 1, where every strand has reached the edge. */
export function drawWeb(context: SKRSContext2D, web: Web, growth: number): void {
  const { origin } = web;
  const angles = listAngles(web, web.strandCount);
  const length = growth * Math.max(...angles.map((angle) => measureDistanceToEdge(origin, angle)));

  const strands = new Path2D();
  strands.arc(origin.x, origin.y, KNOT_RADIUS - STRAND_WIDTH / 2, 0, 2 * Math.PI);
  for (const angle of angles) {
    const end = getPointAlong(origin, angle, length);
    strands.moveTo(origin.x, origin.y);
    strands.lineTo(end.x, end.y);
  }
  const threads = buildThreads(web, length);

  for (const { colour, extraWidth } of STROKES) {
    context.strokeStyle = colour;
    context.lineWidth = THREAD_WIDTH + extraWidth;
    context.stroke(threads);
    context.lineWidth = STRAND_WIDTH + extraWidth;
    context.stroke(strands);
  }
}

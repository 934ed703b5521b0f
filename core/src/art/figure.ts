// The illustrated runner, as SVG markup.
import type { Point } from "../math";

/** Directions of a limb's two segments, in degrees: 0 is straight down, 90 is forward (to the right). */
type LimbAngles = readonly [upper: number, lower: number];

export interface FigurePose {
  /** Forward lean of the torso, in degrees. */
  lean: number;
  arms: readonly [LimbAngles, LimbAngles];
  legs: readonly [LimbAngles, LimbAngles];
}

interface FigureOptions {
  pose: FigurePose;
  hip: Point;
  color: string;
  /** At 1 the standing figure is about 160 units tall, with its feet 78 below the hip. */
  scale?: number;
}

const SEGMENT_LENGTHS = { torso: 46, neck: 24, upperArm: 27, forearm: 26, thigh: 38, shin: 37, foot: 11 };

/** The running gait; `phase` runs from 0 to 1 over two steps, and 0.25 is the widest stride. */
export function getRunningPose(phase = 0.25): FigurePose {
  const swing = Math.sin(phase * 2 * Math.PI);
  const recovery = Math.cos(phase * 2 * Math.PI);
  const getArm = (side: number): LimbAngles => [-side * swing * 50 - 5, -side * swing * 50 + 80];
  const getLeg = (side: number): LimbAngles => {
    const thighAngle = side * swing * 44 + 14;
    return [thighAngle, thighAngle - 56 - side * recovery * 36];
  };
  return { lean: 14, arms: [getArm(1), getArm(-1)], legs: [getLeg(1), getLeg(-1)] };
}

function movePoint(from: Point, angleDegrees: number, length: number): Point {
  const angle = (angleDegrees * Math.PI) / 180;
  return { x: from.x + Math.sin(angle) * length, y: from.y + Math.cos(angle) * length };
}

function drawPolyline(points: Point[], strokeWidth: number): string {
  const coordinates = points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ");
  return `<polyline points="${coordinates}" stroke-width="${strokeWidth}"/>`;
}

export function drawFigure({ pose, hip, color, scale = 1 }: FigureOptions): string {
  const origin = { x: 0, y: 0 };
  const shoulder = movePoint(origin, 180 - pose.lean, SEGMENT_LENGTHS.torso);
  const head = movePoint(shoulder, 175 - pose.lean, SEGMENT_LENGTHS.neck);

  const arms = pose.arms.map(([upper, lower]) => {
    const elbow = movePoint(shoulder, upper, SEGMENT_LENGTHS.upperArm);
    return drawPolyline([shoulder, elbow, movePoint(elbow, lower, SEGMENT_LENGTHS.forearm)], 8.5);
  });
  const legs = pose.legs.map(([upper, lower]) => {
    const knee = movePoint(origin, upper, SEGMENT_LENGTHS.thigh);
    const ankle = movePoint(knee, lower, SEGMENT_LENGTHS.shin);
    return drawPolyline([origin, knee, ankle, movePoint(ankle, lower + 80, SEGMENT_LENGTHS.foot)], 11);
  });

  return `
    <g transform="translate(${hip.x} ${hip.y}) scale(${scale})"
       fill="none" stroke="${color}" stroke-linecap="round" stroke-linejoin="round">
      ${[drawPolyline([origin, shoulder], 17), ...arms, ...legs].join("")}
      <circle cx="${head.x.toFixed(1)}" cy="${head.y.toFixed(1)}" r="11.5" fill="${color}" stroke="none"/>
    </g>`;
}

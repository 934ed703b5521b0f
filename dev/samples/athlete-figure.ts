// Paints an athlete's skeleton as a shaded, clothed figure that the pose models recognise as a person.
import { getDistance, type Point } from "@kilosnap/core/math";
import { lerpPoint, measureAngle } from "@kilosnap/server/vision/pose/body";
import type { SKRSContext2D } from "@napi-rs/canvas";
import type { AthleteSide, AthleteSkeleton } from "./athlete-motion";

type Material = readonly [lit: string, shaded: string];

const SKIN: Material = ["#D9A07A", "#9A6243"];
const SHIRT: Material = ["#F0503C", "#A82A22"];
const SHORTS: Material = ["#2B3346", "#11151F"];
const SHOE: Material = ["#3F8CFF", "#1B4699"];
const HAIR_COLOUR = "#2A1B14";

/** A tapered capsule. `radii` are in statures, evenly spaced from `from` to `to`. */
type LimbPainter = (from: Point, to: Point, radii: readonly number[], material: Material) => void;

function createLimbPainter(context: SKRSContext2D, stature: number): LimbPainter {
  return (from, to, radii, [lit, shaded]) => {
    const length = getDistance(from, to) / stature;
    const maxRadius = Math.max(...radii);
    const outline = radii.map((radius, index) => ({ x: (length * index) / (radii.length - 1), radius }));
    context.save();
    context.translate(from.x, from.y);
    context.rotate(measureAngle(from, to));
    context.scale(stature, stature);
    const gradient = context.createLinearGradient(0, -maxRadius, 0, maxRadius);
    [shaded, lit, lit, shaded].forEach((colour, index) => gradient.addColorStop(index / 3, colour));
    context.fillStyle = gradient;
    context.beginPath();
    context.arc(0, 0, radii[0] ?? 0, Math.PI / 2, -Math.PI / 2);
    for (const { x, radius } of outline) context.lineTo(x, -radius);
    context.arc(length, 0, radii.at(-1) ?? 0, -Math.PI / 2, Math.PI / 2);
    for (const { x, radius } of outline.toReversed()) context.lineTo(x, radius);
    context.fill();
    context.restore();
  };
}

function drawLeg(drawLimb: LimbPainter, { hip, knee, ankle, toe }: AthleteSide): void {
  drawLimb(knee, ankle, [0.029, 0.034, 0.024, 0.017], SKIN);
  drawLimb(hip, knee, [0.047, 0.044, 0.029], SKIN);
  drawLimb(hip, lerpPoint(hip, knee, 0.45), [0.054, 0.049], SHORTS);
  drawLimb(ankle, toe, [0.026, 0.023, 0.016], SHOE);
}

function drawArm(drawLimb: LimbPainter, { shoulder, elbow, wrist, fingertip }: AthleteSide): void {
  const hand = { x: fingertip.x - wrist.x, y: fingertip.y - wrist.y };
  const palm = lerpPoint(wrist, fingertip, 0.42);
  for (const spread of [-0.5, -0.24, -0.08, 0.08, 0.24]) {
    const reach = 0.95 - 1.4 * spread ** 2;
    const tip = {
      x: wrist.x + hand.x * reach - hand.y * spread,
      y: wrist.y + hand.y * reach + hand.x * spread,
    };
    drawLimb(lerpPoint(wrist, tip, 0.4), tip, [0.007, 0.005], SKIN);
  }
  drawLimb(wrist, palm, [0.014, 0.02], SKIN);
  drawLimb(elbow, wrist, [0.022, 0.024, 0.018, 0.014], SKIN);
  drawLimb(shoulder, elbow, [0.029, 0.028, 0.022], SKIN);
  drawLimb(shoulder, lerpPoint(shoulder, elbow, 0.3), [0.034, 0.032], SHIRT);
}

function drawTorso(drawLimb: LimbPainter, { view, neck, pelvis, head, near, far }: AthleteSkeleton): void {
  drawLimb(neck, head, [0.028, 0.025], SKIN);
  if (view === "front") {
    drawLimb(far.shoulder, near.shoulder, [0.03, 0.042, 0.03], SHIRT);
    drawLimb(lerpPoint(neck, pelvis, 0.3), lerpPoint(neck, pelvis, 0.76), [0.1, 0.088, 0.088], SHIRT);
  } else {
    drawLimb(lerpPoint(neck, pelvis, 0.16), lerpPoint(neck, pelvis, 0.82), [0.06, 0.068, 0.058, 0.06], SHIRT);
  }
}

function drawHead(context: SKRSContext2D, { view, head, stature }: AthleteSkeleton): void {
  const fillEllipse = (colour: string, x: number, y: number, radiusX: number, radiusY: number) => {
    context.fillStyle = colour;
    context.beginPath();
    context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
    context.fill();
  };
  const faceX = view === "front" ? 0 : 30;

  context.save();
  context.translate(head.x, head.y);
  context.scale(stature / 1000, stature / 1000);
  fillEllipse(HAIR_COLOUR, -faceX / 4, -20, 53, 52);
  fillEllipse(SKIN[1], faceX / 3, 8, 45, 56);
  fillEllipse(SKIN[0], faceX / 2.2, 6, 39, 51);
  for (const earX of view === "front" ? [-47, 47] : [-22]) fillEllipse(SKIN[1], earX, 6, 8, 14);
  for (const eyeX of view === "front" ? [-19, 19] : [32]) {
    fillEllipse(SKIN[1], eyeX, -3, 13, 8);
    fillEllipse("#E8DDD4", eyeX, -2, 9, 4);
    fillEllipse(HAIR_COLOUR, eyeX + faceX / 10, -2, 4.5, 4.5);
    fillEllipse(HAIR_COLOUR, eyeX, -15, 13, 3);
  }
  fillEllipse(SKIN[1], faceX * 1.75, 19, 10, 6);
  fillEllipse(SKIN[0], faceX * 1.75, 12, 8, 10);
  fillEllipse("#8A3F38", faceX * 1.2, 37, 15 - faceX / 6, 4);
  context.restore();
}

export function drawAthlete(context: SKRSContext2D, skeleton: AthleteSkeleton): void {
  const { stature, pelvis, groundY, near, far } = skeleton;
  context.fillStyle = "rgba(0, 0, 0, 0.22)";
  context.beginPath();
  context.ellipse(pelvis.x, groundY, 0.22 * stature, 0.022 * stature, 0, 0, 2 * Math.PI);
  context.fill();

  const drawLimb = createLimbPainter(context, stature);
  drawArm(drawLimb, far);
  drawLeg(drawLimb, far);
  drawLeg(drawLimb, near);
  drawTorso(drawLimb, skeleton);
  drawHead(context, skeleton);
  drawArm(drawLimb, near);
}

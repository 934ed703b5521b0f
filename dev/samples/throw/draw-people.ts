// Draws the thrower and the passers-by as jointed figures.
import type { SKRSContext2D } from "@napi-rs/canvas";
import { projectPoint, type WorldPoint } from "./camera";
import { drawShoe } from "./draw-shoe";
import { ARM_LENGTH_M, getArmAngle, getArmPoint, SHOULDER_HEIGHT_M } from "./kinematics";
import { type Outfit, type Scenario, SHOE_LENGTH_M } from "./scenario";

const HIP_HEIGHT_M = 0.95;

interface Figure {
  outfit: Outfit;
  shoe: Scenario["shoe"];
  direction: number;
  hip: WorldPoint;
  shoulder: WorldPoint;
  /** Angles of the upper and lower part of each limb; 0 hangs straight down. */
  legs: [number, number][];
  arms: [number, number][];
}

function drawSegment(
  context: SKRSContext2D,
  scenario: Scenario,
  points: [WorldPoint, WorldPoint],
  widthM: number,
  colour: string,
): void {
  const start = projectPoint(scenario, points[0]);
  const end = projectPoint(scenario, points[1]);
  context.strokeStyle = colour;
  context.lineWidth = widthM * start.scale;
  context.lineCap = "round";
  context.beginPath();
  context.moveTo(start.x, start.y);
  context.lineTo(end.x, end.y);
  context.stroke();
}

function drawFigure(context: SKRSContext2D, scenario: Scenario, figure: Figure): void {
  const { outfit, hip, shoulder, direction } = figure;
  const extendJoint = (joint: WorldPoint, angle: number, length: number): WorldPoint => ({
    x: joint.x + direction * length * Math.sin(angle),
    y: joint.y - length * Math.cos(angle),
    z: joint.z,
  });
  const ground = { ...hip, y: 0 };
  drawSegment(
    context,
    scenario,
    [
      { ...ground, x: hip.x - 0.35 },
      { ...ground, x: hip.x + 0.35 },
    ],
    0.07,
    "#00000030",
  );
  for (const [thighAngle, shinAngle] of figure.legs) {
    const knee = extendJoint(hip, thighAngle, 0.44);
    const ankle = extendJoint(knee, shinAngle, 0.42);
    drawSegment(context, scenario, [hip, knee], 0.135, outfit.skin);
    drawSegment(context, scenario, [knee, ankle], 0.095, outfit.skin);
    drawSegment(context, scenario, [hip, extendJoint(hip, thighAngle, 0.2)], 0.2, outfit.shorts);
    const foot = projectPoint(scenario, extendJoint(ankle, 0.95, 0.09));
    context.save();
    context.translate(foot.x, foot.y);
    context.scale(direction * foot.scale * SHOE_LENGTH_M * 0.9, foot.scale * SHOE_LENGTH_M * 0.9);
    drawShoe(context, figure.shoe);
    context.restore();
  }
  const head = extendJoint(shoulder, Math.PI - 0.1, 0.22);
  drawSegment(context, scenario, [shoulder, head], 0.09, outfit.skin);
  drawSegment(
    context,
    scenario,
    [extendJoint(head, -2.5, 0.03), extendJoint(head, Math.PI, 0.04)],
    0.2,
    "#241A14",
  );
  drawSegment(
    context,
    scenario,
    [extendJoint(head, 1.6, 0.015), extendJoint(head, 0.6, 0.04)],
    0.175,
    outfit.skin,
  );
  drawSegment(
    context,
    scenario,
    [extendJoint(hip, Math.PI, 0.1), extendJoint(shoulder, 0, 0.06)],
    0.27,
    outfit.shirt,
  );
  for (const [upperAngle, lowerAngle] of figure.arms) {
    const elbow = extendJoint(shoulder, upperAngle, 0.3);
    drawSegment(context, scenario, [shoulder, elbow], 0.085, outfit.skin);
    drawSegment(context, scenario, [elbow, extendJoint(elbow, lowerAngle, 0.3)], 0.07, outfit.skin);
  }
}

export function drawPassersBy(context: SKRSContext2D, scenario: Scenario, timeS: number): void {
  for (const { outfit, depth, xAtRelease, speed } of scenario.passersBy) {
    const x = xAtRelease + speed * (timeS - scenario.releaseS);
    const effort = Math.abs(speed) / 3.6;
    const phase = timeS * (4.5 + 4.5 * effort) + depth;
    const bounce = 0.04 * effort * Math.cos(2 * phase);
    const limbPhases = [phase, phase + Math.PI];
    drawFigure(context, scenario, {
      outfit,
      shoe: { ...scenario.shoe, upper: outfit.shirt },
      direction: Math.sign(speed),
      hip: { x, y: HIP_HEIGHT_M + bounce, z: depth },
      shoulder: { x: x + 0.025 * speed, y: SHOULDER_HEIGHT_M + bounce, z: depth },
      legs: limbPhases.map((limbPhase) => {
        const thighAngle = (0.25 + 0.4 * effort) * Math.sin(limbPhase);
        return [thighAngle, thighAngle - 0.7 * effort * (1 + Math.cos(limbPhase))];
      }),
      arms: limbPhases.map((limbPhase) => [
        -0.6 * Math.sin(limbPhase),
        1.5 * effort - 0.6 * Math.sin(limbPhase),
      ]),
    });
  }
}

export function drawThrowerBody(context: SKRSContext2D, scenario: Scenario, timeS: number): void {
  const weightShift = Math.tanh(4 * (timeS - scenario.releaseS)) + 0.2 * Math.sin(timeS * 2.3);
  const x = scenario.throwerX;
  drawFigure(context, scenario, {
    ...scenario,
    hip: { x: x + 0.05 * scenario.direction * weightShift, y: HIP_HEIGHT_M, z: 0 },
    shoulder: { x: x + 0.03 * scenario.direction * weightShift, y: SHOULDER_HEIGHT_M, z: 0 },
    legs: [
      [-0.14 - 0.06 * weightShift, -0.3 - 0.06 * weightShift],
      [0.32 - 0.06 * weightShift, 0.08 - 0.06 * weightShift],
    ],
    arms: [[-0.15 - 0.35 * weightShift, 0.4 - 0.5 * weightShift]],
  });
}

/** Drawn after the shoe, so that the hand covers the heel that it holds. */
export function drawThrowingArm(context: SKRSContext2D, scenario: Scenario, timeS: number): void {
  const { skin, shirt } = scenario.outfit;
  const angle = getArmAngle(scenario, timeS);
  const shoulder = getArmPoint(scenario, angle, 0);
  const elbow = getArmPoint(scenario, angle - 0.16, ARM_LENGTH_M / 2);
  const wrist = getArmPoint(scenario, angle, ARM_LENGTH_M - 0.05);
  drawSegment(context, scenario, [shoulder, elbow], 0.09, skin);
  drawSegment(context, scenario, [elbow, wrist], 0.068, skin);
  drawSegment(context, scenario, [wrist, getArmPoint(scenario, angle, ARM_LENGTH_M - 0.01)], 0.082, skin);
  drawSegment(context, scenario, [shoulder, getArmPoint(scenario, angle - 0.16, 0.13)], 0.12, shirt);
}

// A pinhole camera with handheld shake. World axes: x right, y up, z away; the thrower stands at z = 0.
import type { Point } from "@kilosnap/core/math";
import { DOMMatrix } from "@napi-rs/canvas";
import type { Scenario } from "./scenario";

export interface WorldPoint extends Point {
  z: number;
}

const CAMERA_HEIGHT_M = 1.1;
/** Focal length as a fraction of the frame's long side, as on a phone's main camera. */
const FOCAL_LENGTH = 0.8;
const FEET_Y_FRACTION = 0.95;

/** The backdrop extends this fraction beyond each edge, so that shake never exposes the canvas. */
export const BACKDROP_MARGIN = 0.12;

export function getHorizonY({ size, pixelsPerMetre }: Scenario): number {
  return size.height * FEET_Y_FRACTION - CAMERA_HEIGHT_M * pixelsPerMetre;
}

/** Returns the position in the unshaken frame, and the pixels per metre at the point's depth. */
export function projectPoint(scenario: Scenario, point: WorldPoint): Point & { scale: number } {
  const focalPixels = FOCAL_LENGTH * Math.max(scenario.size.width, scenario.size.height);
  const scale = focalPixels / (focalPixels / scenario.pixelsPerMetre + point.z);
  return {
    x: scenario.size.width / 2 + point.x * scale,
    y: getHorizonY(scenario) - (point.y - CAMERA_HEIGHT_M) * scale,
    scale,
  };
}

/** Maps the unshaken frame to the filmed one. `parallax` above 1 shifts near objects further. */
export function getShakeMatrix(scenario: Scenario, timeS: number, parallax: number): DOMMatrix {
  if (!scenario.isHandheld) return new DOMMatrix();
  const { width, height } = scenario.size;
  const longSide = Math.max(width, height);
  const sampleShake = (axis: number) => {
    const phase = scenario.shakePhase * (axis + 1);
    return (
      Math.sin(timeS * 2.1 + phase) +
      0.4 * Math.sin(timeS * 7.3 + phase * 2) +
      0.1 * Math.sin(timeS * 31 + phase * 3)
    );
  };
  const pan = -scenario.panSpeed * Math.tanh(timeS - scenario.releaseS);
  return new DOMMatrix()
    .translate(
      width / 2 + (pan + 0.007 * sampleShake(0) * parallax) * longSide,
      height / 2 + 0.006 * sampleShake(1) * parallax * longSide,
    )
    .rotate(0, 0, 0.45 * sampleShake(2))
    .scale(1 + 0.003 * sampleShake(3))
    .translate(-width / 2, -height / 2);
}

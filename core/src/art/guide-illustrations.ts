// The illustration of each filming guide step.
import { AURA_COLOUR_VALUES } from "../api/jobs";
import { drawFigure, getRunningPose, type FigurePose } from "./figure";
import { ART_SIZE } from "./landscape";
import { POSES } from "./poses";
import {
  drawArrow,
  drawBox,
  drawFrameCorners,
  drawGlowingShoe,
  drawKmSign,
  drawPhone,
  drawShoe,
  drawSparkle,
  drawStroke,
  drawWeb,
  fadeArt,
  placeArt,
  ART_COLORS,
} from "./props";

export const GUIDE_VIEW_BOX = "0 175 400 250";
export const GUIDE_ASPECT_RATIO = 400 / 250;

const GROUND_Y = 402;
const HIP_Y = GROUND_Y - 78;

// Plainer than the landscape, so that arrows and thin lines stand out.
const BACKDROP =
  drawBox({ x: 0, y: 0, ...ART_SIZE }, 0, "#1F2C52") +
  '<path d="M0 388Q200 362 400 382V500H0Z" fill="#111A35"/>';

function drawRunner(pose: FigurePose, x: number, y = HIP_Y): string {
  return drawFigure({ pose, hip: { x, y }, color: "#C7D2FE" });
}

/** A phone on a stand at height `lensY`, with its field of view opening to the right. */
function drawCamera(lensY: number): string {
  return `
    <path d="M62 ${lensY}L400 180V425L250 412Z" fill="${ART_COLORS.white}" opacity="0.1"/>
    ${drawStroke(`M52 ${lensY}V${GROUND_Y - 12}m-14 16l14-16l14 16`, 4)}
    ${placeArt(drawPhone(), { x: 52, y: lensY })}`;
}

const FOREGROUND_PAINTERS = {
  filmAtMarker: () =>
    drawRunner(POSES.filmWhileRunning, 150) +
    placeArt(drawPhone(), { x: 214, y: 262 }, 0.7, 8) +
    placeArt(drawKmSign(1), { x: 300, y: GROUND_Y }, 1.2),
  filmEveryKm: () =>
    ([1, 2, 3] as const)
      .map((km) => drawKmSign(km) + placeArt(drawPhone(), { x: 0, y: -122 }))
      .map((sign, index) => placeArt(sign, { x: 70 + index * 130, y: GROUND_Y }, 1.15))
      .join("") +
    drawArrow({ x: 104, y: 380 }, { x: 168, y: 380 }) +
    drawArrow({ x: 234, y: 380 }, { x: 298, y: 380 }),
  leaveRoomForStats: () =>
    drawRunner(POSES.jump, 200, 345) +
    drawFrameCorners({ x: 125, y: 188, width: 150, height: 226 }) +
    drawStroke("M164 238v-14M182 238v-22M200 238v-17M218 238v-24", 10) +
    drawStroke("M236 238v-32", 10, ART_COLORS.volt),
  waistHighCamera: () => drawCamera(HIP_Y) + drawRunner(POSES.stand, 300),
  kneeHighCamera: () => drawCamera(364) + drawRunner(POSES.stand, 310),
  throwShoe: () =>
    drawRunner(POSES.windUp, 120) +
    placeArt(drawShoe(), { x: 54, y: 274 }, 0.5, -20) +
    drawArrow({ x: 160, y: 256 }, { x: 350, y: 268 }, { x: 260, y: 160 }),
  holdThrowPose: () =>
    drawRunner(POSES.throw, 110) +
    placeArt(drawGlowingShoe(AURA_COLOUR_VALUES.violet), { x: 238, y: 232 }, 0.7, -18),
  runPast: () =>
    fadeArt(drawRunner(getRunningPose(0.05), 80), 0.3) +
    drawRunner(getRunningPose(), 190) +
    drawArrow({ x: 262, y: 340 }, { x: 360, y: 340 }),
  widestStride: () =>
    drawRunner(getRunningPose(), 200, 312) +
    drawFrameCorners({ x: 110, y: 205, width: 180, height: 195 }, ART_COLORS.volt) +
    drawSparkle({ x: 312, y: 208 }, 1.4),
  standThenCrouch: () =>
    fadeArt(drawRunner(POSES.stand, 110), 0.35) +
    drawRunner(POSES.crouch, 230, 350) +
    drawArrow({ x: 320, y: 370 }, { x: 320, y: 270 }),
  jumpWide: () =>
    drawRunner(POSES.jump, 200, 305) +
    drawWeb({ x: 157, y: 228 }, { x: 100, y: 196 }, 40) +
    drawWeb({ x: 243, y: 228 }, { x: 300, y: 196 }, 40),
  hopBackwards: () =>
    fadeArt(drawRunner(POSES.reach, 290), 0.35) +
    drawRunner(POSES.hopBack, 110, 316) +
    drawArrow({ x: 256, y: 350 }, { x: 170, y: 350 }),
  reversedResult: () =>
    drawRunner(POSES.reach, 110) +
    drawWeb({ x: 162, y: 264 }, { x: 330, y: 220 }, 38) +
    drawArrow({ x: 160, y: 350 }, { x: 270, y: 350 }),
};

export type GuideIllustration = keyof typeof FOREGROUND_PAINTERS;

export function drawGuideIllustration(name: GuideIllustration): string {
  return BACKDROP + FOREGROUND_PAINTERS[name]();
}

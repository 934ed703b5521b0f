// The square cover illustration of each reel template.
import { AURA_COLOUR_VALUES } from "../api/jobs";
import type { Point, Rectangle } from "../math";
import type { TemplateId } from "../reels/templates";
import { drawFigure, getRunningPose, type FigurePose } from "./figure";
import { ART_SIZE, drawLandscape, getFigureColor, type LandscapeName } from "./landscape";
import { POSES } from "./poses";
import {
  ART_COLORS,
  drawBox,
  drawFrameCorners,
  drawGlowingShoe,
  drawKmSign,
  drawSparkle,
  drawStroke,
  drawWeb,
  fadeArt,
  placeArt,
} from "./props";

export const COVER_VIEW_BOX = "0 50 400 400";

const CANVAS = { x: 0, y: 0, ...ART_SIZE };
const BACKDROP = drawBox(CANVAS, 0, ART_COLORS.ink);

function drawScene(landscape: LandscapeName, pose: FigurePose, hip: Point, scale: number): string {
  return drawLandscape(landscape, 4) + drawFigure({ pose, hip, scale, color: getFigureColor(landscape) });
}

/** A small picture of the runner, cropped to `frame`. */
function drawPicture(landscape: LandscapeName, frame: Rectangle, phase?: number): string {
  const clipId = `picture-${landscape}-${frame.height}`;
  const scale = frame.height / 360;
  const origin = { x: frame.x + frame.width / 2 - 200 * scale, y: frame.y - 90 * scale };
  const scene = drawScene(landscape, getRunningPose(phase), { x: 200, y: 310 }, 1.2);
  return `
    <defs><clipPath id="${clipId}">${drawBox(frame, 10, ART_COLORS.white)}</clipPath></defs>
    <g clip-path="url(#${clipId})">${placeArt(scene, origin, scale)}</g>`;
}

export function drawAuraCover(auraColor: string = AURA_COLOUR_VALUES.cyan): string {
  return (
    drawScene("night", POSES.throw, { x: 112, y: 320 }, 1.25) +
    placeArt(drawGlowingShoe(auraColor), { x: 268, y: 180 }, 1.1, -26)
  );
}

function drawKmSplitsCover(): string {
  return (
    drawScene("day", getRunningPose(), { x: 228, y: 350 }, 1) +
    placeArt(drawKmSign(1), { x: 46, y: 392 }, 0.7) +
    placeArt(drawKmSign(2), { x: 118, y: 404 }, 0.9) +
    placeArt(drawKmSign(3), { x: 338, y: 424 }, 1.3)
  );
}

function drawCutEditCover(): string {
  const getStrip = (x: number) => ({ x, y: -230, width: 150, height: 460 });
  const strips =
    drawPicture("dusk", getStrip(-232), 0.04) +
    drawPicture("day", getStrip(82), 0.4) +
    drawPicture("sunrise", getStrip(-75), 0.15);
  return BACKDROP + placeArt(strips, { x: 200, y: 250 }, 1, 8);
}

function drawSpiderCover(): string {
  return (
    drawScene("dusk", POSES.jump, { x: 200, y: 280 }, 1.15) +
    drawWeb({ x: 150, y: 192 }, { x: 58, y: 118 }, 72) +
    drawWeb({ x: 250, y: 192 }, { x: 342, y: 118 }, 72)
  );
}

function drawFreezeCover(): string {
  const drawRunner = (color: string, x = 0, y = 0) =>
    drawFigure({ pose: getRunningPose(), hip: { x: 205 + x, y: 275 + y }, scale: 1.65, color });
  const outline = Array.from({ length: 12 }, (_, index) => {
    const angle = (index * Math.PI) / 6;
    return drawRunner(ART_COLORS.volt, 7 * Math.cos(angle), 7 * Math.sin(angle));
  });
  return (
    drawLandscape("day") +
    fadeArt(drawBox(CANVAS, 0, "#5B6B8C"), 0.78) +
    outline.join("") +
    drawRunner(ART_COLORS.ink) +
    drawFrameCorners({ x: 50, y: 95, width: 300, height: 315 })
  );
}

function drawWebShooterCover(): string {
  const buildings = "M300 380V150h34v-24h66V380ZM246 380V268h46V380Z";
  return `
    ${drawScene("sunrise", POSES.swing, { x: 118, y: 290 }, 1.2)}
    <path d="${buildings}" fill="#1C1833"/>
    <path d="M322 196v150M350 196v150M378 196v150M269 286v60" stroke="#FDB883" stroke-width="10" stroke-dasharray="14 16" opacity="0.7"/>
    ${drawWeb({ x: 199, y: 207 }, { x: 336, y: 130 }, 50)}`;
}

function drawAutoEditCover(): string {
  const drawPrint = (landscape: LandscapeName, phase: number) =>
    drawBox({ x: -77, y: -117, width: 154, height: 234 }, 15, ART_COLORS.white) +
    drawPicture(landscape, { x: -70, y: -110, width: 140, height: 220 }, phase);
  return (
    drawLandscape("night") +
    placeArt(drawPrint("dusk", 0.1), { x: 100, y: 280 }, 0.85, -13) +
    placeArt(drawPrint("day", 0.4), { x: 300, y: 280 }, 0.85, 13) +
    placeArt(drawPrint("sunrise", 0.25), { x: 200, y: 258 }) +
    drawSparkle({ x: 322, y: 116 }, 3, ART_COLORS.volt) +
    drawSparkle({ x: 362, y: 158 }, 1.4, ART_COLORS.volt) +
    drawSparkle({ x: 70, y: 126 }, 1.8, ART_COLORS.volt)
  );
}

function drawFreeEditCover(): string {
  return (
    BACKDROP +
    drawPicture("day", { x: 92, y: 80, width: 216, height: 222 }) +
    drawPicture("dusk", { x: 24, y: 334, width: 96, height: 88 }, 0.1) +
    drawBox({ x: 130, y: 328, width: 140, height: 100 }, 14, ART_COLORS.volt) +
    drawPicture("day", { x: 152, y: 334, width: 96, height: 88 }) +
    drawStroke("M141 366v24M259 366v24", 4, ART_COLORS.ink) +
    drawPicture("sunrise", { x: 280, y: 334, width: 96, height: 88 }, 0.4)
  );
}

function drawRecapCover(): string {
  const runDays = [1, 4, 6, 9, 11, 13, 16, 19, 20];
  const days = Array.from({ length: 21 }, (_, day) => {
    const cell = { x: 62 + (day % 7) * 41, y: 90 + Math.floor(day / 7) * 41, width: 30, height: 30 };
    const isRunDay = runDays.includes(day);
    return fadeArt(drawBox(cell, 9, isRunDay ? ART_COLORS.volt : ART_COLORS.white), isRunDay ? 1 : 0.25);
  });
  return drawScene("dusk", getRunningPose(), { x: 260, y: 315 }, 1) + days.join("");
}

const COVER_PAINTERS: Record<TemplateId, () => string> = {
  kmsplits: drawKmSplitsCover,
  aura: drawAuraCover,
  cutedit: drawCutEditCover,
  spider: drawSpiderCover,
  freeze: drawFreezeCover,
  webshooter: drawWebShooterCover,
  autoedit: drawAutoEditCover,
  free: drawFreeEditCover,
  recap: drawRecapCover,
};

export function drawTemplateCover(templateId: TemplateId): string {
  return COVER_PAINTERS[templateId]();
}

// Objects and effects for template covers and filming guides, as SVG markup.
import type { Point, Rectangle } from "../math";

export const ART_COLORS = { white: "#FFFFFF", ink: "#111318", volt: "#D4FF3A", shoe: "#FF5A36" } as const;

const ROUND_STROKE = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';

export function placeArt(content: string, { x, y }: Point, scale = 1, rotationDegrees = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale})">${content}</g>`;
}

export function fadeArt(content: string, opacity: number): string {
  return `<g opacity="${opacity}">${content}</g>`;
}

export function drawStroke(path: string, width: number, color: string = ART_COLORS.white): string {
  return `<path d="${path}" ${ROUND_STROKE} stroke="${color}" stroke-width="${width}"/>`;
}

export function drawBox({ x, y, width, height }: Rectangle, radius: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

/** A dashed quadratic curve with an arrowhead at `to`. */
export function drawArrow(from: Point, to: Point, control: Point = from): string {
  const curve = `M${from.x} ${from.y}Q${control.x} ${control.y} ${to.x} ${to.y}`;
  const headingDegrees = (Math.atan2(to.y - control.y, to.x - control.x) * 180) / Math.PI;
  const head = placeArt(drawStroke("M-9 -8L2 0L-9 8", 4, ART_COLORS.volt), to, 1, headingDegrees);
  return `<g stroke-dasharray="7 10">${drawStroke(curve, 4, ART_COLORS.volt)}</g>${head}`;
}

export function drawSparkle(center: Point, scale: number, color: string = ART_COLORS.white): string {
  return placeArt(`<path d="M0-10Q1-1 10 0Q1 1 0 10Q-1 1-10 0Q-1-1 0-10Z" fill="${color}"/>`, center, scale);
}

const SHOE_OUTLINE = "M-38 16Q-43-2-36-18Q-26-8-15-14L-9-23Q4-7 26-2Q42 2 42 11Q38 18 22 18H-34Z";

/** A running shoe about 80 units long, centred on the origin. */
export function drawShoe(): string {
  return `
    <path d="${SHOE_OUTLINE}" fill="${ART_COLORS.shoe}"/>
    <path d="M-40 7Q0 13 42 9Q42 19 22 19H-34Q-40 18-40 7Z" fill="${ART_COLORS.white}"/>
    ${drawStroke("M-4-15L-9-9M3-10L-2-4M11-6L6 0", 2.5)}`;
}

export function drawGlowingShoe(color: string): string {
  const gradientId = `glow-${color.slice(1)}`;
  return `
    <defs>
      <radialGradient id="${gradientId}">
        <stop offset="0.2" stop-color="${color}" stop-opacity="0.85"/>
        <stop offset="0.55" stop-color="${color}" stop-opacity="0.3"/>
        <stop offset="1" stop-color="${color}" stop-opacity="0"/>
      </radialGradient>
    </defs>
    <ellipse rx="92" ry="72" fill="url(#${gradientId})"/>
    <path d="M10-22Q110-22 190 44Q110 14 20 24Z" fill="${color}" opacity="0.3"/>
    <path d="M20-8Q100-12 170 32Q100 2 20 14Z" fill="${color}" opacity="0.75"/>
    ${drawStroke(SHOE_OUTLINE, 10, color)}${drawStroke(SHOE_OUTLINE, 4)}${drawShoe()}
    ${drawSparkle({ x: -34, y: -44 }, 0.9)}${drawSparkle({ x: 52, y: -36 }, 0.6)}
    ${drawSparkle({ x: 30, y: 46 }, 0.75)}`;
}

/** A strand from `hand` that opens into a web at `target`. */
export function drawWeb(hand: Point, target: Point, radius: number): string {
  const spokeCount = 8;
  const getCoordinates = (spoke: number, distance: number) => {
    const angle = ((spoke + 0.4) * 2 * Math.PI) / spokeCount;
    return `${(Math.cos(angle) * distance).toFixed(1)} ${(Math.sin(angle) * distance).toFixed(1)}`;
  };
  const sectors = Array.from({ length: spokeCount }, (_, spoke) => {
    const rings = [0.3, 0.58, 0.86].map((fraction) => {
      const distance = fraction * radius;
      const control = getCoordinates(spoke + 0.5, distance * 0.78);
      return `M${getCoordinates(spoke, distance)}Q${control} ${getCoordinates(spoke + 1, distance)}`;
    });
    return `M0 0L${getCoordinates(spoke, radius)}${rings.join("")}`;
  });
  const strand = drawStroke(`M${hand.x} ${hand.y}L${target.x} ${target.y}`, 3);
  return strand + placeArt(drawStroke(sectors.join(""), 1.8), target);
}

// Stroked digits, because SVG text would need a font.
const DIGIT_PATHS = {
  1: "M-5-5L2-10V10",
  2: "M-6-5Q-5-10 0-10Q8-9 5-2L-6 10H7",
  3: "M-6-10H6L-1-2Q7-2 7 4Q5 14-6 8",
};

/** A kilometre sign standing on the origin. */
export function drawKmSign(km: keyof typeof DIGIT_PATHS): string {
  return `
    ${drawStroke("M0 0V-50", 5)}
    ${drawBox({ x: -20, y: -88, width: 40, height: 42 }, 9, ART_COLORS.volt)}
    ${placeArt(drawStroke(DIGIT_PATHS[km], 4.5, ART_COLORS.ink), { x: 0, y: -67 })}`;
}

/** An upright phone that is recording, centred on the origin. */
export function drawPhone(): string {
  return `
    ${drawBox({ x: -11, y: -20, width: 22, height: 40 }, 6, ART_COLORS.white)}
    ${drawBox({ x: -8.5, y: -17.5, width: 17, height: 35 }, 4, ART_COLORS.ink)}
    <circle cy="9" r="4" fill="${ART_COLORS.shoe}"/>`;
}

/** The four corners of a viewfinder. */
export function drawFrameCorners(
  { x, y, width, height }: Rectangle,
  color: string = ART_COLORS.white,
): string {
  const [right, bottom] = [x + width, y + height];
  const path = `M${x} ${y + 20}v-20h20M${right - 20} ${y}h20v20M${right} ${bottom - 20}v20h-20M${x + 20} ${bottom}h-20v-20`;
  return drawStroke(path, 4, color);
}

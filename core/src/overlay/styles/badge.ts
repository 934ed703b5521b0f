// Badge: a round medal with lettering on its ring.
import { formatTimestamp } from "../../runs/format";
import type { OverlayContent } from "../content";
import { CAP_HEIGHT } from "../font";
import { createCircle } from "../outline";
import { OVERLAY_COLORS } from "../palette";
import { createScene, type Layer, type Scene } from "../scene";
import { drawCardShadow } from "../shadow";
import { createLabel, joinStats } from "../spans";
import { drawArcText, drawText, fitText } from "../text";

const RADIUS = 90;
const RIM_WIDTH = 2.5;
const FACE_RADIUS = 58;
const FACE_TEXT_WIDTH = 90;
const VALUE_SIZE = 46;
const CAPTION = { size: 17, gap: 9 };
const RING_TEXT_RADIUS = (RADIUS - RIM_WIDTH + FACE_RADIUS) / 2;
/** 145 degrees of the ring, which keeps the lettering clear of the two dots. */
const RING_TEXT_LENGTH = (RING_TEXT_RADIUS * 145 * Math.PI) / 180;
const CENTER = { x: RADIUS, y: RADIUS };

function drawFaceText({ headline, accent }: OverlayContent): Layer[] {
  const { text, finalText, suffix, label } = headline;
  const value = fitText([{ text, finalText, font: "figure", size: VALUE_SIZE }], FACE_TEXT_WIDTH);
  const caption = suffix === "" ? label : suffix.toUpperCase();

  const valueHeight = Math.max(...value.map(({ size }) => size)) * CAP_HEIGHT;
  const captionHeight = caption === "" ? 0 : CAPTION.gap + CAPTION.size * CAP_HEIGHT;
  // The value outweighs the caption, so only a quarter of the caption's height moves it off centre.
  const baseline = CENTER.y + valueHeight / 2 - captionHeight / 4;
  const centered = { x: CENTER.x, align: "center", color: accent.onFill } as const;
  return [
    drawText(value, { ...centered, y: baseline }),
    drawText([{ text: caption, font: "figure", size: CAPTION.size, tracking: 0.1 }], {
      ...centered,
      y: baseline + captionHeight,
    }),
  ];
}

function drawRingText({ run, details, hasDate }: OverlayContent): Layer[] {
  const top = createLabel(hasDate ? formatTimestamp(run.startAt, "d MMMM yyyy") : "Run complete", 16);
  const capitalStats = details.map((stat) => ({ ...stat, suffix: stat.suffix.toUpperCase() }));
  const bottom =
    details.length > 0
      ? joinStats(capitalStats, "  ·  ", { font: "figure", size: 18, tracking: 0.08 })
      : createLabel("Finisher", 16);
  const ring = { center: CENTER, radius: RING_TEXT_RADIUS, color: OVERLAY_COLORS.white };
  return [
    drawArcText(fitText(top, RING_TEXT_LENGTH), { ...ring, side: "top" }),
    drawArcText(fitText(bottom, RING_TEXT_LENGTH), { ...ring, side: "bottom" }),
  ];
}

export function buildBadgeScene(content: OverlayContent): Scene {
  const { accent } = content;
  const disc = createCircle(CENTER, RADIUS);
  const face = createCircle(CENTER, FACE_RADIUS - 1);
  const dots = [-1, 1].flatMap((side) =>
    createCircle({ x: CENTER.x + side * RING_TEXT_RADIUS, y: CENTER.y }, 3),
  );
  return createScene({ width: 2 * RADIUS, height: 2 * RADIUS }, [
    ...drawCardShadow(disc),
    { outline: disc, color: accent.onDark },
    { outline: createCircle(CENTER, RADIUS - RIM_WIDTH), color: OVERLAY_COLORS.ink },
    { outline: face, color: accent.fill },
    { outline: face, color: accent.onDark, strokeWidth: 1.5 },
    { outline: dots, color: accent.onDark },
    ...drawFaceText(content),
    ...drawRingText(content),
  ]);
}

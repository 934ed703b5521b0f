// Textured test footage with faults at chosen times.
import { createRandom } from "@kilosnap/core/random";
import { createCanvas } from "@napi-rs/canvas";
import { CLIP_SIZE, type ClipOptions } from "./clips";

export type Condition = "still" | "moving" | "blurred" | "dark" | "shaking";

const MARGIN = 24;

function createTexture() {
  const canvas = createCanvas(CLIP_SIZE.width + 2 * MARGIN, CLIP_SIZE.height + 2 * MARGIN);
  const context = canvas.getContext("2d");
  const random = createRandom(1);
  for (let index = 0; index < 400; index++) {
    context.fillStyle = `hsl(${Math.floor(360 * random())}, 40%, ${Math.floor(20 + 60 * random())}%)`;
    context.fillRect(Math.floor(random() * canvas.width), Math.floor(random() * canvas.height), 14, 14);
  }
  return canvas;
}

/** A `drawFrame` for `writeClip`. Blurred footage also moves, as it does when the phone swings. */
export function createFootagePainter(getCondition: (timeMs: number) => Condition): ClipOptions["drawFrame"] {
  const texture = createTexture();
  const random = createRandom(2);
  return (context, timeMs) => {
    const condition = getCondition(timeMs);
    if (condition === "blurred") context.filter = "blur(3px)";
    if (condition === "dark") context.filter = "brightness(0.15)";
    if (condition === "moving" || condition === "blurred")
      context.translate(Math.round(timeMs / 100) % MARGIN, 0);
    if (condition === "shaking")
      context.translate(Math.round(MARGIN * random()), Math.round(MARGIN * random()));
    context.drawImage(texture, -MARGIN, -MARGIN);
  };
}

// Draws the app icon, the splash mark and the notification icon into mobile/assets.
// Run it with `npx tsx dev/brand/generate.ts`.
import { fixedColors } from "@kilosnap/mobile/src/theme/tokens";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

interface BrandImage {
  fileName: string;
  sizePx: number;
  /** The mark's side as a fraction of the image's. */
  markScale: number;
  color: string;
  /** Absent leaves the image transparent. */
  backgroundColor?: string;
}

const { volt, ink, white } = fixedColors;

const BRAND_IMAGES: BrandImage[] = [
  { fileName: "icon.png", sizePx: 1024, markScale: 0.68, color: volt, backgroundColor: ink },
  // Launchers mask an adaptive icon down to a circle of 66/108 of its side.
  { fileName: "adaptive-icon.png", sizePx: 1024, markScale: 0.42, color: volt },
  { fileName: "splash-icon.png", sizePx: 1024, markScale: 0.62, color: volt },
  // Android draws only the alpha channel of a notification icon.
  { fileName: "notification-icon.png", sizePx: 96, markScale: 0.9, color: white },
];

/** A forward-leaning K inside viewfinder corners, in a 100-unit square centred on the origin. */
function drawMark(color: string): string {
  const corners = [0, 90, 180, 270].map(
    (angle) => `<path transform="rotate(${angle})" d="M-46.5 -24V-34A12.5 12.5 0 0 1 -34 -46.5H-24"/>`,
  );
  const letter = "M-23 -29H-7.5V-7L7 -29H25L5.5 -1.5L26 29H7.5L-4.5 10L-7.5 14V29H-23Z";
  return `<g fill="none" stroke="${color}" stroke-width="7" stroke-linecap="round">${corners.join("")}</g>
    <path transform="skewX(-11)" fill="${color}" d="${letter}"/>`;
}

async function writeBrandImage({ fileName, sizePx, markScale, color, backgroundColor }: BrandImage) {
  const side = 100 / markScale;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${-side / 2} ${-side / 2} ${side} ${side}">${drawMark(color)}</svg>`;
  const outputPath = fileURLToPath(new URL(`../../mobile/assets/${fileName}`, import.meta.url));
  // The App Store refuses an icon with an alpha channel.
  await sharp(Buffer.from(svg))
    .flatten(backgroundColor === undefined ? false : { background: backgroundColor })
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

await Promise.all(BRAND_IMAGES.map(writeBrandImage));

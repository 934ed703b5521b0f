// A test photo with known marks, and measurements of exported pixels.
import sharp, { type Sharp } from "sharp";

export const COLORS = { ground: [40, 70, 130], marker: [230, 30, 200], accent: [212, 255, 58] };

/** Off both centre lines, so that every rotation and mirroring moves it. In fractions of the photo. */
export const MARKER_EDGES = { left: 0.6, top: 0.7, right: 0.8, bottom: 0.8 };

const COLOR_TOLERANCE = 50;

export function drawTestPhoto({ width, height } = { width: 900, height: 1200 }): Sharp {
  const { left, top, right, bottom } = MARKER_EDGES;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 1 1" preserveAspectRatio="none">
    <rect width="1" height="1" fill="rgb(${COLORS.ground})"/>
    <rect x="${left}" y="${top}" width="${right - left}" height="${bottom - top}" fill="rgb(${COLORS.marker})"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 });
}

/** The box around all pixels of `color`, in fractions of the image; null when there are none. */
export async function findColorEdges(image: Buffer, color: number[]) {
  const { data, info } = await sharp(image).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const edges = { left: 1, top: 1, right: 0, bottom: 0 };
  for (let index = 0; index < info.width * info.height; index++) {
    if (color.some((value, channel) => Math.abs(data[index * 3 + channel] - value) > COLOR_TOLERANCE))
      continue;
    const x = index % info.width;
    const y = Math.floor(index / info.width);
    edges.left = Math.min(edges.left, x / info.width);
    edges.top = Math.min(edges.top, y / info.height);
    edges.right = Math.max(edges.right, (x + 1) / info.width);
    edges.bottom = Math.max(edges.bottom, (y + 1) / info.height);
  }
  return edges.right > 0 ? edges : null;
}

export function getMaxEdgeError(actual: typeof MARKER_EDGES, expected: typeof MARKER_EDGES): number {
  return Math.max(...Object.keys(expected).map((edge) => Math.abs(actual[edge] - expected[edge])));
}

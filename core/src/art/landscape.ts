// The illustrated landscape behind onboarding, template cards and runs without a photo, as SVG markup.
import { createRandom } from "../random";

/** The coordinate space of all artwork. Viewers crop it to their own aspect ratio. */
export const ART_SIZE = { width: 400, height: 500 } as const;

const PALETTES = {
  sunrise: {
    sky: ["#27306B", "#E8637A", "#FDB883"],
    ground: ["#7B4A7E", "#42305F", "#1C1833"],
    figure: "#120F1C",
  },
  day: {
    sky: ["#3E9BE3", "#8FC9F0", "#DDF1FB"],
    ground: ["#80B49B", "#4E9068", "#2D5E44"],
    figure: "#120F1C",
  },
  dusk: {
    sky: ["#33205C", "#A9437D", "#F58A5B"],
    ground: ["#5F2B63", "#341C49", "#170F27"],
    figure: "#0B0812",
  },
  snow: {
    sky: ["#D5E3F1", "#E8EFF7", "#F8FAFD"],
    ground: ["#CFDCEB", "#E9F0F7", "#FFFFFF"],
    figure: "#120F1C",
  },
  night: {
    sky: ["#04060E", "#0E1730", "#1F2C52"],
    ground: ["#151F3B", "#0B1124", "#04060C"],
    figure: "#8FA0D0",
  },
} as const;

export type LandscapeName = keyof typeof PALETTES;

export function getFigureColor(name: LandscapeName): string {
  return PALETTES[name].figure;
}

const RIDGE_POINT_COUNT = 7;

function buildRidgePoints(random: () => number): string {
  const points = Array.from({ length: RIDGE_POINT_COUNT }, (_, index) => {
    const x = (index * ART_SIZE.width) / (RIDGE_POINT_COUNT - 1);
    const y = index % 2 === 0 ? 275 + random() * 15 : 225 + random() * 35;
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  });
  return `${points.join(" ")} 400,500 0,500`;
}

/** `seed` varies the ridge and the sun's position. */
export function drawLandscape(name: LandscapeName, seed = 1): string {
  const { sky, ground } = PALETTES[name];
  const random = createRandom(seed);
  return `
    <defs>
      <linearGradient id="sky-${name}" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="${sky[0]}"/>
        <stop offset="0.65" stop-color="${sky[1]}"/>
        <stop offset="1" stop-color="${sky[2]}"/>
      </linearGradient>
    </defs>
    <rect width="400" height="300" fill="url(#sky-${name})"/>
    <circle cx="${(70 + random() * 100).toFixed(1)}" cy="255" r="36" fill="#FFFFFF" opacity="0.78"/>
    <polygon points="${buildRidgePoints(random)}" fill="${ground[0]}"/>
    <path d="M0 335Q90 298 190 326T400 336V500H0Z" fill="${ground[1]}"/>
    <path d="M0 388Q200 352 400 376V500H0Z" fill="${ground[2]}"/>`;
}

/** Wraps `content` in an SVG document that covers its viewport. `viewBox` selects a part of the artwork. */
export function createArtDocument(
  content: string,
  viewBox = `0 0 ${ART_SIZE.width} ${ART_SIZE.height}`,
): string {
  const attributes = `viewBox="${viewBox}" preserveAspectRatio="xMidYMid slice"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
}

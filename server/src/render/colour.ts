// A source's colour tags, and the filters that bring its footage to BT.709.
import { arrayBuffer } from "node:stream/consumers";
import { clamp } from "@kilosnap/core/math";
import { buildInputArguments, streamFfmpeg } from "./ffmpeg";

/** Values use ffmpeg's names. */
export interface SourceColour {
  matrix: "bt709" | "smpte170m" | "bt2020nc";
  range: "tv" | "pc";
  /** HLG or PQ; null for SDR. */
  hdrTransfer: "arib-std-b67" | "smpte2084" | null;
  /** The brightest light in the clip, as a multiple of reference white. */
  peakLevel: number;
}

export const REEL_COLOUR: SourceColour = { matrix: "bt709", range: "tv", hdrTransfer: null, peakLevel: 1 };
export const SRGB_COLOUR: SourceColour = { matrix: "bt709", range: "pc", hdrTransfer: null, peakLevel: 1 };

const MATRIX_BY_TAG: Record<string, SourceColour["matrix"] | undefined> = {
  bt709: "bt709",
  smpte170m: "smpte170m",
  bt470bg: "smpte170m",
  bt2020nc: "bt2020nc",
};
const MAX_STANDARD_DEFINITION_LINES = 576;
/** The curve is undefined at a peak of 1; above 1,000 nits, highlights clip. */
const PEAK_LEVEL_RANGE = { minimum: 1.01, maximum: 4.9 };

interface ColourTags {
  width: number;
  height: number;
  color_range?: string;
  color_space?: string;
  color_transfer?: string;
}

/** Converts HDR to linear BT.709 light in which reference white (203 nits) is 1. */
function buildLinearFilters({ matrix, range, hdrTransfer }: SourceColour): string[] {
  return [
    `zscale=tin=${hdrTransfer}:min=${matrix}:rin=${range}:pin=bt2020:t=linear:p=bt709:npl=203`,
    "format=gbrpf32le",
  ];
}

async function measurePeakLevel(
  filePath: string,
  colour: SourceColour,
  signal?: AbortSignal,
): Promise<number> {
  const filters = ["fps=1:eof_action=pass", "scale=48:48:flags=area", ...buildLinearFilters(colour)];
  const ffmpegArguments = [
    ...[
      "-skip_frame",
      "nokey",
      "-skip_loop_filter",
      "all",
      ...buildInputArguments(filePath),
      "-map",
      "0:v:0",
    ],
    ...["-vf", filters.join(","), "-f", "rawvideo", "pipe:1"],
  ];
  const levels = new Float32Array(await arrayBuffer(streamFfmpeg(ffmpegArguments, { signal })));
  const peakLevel = levels.reduce((peak, level) => (level > peak ? level : peak), 0);
  return clamp(peakLevel, PEAK_LEVEL_RANGE.minimum, PEAK_LEVEL_RANGE.maximum);
}

/** An untagged matrix is chosen as players do: BT.2020 for HDR, BT.601 for SD, otherwise BT.709. */
export async function probeColour(
  filePath: string,
  tags: ColourTags,
  signal?: AbortSignal,
): Promise<SourceColour> {
  const transfer = tags.color_transfer;
  const hdrTransfer = transfer === "arib-std-b67" || transfer === "smpte2084" ? transfer : null;
  const sdrMatrix = Math.min(tags.width, tags.height) > MAX_STANDARD_DEFINITION_LINES ? "bt709" : "smpte170m";
  const colour: SourceColour = {
    matrix: MATRIX_BY_TAG[tags.color_space ?? ""] ?? (hdrTransfer ? "bt2020nc" : sdrMatrix),
    range: tags.color_range === "pc" ? "pc" : "tv",
    hdrTransfer,
    peakLevel: 1,
  };
  return hdrTransfer ? { ...colour, peakLevel: await measurePeakLevel(filePath, colour, signal) } : colour;
}

/** Maps HDR to `REEL_COLOUR`. Highlights roll off to the clip's own peak; a fixed peak would dull its whites. */
export function buildToneMapFilters(colour: SourceColour): string[] {
  return [
    ...buildLinearFilters(colour),
    `tonemap=mobius:param=0.7:desat=0:peak=${colour.peakLevel}`,
    "zscale=t=bt709:m=bt709:r=tv",
    "format=yuv420p",
  ];
}

/** Converts video to `REEL_COLOUR`; no filter when it already is. */
export function buildColourFilters(colour: SourceColour): string[] {
  if (colour.hdrTransfer) return buildToneMapFilters(colour);
  if (colour.matrix === REEL_COLOUR.matrix && colour.range === REEL_COLOUR.range) return [];
  return [
    `colorspace=iall=bt709:ispace=${colour.matrix}:irange=${colour.range}:all=bt709:range=tv:format=yuv420p`,
  ];
}

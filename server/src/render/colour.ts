// A source's colour tags, and the filters that bring its footage to BT.709.

/** Values use ffmpeg's names. */
export interface SourceColour {
  matrix: "bt709" | "smpte170m" | "bt2020nc";
  range: "tv" | "pc";
  /** HLG or PQ; null for SDR. */
  hdrTransfer: "arib-std-b67" | "smpte2084" | null;
}

export const REEL_COLOUR: SourceColour = { matrix: "bt709", range: "tv", hdrTransfer: null };
export const SRGB_COLOUR: SourceColour = { matrix: "bt709", range: "pc", hdrTransfer: null };

const MATRIX_BY_TAG: Record<string, SourceColour["matrix"] | undefined> = {
  bt709: "bt709",
  smpte170m: "smpte170m",
  bt470bg: "smpte170m",
  bt2020nc: "bt2020nc",
};
const MAX_STANDARD_DEFINITION_LINES = 576;

interface ColourTags {
  width: number;
  height: number;
  color_range?: string;
  color_space?: string;
  color_transfer?: string;
}

/** An untagged matrix is chosen as players do: BT.2020 for HDR, BT.601 for SD, otherwise BT.709. */
export function parseColourTags(tags: ColourTags): SourceColour {
  const transfer = tags.color_transfer;
  const hdrTransfer = transfer === "arib-std-b67" || transfer === "smpte2084" ? transfer : null;
  const sdrMatrix = Math.min(tags.width, tags.height) > MAX_STANDARD_DEFINITION_LINES ? "bt709" : "smpte170m";
  return {
    matrix: MATRIX_BY_TAG[tags.color_space ?? ""] ?? (hdrTransfer ? "bt2020nc" : sdrMatrix),
    range: tags.color_range === "pc" ? "pc" : "tv",
    hdrTransfer,
  };
}

/** Maps HDR to `REEL_COLOUR`, with reference white at 203 nits and highlights up to 1,000 nits rolled off. */
export function buildToneMapFilters({ matrix, range, hdrTransfer }: SourceColour): string[] {
  return [
    `zscale=tin=${hdrTransfer}:min=${matrix}:rin=${range}:pin=bt2020:t=linear:p=bt709:npl=203`,
    "format=gbrpf32le",
    "tonemap=mobius:param=0.7:desat=0:peak=4.9",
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

// Reduces the many ways to write digits and separators to ASCII, for typed and recognised text alike.

/** Code points of zero in the Arabic-Indic, Persian, Devanagari, Bengali and Thai digit blocks. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Also folds full-width forms and accents, and removes invisible characters. Keeps the case. */
export function normalizeText(text: string): string {
  return text
    .replace(/[‘’′´`ʼ]/g, "'")
    .replace(/[“”″]/g, '"')
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\u0660-\u0e59]/g, convertDigit)
    .replace(/[٫。]/g, ".")
    .replace(/[،、]/g, ",")
    .replace(/∶/g, ":")
    .replace(/[–—−~〜]/g, "-")
    .replace(/''/g, '"')
    .replace(/\s+/g, " ")
    .trim();
}

// On-device text recognition.
import type { TextLine } from "@kilosnap/core/screenshot/text-line";

export interface OcrReader {
  /** `imageUri` must be a local file. Frames are in the image's pixels. */
  readLines(imageUri: string): Promise<TextLine[]>;
}

// Text recognition: canned text for the sample screenshots, the gateway's tesseract.js for other pictures.
import type { TextLine } from "@kilosnap/core/screenshot/text-line";
import type { OcrReader } from "@kilosnap/mobile/src/services/adapters/ocr.types";
import { fetchBlob, getBlob } from "../phone/blob-store";
import { getPhoneState } from "../phone/phone.store";

export const ocr: OcrReader = {
  async readLines(imageUri) {
    const image = await fetchBlob(imageUri);
    const sample = getPhoneState().libraryEntries.find(
      (entry) => entry.textLines && getBlob(entry.blobKey).size === image.size,
    );
    if (sample?.textLines) return sample.textLines;

    const response = await fetch("/dev/ocr", { method: "POST", body: image });
    if (!response.ok) throw new Error(`POST /dev/ocr returned ${response.status}`);
    return (await response.json()) as TextLine[];
  },
};

// Reads a run from a picked screenshot, on the device.
import { parseScreenshot, type ScreenshotReading } from "@kilosnap/core/screenshot/parse-screenshot";
import { getSettings } from "../../store/settings.store";
import type { MediaFile } from "../adapters/library.types";
import type { OcrReader } from "../adapters/ocr.types";

export async function readScreenshot(ocr: OcrReader, file: MediaFile): Promise<ScreenshotReading> {
  const lines = await ocr.readLines(file.uri);
  return parseScreenshot(
    { lines, width: file.width, height: file.height },
    { capturedAtMs: file.capturedAtMs, nowMs: Date.now(), preferredUnit: getSettings().unit },
  );
}

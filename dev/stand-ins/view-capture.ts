// Captures a view with view-shot's browser version, which repaints it with html2canvas.
import type { ViewCapture } from "@kilosnap/mobile/src/services/adapters/system.types";
import { toUint8Array } from "js-base64";
import { captureRef } from "react-native-view-shot";
import { writeBlob } from "../phone/blob-store";
import { getDocumentKey } from "./files";

/** html2canvas first copies every element of the page that lacks this attribute. A phone draws the view alone. */
const IGNORE_ATTRIBUTE = "data-html2canvas-ignore";

/** The siblings of `element` and of each of its ancestors inside the body. */
function listSurroundings(element: Element): Element[] {
  const parent = element.parentElement;
  if (!parent || element === document.body) return [];
  return [...Array.from(parent.children).filter((child) => child !== element), ...listSurroundings(parent)];
}

export const viewCapture: ViewCapture = {
  async writeJpeg(view, path, quality) {
    if (!(view instanceof Element)) throw new Error("writeJpeg: view is not a DOM element");
    const surroundings = listSurroundings(view);
    for (const element of surroundings) element.toggleAttribute(IGNORE_ATTRIBUTE, true);
    try {
      const base64 = await captureRef(view, { format: "jpg", quality, result: "base64" });
      const bytes = new Uint8Array(toUint8Array(base64));
      await writeBlob(getDocumentKey(path), new Blob([bytes], { type: "image/jpeg" }));
    } finally {
      for (const element of surroundings) element.toggleAttribute(IGNORE_ATTRIBUTE, false);
    }
  },
};

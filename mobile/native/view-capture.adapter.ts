// `ViewCapture` on react-native-view-shot.
import { captureRef, releaseCapture } from "react-native-view-shot";
import type { ViewCapture } from "../src/services/adapters/system.types";
import { files } from "./files.adapter";

export const viewCapture: ViewCapture = {
  async writeJpeg(view, path, quality) {
    // Without useRenderInContext, iOS returns a blank image for a view much larger than the screen.
    const result = await captureRef(view, { format: "jpg", quality, useRenderInContext: true });
    try {
      // iOS resolves to a bare path and Android to a URI.
      await files.importFile(result.startsWith("/") ? `file://${result}` : result, path);
    } finally {
      releaseCapture(result);
    }
  },
};

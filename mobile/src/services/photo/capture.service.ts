// Turns a mounted view or SVG drawing into an image file.
import type { Size } from "@kilosnap/core/math";
import type { View } from "react-native";
import type Svg from "react-native-svg";
import { captureRef, releaseCapture } from "react-native-view-shot";
import type { FileStore } from "../adapters/files.types";
import { encodePng } from "../image.service";

const JPEG_QUALITY = 0.92;

/** Writes `view` at the screen's pixel density. A capture is new pixels, so it has no location metadata. */
export async function captureViewAsJpeg(files: FileStore, view: View, path: string): Promise<void> {
  // Without useRenderInContext, iOS returns a blank image for a view much larger than the screen.
  const result = await captureRef(view, { format: "jpg", quality: JPEG_QUALITY, useRenderInContext: true });
  try {
    // iOS resolves to a bare path and Android to a URI.
    await files.importFile(result.startsWith("/") ? `file://${result}` : result, path);
  } finally {
    releaseCapture(result);
  }
}

/** Redraws the vectors at `size` pixels on a transparent background. */
export async function captureSvgAsPng(files: FileStore, svg: Svg, size: Size, path: string): Promise<void> {
  const base64 = await new Promise<string | undefined>((resolve) => svg.toDataURL(resolve, size));
  if (!base64)
    throw new Error(`captureSvgAsPng: toDataURL returned no data for ${size.width}x${size.height}`);

  // iOS reads `size` as points, so its larger image is reduced here.
  const { uri } = await encodePng(`data:image/png;base64,${base64}`, Math.max(size.width, size.height));
  try {
    await files.importFile(uri, path);
  } finally {
    await files.deleteTemporaryFile(uri);
  }
}

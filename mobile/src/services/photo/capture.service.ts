// Turns a mounted SVG drawing into an image file.
import type { Size } from "@kilosnap/core/math";
import type Svg from "react-native-svg";
import type { FileStore } from "../adapters/files.types";
import { encodePng } from "../image.service";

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

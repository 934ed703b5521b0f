// Runs the pose detector on a worker thread.
import type { RgbImage } from "../image";
import { findBodyRegion } from "../models/pose-detector";
import type { Region } from "../models/region";

export default function findBody({ image, region }: { image: RgbImage; region: Region }) {
  return findBodyRegion(image, region);
}

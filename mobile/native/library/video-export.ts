// Copies a video out of the iOS photo library. The URI that the library gives lies outside the app's
// sandbox, where other modules may not read it, and shows the video without the runner's edits.
import { copyAsync } from "expo-file-system/legacy";
import type { Asset } from "expo-media-library";
import { createScratchFile } from "../local-files";

const exportsByVersion = new Map<string, Promise<string>>();

async function copyVideo(assetId: string): Promise<string> {
  const { uri } = createScratchFile("mov");
  await copyAsync({ from: assetId, to: uri });
  return uri;
}

/** Copies each version of a video once per launch, downloading it from iCloud if needed. */
export async function exportVideo(asset: Asset): Promise<string> {
  const version = `${asset.id}@${await asset.getModificationTime()}`;
  const videoExport = exportsByVersion.get(version) ?? copyVideo(asset.id);
  exportsByVersion.set(version, videoExport);
  try {
    return await videoExport;
  } catch (error) {
    exportsByVersion.delete(version);
    throw error;
  }
}

// Writes a project's own copy of one clip: at most 1080p and without location.
import { isClipTooLong, REEL_LIMITS } from "@kilosnap/core/reels/limits";
import type { Clip } from "../../store/reel-edit.types";
import type { Adapters } from "../adapters/adapters.types";
import type { CompressionOptions } from "../adapters/video.types";
import { encodeJpeg } from "../image.service";
import { getProjectFilePath, moveFileIntoProject } from "../project.service";
import { ClipError, type ClipErrorCode } from "./clip-error";
import { blankMp4Metadata } from "./mp4-metadata.service";

/** A 4:3 landscape photo still covers the reel's 1920-pixel height. */
const PHOTO_COPY_OPTIONS = { maxLongSide: 2560, quality: 0.9 };

interface ClipCopyRequest extends CompressionOptions {
  projectId: string;
  clip: Clip;
  /** All of the reel's clips, by which an error names `clip`. */
  reelClips: readonly Clip[];
  getSourceUri: () => Promise<string>;
}

/** Resolves to the copy's file name. Rejects with a `ClipError` and leaves no file behind. */
export async function writeClipCopy(
  { files, videoProcessor }: Pick<Adapters, "files" | "videoProcessor">,
  { projectId, clip, reelClips, getSourceUri, ...compressionOptions }: ClipCopyRequest,
): Promise<string> {
  const rethrowAs = (code: ClipErrorCode) => (cause: unknown) => {
    throw new ClipError(code, reelClips, clip.id, cause);
  };
  if (isClipTooLong(clip.durationMs)) throw new ClipError("clip_too_long", reelClips, clip.id);
  const sourceUri = await getSourceUri().catch(rethrowAs("clip_missing"));

  if (clip.mediaType === "photo") {
    const { uri } = await encodeJpeg(sourceUri, PHOTO_COPY_OPTIONS).catch(rethrowAs("clip_unreadable"));
    return moveFileIntoProject(files, projectId, uri, "jpg").catch(rethrowAs("clip_not_saved"));
  }

  const uri = await videoProcessor
    .compressVideo(sourceUri, compressionOptions)
    .catch(rethrowAs("clip_unreadable"));
  const fileName = await moveFileIntoProject(files, projectId, uri, "mp4").catch(rethrowAs("clip_not_saved"));
  const path = getProjectFilePath(projectId, fileName);
  try {
    const isTooLarge = (await files.getByteCount(path)) > REEL_LIMITS.maxClipBytes;
    if (isTooLarge) throw new ClipError("clip_too_large", reelClips, clip.id);
    await blankMp4Metadata(files, path).catch(rethrowAs("clip_unreadable"));
    return fileName;
  } catch (error) {
    await files.deletePath(path);
    throw error;
  }
}

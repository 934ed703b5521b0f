// Still pictures of a reel's clips: for lists, filmstrips and the project's thumbnail.
import pLimit from "p-limit";
import { getReelProject } from "../../store/projects.store";
import type { Clip } from "../../store/reel-edit.types";
import type { Adapters } from "../adapters/adapters.types";
import type { VideoFrame } from "../adapters/video.types";
import { getClipUri } from "../clips/clip.service";
import { encodeJpeg } from "../image.service";
import { deleteReplacedFiles, moveFileIntoProject, saveProject } from "../project.service";

type FrameAdapters = Pick<Adapters, "files" | "library" | "videoProcessor">;

const THUMBNAIL_OPTIONS = { maxLongSide: 640, quality: 0.8 };

/** A marathon asks for 42 frames at once, and a phone has few video decoders. */
const limitDecoding = pLimit(2);

/** An untrimmed clip often starts with a fumble, so its middle stands for it. */
export function getPosterTime(clip: Clip): number {
  return clip.trim?.startMs ?? Math.round(clip.durationMs / 2);
}

/** A photo is returned as it is, without its size. */
export async function extractClipFrame(
  adapters: FrameAdapters,
  projectId: string,
  clip: Clip,
  timeMs: number,
): Promise<Pick<VideoFrame, "uri"> & Partial<VideoFrame>> {
  const uri = await getClipUri(adapters, projectId, clip);
  if (clip.mediaType === "photo") return { uri };
  return limitDecoding(() => adapters.videoProcessor.extractFrame(uri, timeMs));
}

async function writeThumbnail(adapters: FrameAdapters, projectId: string, clip: Clip): Promise<string> {
  const frame = await extractClipFrame(adapters, projectId, clip, getPosterTime(clip));
  const { uri } = await encodeJpeg(frame.uri, THUMBNAIL_OPTIONS);
  return moveFileIntoProject(adapters.files, projectId, uri, "jpg");
}

export async function updateReelThumbnail(adapters: FrameAdapters, projectId: string): Promise<void> {
  const clip = getReelProject(projectId)?.edit.clips[0];
  const thumbnailFileName = clip && (await writeThumbnail(adapters, projectId, clip));

  // Read again: the first clip may have changed while its frame was encoded.
  const project = getReelProject(projectId);
  if (project && project.edit.clips[0]?.id === clip?.id) await saveProject({ ...project, thumbnailFileName });
  await deleteReplacedFiles(adapters.files, projectId, [thumbnailFileName, project?.thumbnailFileName]);
}

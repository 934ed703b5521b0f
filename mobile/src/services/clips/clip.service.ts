// Creates the clips of a reel, and gives each its own copy before it leaves the phone.
import pLimit from "p-limit";
import { getReelProject } from "../../store/projects.store";
import type { Clip } from "../../store/reel-edit.types";
import type { Adapters } from "../adapters/adapters.types";
import type { MediaAsset, MediaFile } from "../adapters/library.types";
import type { CompressionOptions } from "../adapters/video.types";
import { createId } from "../id.service";
import { deleteReplacedFiles, getProjectFilePath, saveProject } from "../project.service";
import { writeClipCopy } from "./clip-copy.service";

type ClipAdapters = Pick<Adapters, "files" | "library" | "videoProcessor">;

/** Phones have few hardware encoders, and on Android cancelling one compression cancels all of them. */
const runCopyExclusively = pLimit(1);

/** Progress is broadcast, because a caller may be waiting for a copy that another caller started. */
const progressListeners = new Set<(clipId: string, fraction: number) => void>();

function broadcastProgress(clipId: string, fraction: number): void {
  for (const listener of progressListeners) listener(clipId, fraction);
}

function createClip({ mediaType, capturedAtMs, durationMs }: MediaAsset | MediaFile): Clip {
  return { id: createId(), mediaType, capturedAtMs, durationMs };
}

/** The clip refers to the library until `ensureClipCopies` copies it. */
export function createClipFromAsset(asset: MediaAsset): Clip {
  return { ...createClip(asset), libraryAssetId: asset.id };
}

/** Copies at once, because `file` is temporary. The caller deletes `file`. */
export async function createClipFromFile(
  adapters: Omit<ClipAdapters, "library">,
  projectId: string,
  file: MediaFile,
): Promise<Clip> {
  const clip = createClip(file);
  const request = { projectId, clip, reelClips: [clip], getSourceUri: async () => file.uri };
  return { ...clip, fileName: await runCopyExclusively(() => writeClipCopy(adapters, request)) };
}

/** A playable URI: the project's own copy if there is one, otherwise the library's original. */
export async function getClipUri(
  { files, library }: Omit<ClipAdapters, "videoProcessor">,
  projectId: string,
  clip: Clip,
): Promise<string> {
  if (clip.fileName !== undefined) return files.getUri(getProjectFilePath(projectId, clip.fileName));
  if (clip.libraryAssetId !== undefined) return library.getFileUri(clip.libraryAssetId);
  throw new Error(`Clip id=${clip.id} has neither fileName nor libraryAssetId`);
}

async function saveClipFileName(projectId: string, clipId: string, fileName: string): Promise<void> {
  const project = getReelProject(projectId);
  if (!project?.edit.clips.some((clip) => clip.id === clipId)) return;
  const clips = project.edit.clips.map((clip) => (clip.id === clipId ? { ...clip, fileName } : clip));
  await saveProject({ ...project, edit: { ...project.edit, clips } });
}

async function ensureClipCopy(
  adapters: ClipAdapters,
  projectId: string,
  clipId: string,
  signal: AbortSignal | undefined,
): Promise<void> {
  if (signal?.aborted) throw new Error(`Copying clip id=${clipId} was aborted`);
  // Read again: the project may have changed while this call waited for its turn.
  const reelClips = getReelProject(projectId)?.edit.clips ?? [];
  const clip = reelClips.find(({ id }) => id === clipId);
  if (clip === undefined || clip.fileName !== undefined) return;

  const getSourceUri = () => getClipUri(adapters, projectId, clip);
  const onProgress = (fraction: number) => broadcastProgress(clipId, fraction);
  const fileName = await writeClipCopy(adapters, {
    projectId,
    clip,
    reelClips,
    getSourceUri,
    signal,
    onProgress,
  });
  onProgress(1);
  await saveClipFileName(projectId, clipId, fileName);
  // Removes the copy when its clip or project was deleted during compression.
  await deleteReplacedFiles(adapters.files, projectId, [fileName]);
}

/** Gives every clip its `fileName`, saving after each, so that an interrupted call loses one clip at most. */
export async function ensureClipCopies(
  adapters: ClipAdapters,
  projectId: string,
  { signal, onProgress }: CompressionOptions = {},
): Promise<void> {
  const clips = getReelProject(projectId)?.edit.clips ?? [];
  function reportProgress(clipId: string, fraction: number): void {
    const index = clips.findIndex((clip) => clip.id === clipId);
    if (index >= 0) onProgress?.((index + fraction) / clips.length);
  }

  progressListeners.add(reportProgress);
  try {
    for (const clip of clips.filter(({ fileName }) => fileName === undefined)) {
      await runCopyExclusively(() => ensureClipCopy(adapters, projectId, clip.id, signal));
    }
  } finally {
    progressListeners.delete(reportProgress);
  }
}

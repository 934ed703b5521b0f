// Changes to a reel's list of clips. Each returns a new list.
import type { Clip } from "../../store/reel-edit.types";

export function patchClip(clips: readonly Clip[], clipId: string, changes: Partial<Clip>): Clip[] {
  return clips.map((clip) => (clip.id === clipId ? { ...clip, ...changes } : clip));
}

export function removeClip(clips: readonly Clip[], clipId: string): Clip[] {
  return clips.filter((clip) => clip.id !== clipId);
}

export function moveClip(clips: readonly Clip[], clipId: string, targetIndex: number): Clip[] {
  const reordered = removeClip(clips, clipId);
  reordered.splice(targetIndex, 0, ...clips.filter((clip) => clip.id === clipId));
  return reordered;
}

/** Clips without a capture time go last. */
export function sortByCaptureTime(clips: readonly Clip[]): Clip[] {
  const getTime = (clip: Clip) => clip.capturedAtMs ?? Number.MAX_SAFE_INTEGER;
  return [...clips].sort((first, second) => getTime(first) - getTime(second));
}

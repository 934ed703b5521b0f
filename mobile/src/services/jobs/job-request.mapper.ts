// Maps a reel project to the request that renders it.
import { jobRequestSchema, type JobRequest } from "@kilosnap/core/api/jobs";
import type { ReelProject } from "../../store/project.types";

/** Parsing drops unknown keys, so a run's ids and source never leave the phone. */
export function createJobRequest({ id, runs, edit }: ReelProject): JobRequest {
  const isRecap = edit.templateId === "recap";
  const needsRun = edit.templateId === "kmsplits" || edit.overlay !== undefined;

  return jobRequestSchema.parse({
    kind: edit.templateId,
    projectId: id,
    clips: edit.clips.map((clip, index) => ({
      assetId: clip.id,
      order: index,
      mediaType: clip.mediaType,
      kmSlot: clip.kmSlot,
      trimStartMs: clip.trim?.startMs,
      trimEndMs: clip.trim?.endMs,
      run: runs.find((run) => run.id === clip.runId),
    })),
    run: needsRun && !isRecap ? runs[0] : undefined,
    otherRuns: isRecap ? runs.filter((run) => !edit.clips.some((clip) => clip.runId === run.id)) : undefined,
    overlay: edit.overlay,
    muted: edit.muted,
    aura: edit.aura,
  } satisfies JobRequest);
}

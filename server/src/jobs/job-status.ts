// Builds the reply of `GET /jobs/{id}` from a job's rows.
import type { JobStatus } from "@kilosnap/core/api/jobs";
import type { OwnedJob } from "./jobs.queries";

/** The rest stands for joining the scenes. */
const CLIP_RENDER_PERCENT = 95;

function calculateProgress({ state, clips }: OwnedJob): number {
  if (state === "done") return 100;
  if (clips.length === 0) return 0;
  const meanProgress = clips.reduce((sum, clip) => sum + clip.progress, 0) / clips.length;
  return Math.floor(meanProgress * CLIP_RENDER_PERCENT);
}

export function describeJob(job: OwnedJob): JobStatus {
  return {
    id: job.id,
    kind: job.kind,
    state: job.state,
    progress: calculateProgress(job),
    errorCode: job.error_code,
    errorAssetId: job.error_asset_id,
    resultUrl: job.has_result ? `/jobs/${job.id}/result` : null,
    missing: job.clips.filter((clip) => !clip.is_uploaded).map((clip) => clip.asset_id),
    scenes: job.reel?.scenes ?? [],
    track: job.reel?.track,
  };
}

// Enforces a clip's duration and pixel limits in the API process, so that a refusal waits for no worker.
import type { JobErrorCode } from "@kilosnap/core/api/errors";
import type { JobClip } from "@kilosnap/core/api/jobs";
import { isClipTooLong } from "@kilosnap/core/reels/limits";
import pLimit from "p-limit";
import type { Resources } from "../process/resources";
import { hasTooManyPixels, probeMedia } from "../render/probe";
import { hasErrorCode, storageKeys } from "../storage/media-storage";
import { readClipHeader } from "./clip-header";
import { JobError } from "./job-error";
import { endJob } from "./job-lifecycle";
import type { RenderTask } from "./render-queue";

const LIMIT_ERROR_CODES: readonly JobErrorCode[] = ["clip_too_long", "clip_too_large"];
const MAX_CONCURRENT_PROBES = 4;

const limitProbes = pLimit(MAX_CONCURRENT_PROBES);

async function isHeaderWithinLimits(filePath: string): Promise<boolean> {
  const header = await readClipHeader(filePath);
  return header !== undefined && !hasTooManyPixels(header) && !isClipTooLong(header.durationMs);
}

/**
 * The header only spares an ordinary video the cost of ffprobe. A violation always comes from
 * `probeMedia`, as in the worker, because a header can overstate what is played.
 */
export async function findLimitViolation(
  filePath: string,
  mediaType: JobClip["mediaType"],
): Promise<JobErrorCode | undefined> {
  if (mediaType === "video" && (await isHeaderWithinLimits(filePath))) return undefined;
  try {
    await limitProbes(() => probeMedia(filePath, { mediaType }));
    return undefined;
  } catch (error) {
    if (!(error instanceof JobError)) throw error;
    return LIMIT_ERROR_CODES.includes(error.code) ? error.code : undefined;
  }
}

/** Fails the job if the uploaded clip is past a limit. Never rejects: the worker checks the clip again. */
export async function enforceClipLimits(
  resources: Resources,
  { jobId, clipIndex }: RenderTask,
  { assetId, mediaType }: JobClip,
): Promise<void> {
  const inputPath = resources.storage.getPath(storageKeys.getJobInput(jobId, clipIndex));
  try {
    const errorCode = await findLimitViolation(inputPath, mediaType);
    if (errorCode) await endJob(resources, jobId, { state: "failed", errorCode, errorAssetId: assetId });
  } catch (error) {
    // The input is gone when the job has ended since the upload.
    if (hasErrorCode(error, "ENOENT")) return;
    resources.logger.warn({ err: error, jobId }, "Clip limit check failed");
  }
}

// Periodic clean-up and recovery. Every step is idempotent, so any number of API processes may run it.
import { deleteExpiredCredentials } from "../auth/auth.queries";
import { discardAbandonedVersions } from "../backup/backup.maintenance";
import { deleteOldJobs, expireOverdueJobs } from "../jobs/job-lifecycle";
import { recoverAbandonedTasks } from "../jobs/render-queue";
import { flushFileDeletions } from "../storage/file-deletions";
import { removeAbandonedUploads } from "../storage/uploads";
import { startRepeating } from "./repeat";
import type { Resources } from "./resources";
import type { StopFunction } from "./run-service";

const MAINTENANCE_INTERVAL_MS = 5000;

const MAINTENANCE_STEPS: ((resources: Resources) => Promise<void>)[] = [
  recoverAbandonedTasks,
  expireOverdueJobs,
  deleteOldJobs,
  deleteExpiredCredentials,
  discardAbandonedVersions,
  removeAbandonedUploads,
  flushFileDeletions,
];

export function startMaintenance(resources: Resources): StopFunction {
  const logFailure = (error: unknown) => resources.logger.error({ err: error }, "Maintenance step failed");
  const runSteps = async () => {
    for (const runStep of MAINTENANCE_STEPS) await runStep(resources).catch(logFailure);
  };
  return startRepeating(MAINTENANCE_INTERVAL_MS, runSteps, logFailure);
}

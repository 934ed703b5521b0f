// Ends jobs. Every outcome goes through `endJob`, so a job ends once and always loses its inputs.
import { rename } from "node:fs/promises";
import type { JobErrorCode } from "@kilosnap/core/api/errors";
import { JOB_EXPIRY_MS, JOB_RETENTION_DAYS } from "@kilosnap/core/api/jobs";
import { millisecondsInDay } from "date-fns/constants";
import { getDatabaseTime, type Transaction } from "../db/database";
import type { ReelDescription } from "../db/tables";
import type { Resources } from "../process/resources";
import { flushFileDeletions, scheduleFileDeletions } from "../storage/file-deletions";
import { storageKeys } from "../storage/media-storage";
import { announceJobEnds } from "./job-events";
import { OPEN_STATES } from "./jobs.queries";
import { removeRenderTasks } from "./render-queue";

export type JobOutcome =
  | { state: "done"; reel: ReelDescription; outputPath: string }
  | { state: "failed"; errorCode: JobErrorCode; errorAssetId?: string }
  | { state: "expired" };

function getOutcomeColumns(outcome: JobOutcome) {
  switch (outcome.state) {
    case "done":
      return { reel: JSON.stringify(outcome.reel), has_result: true };
    case "failed":
      return { error_code: outcome.errorCode, error_asset_id: outcome.errorAssetId };
    case "expired":
      return {};
  }
}

/** Drops the jobs' waiting tasks, and schedules the deletion of their inputs and intermediate files. */
export async function releaseJobResources(transaction: Transaction, jobIds: string[]): Promise<void> {
  await removeRenderTasks(transaction, jobIds);
  await scheduleFileDeletions(transaction, jobIds.map(storageKeys.getJobDirectory));
}

/** Does nothing when the job has already ended. */
export async function endJob(resources: Resources, jobId: string, outcome: JobOutcome): Promise<void> {
  const { database, storage, logger } = resources;
  const endedJob = await database.transaction().execute(async (transaction) => {
    const job = await transaction
      .updateTable("jobs")
      .set({ state: outcome.state, request: null, ...getOutcomeColumns(outcome) })
      .where("id", "=", jobId)
      .where("state", "in", OPEN_STATES)
      .returning(["id as jobId", "kind", "state", "error_code as errorCode"])
      .executeTakeFirst();
    if (!job) return undefined;

    await transaction.deleteFrom("job_clips").where("job_id", "=", jobId).execute();
    await releaseJobResources(transaction, [jobId]);
    const resultKey = storageKeys.getJobResult(jobId);
    if (outcome.state === "done") await rename(outcome.outputPath, storage.getPath(resultKey));
    // An earlier attempt may have moved a result there and then lost its commit.
    else await scheduleFileDeletions(transaction, [resultKey]);
    return job;
  });
  if (!endedJob) return;

  logger.info(endedJob, "Job ended");
  await flushFileDeletions(resources);
  await announceJobEnds(database, [jobId]);
}

export async function expireOverdueJobs(resources: Resources): Promise<void> {
  const overdueJobs = await resources.database
    .selectFrom("jobs")
    .select("id")
    .where("state", "in", OPEN_STATES)
    .where("created_at", "<", getDatabaseTime(-JOB_EXPIRY_MS))
    .execute();
  for (const { id } of overdueJobs) await endJob(resources, id, { state: "expired" });
}

export async function deleteOldJobs({ database }: Resources): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const oldJobs = await transaction
      .deleteFrom("jobs")
      .where("state", "not in", OPEN_STATES)
      .where("created_at", "<", getDatabaseTime(-JOB_RETENTION_DAYS * millisecondsInDay))
      .returning("id")
      .execute();
    await scheduleFileDeletions(
      transaction,
      oldJobs.map((job) => storageKeys.getJobResult(job.id)),
    );
  });
}

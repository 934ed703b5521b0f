// Queries on jobs and their clips that the API and the worker share.
import { isFinalState, jobStateSchema, type JobRequest } from "@kilosnap/core/api/jobs";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { z } from "zod";
import type { Database, Transaction } from "../db/database";
import { createNotFoundError } from "../http/api-error";

export const OPEN_STATES = jobStateSchema.options.filter((state) => !isFinalState(state));

// PostgreSQL would also match an upper-case id, which names no directory and gets no notification.
const jobIdSchema = z.uuid().lowercase();

/** Throws `not_found` unless the job exists and belongs to `userId`. */
export async function getOwnedJob(database: Database, userId: string, jobId: string) {
  if (!jobIdSchema.safeParse(jobId).success) throw createNotFoundError("job");
  return database
    .selectFrom("jobs")
    .select(["id", "kind", "state", "error_code", "error_asset_id", "reel", "has_result"])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom("job_clips")
          .select(["clip_index", "asset_id", "is_uploaded", "progress"])
          .whereRef("job_id", "=", "jobs.id")
          .orderBy("clip_index"),
      ).as("clips"),
    )
    .where("id", "=", jobId)
    .where("user_id", "=", userId)
    .executeTakeFirstOrThrow(() => createNotFoundError("job"));
}
export type OwnedJob = Awaited<ReturnType<typeof getOwnedJob>>;

/** Locks the job's row, which keeps it open until the transaction ends. Undefined if it has ended. */
export async function lockOpenJob(transaction: Transaction, jobId: string): Promise<JobRequest | undefined> {
  const job = await transaction
    .selectFrom("jobs")
    .select("request")
    .where("id", "=", jobId)
    .where("state", "in", OPEN_STATES)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return job?.request ?? undefined;
}

export async function countOpenJobs(database: Database, userId: string): Promise<number> {
  const { count } = await database
    .selectFrom("jobs")
    .select(({ fn }) => fn.countAll<string>().as("count"))
    .where("user_id", "=", userId)
    .where("state", "in", OPEN_STATES)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Counts the user's clips that are uploaded and not yet rendered, over all open jobs. */
export async function countPendingClips(database: Database, userId: string): Promise<number> {
  const { count } = await database
    .selectFrom("job_clips")
    .innerJoin("jobs", "jobs.id", "job_clips.job_id")
    .where("user_id", "=", userId)
    .where("is_uploaded", "=", true)
    .where("rendered_clip", "is", null)
    .select(({ fn }) => fn.countAll<string>().as("count"))
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Resolves to the new job's id. `request.clips` must be in playback order. */
export async function insertJob(transaction: Transaction, userId: string, request: JobRequest) {
  const { id } = await transaction
    .insertInto("jobs")
    .values({ user_id: userId, kind: request.kind, request: JSON.stringify(request) })
    .returning("id")
    .executeTakeFirstOrThrow();
  const clipRows = request.clips.map((clip, index) => ({
    job_id: id,
    clip_index: index,
    asset_id: clip.assetId,
  }));
  await transaction.insertInto("job_clips").values(clipRows).execute();
  return id;
}

export function selectClips(database: Database, jobId: string) {
  return database.selectFrom("job_clips").where("job_id", "=", jobId).orderBy("clip_index");
}

export function buildClipUpdate(
  database: Database,
  { jobId, clipIndex }: { jobId: string; clipIndex: number },
) {
  return database.updateTable("job_clips").where("job_id", "=", jobId).where("clip_index", "=", clipIndex);
}

/** Derives an open job's state from its clips. The caller holds the job's lock. */
export async function refreshOpenState(transaction: Transaction, jobId: string): Promise<void> {
  const clips = await selectClips(transaction, jobId).select(["is_uploaded", "attempt_id"]).execute();
  if (clips.some((clip) => !clip.is_uploaded)) return;
  const state = clips.some((clip) => clip.attempt_id !== null) ? "processing" : "queued";
  await transaction.updateTable("jobs").set({ state }).where("id", "=", jobId).execute();
}

// Tells every API process, through LISTEN/NOTIFY, the moment a job ends.
import { EventEmitter, once } from "node:events";
import { sql } from "kysely";
import type { Database } from "../db/database";
import { startRepeating } from "../process/repeat";
import type { Resources } from "../process/resources";
import type { StopFunction } from "../process/run-service";

const CHANNEL = "job_ended";
const RECONNECT_DELAY_MS = 500;

export interface JobEndListener {
  /**
   * Calls `listener` when the job may have ended: on its notification, and after a reconnection, before
   * which notifications were lost. Returns the function that unsubscribes.
   */
  subscribe(jobId: string, listener: () => void): () => void;
  stop: StopFunction;
}

export async function announceJobEnds(database: Database, jobIds: string[]): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, job_id) from unnest(${jobIds}::text[]) job_id`.execute(database);
}

export function listenForJobEnds({ pool, logger }: Resources): JobEndListener {
  const emitter = new EventEmitter().setMaxListeners(0);

  async function listenUntilDisconnected(stopSignal: AbortSignal): Promise<void> {
    const client = await pool.connect();
    try {
      // Rejects when `stopSignal` aborts, which also ends the listening.
      const disconnected = once(client, "error", { signal: stopSignal }).catch(() => undefined);
      client.on("notification", ({ payload = "" }) => emitter.emit(payload));
      await client.query(`listen ${CHANNEL}`);
      for (const jobId of emitter.eventNames()) emitter.emit(jobId);
      await disconnected;
    } finally {
      client.release(true);
    }
  }

  return {
    subscribe(jobId, listener) {
      emitter.on(jobId, listener);
      return () => emitter.off(jobId, listener);
    },
    stop: startRepeating(RECONNECT_DELAY_MS, listenUntilDisconnected, (error) =>
      logger.warn({ err: error }, "Cannot listen for job notifications"),
    ),
  };
}

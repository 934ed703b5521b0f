// What the API and the worker both need: a migrated database, the media directory and a logger.
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { WorkerConfig } from "../config";
import { connectDatabase, type Database } from "../db/database";
import { migrateDatabase } from "../db/migrate";
import { openMediaStorage, type MediaStorage } from "../storage/media-storage";
import { createLogger } from "./logger";

export interface Resources {
  database: Database;
  pool: Pool;
  storage: MediaStorage;
  logger: Logger;
}

export async function openResources(config: WorkerConfig): Promise<Resources> {
  const logger = createLogger(config.LOG_LEVEL);
  const storage = await openMediaStorage(config.MEDIA_DIR);
  const { database, pool } = await connectDatabase(config, logger);
  await migrateDatabase(database, pool, logger);
  return { database, pool, storage, logger };
}

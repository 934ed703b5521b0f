// Requests and replies of the project backup routes.
import { z } from "zod";
import { timestampSchema } from "../runs/run";
import { identifierSchema } from "./jobs";

export const BACKUP_QUOTA_BYTES = 5 * 1024 ** 3;

export const MAX_BACKUP_FILE_BYTES = 512 * 1024 ** 2;

export const remoteIdSchema = identifierSchema.max(100);

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const backupRequestSchema = z.object({
  updatedAt: timestampSchema,
  /** The app's own versioned JSON; the server does not read it. */
  document: z.record(z.string(), z.unknown()),
  media: z.array(sha256Schema).max(200),
});
export type BackupRequest = z.infer<typeof backupRequestSchema>;

export const backupReplySchema = z.object({ missing: z.array(sha256Schema) });

export const remoteProjectSchema = backupRequestSchema.extend({ remoteId: z.string() });
export type RemoteProject = z.infer<typeof remoteProjectSchema>;

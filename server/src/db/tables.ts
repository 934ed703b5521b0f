// Row types of the database tables, as the migrations define them.
import type { BackupRequest } from "@kilosnap/core/api/backup";
import type { JobErrorCode } from "@kilosnap/core/api/errors";
import type { JobRequest, JobState, JobStatus } from "@kilosnap/core/api/jobs";
import type { TemplateId } from "@kilosnap/core/reels/templates";
import type { ColumnType, Generated } from "kysely";
import type { RenderedClip } from "../templates/reel-renderer";

/** Read as `Value`, written as serialised JSON. */
type Json<Value> = ColumnType<Value, string, string>;
type NullableJson<Value> = ColumnType<Value | null, string | undefined, string | null>;

export type ReelDescription = Pick<JobStatus, "scenes" | "track">;

export interface Tables {
  users: {
    id: Generated<string>;
    email: string;
    created_at: Generated<Date>;
  };
  sessions: {
    token_hash: string;
    user_id: string;
    expires_at: Date;
  };
  /** One row per address with a sign-in under way: its current code and its hourly counters. */
  sign_ins: {
    email_hash: string;
    code_hash: string | null;
    code_expires_at: Generated<Date>;
    code_failure_count: Generated<number>;
    window_ends_at: Date;
    window_code_count: Generated<number>;
    window_failure_count: Generated<number>;
  };
  jobs: {
    id: Generated<string>;
    user_id: string;
    kind: TemplateId;
    state: Generated<JobState>;
    /** Holds the run's figures, so it is cleared with the other inputs when the job ends. */
    request: NullableJson<JobRequest>;
    error_code: JobErrorCode | null;
    error_asset_id: string | null;
    reel: NullableJson<ReelDescription>;
    has_result: Generated<boolean>;
    created_at: Generated<Date>;
  };
  /** Rows exist only while their job is open. */
  job_clips: {
    job_id: string;
    clip_index: number;
    asset_id: string;
    is_uploaded: Generated<boolean>;
    /** From 0 to 1. */
    progress: Generated<number>;
    attempt_count: Generated<number>;
    /** The only attempt that may still write this clip's outcome. */
    attempt_id: string | null;
    heartbeat_at: Date | null;
    /** The clip's length in the reel; 0 until its scenes are planned. */
    planned_duration_ms: Generated<number>;
    rendered_clip: NullableJson<RenderedClip>;
  };
  /** Per project: at most one complete version, and the newer ones that still lack media. */
  backup_versions: {
    id: Generated<string>;
    user_id: string;
    remote_id: string;
    updated_at: Date;
    is_complete: Generated<boolean>;
    content: Json<BackupRequest>;
    content_bytes: number;
    media: string[];
    created_at: Generated<Date>;
  };
  backup_media: {
    user_id: string;
    sha256: string;
    /** Names the file. A checksum would let a delayed deletion remove a later upload of the same content. */
    file_id: string;
    size_bytes: number;
  };
  file_deletions: {
    id: Generated<string>;
    storage_key: string;
  };
}

// Render jobs, their clips, and files that await deletion.
import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table jobs (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      kind text not null,
      state text not null default 'uploading'
        check (state in ('uploading', 'queued', 'processing', 'done', 'failed', 'expired')),
      request json,
      error_code text,
      error_asset_id text,
      reel json,
      has_result boolean not null default false,
      created_at timestamptz not null default now()
    );
    create index on jobs (user_id);
    create index on jobs (state);
    create index on jobs (created_at);

    create table job_clips (
      job_id uuid not null references jobs on delete cascade,
      clip_index integer not null,
      asset_id text not null,
      is_uploaded boolean not null default false,
      progress real not null default 0,
      attempt_count integer not null default 0,
      attempt_id uuid,
      heartbeat_at timestamptz,
      planned_duration_ms real not null default 0,
      rendered_clip json,
      primary key (job_id, clip_index)
    );

    create table file_deletions (
      id bigint primary key generated always as identity,
      storage_key text not null
    );
  `.execute(database);
}

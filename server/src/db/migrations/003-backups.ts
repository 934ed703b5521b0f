// Project backups. `content` is json, since jsonb would reorder keys and reject some valid strings.
import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table backup_versions (
      id bigint primary key generated always as identity,
      user_id uuid not null references users on delete cascade,
      remote_id text not null,
      updated_at timestamptz not null,
      is_complete boolean not null default false,
      content json not null,
      content_bytes integer not null,
      media text[] not null,
      created_at timestamptz not null default now()
    );
    create index on backup_versions (user_id, remote_id);
    create unique index on backup_versions (user_id, remote_id) where is_complete;
    create index on backup_versions (created_at) where not is_complete;

    create table backup_media (
      user_id uuid not null references users on delete cascade,
      sha256 text not null,
      file_id uuid not null,
      size_bytes integer not null,
      primary key (user_id, sha256)
    );
  `.execute(database);
}

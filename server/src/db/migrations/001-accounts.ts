// Users, their sessions and sign-ins under way.
import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at timestamptz not null default now()
    );

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);

    create table sign_ins (
      email_hash text primary key,
      code_hash text,
      code_expires_at timestamptz not null default now(),
      code_failure_count integer not null default 0,
      window_ends_at timestamptz not null,
      window_code_count integer not null default 0,
      window_failure_count integer not null default 0
    );
    create index on sign_ins (window_ends_at);
  `.execute(database);
}

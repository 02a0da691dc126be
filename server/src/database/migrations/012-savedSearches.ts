import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table saved_searches (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      mode text not null,
      query text not null,
      label text,
      filters jsonb not null,
      known_match_ids text[] not null,
      new_match_ids text[] not null default '{}',
      created_at timestamptz not null,
      last_run_at timestamptz not null
    );
    create index on saved_searches (user_id);
  `.execute(db);
}

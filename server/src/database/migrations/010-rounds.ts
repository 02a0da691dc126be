import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table rounds (
      code text primary key,
      filters jsonb not null,
      stack text[] not null,
      previous_title_ids text[] not null default '{}',
      winner_id text collate "C" references titles,
      expires_at timestamptz not null
    );

    create table round_participants (
      id uuid primary key default gen_random_uuid(),
      round_code text not null references rounds on delete cascade,
      join_order integer not null,
      user_id uuid references users on delete cascade,
      token_hash text not null,
      unique (round_code, join_order)
    );
    create index on round_participants (user_id);

    create table round_votes (
      participant_id uuid not null references round_participants on delete cascade,
      title_id text collate "C" not null,
      yes boolean not null,
      primary key (participant_id, title_id)
    );
  `.execute(db);
}

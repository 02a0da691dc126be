import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table library_revisions (
      user_id uuid primary key references users on delete cascade,
      revision bigint not null
    );

    create table applied_writes (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      applied_at timestamptz not null,
      primary key (user_id, id)
    );

    create table track_states (
      user_id uuid not null references users on delete cascade,
      title_id text collate "C" not null references titles,
      on_watchlist boolean not null,
      favorite boolean not null,
      rating real check (rating * 2 in (1, 2, 3, 4, 5, 6, 7, 8, 9, 10)),
      following boolean not null,
      stamps jsonb not null,
      revision bigint not null,
      primary key (user_id, title_id)
    );
    create index on track_states (user_id, revision);
    create index on track_states (title_id);

    create table diary_entries (
      user_id uuid not null references users on delete cascade,
      title_id text collate "C" not null references titles,
      id uuid not null,
      watched_on date,
      rating real check (rating * 2 in (1, 2, 3, 4, 5, 6, 7, 8, 9, 10)),
      note text,
      deleted boolean not null,
      source text not null check (source in ('app', 'import')),
      stamps jsonb not null,
      revision bigint not null,
      primary key (user_id, title_id, id) include (deleted)
    );
    create index on diary_entries (user_id, revision);
    create index on diary_entries (title_id);

    create table episode_watches (
      user_id uuid not null references users on delete cascade,
      title_id text collate "C" not null references titles,
      season integer not null,
      number integer not null,
      watched boolean not null,
      stamps jsonb not null,
      revision bigint not null,
      primary key (user_id, title_id, season, number)
    );
    create index on episode_watches (user_id, revision);
    create index on episode_watches (title_id);

    create view watched_titles as
      select distinct user_id, title_id from diary_entries where not deleted;
    create view watchlist_titles as select user_id, title_id from track_states where on_watchlist;
    create view followed_titles as select user_id, title_id from track_states where following;
  `.execute(db);
}

import {type Kysely, sql} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table track_states (
      user_id uuid not null references users on delete cascade,
      title_id text collate "C" not null references titles,
      on_watchlist boolean not null default false,
      following boolean not null default false,
      primary key (user_id, title_id)
    );

    create table diary_entries (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      title_id text collate "C" not null references titles,
      primary key (user_id, id)
    );

    create view watched_titles as select distinct user_id, title_id from diary_entries;
    create view watchlist_titles as select user_id, title_id from track_states where on_watchlist;
    create view followed_titles as select user_id, title_id from track_states where following;
  `.execute(db);
}

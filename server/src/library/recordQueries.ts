import type {LibraryRecord} from '@foyer/core/library/records';
import {type RawBuilder, sql} from 'kysely';
import type {Database} from '../database/connection';

/** Returns the user's records of every type that match `condition`, in one statement. */
export async function findRecords(
  db: Database,
  userId: string,
  condition: RawBuilder<unknown>,
): Promise<LibraryRecord[]> {
  const {rows} = await sql<{record: LibraryRecord}>`
    select json_build_object(
      'type', 'track', 'titleId', title_id, 'stamps', stamps,
      'fields', json_build_object(
        'onWatchlist', on_watchlist, 'favorite', favorite, 'rating', rating, 'following', following
      )
    ) as record
    from track_states where user_id = ${userId} and ${condition}
    union all
    select json_build_object(
      'type', 'diary', 'titleId', title_id, 'entryId', id, 'source', source, 'stamps', stamps,
      'fields', json_build_object(
        'watchedOn', watched_on, 'rating', rating, 'note', note, 'deleted', deleted
      )
    )
    from diary_entries where user_id = ${userId} and ${condition}
    union all
    select json_build_object(
      'type', 'episode', 'titleId', title_id, 'season', season, 'number', number, 'stamps', stamps,
      'fields', json_build_object('watched', watched)
    )
    from episode_watches where user_id = ${userId} and ${condition}
  `.execute(db);
  return rows.map(row => row.record);
}

/** Upserts `records` with consecutive revisions after `lastRevision`, and stores the last one. */
export async function storeRecords(
  transaction: Database,
  userId: string,
  records: LibraryRecord[],
  lastRevision: number,
): Promise<void> {
  const rows = records.map(({fields, ...record}, index) => ({
    ...record,
    ...fields,
    revision: lastRevision + index + 1,
  }));
  await sql`
    with records as (
      select * from json_to_recordset(${JSON.stringify(rows)}) as record(
        type text, "titleId" text, stamps jsonb, revision bigint, rating real,
        "onWatchlist" boolean, favorite boolean, following boolean,
        "entryId" uuid, "watchedOn" date, note text, deleted boolean, source text,
        season integer, number integer, watched boolean
      )
    ), stored_track_states as (
      insert into track_states
        (user_id, title_id, on_watchlist, favorite, rating, following, stamps, revision)
      select ${userId}, "titleId", "onWatchlist", favorite, rating, following, stamps, revision
      from records where type = 'track'
      on conflict (user_id, title_id) do update set
        on_watchlist = excluded.on_watchlist, favorite = excluded.favorite,
        rating = excluded.rating, following = excluded.following,
        stamps = excluded.stamps, revision = excluded.revision
    ), stored_diary_entries as (
      insert into diary_entries
        (user_id, title_id, id, watched_on, rating, note, deleted, source, stamps, revision)
      select
        ${userId}, "titleId", "entryId", "watchedOn", rating, note, deleted, source, stamps, revision
      from records where type = 'diary'
      on conflict (user_id, title_id, id) do update set
        watched_on = excluded.watched_on, rating = excluded.rating,
        note = excluded.note, deleted = excluded.deleted,
        stamps = excluded.stamps, revision = excluded.revision
    ), stored_episode_watches as (
      insert into episode_watches (user_id, title_id, season, number, watched, stamps, revision)
      select ${userId}, "titleId", season, number, watched, stamps, revision
      from records where type = 'episode'
      on conflict (user_id, title_id, season, number) do update set
        watched = excluded.watched, stamps = excluded.stamps, revision = excluded.revision
    )
    update library_revisions set revision = ${lastRevision + rows.length} where user_id = ${userId}
  `.execute(transaction);
}

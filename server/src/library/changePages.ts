import type {ChangePage, TitleDetails} from '@foyer/core/library/protocol';
import {sql} from 'kysely';
import {findTitleCards, isAnyOf} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {findRecords} from './recordQueries';

export const REVISIONS_PER_PAGE = 2000;

/** Returns the episodes of the series among `titleIds` that the user follows. */
async function findSchedules(
  db: Database,
  userId: string,
  titleIds: string[],
): Promise<TitleDetails['schedules']> {
  const episodes = await db
    .selectFrom('followedTitles')
    .innerJoin('episodes', 'episodes.titleId', 'followedTitles.titleId')
    .select(['episodes.titleId', 'season', 'number', 'name', 'airDate'])
    .where('userId', '=', userId)
    .where(isAnyOf('followedTitles.titleId', titleIds))
    .orderBy('season')
    .orderBy('number')
    .execute();
  const schedules: TitleDetails['schedules'] = {};
  for (const {titleId, ...episode} of episodes) {
    (schedules[titleId] ??= []).push(episode);
  }
  return schedules;
}

async function findAliases(db: Database, titleIds: string[]): Promise<ChangePage['aliases']> {
  const rows = await db
    .selectFrom('titleAliases')
    .select(['aliasId', 'titleId'])
    .where(isAnyOf('titleId', titleIds))
    .execute();
  return Object.fromEntries(rows.map(row => [row.aliasId, row.titleId]));
}

export async function findLatestRevision(db: Database, userId: string): Promise<number> {
  const library = await db
    .selectFrom('libraryRevisions')
    .select('revision')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return library?.revision ?? 0;
}

export async function readChangePage(
  {db, clock}: ServerContext,
  userId: string,
  since: number,
): Promise<ChangePage> {
  const latestRevision = await findLatestRevision(db, userId);
  const revision = Math.min(latestRevision, since + REVISIONS_PER_PAGE);
  const header = {
    since,
    revision,
    hasMore: revision < latestRevision,
    serverTime: clock.now().getTime(),
  };
  if (revision <= since) {
    return {...header, records: [], cards: [], schedules: {}, aliases: {}};
  }

  const records = await findRecords(db, userId, sql`revision between ${since + 1} and ${revision}`);
  const titleIds = [...new Set(records.map(record => record.titleId))];
  // Only a track state can start a follow, so ticking an episode does not resend the schedule.
  const trackedIds = records.flatMap(record => (record.type === 'track' ? record.titleId : []));
  const [cards, schedules, aliases] = await Promise.all([
    findTitleCards(db, titleIds),
    findSchedules(db, userId, trackedIds),
    findAliases(db, titleIds),
  ]);
  return {...header, records, cards, schedules, aliases};
}

/** Returns the details of the user's titles that the catalogue updated after `updatedSince`. */
export async function readUpdatedTitles(
  db: Database,
  userId: string,
  updatedSince: Date,
): Promise<TitleDetails> {
  const {rows} = await sql<{id: string}>`
    select id from titles
    where updated_at > ${updatedSince} and id in (
      select title_id from track_states where user_id = ${userId}
      union
      select title_id from watched_titles where user_id = ${userId}
    )
  `.execute(db);
  const titleIds = rows.map(row => row.id);
  const [cards, schedules] = await Promise.all([
    findTitleCards(db, titleIds),
    findSchedules(db, userId, titleIds),
  ]);
  return {cards, schedules};
}

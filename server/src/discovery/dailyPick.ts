import {countDaysBetween, type Day, shiftDay, toUtcDay} from '@foyer/core/dates';
import type {DailyPickParams, PickedTitle} from '@foyer/core/discovery/picks';
import {sql} from 'kysely';
import {buildFilterCondition, TITLE_CARD_COLUMNS} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {selectReleasedTitles} from './releasedTitles';

const MIN_SCORE = 7;
const WELL_KNOWN_VOTE_COUNT = 50_000;
const LIST_LENGTH = 500;
/** Lists are kept this long, so that a recent first pick is not repeated. */
const RETENTION_DAYS = 60;

/** Stores the ordered list of `day` unless it exists. The order is the same on every server. */
async function storePickList(db: Database, day: Day): Promise<void> {
  const position = sql<number>`row_number() over (order by
    popularity >= ${WELL_KNOWN_VOTE_COUNT} desc,
    id in (select title_id from daily_picks where position = 1),
    backdrop_url is null,
    poster_url is null,
    md5(${day}::text || id)
  )`;
  const storedList = db.selectFrom('dailyPicks').select('position').where('day', '=', day);
  const candidates = selectReleasedTitles(db, {today: day, minScore: MIN_SCORE})
    .select([sql`${day}::date`.as('day'), position.as('position')])
    .where(({not, exists}) => not(exists(storedList)))
    .orderBy('position')
    .limit(LIST_LENGTH);
  await db
    .insertInto('dailyPicks')
    .columns(['titleId', 'day', 'position'])
    .expression(candidates)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Returns the first title of the day's list that Family mode allows and the user has not watched. */
export async function findDailyPick(
  {db, clock}: ServerContext,
  {today, family}: DailyPickParams,
  userId: string | undefined,
): Promise<PickedTitle | null> {
  // No time zone is further than a day from UTC, so any other day comes from a wrong clock.
  const utcDay = toUtcDay(clock.now());
  const day = Math.abs(countDaysBetween(utcDay, today)) <= 1 ? today : utcDay;

  let query = db
    .selectFrom('dailyPicks')
    .innerJoin('titles', 'titles.id', 'dailyPicks.titleId')
    .select([...TITLE_CARD_COLUMNS, 'titles.plot'])
    .where('day', '=', day)
    .where(buildFilterCondition({family, minScore: MIN_SCORE}))
    .orderBy('position')
    .limit(1);
  if (userId) {
    const watchedIds = db
      .selectFrom('watchedTitles')
      .select('titleId')
      .where('userId', '=', userId);
    query = query.where('dailyPicks.titleId', 'not in', watchedIds);
  }

  const pick = await query.executeTakeFirst();
  if (pick) {
    return pick;
  }
  await storePickList(db, day);
  return (await query.executeTakeFirst()) ?? null;
}

/** Stores the lists of today and tomorrow ahead of their first request, and deletes old lists. */
export async function prepareDailyPicks({db, clock}: ServerContext): Promise<void> {
  const utcDay = toUtcDay(clock.now());
  await db.deleteFrom('dailyPicks').where('day', '<', shiftDay(utcDay, -RETENTION_DAYS)).execute();
  await storePickList(db, utcDay);
  await storePickList(db, shiftDay(utcDay, 1));
}

export async function moveDailyPicks(db: Database, fromId: string, toId: string): Promise<void> {
  await db.updateTable('dailyPicks').set({titleId: toId}).where('titleId', '=', fromId).execute();
}

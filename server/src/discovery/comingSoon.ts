import {SPECIALS_SEASON} from '@foyer/core/catalogue/episodes';
import {titleIdSchema} from '@foyer/core/catalogue/ids';
import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {Day} from '@foyer/core/dates';
import type {
  ComingSoonParams,
  ForYouParams,
  Release,
  ReleasePage,
} from '@foyer/core/discovery/comingSoon';
import {type RawBuilder, sql, type SqlBool} from 'kysely';
import {z} from 'zod';
import {
  buildFilterCondition,
  findTitleCards,
  resolveTitleIds,
  TITLE_CARD_COLUMNS,
} from '../catalogue/titleQueries';
import type {Database} from '../database/connection';
import {PAGE_SIZE, parseCursor, splitPage} from './paging';

/**
 * Orders partial dates. '~' sorts after '-' and every digit, so a month follows its days, a year
 * follows its months, and an unknown date comes last.
 */
const DATE_KEY = sql<string>`coalesce(release_date, year::text, '') || '~'`;

const sortKeySchema = z.tuple([
  z.string().regex(/^[\d-]*~$/),
  z.coerce.number().pipe(z.int32()),
  titleIdSchema,
]);

function compareReleaseDates(first: Release, second: Release): number {
  if (first.date === second.date) {
    return 0;
  }
  return `${first.date ?? ''}~` < `${second.date ?? ''}~` ? -1 : 1;
}

/**
 * Matches today's releases and the titles for which core's isUpcoming is true. A `cursor` replaces
 * `today` as the lower bound, so that the index scan starts at the cursor.
 */
function buildComingCondition(today: Day, cursor?: string): RawBuilder<SqlBool> {
  const lowerBound = cursor
    ? sql`(${DATE_KEY}, -popularity, id) > (${sql.join(parseCursor(cursor, sortKeySchema))})`
    : sql`${DATE_KEY} >= ${today}`;
  const currentYearKey = `${today.slice(0, 'YYYY'.length)}~`;
  const currentMonthKey = `${today.slice(0, 'YYYY-MM'.length)}~`;
  return sql`(${lowerBound} and ${DATE_KEY} not in (${currentYearKey}, ${currentMonthKey}))`;
}

function toRelease(title: TitleCard): Release {
  return {date: title.releaseDate ?? title.year?.toString() ?? null, title};
}

export async function findReleasePage(
  db: Database,
  params: ComingSoonParams,
): Promise<ReleasePage> {
  const rows = await db
    .selectFrom('titles')
    .select(['id', 'popularity', DATE_KEY.as('dateKey')])
    .where(buildComingCondition(params.today, params.cursor))
    .where(buildFilterCondition(params))
    .orderBy(DATE_KEY)
    .orderBy(sql`-popularity`)
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .execute();
  const {pageRows, nextCursor} = splitPage(rows, row => [row.dateKey, -row.popularity, row.id]);
  const titleIds = pageRows.map(row => row.id);
  return {releases: (await findTitleCards(db, titleIds)).map(toRelease), nextCursor};
}

/** Returns one release for each day and season in which a followed series airs episodes. */
async function findFollowedEpisodes(db: Database, userId: string, today: Day): Promise<Release[]> {
  const rows = await db
    .selectFrom('followedTitles')
    .innerJoin('titles', 'titles.id', 'followedTitles.titleId')
    .innerJoin('episodes', 'episodes.titleId', 'titles.id')
    .select([...TITLE_CARD_COLUMNS, 'airDate', 'season'])
    .select(({fn}) => [fn.min('number').as('firstNumber'), fn.max('number').as('lastNumber')])
    .where('userId', '=', userId)
    .where('airDate', '>=', today)
    .where('season', '<>', SPECIALS_SEASON)
    .groupBy(['titles.id', 'airDate', 'season'])
    .orderBy('titles.popularity', 'desc')
    .execute();
  return rows.map(({airDate, season, firstNumber, lastNumber, ...title}) => ({
    date: airDate,
    title,
    episodes: {season, firstNumber, lastNumber},
  }));
}

/** Returns the coming releases of the user's watchlist, followed series and reminders, by date. */
export async function findPersonalReleases(
  db: Database,
  {today, titleIds = []}: ForYouParams,
  userId: string | undefined,
): Promise<Release[]> {
  const trackedIds = userId
    ? sql`array(
        select title_id from watchlist_titles where user_id = ${userId}
        union select title_id from followed_titles where user_id = ${userId}
        union select title_id from reminders where user_id = ${userId} and status <> 'cancelled'
      )`
    : [...(await resolveTitleIds(db, titleIds)).values()];
  const [titles, episodeReleases] = await Promise.all([
    db
      .selectFrom('titles')
      .select(TITLE_CARD_COLUMNS)
      .where(sql<SqlBool>`id = any(${trackedIds})`)
      .where(buildComingCondition(today))
      .orderBy('popularity', 'desc')
      .execute(),
    userId ? findFollowedEpisodes(db, userId, today) : [],
  ]);
  const isListedAsEpisodes = ({date, title}: Release): boolean =>
    episodeReleases.some(release => release.date === date && release.title.id === title.id);
  const titleReleases = titles.map(toRelease).filter(release => !isListedAsEpisodes(release));
  return [...titleReleases, ...episodeReleases].sort(compareReleaseDates);
}

import {type Day, shiftDay} from '@foyer/core/dates';
import type {HomeRow} from '@foyer/core/discovery/home';
import type {DiscoveryParams} from '@foyer/core/discovery/params';
import {sql, type SqlBool} from 'kysely';
import {findTitleCards} from '../catalogue/titleQueries';
import type {Database} from '../database/connection';
import {sampleTitleIds, selectReleasedTitles, type TitleIdQuery} from './releasedTitles';

const ROW_LENGTH = 20;
const RANKING_LENGTH = 10;
/** With fewer anniversaries than this on the day itself, On this day adds nearby days. */
const MIN_ANNIVERSARY_COUNT = 4;
const NEARBY_DAY_OFFSETS = [-7, -6, -5, -4, -3, -2, -1, 1, 2, 3, 4, 5, 6, 7];

interface RowDefinition {
  id: HomeRow['id'];
  /** Matches the predicate of the row's partial index; change the two together. */
  condition: string;
  findTitleIds(candidates: TitleIdQuery, today: Day, rowId: string): Promise<string[]>;
}

/** Each row has its own seed, so that a title which qualifies for two rows is rarely in both. */
function sampleForDay(candidates: TitleIdQuery, today: Day, rowId: string): Promise<string[]> {
  return sampleTitleIds(candidates, `${rowId}:${today}`, ROW_LENGTH);
}

/** Ranks the latest year's titles by votes, adding earlier years until the ranking is full. */
async function rankLatestTitles(candidates: TitleIdQuery): Promise<string[]> {
  const latestTitles = await candidates
    .select(['year', 'popularity'])
    .where('year', 'is not', null)
    .$narrowType<{year: number}>()
    .orderBy('year', 'desc')
    .orderBy('popularity', 'desc')
    .limit(2 * RANKING_LENGTH)
    .execute();
  const earliestYear = latestTitles[RANKING_LENGTH - 1]?.year ?? 0;
  return latestTitles
    .filter(title => title.year >= earliestYear)
    .sort((first, second) => second.popularity - first.popularity)
    .slice(0, RANKING_LENGTH)
    .map(title => title.id);
}

async function findAnniversaries(candidates: TitleIdQuery, today: Day): Promise<string[]> {
  const readIds = async (days: Day[], limit: number): Promise<string[]> => {
    const monthDays = days.map(day => day.slice('YYYY-'.length));
    const rows = await candidates
      .where(sql`substr(release_date, 6)`, 'in', monthDays)
      // Excludes the past days' releases, which have no anniversary yet.
      .where('releaseDate', '<', shiftDay(today, Math.min(...NEARBY_DAY_OFFSETS)))
      .orderBy('popularity', 'desc')
      .limit(limit)
      .execute();
    return rows.map(row => row.id);
  };
  const ids = await readIds([today], ROW_LENGTH);
  if (ids.length >= MIN_ANNIVERSARY_COUNT) {
    return ids;
  }
  const nearbyDays = NEARBY_DAY_OFFSETS.map(offset => shiftDay(today, offset));
  return [...ids, ...(await readIds(nearbyDays, ROW_LENGTH - ids.length))];
}

const ROW_DEFINITIONS: RowDefinition[] = [
  {id: 'bestKnown', condition: 'popularity >= 10000', findTitleIds: rankLatestTitles},
  {
    id: 'hiddenGems',
    condition: 'score >= 7.5 and critic_score >= 70 and popularity between 2000 and 49999',
    findTitleIds: sampleForDay,
  },
  {id: 'onThisDay', condition: 'popularity >= 1000', findTitleIds: findAnniversaries},
  {
    id: 'awardWinners',
    condition: `awards <> '{}' and score >= 7 and popularity >= 10000`,
    findTitleIds: sampleForDay,
  },
  {
    id: 'underrated',
    condition: 'score >= 6 and score < 7 and critic_score >= 75 and popularity >= 10000',
    findTitleIds: sampleForDay,
  },
];

export async function findHomeRows(db: Database, params: DiscoveryParams): Promise<HomeRow[]> {
  const rows = await Promise.all(
    ROW_DEFINITIONS.map(async ({id, condition, findTitleIds}) => {
      const candidates = selectReleasedTitles(db, params).where(sql.raw<SqlBool>(condition));
      const titleIds = await findTitleIds(candidates, params.today, id);
      return {id, titles: await findTitleCards(db, titleIds)};
    }),
  );
  return rows.filter(row => row.titles.length > 0);
}

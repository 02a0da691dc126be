import type {TitleFilters} from '@foyer/core/catalogue/filters';
import type {Day} from '@foyer/core/dates';
import {type SelectQueryBuilder, sql} from 'kysely';
import {buildFilterCondition} from '../catalogue/titleQueries';
import type {Database} from '../database/connection';
import type {Tables} from '../database/tables';

/** Lists select ids first and cards afterwards, so that a covering index answers the search. */
export type TitleIdQuery = SelectQueryBuilder<Tables, 'titles', {id: string}>;

/** Selects the ids of the titles that are released by `today` and match the filters. */
export function selectReleasedTitles(
  db: Database,
  {today, ...filters}: TitleFilters & {today: Day},
): TitleIdQuery {
  return db
    .selectFrom('titles')
    .select('id')
    .where(sql`coalesce(release_date, year::text)`, '<=', today)
    .where(buildFilterCondition(filters));
}

/**
 * Returns a pseudo-random sample of `query`'s ids that depends only on `seed`. It reads in the
 * indexed order of hashtext(id), starting at hashtext(seed) and wrapping around, so it sorts nothing.
 */
export async function sampleTitleIds(
  query: TitleIdQuery,
  seed: string,
  sampleSize: number,
): Promise<string[]> {
  const readIds = async (operator: '>=' | '<', limit: number): Promise<string[]> => {
    const rows = await query
      .where(sql`hashtext(id)`, operator, sql`hashtext(${seed})`)
      .orderBy(sql`hashtext(id)`)
      .limit(limit)
      .execute();
    return rows.map(row => row.id);
  };
  const ids = await readIds('>=', sampleSize);
  return ids.length < sampleSize ? [...ids, ...(await readIds('<', sampleSize - ids.length))] : ids;
}

import type {TitleFilters} from '@foyer/core/catalogue/filters';
import {toUtcDay} from '@foyer/core/dates';
import {sql, type SqlBool} from 'kysely';
import {buildFilterCondition} from '../catalogue/titleQueries';
import type {Database} from '../database/connection';

const STACK_SIZE = 30;
/** A stack is sampled from this many of the best-known matches, so people recognize its titles. */
const CANDIDATE_COUNT = 300;

/** Returns up to STACK_SIZE ids of released titles that match `filters`, in random order. */
export async function buildStack(
  db: Database,
  filters: TitleFilters,
  now: Date,
  excludedIds: string[] = [],
): Promise<string[]> {
  const candidates = db
    .selectFrom('titles')
    .select('id')
    .where(buildFilterCondition(filters))
    // Padding makes a date known only to the year or month count as released once that has passed.
    .where(sql<SqlBool>`rpad(coalesce(release_date, year::text), 10, '-99') <= ${toUtcDay(now)}`)
    .where(sql<SqlBool>`id <> all(${excludedIds})`)
    .orderBy('popularity', 'desc')
    .limit(CANDIDATE_COUNT);
  const titles = await db
    .selectFrom(candidates.as('candidates'))
    .select('id')
    .orderBy(sql`random()`)
    .limit(STACK_SIZE)
    .execute();
  return titles.map(title => title.id);
}

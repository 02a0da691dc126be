import type {TitleFilters} from '@foyer/core/catalogue/filters';
import {toUtcDay} from '@foyer/core/dates';
import {sql, type SqlBool} from 'kysely';
import type {Database} from '../database/connection';
import {selectReleasedTitles} from '../discovery/releasedTitles';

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
  const candidates = selectReleasedTitles(db, {...filters, today: toUtcDay(now)})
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

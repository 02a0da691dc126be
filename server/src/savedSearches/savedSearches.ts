import {omitInactiveFilters} from '@foyer/core/search/filterValues';
import {
  MAX_SAVED_SEARCHES,
  type NewSavedSearch,
  type SavedSearch,
} from '@foyer/core/search/savedSearches';
import {isEqual} from 'es-toolkit';
import {sql} from 'kysely';
import type {User} from '../accounts/tables';
import {buildFilterCondition} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {ApiError} from '../http/errors';
import {findMatchIds} from './matches';

const MAX_MATCHES_WHEN_SAVED = 50_000;

/** Lists the user's searches, newest first. `newMatchIds` omits titles the user cannot see. */
export async function listSavedSearches(
  db: Database,
  user: Pick<User, 'id' | 'familyMode'>,
): Promise<SavedSearch[]> {
  const visibleNewIds = sql<string[]>`array(
    select id from unnest(new_match_ids) with ordinality as new_match (id, rank)
    join titles using (id)
    where ${buildFilterCondition({family: user.familyMode})}
    order by rank
  )`;
  const searches = await db
    .selectFrom('savedSearches')
    .select(['id', 'mode', 'query', 'label', 'filters', 'lastRunAt'])
    .select(visibleNewIds.as('newMatchIds'))
    .where('userId', '=', user.id)
    .orderBy('createdAt', 'desc')
    .execute();
  return searches.map(search => ({...search, lastRunAt: search.lastRunAt.toISOString()}));
}

export async function getSavedSearch(db: Database, user: User, id: string): Promise<SavedSearch> {
  const search = (await listSavedSearches(db, user)).find(candidate => candidate.id === id);
  if (!search) {
    throw new ApiError(404, 'not_found', 'That saved search no longer exists.');
  }
  return search;
}

/** Saves the search with its current matches, and returns its id. Saving it again adds nothing. */
export async function saveSearch(
  context: ServerContext,
  userId: string,
  {mode, query, label, filters}: NewSavedSearch,
): Promise<string> {
  const search = {mode, query, filters: omitInactiveFilters(filters)};
  const knownMatchIds = await findMatchIds(context, search);
  if (knownMatchIds.length > MAX_MATCHES_WHEN_SAVED) {
    throw new ApiError(422, 'too_broad', 'This search matches too much to follow. Add a filter.');
  }

  return context.db.transaction().execute(async transaction => {
    // The lock on the user's row makes the limit hold for concurrent requests.
    await sql`select from users where id = ${userId} for no key update`.execute(transaction);
    const savedSearches = await transaction
      .selectFrom('savedSearches')
      .select(['id', 'mode', 'query', 'filters'])
      .where('userId', '=', userId)
      .execute();
    const duplicate = savedSearches.find(({id, ...saved}) => isEqual(saved, search));
    if (duplicate) {
      return duplicate.id;
    }
    if (savedSearches.length >= MAX_SAVED_SEARCHES) {
      const message = `You can keep ${MAX_SAVED_SEARCHES} saved searches. Delete one in Library first.`;
      throw new ApiError(409, 'limit_reached', message);
    }
    const now = context.clock.now();
    const {id} = await transaction
      .insertInto('savedSearches')
      .values({
        ...search,
        filters: JSON.stringify(search.filters),
        userId,
        label,
        knownMatchIds,
        createdAt: now,
        lastRunAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });
}

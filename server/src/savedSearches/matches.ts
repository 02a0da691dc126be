import type {Search} from '@foyer/core/search/search';
import {difference} from 'es-toolkit';
import {sql} from 'kysely';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {getLiveIndex} from '../search/liveIndex';
import {findTitleIds, TITLE_PAGE_SIZE} from '../search/search';

const RECORDED_STORY_MATCHES = 500;

/** Returns the matches of `search`, best first. */
export async function findMatchIds(context: ServerContext, search: Search): Promise<string[]> {
  const index = await getLiveIndex(context).getCurrentIndex();
  const limit = isStorySearch(search) ? RECORDED_STORY_MATCHES : Number.MAX_SAFE_INTEGER;
  return findTitleIds(context.db, index, search, limit);
}

/** A story matches every plot that shares one word, so only first-page matches can be new. */
function isStorySearch({mode, query}: Search): boolean {
  return mode === 'story' && query !== '';
}

async function rerunSavedSearch(context: ServerContext, id: string): Promise<void> {
  const {db, clock} = context;
  const search = await db
    .selectFrom('savedSearches')
    .select(['mode', 'query', 'filters', 'knownMatchIds'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!search) {
    return;
  }
  const matchIds = await findMatchIds(context, search);
  const candidateIds = isStorySearch(search) ? matchIds.slice(0, TITLE_PAGE_SIZE) : matchIds;
  const newIds = difference(candidateIds, search.knownMatchIds);
  await db
    .updateTable('savedSearches')
    .set({lastRunAt: clock.now()})
    .$if(newIds.length > 0, update =>
      update.set({
        knownMatchIds: sql`known_match_ids || ${newIds}::text[]`,
        newMatchIds: sql`${newIds}::text[] || new_match_ids`,
      }),
    )
    .where('id', '=', id)
    // A concurrent run that already recorded these ids has made the list longer.
    .where(sql`cardinality(known_match_ids)`, '=', search.knownMatchIds.length)
    .execute();
}

export async function rerunSavedSearches(context: ServerContext): Promise<void> {
  const searches = await context.db
    .selectFrom('savedSearches')
    .select('id')
    // Consecutive searches with equal filters share one cached filter mask.
    .orderBy('filters')
    .execute();
  for (const {id} of searches) {
    await rerunSavedSearch(context, id);
  }
}

export async function moveMatchIds(db: Database, fromId: string, toId: string): Promise<void> {
  await sql`
    update saved_searches set
      known_match_ids = array_replace(known_match_ids, ${fromId}, ${toId}),
      new_match_ids = case when ${toId} = any(known_match_ids)
        then array_remove(new_match_ids, ${fromId})
        else array_replace(new_match_ids, ${fromId}, ${toId}) end
    where ${fromId} = any(known_match_ids)
  `.execute(db);
}

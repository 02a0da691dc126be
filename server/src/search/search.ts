import {MAX_PAGE, type Search, type SearchResults} from '@foyer/core/search/search';
import {sql} from 'kysely';
import {buildFilterCondition, findTitleCards} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import type {CatalogueIndex} from './catalogueIndex';
import {findEntities} from './entitySearch';
import {getLiveIndex} from './liveIndex';
import {splitNameQuery} from './names/nameWords';

export const TITLE_PAGE_SIZE = 20;

/** By the parts' numbers when every part has one, else by release. */
const FRANCHISE_ORDER = sql`
  case when bool_and(franchise_order is not null) over () then franchise_order end,
  year, release_date`;

async function listTitleIds(db: Database, search: Search, limit: number): Promise<string[]> {
  const titles = await db
    .selectFrom('titles')
    .select('id')
    .where(buildFilterCondition(search.filters))
    .$if(search.mode === 'novel', query => query.where('basedOnNovel', '=', true))
    .$if(search.mode === 'franchise', query =>
      query.where('franchiseId', '=', search.query).orderBy(FRANCHISE_ORDER),
    )
    .orderBy('popularity', 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();
  return titles.map(title => title.id);
}

/** Returns the ids of the first `limit` titles that `search` finds. */
export async function findTitleIds(
  db: Database,
  index: CatalogueIndex,
  search: Search,
  limit: number,
): Promise<string[]> {
  const {mode, query, filters} = search;
  const isFilterOnly = query === '' && (mode === 'name' || mode === 'story');
  if (isFilterOnly || mode === 'novel' || mode === 'franchise') {
    return listTitleIds(db, search, limit);
  }
  const mask = await index.filterMasks.getMask(filters);
  if (mode === 'name') {
    return index.titleNames.findIds(splitNameQuery(query), limit, mask);
  }
  return (mode === 'story' ? index.stories : index.facts[mode]).findIds(query, limit, mask);
}

export async function findResultPage(
  context: ServerContext,
  search: Search,
  page: number,
): Promise<SearchResults> {
  const {db, pool} = context;
  const index = await getLiveIndex(context).getCurrentIndex();
  const end = page * TITLE_PAGE_SIZE;
  const titleIds = await findTitleIds(db, index, search, end + 1);
  const [titles, entities] = await Promise.all([
    findTitleCards(db, titleIds.slice(end - TITLE_PAGE_SIZE, end), search.filters),
    search.mode === 'name' && page === 1
      ? findEntities(pool, index, search.query)
      : {people: [], studios: []},
  ]);
  return {titles, ...entities, hasMore: titleIds.length > end && page < MAX_PAGE};
}

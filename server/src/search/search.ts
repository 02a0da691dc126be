import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {MAX_PAGE, type Search, type SearchResults} from '@foyer/core/search/search';
import {snakeCase, sortBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Pool} from 'pg';
import {buildFilterCondition, TITLE_CARD_COLUMNS} from '../catalogue/titleQueries';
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

const CARD_FIELDS = TITLE_CARD_COLUMNS.map(column => column.replace('titles.', ''));
const CARD_QUERY = `
  select ${CARD_FIELDS.map(field => `${snakeCase(field)} as "${field}"`).join(', ')}
  from titles where id = any($1)`;

/** Runs on every keystroke, so it is a prepared statement. */
async function readTitleCards(pool: Pool, titleIds: string[]): Promise<TitleCard[]> {
  const {rows} = await pool.query<TitleCard>({
    name: 'readTitleCards',
    text: CARD_QUERY,
    values: [titleIds],
  });
  return sortBy(rows, [card => titleIds.indexOf(card.id)]);
}

/** The index ignores articles, accents and punctuation, but a user who types them means them. */
function promoteVerbatimNames(titles: TitleCard[], {mode, query}: Search): TitleCard[] {
  const isSpelledOut = mode === 'name' && /^(the|an?) |[^a-z0-9 ]/i.test(query);
  return isSpelledOut
    ? sortBy(titles, [title => (title.name.toLowerCase() === query.toLowerCase() ? 0 : 1)])
    : titles;
}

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
    readTitleCards(pool, titleIds.slice(end - TITLE_PAGE_SIZE, end)),
    search.mode === 'name' && page === 1
      ? findEntities(pool, index, search.query)
      : {people: [], studios: []},
  ]);
  return {
    titles: promoteVerbatimNames(titles, search),
    ...entities,
    hasMore: titleIds.length > end && page < MAX_PAGE,
  };
}

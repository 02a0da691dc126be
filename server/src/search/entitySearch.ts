import type {EntityCard, SearchResults} from '@foyer/core/search/search';
import {sortBy} from 'es-toolkit';
import type {Pool} from 'pg';
import type {EntityKind} from '../catalogue/tables';
import type {CatalogueIndex} from './catalogueIndex';
import {splitName, splitNameQuery} from './names/nameWords';

const MAX_RESULTS = 15;
const MAX_CODE_POINT = 0x10ffff;

function buildPrefixQuery(nameExpression: string): string {
  const key = `fold_name(${nameExpression}) collate "C"`;
  return `
    select id from entities
    where kind = searched_kind and ${key} between prefix and prefix || chr(${MAX_CODE_POINT})
    order by ${key} limit ${MAX_RESULTS}`;
}

/** Reads the ids in $1, and for each kind in $2 the names or last words that start with $3. */
const ENTITY_QUERY = `
  select id, kind, name, description, image_url as "imageUrl" from entities
  where id = any($1::text[] || array(
    select id from unnest($2::text[]) as searched_kind, fold_name($3) as prefix, lateral (
      (${buildPrefixQuery('name')}) union all (${buildPrefixQuery("split_part(name, ' ', -1)")})
    ) as prefix_matches
  ))
  order by popularity desc, id`;

/** Finds the well-known in the in-memory index, and fills up with the others from PostgreSQL. */
export async function findEntities(
  pool: Pool,
  index: CatalogueIndex,
  query: string,
): Promise<Pick<SearchResults, 'people' | 'studios'>> {
  const words = splitNameQuery(query);
  if (words.length === 0) {
    return {people: [], studios: []};
  }
  const rankedIds = {
    person: index.entities.person.findIds(words, MAX_RESULTS),
    studio: index.entities.studio.findIds(words, MAX_RESULTS),
  };
  const unfilledKinds = Object.entries(rankedIds)
    .filter(([, ids]) => ids.length < MAX_RESULTS)
    .map(([kind]) => kind);
  // Prepared, because planning this statement takes longer than running it.
  const {rows} = await pool.query<EntityCard & {kind: EntityKind}>({
    name: 'findEntities',
    text: ENTITY_QUERY,
    values: [Object.values(rankedIds).flat(), unfilledKinds, query],
  });

  const isFullNameMatch = ({name}: EntityCard): boolean =>
    words.length > 1 && splitName(name).join('') === words.join('');
  const selectResults = (kind: EntityKind): EntityCard[] => {
    const ids = rankedIds[kind];
    return sortBy(
      rows.filter(row => row.kind === kind),
      [
        row => (isFullNameMatch(row) ? 0 : 1),
        row => (ids.includes(row.id) ? ids.indexOf(row.id) : ids.length),
      ],
    ).slice(0, MAX_RESULTS);
  };
  return {people: selectResults('person'), studios: selectResults('studio')};
}

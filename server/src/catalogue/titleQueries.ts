import {FAMILY_AGE_RATINGS, type TitleFilters} from '@foyer/core/catalogue/filters';
import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {type RawBuilder, sql, type SqlBool} from 'kysely';
import type {Database} from '../database/connection';

/** Selecting these columns yields a TitleCard. */
export const TITLE_CARD_COLUMNS = [
  'titles.id',
  'titles.kind',
  'titles.name',
  'titles.year',
  'titles.releaseDate',
  'titles.runtimeMin',
  'titles.ageRating',
  'titles.genres',
  'titles.score',
  'titles.posterUrl',
  'titles.backdropUrl',
] as const;

/** Builds `column = any(values)`, which binds one parameter and accepts an empty list. */
export function isAnyOf(column: string, values: readonly unknown[]): RawBuilder<SqlBool> {
  return sql<SqlBool>`${sql.ref(column)} = any(${values})`;
}

/** Builds the WHERE condition for listed titles that match `filters`, on the `titles` table. */
export function buildFilterCondition(filters: TitleFilters): RawBuilder<SqlBool> {
  const conditions = [sql`titles.is_listed`];
  if (filters.kind) conditions.push(sql`titles.kind = ${filters.kind}`);
  if (filters.genres?.length) conditions.push(sql`titles.genres && ${filters.genres}`);
  if (filters.languages?.length) conditions.push(sql`titles.languages && ${filters.languages}`);
  if (filters.ageRatings?.length) {
    conditions.push(sql`titles.age_rating = any(${filters.ageRatings})`);
  }
  if (filters.family) conditions.push(sql`titles.age_rating = any(${FAMILY_AGE_RATINGS})`);
  if (filters.yearFrom) conditions.push(sql`titles.year >= ${filters.yearFrom}`);
  if (filters.yearTo) conditions.push(sql`titles.year <= ${filters.yearTo}`);
  if (filters.decade) {
    conditions.push(sql`titles.year between ${filters.decade} and ${filters.decade + 9}`);
  }
  if (filters.minScore) conditions.push(sql`titles.score >= ${filters.minScore}`);
  if (filters.runtimeFrom) conditions.push(sql`titles.runtime_min >= ${filters.runtimeFrom}`);
  for (const maxRuntime of [filters.runtimeTo, filters.endsWithinMin]) {
    if (maxRuntime !== undefined) conditions.push(sql`titles.runtime_min <= ${maxRuntime}`);
  }
  return sql<SqlBool>`(${sql.join(conditions, sql` and `)})`;
}

/**
 * Returns the stored titles among `titleIds` that match `filters`, in the order of `titleIds`.
 * Without `filters` it includes unlisted titles, as a user's own library must.
 */
export async function findTitleCards(
  db: Database,
  titleIds: readonly string[],
  filters?: TitleFilters,
): Promise<TitleCard[]> {
  const cards = await db
    .selectFrom('titles')
    .select(TITLE_CARD_COLUMNS)
    .where(isAnyOf('titles.id', titleIds))
    .where(filters ? buildFilterCondition(filters) : sql.lit(true))
    .execute();
  const cardsById = new Map(cards.map(card => [card.id, card]));
  return titleIds.flatMap(id => cardsById.get(id) ?? []);
}

/** Maps each stored or merged id in `titleIds` to its current id. Unknown ids are omitted. */
export async function resolveTitleIds(
  db: Database,
  titleIds: readonly string[],
): Promise<Map<string, string>> {
  const {rows} = await sql<{requestedId: string; titleId: string}>`
    select id as requested_id, id as title_id from titles where id = any(${titleIds})
    union all
    select alias_id, title_id from title_aliases where alias_id = any(${titleIds})
  `.execute(db);
  return new Map(rows.map(row => [row.requestedId, row.titleId]));
}

export async function resolveTitleId(db: Database, titleId: string): Promise<string | undefined> {
  return (await resolveTitleIds(db, [titleId])).get(titleId);
}

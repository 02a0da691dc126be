import type {
  FilmographyEntry,
  FilmographyPage,
  FilmographyQuery,
} from '@foyer/core/catalogue/filmography';
import {FIRST_CATALOGUE_YEAR} from '@foyer/core/catalogue/titleCard';
import {type CreditRole, creditRoleSchema, studioRoleSchema} from '@foyer/core/catalogue/titlePage';
import {type RawBuilder, sql} from 'kysely';
import type {Database} from '../../database/connection';
import {ApiError} from '../../http/errors';
import type {EntityKind} from '../tables';
import {buildFilterCondition} from '../titleQueries';

export const PAGE_SIZE = 200;
const ROLE_ORDER = [...creditRoleSchema.options, ...studioRoleSchema.options];

/** Text keys, so that one keyset cursor serves every order. An unknown date sorts as the latest. */
const SORT_KEYS = {
  date: sql`coalesce(year, 9999) || '-' || coalesce(release_date, '9999')`,
  score: sql`to_char(coalesce(score, 0), 'FM00.00') || to_char(popularity, 'FM0000000000')`,
  fame: sql`to_char(popularity, 'FM0000000000')`,
};
const CURSOR_PATTERN = /^(?<sort>[a-z]+)_[\d.-]+_tt\d+$/;

export interface FilmographyOwner {
  id: string;
  kind: EntityKind;
}

export const COLLABORATOR_ROLES: Record<EntityKind, CreditRole[]> = {
  person: creditRoleSchema.options,
  studio: ['director'],
};

export const IS_IN_LIBRARY = sql`coalesce(year >= ${FIRST_CATALOGUE_YEAR}, true)`;

/** Selects an entity's credits on known titles, together with its filmography from Wikidata. */
function selectCredits(entityId: string): RawBuilder<unknown> {
  return sql`
    select title_id, role, character, billing_order, null as kind, null as name, null as release_date
    from credits where entity_id = ${entityId}
    union all
    select coalesce((select title_id from title_aliases where alias_id = credit.title_id), title_id),
      role, character, null, kind, name, release_date
    from filmography_credits as credit where entity_id = ${entityId}
  `;
}

/**
 * Selects one row per title of an entity's filmography. The columns are named as in `titles`, so
 * under that alias buildFilterCondition applies to titles that are not stored too.
 */
export function selectEntries(entityId: string): RawBuilder<unknown> {
  return sql`
    select credited.title_id as id, roles, character, billing_order,
      coalesce(stored.kind, excluded.kind, credited.kind) as kind,
      coalesce(stored.name, excluded.name, credited.name) as name,
      coalesce(stored.year, excluded.year, left(credited.release_date, 4)::integer) as year,
      case when stored.id is null then credited.release_date else stored.release_date end as release_date,
      runtime_min, age_rating, coalesce(genres, '{}') as genres, score, poster_url, backdrop_url,
      coalesce(popularity, 0) as popularity,
      stored.id is not null as is_stored,
      coalesce(stored.is_listed, excluded.reason = 'before_1980', true) as is_listed
    from (
      select title_id, array_agg(distinct role) as roles, max(character) as character,
        min(billing_order) as billing_order, max(kind) as kind, max(name) as name,
        min(release_date) as release_date
      from (${selectCredits(entityId)}) as all_credits
      group by title_id
    ) as credited
    left join titles as stored on stored.id = credited.title_id
    left join excluded_titles as excluded on excluded.id = credited.title_id
  `;
}

export function buildTrackedCondition(
  view: 'watchedTitles' | 'watchlistTitles',
  userId: string | undefined,
): RawBuilder<unknown> {
  // `offset 0` keeps one lookup by key per title, so the cost does not grow with the library.
  return sql`exists (
    select from ${sql.table(view)} where user_id = ${userId} and title_id = titles.id offset 0
  )`;
}

function buildEntryCondition(
  owner: FilmographyOwner,
  query: FilmographyQuery,
  userId: string | undefined,
): RawBuilder<unknown> {
  const {kind, decade, family, role, withPerson, tracking} = query;
  const conditions: RawBuilder<unknown>[] = [buildFilterCondition({kind, decade, family})];
  if (role) {
    conditions.push(sql`${role} = any(roles)`);
  }
  if (withPerson) {
    conditions.push(sql`id in (
      select title_id from (${selectCredits(withPerson)}) as shared
      where role = any(${COLLABORATOR_ROLES[owner.kind]})
    )`);
  }
  if (tracking) {
    const isTracked = buildTrackedCondition(
      tracking === 'watchlist' ? 'watchlistTitles' : 'watchedTitles',
      userId,
    );
    conditions.push(
      tracking === 'unwatched' ? sql`${IS_IN_LIBRARY} and not ${isTracked}` : isTracked,
    );
  }
  return sql.join(conditions, sql` and `);
}

export async function findEntryPage(
  db: Database,
  owner: FilmographyOwner,
  query: FilmographyQuery,
  userId: string | undefined,
): Promise<Pick<FilmographyPage, 'credits' | 'nextCursor'>> {
  const {sort = 'date', cursor} = query;
  if (cursor && cursor.match(CURSOR_PATTERN)?.groups?.sort !== sort) {
    throw new ApiError(400, 'invalid_request', 'Invalid cursor. Reload the list from its start.');
  }
  const position = sql`concat_ws('_', ${sort}::text, ${SORT_KEYS[sort]}, id) collate "C"`;
  const {rows} = await sql<FilmographyEntry & {position: string}>`
    select id as title_id, kind, name, year, release_date, runtime_min, age_rating, genres, score,
      poster_url, backdrop_url, roles, character, ${position} as position,
      not ${IS_IN_LIBRARY} as is_outside_library
    from (${selectEntries(owner.id)}) as titles
    where ${buildEntryCondition(owner, query, userId)} and ${cursor ? sql`${position} < ${cursor}` : sql`true`}
    order by position desc
    limit ${PAGE_SIZE + 1}
  `.execute(db);

  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    credits: pageRows.map(({position: _position, ...entry}) => ({
      ...entry,
      roles: ROLE_ORDER.filter(role => entry.roles.includes(role)),
    })),
    nextCursor: rows.length > PAGE_SIZE ? (pageRows.at(-1)?.position ?? null) : null,
  };
}

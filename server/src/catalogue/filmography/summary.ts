import type {FilmographySummary} from '@foyer/core/catalogue/filmography';
import {type CreditRole, creditRoleSchema} from '@foyer/core/catalogue/titlePage';
import {type RawBuilder, sql} from 'kysely';
import type {Database} from '../../database/connection';
import type {EntityKind} from '../tables';
import {buildFilterCondition} from '../titleQueries';
import {IS_IN_LIBRARY, selectEntries} from './entries';

const BEST_KNOWN_COUNT = 10;
const COLLABORATOR_COUNT = 12;
const MIN_SHARED_TITLE_COUNT = 2;

const COLLABORATOR_ROLES: Record<EntityKind, CreditRole[]> = {
  person: creditRoleSchema.options,
  studio: ['director'],
};

/** A title's votes count for less the lower the billing: a walk-on part is not a claim to fame. */
const FAME = sql`popularity / (1 + (coalesce(billing_order, 10) / 5.0) ^ 2)`;

function toJsonArray(query: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select coalesce(json_agg(item), '[]') from (${query}) as item)`;
}

const SELECT_ROLES = sql`
  select role, count(distinct id) as "titleCount" from entries, unnest(roles) as role
  group by role order by "titleCount" desc, role
`;

const SELECT_BEST_KNOWN = sql`
  select id, kind, name, year, release_date as "releaseDate", runtime_min as "runtimeMin",
    age_rating as "ageRating", genres, score, poster_url as "posterUrl", backdrop_url as "backdropUrl"
  from entries where is_stored order by ${FAME} desc, id limit ${BEST_KNOWN_COUNT}
`;

const SELECT_YEARLY_SCORES = sql`
  select year, round(avg(score)::numeric, 1) as score, count(*) as "titleCount"
  from entries where year is not null and score is not null group by year order by year
`;

function selectCollaborators({id, kind}: {id: string; kind: EntityKind}): RawBuilder<unknown> {
  return sql`
    select id, name, role, image_url as "portraitUrl", title_count as "titleCount"
    from (
      select entity_id, count(distinct title_id) as title_count, max(title_popularity) as popularity,
        mode() within group (order by role) as role
      from credits
      where title_id = any(array(select id from entries))
        and entity_id <> ${id} and role = any(${COLLABORATOR_ROLES[kind]})
      group by entity_id having count(distinct title_id) >= ${MIN_SHARED_TITLE_COUNT}
      order by title_count desc, popularity desc, entity_id limit ${COLLABORATOR_COUNT}
    ) as shared
    join entities on id = entity_id and kind = 'person'
    order by title_count desc, shared.popularity desc, id
  `;
}

export async function findSummary(
  db: Database,
  entity: {id: string; kind: EntityKind},
  family: boolean | undefined,
  userId: string | undefined,
): Promise<FilmographySummary | null> {
  const seenCount = userId
    ? sql`(select count(*) from entries join watched_titles on title_id = id and user_id = ${userId})`
    : sql`null`;
  const {rows} = await sql<FilmographySummary>`
    with entries as (
      select * from (${selectEntries(entity.id)}) as titles where ${buildFilterCondition({family})}
    )
    select
      (select count(*) from entries where ${IS_IN_LIBRARY}) as title_count,
      ${seenCount} as seen_count,
      array(select distinct kind from entries order by 1) as kinds,
      array(select distinct year / 10 * 10 from entries where year is not null order by 1 desc) as decades,
      ${toJsonArray(SELECT_ROLES)} as roles,
      ${toJsonArray(SELECT_BEST_KNOWN)} as best_known,
      ${toJsonArray(SELECT_YEARLY_SCORES)} as yearly_scores,
      ${toJsonArray(selectCollaborators(entity))} as collaborators
  `.execute(db);
  return rows[0] ?? null;
}

import type {FilmographySummary} from '@foyer/core/catalogue/filmography';
import {type RawBuilder, sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Database} from '../../database/connection';
import {buildFilterCondition} from '../titleQueries';
import {
  buildTrackedCondition,
  COLLABORATOR_ROLES,
  type FilmographyOwner,
  IS_IN_LIBRARY,
  PAGE_SIZE,
  selectEntries,
} from './entries';

const CACHE_OPTIONS = {max: 1000, ttl: 5 * 60_000};

const BEST_KNOWN_COUNT = 10;
const COLLABORATOR_COUNT = 12;
const MIN_SHARED_TITLE_COUNT = 2;
/** Someone who was never billed within this many names is an extra, not a collaborator. */
const PRINCIPAL_CAST_SIZE = 15;

/** A title's votes count for less the lower the billing: a walk-on part is not a claim to fame. */
const FAME = sql`popularity / (1 + coalesce(billing_order, 10) ^ 2 / 25)`;

/** The part of a summary that is the same for every user. */
type SharedSummary = Omit<FilmographySummary, 'seenCount'>;

export type SummaryLoader = (
  owner: FilmographyOwner,
  family: boolean,
  isCompleting: boolean,
) => Promise<SharedSummary | undefined>;

function toJsonArray(query: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select coalesce(json_agg(item), '[]') from (${query}) as item)`;
}

const SELECT_ROLES = sql`
  select role, count(*) as "titleCount" from entries, unnest(roles) as role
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

function selectCollaborators({id, kind}: FilmographyOwner): RawBuilder<unknown> {
  return sql`
    with shared_credits as (
      select * from (
        select entity_id, title_id, role, billing_order, title_popularity from credits
        union all
        select entity_id, title_id, role, null, 0 from filmography_credits
      ) as all_credits
      where title_id = any(array(select id from entries))
        and entity_id <> ${id} and role = any(${COLLABORATOR_ROLES[kind]})
    ), shared_titles as (
      select entity_id, min(billing_order) as billing_order, max(title_popularity) as votes
      from shared_credits group by entity_id, title_id
    ), collaborators as (
      select entity_id, count(*) as title_count, sum(votes) as votes
      from shared_titles group by entity_id
      having count(*) >= ${MIN_SHARED_TITLE_COUNT} and min(billing_order) < ${PRINCIPAL_CAST_SIZE}
      order by title_count desc, votes desc, entity_id limit ${COLLABORATOR_COUNT}
    )
    select id, name, image_url as "portraitUrl", title_count as "titleCount",
      mode() within group (order by role) as role
    from collaborators
    join shared_credits using (entity_id)
    join entities on id = entity_id and kind = 'person'
    group by id, title_count, votes
    order by title_count desc, votes desc, id
  `;
}

async function findSummary(
  db: Database,
  owner: FilmographyOwner,
  family: boolean,
): Promise<SharedSummary | undefined> {
  const {rows} = await sql<SharedSummary>`
    with entries as (
      select * from (${selectEntries(owner.id)}) as titles where ${buildFilterCondition({family})}
    )
    select
      (select count(*) from entries where ${IS_IN_LIBRARY}) as title_count,
      array(select distinct kind from entries order by 1) as kinds,
      array(select distinct year / 10 * 10 from entries where year is not null order by 1 desc) as decades,
      ${toJsonArray(SELECT_ROLES)} as roles,
      ${toJsonArray(SELECT_BEST_KNOWN)} as best_known,
      ${toJsonArray(SELECT_YEARLY_SCORES)} as yearly_scores,
      ${toJsonArray(selectCollaborators(owner))} as collaborators
  `.execute(db);
  return rows[0];
}

/** Creates a loader that briefly caches the summaries of filmographies longer than one page. */
export function createSummaryLoader(db: Database): SummaryLoader {
  const cache = new LRUCache<string, SharedSummary>(CACHE_OPTIONS);
  return async (owner, family, isCompleting) => {
    const key = `${owner.id}:${family}`;
    if (isCompleting) {
      cache.delete(key);
      return findSummary(db, owner, family);
    }
    let summary = cache.get(key);
    if (!summary) {
      summary = await findSummary(db, owner, family);
      if (summary && summary.titleCount > PAGE_SIZE) {
        cache.set(key, summary);
      }
    }
    return summary;
  };
}

export async function countSeenTitles(
  db: Database,
  owner: FilmographyOwner,
  family: boolean,
  userId: string,
): Promise<number> {
  const {rows} = await sql<{count: number}>`
    select count(*) from (${selectEntries(owner.id)}) as titles
    where ${buildTrackedCondition('watchedTitles', userId)} and ${buildFilterCondition({family})}
  `.execute(db);
  return rows[0]?.count ?? 0;
}

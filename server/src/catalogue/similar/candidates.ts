import type {TitleFilters} from '@foyer/core/catalogue/filters';
import {type Expression, type RawBuilder, sql, type SqlBool} from 'kysely';
import type {Database} from '../../database/connection';
import {buildFilterCondition, TITLE_CARD_COLUMNS} from '../titleQueries';
import type {Connection, TitleProfile} from './ranking';

/** How many of the best-known titles are considered for each person, studio, setting and so on. */
const POOL_SIZE = 16;

const ROLE_WEIGHTS = {creator: 2.6, director: 2.2, writer: 1.4, studio: 1, actor: 1.5};
/** Each step down the billing order multiplies a credit's weight by this. */
const BILLING_DECAY = 0.85;
/** A studio with more titles than this has less of a house style, and weighs less. */
const SMALL_STUDIO_TITLE_COUNT = 50;

const IS_LEADING_CREDIT = sql`billing_order < case role when 'actor' then 4 else 2 end`;

interface CreditPool {
  subjectIds: string[];
  billingOrders: number[];
  role: keyof typeof ROLE_WEIGHTS;
  name: string;
  titleCount: number;
  titleIds: string[];
}

/** Finds the titles that share a leading person or studio with each of `subjectIds`. */
export async function findCreditConnections(
  db: Database,
  subjectIds: string[],
): Promise<(Connection & {subjectId: string})[]> {
  const {rows} = await sql<CreditPool>`
    select subject_ids, billing_orders, role, title_count, title_ids,
      (select name from entities where id = shared.entity_id)
    from (
      select entity_id, role, json_agg(title_id) as subject_ids, json_agg(billing_order) as billing_orders
      from credits
      where title_id = any(${subjectIds}) and role = any(${Object.keys(ROLE_WEIGHTS)})
        and ${IS_LEADING_CREDIT}
      group by entity_id, role
    ) as shared, lateral (
      select count(*) as title_count,
        to_json((array_agg(title_id order by title_popularity desc, title_id))[:${POOL_SIZE}]) as title_ids
      from credits
      where entity_id = shared.entity_id and role = shared.role and ${IS_LEADING_CREDIT}
    ) as pool
    where title_count > 1
  `.execute(db);

  return rows.flatMap(({subjectIds: ids, billingOrders, role, name, titleCount, titleIds}) => {
    const sizeFactor = role === 'studio' ? Math.min(1, SMALL_STUDIO_TITLE_COUNT / titleCount) : 1;
    return ids.map((subjectId, index) => ({
      subjectId,
      reason: {type: role, name},
      weight: ROLE_WEIGHTS[role] * sizeFactor * BILLING_DECAY ** (billingOrders[index] ?? 0),
      titleIds,
    }));
  });
}

/** For each of `keys`, finds the best-known titles whose `keyExpression` has that value. */
export async function findTitlePools(
  db: Database,
  keys: (string | null)[],
  keyExpression: RawBuilder<unknown>,
  filters: TitleFilters,
): Promise<Map<string | null, string[]>> {
  const {rows} = await sql<{key: string; titleIds: string[]}>`
    select key, to_json(array(
      select id from titles where ${keyExpression} = key and ${buildFilterCondition(filters)}
      order by popularity desc limit ${POOL_SIZE}
    )) as title_ids
    from unnest(${[...new Set(keys)]}::text[]) as key
    where key is not null
  `.execute(db);
  return new Map(rows.map(row => [row.key, row.titleIds]));
}

/** Returns the profiles of the `limit` best-known titles that meet all `conditions`. */
export async function findProfiles(
  db: Database,
  conditions: Expression<SqlBool>[],
  limit: number,
): Promise<TitleProfile[]> {
  const rows = await db
    .selectFrom('titles')
    .select([
      ...TITLE_CARD_COLUMNS,
      'popularity',
      'franchiseId',
      sql<string | null>`languages[1]`.as('language'),
    ])
    .where(builder => builder.and(conditions))
    .orderBy('popularity', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({popularity, franchiseId, language, ...card}) => ({
    card,
    popularity,
    franchiseId,
    language,
  }));
}

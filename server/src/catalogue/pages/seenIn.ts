import {creditRoleSchema, type SeenTitle} from '@foyer/core/catalogue/titlePage';
import {sql} from 'kysely';
import type {Database} from '../../database/connection';

/** For each person credited on `titleId`, lists their other titles that the user has watched. */
export async function findSeenIn(
  db: Database,
  userId: string,
  titleId: string,
): Promise<Record<string, SeenTitle[]>> {
  // The scalar subquery probes the diary by key, so the cost does not grow with the library.
  const {rows} = await sql<{entityId: string; titles: SeenTitle[]}>`
    select entity_id,
      json_agg(json_build_object('id', id, 'name', name, 'year', year) order by popularity desc, id) as titles
    from (
      select distinct other.entity_id, other.title_id
      from credits as own
      join credits as other on other.entity_id = own.entity_id and other.title_id <> own.title_id
      where own.title_id = ${titleId} and own.role = any(${creditRoleSchema.options})
        and (select true from watched_titles where user_id = ${userId} and title_id = other.title_id)
    ) as seen
    join titles on titles.id = seen.title_id
    group by entity_id
  `.execute(db);
  return Object.fromEntries(rows.map(row => [row.entityId, row.titles]));
}

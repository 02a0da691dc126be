import {isDeepStrictEqual} from 'node:util';
import {keyBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Database} from '../../database/connection';
import {isAnyOf, TITLE_CARD_COLUMNS} from '../titleQueries';

/** The columns of an entity that title pages show. */
export const SHOWN_ENTITY_COLUMNS = [
  'id',
  'kind',
  'name',
  'imageUrl',
  'birthDate',
  'deathDate',
] as const;

/** Runs `write` and returns the ids of the rows of `query` that it added, changed or removed. */
async function findChangedIds(
  query: {execute(): Promise<{id: string}[]>},
  write: () => Promise<void>,
): Promise<string[]> {
  const previousRows = keyBy(await query.execute(), row => row.id);
  await write();
  const currentRows = keyBy(await query.execute(), row => row.id);
  return Object.keys({...previousRows, ...currentRows}).filter(
    id => !isDeepStrictEqual(previousRows[id], currentRows[id]),
  );
}

/** Deletes the stored pages of the titles that credit `entityIds`. */
export async function invalidateEntityPages(
  transaction: Database,
  entityIds: string[],
): Promise<void> {
  if (entityIds.length > 0) {
    await sql`
      delete from title_pages
      where title_id = any(array(select title_id from credits where entity_id = any(${entityIds})))
    `.execute(transaction);
  }
}

/** Runs `write`, which changes `entityIds`, and deletes the stored pages that it made stale. */
export async function trackEntityChanges(
  transaction: Database,
  entityIds: string[],
  write: () => Promise<void>,
): Promise<void> {
  const query = transaction
    .selectFrom('entities')
    .select(SHOWN_ENTITY_COLUMNS)
    .where(isAnyOf('id', entityIds));
  await invalidateEntityPages(transaction, await findChangedIds(query, write));
}

/**
 * Runs `write`, which changes `titleIds`, and deletes the stored pages that it made stale:
 * the titles' own, those that show a changed card, and those of a changed title's franchise.
 */
export async function trackTitleChanges(
  transaction: Database,
  titleIds: string[],
  write: () => Promise<void>,
): Promise<void> {
  const query = transaction
    .selectFrom('titles')
    .select([...TITLE_CARD_COLUMNS, 'franchiseId', 'franchiseOrder', 'isListed'])
    .where(isAnyOf('id', titleIds));
  const changedIds = await findChangedIds(query, write);
  // `offset 0` keeps one index lookup per id. For a list of ids the planner would scan every page.
  await sql`
    delete from title_pages where title_id = any(${titleIds}::text[] || array(
      select showing.title_id
      from unnest(${changedIds}::text[]) as changed (id), lateral (
        select title_id from title_pages where shown_title_ids @> array[changed.id] offset 0
      ) as showing
      union
      select part.id from titles as changed join titles as part using (franchise_id)
      where changed.id = any(${changedIds})
    ))
  `.execute(transaction);
}

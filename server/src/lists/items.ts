import {sql} from 'kysely';
import {createUnknownTitleError} from '../catalogue/titleLookup';
import {resolveTitleId} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {ApiError} from '../http/errors';
import {editList, type Membership} from './permissions';

export const MAX_ITEMS_PER_LIST = 1000;

async function requireStoredTitleId(db: Database, requestedId: string): Promise<string> {
  const titleId = await resolveTitleId(db, requestedId);
  if (!titleId) {
    throw createUnknownTitleError(requestedId);
  }
  return titleId;
}

/** Adds a title. One that is already on the list keeps its first adder. */
export function addItem(
  {db, clock}: ServerContext,
  caller: Membership,
  requestedId: string,
): Promise<void> {
  const {listId, userId} = caller;
  return editList(db, caller, 'editor', async transaction => {
    const titleId = await requireStoredTitleId(transaction, requestedId);
    await transaction
      .insertInto('listItems')
      .values({listId, titleId, addedBy: userId, addedAt: clock.now()})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const {itemCount} = await transaction
      .selectFrom('listItems')
      .select(eb => eb.fn.countAll<number>().as('itemCount'))
      .where('listId', '=', listId)
      .executeTakeFirstOrThrow();
    if (itemCount > MAX_ITEMS_PER_LIST) {
      throw new ApiError(409, 'list_full', `A list can hold ${MAX_ITEMS_PER_LIST} titles.`);
    }
  });
}

export function removeItem(db: Database, caller: Membership, requestedId: string): Promise<void> {
  return editList(db, caller, 'editor', async transaction => {
    const titleId = await requireStoredTitleId(transaction, requestedId);
    await transaction
      .deleteFrom('listItems')
      .where(eb => eb.and({listId: caller.listId, titleId}))
      .execute();
  });
}

export async function moveItems(
  transaction: Database,
  fromId: string,
  toId: string,
): Promise<void> {
  await sql`
    with moved as (delete from list_items where title_id = ${fromId} returning *)
    insert into list_items (list_id, title_id, added_by, added_at)
    select list_id, ${toId}, added_by, added_at from moved
    on conflict do nothing
  `.execute(transaction);
}

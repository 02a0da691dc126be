import {sql} from 'kysely';
import type {Database} from '../database/connection';

/** Exports every list that the user is on, as that user sees it. */
export async function exportLists(db: Database, userId: string): Promise<Record<string, object[]>> {
  const listIds = db.selectFrom('listMembers').select('listId').where('userId', '=', userId);
  const lists = await db
    .selectFrom('lists')
    .innerJoin('listMembers', 'listId', 'id')
    .select(['id', 'userId as ownerId', 'name', 'inviteCode'])
    .where('role', '=', 'owner')
    .where('id', 'in', listIds)
    .orderBy('name')
    .execute();
  const listMembers = await db
    .selectFrom('listMembers')
    .select(['listId', 'userId', 'role'])
    .where('listId', 'in', listIds)
    .orderBy('joinedAt')
    .execute();
  const listItems = await db
    .selectFrom('listItems')
    .innerJoin('titles', 'titles.id', 'titleId')
    .select(['listId', 'titleId', 'name', 'year', 'addedBy', 'addedAt'])
    .where('listId', 'in', listIds)
    .orderBy('addedAt')
    .execute();
  return {
    lists: lists.map(list => (list.ownerId === userId ? list : {...list, inviteCode: null})),
    listMembers,
    listItems,
  };
}

/** Removes the user from every list. An owned list passes to its oldest editor, or is deleted. */
export async function leaveAllLists(transaction: Database, userId: string): Promise<void> {
  const lists = await transaction
    .selectFrom('lists')
    .innerJoin('listMembers', 'listId', 'id')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('id')
    .forUpdate('lists')
    .execute();
  const listIds = lists.map(list => list.id);
  await transaction.deleteFrom('listMembers').where('userId', '=', userId).execute();
  await sql`
    update list_members set role = 'owner'
    where (list_id, user_id) in (
      select distinct on (list_id) list_id, user_id from list_members
      where list_id = any(${listIds})
      order by list_id, role = 'owner' desc, joined_at, user_id
    )
  `.execute(transaction);
  await sql`
    delete from lists
    where id = any(${listIds}) and not exists (select from list_members where list_id = id)
  `.execute(transaction);
}

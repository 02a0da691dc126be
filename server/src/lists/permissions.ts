import type {ListRole} from '@foyer/core/lists/list';
import type {Database} from '../database/connection';
import {ApiError} from '../http/errors';

export interface Membership {
  listId: string;
  userId: string;
}

/** Also the reply to a non-member, who must not learn whether the list exists. */
export function createListNotFoundError(): ApiError {
  return new ApiError(404, 'list_not_found', 'This list was deleted, or you’re no longer on it.');
}

/** Runs `edit` in a transaction that locks the list, if the user has at least `requiredRole`. */
export function editList(
  db: Database,
  {listId, userId}: Membership,
  requiredRole: ListRole,
  edit: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    await transaction
      .selectFrom('lists')
      .select('id')
      .where('id', '=', listId)
      .forUpdate()
      .execute();
    const member = await transaction
      .selectFrom('listMembers')
      .select('role')
      .where(eb => eb.and({listId, userId}))
      .executeTakeFirstOrThrow(createListNotFoundError);
    if (requiredRole === 'owner' && member.role !== 'owner') {
      throw new ApiError(403, 'owner_only', 'Only the list’s owner can do that.');
    }
    await edit(transaction);
  });
}

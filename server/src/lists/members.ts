import {INVITE_CODE_LENGTH, type ListInvite, type ListRole} from '@foyer/core/lists/list';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {ApiError} from '../http/errors';
import {generateJoinCode} from '../http/joinCodes';
import {editList, type Membership} from './permissions';
import {findListMembers} from './queries';

const MAX_LISTS_PER_USER = 200;
const MAX_MEMBERS_PER_LIST = 100;

export function createInviteNotFoundError(): ApiError {
  return new ApiError(
    404,
    'invite_not_found',
    'No list has that code. Ask the owner for a new invitation.',
  );
}

async function insertMember(
  transaction: Database,
  member: Membership & {role: ListRole; joinedAt: Date},
): Promise<void> {
  const memberships = await transaction
    .selectFrom('listMembers')
    .select('listId')
    .where('userId', '=', member.userId)
    .execute();
  if (memberships.length >= MAX_LISTS_PER_USER) {
    throw new ApiError(
      409,
      'too_many_lists',
      `You can be on ${MAX_LISTS_PER_USER} lists. Delete or leave one first.`,
    );
  }
  await transaction.insertInto('listMembers').values(member).execute();
}

/** Creates a list owned by `userId` and returns its id. */
export function createList(
  {db, clock}: ServerContext,
  userId: string,
  name: string,
): Promise<string> {
  return db.transaction().execute(async transaction => {
    const {id} = await transaction
      .insertInto('lists')
      .values({name, inviteCode: generateJoinCode(INVITE_CODE_LENGTH)})
      .returning('id')
      .executeTakeFirstOrThrow();
    await insertMember(transaction, {listId: id, userId, role: 'owner', joinedAt: clock.now()});
    return id;
  });
}

export async function findInvite(
  db: Database,
  inviteCode: string,
  userId: string | undefined,
): Promise<ListInvite | undefined> {
  const list = await db
    .selectFrom('lists')
    .innerJoin('listMembers', 'listId', 'lists.id')
    .innerJoin('users', 'users.id', 'userId')
    .select(['listId', 'name', 'displayName as ownerName'])
    .where(eb => eb.and({inviteCode, role: 'owner'}))
    .executeTakeFirst();
  if (!list) {
    return undefined;
  }
  const members = await findListMembers(db, list.listId);
  return {...list, isMember: members.some(member => member.userId === userId)};
}

/** Adds `userId` as an editor. A current member keeps their role. */
export function acceptInvite(
  {db, clock}: ServerContext,
  userId: string,
  inviteCode: string,
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const {id} = await transaction
      .selectFrom('lists')
      .select('id')
      .where('inviteCode', '=', inviteCode)
      .forUpdate()
      .executeTakeFirstOrThrow(createInviteNotFoundError);
    const members = await findListMembers(transaction, id);
    if (members.some(member => member.userId === userId)) {
      return;
    }
    if (members.length >= MAX_MEMBERS_PER_LIST) {
      throw new ApiError(
        409,
        'too_many_members',
        `A list can have ${MAX_MEMBERS_PER_LIST} members.`,
      );
    }
    await insertMember(transaction, {listId: id, userId, role: 'editor', joinedAt: clock.now()});
  });
}

/**
 * An editor may remove only themselves. Removal by the owner also replaces the invite code, so
 * the removed editor cannot rejoin with it.
 */
export function removeMember(db: Database, caller: Membership, userId: string): Promise<void> {
  const {listId} = caller;
  const isLeaving = userId === caller.userId;
  return editList(db, caller, isLeaving ? 'editor' : 'owner', async transaction => {
    const removedMember = await transaction
      .deleteFrom('listMembers')
      .where(eb => eb.and({listId, userId}))
      .returning('role')
      .executeTakeFirst();
    if (removedMember?.role === 'owner') {
      throw new ApiError(409, 'owner_cannot_leave', 'You own this list. Delete it instead.');
    }
    if (!isLeaving) {
      await transaction
        .updateTable('lists')
        .set({inviteCode: generateJoinCode(INVITE_CODE_LENGTH)})
        .where('id', '=', listId)
        .execute();
    }
  });
}

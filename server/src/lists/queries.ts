import type {ListItem, ListMember, ListSummary, SharedList} from '@foyer/core/lists/list';
import {sql} from 'kysely';
import {findTitleCards, resolveTitleId, TITLE_CARD_COLUMNS} from '../catalogue/titleQueries';
import type {Database} from '../database/connection';
import {createListNotFoundError, type Membership} from './permissions';

/** Returns the user's lists, most recently joined first. */
export async function findListSummaries(
  db: Database,
  userId: string,
  titleId: string | undefined,
): Promise<ListSummary[]> {
  const currentId = titleId && (await resolveTitleId(db, titleId));
  const {rows} = await sql<Omit<ListSummary, 'latestTitle'> & {latestTitleId: string | null}>`
    select id, name,
      (select count(*) from list_items where list_id = id) as item_count,
      (select count(*) from list_members where list_id = id) as member_count,
      exists (select from list_items where list_id = id and title_id = ${currentId ?? null})
        as has_title,
      (select title_id from list_items where list_id = id order by added_at desc limit 1)
        as latest_title_id
    from lists join list_members on list_id = id
    where user_id = ${userId}
    order by joined_at desc, id
  `.execute(db);
  const cards = await findTitleCards(
    db,
    rows.flatMap(row => row.latestTitleId ?? []),
  );
  return rows.map(({latestTitleId, ...summary}) => ({
    ...summary,
    latestTitle: cards.find(card => card.id === latestTitleId) ?? null,
  }));
}

export function findListMembers(db: Database, listId: string): Promise<ListMember[]> {
  return db
    .selectFrom('listMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'displayName', 'role'])
    .where('listId', '=', listId)
    .orderBy('joinedAt')
    .execute();
}

async function findListItems(db: Database, listId: string): Promise<ListItem[]> {
  const rows = await db
    .selectFrom('listItems')
    .innerJoin('titles', 'titles.id', 'titleId')
    .leftJoin('users', 'users.id', 'addedBy')
    .select([...TITLE_CARD_COLUMNS, 'displayName', 'addedAt'])
    .where('listId', '=', listId)
    .orderBy('addedAt', 'desc')
    .execute();
  return rows.map(({displayName, addedAt, ...title}) => ({
    title,
    addedByName: displayName,
    addedAt: addedAt.toISOString(),
  }));
}

export async function getList(db: Database, {listId, userId}: Membership): Promise<SharedList> {
  const list = await db
    .selectFrom('lists')
    .innerJoin('listMembers', 'listId', 'id')
    .select(['id', 'name', 'inviteCode', 'role'])
    .where(eb => eb.and({listId, userId}))
    .executeTakeFirstOrThrow(createListNotFoundError);
  const [members, items] = await Promise.all([
    findListMembers(db, listId),
    findListItems(db, listId),
  ]);
  return {...list, inviteCode: list.role === 'owner' ? list.inviteCode : null, members, items};
}

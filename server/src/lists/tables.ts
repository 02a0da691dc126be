import type {ListRole} from '@foyer/core/lists/list';
import type {Generated} from 'kysely';

export interface ListsTables {
  lists: {id: Generated<string>; name: string; inviteCode: string};
  listMembers: {listId: string; userId: string; role: ListRole; joinedAt: Date};
  /** `addedBy` is null once that user's account is deleted. */
  listItems: {listId: string; titleId: string; addedBy: string | null; addedAt: Date};
}

import {getRecordKey, mergeChange} from '@foyer/core/library/merge';
import type {LibraryChange, LibraryRecord} from '@foyer/core/library/records';
import {isAnyOf} from '../catalogue/titleQueries';
import type {Database} from '../database/connection';
import {findRecords, storeRecords} from './recordQueries';

/**
 * Locks the user's library until `transaction` ends, and returns its revision. The lock makes
 * revisions commit in order, so a device that pulls by revision misses nothing.
 */
export async function lockLibrary(transaction: Database, userId: string): Promise<number> {
  const {revision} = await transaction
    .insertInto('libraryRevisions')
    .values({userId, revision: 0})
    .onConflict(conflict => conflict.column('userId').doUpdateSet({userId}))
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/**
 * Merges `changes`, in order, into the user's library, in three statements for any batch size.
 * Each `titleId` must be a stored title's current id, and no `at` may be in the future.
 */
export async function applyLibraryChanges(
  transaction: Database,
  userId: string,
  changes: readonly LibraryChange[],
): Promise<void> {
  const revision = await lockLibrary(transaction, userId);
  const titleIds = [...new Set(changes.map(change => change.titleId))];
  const storedRecords = await findRecords(transaction, userId, isAnyOf('titleId', titleIds));
  const storedByKey = new Map(storedRecords.map(record => [getRecordKey(record), record]));

  const changedByKey = new Map<string, LibraryRecord>();
  for (const change of changes) {
    const key = getRecordKey(change);
    const current = changedByKey.get(key) ?? storedByKey.get(key);
    const merged = mergeChange(current, change);
    if (merged !== current) {
      changedByKey.set(key, merged);
    }
  }
  await storeRecords(transaction, userId, [...changedByKey.values()], revision);
}

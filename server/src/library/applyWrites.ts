import type {PushRequest, Rejection} from '@foyer/core/library/protocol';
import type {LibraryWrite} from '@foyer/core/library/records';
import {subDays} from 'date-fns/subDays';
import {resolveTitleIds} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {applyLibraryChanges} from './applyChanges';

/** A later replay is merged again by its timestamp, so it still loses to newer edits. */
export const WRITE_ID_RETENTION_DAYS = 180;

/** Records the ids of `writes`, and returns the writes whose id was not recorded before. */
async function claimNewWrites(
  transaction: Database,
  userId: string,
  writes: LibraryWrite[],
  appliedAt: Date,
): Promise<LibraryWrite[]> {
  const insertedRows = await transaction
    .insertInto('appliedWrites')
    .values(writes.map(({id}) => ({userId, id, appliedAt})))
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  const newIds = new Set(insertedRows.map(row => row.id));
  return writes.filter(write => newIds.has(write.id));
}

/** Applies a device's queued writes, each at most once, and returns those it cannot apply. */
export async function applyDeviceWrites(
  {db, clock}: ServerContext,
  userId: string,
  writes: PushRequest['writes'],
): Promise<Rejection[]> {
  const now = clock.now();
  const requestedIds = writes.flatMap(write => ('type' in write ? write.titleId : []));
  const currentIds = await resolveTitleIds(db, requestedIds);

  const acceptedWrites: LibraryWrite[] = [];
  const rejections: Rejection[] = [];
  for (const write of writes) {
    // The request schema reduces an invalid write to its id.
    if (!('type' in write)) {
      rejections.push({id: write.id, code: 'invalid'});
      continue;
    }
    const titleId = currentIds.get(write.titleId);
    if (titleId) {
      acceptedWrites.push({...write, titleId, at: Math.min(write.at, now.getTime())});
    } else {
      rejections.push({id: write.id, code: 'unknown_title'});
    }
  }

  if (acceptedWrites.length > 0) {
    await db.transaction().execute(async transaction => {
      const newWrites = await claimNewWrites(transaction, userId, acceptedWrites, now);
      await applyLibraryChanges(transaction, userId, newWrites);
    });
  }
  return rejections;
}

export async function deleteOldWriteIds({db, clock}: ServerContext): Promise<void> {
  await db
    .deleteFrom('appliedWrites')
    .where('appliedAt', '<', subDays(clock.now(), WRITE_ID_RETENTION_DAYS))
    .execute();
}

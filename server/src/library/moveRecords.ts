import {splitIntoChanges} from '@foyer/core/library/merge';
import {sql} from 'kysely';
import type {Database} from '../database/connection';
import {applyLibraryChanges, lockLibrary} from './applyChanges';
import {findRecords} from './recordQueries';
import {RECORD_TABLES} from './tables';

/** Merges every user's records of the title `fromId` into those of `toId`, field by field. */
export async function moveRecords(
  transaction: Database,
  fromId: string,
  toId: string,
): Promise<void> {
  // Locking in user id order prevents a deadlock between two merges.
  const {rows: owners} = await sql<{userId: string}>`
    select user_id from track_states where title_id = ${fromId}
    union select user_id from diary_entries where title_id = ${fromId}
    union select user_id from episode_watches where title_id = ${fromId}
    order by user_id
  `.execute(transaction);

  for (const {userId} of owners) {
    await lockLibrary(transaction, userId);
    const records = await findRecords(transaction, userId, sql`title_id = ${fromId}`);
    const changes = records.flatMap(record => splitIntoChanges({...record, titleId: toId}));
    await applyLibraryChanges(transaction, userId, changes);
    for (const table of RECORD_TABLES) {
      await transaction
        .deleteFrom(table)
        .where('userId', '=', userId)
        .where('titleId', '=', fromId)
        .execute();
    }
  }
}

import type {PendingImport, UnmatchedRow} from '@foyer/core/imports/report';
import {addHours} from 'date-fns/addHours';
import {subDays} from 'date-fns/subDays';
import {sql} from 'kysely';
import {z} from 'zod';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import type {JobDefinition} from '../feature';
import {enqueueJob} from '../jobs/queue';
import {lockLibrary} from '../library/applyChanges';
import {fetchTitlesInBackground} from '../sources/onDemand';
import {applyRows} from './applyRows';
import {createUnmatchedRow, matchRows} from './matching';
import type {PendingImportRow} from './tables';

/** Each run fetches this many titles and then queues the next, so it never holds a worker long. */
const BATCH_SIZE = 25;
/** A row whose providers stay unavailable for this long is reported as unmatched. */
const MAX_PENDING_DAYS = 14;

const payloadSchema = z.object({userId: z.string(), afterId: z.string()});
type Payload = z.infer<typeof payloadSchema>;

export const finishImportJob: JobDefinition = {
  name: 'finishImport',
  run: (context, payload) => finishImport(context, payloadSchema.parse(payload)),
};

function enqueueFinishImport(db: Database, payload: Payload, runAt?: Date): Promise<void> {
  const {name} = finishImportJob;
  // Account deletion removes the jobs whose key contains the user's id.
  const key = `${name}:${payload.userId}:${payload.afterId}`;
  return enqueueJob(db, name, payload, {key, runAt});
}

/** Stores `rows` for the job, and discards the unmatched rows that earlier jobs reported. */
export async function queuePendingRows(
  transaction: Database,
  userId: string,
  rows: UnmatchedRow[],
  now: Date,
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  await transaction
    .deleteFrom('pendingImportRows')
    .where('userId', '=', userId)
    .where('unmatchedReason', 'is not', null)
    .execute();
  const importRows = rows.map(({reason, message, ...row}) => row);
  await sql`
    insert into pending_import_rows (user_id, imdb_id, row_hash, import_row, created_at)
    select ${userId}, import_row ->> 'imdbId', md5(import_row::text), import_row, ${now}
    from jsonb_array_elements(${JSON.stringify(importRows)}) as import_row
    on conflict do nothing
  `.execute(transaction);
  await enqueueFinishImport(transaction, {userId, afterId: ''});
}

async function findPendingIds(db: Database, {userId, afterId}: Payload): Promise<string[]> {
  const rows = await db
    .selectFrom('pendingImportRows')
    .select('imdbId')
    .distinct()
    .where('userId', '=', userId)
    .where('imdbId', '>', afterId)
    .where('unmatchedReason', 'is', null)
    .orderBy('imdbId')
    .limit(BATCH_SIZE)
    .execute();
  return rows.map(row => row.imdbId);
}

async function importBatch(
  context: ServerContext,
  userId: string,
  imdbIds: string[],
): Promise<void> {
  const {unavailableIds} = await fetchTitlesInBackground(context, imdbIds);
  const now = context.clock.now();
  await context.db.transaction().execute(async transaction => {
    // Without the lock, a row that a concurrent import queues could be deleted below unapplied.
    await lockLibrary(transaction, userId);
    const pendingRows = await transaction
      .selectFrom('pendingImportRows')
      .select('importRow')
      .where('userId', '=', userId)
      .where('imdbId', 'in', imdbIds)
      .execute();
    const {matched, unmatched} = await matchRows(
      transaction,
      pendingRows.map(row => row.importRow),
    );
    if (matched.length > 0) {
      await applyRows(transaction, userId, matched, now);
      await transaction
        .deleteFrom('pendingImportRows')
        .where('userId', '=', userId)
        .where('imdbId', 'in', [...new Set(matched.flatMap(row => row.imdbId ?? []))])
        .execute();
    }
    for (const imdbId of imdbIds) {
      const unmatchedReason = unmatched.find(row => row.imdbId === imdbId)?.reason;
      if (unmatchedReason) {
        await transaction
          .updateTable('pendingImportRows')
          .set({unmatchedReason})
          .where(eb => eb.and({userId, imdbId}))
          .$if(unavailableIds.includes(imdbId), query =>
            query.where('createdAt', '<', subDays(now, MAX_PENDING_DAYS)),
          )
          .execute();
      }
    }
  });
}

async function finishImport(context: ServerContext, payload: Payload): Promise<void> {
  const {db, clock} = context;
  const {userId} = payload;
  const imdbIds = await findPendingIds(db, payload);
  const lastId = imdbIds.at(-1);
  if (lastId) {
    await importBatch(context, userId, imdbIds);
    await enqueueFinishImport(db, {userId, afterId: lastId});
    return;
  }
  const retryPayload = {userId, afterId: ''};
  if ((await findPendingIds(db, retryPayload)).length > 0) {
    await enqueueFinishImport(db, retryPayload, addHours(clock.now(), 1));
  }
}

function findPendingRows(
  db: Database,
  userId: string,
): Promise<Omit<PendingImportRow, 'rowHash'>[]> {
  return db
    .selectFrom('pendingImportRows')
    .select(['userId', 'imdbId', 'importRow', 'unmatchedReason', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('imdbId')
    .execute();
}

export async function getPendingImport(db: Database, userId: string): Promise<PendingImport> {
  const rows = await findPendingRows(db, userId);
  const unmatched = rows.flatMap(({importRow, unmatchedReason}) =>
    unmatchedReason ? [createUnmatchedRow(importRow, unmatchedReason)] : [],
  );
  return {pendingRowCount: rows.length - unmatched.length, unmatched};
}

export async function exportPendingRows(
  db: Database,
  userId: string,
): Promise<Record<string, object[]>> {
  return {pendingImportRows: await findPendingRows(db, userId)};
}

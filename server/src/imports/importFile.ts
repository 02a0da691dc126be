import {shiftDay, toUtcDay} from '@foyer/core/dates';
import type {
  ImportOptions,
  ImportReport,
  ImportRow,
  UnmatchedRow,
} from '@foyer/core/imports/report';
import type {User} from '../accounts/tables';
import type {ServerContext} from '../context';
import {retryOnConflict} from '../database/conflicts';
import {isAnyProviderEnabled} from '../sources/onDemand';
import {applyRows, previewRows} from './applyRows';
import type {ImportFile} from './archive';
import {matchRows} from './matching';
import {queuePendingRows} from './pendingRows';
import {readImportFile} from './readFile';

type RowsOutcome = Pick<
  ImportReport,
  'added' | 'skippedRowCount' | 'ignoredNoteCount' | 'pendingRowCount' | 'example' | 'unmatched'
>;

async function importRows(
  context: ServerContext,
  userId: string,
  rows: ImportRow[],
  preview: boolean,
): Promise<RowsOutcome> {
  const {db, clock} = context;
  const {matched, unmatched} = await matchRows(db, rows);
  const canFetchTitle = (row: UnmatchedRow): boolean =>
    row.reason === 'not_found' && row.imdbId !== undefined && isAnyProviderEnabled(context);
  const pendingRows = unmatched.filter(canFetchTitle);

  const {added, skippedRowCount, ignoredNoteCount} = preview
    ? await previewRows(db, userId, matched, clock.now())
    : await db.transaction().execute(async transaction => {
        const plan = await applyRows(transaction, userId, matched, clock.now());
        await queuePendingRows(transaction, userId, pendingRows, clock.now());
        return plan;
      });

  return {
    added,
    skippedRowCount,
    ignoredNoteCount,
    pendingRowCount: pendingRows.length,
    example: matched.find(row => row.rating) ?? matched.find(row => row.watchedOn),
    unmatched: unmatched.filter(row => !canFetchTitle(row)),
  };
}

/** Imports `upload` in one transaction. With `preview`, returns the same report and writes nothing. */
export async function importFile(
  context: ServerContext,
  user: User,
  upload: ImportFile,
  {preview, ...chosenOptions}: ImportOptions & {preview: boolean},
): Promise<ImportReport> {
  // East of UTC, today can be the next UTC day.
  const calendar = {timeZone: user.timeZone, latestDay: shiftDay(toUtcDay(context.clock.now()), 1)};
  const {rows, invalidRows, ...fileFacts} = readImportFile(upload, chosenOptions, calendar);
  const outcome = await retryOnConflict(() => importRows(context, user.id, rows, preview));
  return {
    ...fileFacts,
    ...outcome,
    rowCount: rows.length + invalidRows.length,
    unmatched: [...invalidRows, ...outcome.unmatched],
  };
}

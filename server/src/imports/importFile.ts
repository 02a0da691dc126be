import {shiftDay, toUtcDay} from '@foyer/core/dates';
import type {ImportOptions, ImportReport, UnmatchedRow} from '@foyer/core/imports/report';
import type {User} from '../accounts/tables';
import type {ServerContext} from '../context';
import {isAnyProviderEnabled} from '../sources/onDemand';
import {applyRows, previewRows} from './applyRows';
import type {ImportFile} from './archive';
import {matchRows} from './matching';
import {queuePendingRows} from './pendingRows';
import {readImportFile} from './readFile';

/** Imports `upload` in one transaction. With `preview`, returns the same report and writes nothing. */
export async function importFile(
  context: ServerContext,
  user: User,
  upload: ImportFile,
  {preview, ...chosenOptions}: ImportOptions & {preview: boolean},
): Promise<ImportReport> {
  const {db, clock} = context;
  // East of UTC, today can be the next UTC day.
  const calendar = {timeZone: user.timeZone, latestDay: shiftDay(toUtcDay(clock.now()), 1)};
  const {rows, invalidRows, ...fileFacts} = readImportFile(upload, chosenOptions, calendar);
  const {matched, unmatched} = await matchRows(db, rows);

  const canFetchTitle = (row: UnmatchedRow): boolean =>
    row.reason === 'not_found' && row.imdbId !== undefined && isAnyProviderEnabled(context);
  const pendingRows = unmatched.filter(canFetchTitle);

  const {added, skippedRowCount} = preview
    ? await previewRows(db, user.id, matched, clock.now())
    : await db.transaction().execute(async transaction => {
        const plan = await applyRows(transaction, user.id, matched, clock.now());
        await queuePendingRows(transaction, user.id, pendingRows, clock.now());
        return plan;
      });

  return {
    ...fileFacts,
    rowCount: rows.length + invalidRows.length,
    added,
    skippedRowCount,
    pendingRowCount: pendingRows.length,
    example: matched.find(row => row.rating) ?? matched.find(row => row.watchedOn),
    unmatched: [...invalidRows, ...unmatched.filter(row => !canFetchTitle(row))],
  };
}

import type {ImportFormat, ImportOptions} from '@foyer/core/imports/report';
import {type ImportFile, isArchive, unpackArchive} from './archive';
import {assertRowCount, parseCsvTable} from './csvTable';
import {createUnreadableError} from './errors';
import {type ParsedRows, readTable, type UserCalendar} from './readTable';

interface ParsedFile extends ParsedRows {
  format: ImportFormat;
  ignoredFiles: string[];
  ignoredColumns: string[];
}

/** Reads an uploaded CSV or ZIP into rows. The content decides the format, never the media type. */
export function readImportFile(
  upload: ImportFile,
  chosenOptions: ImportOptions,
  calendar: UserCalendar,
): ParsedFile {
  const {files, unreadPaths} = isArchive(upload)
    ? unpackArchive(upload)
    : {files: [upload], unreadPaths: []};
  const tables = files
    .flatMap(file => parseCsvTable(file) ?? [])
    .filter(table => table.records.length > 0);
  if (!tables[0]) {
    throw createUnreadableError('This file has no rows to import.');
  }
  assertRowCount(tables.reduce((rowCount, table) => rowCount + table.records.length, 0));

  // In an export of several files, each member's path says what it lists.
  const isSingleFile = files.length === 1;
  const options = isSingleFile ? chosenOptions : {...chosenOptions, listType: undefined};
  const results = tables.map(table => readTable(table, options, calendar));
  const usedOptions = results.map(result => result.options);
  const {format, unknownHeaders} = tables[0];
  // Apart from lists, the other members of these exports hold no library data.
  const isKnownExport = format.name === 'letterboxd' || format.name === 'foyer';
  return {
    format: format.name,
    ignoredFiles: unreadPaths.filter(path => !isKnownExport || path.startsWith('lists/')),
    ignoredColumns: format.name === 'generic' ? unknownHeaders : [],
    options: {
      ratingScale: usedOptions.find(used => used.ratingScale)?.ratingScale,
      dateOrder: usedOptions.find(used => used.dateOrder)?.dateOrder,
      listType: isSingleFile ? usedOptions[0]?.listType : undefined,
    },
    rows: results.flatMap(result => result.rows),
    invalidRows: results.flatMap(result => result.invalidRows),
  };
}

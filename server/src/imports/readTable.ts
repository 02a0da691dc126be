import type {Day} from '@foyer/core/dates';
import {
  type ImportOptions,
  type ImportRow,
  LIST_TYPES,
  type ListType,
  type UnmatchedRow,
} from '@foyer/core/imports/report';
import {inferRatingScale} from './cells';
import type {CsvTable} from './csvTable';
import {parseDateCells, resolveDateOrder} from './dateCells';
import {createQuestionError} from './errors';
import {type Column, hasAnyHeader} from './formats';
import {readRow} from './readRow';

/** A file with none of these columns only lists titles. */
const TRACKING_COLUMNS: Column[] = [
  'rating',
  'watchedOn',
  'watched',
  'watchlist',
  'favorite',
  'following',
];

const LIST_FILE_NAMES: Record<ListType, RegExp> = {
  watchlist: /watch.?list/i,
  watched: /(?<!un|not.?)watched/i,
  favorites: /(?<!dis)likes|favou?rites/i,
};

export interface UserCalendar {
  timeZone: string;
  /** The last day that a viewing may have. */
  latestDay: Day;
}

export interface ParsedRows {
  options: ImportOptions;
  rows: ImportRow[];
  invalidRows: UnmatchedRow[];
}

/** Returns what the file lists, or undefined when its columns say that row by row. */
function resolveListType(table: CsvTable, chosenType: ListType | undefined): ListType | undefined {
  if (hasAnyHeader(table.headers, table.format.watchlistMarkers)) {
    return chosenType ?? 'watchlist';
  }
  if (TRACKING_COLUMNS.some(column => table.columns.has(column))) {
    return undefined;
  }
  const namedTypes = LIST_TYPES.filter(type => LIST_FILE_NAMES[type].test(table.fileName));
  if (!chosenType && namedTypes.length !== 1) {
    throw createQuestionError(
      'listType',
      'Is this file your watchlist, titles you’ve watched, or your favorites?',
    );
  }
  return chosenType ?? namedTypes[0];
}

/** Reads every record of `table`. Throws a question when the file needs an option that is absent. */
export function readTable(
  table: CsvTable,
  chosen: ImportOptions,
  {timeZone, latestDay}: UserCalendar,
): ParsedRows {
  const listDistinctCells = (column: Column): string[] => [
    ...new Set(table.records.flatMap(record => record.cells[column] ?? [])),
  ];
  const ratingCells = listDistinctCells('rating');
  const dateReadings = parseDateCells(listDistinctCells('watchedOn'), timeZone);
  const ratingScale =
    chosen.ratingScale ?? table.format.ratingScale ?? inferRatingScale(ratingCells);
  const options = {
    listType: resolveListType(table, chosen.listType),
    dateOrder: resolveDateOrder(dateReadings, chosen.dateOrder),
    ratingScale: ratingCells.length > 0 ? ratingScale : undefined,
  };

  const context = {table, options, dateReadings, latestDay};
  const allRows = table.records.map(record => readRow(record, context));
  return {
    options,
    rows: allRows.filter(row => !('reason' in row)),
    invalidRows: allRows.filter(row => 'reason' in row),
  };
}

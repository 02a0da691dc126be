import type {Day} from '@foyer/core/dates';
import {
  type ImportOptions,
  type ImportRow,
  LIST_TYPES,
  type ListType,
  type UnmatchedRow,
} from '@foyer/core/imports/report';
import {viewingSchema} from '@foyer/core/library/records';
import {
  createCellError,
  hasValue,
  inferRatingScale,
  parseBoolean,
  parseEpisode,
  parseImdbId,
  parseKind,
  parseNote,
  parseRating,
  parseYear,
} from './cells';
import type {CsvRecord, CsvTable} from './csvTable';
import {type DateReadings, parseDateCell, resolveDateOrder} from './dateCells';
import {CellError, createQuestionError} from './errors';
import {type Column, hasAnyHeader, normalizeHeader} from './formats';

const MAX_NAME_LENGTH = 500;
/** Trakt and Simkl write the Unix epoch for a viewing whose date is unknown. */
const UNKNOWN_DAYS = ['1969-12-31', '1970-01-01'];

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

/** Simkl's Watchlist column holds one of these statuses instead of yes or no. */
const SIMKL_STATUSES = new Map<string, Partial<ImportRow>>([
  ['completed', {isWatched: true}],
  ['plantowatch', {onWatchlist: true}],
  ['watching', {following: true}],
  ['hold', {}],
  ['onhold', {}],
  ['dropped', {}],
  ['notinteresting', {}],
]);

export interface UserCalendar {
  timeZone: string;
  /** The last day that a viewing may have. */
  latestDay: Day;
}

interface TableContext {
  table: CsvTable;
  options: ImportOptions;
  dateReadings: Map<string, DateReadings>;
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

function readViewingDay(cell: string | undefined, context: TableContext): Day | undefined {
  if (!hasValue(cell)) {
    return undefined;
  }
  const {dayFirst, monthFirst} = context.dateReadings.get(cell) ?? {};
  const day =
    context.options.dateOrder === 'monthFirst'
      ? (monthFirst ?? dayFirst)
      : (dayFirst ?? monthFirst);
  if (!day || !viewingSchema.shape.watchedOn.safeParse(day).success) {
    throw createCellError('date', cell, 'should be a day such as 2024-03-31');
  }
  if (day > context.latestDay) {
    throw createCellError('date', cell, 'is in the future');
  }
  return UNKNOWN_DAYS.includes(day) ? undefined : day;
}

/** Reads whether the title is watched, on the watchlist, a favorite or followed. */
function readTracking({cells}: CsvRecord, context: TableContext): Partial<ImportRow> {
  const {format, columns} = context.table;
  const {listType} = context.options;
  const watchedOn = readViewingDay(cells.watchedOn, context);
  const status = SIMKL_STATUSES.get(normalizeHeader(cells.watchlist ?? ''));
  if (status) {
    // Simkl also dates rows that are not viewings.
    return status.isWatched ? {...status, watchedOn} : status;
  }
  const isViewingFile =
    listType === 'watched' || (columns.has('watchedOn') && format.hasUndatedViewings);
  return {
    watchedOn,
    isWatched: watchedOn !== undefined || isViewingFile || parseBoolean(cells.watched, 'Watched'),
    isDiaryExport: format.name === 'foyer' && columns.has('watchedOn'),
    onWatchlist: listType === 'watchlist' || parseBoolean(cells.watchlist, 'Watchlist'),
    favorite: listType === 'favorites' || parseBoolean(cells.favorite, 'Favorite'),
    following: parseBoolean(cells.following, 'Following'),
  };
}

function readRow(record: CsvRecord, context: TableContext): ImportRow | UnmatchedRow {
  const {cells, rowNumber} = record;
  const name = cells.name?.slice(0, MAX_NAME_LENGTH) ?? '';
  // Fields are set one by one, so an invalid row is reported with those that were readable.
  const row: ImportRow = {file: context.table.fileName, rowNumber, name};
  try {
    if (record.hasExtraCells) {
      throw new CellError(
        'The row has more cells than the header. Put quotes around text with commas.',
      );
    }
    row.imdbId = parseImdbId(cells.imdbId);
    if (!row.imdbId && !name) {
      throw new CellError('The row has no title or IMDb ID.');
    }
    if (name.length === MAX_NAME_LENGTH) {
      throw createCellError('title', name, 'is too long');
    }
    row.year = parseYear(cells.year);
    row.kind = hasValue(cells.season) ? 'episode' : parseKind(cells.kind);
    Object.assign(row, readTracking(record, context));
    row.rating = parseRating(cells.rating, context.options.ratingScale);
    row.note = parseNote(cells.note);
    row.lastEpisode = parseEpisode(cells.lastEpisode);
    if (row.isWatched && hasValue(cells.season) && hasValue(cells.episode)) {
      row.episode = parseEpisode(`S${cells.season}E${cells.episode}`);
    }
    return row;
  } catch (error) {
    if (error instanceof CellError) {
      return {...row, reason: 'invalid_value', message: error.message};
    }
    throw error;
  }
}

/** Reads every record of `table`. Throws a question when the file needs an option that is absent. */
export function readRows(
  table: CsvTable,
  chosen: ImportOptions,
  {timeZone, latestDay}: UserCalendar,
): ParsedRows {
  const listDistinctCells = (column: Column): string[] =>
    [...new Set(table.records.map(record => record.cells[column]))].filter(hasValue);
  const ratingCells = listDistinctCells('rating');
  const dateReadings = new Map(
    listDistinctCells('watchedOn').map(cell => [cell, parseDateCell(cell, timeZone)]),
  );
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

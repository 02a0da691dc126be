import type {Day} from '@foyer/core/dates';
import type {ImportOptions, ImportRow, UnmatchedRow} from '@foyer/core/imports/report';
import {viewingSchema} from '@foyer/core/library/records';
import {
  createCellError,
  parseBoolean,
  parseEpisode,
  parseImdbId,
  parseKind,
  parseNote,
  parseRating,
  parseText,
  parseYear,
} from './cells';
import type {CsvRecord, CsvTable} from './csvTable';
import type {DateReadings} from './dateCells';
import {CellError} from './errors';
import {type Column, normalizeHeader} from './formats';

const MAX_NAME_LENGTH = 500;
/** Trakt and Simkl write the Unix epoch for a viewing whose date is unknown. */
const UNKNOWN_DAYS = ['1969-12-31', '1970-01-01'];
/** Simkl's Watchlist column holds one of these statuses instead of yes or no. */
const SIMKL_STATUSES = [
  'completed',
  'plantowatch',
  'watching',
  'hold',
  'onhold',
  'dropped',
  'notinteresting',
];

interface TableContext {
  table: CsvTable;
  options: ImportOptions;
  dateReadings: Map<string, DateReadings>;
  latestDay: Day;
}

/** Parses a column's cell. Returns undefined when the cell is blank or invalid. */
type CellReader = <Value>(column: Column, parseCell: (cell: string) => Value) => Value | undefined;

function parseViewingDay(cell: string, context: TableContext): Day | undefined {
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
function readTracking(
  {cells}: CsvRecord,
  readCell: CellReader,
  context: TableContext,
): Partial<ImportRow> {
  const {format, columns} = context.table;
  const {listType} = context.options;
  const watchedOn = readCell('watchedOn', cell => parseViewingDay(cell, context));
  const status = normalizeHeader(cells.watchlist ?? '');
  if (SIMKL_STATUSES.includes(status)) {
    const isWatched = status === 'completed';
    return {
      isWatched,
      // Simkl also dates rows that are not viewings.
      watchedOn: isWatched ? watchedOn : undefined,
      onWatchlist: status === 'plantowatch',
      following: status === 'watching' && cells.lastEpisode !== undefined,
    };
  }
  const readFlag = (column: Column): boolean | undefined =>
    readCell(column, cell => parseBoolean(cell, column));
  const isViewingFile =
    listType === 'watched' || (columns.has('watchedOn') && format.hasUndatedViewings);
  return {
    watchedOn,
    isWatched: cells.watchedOn !== undefined || isViewingFile || readFlag('watched'),
    isDiaryExport: format.name === 'foyer' && columns.has('watchedOn'),
    onWatchlist: listType === 'watchlist' || readFlag('watchlist'),
    favorite: listType === 'favorites' || readFlag('favorite'),
    following: readFlag('following'),
  };
}

/** Reads one record. An invalid row keeps its readable fields, so it can be saved and corrected. */
export function readRow(record: CsvRecord, context: TableContext): ImportRow | UnmatchedRow {
  const {cells, rowNumber} = record;
  const problems: string[] = [];
  if (record.hasExtraCells) {
    problems.push('The row has more cells than the header. Put quotes around text with commas.');
  }
  if (!cells.imdbId && !cells.name) {
    problems.push('The row has no title or IMDb ID.');
  }

  const readCell: CellReader = (column, parseCell) => {
    try {
      const cell = cells[column];
      return cell === undefined ? undefined : parseCell(cell);
    } catch (error) {
      if (!(error instanceof CellError)) {
        throw error;
      }
      problems.push(error.message);
      return undefined;
    }
  };

  const row: ImportRow = {
    file: context.table.fileName,
    rowNumber,
    imdbId: readCell('imdbId', parseImdbId),
    name: readCell('name', cell => parseText(cell, 'title', MAX_NAME_LENGTH)) ?? '',
    year: readCell('year', parseYear),
    kind: cells.season ? 'episode' : readCell('kind', parseKind),
    rating: readCell('rating', cell => parseRating(cell, context.options.ratingScale)),
    note: readCell('note', parseNote),
    lastEpisode: readCell('lastEpisode', parseEpisode),
    ...readTracking(record, readCell, context),
  };
  if (row.isWatched && cells.season) {
    row.episode = readCell('episode', number => parseEpisode(`S${cells.season}E${number}`));
  }
  return problems.length > 0 ? {...row, reason: 'invalid_value', message: problems.join(' ')} : row;
}

import Papa from 'papaparse';
import type {ImportFile} from './archive';
import {createTooLargeError, createUnreadableError, createUnsupportedError} from './errors';
import {
  type Column,
  detectFormat,
  findColumns,
  type FormatDefinition,
  normalizeHeader,
} from './formats';

export const MAX_ROW_COUNT = 100_000;
/** Parsing stops here. The margin over MAX_ROW_COUNT allows for blank rows. */
const MAX_PARSED_ROW_COUNT = 3 * MAX_ROW_COUNT;
const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 65_536;
const MISSING_VALUE = /^(#?n\/?a|null|none|nan|[-–—?]+|\\N)$/i;
const JSON_START = /^\s*(\{\s*["}]|\[\s*[{\]])/;

export interface CsvRecord {
  rowNumber: number;
  /** The trimmed, non-blank cells of the known columns. */
  cells: Partial<Record<Column, string>>;
  /** True when an unquoted delimiter has shifted cells past the last header. */
  hasExtraCells: boolean;
}

export interface CsvTable {
  fileName: string;
  format: FormatDefinition;
  headers: string[];
  columns: Map<Column, number>;
  /** As written in the file. */
  unknownHeaders: string[];
  records: CsvRecord[];
}

interface HeaderRow extends Pick<CsvTable, 'headers' | 'columns'> {
  delimiter: string;
  rowIndex: number;
  cells: string[];
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw createTooLargeError(`${MAX_ROW_COUNT.toLocaleString('en')} rows`);
  }
}

/** Returns the row and delimiter that yield the most known columns; the earliest wins a tie. */
function findHeaderRow(text: string): HeaderRow {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap(delimiter => {
    const {data} = Papa.parse<string[]>(start, {delimiter, preview: HEADER_SEARCH_ROW_COUNT});
    return data.map((row, rowIndex) => {
      const headers = row.map(normalizeHeader);
      return {delimiter, rowIndex, cells: row, headers, columns: findColumns(headers)};
    });
  });
  return candidates.reduce((best, next) => (next.columns.size > best.columns.size ? next : best));
}

function assertUsableColumns({headers, columns}: HeaderRow, fileName: string): void {
  if (!columns.has('imdbId') && !columns.has('name')) {
    throw createUnreadableError(
      `${fileName} has no imdbID or Title column. Use the header imdbID,Title,Year,Rating,WatchedDate,Watchlist.`,
    );
  }
  for (const index of columns.values()) {
    if (headers.filter(header => header === headers[index]).length > 1) {
      throw createUnreadableError(`${fileName} has two “${headers[index]}” columns. Remove one.`);
    }
  }
}

/** Outside free text, undoes full-width characters, placeholders such as N/A, and 2.0 for 2. */
function normalizeCell(column: Column, cell: string): string {
  if (column === 'name' || column === 'note') {
    return cell.trim();
  }
  return cell
    .normalize('NFKC')
    .trim()
    .replace(MISSING_VALUE, '')
    .replace(/^(\d+)[.,]0+$/, '$1');
}

function parseRecords(text: string, header: HeaderRow, fileName: string): CsvRecord[] {
  const {data, errors, meta} = Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    preview: MAX_PARSED_ROW_COUNT,
    // Fast mode splits the whole text before it applies `preview`.
    fastMode: false,
  });
  if (meta.truncated) {
    assertRowCount(data.length);
  }
  // After an unbalanced quote the row boundaries are unknown, so no later row can be trusted.
  const [quoteError] = errors;
  if (quoteError) {
    throw createUnreadableError(
      `Row ${(quoteError.row ?? 0) + 1} of ${fileName} has a stray or unclosed quotation mark. Correct it and try again.`,
    );
  }

  return data.flatMap((row, rowIndex) => {
    const isBlank = row.every(cell => !cell.trim());
    const isRepeatedHeader = row.every((cell, index) => cell === header.cells[index]);
    if (rowIndex <= header.rowIndex || isBlank || isRepeatedHeader) {
      return [];
    }
    const cells: CsvRecord['cells'] = {};
    for (const [column, index] of header.columns) {
      cells[column] = normalizeCell(column, row[index] ?? '') || undefined;
    }
    const hasExtraCells = row.slice(header.cells.length).some(cell => cell.trim());
    return {rowNumber: rowIndex + 1, cells, hasExtraCells};
  });
}

/** Parses a CSV file of any supported format. Returns undefined for an empty file. */
export function parseCsvTable({name, bytes}: ImportFile): CsvTable | undefined {
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n');
  if (!text.trim()) {
    return undefined;
  }
  if (text.includes('\0')) {
    throw createUnreadableError(
      `${name} isn’t UTF-8 text. Save it as “CSV UTF-8” and import that.`,
    );
  }
  if (JSON_START.test(text)) {
    throw createUnsupportedError('JSON files');
  }
  const header = findHeaderRow(text);
  const {headers, columns} = header;
  const format = detectFormat(headers);
  assertUsableColumns(header, name);
  const knownIndexes = [...columns.values()];
  const unknownHeaders = header.cells.filter(
    (cell, index) => cell.trim() && !knownIndexes.includes(index),
  );
  const records = parseRecords(text, header, name);
  return {fileName: name, format, headers, columns, unknownHeaders, records};
}

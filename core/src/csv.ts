import Papa from 'papaparse';

// Leading apostrophes match too, so that unescapeFormula restores every cell exactly.
const FORMULA_START = /^'*[=+\-@\t\r]/;

/**
 * Formats `rows` for spreadsheets: a byte order mark declares UTF-8, and a cell that would run as
 * a formula gets a leading apostrophe.
 */
export function formatCsv(rows: object[]): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, {escapeFormulae: FORMULA_START});
}

/** Removes the apostrophe that formatCsv adds. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

import type {z} from 'zod';
import {ApiError} from '../http/errors';

export const PAGE_SIZE = 40;
const CURSOR_SEPARATOR = '_';

/** Parses a cursor, which holds the sort key of the previous page's last row. */
export function parseCursor<SortKey>(cursor: string, sortKeySchema: z.ZodType<SortKey>): SortKey {
  const result = sortKeySchema.safeParse(cursor.split(CURSOR_SEPARATOR));
  if (!result.success) {
    throw new ApiError(400, 'invalid_request', 'Invalid cursor. Start again from the first page.');
  }
  return result.data;
}

/** Splits `rows`, read with a limit of PAGE_SIZE + 1, into a page and the next page's cursor. */
export function splitPage<Row>(
  rows: Row[],
  getSortKey: (row: Row) => (string | number)[],
): {pageRows: Row[]; nextCursor: string | null} {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    pageRows: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow ? getSortKey(lastRow).join(CURSOR_SEPARATOR) : null,
  };
}

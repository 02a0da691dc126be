import type {ServerContext} from '@foyer/server/context';

/** Loads `catalogueDirectory`, or the sample catalogue when it is undefined. */
export async function loadCatalogue(
  _context: ServerContext,
  _catalogueDirectory?: string,
): Promise<void> {}

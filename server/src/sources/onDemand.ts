import type {ExternalSource} from '@foyer/core/catalogue/ids';
import type {ServerContext} from '../context';

export interface ResolvedId {
  kind: 'title' | 'person' | 'studio';
  id: string;
}

export function isAnyProviderEnabled({settings}: ServerContext): boolean {
  return Boolean(settings.WIKIDATA_CONTACT ?? settings.SIMKL_CLIENT_ID ?? settings.OMDB_API_KEY);
}

export async function fetchMissingTitle(
  _context: ServerContext,
  _titleId: string,
  _requesterIp: string,
): Promise<void> {}

export function noteTitleOpened(_context: ServerContext, _titleId: string): void {}

export async function requestFilmography(
  _context: ServerContext,
  _entityId: string,
): Promise<boolean> {
  return false;
}

export async function resolveExternalId(
  _context: ServerContext,
  _source: ExternalSource,
  _externalId: string,
  _requesterIp: string,
): Promise<ResolvedId | undefined> {
  return undefined;
}

export async function fetchTitlesInBackground(
  _context: ServerContext,
  _titleIds: string[],
): Promise<{unavailableIds: string[]}> {
  return {unavailableIds: []};
}

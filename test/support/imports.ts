import type {AxiosInstance} from 'axios';
import {strToU8, zipSync} from 'fflate';

interface Member {
  api: AxiosInstance;
}

export const PLAIN_HEADER = 'imdbID,Title,Year,Rating,WatchedDate,Watchlist';

/** Uploads `content`, given as lines or bytes. Other `options` become query parameters. */
export function uploadFile(
  member: Member,
  content: string[] | Uint8Array,
  {name = 'import.csv', type = 'text/csv', ...params} = {},
) {
  const form = new FormData();
  const part = Array.isArray(content) ? `${content.join('\n')}\n` : content;
  form.append('file', new Blob([part], {type}), name);
  return member.api.post('/imports', form, {params});
}

export function createZip(linesByPath: Record<string, string[]>) {
  const entries = Object.entries(linesByPath).map(([path, lines]) => [
    path,
    strToU8(lines.join('\r\n')),
  ]);
  return zipSync(Object.fromEntries(entries));
}

/** Returns the member's exported library in a compact form, with titles as "Name (year)". */
export async function readLibrary(member: Member) {
  const {trackStates, diary, episodeWatches} = (await member.api.get('/export')).data;
  const formatName = row => `${row.name} (${row.year})`;
  const listNames = flag => trackStates.filter(row => row[flag]).map(formatName);
  return {
    ratings: Object.fromEntries(
      trackStates.filter(row => row.rating).map(row => [formatName(row), row.rating]),
    ),
    watchlist: listNames('onWatchlist'),
    favorites: listNames('favorite'),
    following: listNames('following'),
    diary: diary.map(row => [formatName(row), row.watchedOn, row.rating]),
    notes: diary.flatMap(row => row.note ?? []),
    episodes: episodeWatches.map(row => `${row.name} S${row.season}E${row.number}`),
  };
}

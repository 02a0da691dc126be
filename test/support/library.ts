import {randomUUID} from 'node:crypto';
import {MAX_WRITES_PER_PUSH} from '@foyer/core/library/protocol';
import type {LibraryEdit, TrackFields, Viewing} from '@foyer/core/library/records';
import type {AxiosInstance} from 'axios';

interface Member {
  api: AxiosInstance;
}

/** The server clamps this timestamp to its own clock, wherever a test has set that clock. */
const FUTURE_TIMESTAMP = Number.MAX_SAFE_INTEGER;

export function createWrite(edit: LibraryEdit, at = FUTURE_TIMESTAMP) {
  return {id: randomUUID(), at, ...edit};
}

/** Sends `edits` through the API, and throws unless the server applies all of them. */
export async function editLibrary(member: Member, edits: LibraryEdit[]) {
  for (let start = 0; start < edits.length; start += MAX_WRITES_PER_PUSH) {
    const writes = edits.slice(start, start + MAX_WRITES_PER_PUSH).map(edit => createWrite(edit));
    const {status, data} = await member.api.post('/library/writes', {since: 0, writes});
    if (status !== 200 || data.rejections.length > 0) {
      throw new Error(`Library write failed: ${status} ${JSON.stringify(data.rejections ?? data)}`);
    }
  }
}

export function trackTitle(member: Member, titleId: string, fields: Partial<TrackFields>) {
  return editLibrary(member, [{type: 'track', titleId, fields}]);
}

export function addToWatchlist(member: Member, titleId: string) {
  return trackTitle(member, titleId, {onWatchlist: true});
}

export function followSeries(member: Member, titleId: string) {
  return trackTitle(member, titleId, {following: true});
}

/** Adds a diary entry, undated by default, and returns its id. */
export async function markWatched(member: Member, titleId: string, fields: Partial<Viewing> = {}) {
  const entryId = randomUUID();
  await editLibrary(member, [
    {type: 'diary', titleId, entryId, fields: {watchedOn: null, ...fields}},
  ]);
  return entryId;
}

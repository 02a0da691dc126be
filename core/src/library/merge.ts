import type {LibraryChange, LibraryEdit, LibraryRecord, TrackState} from './records';

/** Identifies a record, or the record that an edit targets, within one user's library. */
export function getRecordKey(target: LibraryEdit | LibraryRecord): string {
  switch (target.type) {
    case 'track':
      return target.titleId;
    case 'diary':
      return `${target.titleId}/${target.entryId}`;
    case 'episode':
      return `${target.titleId}/${target.season}/${target.number}`;
  }
}

export function createTrackState(titleId: string): TrackState {
  const fields = {onWatchlist: false, favorite: false, rating: null, following: false};
  return {type: 'track', titleId, fields, stamps: {}};
}

function createRecord(change: LibraryChange): LibraryRecord {
  const {titleId} = change;
  switch (change.type) {
    case 'track':
      return createTrackState(titleId);
    case 'diary': {
      const {entryId, source = 'app'} = change;
      const fields = {watchedOn: null, rating: null, note: null, deleted: false};
      return {type: 'diary', titleId, entryId, source, fields, stamps: {}};
    }
    case 'episode': {
      const {season, number} = change;
      return {type: 'episode', titleId, season, number, fields: {watched: false}, stamps: {}};
    }
  }
}

/**
 * Merges `change` into `stored`: for each field the later timestamp wins, and `change` wins a tie.
 * Returns `stored` itself when every field of `change` loses.
 */
export function mergeChange(
  stored: LibraryRecord | undefined,
  change: LibraryChange,
): LibraryRecord {
  const record = stored ?? createRecord(change);
  const winningFields = Object.entries(change.fields).filter(
    ([name, value]) => value !== undefined && change.at >= (record.stamps[name] ?? 0),
  );
  if (winningFields.length === 0) {
    return record;
  }
  const newStamps = winningFields.map(([name]) => [name, change.at]);
  return {
    ...record,
    fields: {...record.fields, ...Object.fromEntries(winningFields)},
    stamps: {...record.stamps, ...Object.fromEntries(newStamps)},
  } as LibraryRecord;
}

/** Returns the changes, one per field that was ever set, from which `record` can be rebuilt. */
export function splitIntoChanges({fields, stamps, ...key}: LibraryRecord): LibraryChange[] {
  return Object.entries(fields).flatMap(([name, value]) => {
    const at = stamps[name];
    return at === undefined ? [] : [{...key, at, fields: {[name]: value}} as LibraryChange];
  });
}

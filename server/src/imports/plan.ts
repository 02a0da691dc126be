import {randomUUID} from 'node:crypto';
import type {EpisodeNumber, ImportCounts} from '@foyer/core/imports/report';
import {getRecordKey} from '@foyer/core/library/merge';
import type {LibraryChange, LibraryRecord, TrackFields, Viewing} from '@foyer/core/library/records';
import {groupBy, partition} from 'es-toolkit';
import type {MatchedRow} from './matching';

const TRACK_FLAGS = ['onWatchlist', 'favorite', 'following'] as const;

export interface ImportPlan {
  changes: LibraryChange[];
  added: ImportCounts;
  skippedRowCount: number;
}

type KnownViewing = Pick<Viewing, 'note'> & {entryId: string};

/** A plan, and the library as it will be once the plan's changes so far are applied. */
interface PlanState extends ImportPlan {
  now: number;
  trackFieldsByTitle: Map<string, Partial<TrackFields>>;
  viewingsByKey: Map<string, KnownViewing>;
  watchedTitleIds: Set<string>;
  isWatchedByEpisodeKey: Map<string, boolean>;
}

function getViewingKey(titleId: string, watchedOn: string | null): string {
  return `${titleId}/${watchedOn}`;
}

function createPlanState(records: LibraryRecord[], now: number): PlanState {
  const state: PlanState = {
    now,
    changes: [],
    added: {
      viewings: 0,
      undatedViewings: 0,
      notes: 0,
      ratings: 0,
      onWatchlist: 0,
      favorite: 0,
      following: 0,
      episodes: 0,
    },
    skippedRowCount: 0,
    trackFieldsByTitle: new Map(),
    viewingsByKey: new Map(),
    watchedTitleIds: new Set(),
    isWatchedByEpisodeKey: new Map(),
  };
  for (const record of records) {
    if (record.type === 'track') {
      state.trackFieldsByTitle.set(record.titleId, record.fields);
    } else if (record.type === 'episode') {
      state.isWatchedByEpisodeKey.set(getRecordKey(record), record.fields.watched);
    } else if (!record.fields.deleted) {
      const {titleId, entryId, fields} = record;
      state.viewingsByKey.set(getViewingKey(titleId, fields.watchedOn), {
        entryId,
        note: fields.note,
      });
      state.watchedTitleIds.add(titleId);
    }
  }
  return state;
}

function planTrackState(state: PlanState, row: MatchedRow): void {
  const {titleId} = row;
  const current = state.trackFieldsByTitle.get(titleId);
  const fields: Partial<TrackFields> = {};
  // Foyer exports a title's rating separately from the ratings of its viewings.
  if (row.rating && !current?.rating && !row.isDiaryExport) {
    fields.rating = row.rating;
    state.added.ratings += 1;
  }
  for (const flag of TRACK_FLAGS) {
    if (row[flag] && !current?.[flag]) {
      fields[flag] = true;
      state.added[flag] += 1;
    }
  }
  if (Object.keys(fields).length > 0) {
    state.trackFieldsByTitle.set(titleId, {...current, ...fields});
    state.changes.push({type: 'track', titleId, at: state.now, fields});
  }
}

function planViewing(state: PlanState, row: MatchedRow): void {
  const {titleId, watchedOn = null, rating = null, note = null} = row;
  const onlyMarksWatched = !watchedOn && !note && !row.isDiaryExport;
  if (!row.isWatched || (onlyMarksWatched && state.watchedTitleIds.has(titleId))) {
    return;
  }
  const key = getViewingKey(titleId, watchedOn);
  const duplicate = state.viewingsByKey.get(key);
  // Letterboxd's reviews repeat its diary rows, so a duplicate may still supply a missing note.
  if (duplicate && (duplicate.note || !note)) {
    return;
  }
  const entryId = duplicate?.entryId ?? randomUUID();
  const fields = duplicate ? {note} : {watchedOn, rating, note};
  state.changes.push({type: 'diary', titleId, entryId, source: 'import', at: state.now, fields});
  state.viewingsByKey.set(key, {entryId, note});
  state.watchedTitleIds.add(titleId);
  if (!duplicate) {
    state.added[watchedOn ? 'viewings' : 'undatedViewings'] += 1;
  }
  if (note) {
    state.added.notes += 1;
  }
}

function planEpisode(state: PlanState, row: MatchedRow, {season, number}: EpisodeNumber): void {
  const edit = {
    type: 'episode',
    titleId: row.titleId,
    season,
    number,
    fields: {watched: true},
  } as const;
  const key = getRecordKey(edit);
  const isWatched = state.isWatchedByEpisodeKey.get(key);
  if (isWatched) {
    return;
  }
  // An episode's timestamp is its watch time. Only a change to a stored record has to be later.
  const watchedAt =
    row.watchedOn && isWatched === undefined ? Date.parse(row.watchedOn) : state.now;
  state.changes.push({...edit, at: Math.max(0, Math.min(watchedAt, state.now))});
  state.isWatchedByEpisodeKey.set(key, true);
  state.added.episodes += 1;
}

function listEpisodesUpTo(episodes: EpisodeNumber[], last: EpisodeNumber): EpisodeNumber[] {
  return episodes.filter(
    ({season, number}) => season < last.season || (season === last.season && number <= last.number),
  );
}

/**
 * The first rating of a title wins, so a rating of the title itself precedes those of viewings,
 * and the latest viewing precedes earlier ones. Undated viewings come last.
 */
function sortByPriority(rows: MatchedRow[]): MatchedRow[] {
  const [viewings, otherRows] = partition(rows, row => row.isWatched === true);
  const viewingsByDay = groupBy(viewings, row => row.watchedOn ?? '');
  const daysDescending = Object.keys(viewingsByDay).sort().reverse();
  return [...otherRows, ...daysDescending.flatMap(day => viewingsByDay[day] ?? [])];
}

/** Returns the changes that add `rows` to a library of `records`, without overwriting anything. */
export function planImport(
  rows: MatchedRow[],
  records: LibraryRecord[],
  episodesByTitle: Map<string, EpisodeNumber[]>,
  now: Date,
): ImportPlan {
  const state = createPlanState(records, now.getTime());
  for (const row of sortByPriority(rows)) {
    const changeCount = state.changes.length;
    if (row.episode) {
      planEpisode(state, row, row.episode);
    } else {
      planTrackState(state, row);
      planViewing(state, row);
    }
    if (row.lastEpisode) {
      const storedEpisodes = episodesByTitle.get(row.titleId) ?? [];
      for (const episode of listEpisodesUpTo(storedEpisodes, row.lastEpisode)) {
        planEpisode(state, row, episode);
      }
    }
    if (state.changes.length === changeCount) {
      state.skippedRowCount += 1;
    }
  }
  return state;
}

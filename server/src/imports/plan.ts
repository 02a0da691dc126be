import {randomUUID} from 'node:crypto';
import type {Day} from '@foyer/core/dates';
import type {EpisodeNumber, ImportCounts} from '@foyer/core/imports/report';
import {getRecordKey} from '@foyer/core/library/merge';
import type {LibraryChange, LibraryRecord, TrackFields, Viewing} from '@foyer/core/library/records';
import {groupBy, partition} from 'es-toolkit';
import type {MatchedRow} from './matching';

const TRACK_FLAGS = ['onWatchlist', 'favorite', 'following'] as const;
/** Undated viewings differ only by their notes. The limit bounds the comparisons per row. */
const MAX_UNDATED_VIEWINGS_PER_TITLE = 100;

export interface ImportPlan {
  changes: LibraryChange[];
  added: ImportCounts;
  skippedRowCount: number;
  ignoredNoteCount: number;
}

type KnownViewing = Pick<Viewing, 'note'> & {entryId: string};

/** A plan, and the library as it will be once the plan's changes so far are applied. */
interface PlanState extends ImportPlan {
  now: number;
  trackFieldsByTitle: Map<string, Partial<TrackFields>>;
  viewingsByKey: Map<string, KnownViewing[]>;
  watchedTitleIds: Set<string>;
  isWatchedByEpisodeKey: Map<string, boolean>;
}

/** Returns the mutable list of a title's viewings on one day, or of its undated ones. */
function getViewings(
  state: PlanState,
  titleId: string,
  watchedOn: Day | null = null,
): KnownViewing[] {
  const key = `${titleId}/${watchedOn}`;
  const viewings = state.viewingsByKey.get(key) ?? [];
  state.viewingsByKey.set(key, viewings);
  return viewings;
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
    ignoredNoteCount: 0,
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
      getViewings(state, titleId, fields.watchedOn).push({entryId, note: fields.note});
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
  const viewings = getViewings(state, titleId, watchedOn);
  if (viewings.some(viewing => !note || viewing.note === note)) {
    return;
  }
  const change = {type: 'diary', titleId, source: 'import', at: state.now} as const;
  const viewingWithoutNote = viewings.find(viewing => !viewing.note);
  if (viewingWithoutNote) {
    // Letterboxd's reviews repeat its diary rows, so a duplicate may still supply a missing note.
    state.changes.push({...change, entryId: viewingWithoutNote.entryId, fields: {note}});
    viewingWithoutNote.note = note;
    state.added.notes += 1;
  } else if (viewings.length < (watchedOn ? 1 : MAX_UNDATED_VIEWINGS_PER_TITLE)) {
    const entryId = randomUUID();
    state.changes.push({...change, entryId, fields: {watchedOn, rating, note}});
    viewings.push({entryId, note});
    state.watchedTitleIds.add(titleId);
    state.added[watchedOn ? 'viewings' : 'undatedViewings'] += 1;
    state.added.notes += note ? 1 : 0;
  }
}

function hasIgnoredNote(state: PlanState, {titleId, watchedOn, note}: MatchedRow): boolean {
  return (
    note !== undefined &&
    !getViewings(state, titleId, watchedOn).some(viewing => viewing.note === note)
  );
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
    if (hasIgnoredNote(state, row)) {
      state.ignoredNoteCount += 1;
    }
  }
  return state;
}

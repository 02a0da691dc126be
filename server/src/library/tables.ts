import type {DiaryEntry, DiarySource, TrackFields} from '@foyer/core/library/records';

interface UserTitleColumns {
  userId: string;
  titleId: string;
}

interface RecordColumns extends UserTitleColumns {
  /** By field name, the time of the last change in epoch milliseconds. */
  stamps: Record<string, number>;
  /** Unique within the user's library, and raised on every change to the row. */
  revision: number;
}

export const RECORD_TABLES = ['trackStates', 'diaryEntries', 'episodeWatches'] as const;

export interface LibraryTables {
  libraryRevisions: {userId: string; revision: number};
  appliedWrites: {userId: string; id: string; appliedAt: Date};
  trackStates: RecordColumns & TrackFields;
  diaryEntries: RecordColumns & DiaryEntry['fields'] & {id: string; source: DiarySource};
  episodeWatches: RecordColumns & {season: number; number: number; watched: boolean};
  watchedTitles: UserTitleColumns;
  watchlistTitles: UserTitleColumns;
  followedTitles: UserTitleColumns;
}

import type {ImportRow} from '@foyer/core/imports/report';
import type {MatchFailure} from './matching';

export interface PendingImportRow {
  userId: string;
  imdbId: string;
  rowHash: string;
  importRow: ImportRow;
  /** Null until the providers have answered without the title. */
  unmatchedReason: MatchFailure | null;
  createdAt: Date;
}

export interface ImportsTables {
  pendingImportRows: PendingImportRow;
}

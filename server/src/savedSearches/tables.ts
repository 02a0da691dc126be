import type {NewSavedSearch} from '@foyer/core/search/savedSearches';
import type {SearchMode} from '@foyer/core/search/search';
import type {Generated, JSONColumnType} from 'kysely';

export interface SavedSearchesTables {
  savedSearches: {
    id: Generated<string>;
    userId: string;
    mode: SearchMode;
    query: string;
    label: string | null;
    filters: JSONColumnType<NewSavedSearch['filters']>;
    /** Every title that has ever matched, so that none is reported as new twice. */
    knownMatchIds: string[];
    newMatchIds: Generated<string[]>;
    createdAt: Date;
    lastRunAt: Date;
  };
}

import type {Migration} from 'kysely';
import * as rateLimits from './migrations/001-rateLimits';
import * as catalogue from './migrations/002-catalogue';
import * as accounts from './migrations/003-accounts';
import * as library from './migrations/004-library';
import * as sources from './migrations/005-sources';
import * as search from './migrations/006-search';
import * as discovery from './migrations/007-discovery';
import * as imports from './migrations/008-imports';
import * as lists from './migrations/009-lists';
import * as rounds from './migrations/010-rounds';
import * as reminders from './migrations/011-reminders';
import * as savedSearches from './migrations/012-savedSearches';

/** Applied in key order. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-rateLimits': rateLimits,
  '002-catalogue': catalogue,
  '003-accounts': accounts,
  '004-library': library,
  '005-sources': sources,
  '006-search': search,
  '007-discovery': discovery,
  '008-imports': imports,
  '009-lists': lists,
  '010-rounds': rounds,
  '011-reminders': reminders,
  '012-savedSearches': savedSearches,
};

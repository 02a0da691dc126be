import type {CatalogueTables} from '../catalogue/tables';
import type {AccountsTables} from '../accounts/tables';
import type {LibraryTables} from '../library/tables';
import type {SourcesTables} from '../sources/tables';
import type {DiscoveryTables} from '../discovery/tables';
import type {ImportsTables} from '../imports/tables';
import type {ListsTables} from '../lists/tables';
import type {RoundsTables} from '../rounds/tables';
import type {RemindersTables} from '../reminders/tables';
import type {SavedSearchesTables} from '../savedSearches/tables';
import type {RateLimitTables} from '../http/rateLimit';

export type Tables = RateLimitTables &
  CatalogueTables &
  AccountsTables &
  LibraryTables &
  SourcesTables &
  DiscoveryTables &
  ImportsTables &
  ListsTables &
  RoundsTables &
  RemindersTables &
  SavedSearchesTables;

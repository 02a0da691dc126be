import type {Provider} from '@foyer/core/catalogue/titlePage';
import type {Day} from '@foyer/core/dates';

/** Wikidata's query service has limits of its own. */
export type Endpoint = Provider | 'sparql';

/** One endpoint's usage by all server processes. */
export interface Budget {
  endpoint: Endpoint;
  nextRequestAt: Date;
  pausedUntil: Date;
  /** One expiry time per request in flight, so that a killed process frees its requests. */
  leases: Date[];
  /** The UTC day of `requestCount` and `missCount`. */
  quotaDay: Day;
  requestCount: number;
  /** Lookups of ids that neither the catalogue nor the provider knew. */
  missCount: number;
  /** Consecutive failed requests. */
  failureCount: number;
  lastError: string | null;
  lastErrorAt: Date | null;
}

/** A provider's queue is keyed by title id. */
export type QueueName = Provider | 'enumeration' | 'simklFeed' | 'filmography';

export interface FetchTask {
  queue: QueueName;
  key: string;
  /** The provider's own id of the title, once known. */
  remoteId: string | null;
  priority: number;
  /** The title's number of Wikipedia editions; orders tasks of equal priority. */
  sitelinkCount: number;
  /** Null when no further run is scheduled. */
  dueAt: Date | null;
  /** In the future while a process runs the task, and during the delay after a failure. */
  lockedUntil: Date;
  failureCount: number;
  fetchedAt: Date | null;
}

/** A Wikidata item that titles refer to. */
export interface WikidataLabel {
  id: string;
  /** Differs from `id` when the item was merged into another. */
  canonicalId: string;
  name: string | null;
  isNovel: boolean;
  /** True when the item's statements were read as well. */
  hasDetails: boolean;
  fetchedAt: Date;
}

export interface SourcesTables {
  providerBudgets: Budget;
  fetchTasks: FetchTask;
  wikidataLabels: WikidataLabel;
}

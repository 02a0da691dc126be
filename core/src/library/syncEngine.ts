import type {DeviceLibrary} from './deviceLibrary';
import type {QueueEntry} from './deviceStorage';
import {
  type ChangePage,
  MAX_WRITES_PER_PUSH,
  type PullRequest,
  type PushReply,
  type PushRequest,
  type TitleDetails,
} from './protocol';
import {EMPTY_PAGE} from './replica';

const TITLE_REFRESH_INTERVAL_MS = 60 * 60_000;
/** Covers catalogue transactions that were still open during the previous refresh. */
const TITLE_REFRESH_OVERLAP_MS = 10 * 60_000;

/** The subset of an axios client for /api/v1 that sync uses. It rejects on an error status. */
interface HttpClient {
  get<Body>(path: string, config: {params: object}): Promise<{data: Body}>;
  post<Body>(path: string, body: object): Promise<{data: Body}>;
}

interface SyncEngineOptions {
  library: DeviceLibrary;
  http: HttpClient;
  /** While this returns false, the engine only pulls and the queue is kept. */
  canPush(): boolean;
  /** Called at the end of a run in which the server sent any record. */
  onRecordsReceived?(): void;
  onWriteRejected?(entry: QueueEntry): void;
}

class AccountSwitchedError extends Error {}

/** Exchanges a device's queued writes for the server's changes, one request at a time. */
export class SyncEngine {
  private lastRun: Promise<void> = Promise.resolve();
  private scheduledRun: Promise<void> | undefined;
  private hasReceivedRecords = false;

  constructor(private readonly options: SyncEngineOptions) {}

  /** Resolves after a run that started no earlier than this call. Concurrent calls share a run. */
  syncLibrary(): Promise<void> {
    if (!this.scheduledRun) {
      const startRun = (): Promise<void> => {
        this.scheduledRun = undefined;
        return this.runSync();
      };
      this.scheduledRun = this.lastRun.then(startRun, startRun);
      this.lastRun = this.scheduledRun;
    }
    return this.scheduledRun;
  }

  private async runSync(): Promise<void> {
    const {library, onRecordsReceived} = this.options;
    if (library.accountId === null) {
      return;
    }
    this.hasReceivedRecords = false;
    try {
      // Writes cannot be sent before a reply has corrected their timestamps.
      if (library.clock.offsetMs === undefined || !this.hasWritesToPush()) {
        await this.pullChanges();
      }
      while (this.hasWritesToPush()) {
        await this.pushBatch();
      }
      await this.refreshTitles();
    } catch (error) {
      if (!(error instanceof AccountSwitchedError)) {
        throw error;
      }
    } finally {
      if (this.hasReceivedRecords) {
        onRecordsReceived?.();
      }
    }
  }

  private hasWritesToPush(): boolean {
    return this.options.canPush() && this.options.library.view.unsentEntries.length > 0;
  }

  private async pullChanges(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      const params = this.createPullRequest();
      const page = await this.readReply(
        this.options.http.get<ChangePage>('/library/changes', {params}),
      );
      hasMore = this.receivePage(page);
    }
  }

  private async pushBatch(): Promise<void> {
    const {library, http} = this.options;
    const entries = library.view.unsentEntries.slice(0, MAX_WRITES_PER_PUSH);
    const body: PushRequest = {
      ...this.createPullRequest(),
      writes: entries.map(({write}) => write),
    };
    const {page, rejections} = await this.readReply(http.post<PushReply>('/library/writes', body));
    if (this.receivePage(page)) {
      await this.pullChanges();
    }
    // The entries stay queued until their effect is pulled, so that no screen shows the old value.
    const rejectedEntries = library.acknowledgeEntries(entries, rejections);
    rejectedEntries.forEach(entry => this.options.onWriteRejected?.(entry));
  }

  private async refreshTitles(): Promise<void> {
    const {library, http} = this.options;
    const now = library.getServerTime();
    const {titlesRefreshedAt = 0} = library.clock;
    if (now - titlesRefreshedAt < TITLE_REFRESH_INTERVAL_MS) {
      return;
    }
    const updatedSince = new Date(titlesRefreshedAt - TITLE_REFRESH_OVERLAP_MS).toISOString();
    const details = await this.readReply(
      http.get<TitleDetails>('/library/titles', {params: {updatedSince}}),
    );
    if (details.cards.length > 0) {
      const {revision} = library.replica;
      library.applyPage({...EMPTY_PAGE, ...details, since: revision, revision});
    }
    library.updateClock({titlesRefreshedAt: now});
  }

  /** Returns true when there are more pages to pull. */
  private receivePage({hasMore, serverTime, ...page}: ChangePage): boolean {
    const {library} = this.options;
    library.setServerTime(serverTime);
    if (page.revision < page.since) {
      // The server was restored from a backup, so the device's revision is no longer valid.
      library.applyPage(EMPTY_PAGE);
      return true;
    }
    if (page.since === 0) {
      library.updateClock({titlesRefreshedAt: serverTime});
    }
    if (page.revision > page.since) {
      library.applyPage(page);
      this.hasReceivedRecords = true;
    }
    return hasMore;
  }

  private createPullRequest(): PullRequest {
    const {accountId, replica} = this.options.library;
    return {accountId: accountId ?? undefined, since: replica.revision};
  }

  /** Returns the body of `reply`, or ends the run if the account changed during the request. */
  private async readReply<Body>(reply: Promise<{data: Body}>): Promise<Body> {
    const {replica} = this.options.library;
    const {data} = await reply;
    if (replica !== this.options.library.replica) {
      throw new AccountSwitchedError();
    }
    return data;
  }
}

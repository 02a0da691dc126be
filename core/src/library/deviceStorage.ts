import type {Rejection} from './protocol';
import type {PendingWrite, ReplicaPage} from './replica';

/** The prefix carries the format version. A new version must migrate the queued writes. */
const KEY_PREFIX = 'library/v1/';
const CLOCK_KEY = `${KEY_PREFIX}clock`;
const PAGE_PREFIX = `${KEY_PREFIX}page/`;
const WRITE_PREFIX = `${KEY_PREFIX}write/`;
/** At most 1.2 MB in UTF-8. Android cannot read a value over about 2 MB. */
const MAX_VALUE_LENGTH = 400_000;

/** The subset of AsyncStorage that the library uses. `setMany` must be atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface QueueEntry extends PendingWrite {
  /** Null for a guest's write. */
  accountId: string | null;
  sequence: number;
  /** Set once the server has refused the write. The entry stays until the user dismisses it. */
  rejection?: Rejection['code'];
}

export interface SyncClock {
  /** Server time minus device time. Absent until the server first replies. */
  offsetMs?: number;
  /** The server time at which the cards and schedules were last known to be current. */
  titlesRefreshedAt?: number;
}

type StoredPage = ReplicaPage & {accountId: string | null};

interface StoredLibrary {
  clock: SyncClock;
  pages: StoredPage[];
  queue: QueueEntry[];
}

/** Splits `text` into values of a readable size, keeping surrogate pairs intact. */
function splitValue(text: string): string[] {
  const parts = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_VALUE_LENGTH;
    const splitsSurrogatePair = (text.codePointAt(limit - 1) ?? 0) > 0xffff;
    const end = splitsSurrogatePair ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

const getWriteKey = (entry: QueueEntry): string => WRITE_PREFIX + entry.write.id;

/**
 * Persists a library as an append-only log of pages plus one value per queued write, so the cost
 * of a change does not depend on the library's size. Operations run in call order.
 */
export class DeviceStorage {
  private nextPageIndex = 0;
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    private readonly onError: (error: unknown) => void,
  ) {}

  async loadLibrary(): Promise<StoredLibrary> {
    await this.flushOperations();
    const keys = await this.listKeys(KEY_PREFIX);
    const values = await Promise.all(keys.map(key => this.store.getItem(key)));

    let clock: SyncClock = {};
    const queue: QueueEntry[] = [];
    const partsByPage: Record<number, string[]> = {};
    keys.forEach((key, index) => {
      const value = values[index] ?? '';
      if (key === CLOCK_KEY) {
        clock = JSON.parse(value);
      } else if (key.startsWith(WRITE_PREFIX)) {
        queue.push(JSON.parse(value));
      } else {
        const [pageIndex = 0, partIndex = 0] = key.slice(PAGE_PREFIX.length).split('/').map(Number);
        (partsByPage[pageIndex] ??= [])[partIndex] = value;
        this.nextPageIndex = Math.max(this.nextPageIndex, pageIndex + 1);
      }
    });
    return {
      clock,
      queue: queue.sort((first, second) => first.sequence - second.sequence),
      // Integer keys iterate in ascending order.
      pages: Object.values(partsByPage).map(parts => JSON.parse(parts.join(''))),
    };
  }

  /** Appends `page`. If it starts from revision 0, the earlier pages are then removed. */
  appendPage(page: StoredPage): void {
    const pageKey = PAGE_PREFIX + this.nextPageIndex++;
    this.enqueueOperation(async () => {
      const replacedKeys = page.since === 0 ? await this.listKeys(PAGE_PREFIX) : [];
      const parts = splitValue(JSON.stringify(page));
      await this.store.setMany(
        Object.fromEntries(parts.map((part, index) => [`${pageKey}/${index}`, part])),
      );
      await this.removeKeys(replacedKeys);
    });
  }

  saveClock(clock: SyncClock): void {
    this.enqueueOperation(() => this.store.setMany({[CLOCK_KEY]: JSON.stringify(clock)}));
  }

  saveEntries(entries: QueueEntry[]): void {
    const values = entries.map(entry => [getWriteKey(entry), JSON.stringify(entry)]);
    this.enqueueOperation(() => this.store.setMany(Object.fromEntries(values)));
  }

  removeEntries(entries: QueueEntry[]): void {
    this.enqueueOperation(() => this.removeKeys(entries.map(getWriteKey)));
  }

  async flushOperations(): Promise<void> {
    await this.lastOperation;
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.lastOperation = this.lastOperation.then(operation).catch(this.onError);
  }

  private async listKeys(prefix: string): Promise<string[]> {
    return (await this.store.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  // One call per key: SQLite on older Android versions binds at most 999 parameters.
  private async removeKeys(keys: string[]): Promise<void> {
    await Promise.all(keys.map(key => this.store.removeItem(key)));
  }
}

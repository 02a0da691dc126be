import type {TitleCard} from '../catalogue/titleCard';
import type {DeviceStorage, QueueEntry, SyncClock} from './deviceStorage';
import type {LibraryTitle} from './libraryTitle';
import {getRecordKey} from './merge';
import type {Rejection} from './protocol';
import type {LibraryEdit, LibraryWrite} from './records';
import {EMPTY_PAGE, LibraryReplica, type ReplicaPage} from './replica';

/** A longer page log is replaced by one snapshot at the next launch. */
export const MAX_STORED_PAGES = 200;

/** What screens read. Every change publishes a new object. */
export interface LibraryView {
  titles: ReadonlyMap<string, LibraryTitle>;
  unsentEntries: QueueEntry[];
  rejectedEntries: QueueEntry[];
}

interface DeviceLibraryOptions {
  storage: DeviceStorage;
  getDeviceTime(): number;
  createId(): string;
  onChange?(view: LibraryView): void;
}

function isWatchlistWrite(write: LibraryWrite): write is LibraryWrite & {type: 'track'} {
  return 'onWatchlist' in write.fields;
}

/** The library on a device: the current account's replica and every account's write queue. */
export class DeviceLibrary {
  accountId: string | null = null;
  clock: SyncClock = {};
  view: LibraryView = {titles: new Map(), unsentEntries: [], rejectedEntries: []};
  /** Replaced whenever the account changes. */
  replica = new LibraryReplica();

  /** By write id, in sending order. */
  private queue = new Map<string, QueueEntry>();
  private nextSequence = 0;

  constructor(private readonly options: DeviceLibraryOptions) {}

  async restoreState(accountId: string | null): Promise<void> {
    const {clock, pages, queue} = await this.options.storage.loadLibrary();
    this.accountId = accountId;
    this.clock = clock;
    this.queue = new Map(queue.map(entry => [entry.write.id, entry]));
    this.nextSequence = (queue.at(-1)?.sequence ?? 0) + 1;
    this.replica = new LibraryReplica();

    const ownPages = pages.filter(page => page.accountId === accountId);
    for (const page of ownPages) {
      // A failed append leaves a gap. The pages after it are skipped and pulled again.
      if (page.since === 0 || page.since === this.replica.revision) {
        this.replica.applyPage(page);
      }
    }
    if (pages.length > MAX_STORED_PAGES || ownPages.length < pages.length) {
      this.options.storage.appendPage({...this.replica.createSnapshot(), accountId});
    }
    if (accountId !== null) {
      this.transferGuestEntries(accountId);
    }
    this.publishView();
  }

  /**
   * A guest's writes move to the new account, and signing out (null) discards the account's writes.
   * When one account directly replaces another, the former's writes wait for its next sign-in.
   */
  switchAccount(accountId: string | null): void {
    if (accountId === this.accountId) {
      return;
    }
    if (accountId === null) {
      this.removeEntries([...this.view.unsentEntries, ...this.view.rejectedEntries]);
    } else if (this.accountId === null) {
      this.transferGuestEntries(accountId);
    }
    this.accountId = accountId;
    this.replica = new LibraryReplica();
    this.applyPage(EMPTY_PAGE);
  }

  /** Queues `edits` of the title `card` and shows them at once. */
  editTitle(card: TitleCard, edits: LibraryEdit[]): void {
    const now = this.getServerTime();
    const records = this.replica.getRecords(card.id);
    const entries = edits.map(edit => {
      const stamps = records.get(getRecordKey(edit))?.stamps ?? {};
      // An edit must win over the value that it replaces, even if the device's clock went back.
      const at = Math.max(now, ...Object.keys(edit.fields).map(name => (stamps[name] ?? 0) + 1));
      const write = {...edit, id: this.options.createId(), at};
      return {write, card, accountId: this.accountId, sequence: this.nextSequence++};
    });
    this.saveEntries(entries);
    this.publishView();
  }

  applyPage(page: ReplicaPage): void {
    this.replica.applyPage(page);
    this.options.storage.appendPage({...page, accountId: this.accountId});
    this.publishView();
  }

  /** Removes the sent entries that the server accepted, and marks and returns the others. */
  acknowledgeEntries(sentEntries: QueueEntry[], rejections: Rejection[]): QueueEntry[] {
    const codesById = new Map(rejections.map(({id, code}) => [id, code]));
    const entries = sentEntries.map(entry => ({
      ...entry,
      rejection: codesById.get(entry.write.id),
    }));
    const rejectedEntries = entries.filter(entry => entry.rejection);
    this.saveEntries(rejectedEntries);
    this.removeEntries(entries.filter(entry => !entry.rejection));
    this.publishView();
    return rejectedEntries;
  }

  dismissRejections(): void {
    this.removeEntries(this.view.rejectedEntries);
    this.publishView();
  }

  getServerTime(): number {
    return this.options.getDeviceTime() + (this.clock.offsetMs ?? 0);
  }

  setServerTime(serverTime: number): void {
    const offsetMs = serverTime - this.options.getDeviceTime();
    if (this.clock.offsetMs === undefined) {
      // Writes made before the server's first reply carry uncorrected device time.
      this.shiftTimestamps(this.view.unsentEntries, offsetMs);
      this.publishView();
    }
    this.updateClock({offsetMs});
  }

  updateClock(values: SyncClock): void {
    this.clock = {...this.clock, ...values};
    this.options.storage.saveClock(this.clock);
  }

  private transferGuestEntries(accountId: string): void {
    const guestEntries = this.listEntries(null);
    const watchlistWrites = guestEntries.map(entry => entry.write).filter(isWatchlistWrite);
    const finalValues = new Map(
      watchlistWrites.map(write => [write.titleId, write.fields.onWatchlist]),
    );
    // A title that the guest added and removed again must not leave the account's own watchlist.
    const isKept = ({write}: QueueEntry): boolean =>
      !isWatchlistWrite(write) || finalValues.get(write.titleId) === true;
    const keptEntries = guestEntries.filter(isKept);
    // The writes count from sign-in, one millisecond apart to keep their order.
    const firstStamp = this.getServerTime() - keptEntries.length;
    this.removeEntries(guestEntries.filter(entry => !isKept(entry)));
    this.saveEntries(
      keptEntries.map((entry, index) => ({
        ...entry,
        accountId,
        write: {...entry.write, at: firstStamp + index},
      })),
    );
  }

  private shiftTimestamps(entries: QueueEntry[], offsetMs: number): void {
    this.saveEntries(
      entries.map(entry => ({...entry, write: {...entry.write, at: entry.write.at + offsetMs}})),
    );
  }

  private listEntries(accountId: string | null): QueueEntry[] {
    return [...this.queue.values()].filter(entry => entry.accountId === accountId);
  }

  private saveEntries(entries: QueueEntry[]): void {
    entries.forEach(entry => this.queue.set(entry.write.id, entry));
    this.options.storage.saveEntries(entries);
  }

  private removeEntries(entries: QueueEntry[]): void {
    entries.forEach(entry => this.queue.delete(entry.write.id));
    this.options.storage.removeEntries(entries);
  }

  private publishView(): void {
    const entries = this.listEntries(this.accountId);
    const unsentEntries = entries.filter(entry => !entry.rejection);
    const rejectedEntries = entries.filter(entry => entry.rejection);
    this.replica.setPendingWrites(unsentEntries);
    this.view = {titles: this.replica.titles, unsentEntries, rejectedEntries};
    this.options.onChange?.(this.view);
  }
}

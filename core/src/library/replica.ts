import type {TitleCard} from '../catalogue/titleCard';
import {buildLibraryTitle, type LibraryTitle} from './libraryTitle';
import {getRecordKey, mergeChange} from './merge';
import type {ChangePage, ScheduledEpisode} from './protocol';
import type {LibraryRecord, LibraryWrite} from './records';

/** The part of a change page that a device stores. With `since` 0 it replaces all earlier pages. */
export type ReplicaPage = Omit<ChangePage, 'hasMore' | 'serverTime'>;

export const EMPTY_PAGE: ReplicaPage = {
  since: 0,
  revision: 0,
  records: [],
  cards: [],
  schedules: {},
  aliases: {},
};

export interface PendingWrite {
  write: LibraryWrite;
  /** Shows the title until the server sends its card. */
  card: TitleCard;
}

/** A device's copy of one library: the server's records with the pending writes merged on top. */
export class LibraryReplica {
  revision = 0;
  /** The map is updated in place; its values are immutable. */
  readonly titles = new Map<string, LibraryTitle>();

  private readonly recordsByTitle = new Map<string, Map<string, LibraryRecord>>();
  private readonly cards = new Map<string, TitleCard>();
  private readonly schedules = new Map<string, ScheduledEpisode[]>();
  private pendingByTitle: Record<string, PendingWrite[]> = {};

  applyPage(page: ReplicaPage): void {
    const removedIds =
      page.since === 0 ? [...this.recordsByTitle.keys()] : Object.keys(page.aliases);
    for (const titleId of removedIds) {
      this.recordsByTitle.delete(titleId);
      this.cards.delete(titleId);
      this.schedules.delete(titleId);
    }
    for (const record of page.records) {
      const records = this.recordsByTitle.get(record.titleId) ?? new Map();
      this.recordsByTitle.set(record.titleId, records.set(getRecordKey(record), record));
    }
    for (const card of page.cards) {
      this.cards.set(card.id, card);
    }
    for (const [titleId, schedule] of Object.entries(page.schedules)) {
      this.schedules.set(titleId, schedule);
    }
    this.revision = page.revision;
    this.rebuildTitles([...removedIds, ...page.cards.map(card => card.id)]);
  }

  setPendingWrites(pendingWrites: PendingWrite[]): void {
    const previousIds = Object.keys(this.pendingByTitle);
    this.pendingByTitle = {};
    for (const pending of pendingWrites) {
      (this.pendingByTitle[pending.write.titleId] ??= []).push(pending);
    }
    this.rebuildTitles([...previousIds, ...Object.keys(this.pendingByTitle)]);
  }

  /** Returns the title's records by key, including the effect of pending writes. */
  getRecords(titleId: string): Map<string, LibraryRecord> {
    const records = new Map(this.recordsByTitle.get(titleId));
    for (const {write} of this.pendingByTitle[titleId] ?? []) {
      const key = getRecordKey(write);
      records.set(key, mergeChange(records.get(key), write));
    }
    return records;
  }

  /** Returns one page that is equivalent to all the pages applied so far. */
  createSnapshot(): ReplicaPage {
    return {
      ...EMPTY_PAGE,
      revision: this.revision,
      records: [...this.recordsByTitle.values()].flatMap(records => [...records.values()]),
      cards: [...this.cards.values()],
      schedules: Object.fromEntries(this.schedules),
    };
  }

  private rebuildTitles(titleIds: string[]): void {
    for (const titleId of new Set(titleIds)) {
      const card = this.cards.get(titleId) ?? this.pendingByTitle[titleId]?.[0]?.card;
      if (card) {
        const records = this.getRecords(titleId).values();
        this.titles.set(titleId, buildLibraryTitle(card, records, this.schedules.get(titleId)));
      } else {
        this.titles.delete(titleId);
      }
    }
  }
}

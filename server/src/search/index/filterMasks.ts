import type {TitleFilters} from '@foyer/core/catalogue/filters';
import {hasActiveFilters} from '@foyer/core/search/filterValues';
import {sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import {buildFilterCondition, isAnyOf} from '../../catalogue/titleQueries';
import type {Database} from '../../database/connection';
import type {DocumentTable} from './documents';
import type {Mask} from './ranking';

const MAX_CACHED_MASKS = 100;
/** Past this many changed titles, a mask is discarded instead of updated. */
const MAX_STALE_IDS = 5000;

interface CachedMask {
  mask: Promise<Mask>;
  staleIds: string[];
}

/** Returns the ids of the titles that pass `filters`, among `titleIds` if given. */
export async function findPassingIds(
  db: Database,
  filters: TitleFilters,
  titleIds?: string[],
): Promise<string[]> {
  // One JSON value parses faster than a row per id.
  const {rows} = await sql<{ids: string[] | null}>`
    select json_agg(id) as ids from titles
    where ${buildFilterCondition(filters)} and ${titleIds ? isAnyOf('id', titleIds) : true}
  `.execute(db);
  return rows[0]?.ids ?? [];
}

/** Caches which titles pass a set of filters. PostgreSQL evaluates the filters. */
export class FilterMasks {
  private readonly cache = new LRUCache<string, CachedMask>({max: MAX_CACHED_MASKS});

  constructor(
    private readonly db: Database,
    private readonly titles: DocumentTable,
  ) {}

  async getMask(filters: TitleFilters): Promise<Mask | undefined> {
    if (!hasActiveFilters(filters)) {
      return undefined;
    }
    const key = JSON.stringify(filters);
    const entry = this.cache.get(key) ?? {mask: this.createMask(filters), staleIds: []};
    this.cache.set(key, entry);
    const staleIds = entry.staleIds.splice(0);
    if (staleIds.length > 0) {
      entry.mask = entry.mask.then(mask => this.updateMask(mask, filters, staleIds));
    }
    try {
      return await entry.mask;
    } catch (error) {
      this.cache.delete(key);
      throw error;
    }
  }

  invalidateTitles(titleIds: string[]): void {
    for (const [key, {staleIds}] of [...this.cache]) {
      staleIds.push(...titleIds);
      if (staleIds.length > MAX_STALE_IDS) {
        this.cache.delete(key);
      }
    }
  }

  private async createMask(filters: TitleFilters): Promise<Mask> {
    const passingIds = await findPassingIds(this.db, filters);
    const mask = new Uint8Array(this.titles.ids.length);
    this.setEntries(mask, passingIds, 1);
    return mask;
  }

  private async updateMask(
    staleMask: Mask,
    filters: TitleFilters,
    staleIds: string[],
  ): Promise<Mask> {
    const passingIds = await findPassingIds(this.db, filters, staleIds);
    const mask = new Uint8Array(this.titles.ids.length);
    mask.set(staleMask);
    this.setEntries(mask, staleIds, 0);
    this.setEntries(mask, passingIds, 1);
    return mask;
  }

  private setEntries(mask: Mask, titleIds: string[], value: 0 | 1): void {
    for (const titleId of titleIds) {
      const documentIndex = this.titles.findIndex(titleId);
      if (documentIndex !== undefined) {
        mask[documentIndex] = value;
      }
    }
  }
}

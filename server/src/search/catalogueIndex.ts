import type {Fact} from '@foyer/core/search/search';
import {chunk} from 'es-toolkit';
import {sql} from 'kysely';
import {isAnyOf} from '../catalogue/titleQueries';
import type {Database} from '../database/connection';
import {FactIndex} from './factIndex';
import {DocumentTable} from './index/documents';
import {FilterMasks, findPassingIds} from './index/filterMasks';
import {EntityNameIndex} from './names/entityNameIndex';
import {TitleNameIndex} from './names/titleNameIndex';
import {StoryIndex} from './stories/storyIndex';

const BATCH_SIZE = 500;
/** How many people and studios count as well known at start-up. */
const WELL_KNOWN_ENTITY_COUNT = 50_000;

const INDEXED_TITLE_COLUMNS = [
  'kind',
  'name',
  'otherNames',
  'year',
  'genres',
  'countries',
  'storyText',
  'awards',
  'filmingLocations',
  'settings',
  'franchiseId',
  'franchiseName',
  'franchiseOrder',
] as const;

/** An in-memory index of the listed titles and of the well-known people and studios. */
export class CatalogueIndex {
  readonly titles = new DocumentTable();
  readonly titleNames = new TitleNameIndex(this.titles);
  readonly stories = new StoryIndex(this.titles);
  readonly facts: Record<Fact, FactIndex> = {
    award: new FactIndex('award', this.titles),
    filmedIn: new FactIndex('filmedIn', this.titles),
    setIn: new FactIndex('setIn', this.titles),
    franchise: new FactIndex('franchise', this.titles),
  };
  readonly entities = {person: new EntityNameIndex(), studio: new EntityNameIndex()};
  readonly filterMasks: FilterMasks;
  private minEntityPopularity = 1;

  constructor(private readonly db: Database) {
    this.filterMasks = new FilterMasks(db, this.titles);
  }

  async loadCatalogue(): Promise<void> {
    const entities = await this.db
      .selectFrom('entities')
      .select(['id', 'popularity'])
      .orderBy('popularity', 'desc')
      .limit(WELL_KNOWN_ENTITY_COUNT)
      .execute();
    this.minEntityPopularity = Math.max(1, entities[WELL_KNOWN_ENTITY_COUNT - 1]?.popularity ?? 0);
    await this.refreshEntities(entities.map(entity => entity.id));
    await this.refreshTitles(await findPassingIds(this.db, {}));
  }

  /** Adds, updates or removes each of `titleIds` according to its current row. */
  async refreshTitles(titleIds: string[]): Promise<void> {
    const indexes = [this.titleNames, this.stories, ...Object.values(this.facts)];
    const indexedValues = sql.join(INDEXED_TITLE_COLUMNS.map(column => sql.ref(column)));
    for (const ids of chunk(titleIds, BATCH_SIZE)) {
      const titles = await this.db
        .selectFrom('titles')
        .select(['id', 'popularity', ...INDEXED_TITLE_COLUMNS])
        .select(sql<number>`hashtext(concat_ws('|', ${indexedValues}))`.as('textHash'))
        .where('isListed', '=', true)
        .where(isAnyOf('id', ids))
        .execute();
      for (const [documentIndex, title] of this.titles.replaceRows(ids, titles)) {
        indexes.forEach(index => index.addTitle(documentIndex, title));
      }
      this.filterMasks.invalidateTitles(ids);
    }
  }

  async refreshEntities(entityIds: string[]): Promise<void> {
    for (const ids of chunk(entityIds, BATCH_SIZE)) {
      const entities = await this.db
        .selectFrom('entities')
        .select(['id', 'kind', 'name', 'popularity', sql<number>`hashtext(name)`.as('textHash')])
        .where('popularity', '>=', this.minEntityPopularity)
        .where(isAnyOf('id', ids))
        .execute();
      for (const [kind, index] of Object.entries(this.entities)) {
        const rows = entities.filter(entity => entity.kind === kind);
        for (const [documentIndex, {name}] of index.documents.replaceRows(ids, rows)) {
          index.addEntity(documentIndex, name);
        }
      }
    }
  }
}

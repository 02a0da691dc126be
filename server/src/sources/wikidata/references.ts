import {subDays} from 'date-fns/subDays';
import {chunk, sortBy, uniq, uniqBy} from 'es-toolkit';
import {storeEntities} from '../../catalogue/store';
import type {EntityKind} from '../../catalogue/tables';
import {isAnyOf} from '../../catalogue/titleQueries';
import type {ServerContext} from '../../context';
import type {ProviderClient} from '../requests/client';
import type {WikidataLabel} from '../tables';
import {fetchItems, MAX_IDS_PER_REQUEST} from './api';
import {ITEMS, PROPERTIES} from './identifiers';
import {getItemIds, getItemName, type Item} from './item';
import {inferEntityKind, listEntityReferences, parseEntity} from './parseEntity';

const CACHE_LIFETIME_DAYS = 30;

export type Labels = Map<string, Pick<WikidataLabel, 'canonicalId' | 'name' | 'isNovel'>>;

/** The items that a title refers to. Of a term, only the label is needed. */
export interface References {
  personIds: string[];
  studioIds: string[];
  workIds: string[];
  termIds: string[];
}

async function readCachedLabels(
  {db, clock}: ServerContext,
  ids: string[],
): Promise<Map<string, WikidataLabel>> {
  const rows = await db
    .selectFrom('wikidataLabels')
    .selectAll()
    .where(isAnyOf('id', ids))
    .where('fetchedAt', '>', subDays(clock.now(), CACHE_LIFETIME_DAYS))
    .execute();
  return new Map(rows.map(row => [row.id, row]));
}

async function cacheLabels(
  {db, clock}: ServerContext,
  items: Map<string, Item>,
  hasDetails: boolean,
): Promise<WikidataLabel[]> {
  const rows = [...items].map(([id, item]) => ({
    id,
    canonicalId: item.id,
    name: getItemName(item) ?? null,
    isNovel: getItemIds(
      item,
      PROPERTIES.formOfWork,
      PROPERTIES.instanceOf,
      PROPERTIES.genre,
    ).includes(ITEMS.novel),
    hasDetails,
    fetchedAt: clock.now(),
  }));
  if (rows.length > 0) {
    await db
      .insertInto('wikidataLabels')
      .values(sortBy(rows, ['id']))
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(({ref}) => ({
          canonicalId: ref('excluded.canonicalId'),
          name: ref('excluded.name'),
          isNovel: ref('excluded.isNovel'),
          hasDetails: ref('excluded.hasDetails'),
          fetchedAt: ref('excluded.fetchedAt'),
        })),
      )
      .execute();
  }
  return rows;
}

/** Reads labels through the cache. With `handleDetails`, uncached items are fetched in full and passed to it. */
async function loadLabels(
  client: ProviderClient,
  ids: string[],
  handleDetails?: (items: Map<string, Item>) => Promise<void>,
): Promise<Labels> {
  const needsDetails = handleDetails !== undefined;
  const labels = await readCachedLabels(client.context, uniq(ids));
  const uncachedIds = uniq(ids).filter(id =>
    needsDetails ? !labels.get(id)?.hasDetails : !labels.has(id),
  );
  for (const batch of chunk(uncachedIds, MAX_IDS_PER_REQUEST)) {
    const items = await fetchItems(client, batch, needsDetails ? 'details' : 'labels');
    await handleDetails?.(items);
    for (const label of await cacheLabels(client.context, items, needsDetails)) {
      labels.set(label.id, label);
    }
  }
  return labels;
}

export async function storeEntityItems(
  client: ProviderClient,
  entities: {item: Item; kind: EntityKind}[],
): Promise<void> {
  const labels = await loadLabels(
    client,
    entities.flatMap(({item}) => listEntityReferences(item)),
  );
  const readings = entities.flatMap(({item, kind}) => parseEntity(item, kind, labels) ?? []);
  await storeEntities(
    client.context,
    uniqBy(readings, reading => reading.id),
  );
}

/** Stores the people and studios among `references`, and returns the labels of all of them. */
export async function resolveReferences(
  client: ProviderClient,
  references: References[],
): Promise<Labels> {
  const creditedKinds = new Map<string, EntityKind>([
    ...references.flatMap(({personIds}) => personIds.map(id => [id, 'person'] as const)),
    ...references.flatMap(({studioIds}) => studioIds.map(id => [id, 'studio'] as const)),
  ]);
  const detailedIds = [...creditedKinds.keys(), ...references.flatMap(({workIds}) => workIds)];
  const detailedLabels = await loadLabels(client, detailedIds, items =>
    storeEntityItems(
      client,
      [...items].flatMap(([id, item]) => {
        const creditedKind = creditedKinds.get(id);
        return creditedKind ? {item, kind: inferEntityKind(item) ?? creditedKind} : [];
      }),
    ),
  );
  const termLabels = await loadLabels(
    client,
    references.flatMap(({termIds}) => termIds),
  );
  return new Map([...termLabels, ...detailedLabels]);
}

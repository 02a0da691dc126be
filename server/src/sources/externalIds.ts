import {type ExternalSource, titleIdSchema} from '@foyer/core/catalogue/ids';
import {lookUpTitle} from './lookups';
import type {ProviderClient} from './requests/client';
import {fetchSimklSummary} from './simkl/adapter';
import {SIMKL_PATH_PATTERN} from './simkl/api';
import {getTitleId} from './wikidata/adapter';
import {fetchItemByArticle, fetchItems, searchItemIds} from './wikidata/api';
import {EXTERNAL_ID_PROPERTIES} from './wikidata/identifiers';
import {getExternalIds, getItemName, type Item} from './wikidata/item';
import {inferEntityKind} from './wikidata/parseEntity';
import {storeEntityItems} from './wikidata/references';

/** Any other character would be read as search syntax. */
const SEARCHABLE_ID_PATTERN = /^[\w./-]{1,200}$/;

export interface ResolvedId {
  kind: 'title' | 'person' | 'studio';
  id: string;
}

async function findItemIds(
  client: ProviderClient,
  source: ExternalSource,
  externalId: string,
): Promise<string[]> {
  if (source === 'wikidata') {
    return [externalId];
  }
  const property = EXTERNAL_ID_PROPERTIES[source];
  return property ? searchItemIds(client, property, [externalId]) : [];
}

async function findItem(
  client: ProviderClient,
  source: ExternalSource,
  externalId: string,
): Promise<Item | undefined> {
  if (source === 'wikipedia') {
    return externalId.includes('|') ? undefined : fetchItemByArticle(client, externalId);
  }
  const itemIds = SEARCHABLE_ID_PATTERN.test(externalId)
    ? await findItemIds(client, source, externalId)
    : [];
  const [item] = (await fetchItems(client, itemIds.slice(0, 1), 'details')).values();
  return item;
}

async function resolveTitle(
  client: ProviderClient,
  titleId: string | undefined,
): Promise<ResolvedId | undefined> {
  return titleId && (await lookUpTitle({...client, isSpeculative: false}, titleId))
    ? {kind: 'title', id: titleId}
    : undefined;
}

/** An IMDb id distinguishes people and companies in film from all the others. */
async function resolveEntity(client: ProviderClient, item: Item): Promise<ResolvedId | undefined> {
  const kind = inferEntityKind(item);
  if (!kind || !getExternalIds(item).imdb || !getItemName(item)) {
    return undefined;
  }
  await storeEntityItems(client, [{item, kind}]);
  return {kind, id: item.id};
}

/** Finds and stores the title, person or studio that another site's id refers to. */
export async function lookUpExternalId(
  client: ProviderClient,
  source: ExternalSource,
  externalId: string,
): Promise<ResolvedId | undefined> {
  if (source === 'simkl') {
    const path = externalId.match(SIMKL_PATH_PATTERN)?.[0];
    const summary = path ? await fetchSimklSummary(client, path) : undefined;
    return resolveTitle(client, titleIdSchema.safeParse(summary?.ids.imdb).data);
  }
  const item = await findItem(client, source, externalId);
  return item && ((await resolveTitle(client, getTitleId(item))) ?? resolveEntity(client, item));
}

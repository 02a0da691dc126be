import {titleIdSchema} from '@foyer/core/catalogue/ids';
import {compact} from 'es-toolkit';
import type {TitleRequest, TitleResult} from '../adapter';
import type {ProviderClient} from '../requests/client';
import {fetchItems, searchItemIds} from './api';
import {ITEMS, PROPERTIES} from './identifiers';
import {getBestValues, getClaimValue, getQualifiers, type Item, itemIdSchema} from './item';
import {listTitleReferences, parseWikidataTitle} from './parseTitle';
import {resolveReferences} from './references';

export function getTitleId(item: Item): string | undefined {
  return getBestValues(item, PROPERTIES.imdbId, titleIdSchema)[0];
}

/** An id deprecated for any other reason than a redirect may belong to a different title. */
function getFormerTitleIds(item: Item): string[] {
  return (item.claims[PROPERTIES.imdbId] ?? [])
    .filter(claim => claim.rank === 'deprecated')
    .filter(claim =>
      getQualifiers(claim, PROPERTIES.deprecationReason, itemIdSchema).includes(ITEMS.redirect),
    )
    .flatMap(claim => getClaimValue(claim, titleIdSchema) ?? []);
}

/** Fetches a batch of titles, and stores the people and studios that they credit. */
export async function fetchWikidataTitles(
  client: ProviderClient,
  requests: TitleRequest[],
): Promise<TitleResult[]> {
  const knownIds = compact(requests.map(request => request.remoteId));
  const unmappedTitleIds = requests
    .filter(request => !request.remoteId)
    .map(request => request.titleId);
  const foundIds = await searchItemIds(client, PROPERTIES.imdbId, unmappedTitleIds);
  const items = await fetchItems(client, [...knownIds, ...foundIds], 'details');
  const labels = await resolveReferences(client, [...items.values()].map(listTitleReferences));

  const results = [...items.values()]
    .map(item => ({
      reading: parseWikidataTitle(item, labels),
      remoteId: item.id,
      currentId: getTitleId(item),
      formerIds: getFormerTitleIds(item),
    }))
    .filter(result => result.reading && result.currentId);
  return requests.map(
    ({titleId}) =>
      results.find(result => result.currentId === titleId) ??
      results.find(result => result.formerIds.includes(titleId)) ??
      {},
  );
}

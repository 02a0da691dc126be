import {chunk, difference, mapValues, uniq} from 'es-toolkit';
import {z} from 'zod';
import {
  APP_NAME,
  APP_VERSION,
  parseJsonReply,
  type ProviderClient,
  type ProviderReply,
  type ProviderRequest,
  sendRequest,
} from '../requests/client';
import {ProviderError} from '../requests/errors';
import {type Item, itemSchema} from './item';

export const MAX_IDS_PER_REQUEST = 50;
/** Keeps a search for IMDb ids under the limit of 300 characters. */
const MAX_VALUES_PER_SEARCH = 15;
const MAX_LAG_SECONDS = '5';

const ITEM_PROPS = {labels: 'labels', details: 'labels|descriptions|aliases|claims|sitelinks'};

const SPARQL_PREFIXES = `
  PREFIX wd: <http://www.wikidata.org/entity/>
  PREFIX wdt: <http://www.wikidata.org/prop/direct/>
  PREFIX p: <http://www.wikidata.org/prop/>
  PREFIX ps: <http://www.wikidata.org/prop/statement/>
  PREFIX pq: <http://www.wikidata.org/prop/qualifier/>
  PREFIX wikibase: <http://wikiba.se/ontology#>
  PREFIX schema: <http://schema.org/>
  PREFIX rdfs: <http://www.w3.org/2000/01/rdf-schema#>`;

const missingItemSchema = z.object({missing: z.string()}).transform(() => null);
const entitiesSchema = z.union([
  z.object({entities: z.record(z.string(), z.union([missingItemSchema, itemSchema]))}),
  z.object({error: z.object({code: z.literal('no-such-entity')})}),
]);
const searchSchema = z.object({query: z.object({search: z.array(z.object({title: z.string()}))})});
const bindingsSchema = z.object({
  results: z.object({bindings: z.array(z.record(z.string(), z.object({value: z.string()})))}),
});

/** The query service ended a query at its time limit. */
export class QueryTimeoutError extends ProviderError {}

function requestWikidata<T>(client: ProviderClient, request: ProviderRequest<T>): Promise<T> {
  const userAgent = `${APP_NAME}/${APP_VERSION} (${client.context.settings.WIKIDATA_CONTACT})`;
  return sendRequest(client, {
    ...request,
    headers: {...request.headers, 'User-Agent': userAgent},
  });
}

function callActionApi<T>(
  client: ProviderClient,
  parameters: Record<string, string>,
  schema: z.ZodType<T>,
): Promise<T> {
  const query = new URLSearchParams({...parameters, format: 'json'});
  if (client.urgency === 'background') {
    query.set('maxlag', MAX_LAG_SECONDS);
  }
  return requestWikidata(client, {
    endpoint: 'wikidata',
    url: `${client.context.settings.WIKIDATA_URL}/w/api.php?${query}`,
    parseReply: reply => parseJsonReply(reply, schema),
  });
}

/** A requested item that does not exist maps to null. */
async function getEntities(
  client: ProviderClient,
  parameters: Record<string, string>,
): Promise<Record<string, Item | null>> {
  const reply = await callActionApi(
    client,
    {action: 'wbgetentities', languages: 'en|mul', sitefilter: 'enwiki', ...parameters},
    entitiesSchema,
  );
  return 'entities' in reply ? reply.entities : {[parameters.ids ?? '']: null};
}

/** Returns the items that exist, by requested id. A merged item has its new id in `id`. */
export async function fetchItems(
  client: ProviderClient,
  ids: string[],
  depth: keyof typeof ITEM_PROPS,
): Promise<Map<string, Item>> {
  const items = new Map<string, Item>();
  let pendingIds = uniq(ids);
  while (pendingIds.length > 0) {
    const batch = pendingIds.slice(0, MAX_IDS_PER_REQUEST);
    const entities = await getEntities(client, {ids: batch.join('|'), props: ITEM_PROPS[depth]});
    // A reply that reaches the API's size limit omits the rest, which are requested again.
    const answeredIds = batch.filter(id => id in entities);
    if (answeredIds.length === 0) {
      throw new ProviderError(`The reply holds none of the ${batch.length} requested items`);
    }
    for (const id of answeredIds) {
      const item = entities[id];
      if (item) {
        items.set(id, item);
      }
    }
    pendingIds = difference(pendingIds, answeredIds);
  }
  return items;
}

export async function fetchItemByArticle(
  client: ProviderClient,
  articleTitle: string,
): Promise<Item | undefined> {
  const entities = await getEntities(client, {
    sites: 'enwiki',
    titles: articleTitle,
    normalize: '1',
    props: ITEM_PROPS.details,
  });
  return Object.values(entities)[0] ?? undefined;
}

/** Returns the ids of the items whose `property` has one of `values`. */
export async function searchItemIds(
  client: ProviderClient,
  property: string,
  values: string[],
): Promise<string[]> {
  const ids: string[] = [];
  for (const batch of chunk(values, MAX_VALUES_PER_SEARCH)) {
    const srsearch = `haswbstatement:${batch.map(value => `${property}=${value}`).join('|')}`;
    const {query} = await callActionApi(
      client,
      {action: 'query', list: 'search', srsearch, srprop: '', srlimit: String(MAX_IDS_PER_REQUEST)},
      searchSchema,
    );
    ids.push(...query.search.map(hit => hit.title));
  }
  return ids;
}

function parseRows<T>(reply: ProviderReply, rowSchema: z.ZodType<T>): T[] {
  // A query that times out while streaming has status 200 and ends in a stack trace.
  if (reply.status === 504 || reply.body.includes('java.util.concurrent.TimeoutException')) {
    throw new QueryTimeoutError('The query exceeded the time limit');
  }
  return parseJsonReply(reply, bindingsSchema).results.bindings.flatMap(
    binding => rowSchema.safeParse(mapValues(binding, term => term.value)).data ?? [],
  );
}

/** Runs a SPARQL 1.1 query and returns the rows that satisfy `rowSchema`. */
export function runSparqlQuery<T>(
  client: ProviderClient,
  sparql: string,
  rowSchema: z.ZodType<T>,
): Promise<T[]> {
  const query = `${SPARQL_PREFIXES} ${sparql}`.replace(/\s+/g, ' ').trim();
  return requestWikidata(client, {
    endpoint: 'sparql',
    url: `${client.context.settings.WIKIDATA_SPARQL_URL}?${new URLSearchParams({query})}`,
    headers: {Accept: 'application/sparql-results+json'},
    parseReply: reply => parseRows(reply, rowSchema),
  });
}

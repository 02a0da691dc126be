import type {Provider} from '@foyer/core/catalogue/titlePage';
import type {Clock} from '@foyer/server/clock';
import type {Environment} from '@foyer/server/settings';
import {startStandInServer} from './httpServer';
import {createOmdbHandler, OMDB_API_KEY} from './omdb';
import {createSimklHandler, SIMKL_CLIENT_ID} from './simkl';
import {createSparqlHandler} from './sparql';
import type {StandInTitle} from './titles';
import {createWikidataHandler} from './wikidata';
import {type StandInItem, TERM_ITEMS, toItems} from './wikidataItems';

export interface DailyQuotas {
  omdbDailyRequests?: number;
  simklDailyLookups?: number;
}

/** Starts a stand-in for each provider endpoint. They enforce the providers' limits by `clock`. */
export async function startProviders(
  clock: Clock,
  {omdbDailyRequests = 1000, simklDailyLookups = 1000}: DailyQuotas = {},
) {
  const titles = new Map<string, StandInTitle>();
  const items = new Map<string, StandInItem>();
  const endpoints = {
    wikidata: await startStandInServer(
      clock,
      {maxRequests: 200, windowMs: 60_000, maxConcurrency: 3},
      createWikidataHandler(items),
    ),
    sparql: await startStandInServer(
      clock,
      {maxRequests: 30, windowMs: 60_000, maxConcurrency: 1},
      createSparqlHandler(items),
    ),
    simkl: await startStandInServer(
      clock,
      {maxRequests: 10, windowMs: 1000, maxConcurrency: Infinity},
      createSimklHandler(clock, titles, simklDailyLookups),
    ),
    omdb: await startStandInServer(
      clock,
      {maxRequests: Infinity, windowMs: 0, maxConcurrency: Infinity},
      createOmdbHandler(clock, titles, omdbDailyRequests),
    ),
  };
  const servers = Object.values(endpoints);

  const environments: Record<Provider, Environment> = {
    wikidata: {
      WIKIDATA_CONTACT: 'operator@example.com',
      WIKIDATA_URL: endpoints.wikidata.url,
      WIKIDATA_SPARQL_URL: `${endpoints.sparql.url}/sparql`,
      COMMONS_URL: endpoints.wikidata.url,
    },
    simkl: {
      SIMKL_CLIENT_ID,
      SIMKL_URL: endpoints.simkl.url,
      SIMKL_DATA_URL: endpoints.simkl.url,
      SIMKL_IMAGE_URL: endpoints.simkl.url,
      SIMKL_DAILY_LOOKUPS: String(simklDailyLookups),
    },
    omdb: {
      OMDB_API_KEY,
      OMDB_URL: endpoints.omdb.url,
      OMDB_IMAGE_URL: endpoints.omdb.url,
      OMDB_DAILY_REQUESTS: String(omdbDailyRequests),
    },
  };

  function putItems(newItems: StandInItem[]): void {
    for (const item of newItems) {
      items.set(item.id, {...item, modifiedAt: clock.now()});
    }
  }
  putItems(TERM_ITEMS);

  return {
    ...endpoints,
    servers,
    environments,
    titles,
    items,
    putItems,
    /** Adds or replaces titles at every provider. */
    putTitles(newTitles: StandInTitle[]) {
      for (const title of newTitles) {
        titles.set(title.id, title);
        putItems(toItems(title));
      }
    },
    listRequests: () => servers.flatMap(server => server.requests),
    listViolations: () => servers.flatMap(server => server.violations),
    clearRequests: () => servers.forEach(server => server.requests.splice(0)),
    stop: () => Promise.all(servers.map(server => server.stop())),
  };
}

export type Providers = Awaited<ReturnType<typeof startProviders>>;

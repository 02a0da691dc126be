import type {Provider} from '@foyer/core/catalogue/titlePage';
import {z} from 'zod';

/** A provider is enabled by its contact, client id or key. */
export const sourceSettingsSchema = z.object({
  WIKIDATA_CONTACT: z.string().optional(),
  SIMKL_CLIENT_ID: z.string().optional(),
  OMDB_API_KEY: z.string().optional(),
  OMDB_DAILY_REQUESTS: z.coerce.number().int().positive().default(1000),
  SIMKL_DAILY_LOOKUPS: z.coerce.number().int().positive().default(1000),
  PROVIDER_TIMEOUT_MS: z.coerce.number().int().positive().default(25_000),
  WIKIDATA_URL: z.url().default('https://www.wikidata.org'),
  WIKIDATA_SPARQL_URL: z.url().default('https://query.wikidata.org/sparql'),
  COMMONS_URL: z.url().default('https://commons.wikimedia.org'),
  SIMKL_URL: z.url().default('https://api.simkl.com'),
  SIMKL_DATA_URL: z.url().default('https://data.simkl.in'),
  SIMKL_IMAGE_URL: z.url().default('https://simkl.in'),
  OMDB_URL: z.url().default('https://www.omdbapi.com'),
  OMDB_IMAGE_URL: z.url().default('https://m.media-amazon.com'),
});
export type SourceSettings = z.infer<typeof sourceSettingsSchema>;

/** Lists the enabled providers in ascending order of what a lookup costs. */
export function listEnabledProviders(settings: SourceSettings): Provider[] {
  const credentials = {
    wikidata: settings.WIKIDATA_CONTACT,
    omdb: settings.OMDB_API_KEY,
    simkl: settings.SIMKL_CLIENT_ID,
  };
  return (['wikidata', 'omdb', 'simkl'] as const).filter(provider => credentials[provider]);
}

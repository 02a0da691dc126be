import {z} from 'zod';

/** A provider is enabled by its contact, client id or key. */
export const sourceSettingsSchema = z.object({
  WIKIDATA_CONTACT: z.string().optional(),
  SIMKL_CLIENT_ID: z.string().optional(),
  OMDB_API_KEY: z.string().optional(),
  WIKIDATA_URL: z.url().default('https://www.wikidata.org'),
  WIKIDATA_SPARQL_URL: z.url().default('https://query.wikidata.org/sparql'),
  COMMONS_URL: z.url().default('https://commons.wikimedia.org'),
  SIMKL_URL: z.url().default('https://api.simkl.com'),
  SIMKL_DATA_URL: z.url().default('https://data.simkl.in'),
  SIMKL_IMAGE_URL: z.url().default('https://simkl.in'),
  OMDB_URL: z.url().default('https://www.omdbapi.com'),
  OMDB_IMAGE_URL: z.url().default('https://m.media-amazon.com'),
});

import {z} from 'zod';

export const titleIdSchema = z.string().regex(/^tt\d{7,10}$/, 'A title ID looks like tt0133093.');

/** A person's or studio's id: a Wikidata id (Q…), or a local id (L…) assigned by a loader. */
export const entityIdSchema = z
  .string()
  .regex(/^(Q\d{1,12}|L[0-9a-z]{1,24})$/, 'A person or studio ID looks like Q43416.');

export const titleParamsSchema = z.object({id: titleIdSchema});
export const entityParamsSchema = z.object({id: entityIdSchema});

/** The namespaces of ids that other sites use for a title, person or studio. */
export const EXTERNAL_SOURCES = [
  'imdb',
  'wikidata',
  'wikipedia',
  'simkl',
  'letterboxd',
  'trakt',
  'tmdbMovie',
  'tmdbSeries',
  'rottenTomatoes',
  'metacritic',
  'netflix',
] as const;
export type ExternalSource = (typeof EXTERNAL_SOURCES)[number];

/** Values use Wikidata's formats, such as `m/inception` or `movies/inception-2010`. */
export type ExternalIds = Partial<Record<ExternalSource, string>>;

import {z} from 'zod';
import type {ExternalSource} from '../catalogue/ids';

export const linkTargetSchema = z.object({
  kind: z.enum(['title', 'person', 'studio']),
  id: z.string(),
});
export type LinkTarget = z.infer<typeof linkTargetSchema>;

type UnsupportedReason = 'short_link' | 'not_a_title' | 'unknown_site';

export type LinkReference =
  | ({type: 'ownId'} & LinkTarget)
  | {type: 'externalId'; source: ExternalSource; externalId: string}
  | {type: 'entityName'; kind: 'person' | 'studio'; name: string}
  | {type: 'unsupported'; reason: UnsupportedReason};

export interface PastedLink {
  reference: LinkReference;
  /** A name read from the link or the text around it, to search for if the link fails. */
  searchText?: string;
}

/** A pattern on the URL without its scheme, and a reader of its group `id`. */
type LinkRule = [pattern: RegExp, readId: (id: string) => LinkReference];

const toOwnId =
  (kind: LinkTarget['kind']) =>
  (id: string): LinkReference => ({
    type: 'ownId',
    kind,
    id: kind === 'title' ? id.toLowerCase() : id,
  });
const toExternalId =
  (source: ExternalSource, normalizeId = (id: string) => id.toLowerCase()) =>
  (id: string): LinkReference => ({type: 'externalId', source, externalId: normalizeId(id)});
const toEntityName =
  (kind: 'person' | 'studio') =>
  (slug: string): LinkReference => ({type: 'entityName', kind, name: convertSlug(slug)});
const toUnsupported = (reason: UnsupportedReason) => (): LinkReference => ({
  type: 'unsupported',
  reason,
});

/** The first rule that matches applies. The group `slug` holds the name. */
const LINK_RULES: LinkRule[] = [
  [/^(imdb\.[a-z.]+\/([\w-]+\/)?)?(title\/)?(?<id>tt\d{7,10})\b/i, toOwnId('title')],
  [/^(imdb\.[a-z.]+\/([\w-]+\/)?name\/)?(?<id>nm\d{7,10})\b/i, toExternalId('imdb')],
  [/^person\/(?<id>\w+)/, toOwnId('person')],
  [/^studio\/(?<id>\w+)/, toOwnId('studio')],
  [
    /^(wikidata\.org\/(wiki|entity)\/)?(?<id>Q\d+)\/?$/i,
    toExternalId('wikidata', id => id.toUpperCase()),
  ],
  [
    /^en\.(m\.)?wikipedia\.org\/wiki\/(?<id>(?<slug>.+))/i,
    toExternalId('wikipedia', id => id.replace(/_/g, ' ')),
  ],
  [/^letterboxd\.com\/([^/]+\/)?film\/(?<id>(?<slug>[^/]+))/i, toExternalId('letterboxd')],
  [/^letterboxd\.com\/studio\/(?<id>(?<slug>[^/]+))/i, toEntityName('studio')],
  [
    /^letterboxd\.com\/(actor|director|writer|producer|composer|editor|cinematography)\/(?<id>(?<slug>[^/]+))/i,
    toEntityName('person'),
  ],
  [/^themoviedb\.org\/movie\/(?<id>\d+)(-(?<slug>[^/]+))?/i, toExternalId('tmdbMovie')],
  [/^themoviedb\.org\/tv\/(?<id>\d+)(-(?<slug>[^/]+))?/i, toExternalId('tmdbSeries')],
  [/^themoviedb\.org\/person\/\d+-(?<id>(?<slug>[^/]+))/i, toEntityName('person')],
  [/^trakt\.tv\/(?<id>(movies|shows)\/(?<slug>[^/]+))/i, toExternalId('trakt')],
  [/^simkl\.com\/(?<id>(movies|tv|anime)\/\d+)(\/(?<slug>[^/]+))?/i, toExternalId('simkl')],
  [/^rottentomatoes\.com\/(?<id>(m|tv)\/(?<slug>[^/]+))/i, toExternalId('rottenTomatoes')],
  [/^metacritic\.com\/(?<id>(movie|tv)\/(?<slug>[^/]+))/i, toExternalId('metacritic')],
  [/^netflix\.com\/([\w-]+\/)?(title|watch)\/(?<id>\d+)/i, toExternalId('netflix')],
  [/^(boxd\.it|imdb\.to|w\.wiki|bit\.ly|t\.co|tinyurl\.com)\//i, toUnsupported('short_link')],
  [/^justwatch\.com\/[^/]+\/[^/]+\/(?<slug>[^/]+)/i, toUnsupported('unknown_site')],
  [/^[\w.-]+\.wikipedia\.org\/wiki\/(?<slug>.+)/i, toUnsupported('unknown_site')],
  [
    /^(imdb|letterboxd|themoviedb|trakt|simkl|rottentomatoes|metacritic|netflix|wikidata)\.\w+(\/|$)/i,
    toUnsupported('not_a_title'),
  ],
];

/** In order of preference: a URL, a URL without its scheme, an IMDb id, and a lone Wikidata id. */
const LINK_PATTERNS = [
  /\b(https?|foyer):\/\/[^\s<>"]+/i,
  /\b([a-z]{1,20}\.){1,3}(com|org|tv|it)\/[^\s<>"]+/i,
  /\b(tt|nm)\d{7,10}\b/i,
  /^Q\d{3,12}$/i,
];

/** Converts `the-gift-2000` or `Dune_(novel)` to words. */
function convertSlug(slug: string): string {
  return slug
    .replace(/\(.*\)/, '')
    .replace(/[-_]+/g, ' ')
    .trim();
}

function decodePath(path: string): string {
  try {
    return decodeURIComponent(path).replaceAll('\0', '');
  } catch {
    return path;
  }
}

/** Reduces `link` to its host and path, without the punctuation of a surrounding sentence. */
function getLinkPath(link: string): string {
  const path = link.replace(/^(\w+:\/\/)?((www|m|app|pro)\.)?/i, '').replace(/[?#].*/, '');
  // An article's name can end in punctuation, as in Monsters,_Inc. or Dune_(novel).
  return decodePath(path.includes('wikipedia.org/') ? path : path.replace(/[.,;:!)\]'”]+$/, ''));
}

/** Reads the link or id in `text`. Returns undefined for ordinary search text. */
export function parseLink(text: string): PastedLink | undefined {
  const link = LINK_PATTERNS.map(pattern => text.trim().match(pattern)?.[0]).find(Boolean);
  if (!link) {
    return undefined;
  }
  const path = getLinkPath(link);
  const surroundingText = text.replace(link, '').replace(/\b(on )?(Letterboxd|IMDb)\b/g, '');

  for (const [pattern, readId] of LINK_RULES) {
    const match = pattern.exec(path);
    if (match) {
      const {id = '', slug = surroundingText} = match.groups ?? {};
      return {reference: readId(id), searchText: convertSlug(slug) || undefined};
    }
  }
  return {
    reference: {type: 'unsupported', reason: 'unknown_site'},
    searchText: convertSlug(surroundingText) || undefined,
  };
}

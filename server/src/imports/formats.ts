import type {ImportFormat, RatingScale} from '@foyer/core/imports/report';
import {createUnsupportedError} from './errors';

// Every header in this module is in the form that normalizeHeader returns.

/** The headers of each column, most preferred first. */
const COLUMN_HEADERS = {
  imdbId: ['imdbid', 'const', 'imdb', 'titleid'],
  name: ['title', 'name'],
  year: ['year'],
  kind: ['titletype', 'type'],
  rating: ['yourrating', 'myrating', 'userrating', 'rating'],
  watchedOn: ['watcheddate', 'watchedon', 'watchedat', 'datewatched'],
  watched: ['watched'],
  watchlist: ['watchlist', 'onwatchlist'],
  favorite: ['favorite', 'favourite'],
  following: ['following'],
  note: ['note', 'notes', 'review', 'memo'],
  season: ['seasonnumber', 'season'],
  episode: ['episodenumber', 'episode', 'number'],
  lastEpisode: ['lastepwatched', 'lastepisode'],
};
export type Column = keyof typeof COLUMN_HEADERS;

export interface FormatDefinition {
  name: ImportFormat;
  /** Any one of these headers identifies the format. */
  markers: string[];
  /** When absent, the scale is inferred from the values. */
  ratingScale?: RatingScale;
  /** Any one of these headers identifies the service's watchlist file. */
  watchlistMarkers?: string[];
  /** In a file with a viewing date column, a row with a blank date is still a viewing. */
  hasUndatedViewings?: boolean;
}

const FORMATS: FormatDefinition[] = [
  {name: 'letterboxd', markers: ['letterboxduri'], ratingScale: '5', hasUndatedViewings: true},
  {
    name: 'imdb',
    markers: ['const', 'daterated', 'titletype'],
    ratingScale: '10',
    watchlistMarkers: ['position', 'created'],
  },
  {name: 'simkl', markers: ['simklid', 'lastepwatched'], ratingScale: '10'},
  {
    name: 'trakt',
    markers: ['traktid', 'traktrating', 'trakt'],
    ratingScale: '10',
    watchlistMarkers: ['listedat'],
    hasUndatedViewings: true,
  },
  {name: 'foyer', markers: ['titleid'], ratingScale: '5', hasUndatedViewings: true},
];

const UNSUPPORTED_MARKERS = {
  'Netflix files': ['profilename'],
  'TV Time files': ['seriesname', 'tvshowname', 'rewatchcount'],
};

export function normalizeHeader(cell: string): string {
  return cell.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Maps each column that `headers` contain to its index. */
export function findColumns(headers: string[]): Map<Column, number> {
  const indexes = new Map<Column, number>();
  for (const [column, candidates] of Object.entries(COLUMN_HEADERS)) {
    const header = candidates.find(candidate => headers.includes(candidate));
    if (header) {
      indexes.set(column as Column, headers.indexOf(header));
    }
  }
  return indexes;
}

export function hasAnyHeader(headers: string[], markers: string[] = []): boolean {
  return markers.some(marker => headers.includes(marker));
}

/** Throws a 422 error for a format that is recognized but not supported. */
export function detectFormat(headers: string[]): FormatDefinition {
  const format = FORMATS.find(({markers}) => hasAnyHeader(headers, markers));
  if (format) {
    return format;
  }
  for (const [fileKinds, markers] of Object.entries(UNSUPPORTED_MARKERS)) {
    if (hasAnyHeader(headers, markers)) {
      throw createUnsupportedError(fileKinds);
    }
  }
  if (headers.filter(Boolean).sort().join() === 'date,title') {
    throw createUnsupportedError('Netflix files');
  }
  if (['name', 'url', 'description'].every(header => headers.includes(header))) {
    throw createUnsupportedError('Letterboxd lists');
  }
  return {name: 'generic', markers: []};
}

import {TZDate} from '@date-fns/tz';
import type {SeriesStatus} from '@foyer/core/catalogue/episodes';
import type {ExternalIds} from '@foyer/core/catalogue/ids';
import type {TitleKind} from '@foyer/core/catalogue/titleCard';
import {type Trailer, trailerSchema} from '@foyer/core/catalogue/titlePage';
import {fillUrlTemplate, WATCH_SERVICES} from '@foyer/core/catalogue/watchServices';
import {type Day, daySchema, toLocalDay} from '@foyer/core/dates';
import {isValid} from 'date-fns/isValid';
import {compact} from 'es-toolkit';
import {z} from 'zod';
import type {EpisodeReading, TitleReading} from '../../catalogue/reading';
import {allowUnknown, countSchema, createTrailer, getYear, textSchema} from '../fields';
import {imagePathSchema, simklRatingSchema} from './parseEpisodes';

const PREMIERE_RELEASE_TYPE = 1;
const SERIES_STATUSES: Record<string, SeriesStatus> = {
  tba: 'upcoming',
  airing: 'airing',
  ended: 'ended',
};

const optionalText = allowUnknown(textSchema);
const idsSchema = z.record(
  z.string(),
  allowUnknown(z.union([textSchema, z.number().transform(String)])),
);

export const simklTitleSchema = z.object({
  title: textSchema,
  type: z.enum(['movie', 'show', 'anime']),
  ids: idsSchema,
  anime_type: optionalText,
  en_title: optionalText,
  alt_titles: z.array(z.object({name: optionalText})).catch([]),
  year: allowUnknown(countSchema),
  released: allowUnknown(daySchema),
  release_dates: z
    .array(
      z.object({
        results: z.array(z.object({type: z.number(), release_date: allowUnknown(daySchema)})),
      }),
    )
    .catch([]),
  first_aired: allowUnknown(z.iso.datetime({offset: true})),
  airs: allowUnknown(z.object({timezone: textSchema})),
  year_start_end: optionalText,
  status: optionalText,
  total_episodes: allowUnknown(countSchema),
  runtime: allowUnknown(countSchema),
  overview: optionalText,
  genres: z.array(textSchema).catch([]),
  original_language: optionalText,
  country: optionalText,
  certification: optionalText,
  poster: imagePathSchema,
  fanart: imagePathSchema,
  ratings: allowUnknown(z.object({imdb: simklRatingSchema, simkl: simklRatingSchema})),
  trailers: z
    .array(z.object({youtube: textSchema, name: optionalText, type: optionalText}))
    .catch([]),
  director: optionalText,
  network: optionalText,
  studios: z.array(z.object({name: textSchema})).catch([]),
  relations: z.array(z.object({ids: idsSchema, year: allowUnknown(countSchema)})).catch([]),
});
export type SimklTitle = z.infer<typeof simklTitleSchema>;

export function getSimklKind(title: SimklTitle): TitleKind {
  return title.type === 'movie' || title.anime_type === 'movie' ? 'movie' : 'series';
}

/** `first_aired` is in UTC, where an evening broadcast in America falls on the next day. */
function parseFirstAirDate({first_aired, airs}: SimklTitle): Day | undefined {
  const localTime = first_aired && airs && new TZDate(first_aired, airs.timezone);
  return localTime && isValid(localTime) ? toLocalDay(localTime) : undefined;
}

function parseReleaseDate(title: SimklTitle, episodes: EpisodeReading[] = []): Day | undefined {
  const publicReleaseDates = title.release_dates
    .flatMap(country => country.results)
    .filter(release => release.type !== PREMIERE_RELEASE_TYPE)
    .map(release => release.release_date);
  // `first_aired` may belong to a special that preceded the series.
  const firstEpisode = episodes.find(({season, number}) => season === 1 && number === 1);
  return (
    compact(publicReleaseDates).sort()[0] ??
    title.released ??
    firstEpisode?.airDate ??
    parseFirstAirDate(title)
  );
}

function inferTrailerType(name = 'trailer'): Trailer['type'] {
  if (/teaser/i.test(name)) {
    return 'teaser';
  }
  return /trailer/i.test(name) ? 'trailer' : 'clip';
}

function parseTrailers({trailers}: SimklTitle): Trailer[] {
  return trailers.map(({youtube, name, type}) =>
    createTrailer(
      youtube,
      trailerSchema.shape.type.safeParse(type ?? inferTrailerType(name)).data ?? 'clip',
    ),
  );
}

function parseScores({ratings}: SimklTitle): TitleReading['scores'] {
  const {imdb, simkl} = ratings ?? {};
  return compact([
    imdb && {source: 'Internet Movie Database', value: imdb.rating, votes: imdb.votes},
    simkl && {source: 'Simkl', value: simkl.rating, votes: simkl.votes},
  ]);
}

function parseWatchLinks({ids}: SimklTitle): TitleReading['watchLinks'] {
  return WATCH_SERVICES.flatMap(({id, simkl}) => {
    const value = simkl && ids[simkl.idKey];
    return value
      ? {serviceId: id, url: fillUrlTemplate(simkl.titleUrl, encodeURIComponent(value))}
      : [];
  });
}

function parseExternalIds(title: SimklTitle): ExternalIds {
  const {simkl, letterboxd, netflix, traktslug, tmdb} = title.ids;
  const isMovie = getSimklKind(title) === 'movie';
  const section = {movie: 'movies', show: 'tv', anime: 'anime'}[title.type];
  return {
    simkl: simkl && `${section}/${simkl}`,
    letterboxd,
    netflix,
    trakt: traktslug && `${isMovie ? 'movies' : 'shows'}/${traktslug}`,
    [isMovie ? 'tmdbMovie' : 'tmdbSeries']: tmdb,
  };
}

export function parseSimklTitle(title: SimklTitle, episodes?: EpisodeReading[]): TitleReading {
  const kind = getSimklKind(title);
  const name = title.en_title ?? title.title;
  const releaseDate = parseReleaseDate(title, episodes);
  const names = compact([title.title, ...title.alt_titles.map(other => other.name)]);
  return {
    kind,
    name,
    otherNames: names.filter(other => other !== name),
    year: kind === 'series' && releaseDate ? getYear(releaseDate) : title.year,
    endYear: title.year_start_end?.match(/\d{4}/g)?.map(Number)[1],
    releaseDate,
    runtimeMin: title.runtime,
    plot: title.overview,
    genres: title.genres,
    languages: compact([title.original_language]),
    countries: compact([title.country]),
    ageRating: title.certification,
    poster: title.poster ? {source: 'simklPoster', path: title.poster} : undefined,
    backdrop: title.fanart ? {source: 'simklFanart', path: title.fanart} : undefined,
    scores: parseScores(title),
    trailers: parseTrailers(title),
    watchLinks: parseWatchLinks(title),
    credits: title.director ? [{name: title.director, role: 'director'}] : [],
    studios: [
      ...title.studios.map(studio => ({name: studio.name, role: 'studio' as const})),
      ...(title.network ? [{name: title.network, role: 'network' as const}] : []),
    ],
    externalIds: parseExternalIds(title),
    ...(kind === 'series' && {
      seriesStatus: SERIES_STATUSES[title.status ?? ''],
      episodeCount: title.total_episodes,
      episodes,
    }),
  };
}

import type {ExternalIds} from '@foyer/core/catalogue/ids';
import {FIRST_CATALOGUE_YEAR} from '@foyer/core/catalogue/titleCard';
import {
  type ScoreSource,
  scoreSourceSchema,
  type Trailer,
  trailerSchema,
} from '@foyer/core/catalogue/titlePage';
import type {PartialDate} from '@foyer/core/dates';
import {uniqBy} from 'es-toolkit';
import type {TitleReading, TitleReadings} from '../reading';
import type {ExclusionReason} from '../tables';
import {mergeCredits, mergeStudios} from './credits';
import {countSeasons, findEpisodeRuntime, mergeEpisodes} from './episodes';
import {listValues, pickValue} from './precedence';
import {
  isAdultGenre,
  normalizeAgeRating,
  normalizeCountry,
  normalizeGenres,
  normalizeLanguage,
} from './vocabulary';

/** Matches whole sentences from the start. Four letters before the stop rule out "Dr." or "Mrs.". */
const OPENING_SENTENCES_PATTERN = /^.{100,}?\p{Ll}{4}[.!?](?=\s+\p{Lu})/su;

type DefaultedField =
  | 'otherNames'
  | 'plot'
  | 'genres'
  | 'languages'
  | 'countries'
  | 'scores'
  | 'trailers'
  | 'watchLinks'
  | 'credits'
  | 'studios'
  | 'awards'
  | 'nominations'
  | 'filmingLocations'
  | 'settings'
  | 'basedOnNovel'
  | 'sourceWorks'
  | 'episodes'
  | 'externalIds';

/** The providers' readings combined into one, in the catalogue's vocabulary. */
export type MergedTitle = TitleReading &
  Required<Pick<TitleReading, DefaultedField>> & {
    storyText: string;
    score?: number;
    criticScore?: number;
    popularity: number;
  };

function dedupeTexts(texts: (string | undefined)[] = []): string[] {
  return uniqBy(
    texts.flatMap(text => text || []),
    text => text.toLowerCase(),
  );
}

function getYear(date: PartialDate): number {
  return Number.parseInt(date, 10);
}

function mergeDates(readings: TitleReadings): Pick<MergedTitle, 'year' | 'releaseDate'> {
  const dates = listValues(readings, 'releaseDate');
  const year = pickValue(readings, 'year') ?? dates.map(getYear)[0];
  if (year === undefined) {
    return {};
  }
  // A date far from the title's year is usually a re-release. OMDb's is never accepted then,
  // because it is the US date; the other providers can know of a long-delayed first release.
  const winningDate =
    dates.find(date => Math.abs(getYear(date) - year) <= 1) ??
    pickValue({...readings, omdb: undefined}, 'releaseDate');
  const [mostPreciseDate] = dates
    .filter(date => winningDate && date.startsWith(winningDate))
    .sort((first, second) => second.length - first.length);
  return {year, releaseDate: mostPreciseDate};
}

function mergePlots(readings: TitleReadings): Pick<MergedTitle, 'plot' | 'fullPlot' | 'storyText'> {
  const shortPlots = listValues(readings, 'plot');
  const fullPlots = listValues(readings, 'fullPlot');
  const plot =
    shortPlots[0] ?? fullPlots[0]?.match(OPENING_SENTENCES_PATTERN)?.[0] ?? fullPlots[0] ?? '';
  return {
    plot,
    fullPlot: [...fullPlots, ...shortPlots].find(text => text.length > plot.length),
    storyText: dedupeTexts([...shortPlots, ...fullPlots])
      .map(text => text.replaceAll('\n', ' '))
      .join('\n'),
  };
}

function mergeScores(
  readings: TitleReadings,
): Pick<MergedTitle, 'scores' | 'score' | 'criticScore' | 'popularity'> {
  const allScores = listValues(readings, 'scores').flat();
  const listScores = (...sources: ScoreSource[]): MergedTitle['scores'] =>
    sources.flatMap(source => allScores.filter(score => score.source === source));
  const audienceScores = listScores('Internet Movie Database', 'Simkl');
  return {
    scores: uniqBy(listScores(...scoreSourceSchema.options), score => score.source),
    score: audienceScores[0]?.value,
    criticScore: listScores('Metacritic', 'Rotten Tomatoes')[0]?.value,
    popularity: audienceScores.find(score => score.votes)?.votes ?? 0,
  };
}

/** OMDb lists at most three genres, so Simkl's are added. Wikidata's are too loose to add. */
function mergeGenres({omdb, simkl, wikidata}: TitleReadings): string[] {
  const genres = normalizeGenres([omdb, simkl].flatMap(reading => reading?.genres ?? []));
  return genres.length > 0 ? genres : normalizeGenres(wikidata?.genres ?? []);
}

function mergeTrailers(readings: TitleReadings): Trailer[] {
  const trailers = uniqBy(listValues(readings, 'trailers').flat(), trailer => trailer.url);
  return trailerSchema.shape.type.options.flatMap(type =>
    trailers.filter(trailer => trailer.type === type),
  );
}

/** Merges one title's readings. `readings` must hold at least one. */
export function mergeReadings(readings: TitleReadings): MergedTitle {
  const kind = pickValue(readings, 'kind');
  if (!kind) {
    throw new Error('readings must hold the reading of at least one provider');
  }
  const [name = '', ...otherNames] = dedupeTexts([
    ...listValues(readings, 'name'),
    ...listValues(readings, 'otherNames').flat(),
  ]);
  const episodes = kind === 'series' ? mergeEpisodes(readings) : [];
  const awards = dedupeTexts(pickValue(readings, 'awards'));
  const externalIds: ExternalIds = Object.assign(
    {},
    ...listValues(readings, 'externalIds').reverse(),
  );

  return {
    kind,
    name,
    otherNames,
    seriesId: pickValue(readings, 'seriesId'),
    isAdult:
      pickValue(readings, 'isAdult') ?? listValues(readings, 'genres').flat().some(isAdultGenre),
    runtimeMin: pickValue(readings, 'runtimeMin'),
    genres: mergeGenres(readings),
    languages: dedupeTexts(pickValue(readings, 'languages')?.map(normalizeLanguage)),
    countries: dedupeTexts(pickValue(readings, 'countries')?.map(normalizeCountry)),
    ageRating: listValues(readings, 'ageRating').map(normalizeAgeRating).find(Boolean),
    poster: pickValue(readings, 'poster'),
    backdrop: pickValue(readings, 'backdrop'),
    trailers: mergeTrailers(readings),
    watchLinks: uniqBy(listValues(readings, 'watchLinks').flat(), link => link.serviceId),
    credits: mergeCredits(readings),
    studios: mergeStudios(readings),
    awards,
    nominations: dedupeTexts(pickValue(readings, 'nominations')).filter(
      nomination => !awards.includes(nomination),
    ),
    awardsSummary: pickValue(readings, 'awardsSummary'),
    filmingLocations: dedupeTexts(pickValue(readings, 'filmingLocations')),
    settings: dedupeTexts(pickValue(readings, 'settings')),
    basedOnNovel: pickValue(readings, 'basedOnNovel') ?? false,
    sourceWorks: dedupeTexts(pickValue(readings, 'sourceWorks')),
    franchise: pickValue(readings, 'franchise'),
    episodes,
    externalIds,
    ...mergeDates(readings),
    ...mergePlots(readings),
    ...mergeScores(readings),
    ...(kind === 'series' && {
      runtimeMin: findEpisodeRuntime(readings, episodes),
      seriesStatus: pickValue(readings, 'seriesStatus'),
      endYear: pickValue(readings, 'endYear'),
      seasonCount:
        Math.max(countSeasons(episodes), ...listValues(readings, 'seasonCount')) || undefined,
    }),
  };
}

export function findExclusionReason(title: MergedTitle): ExclusionReason | undefined {
  if (title.isAdult) return 'adult';
  if (title.kind === 'episode') return 'episode';
  if (title.year !== undefined && title.year < FIRST_CATALOGUE_YEAR) return 'before_1980';
  return undefined;
}

import {titleIdSchema} from '@foyer/core/catalogue/ids';
import type {CreditRole} from '@foyer/core/catalogue/titlePage';
import {daySchema, toLocalDay} from '@foyer/core/dates';
import {parse as parseDate} from 'date-fns/parse';
import {uniq} from 'es-toolkit';
import {z} from 'zod';
import type {CreditReading, EpisodeReading, TitleReading} from '../../catalogue/reading';
import {allowUnknown, countSchema, indexSchema, ratingSchema, textSchema} from '../fields';

const LIST_SEPARATOR = /,(?! (?:Jr|Sr|Inc|Ltd|LLC|The Democratic Republic)\b)/;
const BRACKETED_NOTE = /\((?:[^()]|\([^()]*\))*\)/g;

const optionalText = allowUnknown(textSchema);
const numberSchema = z.string().transform(text => parseFloat(text.replaceAll(',', '')));
const releasedSchema = z
  .string()
  .transform(text => parseDate(text, 'dd MMM yyyy', 0))
  .pipe(z.date())
  .transform(toLocalDay);

export const omdbTitleSchema = z.object({
  Response: z.literal('True'),
  imdbID: titleIdSchema,
  Title: textSchema,
  Type: z.string(),
  seriesID: allowUnknown(titleIdSchema),
  Year: optionalText,
  Released: allowUnknown(releasedSchema),
  Rated: optionalText,
  Runtime: optionalText,
  Genre: optionalText,
  Director: optionalText,
  Writer: optionalText,
  Actors: optionalText,
  Production: optionalText,
  Plot: optionalText,
  Language: optionalText,
  Country: optionalText,
  Awards: optionalText,
  Poster: allowUnknown(z.url()),
  Ratings: z.array(z.object({Source: z.string(), Value: numberSchema})).catch([]),
  Metascore: allowUnknown(numberSchema.pipe(countSchema)),
  imdbRating: allowUnknown(numberSchema.pipe(ratingSchema)),
  imdbVotes: allowUnknown(numberSchema.pipe(countSchema)),
  totalSeasons: allowUnknown(numberSchema.pipe(countSchema)),
});
type OmdbTitle = z.infer<typeof omdbTitleSchema>;

export const omdbSeasonSchema = z
  .object({
    Response: z.literal('True'),
    Season: numberSchema.pipe(indexSchema),
    Episodes: z.array(
      z.object({
        Episode: allowUnknown(numberSchema.pipe(countSchema)),
        Title: optionalText,
        Released: allowUnknown(daySchema),
        imdbRating: allowUnknown(numberSchema.pipe(ratingSchema)),
      }),
    ),
  })
  // IMDb lists an unaired pilot as episode 0, which is left out.
  .transform(({Season, Episodes}): EpisodeReading[] =>
    Episodes.flatMap(({Episode, Title, Released, imdbRating}) =>
      Episode
        ? {season: Season, number: Episode, name: Title, airDate: Released, score: imdbRating}
        : [],
    ),
  );

function parseList(text = ''): string[] {
  const items = text
    .replace(BRACKETED_NOTE, '')
    .split(LIST_SEPARATOR)
    .map(item => item.trim());
  return uniq(items.filter(item => item !== '' && item !== 'None'));
}

/** Parses "95 min", "2 h" or "1 h 30 min". */
function parseMinutes(runtime = ''): number | undefined {
  const hours = /(\d+) h/.exec(runtime)?.[1] ?? 0;
  const minutes = /(\d+) min/.exec(runtime.replaceAll(',', ''))?.[1] ?? 0;
  return countSchema.safeParse(Number(hours) * 60 + Number(minutes)).data;
}

function parseCredits(names: string | undefined, role: CreditRole): CreditReading[] {
  return parseList(names).map(name => ({name, role}));
}

function parseScores(title: OmdbTitle): TitleReading['scores'] {
  const ratings = new Map(title.Ratings.map(({Source, Value}) => [Source, Value]));
  const scores = [
    {source: 'Internet Movie Database', value: title.imdbRating, votes: title.imdbVotes},
    {source: 'Rotten Tomatoes', value: undefined},
    {source: 'Metacritic', value: title.Metascore},
  ] as const;
  return scores.flatMap(score => {
    const value = score.value ?? ratings.get(score.source);
    return value === undefined || Number.isNaN(value) ? [] : {...score, value};
  });
}

/** Returns undefined for a video game, and for the placeholder that OMDb keeps of a merged id. */
export function parseOmdbTitle(title: OmdbTitle): TitleReading | undefined {
  const kind = z.enum(['movie', 'series', 'episode']).safeParse(title.Type).data;
  if (!kind || title.Title === '#DUPE#') {
    return undefined;
  }
  const [year, endYear] = title.Year?.match(/\d{4}/g)?.map(Number) ?? [];
  return {
    kind,
    name: title.Title,
    seriesId: title.seriesID,
    year,
    endYear,
    releaseDate: title.Released,
    runtimeMin: parseMinutes(title.Runtime),
    plot: title.Plot,
    genres: parseList(title.Genre),
    languages: parseList(title.Language),
    countries: parseList(title.Country),
    ageRating: title.Rated,
    poster: title.Poster ? {source: 'omdb', path: new URL(title.Poster).pathname} : undefined,
    scores: parseScores(title),
    credits: [
      ...parseCredits(title.Director, 'director'),
      // For a series, `Writer` holds the people whom IMDb lists as its creators.
      ...parseCredits(title.Writer, kind === 'series' ? 'creator' : 'writer'),
      ...parseCredits(title.Actors, 'actor'),
    ],
    studios: parseList(title.Production).map(name => ({name, role: 'studio'})),
    awardsSummary: title.Awards?.replace(/([a-z])(\d)/, '$1. $2'),
    basedOnNovel: /\([^)]*(?<!graphic )\bnovels?\b/i.test(title.Writer ?? '') || undefined,
    seasonCount: title.totalSeasons,
    seriesStatus: endYear ? 'ended' : undefined,
  };
}

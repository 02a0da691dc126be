import type {Provider} from '@foyer/core/catalogue/titlePage';
import type {TitleReading, TitleReadings} from '../reading';

const WIKIDATA_FIRST: Provider[] = ['wikidata', 'simkl', 'omdb'];
const SIMKL_FIRST: Provider[] = ['simkl', 'omdb', 'wikidata'];
const OMDB_FIRST: Provider[] = ['omdb', 'simkl', 'wikidata'];

/** Credits and studios are combined across providers, in credits.ts. */
type RankedField = Exclude<keyof TitleReading, 'credits' | 'studios'>;

const FIELD_PRECEDENCE: Record<RankedField, Provider[]> = {
  kind: OMDB_FIRST,
  seriesId: OMDB_FIRST,
  isAdult: OMDB_FIRST,
  name: ['omdb', 'wikidata', 'simkl'],
  otherNames: WIKIDATA_FIRST,
  year: OMDB_FIRST,
  endYear: SIMKL_FIRST,
  releaseDate: ['simkl', 'wikidata', 'omdb'],
  runtimeMin: OMDB_FIRST,
  plot: OMDB_FIRST,
  fullPlot: OMDB_FIRST,
  genres: OMDB_FIRST,
  // Simkl gives only one language and one country.
  languages: ['omdb', 'wikidata', 'simkl'],
  countries: ['omdb', 'wikidata', 'simkl'],
  ageRating: OMDB_FIRST,
  scores: OMDB_FIRST,
  awardsSummary: OMDB_FIRST,
  poster: SIMKL_FIRST,
  backdrop: SIMKL_FIRST,
  trailers: SIMKL_FIRST,
  seriesStatus: SIMKL_FIRST,
  seasonCount: SIMKL_FIRST,
  episodeCount: SIMKL_FIRST,
  episodes: SIMKL_FIRST,
  watchLinks: WIKIDATA_FIRST,
  awards: WIKIDATA_FIRST,
  nominations: WIKIDATA_FIRST,
  filmingLocations: WIKIDATA_FIRST,
  settings: WIKIDATA_FIRST,
  basedOnNovel: WIKIDATA_FIRST,
  sourceWorks: WIKIDATA_FIRST,
  franchise: WIKIDATA_FIRST,
  externalIds: WIKIDATA_FIRST,
};

function isPresent<Value>(value: Value): value is NonNullable<Value> {
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}

/** Returns the providers' non-empty values of `field`, the winner's first. */
export function listValues<Field extends RankedField>(
  readings: TitleReadings,
  field: Field,
): NonNullable<TitleReading[Field]>[] {
  return FIELD_PRECEDENCE[field].map(provider => readings[provider]?.[field]).filter(isPresent);
}

export function pickValue<Field extends RankedField>(
  readings: TitleReadings,
  field: Field,
): TitleReading[Field] | undefined {
  return listValues(readings, field)[0];
}

import type {SeriesStatus} from '@foyer/core/catalogue/episodes';
import type {ExternalIds} from '@foyer/core/catalogue/ids';
import type {TitleKind} from '@foyer/core/catalogue/titleCard';
import type {
  CreditRole,
  Provider,
  ScoreSource,
  StudioRole,
  Trailer,
} from '@foyer/core/catalogue/titlePage';
import type {Day, PartialDate} from '@foyer/core/dates';
import type {EntityKind} from './tables';

/** Locates an image at a provider, or in the entry point's local image source. Never a URL. */
export interface ImageReference {
  source: 'simklPoster' | 'simklFanart' | 'simklEpisode' | 'commons' | 'omdb' | 'local';
  path: string;
}

export interface CreditReading {
  /** Absent when the provider knows the person only by name. */
  personId?: string;
  name: string;
  role: CreditRole;
  character?: string;
}

export interface StudioReading {
  /** Absent when the provider knows the studio only by name. */
  id?: string;
  name: string;
  role: StudioRole;
}

export interface EpisodeReading {
  season: number;
  number: number;
  name?: string;
  airDate?: Day;
  runtimeMin?: number;
  score?: number;
  plot?: string;
  still?: ImageReference;
}

/**
 * One provider's complete account of a title. An unknown field is absent. Genres, languages,
 * countries and the age rating are in the provider's own words; the merge normalizes them.
 */
export interface TitleReading {
  kind: TitleKind | 'episode';
  name: string;
  /** For an episode, the IMDb id of its series. */
  seriesId?: string;
  isAdult?: boolean;
  otherNames?: string[];
  year?: number;
  endYear?: number;
  releaseDate?: PartialDate;
  runtimeMin?: number;
  plot?: string;
  fullPlot?: string;
  genres?: string[];
  languages?: string[];
  countries?: string[];
  ageRating?: string;
  poster?: ImageReference;
  backdrop?: ImageReference;
  /** `value` is on the source's own scale: out of 10 for IMDb and Simkl, else out of 100. */
  scores?: {source: ScoreSource; value: number; votes?: number}[];
  trailers?: Trailer[];
  watchLinks?: {serviceId: string; url: string}[];
  credits?: CreditReading[];
  studios?: StudioReading[];
  awards?: string[];
  nominations?: string[];
  awardsSummary?: string;
  filmingLocations?: string[];
  settings?: string[];
  basedOnNovel?: boolean;
  sourceWorks?: string[];
  franchise?: {id: string; name?: string; order?: number};
  seriesStatus?: SeriesStatus;
  seasonCount?: number;
  episodeCount?: number;
  episodes?: EpisodeReading[];
  externalIds?: ExternalIds;
}

export type TitleReadings = Partial<Record<Provider, TitleReading>>;

/** New readings of one title. A provider that is absent keeps its stored reading. */
export interface TitleUpdate {
  titleId: string;
  readings: TitleReadings;
}

/** Wikidata's account of a person or a studio. */
export interface EntityReading {
  id: string;
  kind: EntityKind;
  name: string;
  description?: string;
  image?: ImageReference;
  birthDate?: PartialDate;
  birthPlace?: string;
  deathDate?: PartialDate;
  country?: string;
  foundedYear?: number;
  externalIds?: ExternalIds;
}

/** One credit of a whole filmography, whether or not its title is stored. */
export interface FilmographyCreditReading {
  titleId: string;
  kind: TitleKind;
  name: string;
  releaseDate?: PartialDate;
  role: CreditRole | StudioRole;
  character?: string;
}

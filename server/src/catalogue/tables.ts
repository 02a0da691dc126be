import type {SeriesStatus} from '@foyer/core/catalogue/episodes';
import type {ExternalSource} from '@foyer/core/catalogue/ids';
import type {TitleKind} from '@foyer/core/catalogue/titleCard';
import type {CreditRole, Provider, StudioRole, TitlePage} from '@foyer/core/catalogue/titlePage';
import type {Day, PartialDate} from '@foyer/core/dates';
import type {Generated} from 'kysely';
import type {ImageReference, TitleReading} from './reading';

export interface TitlesTable {
  id: string;
  kind: TitleKind;
  name: string;
  otherNames: Generated<string[]>;
  year: number | null;
  releaseDate: PartialDate | null;
  runtimeMin: number | null;
  ageRating: string | null;
  genres: Generated<string[]>;
  languages: Generated<string[]>;
  countries: Generated<string[]>;
  score: number | null;
  /** Metacritic's score out of 100, else Rotten Tomatoes' percentage. */
  criticScore: number | null;
  /** The vote count. */
  popularity: Generated<number>;
  posterUrl: string | null;
  backdropUrl: string | null;
  plot: Generated<string>;
  /** Every provider's distinct plots, one per line, for story search. */
  storyText: Generated<string>;
  awards: Generated<string[]>;
  filmingLocations: Generated<string[]>;
  settings: Generated<string[]>;
  basedOnNovel: Generated<boolean>;
  franchiseId: string | null;
  franchiseName: string | null;
  franchiseOrder: number | null;
  seriesStatus: SeriesStatus | null;
  /** Equal for titles with the same kind and defining genres. */
  genreGroup: string | null;
  /** Makes a change to the episodes a change to this row, which raises `updatedAt`. */
  episodesHash: string | null;
  /** False for a title that left the catalogue and is kept only because users reference it. */
  isListed: Generated<boolean>;
  updatedAt: Generated<Date>;
}

export type ExclusionReason = 'before_1980' | 'episode' | 'adult';
export type EntityKind = 'person' | 'studio';

export interface CatalogueTables {
  titles: TitlesTable;
  /** Each provider's last good reading of a stored or excluded title. */
  titleReadings: {titleId: string; provider: Provider; reading: TitleReading; fetchedAt: Date};
  /** Replies of the title route. A write deletes the rows that it makes stale. */
  titlePages: {titleId: string; body: TitlePage; shownTitleIds: string[]; builtAt: Date};
  /** IMDb ids that were merged into another id. */
  titleAliases: {aliasId: string; titleId: string};
  /** Known IMDb ids that the catalogue does not hold. */
  excludedTitles: {
    id: string;
    reason: ExclusionReason;
    kind: TitleReading['kind'] | null;
    name: string;
    year: number | null;
    seriesId: string | null;
  };
  episodes: {
    titleId: string;
    season: number;
    number: number;
    name: string | null;
    airDate: Day | null;
    runtimeMin: number | null;
    score: number | null;
    plot: string | null;
    stillUrl: string | null;
  };
  /** People and studios. */
  entities: {
    id: string;
    kind: EntityKind;
    name: string;
    description: string | null;
    imageUrl: string | null;
    imageCreditUrl: string | null;
    birthDate: PartialDate | null;
    birthPlace: string | null;
    deathDate: PartialDate | null;
    country: string | null;
    foundedYear: number | null;
    /** Grows with the votes of the entity's titles; ranks search results. */
    popularity: Generated<number>;
    updatedAt: Generated<Date>;
  };
  /** The credits of stored titles, and of titles excluded as `before_1980`. */
  credits: {
    entityId: string;
    titleId: string;
    role: CreditRole | StudioRole;
    character: string | null;
    /** The zero-based index among the title's credits with this role. */
    billingOrder: number;
    titlePopularity: Generated<number>;
  };
  /** Whole filmographies from Wikidata, including titles that are not stored. */
  filmographyCredits: {
    entityId: string;
    titleId: string;
    role: CreditRole | StudioRole;
    character: string | null;
    kind: TitleKind;
    name: string;
    releaseDate: PartialDate | null;
  };
  /** The image behind each key that the catalogue has issued. */
  artwork: ImageReference & {key: string};
  externalIds: {
    source: ExternalSource;
    externalId: string;
    targetKind: 'title' | EntityKind;
    targetId: string;
  };
}

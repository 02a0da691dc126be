import type {SeriesStatus} from '@foyer/core/catalogue/episodes';
import type {ExternalSource} from '@foyer/core/catalogue/ids';
import type {TitleKind} from '@foyer/core/catalogue/titleCard';
import type {CreditRole, StudioRole} from '@foyer/core/catalogue/titlePage';
import type {Day, PartialDate} from '@foyer/core/dates';
import type {Generated} from 'kysely';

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
  updatedAt: Generated<Date>;
}

export type ExclusionReason = 'before_1980' | 'episode' | 'adult';
export type EntityKind = 'person' | 'studio';

export interface CatalogueTables {
  titles: TitlesTable;
  /** IMDb ids that were merged into another id. */
  titleAliases: {aliasId: string; titleId: string};
  /** Known IMDb ids that the catalogue does not hold. */
  excludedTitles: {
    id: string;
    reason: ExclusionReason;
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
    /** Grows with the votes of the entity's titles; ranks search results. */
    popularity: Generated<number>;
    updatedAt: Generated<Date>;
  };
  credits: {
    entityId: string;
    titleId: string;
    role: CreditRole | StudioRole;
    character: string | null;
    billingOrder: number;
  };
  externalIds: {
    source: ExternalSource;
    externalId: string;
    targetKind: 'title' | EntityKind;
    targetId: string;
  };
}

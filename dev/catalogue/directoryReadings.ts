import {hash} from 'node:crypto';
import type {TitleKind} from '@foyer/core/catalogue/titleCard';
import {type CreditRole, scoreSourceSchema, type StudioRole} from '@foyer/core/catalogue/titlePage';
import {foldText} from '@foyer/core/text';
import type {
  CreditReading,
  EpisodeReading,
  ImageReference,
  StudioReading,
  TitleReading,
  TitleUpdate,
} from '@foyer/server/catalogue/reading';
import type {EntityKind} from '@foyer/server/catalogue/tables';

export const ART_DIRECTORY = 'art';

/** `cast` starts with the stars and can continue in order of appearance; `roles` is by billing. */
const STAR_COUNT = 3;

/** One line of titles.jsonl.gz or before-1980.jsonl.gz. */
export interface TitleRecord extends Pick<
  TitleReading,
  | 'name'
  | 'year'
  | 'releaseDate'
  | 'runtimeMin'
  | 'plot'
  | 'genres'
  | 'languages'
  | 'countries'
  | 'ageRating'
  | 'awards'
  | 'awardsSummary'
  | 'filmingLocations'
  | 'settings'
  | 'basedOnNovel'
> {
  id: string;
  kind: TitleKind;
  longPlot?: string;
  overview?: string;
  scores?: {source: string; value: string}[];
  popularity?: number;
  directors?: string[];
  creators?: string[];
  writers?: string[];
  cast?: string[];
  roles?: {name: string; character?: string}[];
  studio?: string;
  studios?: string[];
  network?: string;
  seasons?: number;
  franchiseId?: string;
  franchiseName?: string;
  franchiseOrder?: number;
  wikidataId?: string;
  wikipediaTitle?: string;
  rottenTomatoesId?: string;
}

/** Derives a stable id from a name, ignoring case, accents and punctuation. */
export function createLocalId(kind: EntityKind, name: string): string {
  const key = foldText(name).replace(/[\s.,'’-]/g, '');
  return `L${hash('sha1', `${kind}:${key}`).slice(0, 14)}`;
}

function listCredits({
  directors = [],
  creators = [],
  writers = [],
  cast = [],
  roles = [],
}: TitleRecord): CreditReading[] {
  const toCredit = (role: CreditRole, name: string, character?: string): CreditReading => ({
    personId: createLocalId('person', name),
    name,
    role,
    character,
  });
  return [
    ...directors.map(name => toCredit('director', name)),
    ...creators.map(name => toCredit('creator', name)),
    ...writers.map(name => toCredit('writer', name)),
    ...cast.slice(0, STAR_COUNT).map(name => toCredit('actor', name)),
    ...roles.map(({name, character}) => toCredit('actor', name, character)),
    ...cast.slice(STAR_COUNT).map(name => toCredit('actor', name)),
  ];
}

function listStudios({studio, studios = [], network}: TitleRecord): StudioReading[] {
  const toStudios = (role: StudioRole, names: (string | undefined)[]): StudioReading[] =>
    [...new Set(names)].flatMap(name =>
      name ? {id: createLocalId('studio', name), name, role} : [],
    );
  return [...toStudios('studio', [studio, ...studios]), ...toStudios('network', [network])];
}

function listScores({scores = [], popularity}: TitleRecord): TitleReading['scores'] {
  return scoreSourceSchema.options.flatMap(source => {
    const score = scores.find(candidate => candidate.source === source);
    const votes = source === 'Internet Movie Database' ? popularity : undefined;
    return score ? {source, value: Number.parseFloat(score.value), votes} : [];
  });
}

/** Splits `record` into the reading that each provider would have supplied. */
export function toTitleUpdate(
  record: TitleRecord,
  episodes: EpisodeReading[] | undefined,
  artFileNames: Set<string>,
): TitleUpdate {
  const {id, kind, name, year, franchiseId} = record;
  const findImage = (fileName: string): ImageReference | undefined =>
    artFileNames.has(fileName)
      ? {source: 'local', path: `${ART_DIRECTORY}/${fileName}`}
      : undefined;

  const omdbFields = {
    releaseDate: record.releaseDate,
    runtimeMin: record.runtimeMin,
    plot: record.plot,
    fullPlot: record.longPlot,
    genres: record.genres,
    languages: record.languages,
    countries: record.countries,
    ageRating: record.ageRating,
    scores: listScores(record),
    awardsSummary: record.awardsSummary,
    seasonCount: record.seasons,
  };
  const simklFields = {
    plot: record.overview,
    poster: findImage(`${id}.poster.jpg`),
    backdrop: findImage(`${id}.backdrop.jpg`),
    episodes,
  };
  const wikidataFields = {
    credits: listCredits(record),
    studios: listStudios(record),
    awards: record.awards,
    filmingLocations: record.filmingLocations,
    settings: record.settings,
    basedOnNovel: record.basedOnNovel,
    franchise: franchiseId
      ? {id: franchiseId, name: record.franchiseName, order: record.franchiseOrder}
      : undefined,
    externalIds: {
      wikidata: record.wikidataId,
      wikipedia: record.wikipediaTitle,
      rottenTomatoes: record.rottenTomatoesId,
    },
  };
  const toReading = (fields: Partial<TitleReading>): TitleReading | undefined =>
    Object.values(fields).some(Boolean) ? {kind, name, year, ...fields} : undefined;
  return {
    titleId: id,
    readings: {
      omdb: toReading(omdbFields),
      simkl: toReading(simklFields),
      wikidata: toReading(wikidataFields),
    },
  };
}

import {range} from 'es-toolkit';

export interface StandInEntity {
  id: string;
  name: string;
}

/** The facts of one title, which each stand-in serves in its provider's format. */
export interface StandInTitle {
  id: string;
  kind: 'movie' | 'series';
  name: string;
  releaseDate: string;
  ageRating: string;
  runtimeMin: number;
  plot: string;
  sitelinkCount: number;
  director: StandInEntity;
  cast: (StandInEntity & {character: string})[];
  studio: StandInEntity;
  episodes: {season: number; number: number; airDate: string}[];
}

export const ET: StandInTitle = {
  id: 'tt0083866',
  kind: 'movie',
  name: 'E.T. the Extra-Terrestrial',
  releaseDate: '1982-06-11',
  ageRating: 'PG',
  runtimeMin: 115,
  plot: 'A boy hides a stranded alien.',
  sitelinkCount: 90,
  director: {id: 'Q8877', name: 'Steven Spielberg'},
  cast: [
    {id: 'Q900001', name: 'Henry Thomas', character: 'Elliott'},
    {id: 'Q900002', name: 'Drew Barrymore', character: 'Gertie'},
  ],
  studio: {id: 'Q168383', name: 'Universal Pictures'},
  episodes: [],
};

/** The stand-ins derive a title's Simkl id from its IMDb id. */
export function getNumericId(title: StandInTitle): number {
  return Number(title.id.slice('tt'.length));
}

export function getItemId(title: StandInTitle): string {
  return `Q${1_000_000_000 + getNumericId(title)}`;
}

export function getReleaseYear(title: StandInTitle): number {
  return parseInt(title.releaseDate, 10);
}

function createPerson(index: number): StandInEntity {
  return {id: `Q${2_000_000_000 + index}`, name: `Person ${index}`};
}

/** Creates a fictional title that shares people and a studio with others. Each tenth is a series. */
export function createTitle(index: number, overrides: Partial<StandInTitle> = {}): StandInTitle {
  const year = 1980 + (index % 40);
  const isSeries = index % 10 === 0;
  return {
    id: `tt${8_000_000 + index}`,
    kind: isSeries ? 'series' : 'movie',
    name: `Title ${index}`,
    releaseDate: `${year}-03-01`,
    ageRating: isSeries ? 'TV-PG' : 'PG-13',
    runtimeMin: isSeries ? 45 : 100,
    plot: `The story of title ${index}.`,
    sitelinkCount: index % 97,
    director: createPerson(Math.floor(index / 5)),
    cast: range(1, 7).map(offset => ({
      ...createPerson(index + offset * offset),
      character: `Part ${offset}`,
    })),
    studio: {id: `Q${3_000_000_000 + (index % 200)}`, name: `Studio ${index % 200}`},
    episodes: (isSeries ? [1, 2] : []).flatMap(season =>
      [1, 2, 3].map(number => ({season, number, airDate: `${year + season - 1}-03-0${number}`})),
    ),
    ...overrides,
  };
}

export function createTitles(count: number): StandInTitle[] {
  return range(1, count + 1).map(index => createTitle(index));
}

import {getItemId, type StandInEntity, type StandInTitle} from './titles';

/** An item id, a string, a time, a quantity or a monolingual text, as in Wikidata's REST API. */
export type Value =
  | string
  | {time: string; precision: number}
  | {amount: string; unit: string}
  | {text: string; language: string};

export interface Statement {
  property: string;
  /** Absent for "unknown value". */
  value?: Value;
  qualifiers?: {property: string; value?: Value}[];
  rank?: 'preferred' | 'normal' | 'deprecated';
}

export interface StandInItem {
  id: string;
  labels: Record<string, string>;
  description?: string;
  aliases?: string[];
  article?: string;
  sitelinkCount?: number;
  modifiedAt?: Date;
  statements: Statement[];
}

export function isItemId(value: string): boolean {
  return /^Q\d+$/.test(value);
}

/** Builds a time value from YYYY, YYYY-MM or YYYY-MM-DD. */
export function toTime(date: string): Value {
  return {time: `+${date.padEnd(10, '-00')}T00:00:00Z`, precision: 8 + date.split('-').length};
}

export function createItem(id: string, name: string, statements: Statement[] = []): StandInItem {
  return {id, labels: {en: name}, statements};
}

export const TERM_ITEMS = [
  createItem('Q30', 'United States'),
  createItem('Q65', 'Los Angeles'),
  createItem('Q1860', 'English'),
  createItem('Q471839', 'science fiction film'),
];

function toPersonItem({id, name}: StandInEntity): StandInItem {
  return {
    id,
    labels: {mul: name},
    description: 'film professional',
    statements: [
      {property: 'P31', value: 'Q5'},
      {property: 'P345', value: id.replace('Q', 'nm')},
      {property: 'P18', value: `${name}.jpg`},
      {property: 'P569', value: toTime('1950-05-04')},
      {property: 'P19', value: 'Q65'},
    ],
  };
}

function toStudioItem({id, name}: StandInEntity): StandInItem {
  return createItem(id, name, [
    {property: 'P345', value: id.replace('Q', 'co')},
    {property: 'P154', value: `${name} logo.svg`},
    {property: 'P17', value: 'Q30'},
    {property: 'P571', value: toTime('1912')},
  ]);
}

export function toTitleItem(title: StandInTitle): StandInItem {
  const isMovie = title.kind === 'movie';
  return {
    id: getItemId(title),
    labels: {en: title.name},
    article: title.name,
    sitelinkCount: title.sitelinkCount,
    statements: [
      {property: 'P31', value: isMovie ? 'Q11424' : 'Q1259759'},
      {property: 'P345', value: title.id},
      {property: isMovie ? 'P577' : 'P580', value: toTime(title.releaseDate)},
      {
        property: 'P2047',
        value: {amount: `+${title.runtimeMin}`, unit: 'http://www.wikidata.org/entity/Q7727'},
      },
      {property: 'P136', value: 'Q471839'},
      {property: 'P364', value: 'Q1860'},
      {property: 'P915', value: 'Q65'},
      {property: 'P6127', value: `slug-${title.id}`},
      {property: 'P272', value: title.studio.id},
      {property: 'P57', value: title.director.id},
      ...title.cast.map(({id, character}) => ({
        property: 'P161',
        value: id,
        qualifiers: [{property: 'P4633', value: character}],
      })),
    ],
  };
}

/** Returns the items of a title, its people and its studio. */
export function toItems(title: StandInTitle): StandInItem[] {
  return [
    toTitleItem(title),
    ...[title.director, ...title.cast].map(toPersonItem),
    toStudioItem(title.studio),
  ];
}

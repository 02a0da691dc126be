import type {PartialDate} from '@foyer/core/dates';
import {normalizeCountry} from '../../catalogue/merge/vocabulary';
import type {TitleReading} from '../../catalogue/reading';
import {getYear} from '../fields';
import {PROPERTIES} from './identifiers';
import {
  dateSchema,
  getBestValues,
  getClaims,
  getClaimValue,
  getQualifiers,
  getValues,
  type Item,
  itemIdSchema,
} from './item';
import type {Labels} from './references';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const TERRITORY_NAMES = new Set([
  ...LETTERS.flatMap(first => LETTERS.flatMap(second => normalizeCountry(first + second) ?? [])),
  'West Germany',
  'North America',
  'worldwide',
]);

function isTerritory(placeName: string): boolean {
  return TERRITORY_NAMES.has(normalizeCountry(placeName) ?? '');
}

/** Ignores a year or a month that contains a more precise date. */
export function findEarliestDate(dates: PartialDate[]): PartialDate | undefined {
  return dates.filter(date => !dates.some(other => other.startsWith(`${date}-`))).sort()[0];
}

/** A release at a festival or in one city is a premiere; one in a country is public. */
function listPublicReleaseDates(item: Item, labels: Labels): PartialDate[] {
  return getClaims(item, PROPERTIES.publicationDate)
    .filter(claim => {
      const placeIds = getQualifiers(claim, PROPERTIES.publicationPlace, itemIdSchema);
      return placeIds.length === 0 || placeIds.some(id => isTerritory(labels.get(id)?.name ?? ''));
    })
    .flatMap(claim => getClaimValue(claim, dateSchema) ?? []);
}

export function parseDates(
  item: Item,
  kind: TitleReading['kind'],
  labels: Labels,
): Pick<TitleReading, 'year' | 'releaseDate' | 'endYear' | 'seriesStatus'> {
  const publicDate = findEarliestDate(listPublicReleaseDates(item, labels));
  if (kind !== 'series') {
    const firstDate = findEarliestDate(getValues(item, PROPERTIES.publicationDate, dateSchema));
    return {year: getYear(firstDate), releaseDate: publicDate};
  }
  const releaseDate =
    findEarliestDate(getValues(item, PROPERTIES.startTime, dateSchema)) ?? publicDate;
  const endYear = getYear(getBestValues(item, PROPERTIES.endTime, dateSchema).sort().at(-1));
  return {
    year: getYear(releaseDate),
    releaseDate,
    endYear,
    seriesStatus: endYear ? 'ended' : undefined,
  };
}

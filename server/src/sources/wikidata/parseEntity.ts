import type {EntityReading} from '../../catalogue/reading';
import type {EntityKind} from '../../catalogue/tables';
import {getYear, textSchema} from '../fields';
import {ITEMS, PROPERTIES} from './identifiers';
import {
  dateSchema,
  getBestValues,
  getExternalIds,
  getItemIds,
  getItemName,
  getValues,
  type Item,
  itemIdSchema,
} from './item';
import type {Labels} from './references';

/** Returns the kind that the item's own statements imply, if any. */
export function inferEntityKind(item: Item): EntityKind | undefined {
  if (getItemIds(item, PROPERTIES.instanceOf).includes(ITEMS.human)) {
    return 'person';
  }
  const isCompany = getValues(item, PROPERTIES.imdbId, textSchema).some(id => id.startsWith('co'));
  return isCompany ? 'studio' : undefined;
}

/** Lists the items whose labels `parseEntity` needs. */
export function listEntityReferences(item: Item): string[] {
  return getItemIds(item, PROPERTIES.birthPlace, PROPERTIES.country);
}

export function parseEntity(
  item: Item,
  kind: EntityKind,
  labels: Labels,
): EntityReading | undefined {
  const name = getItemName(item);
  if (!name) {
    return undefined;
  }
  const getLabel = (property: string): string | undefined =>
    getBestValues(item, property, itemIdSchema).flatMap(id => labels.get(id)?.name ?? [])[0];
  const [fileName] = getBestValues(
    item,
    kind === 'person' ? PROPERTIES.image : PROPERTIES.logo,
    textSchema,
  );
  const entity: EntityReading = {
    id: item.id,
    kind,
    name,
    description: item.descriptions?.en,
    image: fileName ? {source: 'commons', path: fileName} : undefined,
    externalIds: getExternalIds(item),
  };
  if (kind === 'person') {
    return {
      ...entity,
      birthDate: getBestValues(item, PROPERTIES.birthDate, dateSchema)[0],
      birthPlace: getLabel(PROPERTIES.birthPlace),
      deathDate: getBestValues(item, PROPERTIES.deathDate, dateSchema)[0],
    };
  }
  return {
    ...entity,
    country: getLabel(PROPERTIES.country),
    foundedYear: getYear(getBestValues(item, PROPERTIES.inception, dateSchema)[0]),
  };
}

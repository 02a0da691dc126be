import type {Day} from '@foyer/core/dates';
import type {EntityReading, TitleUpdate} from '@foyer/server/catalogue/reading';

export function buildSampleCatalogue(_today: Day): {
  entities: EntityReading[];
  titles: TitleUpdate[];
} {
  return {entities: [], titles: []};
}

import type {PartialDate} from '@foyer/core/dates';
import type {ImageReference} from '@foyer/server/catalogue/reading';
import type {SampleTitle} from '../sampleTitle';

type SampleImageType = 'poster' | 'backdrop' | 'still' | 'portrait' | 'logo';

export function createImageReference(type: SampleImageType, key: string): ImageReference {
  return {source: 'local', path: `${type}/${key}`};
}

export function createReleaseFields(
  releaseDate: PartialDate,
): Pick<SampleTitle, 'year' | 'releaseDate'> {
  return {year: Number(releaseDate.slice(0, 'YYYY'.length)), releaseDate};
}

/** Links point to example.com because no real service has a page for a fictional title. */
export function createMediaFields(
  id: string,
  serviceIds: string[] = [],
): Pick<SampleTitle, 'id' | 'poster' | 'backdrop' | 'trailers' | 'watchLinks'> {
  return {
    id,
    poster: createImageReference('poster', id),
    backdrop: createImageReference('backdrop', id),
    trailers: [
      {type: 'teaser', url: `https://example.com/teasers/${id}`},
      {type: 'trailer', url: `https://example.com/trailers/${id}`},
    ],
    watchLinks: serviceIds.map(serviceId => ({
      serviceId,
      url: `https://example.com/${serviceId}/${id}`,
    })),
  };
}

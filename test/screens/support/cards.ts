import type {TitleCard} from '@foyer/core/catalogue/titleCard';

export function createTitleCard(fields: Partial<TitleCard>): TitleCard {
  return {
    id: 'tt0000001',
    kind: 'movie',
    name: 'Title',
    year: 2000,
    releaseDate: null,
    runtimeMin: null,
    ageRating: null,
    genres: [],
    score: null,
    posterUrl: null,
    backdropUrl: null,
    ...fields,
  };
}

import type {Genre} from '@foyer/core/catalogue/vocabulary';
import type {MergedTitle} from '../merge/mergeReadings';

const DEFINING_GENRE_COUNT = 2;

/** From the genre that says most about a title to the one that says least. */
const GENRES_BY_SPECIFICITY: Genre[] = [
  'Documentary',
  'Animation',
  'Reality',
  'Game Show',
  'Talk Show',
  'Western',
  'Horror',
  'Sci-Fi',
  'Musical',
  'Sport',
  'War',
  'Family',
  'Fantasy',
  'Music',
  'Crime',
  'Biography',
  'Comedy',
  'Action',
  'Mystery',
  'Romance',
  'History',
  'Thriller',
  'Adventure',
  'News',
  'Drama',
  'Short',
];

export function listDefiningGenres(genres: string[]): Genre[] {
  return GENRES_BY_SPECIFICITY.filter(genre => genres.includes(genre)).slice(
    0,
    DEFINING_GENRE_COUNT,
  );
}

/** Returns a key shared by titles with the same kind and defining genres. */
export function getGenreGroup({kind, genres}: MergedTitle): string | null {
  return genres.length > 0 ? [kind, ...listDefiningGenres(genres)].join() : null;
}

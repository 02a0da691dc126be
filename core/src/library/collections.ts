import {compareNewestFirst, type LibraryTitle} from './libraryTitle';
import type {TrackFields} from './records';

export const COLLECTION_NAMES = [
  'watchlist',
  'watched',
  'favorites',
  'ratings',
  'following',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

type Comparator = (first: LibraryTitle, second: LibraryTitle) => number;

function compareByLastChange(field: keyof TrackFields): Comparator {
  return (first, second) =>
    (second.trackState.stamps[field] ?? 0) - (first.trackState.stamps[field] ?? 0) ||
    (first.card.name < second.card.name ? -1 : 1);
}

const getRating = (title: LibraryTitle): number => title.trackState.fields.rating ?? 0;
const compareByRatingTime = compareByLastChange('rating');

const COLLECTIONS: Record<
  CollectionName,
  {includes(title: LibraryTitle): boolean; compare: Comparator}
> = {
  watchlist: {
    includes: title => title.trackState.fields.onWatchlist,
    compare: compareByLastChange('onWatchlist'),
  },
  watched: {
    includes: title => title.viewings.length > 0,
    compare: ({viewings: [first]}, {viewings: [second]}) =>
      first && second ? compareNewestFirst(first, second) : 0,
  },
  favorites: {
    includes: title => title.trackState.fields.favorite,
    compare: compareByLastChange('favorite'),
  },
  ratings: {
    includes: title => getRating(title) > 0,
    compare: (first, second) =>
      getRating(second) - getRating(first) || compareByRatingTime(first, second),
  },
  following: {
    includes: title => title.trackState.fields.following,
    compare: compareByLastChange('following'),
  },
};

export function listCollection(titles: LibraryTitle[], name: CollectionName): LibraryTitle[] {
  return titles.filter(COLLECTIONS[name].includes).sort(COLLECTIONS[name].compare);
}

export function countCollection(titles: LibraryTitle[], name: CollectionName): number {
  return titles.filter(COLLECTIONS[name].includes).length;
}

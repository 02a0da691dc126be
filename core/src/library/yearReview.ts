import {isWatchedIn} from './diary';
import type {LibraryTitle} from './libraryTitle';
import {MAX_RATING, RATING_STEP} from './records';

export interface YearReview {
  viewingCount: number;
  totalMinutes: number;
  /** One bin per half star, in ascending order. */
  histogram: {rating: number; viewingCount: number}[];
  /** The release decade with the most viewings. The more recent decade wins a tie. */
  favoriteDecade: {decade: number; viewingCount: number} | null;
}

function findFavoriteDecade(releaseYears: number[]): YearReview['favoriteDecade'] {
  const countsByDecade = new Map<number, number>();
  for (const year of releaseYears) {
    const decade = year - (year % 10);
    countsByDecade.set(decade, (countsByDecade.get(decade) ?? 0) + 1);
  }
  const [favorite] = [...countsByDecade]
    .map(([decade, viewingCount]) => ({decade, viewingCount}))
    .sort(
      (first, second) => second.viewingCount - first.viewingCount || second.decade - first.decade,
    );
  return favorite ?? null;
}

/** Summarizes the viewings dated in `year`. A viewing without a rating counts with its title's. */
export function buildYearReview(titles: LibraryTitle[], year: string): YearReview {
  const viewings = titles.flatMap(({card, trackState, viewings: entries}) =>
    entries
      .filter(entry => isWatchedIn(entry, year))
      .map(entry => ({card, rating: entry.fields.rating ?? trackState.fields.rating})),
  );
  return {
    viewingCount: viewings.length,
    totalMinutes: viewings.reduce((total, {card}) => total + (card.runtimeMin ?? 0), 0),
    histogram: Array.from({length: MAX_RATING / RATING_STEP}, (_, index) => {
      const rating = (index + 1) * RATING_STEP;
      return {rating, viewingCount: viewings.filter(viewing => viewing.rating === rating).length};
    }),
    favoriteDecade: findFavoriteDecade(viewings.flatMap(({card}) => card.year ?? [])),
  };
}

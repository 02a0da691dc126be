import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {buildLibraryTitle, type LibraryTitle} from '@foyer/core/library/libraryTitle';
import {useDeferredValue, useMemo} from 'react';
import {useLibrary} from '../store/library';

/** The user's records of one title, which are empty for an untracked title. */
export function useLibraryTitle(card: TitleCard): LibraryTitle {
  return useLibrary(state => state.view.titles.get(card.id)) ?? buildLibraryTitle(card, []);
}

/** Every title of the library. The value is deferred, so a tapped control paints before lists do. */
export function useLibraryTitles(): LibraryTitle[] {
  const view = useDeferredValue(useLibrary(state => state.view));
  return useMemo(() => [...view.titles.values()], [view]);
}

/** The caller re-renders only when this title's status changes. */
export function useTrackingStatus(titleId: string): 'watchlist' | 'watched' | null {
  return useLibrary(state => {
    const title = state.view.titles.get(titleId);
    // A viewing clears the watchlist flag, so a title with both is waiting for a rewatch.
    if (title?.trackState.fields.onWatchlist) {
      return 'watchlist';
    }
    return title?.viewings.length ? 'watched' : null;
  });
}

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

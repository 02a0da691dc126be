import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {foldText} from '@foyer/core/text';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {stateStorage} from '../services/storage';

const MAX_RECENT_SEARCHES = 20;

export interface RecentSearch {
  text: string;
  mode: 'name' | 'story';
  at: string;
  /** The first results, shown when the search is repeated offline. */
  titles: TitleCard[];
}

/** Newest first. They never leave the device. */
export const useRecentSearches = create<{searches: RecentSearch[]}>()(
  persist((): {searches: RecentSearch[]} => ({searches: []}), {
    name: 'recentSearches',
    version: 1,
    storage: createJSONStorage(() => stateStorage),
  }),
);

/** Moves the search to the top. Without `titles`, it keeps the results recorded earlier. */
export function recordSearch(text: string, mode: RecentSearch['mode'], titles?: TitleCard[]): void {
  useRecentSearches.setState(({searches}) => {
    const previous = searches.find(
      search => search.mode === mode && foldText(search.text) === foldText(text),
    );
    const at = new Date().toISOString();
    const latest = {text, mode, at, titles: titles ?? previous?.titles ?? []};
    const others = searches.filter(search => search !== previous);
    return {searches: [latest, ...others].slice(0, MAX_RECENT_SEARCHES)};
  });
}

export function clearRecentSearches(): void {
  useRecentSearches.setState({searches: []});
}

/** Returns the recorded titles that match `text` by name or by search; all of them if none does. */
export function findRecentTitles(searches: RecentSearch[], text: string): TitleCard[] {
  const containsText = (value: string): boolean => foldText(value).includes(foldText(text));
  const matches = searches.flatMap(search =>
    search.titles.filter(title => containsText(search.text) || containsText(title.name)),
  );
  const titles = matches.length > 0 ? matches : searches.flatMap(search => search.titles);
  return [...new Map(titles.map(title => [title.id, title])).values()];
}

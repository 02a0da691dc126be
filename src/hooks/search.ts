import type {TitleFilters} from '@foyer/core/catalogue/filters';
import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {SearchResults} from '@foyer/core/search/search';
import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import {fetchJson} from '../services/api';
import {usePreferences} from './preferences';

const TYPING_DEBOUNCE_MS = 120;

export function useDebouncedText(text: string): string {
  return useDebounce(text.trim(), TYPING_DEBOUNCE_MS)[0];
}

function useFamilyFilter(): Pick<TitleFilters, 'family'> {
  return usePreferences().familyMode ? {family: true} : {};
}

/** The first page of titles named like `text`; the best known titles while `text` is empty. */
export function useTitleSearch(text: string): UseQueryResult<TitleCard[]> {
  const params = {q: useDebouncedText(text), ...useFamilyFilter()};
  return useQuery({
    queryKey: ['titleSearch', params],
    queryFn: async ({signal}) => (await fetchJson<SearchResults>('/search', params, signal)).titles,
    placeholderData: keepPreviousData,
  });
}

import type {TitleFilters} from '@foyer/core/catalogue/filters';
import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {type FilterValues, toTitleFilters} from '@foyer/core/search/filterValues';
import type {LinkTarget} from '@foyer/core/search/links';
import type {
  Fact,
  FactValue,
  FactValues,
  SearchMode,
  SearchResults,
} from '@foyer/core/search/search';
import {
  hashKey,
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {millisecondsInMinute} from 'date-fns/constants';
import {useDebounce} from 'use-debounce';
import {fetchJson} from '../services/api';
import {usePreferences} from './preferences';

const TYPING_DEBOUNCE_MS = 120;

/** A search as the user has set it up. */
export interface SearchValues {
  mode: SearchMode;
  query: string;
  /** Shown in place of `query`, for a franchise id. */
  label?: string | null;
  filters: FilterValues;
}

export type SearchQuery = UseInfiniteQueryResult<InfiniteData<SearchResults>>;

export function useDebouncedText(text: string): string {
  return useDebounce(text.trim(), TYPING_DEBOUNCE_MS)[0];
}

function useFamilyParams(): Pick<TitleFilters, 'family'> {
  return usePreferences().familyMode ? {family: true} : {};
}

export function useSearchQuery({mode, query, filters}: SearchValues, enabled = true): SearchQuery {
  const allFilters = {...filters, ...useFamilyParams()};
  const optionsKey = hashKey([mode, allFilters]);
  return useInfiniteQuery({
    queryKey: ['search', optionsKey, query],
    queryFn: ({pageParam: page, signal}) => {
      const params = {q: query, mode, page, ...toTitleFilters(allFilters, new Date())};
      return fetchJson<SearchResults>('/search', params, signal);
    },
    // Fewer titles end in time with every minute.
    ...(filters.endsBy && {staleTime: millisecondsInMinute, refetchInterval: millisecondsInMinute}),
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) => (lastPage.hasMore ? pages.length + 1 : undefined),
    // Results stay up while the user types, but never under filters that they may not pass.
    placeholderData: (data, previousQuery) =>
      enabled && previousQuery?.queryKey[1] === optionsKey ? data : undefined,
    enabled,
  });
}

/** The first page of titles named like `text`; the best known titles while `text` is empty. */
export function useTitleSearchQuery(text: string): UseQueryResult<TitleCard[]> {
  const params = {q: useDebouncedText(text), ...useFamilyParams()};
  return useQuery({
    queryKey: ['titleSearch', params],
    queryFn: async ({signal}) => (await fetchJson<SearchResults>('/search', params, signal)).titles,
    placeholderData: keepPreviousData,
  });
}

export function useFactValuesQuery(fact: Fact, text: string): UseQueryResult<FactValue[]> {
  const params = {q: useDebouncedText(text)};
  return useQuery({
    queryKey: ['factValues', fact, params],
    queryFn: async ({signal}) =>
      (await fetchJson<FactValues>(`/facts/${fact}`, params, signal)).values,
    placeholderData: keepPreviousData,
  });
}

export function useLinkQuery(text: string): UseQueryResult<LinkTarget> {
  return useQuery({
    queryKey: ['link', text],
    queryFn: ({signal}) => fetchJson<LinkTarget>('/resolve', {text}, signal),
  });
}

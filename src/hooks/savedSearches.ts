import type {
  NewSavedSearch,
  SavedSearch,
  SavedSearchList,
  SavedSearchPage,
} from '@foyer/core/search/savedSearches';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {api, fetchJson} from '../services/api';
import {persistQuery, queryClient} from '../services/queryClient';
import {usePreferences} from './preferences';
import {useIsSignedIn} from './session';

const SAVED_SEARCHES_QUERY_KEY = ['savedSearches'];

export function refetchSavedSearches(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: SAVED_SEARCHES_QUERY_KEY});
}

export function useSavedSearchesQuery(): UseQueryResult<SavedSearch[]> {
  // The server filters new matches by the account's Family mode.
  const {familyMode} = usePreferences();
  return useQuery({
    queryKey: [...SAVED_SEARCHES_QUERY_KEY, familyMode],
    queryFn: async () => (await fetchJson<SavedSearchList>('/saved-searches')).savedSearches,
    enabled: useIsSignedIn(),
    persister: persistQuery,
  });
}

export function useNewMatchCount(): number {
  const {data: searches = []} = useSavedSearchesQuery();
  return searches.reduce((count, search) => count + search.newMatchIds.length, 0);
}

/** Fetched once per visit, so that new matches stay on screen after they are marked as seen. */
export function useSavedSearchQuery(id: string): UseQueryResult<SavedSearchPage> {
  const {familyMode} = usePreferences();
  return useQuery({
    queryKey: ['savedSearch', id, familyMode],
    queryFn: () => fetchJson<SavedSearchPage>(`/saved-searches/${encodeURIComponent(id)}`),
    enabled: useIsSignedIn(),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useSaveSearchMutation(): UseMutationResult<unknown, Error, NewSavedSearch> {
  return useMutation({
    mutationFn: (search: NewSavedSearch) => api.post('/saved-searches', search),
    onSuccess: refetchSavedSearches,
  });
}

export function useClearNewMatchesMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id: string) => api.delete(`/saved-searches/${id}/new-matches`),
    onSuccess: refetchSavedSearches,
  });
}

export function useDeleteSavedSearchMutation(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id: string) => api.delete(`/saved-searches/${id}`),
    onSuccess: refetchSavedSearches,
    // The confirmation sheet shows the error.
    onError: undefined,
  });
}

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
import {useSession} from '../store/session';

const LIST_KEY = ['savedSearches'];

function refetchSavedSearches(): Promise<void> {
  return queryClient.invalidateQueries({queryKey: LIST_KEY});
}

export function useSavedSearchesQuery(): UseQueryResult<SavedSearch[]> {
  return useQuery({
    queryKey: LIST_KEY,
    queryFn: async () => (await fetchJson<SavedSearchList>('/saved-searches')).savedSearches,
    enabled: useSession(state => state.token !== null),
    persister: persistQuery,
  });
}

export function useNewMatchCount(): number {
  const {data: searches = []} = useSavedSearchesQuery();
  return searches.reduce((count, search) => count + search.newMatchIds.length, 0);
}

/** Fetched once per visit, so that new matches stay on screen after they are marked as seen. */
export function useSavedSearchQuery(id: string): UseQueryResult<SavedSearchPage> {
  return useQuery({
    queryKey: ['savedSearch', id],
    queryFn: () => fetchJson<SavedSearchPage>(`/saved-searches/${encodeURIComponent(id)}`),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useSaveSearch(): UseMutationResult<unknown, Error, NewSavedSearch> {
  return useMutation({
    mutationFn: (search: NewSavedSearch) => api.post('/saved-searches', search),
    onSuccess: refetchSavedSearches,
  });
}

export function useClearNewMatches(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id: string) => api.delete(`/saved-searches/${id}/new-matches`),
    onSuccess: refetchSavedSearches,
  });
}

export function useDeleteSavedSearch(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id: string) => api.delete(`/saved-searches/${id}`),
    onSuccess: refetchSavedSearches,
    // The confirmation sheet shows the error.
    onError: undefined,
  });
}

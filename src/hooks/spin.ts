import type {PickedTitle, PickReply, SpinParams} from '@foyer/core/discovery/picks';
import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {fetchForToday, usePreferenceFilters} from './discoveryParams';

export type SpinFilters = Pick<SpinParams, 'genres' | 'decade' | 'minScore'>;

/** Draws a title when `filters` change and on each refetch. A chosen genre overrides the preferred ones. */
export function useSpinQuery(filters: SpinFilters): UseQueryResult<PickedTitle | null> {
  const preferences = usePreferenceFilters();
  const params = {...preferences, ...filters, genres: filters.genres ?? preferences.genres};
  return useQuery({
    queryKey: ['spin', params],
    queryFn: async ({client, queryKey}) => {
      const previousId = client.getQueryData<PickedTitle | null>(queryKey)?.id;
      return (await fetchForToday<PickReply>('/spin', {...params, previousId})).pick;
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
}

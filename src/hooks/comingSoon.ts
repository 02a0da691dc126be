import type {Release, ReleaseList, ReleasePage} from '@foyer/core/discovery/comingSoon';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {persistInfiniteQuery, persistQuery} from '../services/queryClient';
import {fetchForToday, usePreferenceFilters, useRefetchOnNewDay} from './discoveryParams';

export const FOR_YOU_QUERY_KEY = ['forYou'];

function joinPages({pages}: InfiniteData<ReleasePage>): Release[] {
  return pages.flatMap(page => page.releases);
}

export function useComingSoonQuery(): UseInfiniteQueryResult<Release[]> {
  const filters = usePreferenceFilters();
  const query = useInfiniteQuery({
    queryKey: ['comingSoon', filters],
    queryFn: ({pageParam: cursor}) =>
      fetchForToday<ReleasePage>('/coming-soon', {...filters, cursor}),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: joinPages,
    persister: persistInfiniteQuery,
  });
  useRefetchOnNewDay(query);
  return query;
}

export function useForYouQuery(): UseQueryResult<Release[]> {
  const query = useQuery({
    queryKey: FOR_YOU_QUERY_KEY,
    queryFn: async () => (await fetchForToday<ReleaseList>('/coming-soon/for-you', {})).releases,
    persister: persistQuery,
    meta: {dependsOnLibrary: true},
  });
  useRefetchOnNewDay(query);
  return query;
}

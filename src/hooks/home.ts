import type {Home} from '@foyer/core/discovery/home';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {persistQuery} from '../services/queryClient';
import {fetchForToday, usePreferenceFilters, useRefetchOnNewDay} from './discoveryParams';

export function useHomeQuery(): UseQueryResult<Home> {
  const filters = usePreferenceFilters();
  const query = useQuery({
    queryKey: ['home', filters],
    queryFn: () => fetchForToday<Home>('/home', filters),
    persister: persistQuery,
    meta: {dependsOnLibrary: true},
  });
  useRefetchOnNewDay(query);
  return query;
}

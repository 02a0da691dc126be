import type {FilmographyQuery, PersonPage, StudioPage} from '@foyer/core/catalogue/filmography';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {fetchJson} from '../services/api';
import {persistInfiniteQuery} from '../services/queryClient';
import {usePreferences} from './preferences';

const RESOURCE_PATHS = {person: '/people', studio: '/studios'};
const COMPLETION_POLL_INTERVAL_MS = 4000;
const MAX_COMPLETION_POLL_COUNT = 15;

export type EntityPage = PersonPage | StudioPage;
export type FilmographyFilters = Omit<FilmographyQuery, 'family' | 'cursor'>;
export type FilmographyResult = UseInfiniteQueryResult<InfiniteData<EntityPage>>;

export function useFilmographyQuery(
  kind: EntityPage['kind'],
  id: string,
  filters: FilmographyFilters = {},
): FilmographyResult {
  const params = {...filters, family: usePreferences().familyMode || undefined};
  return useInfiniteQuery({
    queryKey: [kind, id, params],
    queryFn: ({pageParam}) =>
      fetchJson<EntityPage>(`${RESOURCE_PATHS[kind]}/${encodeURIComponent(id)}`, {
        ...params,
        cursor: pageParam,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    refetchInterval: ({state}) =>
      state.data?.pages[0]?.isCompleting && state.dataUpdateCount < MAX_COMPLETION_POLL_COUNT
        ? COMPLETION_POLL_INTERVAL_MS
        : false,
    persister: persistInfiniteQuery,
    meta: {dependsOnLibrary: true},
  });
}

import {isUpcoming} from '@foyer/core/catalogue/titleCard';
import {
  MAX_GUEST_TITLE_COUNT,
  type Release,
  type ReleaseList,
  type ReleasePage,
} from '@foyer/core/discovery/comingSoon';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {persistInfiniteQuery, persistQuery} from '../services/queryClient';
import {useToday} from './clock';
import {fetchForToday, usePreferenceFilters, useRefetchOnNewDay} from './discoveryParams';
import {useLibraryTitles} from './library';
import {useIsSignedIn} from './session';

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

/** The ids of the unreleased titles on a guest's watchlist. The server knows a member's. */
function useGuestTitleIds(): string[] {
  const isSignedIn = useIsSignedIn();
  const libraryTitles = useLibraryTitles();
  const today = useToday();
  return (isSignedIn ? [] : libraryTitles)
    .filter(({card, trackState}) => trackState.fields.onWatchlist && isUpcoming(card, today))
    .slice(0, MAX_GUEST_TITLE_COUNT)
    .map(({card}) => card.id);
}

export function useForYouQuery(): UseQueryResult<Release[]> {
  const titleIds = useGuestTitleIds();
  const query = useQuery({
    queryKey: [...FOR_YOU_QUERY_KEY, titleIds],
    queryFn: async () =>
      (await fetchForToday<ReleaseList>('/coming-soon/for-you', {titleIds})).releases,
    persister: persistQuery,
    meta: {dependsOnLibrary: true},
  });
  useRefetchOnNewDay(query);
  return query;
}

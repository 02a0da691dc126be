import type {BrowsePage, BrowseParams} from '@foyer/core/discovery/browse';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {fetchForToday, usePreferenceFilters} from './discoveryParams';

type BrowseResults = Partial<Pick<BrowsePage, 'year'>> & Pick<BrowsePage, 'titles'>;
type PageParams = Pick<BrowseParams, 'year' | 'cursor'>;

function joinPages({pages}: InfiniteData<BrowsePage>): BrowseResults {
  return {year: pages[0]?.year, titles: pages.flatMap(page => page.titles)};
}

/** Without `year`, the server chooses the latest year that has titles. */
export function useBrowseQuery({
  kind,
  year,
}: Pick<BrowseParams, 'kind' | 'year'>): UseInfiniteQueryResult<BrowseResults> {
  const params = {...usePreferenceFilters(), kind, year};
  return useInfiniteQuery({
    queryKey: ['browse', params],
    queryFn: ({pageParam}) => fetchForToday<BrowsePage>('/browse', {...params, ...pageParam}),
    initialPageParam: {},
    getNextPageParam: (page): PageParams | null =>
      page.nextCursor ? {year: page.year, cursor: page.nextCursor} : null,
    select: joinPages,
  });
}

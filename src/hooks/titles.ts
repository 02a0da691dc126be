import type {Season} from '@foyer/core/catalogue/episodes';
import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {type RefetchOptions, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {fetchJson} from '../services/api';
import {persistQuery, queryClient} from '../services/queryClient';

/** Keeps a tapped card, so that the title screen can paint before its request returns. */
export function cacheTitleCard(card: TitleCard): void {
  queryClient.setQueryData(['titleCard', card.id], card);
}

export function getCachedTitleCard(id: string): TitleCard | undefined {
  return queryClient.getQueryData(['titleCard', id]);
}

export function useTitleQuery(id: string): UseQueryResult<TitlePage> {
  return useQuery({
    queryKey: ['title', id],
    queryFn: () => fetchJson<TitlePage>(`/titles/${encodeURIComponent(id)}`),
    persister: persistQuery,
    meta: {dependsOnLibrary: true},
  });
}

export function useSeasonQuery(id: string, season: number): UseQueryResult<Season> {
  return useQuery({
    queryKey: ['title', id, 'season', season],
    queryFn: () => fetchJson<Season>(`/titles/${id}/seasons/${season}`),
    persister: persistQuery,
  });
}

/** Refetches a title and its open season. */
export function refreshTitle(id: string, options: RefetchOptions): Promise<void> {
  return queryClient.invalidateQueries({queryKey: ['title', id]}, options);
}

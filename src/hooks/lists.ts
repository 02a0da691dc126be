import type {ListInvite, ListSummary, SharedList} from '@foyer/core/lists/list';
import {useIsFocused} from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {AxiosResponse} from 'axios';
import {api, fetchJson} from '../services/api';
import {persistQuery, queryClient} from '../services/queryClient';
import {useIsSignedIn} from './session';

const LISTS_QUERY_KEY = 'lists';
/** How often an open list picks up other members' edits. */
const POLL_INTERVAL_MS = 10_000;

type ListMutation<Variables, Reply = void> = UseMutationResult<Reply, Error, Variables>;

/** With `titleId`, each summary says whether its list holds that title. */
export function useListsQuery(titleId?: string): UseQueryResult<ListSummary[]> {
  return useQuery({
    queryKey: [LISTS_QUERY_KEY, 'summaries', titleId],
    queryFn: async () => (await fetchJson<{lists: ListSummary[]}>('/lists', {titleId})).lists,
    persister: titleId ? undefined : persistQuery,
    staleTime: 0,
  });
}

export function useListQuery(listId: string): UseQueryResult<SharedList> {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [LISTS_QUERY_KEY, listId],
    queryFn: () => fetchJson<SharedList>(`/lists/${encodeURIComponent(listId)}`),
    enabled: useIsSignedIn(),
    persister: persistQuery,
    staleTime: 0,
    refetchInterval: ({state}) => isFocused && !state.error && POLL_INTERVAL_MS,
  });
}

function getInvitePath(inviteCode: string): string {
  return `/list-invites/${encodeURIComponent(inviteCode)}`;
}

export function useListInviteQuery(inviteCode: string): UseQueryResult<ListInvite> {
  return useQuery({
    queryKey: ['listInvite', inviteCode],
    queryFn: () => fetchJson<ListInvite>(getInvitePath(inviteCode)),
    gcTime: 0,
  });
}

/** Stays pending until the visible lists are refetched. The caller shows any error. */
function useListMutation<Variables, Reply = void>(
  sendRequest: (variables: Variables) => Promise<AxiosResponse<Reply>>,
): ListMutation<Variables, Reply> {
  return useMutation({
    mutationFn: async (variables: Variables) => (await sendRequest(variables)).data,
    onSuccess: () => queryClient.invalidateQueries({queryKey: [LISTS_QUERY_KEY]}),
    onError: undefined,
  });
}

export function useCreateListMutation(): ListMutation<string, SharedList> {
  return useListMutation(name => api.post('/lists', {name}));
}

export function useRenameListMutation(listId: string): ListMutation<string> {
  return useListMutation(name => api.patch(`/lists/${listId}`, {name}));
}

export function useDeleteListMutation(listId: string): ListMutation<void> {
  return useListMutation(() => api.delete(`/lists/${listId}`));
}

export function useAcceptInviteMutation(): ListMutation<string, SharedList> {
  return useListMutation(inviteCode => api.post(`${getInvitePath(inviteCode)}/accept`, {}));
}

export function useRemoveMemberMutation(listId: string): ListMutation<string> {
  return useListMutation(userId => api.delete(`/lists/${listId}/members/${userId}`));
}

export function useListItemMutation(): ListMutation<{
  listId: string;
  titleId: string;
  isOnList: boolean;
}> {
  return useListMutation(({listId, titleId, isOnList}) => {
    const path = `/lists/${listId}/items/${titleId}`;
    return isOnList ? api.put(path, {}) : api.delete(path);
  });
}

import type {TitleFilters} from '@foyer/core/catalogue/filters';
import {
  type Round,
  ROUND_TOKEN_HEADER,
  type RoundSession,
  type Vote,
} from '@foyer/core/rounds/round';
import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {AxiosRequestConfig} from 'axios';
import {api, hasErrorCode} from '../services/api';
import {showError} from '../services/notices';
import {queryClient} from '../services/queryClient';
import {deleteRoundToken, type RoundToken, storeRoundToken} from '../store/roundTokens';
import {usePreferences} from './preferences';

const POLL_INTERVAL_MS = 3000;

const getRoundQueryKey = (code: string): string[] => ['round', code];

async function requestRound<Reply = Round>(
  {code, token}: RoundToken,
  {url = '', ...config}: AxiosRequestConfig,
): Promise<Reply> {
  const headers = {[ROUND_TOKEN_HEADER]: token};
  return (await api.request<Reply>({...config, url: `/rounds/${code}${url}`, headers})).data;
}

async function cacheRound(round: Round): Promise<void> {
  // A poll that started earlier must not overwrite this newer state.
  await queryClient.cancelQueries({queryKey: getRoundQueryKey(round.code)});
  queryClient.setQueryData(getRoundQueryKey(round.code), round);
}

async function enterRound(path: string, body: object): Promise<Round> {
  const {data: session} = await api.post<RoundSession>(path, body);
  await cacheRound(session.round);
  storeRoundToken(session);
  return session.round;
}

export function useCreateRoundMutation(): UseMutationResult<Round, Error, TitleFilters> {
  return useMutation({mutationFn: filters => enterRound('/rounds', {filters})});
}

/** The caller shows any error. */
export function useJoinRoundMutation(): UseMutationResult<Round, Error, string> {
  const {familyMode} = usePreferences();
  return useMutation({
    mutationFn: code =>
      enterRound(`/rounds/${encodeURIComponent(code)}/participants`, {family: familyMode}),
    onError: undefined,
  });
}

async function fetchRound(roundToken: RoundToken, signal: AbortSignal): Promise<Round> {
  try {
    return await requestRound(roundToken, {signal});
  } catch (error) {
    if (hasErrorCode(error, 'not_in_round')) {
      deleteRoundToken(roundToken.code);
      showError(error);
    }
    throw error;
  }
}

/** Polls the round until it is won or has expired. */
export function useRoundQuery(roundToken: RoundToken): UseQueryResult<Round> {
  return useQuery({
    queryKey: getRoundQueryKey(roundToken.code),
    queryFn: ({signal}) => fetchRound(roundToken, signal),
    staleTime: POLL_INTERVAL_MS,
    refetchInterval: ({state: {data}}) =>
      data?.status === 'won' || data?.status === 'expired' ? false : POLL_INTERVAL_MS,
  });
}

export function useVoteMutation(roundToken: RoundToken): UseMutationResult<Round, Error, Vote> {
  return useMutation({
    mutationKey: ['vote', roundToken.code],
    // Mutations in one scope run in sequence, so replies arrive in the order of the votes.
    scope: {id: roundToken.code},
    mutationFn: vote => requestRound(roundToken, {method: 'POST', url: '/votes', data: vote}),
    onSuccess: cacheRound,
  });
}

/** The ids of the titles whose votes the server has not confirmed yet. */
export function usePendingVoteIds(code: string): string[] {
  return useMutationState({
    filters: {mutationKey: ['vote', code], status: 'pending'},
    select: mutation => (mutation.state.variables as Vote).titleId,
  });
}

export function useNewStackMutation(roundToken: RoundToken): UseMutationResult<Round, Error, void> {
  return useMutation({
    mutationFn: () => requestRound(roundToken, {method: 'POST', url: '/stack', data: {}}),
    onSuccess: cacheRound,
  });
}

function deleteParticipant(roundToken: RoundToken, participantId: string): Promise<void> {
  return requestRound(roundToken, {method: 'DELETE', url: `/participants/${participantId}`});
}

export function useRemoveParticipantMutation(
  roundToken: RoundToken,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: participantId => deleteParticipant(roundToken, participantId),
    onSuccess: () => queryClient.invalidateQueries({queryKey: getRoundQueryKey(roundToken.code)}),
  });
}

export function useLeaveRoundMutation(
  roundToken: RoundToken,
  onLeave: () => void,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: ownId => deleteParticipant(roundToken, ownId),
    onSuccess: () => {
      onLeave();
      deleteRoundToken(roundToken.code);
    },
  });
}

import {
  type Recipient,
  type SignInMethods,
  type SignInReply,
  type SignInRequest,
} from '@foyer/core/accounts/signIn';
import {useMutation, type UseMutationResult, useQuery} from '@tanstack/react-query';
import {api, fetchJson} from '../services/api';
import {startSession} from '../services/session';
import {usePreferences} from './preferences';

export function useHasSmsSignIn(): boolean {
  const {data} = useQuery({
    queryKey: ['signInMethods'],
    queryFn: () => fetchJson<SignInMethods>('/auth/methods'),
  });
  return data?.hasSms ?? false;
}

// The forms show these mutations' errors beside their fields, so the default notice is off.

export function useSendCodeMutation(): UseMutationResult<unknown, Error, Recipient> {
  return useMutation({
    mutationFn: recipient => api.post('/auth/code', recipient),
    onError: undefined,
  });
}

export function useSignInMutation(): UseMutationResult<void, Error, SignInRequest> {
  const {prefGenres, prefLanguages, familyMode} = usePreferences();
  return useMutation({
    mutationFn: async request => {
      const preferences = {prefGenres, prefLanguages, familyMode};
      const {data} = await api.post<SignInReply>('/auth/session', {...request, preferences});
      await startSession(data);
    },
    onError: undefined,
  });
}

import {
  type Recipient,
  type SignInMethods,
  type SignInReply,
  type SignInRequest,
} from '@foyer/core/accounts/signIn';
import {useMutation, type UseMutationResult, useQuery} from '@tanstack/react-query';
import {api, fetchJson, hasErrorCode} from '../services/api';
import {showError} from '../services/notices';
import {getPlatform} from '../services/platform';
import {endSession, startSession} from '../services/session';
import {useGuestPreferences} from '../store/guestPreferences';
import {useSession} from '../store/session';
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
  const {familyMode} = usePreferences();
  return useMutation({
    mutationFn: async request => {
      const preferences = {...useGuestPreferences.getState(), familyMode};
      const {data} = await api.post<SignInReply>('/auth/session', {...request, preferences});
      await startSession(data);
      if (data.account.entitlement === 'trial') {
        const {billing, reportError} = getPlatform();
        billing?.startTrial().catch(reportError);
      }
    },
    onError: undefined,
  });
}

/** Signs out on the device at once, and revokes the token when the server is reachable. */
export function useSignOut(): () => void {
  const revokeToken = useMutation({
    mutationFn: (token: string) =>
      api.delete('/auth/session', {headers: {Authorization: `Bearer ${token}`}}),
    networkMode: 'online',
    retry: (_failureCount, error) => hasErrorCode(error, 'offline'),
    onError: undefined,
  });
  return () => {
    const {token} = useSession.getState();
    if (token) {
      revokeToken.mutate(token);
    }
    endSession().catch(showError);
  };
}

import type {Account} from '@foyer/core/accounts/account';
import {useQuery} from '@tanstack/react-query';
import {getTimeZone} from 'react-native-localize';
import {requestAccount} from '../services/session';
import {useSession} from '../store/session';

const ACCOUNT_QUERY_KEY = ['account'];

async function refreshAccount(signal: AbortSignal): Promise<Account> {
  const account = await requestAccount({url: '/me', signal});
  const timeZone = getTimeZone();
  return account.timeZone === timeZone
    ? account
    : requestAccount({method: 'PATCH', url: '/me', data: {timeZone}, signal});
}

/** Refreshes the stored account on mount, on reconnection and when the app returns to the front. */
export function useAccountRefresh(): () => Promise<unknown> {
  const hasToken = useSession(state => state.token !== null);
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({signal}) => refreshAccount(signal),
    enabled: hasToken,
    staleTime: 0,
  }).refetch;
}

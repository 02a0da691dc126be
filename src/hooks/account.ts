import type {Account, AccountChanges} from '@foyer/core/accounts/account';
import {EXPORT_FILES, type ExportFormat} from '@foyer/core/accounts/export';
import {
  type RefetchOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
} from '@tanstack/react-query';
import {t} from 'i18next';
import {getTimeZone} from 'react-native-localize';
import {api} from '../services/api';
import {showNotice} from '../services/notices';
import {getPlatform} from '../services/platform';
import {queryClient} from '../services/queryClient';
import {endSession, requestAccount} from '../services/session';
import {useIsSignedIn} from './session';

const ACCOUNT_QUERY_KEY = ['account'];
const EXPORT_TIMEOUT_MS = 120_000;

function updateAccount(changes: AccountChanges): Promise<Account> {
  return requestAccount({method: 'PATCH', url: '/me', data: changes});
}

export function submitReceipt(receipt: string): Promise<Account> {
  return requestAccount({method: 'POST', url: '/purchases', data: {receipt}});
}

async function refreshAccount(signal: AbortSignal): Promise<Account> {
  let account = await requestAccount({url: '/me', signal});
  if (account.timeZone !== getTimeZone()) {
    account = await updateAccount({timeZone: getTimeZone()});
  }
  // The store may hold a renewal, or a purchase whose receipt never reached the server.
  const storeEntitlement =
    account.entitlement === 'lapsed' ? await getPlatform().billing?.entitlement() : undefined;
  return storeEntitlement?.receipt ? submitReceipt(storeEntitlement.receipt) : account;
}

/**
 * Refreshes the stored account on mount, on reconnection and when the app returns to the
 * foreground. Returns a function that refreshes it on demand.
 */
export function useAccountRefresh(): (options: RefetchOptions) => Promise<unknown> {
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: ({signal}) => refreshAccount(signal),
    enabled: useIsSignedIn(),
    staleTime: 0,
  }).refetch;
}

/** The caller shows the error: most callers are in a sheet, which covers notices. */
export function useUpdateAccountMutation(): UseMutationResult<Account, Error, AccountChanges> {
  return useMutation({
    // A refresh that is in flight could overwrite the changes with older values.
    onMutate: () => queryClient.cancelQueries({queryKey: ACCOUNT_QUERY_KEY}),
    mutationFn: updateAccount,
    scope: {id: 'account'},
    onError: undefined,
  });
}

/** Resolves to false when the user cancels saving the file. */
export function useExportMutation(): UseMutationResult<boolean, Error, ExportFormat> {
  return useMutation({
    mutationFn: async format => {
      const {data} = await api.get<ArrayBuffer>('/export', {
        params: {format},
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
      });
      return getPlatform().files.saveFile({...EXPORT_FILES[format], bytes: new Uint8Array(data)});
    },
    // An arraybuffer response hides the error code, so a refresh checks for a revoked token.
    onSettled: (_isSaved, error) =>
      error && void queryClient.invalidateQueries({queryKey: ACCOUNT_QUERY_KEY}),
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await api.delete('/me');
      await endSession();
    },
    onSuccess: () => showNotice(t('account.deletion.done')),
    onError: undefined,
  });
}

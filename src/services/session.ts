import type {Account} from '@foyer/core/accounts/account';
import type {SignInReply} from '@foyer/core/accounts/signIn';
import {replaceEqualDeep} from '@tanstack/react-query';
import type {AxiosRequestConfig} from 'axios';
import {useGuestPreferences} from '../store/guestPreferences';
import {expireSession, useSession} from '../store/session';
import {api} from './api';
import {getPlatform} from './platform';
import {clearQueryCache} from './queryClient';

async function storeSession(token: string | null, account: Account | null): Promise<void> {
  const previousAccount = useSession.getState().account;
  await Promise.all([
    useSession.setState({token, account: replaceEqualDeep(previousAccount, account)}),
    account?.id !== previousAccount?.id && clearQueryCache(),
  ]);
}

/** Sends a request that returns the account, and stores the reply unless the session has changed. */
export async function requestAccount(config: AxiosRequestConfig): Promise<Account> {
  const {token} = useSession.getState();
  const {data: account} = await api.request<Account>(config);
  if (useSession.getState().token === token) {
    await storeSession(token, account);
  }
  return account;
}

/** Loads the stored session. It waits for the server only when a token has no stored account. */
export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([
    getPlatform().tokenStore.readToken(),
    useSession.persist.rehydrate(),
    useGuestPreferences.persist.rehydrate(),
  ]);
  useSession.setState({token});
  // The iOS keychain survives a reinstall. After a failure, useAccountRefresh retries.
  if (token && !useSession.getState().account) {
    await requestAccount({url: '/me'}).catch(() => {});
  }
}

export async function startSession({token, account}: SignInReply): Promise<void> {
  // The token is written last, so a crash cannot pair it with another account's data.
  await storeSession(token, account);
  await getPlatform().tokenStore.writeToken(token);
}

/** Removes the token and the account from the device. Family mode keeps its value. */
export async function endSession(): Promise<void> {
  const {familyMode} = useSession.getState().account ?? useGuestPreferences.getState();
  useGuestPreferences.setState({...useGuestPreferences.getInitialState(), familyMode});
  await expireSession();
  await storeSession(null, null);
}

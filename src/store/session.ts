import type {Account} from '@foyer/core/accounts/account';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {getPlatform} from '../services/platform';
import {stateStorage} from '../services/storage';

interface SessionState {
  token: string | null;
  /** The account whose data is on this device. It outlives an expired token. */
  account: Account | null;
}

export const useSession = create<SessionState>()(
  persist((): SessionState => ({token: null, account: null}), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => stateStorage),
    partialize: ({account}) => ({account}),
    skipHydration: true,
  }),
);

export async function expireSession(): Promise<void> {
  useSession.setState({token: null});
  await getPlatform().tokenStore.clearToken();
}

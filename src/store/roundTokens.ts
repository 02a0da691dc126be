import type {RoundSession} from '@foyer/core/rounds/round';
import {subDays} from 'date-fns/subDays';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {stateStorage} from '../services/storage';
import {useSession} from './session';

export interface RoundToken {
  code: string;
  token: string;
  expiresAt: string;
}

interface RoundTokensState {
  /** The rounds that this device has joined, newest first. */
  tokens: RoundToken[];
  isRestored: boolean;
}

export const useRoundTokens = create<RoundTokensState>()(
  persist((): RoundTokensState => ({tokens: [], isRestored: false}), {
    name: 'roundTokens',
    version: 1,
    storage: createJSONStorage(() => stateStorage),
    partialize: ({tokens}) => ({tokens}),
    onRehydrateStorage: () => markRestored,
  }),
);

function markRestored(): void {
  useRoundTokens.setState({isRestored: true});
}

// The next user of the device must not vote under the previous account's name.
useSession.subscribe(({account}, {account: previousAccount}) => {
  if (previousAccount && account?.id !== previousAccount.id) {
    useRoundTokens.setState({tokens: []});
  }
});

/** Also discards the tokens of rounds that expired over a day ago. */
export function storeRoundToken({token, round: {code, expiresAt}}: RoundSession): void {
  const cutoff = subDays(new Date(), 1).toISOString();
  useRoundTokens.setState(({tokens}) => ({
    tokens: [
      {code, token, expiresAt},
      ...tokens.filter(stored => stored.code !== code && stored.expiresAt > cutoff),
    ],
  }));
}

export function deleteRoundToken(code: string): void {
  useRoundTokens.setState(({tokens}) => ({tokens: tokens.filter(stored => stored.code !== code)}));
}

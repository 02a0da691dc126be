import type {Account} from '@foyer/core/accounts/account';
import {useSession} from '../store/session';

export type Preferences = Pick<Account, 'prefGenres' | 'prefLanguages' | 'familyMode'>;

const DEFAULT_PREFERENCES: Preferences = {prefGenres: [], prefLanguages: [], familyMode: false};

export function usePreferences(): Preferences {
  return useSession(state => state.account) ?? DEFAULT_PREFERENCES;
}

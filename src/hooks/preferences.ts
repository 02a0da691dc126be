import type {Preferences} from '@foyer/core/accounts/account';
import {useGuestPreferences} from '../store/guestPreferences';
import {useSession} from '../store/session';

export type {Preferences};

/** The account's preferences, or the device's for a guest. */
export function usePreferences(): Preferences {
  const guestPreferences = useGuestPreferences();
  return useSession(state => state.account) ?? guestPreferences;
}

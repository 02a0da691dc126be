import type {Preferences} from '@foyer/core/accounts/account';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useGuestPreferences} from '../store/guestPreferences';
import {useSession} from '../store/session';
import {useUpdateAccountMutation} from './account';

/** The account's preferences, or the device's for a guest. */
export function usePreferences(): Preferences {
  const guestPreferences = useGuestPreferences();
  return useSession(state => state.account) ?? guestPreferences;
}

/** The caller shows the error. */
export function useUpdatePreferencesMutation(): UseMutationResult<
  unknown,
  Error,
  Partial<Preferences>
> {
  const updateAccount = useUpdateAccountMutation();
  return useMutation({
    mutationFn: async changes =>
      useSession.getState().account
        ? updateAccount.mutateAsync(changes)
        : useGuestPreferences.setState(changes),
    onError: undefined,
  });
}

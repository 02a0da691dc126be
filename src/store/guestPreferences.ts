import type {Preferences} from '@foyer/core/accounts/account';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {stateStorage} from '../services/storage';

/** The preferences that apply while no account is on the device. Read them with usePreferences. */
export const useGuestPreferences = create<Preferences>()(
  persist((): Preferences => ({prefGenres: [], prefLanguages: [], familyMode: false}), {
    name: 'guestPreferences',
    version: 1,
    storage: createJSONStorage(() => stateStorage),
    skipHydration: true,
  }),
);

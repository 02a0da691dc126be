import type {WatchSettings} from '@foyer/core/catalogue/watchOptions';
import {getCountry} from 'react-native-localize';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {stateStorage} from '../services/storage';

/** The country and services for "Where to watch". They stay on the device, so guests have them too. */
export const useWatchSettings = create<WatchSettings>()(
  persist((): WatchSettings => ({country: getCountry(), myServiceIds: []}), {
    name: 'watchSettings',
    version: 1,
    storage: createJSONStorage(() => stateStorage),
  }),
);

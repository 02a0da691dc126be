import type {DeviceSchedule} from '@foyer/core/reminders/reminder';
import {createStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {stateStorage} from '../services/storage';

/** What the Notifier was last given. It is stored because scheduled notifications outlive the app. */
export const deviceScheduleStore = createStore<{schedule: DeviceSchedule}>()(
  persist(() => ({schedule: {}}), {
    name: 'deviceSchedule',
    version: 1,
    storage: createJSONStorage(() => stateStorage),
    skipHydration: true,
  }),
);

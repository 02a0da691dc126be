import {type DeviceSchedule, isReminderDue, type Reminder} from '@foyer/core/reminders/reminder';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {api, RequestError} from '../services/api';
import type {Notifier} from '../services/notifier';
import {getPlatform} from '../services/platform';
import {deviceScheduleStore} from '../store/deviceSchedule';
import {useSession} from '../store/session';
import {useRemindersQuery} from './reminders';

/** Makes `notifier` hold exactly the dated `reminders`, and returns the resulting schedule. */
async function updateNotifier(notifier: Notifier, reminders: Reminder[]): Promise<DeviceSchedule> {
  await deviceScheduleStore.persist.rehydrate();
  const previousSchedule = deviceScheduleStore.getState().schedule;
  const schedule: DeviceSchedule = {};

  for (const {titleId, releaseDate} of reminders) {
    if (releaseDate !== null && !isReminderDue(releaseDate, new Date())) {
      await notifier.schedule(titleId, releaseDate);
      schedule[titleId] = releaseDate;
    } else if (releaseDate === previousSchedule[titleId]) {
      // This notification has fired. It stays in the schedule, so that it is not mailed as well.
      schedule[titleId] = releaseDate;
    }
  }
  for (const titleId of Object.keys(previousSchedule).filter(id => !(id in schedule))) {
    await notifier.cancel(titleId);
  }
  await deviceScheduleStore.setState({schedule});
  return schedule;
}

interface SchedulingInput {
  reminders?: Reminder[];
  /** False while signed out or while the account's notifications are off. */
  isEnabled: boolean;
}

/** Schedules `reminders` on the device and reports the result. The server mails the rest. */
async function scheduleReminders({reminders = [], isEnabled}: SchedulingInput): Promise<void> {
  const {notifier} = getPlatform();
  if (!notifier) {
    return;
  }
  const hasReminders = reminders.length > 0;
  const isPermitted = isEnabled && hasReminders && (await notifier.requestPermission());
  const schedule = await updateNotifier(notifier, isPermitted ? reminders : []);
  if (hasReminders && useSession.getState().token) {
    await api.put('/reminders/device-schedule', schedule);
  }
}

/** A failed request is not reported: the next fetch of the reminders repeats it. */
function reportNotifierError(error: unknown): void {
  if (!(error instanceof RequestError)) {
    getPlatform().reportError(error);
  }
}

/** Synchronizes the Notifier with the account's reminders after each fetch of them. */
export function useReminderScheduling(): void {
  const {data: reminders, dataUpdatedAt} = useRemindersQuery();
  const isEnabled = useSession(({token, account}) =>
    Boolean(token && account?.notificationsEnabled),
  );
  const {mutate} = useMutation({
    mutationFn: scheduleReminders,
    // Mutations in one scope run serially.
    scope: {id: 'reminderScheduling'},
    onError: reportNotifierError,
  });

  useEffect(() => {
    const isAwaitingReminders = isEnabled && reminders === undefined;
    if (!isAwaitingReminders) {
      mutate({reminders, isEnabled});
    }
  }, [isEnabled, reminders, dataUpdatedAt, mutate]);
}

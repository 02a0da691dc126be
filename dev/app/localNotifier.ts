import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {Day} from '@foyer/core/dates';
import {isReminderDue} from '@foyer/core/reminders/reminder';
import {fetchJson} from '../../src/services/api';
import {showNotice} from '../../src/services/notices';
import type {Notifier} from '../../src/services/notifier';

const POLL_INTERVAL_MS = 1000;

interface NotificationDisplay {
  requestPermission(): Promise<boolean>;
  showNotification(text: string): void;
}

const inAppDisplay: NotificationDisplay = {
  requestPermission: async () => true,
  showNotification: showNotice,
};

async function fetchNotificationText(titleId: string): Promise<string> {
  const title = await fetchJson<TitleCard>(`/titles/${titleId}`).catch(() => undefined);
  return `${title?.name ?? 'A title you are waiting for'} is out today`;
}

/** Creates a Notifier that keeps its schedule in memory, so it fires only while the app runs. */
export function createLocalNotifier(display: NotificationDisplay = inAppDisplay): Notifier {
  const notifications = new Map<string, {releaseDate: Day; text: string}>();

  // Polling follows sleep and time zone changes, which one long timeout would miss.
  setInterval(() => {
    for (const [titleId, {releaseDate, text}] of notifications) {
      if (isReminderDue(releaseDate, new Date())) {
        notifications.delete(titleId);
        display.showNotification(text);
      }
    }
  }, POLL_INTERVAL_MS);

  return {
    requestPermission: display.requestPermission,
    schedule: async (titleId, releaseDate) => {
      notifications.set(titleId, {releaseDate, text: await fetchNotificationText(titleId)});
    },
    cancel: async titleId => {
      notifications.delete(titleId);
    },
  };
}

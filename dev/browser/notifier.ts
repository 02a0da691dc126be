import {showNotice} from '../../src/services/notices';
import type {Notifier} from '../../src/services/notifier';
import {createLocalNotifier} from '../app/localNotifier';

/** The local Notifier, with the browser's permission prompt and system notifications. */
export function createBrowserNotifier(): Notifier {
  return createLocalNotifier({
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    showNotification: text => {
      showNotice(text);
      new Notification('Foyer', {body: text});
    },
  });
}

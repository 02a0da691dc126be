import type {Feature} from '../feature';
import {deliverDueReminders} from './delivery';
import {exportReminders, moveReminders} from './reminders';
import {registerReminderRoutes} from './routes';

export const remindersFeature: Feature = {
  registerRoutes: registerReminderRoutes,
  jobs: [{name: 'deliverDueReminders', schedule: '*/5 * * * *', run: deliverDueReminders}],
  exportUserData: exportReminders,
  moveTitleReferences: moveReminders,
};

import type {Day} from '@foyer/core/dates';
import type {Generated} from 'kysely';

export interface RemindersTables {
  /** The release date is always read from the title, so a reminder follows a date that moves. */
  reminders: {
    id: Generated<string>;
    userId: string;
    titleId: string;
    status: Generated<'pending' | 'sent' | 'cancelled'>;
    failureCount: Generated<number>;
    retryAt: Date | null;
  };
  /** The notifications that each session's device has scheduled. Signing out deletes them. */
  deviceSchedules: {reminderId: string; tokenHash: string; scheduledDate: Day};
}

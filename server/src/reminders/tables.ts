import type {Day} from '@foyer/core/dates';
import type {Generated} from 'kysely';

export interface RemindersTables {
  /** The release date is always read from the title, so a reminder follows a date that moves. */
  reminders: {
    /** Identifies the reminder's mail. Setting a finished reminder again assigns a new id. */
    id: Generated<string>;
    userId: string;
    titleId: string;
    status: Generated<'pending' | 'sent' | 'cancelled'>;
    /** The day for which a device has scheduled a notification. */
    scheduledDate: Day | null;
    failureCount: Generated<number>;
    retryAt: Date | null;
  };
}

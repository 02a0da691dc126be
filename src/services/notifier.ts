import type {Day} from '@foyer/core/dates';

/** The device's local notifications. Without a Notifier, the server mails each reminder. */
export interface Notifier {
  /** Prompts the user if they have not decided yet. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Schedules a notification for 08:00 local time, replacing any earlier one for `titleId`. */
  schedule(titleId: string, releaseDate: Day): Promise<void>;
  cancel(titleId: string): Promise<void>;
}

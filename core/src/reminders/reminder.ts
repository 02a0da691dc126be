import {z} from 'zod';
import {daySchema} from '../dates';

/** The local hour at which a reminder is delivered on the release day. */
export const REMINDER_HOUR = 8;

export const reminderSchema = z.object({
  titleId: z.string(),
  releaseDate: daySchema.nullable().describe('Null until the day of release is announced.'),
  scheduledDate: daySchema
    .nullable()
    .describe(
      'The day for which a device has scheduled a notification. Unless it equals releaseDate, the server mails the reminder.',
    ),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const reminderListSchema = z.object({reminders: z.array(reminderSchema)});
export type ReminderList = z.infer<typeof reminderListSchema>;

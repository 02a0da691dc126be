import {z} from 'zod';
import {titleIdSchema} from '../catalogue/ids';
import {type Day, daySchema, toLocalDay} from '../dates';

const REMINDER_HOUR = 8;

const reminderSchema = z.object({
  titleId: z.string(),
  releaseDate: daySchema.nullable().describe('Null until the day of release is announced.'),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const reminderListSchema = z.object({reminders: z.array(reminderSchema)});
export type ReminderList = z.infer<typeof reminderListSchema>;

export const deviceScheduleSchema = z
  .record(
    titleIdSchema,
    daySchema.refine(day => day >= '1980', 'Use a date from 1980 on.'),
  )
  .describe('By title id, the release date for which the device has scheduled a notification.');
export type DeviceSchedule = z.infer<typeof deviceScheduleSchema>;

/** True from 08:00 on `releaseDate`, by the wall clock of `localTime`'s time zone. */
export function isReminderDue(releaseDate: Day, localTime: Date): boolean {
  const today = toLocalDay(localTime);
  return today > releaseDate || (today === releaseDate && localTime.getHours() >= REMINDER_HOUR);
}

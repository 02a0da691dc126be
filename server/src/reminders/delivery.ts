import {TZDate} from '@date-fns/tz';
import {type Day, hasDayPrecision, shiftDay, toUtcDay} from '@foyer/core/dates';
import {isReminderDue} from '@foyer/core/reminders/reminder';
import {addMinutes} from 'date-fns/addMinutes';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {User} from '../accounts/tables';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';

const MAX_RETRY_DELAY_MINUTES = 6 * 60;

interface DueReminder extends Pick<User, 'email' | 'phoneNumber' | 'notificationsEnabled'> {
  id: string;
  titleId: string;
  titleName: string;
  releaseDate: Day;
  failureCount: number;
}

async function findDueReminders(db: Database, now: Date): Promise<DueReminder[]> {
  const reminders = await db
    .selectFrom('reminders')
    .innerJoin('titles', 'titles.id', 'reminders.titleId')
    .innerJoin('users', 'users.id', 'reminders.userId')
    .select(['reminders.id', 'titleId', 'titles.name as titleName', 'releaseDate', 'failureCount'])
    .select(['email', 'phoneNumber', 'timeZone', 'notificationsEnabled'])
    .where('status', '=', 'pending')
    .where('releaseDate', '<=', shiftDay(toUtcDay(now), 1))
    .where(where => where('retryAt', 'is', null).or('retryAt', '<=', now))
    .$narrowType<{releaseDate: Day}>()
    .execute();
  return reminders.filter(
    ({releaseDate, timeZone}) =>
      hasDayPrecision(releaseDate) && isReminderDue(releaseDate, new TZDate(now, timeZone)),
  );
}

async function isScheduledOnDevice(db: Database, reminder: DueReminder): Promise<boolean> {
  const schedule = await db
    .selectFrom('deviceSchedules')
    .select('reminderId')
    .where('reminderId', '=', reminder.id)
    .where('scheduledDate', '=', reminder.releaseDate)
    .executeTakeFirst();
  return schedule !== undefined;
}

/** Sends the reminder by mail, or by SMS to a member who signed in with a phone number. */
async function sendReminder(
  {mailer, smsSender}: ServerContext,
  reminder: DueReminder,
): Promise<void> {
  const {id, titleId, titleName, email, phoneNumber} = reminder;
  const releaseDay = format(parseISO(reminder.releaseDate), 'd MMMM yyyy');
  const text = `Your reminder from Foyer: ${titleName} is out (${releaseDay}).\n\nfoyer://title/${titleId}`;
  if (email) {
    const messageId = `<${id}@reminders.foyer>`;
    await mailer.sendMail({to: email, subject: `${titleName} is out`, text, messageId});
  } else if (phoneNumber && smsSender) {
    await smsSender.sendSms(phoneNumber, text);
  } else {
    throw new Error('The user has no email, and no smsSender is configured');
  }
}

/**
 * Sends the reminder, unless a device has scheduled it, and only then marks it as sent. The row
 * lock excludes other servers; a crash releases the lock and leaves the reminder pending.
 */
async function deliverReminder(context: ServerContext, reminder: DueReminder): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const lockedRow = await transaction
      .selectFrom('reminders')
      .select('id')
      .where('id', '=', reminder.id)
      .where('status', '=', 'pending')
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!lockedRow) {
      return;
    }
    if (reminder.notificationsEnabled && !(await isScheduledOnDevice(transaction, reminder))) {
      await sendReminder(context, reminder);
    }
    await transaction
      .updateTable('reminders')
      .set({status: reminder.notificationsEnabled ? 'sent' : 'cancelled'})
      .where('id', '=', reminder.id)
      .execute();
  });
}

async function scheduleRetry({db, clock}: ServerContext, reminder: DueReminder): Promise<void> {
  const delayMinutes = Math.min(2 ** reminder.failureCount, MAX_RETRY_DELAY_MINUTES);
  await db
    .updateTable('reminders')
    .set({failureCount: reminder.failureCount + 1, retryAt: addMinutes(clock.now(), delayMinutes)})
    .where('id', '=', reminder.id)
    .execute();
}

export async function deliverDueReminders(context: ServerContext): Promise<void> {
  for (const reminder of await findDueReminders(context.db, context.clock.now())) {
    try {
      await deliverReminder(context, reminder);
    } catch (error) {
      context.logger.warn({err: error, reminderId: reminder.id}, 'Reminder delivery failed');
      await scheduleRetry(context, reminder);
    }
  }
}

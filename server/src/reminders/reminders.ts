import {isUpcoming} from '@foyer/core/catalogue/titleCard';
import {type Day, hasDayPrecision, type PartialDate, shiftDay, toUtcDay} from '@foyer/core/dates';
import type {DeviceSchedule, Reminder} from '@foyer/core/reminders/reminder';
import {sql} from 'kysely';
import {createUnknownTitleError} from '../catalogue/titleLookup';
import {findTitleCards, resolveTitleId} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {ApiError} from '../http/errors';

function toReleaseDay(releaseDate: PartialDate | null): Day | null {
  return releaseDate !== null && hasDayPrecision(releaseDate) ? releaseDate : null;
}

export async function listPendingReminders(db: Database, userId: string): Promise<Reminder[]> {
  const rows = await db
    .selectFrom('reminders')
    .innerJoin('titles', 'titles.id', 'reminders.titleId')
    .select(['titleId', 'releaseDate'])
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .orderBy('titleId')
    .execute();
  return rows.map(row => ({...row, releaseDate: toReleaseDay(row.releaseDate)}));
}

/** Sets a reminder for an unreleased title. A reminder that is already pending is left as it is. */
export async function setReminder(
  {db, clock}: ServerContext,
  userId: string,
  titleId: string,
): Promise<void> {
  const [title] = await findTitleCards(db, [(await resolveTitleId(db, titleId)) ?? titleId]);
  if (!title) {
    throw createUnknownTitleError(titleId);
  }
  // A new account has no time zone yet, so the device's day may be the one before the UTC day.
  if (!isUpcoming(title, shiftDay(toUtcDay(clock.now()), -1))) {
    throw new ApiError(409, 'already_released', `${title.name} is already out.`);
  }
  // A finished reminder is replaced, so that the new one's mail gets its own Message-ID.
  await db
    .deleteFrom('reminders')
    .where('userId', '=', userId)
    .where('titleId', '=', title.id)
    .where('status', '<>', 'pending')
    .execute();
  await db
    .insertInto('reminders')
    .values({userId, titleId: title.id})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function cancelReminder(db: Database, userId: string, titleId: string): Promise<void> {
  await db
    .updateTable('reminders')
    .set({status: 'cancelled'})
    .where('userId', '=', userId)
    .where('titleId', '=', (await resolveTitleId(db, titleId)) ?? titleId)
    .where('status', '=', 'pending')
    .execute();
}

/** Replaces the record of what a session's device has scheduled. */
export async function storeDeviceSchedule(
  db: Database,
  {userId, tokenHash}: {userId: string; tokenHash: string},
  schedule: DeviceSchedule,
): Promise<void> {
  await db.transaction().execute(async transaction => {
    await transaction.deleteFrom('deviceSchedules').where('tokenHash', '=', tokenHash).execute();
    await sql`
      insert into device_schedules (reminder_id, token_hash, scheduled_date)
      select reminders.id, ${tokenHash}, entry.value::date
      from json_each_text(${JSON.stringify(schedule)}) as entry
      join reminders on reminders.title_id = entry.key and reminders.user_id = ${userId}
      on conflict do nothing
    `.execute(transaction);
  });
}

export async function exportReminders(
  db: Database,
  userId: string,
): Promise<{reminders: object[]}> {
  const reminders = await db
    .selectFrom('reminders')
    .innerJoin('titles', 'titles.id', 'reminders.titleId')
    .select(['userId', 'titleId', 'releaseDate', 'status'])
    .where('userId', '=', userId)
    .orderBy('titleId')
    .execute();
  return {reminders};
}

/** Where a user has a reminder for both ids, a pending one is kept, else the one for `toId`. */
export async function moveReminders(db: Database, fromId: string, toId: string): Promise<void> {
  const keptIds = db
    .selectFrom('reminders')
    .select('id')
    .distinctOn('userId')
    .where('titleId', 'in', [fromId, toId])
    .orderBy('userId')
    .orderBy(sql`status = 'pending'`, 'desc')
    .orderBy(sql`title_id = ${toId}`, 'desc');
  await db
    .deleteFrom('reminders')
    .where('titleId', 'in', [fromId, toId])
    .where('id', 'not in', keptIds)
    .execute();
  await db.updateTable('reminders').set({titleId: toId}).where('titleId', '=', fromId).execute();
}

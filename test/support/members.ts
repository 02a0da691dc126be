import {randomUUID} from 'node:crypto';
import {createSession} from '@foyer/server/accounts/sessions';
import type {ServerContext} from '@foyer/server/context';
import {addHours} from 'date-fns/addHours';

const TRIAL_HOURS = 72;

/** Stores a user at the start of the trial, with a session. */
export async function insertMember({db, clock}: ServerContext, displayName = 'Member') {
  const now = clock.now();
  const email = `${randomUUID()}@example.com`;
  const {id} = await db
    .insertInto('users')
    .values({email, displayName, createdAt: now, trialEndsAt: addHours(now, TRIAL_HOURS)})
    .returning('id')
    .executeTakeFirstOrThrow();
  return {id, email, token: await createSession(db, id, now)};
}

import {type Account, MAX_DISPLAY_NAME_LENGTH, TRIAL_DAY_COUNT} from '@foyer/core/accounts/account';
import type {SignInRequest} from '@foyer/core/accounts/signIn';
import {addMilliseconds} from 'date-fns/addMilliseconds';
import {millisecondsInDay} from 'date-fns/constants';
import {sql} from 'kysely';
import type {Database} from '../database/connection';
import {getEntitlement} from './entitlement';
import type {User} from './tables';

/** Other members see this name, so it omits the e-mail domain and all of a phone number. */
function getDefaultDisplayName(email: string | undefined): string {
  return email?.split(/[@+]/)[0]?.slice(0, MAX_DISPLAY_NAME_LENGTH) || 'Film fan';
}

/** Returns the user who signs in. The first sign-in creates the user and starts the trial. */
export function upsertUser(
  db: Database,
  {email, phoneNumber, preferences}: SignInRequest,
  now: Date,
): Promise<User> {
  return db
    .insertInto('users')
    .values({
      ...preferences,
      email,
      phoneNumber,
      displayName: getDefaultDisplayName(email),
      createdAt: now,
      trialEndsAt: addMilliseconds(now, TRIAL_DAY_COUNT * millisecondsInDay),
    })
    .onConflict(conflict =>
      conflict
        .column(email ? 'email' : 'phoneNumber')
        // Signing in must not turn Family mode off on the device.
        .doUpdateSet({familyMode: sql`users.family_mode or excluded.family_mode`}),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function toAccount(user: User, now: Date): Account {
  const trialMsLeft = user.trialEndsAt.getTime() - now.getTime();
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    entitlement: getEntitlement(user, now),
    trialEndsAt: user.trialEndsAt.toISOString(),
    trialDaysLeft: Math.max(0, Math.ceil(trialMsLeft / millisecondsInDay)),
    paidUntil: user.paidUntil?.toISOString() ?? null,
  };
}

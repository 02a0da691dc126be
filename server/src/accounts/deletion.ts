import {getAddress} from '@foyer/core/accounts/signIn';
import {sql} from 'kysely';
import type {ServerContext} from '../context';
import {hashSecret} from '../secrets';
import {resetSendLimits} from './signInLimits';
import type {User} from './tables';

/** Deletes every row of `user` in one transaction. Foreign keys cascade to the features' tables. */
export async function deleteUser({db, clock, features}: ServerContext, user: User): Promise<void> {
  await db.transaction().execute(async transaction => {
    // The lock blocks concurrent inserts that reference the user, which the hooks would miss.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .forUpdate()
      .execute();
    for (const feature of features) {
      await feature.prepareUserDeletion?.(transaction, user.id, clock.now());
    }
    await transaction
      .deleteFrom('signInCodes')
      .where('addressHash', '=', hashSecret(getAddress(user)))
      .execute();
    await resetSendLimits(transaction, getAddress(user));
    await sql`
      select graphile_worker.remove_job(key) from graphile_worker.jobs where strpos(key, ${user.id}) > 0
    `.execute(transaction);
    await transaction.deleteFrom('users').where('id', '=', user.id).execute();
  });
}

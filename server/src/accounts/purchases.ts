import {sql} from 'kysely';
import type {ServerContext} from '../context';
import {createUnauthorizedError} from '../http/access';
import {ApiError} from '../http/errors';
import type {StoreSubscription} from './integrations';
import type {User} from './tables';

async function fetchCurrentSubscription(
  {purchaseVerifier, clock, logger}: ServerContext,
  receipt: string,
): Promise<StoreSubscription> {
  if (!purchaseVerifier) {
    throw new ApiError(400, 'purchases_unavailable', 'Purchases are not available.');
  }
  const subscription = await purchaseVerifier.verifyReceipt(receipt).catch((error: unknown) => {
    logger.error({err: error}, 'Receipt verification failed');
    throw new ApiError(
      503,
      'store_unreachable',
      'The store could not be reached. Use Restore purchases in a moment.',
    );
  });
  if (!subscription) {
    throw new ApiError(400, 'invalid_receipt', 'The store did not confirm this purchase.');
  }
  if (subscription.paidUntil <= clock.now()) {
    throw new ApiError(400, 'subscription_ended', 'This subscription has ended.');
  }
  return subscription;
}

/** Applies the subscription of `receipt` to the user. A subscription serves one account. */
export async function redeemReceipt(
  context: ServerContext,
  userId: string,
  receipt: string,
): Promise<User> {
  const {id, paidUntil} = await fetchCurrentSubscription(context, receipt);
  const owner = await context.db
    .insertInto('subscriptions')
    .values({id, userId})
    // The no-op update makes the statement return the existing row.
    .onConflict(conflict => conflict.column('id').doUpdateSet({id}))
    .returning('userId')
    .executeTakeFirstOrThrow();
  if (owner.userId !== userId) {
    throw new ApiError(
      409,
      'subscription_in_use',
      'This subscription belongs to another Foyer account. Sign in to that account to use it.',
    );
  }
  return context.db
    .updateTable('users')
    .set({paidUntil: sql`greatest(paid_until, ${paidUntil})`})
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow(createUnauthorizedError);
}

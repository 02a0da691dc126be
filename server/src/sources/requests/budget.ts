import {addMilliseconds} from 'date-fns/addMilliseconds';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import type {Endpoint} from '../tables';
import type {ProviderClient} from './client';
import {ProviderError, QuotaError} from './errors';
import {
  getBackoffMs,
  getLimits,
  getStartOfNextUtcDay,
  getWaitMs,
  isQuotaSpent,
  rollOverBudget,
} from './limits';

const MAX_WAIT_MS = 30_000;

interface Lease {
  endpoint: Endpoint;
  startedAt: Date;
  expiresAt: Date;
}

function tryAcquireLease(
  client: ProviderClient,
  endpoint: Endpoint,
  isMetered: boolean,
): Promise<Lease | {waitMs: number}> {
  const {db, clock, settings} = client.context;
  const limits = getLimits(settings, endpoint);
  return db.transaction().execute(async transaction => {
    const row = await transaction
      .selectFrom('providerBudgets')
      .selectAll()
      .where('endpoint', '=', endpoint)
      .forUpdate()
      .executeTakeFirstOrThrow();
    const now = clock.now();
    const budget = rollOverBudget(row, now);
    if (isMetered && isQuotaSpent(budget, limits, client)) {
      const resetsInMs = getStartOfNextUtcDay(now).getTime() - now.getTime();
      throw new QuotaError(`The daily quota of ${endpoint} is spent`, resetsInMs);
    }
    const waitMs = getWaitMs(budget, limits, client.urgency, now);
    if (waitMs > 0) {
      return {waitMs};
    }
    const expiresAt = addMilliseconds(now, limits.timeoutMs);
    await transaction
      .updateTable('providerBudgets')
      .set({
        ...budget,
        nextRequestAt: addMilliseconds(now, limits.intervalMs),
        leases: [...budget.leases.filter(expiry => expiry > now), expiresAt],
        requestCount: budget.requestCount + (isMetered ? 1 : 0),
      })
      .where('endpoint', '=', endpoint)
      .execute();
    return {endpoint, startedAt: now, expiresAt};
  });
}

/** Waits until the budget of `endpoint` allows a request. Throws if that would take too long. */
export async function acquireLease(
  client: ProviderClient,
  endpoint: Endpoint,
  isMetered: boolean,
): Promise<Lease> {
  const {clock} = client.context;
  const deadline = client.deadline ?? performance.now() + MAX_WAIT_MS;
  let waitMs = 0;
  while (performance.now() + waitMs < deadline) {
    if (waitMs > 0) {
      await clock.sleep(waitMs);
    }
    const result = await tryAcquireLease(client, endpoint, isMetered);
    if ('expiresAt' in result) {
      return result;
    }
    waitMs = result.waitMs;
  }
  throw new ProviderError(`${endpoint} accepts no request for ${waitMs} ms`, waitMs);
}

/** Ends a request. An `error` is recorded, and pauses the endpoint if it asks to or keeps recurring. */
export async function releaseLease(
  {db, clock, logger}: ServerContext,
  {endpoint, startedAt, expiresAt}: Lease,
  error?: ProviderError,
): Promise<void> {
  const now = clock.now();
  const update = db.updateTable('providerBudgets').where('endpoint', '=', endpoint);
  // Requests that were in flight together count as one failure.
  const isNewFailure = sql`last_error_at is null or last_error_at <= ${startedAt}`;
  const {failureCount} = await update
    .set({
      leases: sql`array_remove(leases, ${expiresAt})`,
      nextRequestAt: sql`greatest(next_request_at, ${now})`,
      pausedUntil: sql`greatest(paused_until, ${addMilliseconds(now, error?.retryAfterMs ?? 0)})`,
      failureCount: error ? sql`failure_count + (${isNewFailure})::integer` : 0,
    })
    .returning('failureCount')
    .executeTakeFirstOrThrow();
  if (error) {
    logger.warn({endpoint, reason: error.message}, 'Provider request failed');
    await update
      .set({
        pausedUntil: sql`greatest(paused_until, ${addMilliseconds(now, getBackoffMs(failureCount))})`,
        lastError: error.message,
        lastErrorAt: now,
      })
      .execute();
  }
}

/** Counts a lookup that found nothing, if nothing else vouched for the id. */
export async function recordMiss(
  {context, isSpeculative}: ProviderClient,
  endpoint: Endpoint,
): Promise<void> {
  if (isSpeculative) {
    await context.db
      .updateTable('providerBudgets')
      .set({missCount: sql`miss_count + 1`})
      .where('endpoint', '=', endpoint)
      .execute();
  }
}

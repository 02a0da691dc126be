import type {Provider} from '@foyer/core/catalogue/titlePage';
import {millisecondsInMinute} from 'date-fns/constants';
import {subHours} from 'date-fns/subHours';
import {difference, Semaphore} from 'es-toolkit';
import {isAnyOf, resolveTitleId, resolveTitleIds} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import {ApiError} from '../http/errors';
import {assertWithinRateLimit, consumeRateLimit, type RateLimit} from '../http/rateLimit';
import type {ProviderClient} from './requests/client';
import {ProviderError} from './requests/errors';
import {listEnabledProviders} from './settings';
import {loadTasks, type TaskOutcome} from './tasks/queue';
import {runTasks, scheduleUrgentTasks} from './tasks/runner';
import {expandToProviders} from './tasks/titleTasks';

/** Well inside the app's timeout of 10 s. */
const LOOKUP_TIMEOUT_MS = 5000;
/** A lookup that spent its time in the queue still gets long enough for a healthy provider. */
const MIN_LOOKUP_MS = 1500;
const MISS_CACHE_HOURS = 1;
const MISS_LIMIT: RateLimit = {
  name: 'lookupMiss',
  maxHits: 30,
  windowMs: 10 * millisecondsInMinute,
  message: 'Too many unknown titles in a short time. Try again in a few minutes.',
};

/** Bounds how far a burst of requests can overshoot the limits on misses. */
const lookupSlots = new Semaphore(16);

/** Returns the ids that are neither stored, merged nor excluded. */
export async function findUnknownIds({db}: ServerContext, titleIds: string[]): Promise<string[]> {
  const currentIds = await resolveTitleIds(db, titleIds);
  const excluded = await db
    .selectFrom('excludedTitles')
    .select('id')
    .where(isAnyOf('id', titleIds))
    .execute();
  return difference(titleIds, [...currentIds.keys(), ...excluded.map(row => row.id)]);
}

/** Asks `provider` for unknown ids, except those that it has just been asked for. */
export async function askProvider(
  client: ProviderClient,
  provider: Provider,
  titleIds: string[],
): Promise<TaskOutcome[]> {
  const {db, clock} = client.context;
  const staleBefore = subHours(clock.now(), MISS_CACHE_HOURS);
  const tasks = await loadTasks(db, provider, titleIds);
  return runTasks(
    client,
    provider,
    tasks.filter(({fetchedAt}) => !fetchedAt || fetchedAt < staleBefore),
  );
}

/**
 * Asks all enabled providers for `titleId`, and returns whether it is known afterwards.
 * Throws a ProviderError if it is not and a provider failed to answer.
 */
export async function lookUpTitle(client: ProviderClient, titleId: string): Promise<boolean> {
  const {context} = client;
  const isKnown = async (): Promise<boolean> =>
    (await findUnknownIds(context, [titleId])).length === 0;
  if (await isKnown()) {
    return true;
  }
  const outcomes = await Promise.all(
    listEnabledProviders(context.settings).map(provider =>
      askProvider(client, provider, [titleId]),
    ),
  );
  const failures = outcomes.flat().filter(outcome => outcome.error);

  // A job completes a stored title. An unconfirmed id is retried only where that costs no quota.
  const storedId = await resolveTitleId(context.db, titleId);
  if (storedId) {
    await scheduleUrgentTasks(context, expandToProviders({key: storedId}));
  } else if (failures.some(({task}) => task.queue === 'wikidata')) {
    await scheduleUrgentTasks(context, [{queue: 'wikidata', key: titleId}]);
  }

  const isFound = await isKnown();
  if (!isFound && failures.length > 0) {
    throw new ProviderError(`${failures.length} providers failed to answer for ${titleId}`);
  }
  return isFound;
}

/** Runs a lookup that a user waits for. A falsy result counts as a miss by `requesterIp`. */
export async function runUserLookup<T>(
  context: ServerContext,
  requesterIp: string,
  lookUp: (client: ProviderClient) => Promise<T>,
): Promise<T> {
  const arrivalTime = performance.now();
  await lookupSlots.acquire();
  const deadline = Math.max(arrivalTime + LOOKUP_TIMEOUT_MS, performance.now() + MIN_LOOKUP_MS);
  try {
    await assertWithinRateLimit(context, MISS_LIMIT, requesterIp);
    const result = await lookUp({context, urgency: 'interactive', isSpeculative: true, deadline});
    if (!result) {
      await consumeRateLimit(context, MISS_LIMIT, requesterIp);
    }
    return result;
  } catch (error) {
    throw error instanceof ProviderError
      ? new ApiError(503, 'providers_unavailable', "We can't look this up now. Try again later.")
      : error;
  } finally {
    lookupSlots.release();
  }
}

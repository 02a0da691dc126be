import {setTimeout} from 'node:timers/promises';
import type {ExternalSource} from '@foyer/core/catalogue/ids';
import {subDays} from 'date-fns/subDays';
import {chunk, memoize, uniq} from 'es-toolkit';
import {isItemId} from 'wikibase-sdk';
import type {ServerContext} from '../context';
import {createSingleFlight} from '../singleFlight';
import {lookUpExternalId, type ResolvedId} from './externalIds';
import {askProvider, findUnknownIds, lookUpTitle, runUserLookup} from './lookups';
import type {ProviderClient} from './requests/client';
import {listEnabledProviders} from './settings';
import {loadTasks} from './tasks/queue';
import {scheduleUrgentTasks} from './tasks/runner';
import {expandToProviders} from './tasks/titleTasks';
import {MAX_IDS_PER_REQUEST} from './wikidata/api';

const OPENED_FLUSH_DELAY_MS = 1000;
/** Opening a page refreshes data older than this. */
const OPENED_REFRESH_DAYS = 7;

const getProcessState = memoize((_context: ServerContext) => ({
  shareLookup: createSingleFlight<boolean>(),
  openedTitleIds: new Set<string>(),
}));

export function isAnyProviderEnabled({settings}: ServerContext): boolean {
  return listEnabledProviders(settings).length > 0;
}

/**
 * Asks the enabled providers for a title that is not stored; concurrent callers share one lookup.
 * Throws a 503 error if nothing was learned and a provider failed, and a 429 after many misses.
 */
export async function fetchMissingTitle(
  context: ServerContext,
  titleId: string,
  requesterIp: string,
): Promise<void> {
  if (!isAnyProviderEnabled(context)) {
    return;
  }
  await getProcessState(context).shareLookup(titleId, () =>
    runUserLookup(context, requesterIp, client => lookUpTitle(client, titleId)),
  );
}

async function flushOpenedTitles(context: ServerContext): Promise<void> {
  const {openedTitleIds} = getProcessState(context);
  const staleBefore = subDays(context.clock.now(), OPENED_REFRESH_DAYS);
  const requests = [...openedTitleIds].flatMap(key => expandToProviders({key, staleBefore}));
  openedTitleIds.clear();
  try {
    await scheduleUrgentTasks(context, requests);
  } catch (error) {
    context.logger.warn({err: error}, 'Failed to schedule the refresh of opened titles');
  }
}

/** Moves a stored title to the front of the refresh queues, after the reply has been sent. */
export function noteTitleOpened(context: ServerContext, titleId: string): void {
  if (!isAnyProviderEnabled(context)) {
    return;
  }
  const {openedTitleIds} = getProcessState(context);
  if (openedTitleIds.size === 0) {
    void setTimeout(OPENED_FLUSH_DELAY_MS, context, {ref: false}).then(flushOpenedTitles);
  }
  openedTitleIds.add(titleId);
}

/** Queues the completion of a filmography from Wikidata when due. Returns true while it is pending. */
export async function requestFilmography(
  context: ServerContext,
  entityId: string,
): Promise<boolean> {
  if (!context.settings.WIKIDATA_CONTACT || !isItemId(entityId)) {
    return false;
  }
  const now = context.clock.now();
  const staleBefore = subDays(now, OPENED_REFRESH_DAYS);
  const [task] = await loadTasks(context.db, 'filmography', [entityId]);
  if (task?.dueAt) {
    // A failed or deferred task is retried later, but the page does not wait for that.
    return task.failureCount === 0 && task.dueAt <= now;
  }
  if (task?.fetchedAt && task.fetchedAt >= staleBefore) {
    return false;
  }
  await scheduleUrgentTasks(context, [{queue: 'filmography', key: entityId, staleBefore}]);
  return true;
}

/**
 * Resolves another site's id through the providers and stores its target. A title's id may turn out
 * to be merged or excluded. Throws as `fetchMissingTitle` does.
 */
export async function resolveExternalId(
  context: ServerContext,
  source: ExternalSource,
  externalId: string,
  requesterIp: string,
): Promise<ResolvedId | undefined> {
  const provider = source === 'simkl' ? 'simkl' : 'wikidata';
  if (!listEnabledProviders(context.settings).includes(provider)) {
    return undefined;
  }
  return runUserLookup(context, requesterIp, client =>
    lookUpExternalId(client, source, externalId),
  );
}

/**
 * Stores each unknown title from the first provider that has it; the queues add the other readings.
 * `unavailableIds` are still unknown because a provider failed or was out of budget.
 */
export async function fetchTitlesInBackground(
  context: ServerContext,
  titleIds: string[],
): Promise<{unavailableIds: string[]}> {
  const client: ProviderClient = {context, urgency: 'urgent', isSpeculative: true};
  const failedIds: string[] = [];
  for (const batch of chunk(uniq(titleIds), MAX_IDS_PER_REQUEST)) {
    for (const provider of listEnabledProviders(context.settings)) {
      const outcomes = await askProvider(client, provider, await findUnknownIds(context, batch));
      failedIds.push(...outcomes.filter(({error}) => error).map(({task}) => task.key));
    }
  }
  return {unavailableIds: await findUnknownIds(context, uniq(failedIds))};
}

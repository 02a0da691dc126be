import {toUtcDay} from '@foyer/core/dates';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {SourceSettings} from '../settings';
import type {Budget, Endpoint} from '../tables';

/** `interactive`: a user waits for the reply. `urgent`: a job acts for a user. */
export type Urgency = 'interactive' | 'urgent' | 'background';

export interface Limits {
  intervalMs: number;
  maxConcurrency: number;
  timeoutMs: number;
  dailyQuota: number;
}

const QUOTA_SHARES: Record<Urgency, number> = {background: 0.7, urgent: 0.9, interactive: 1};
const MISS_QUOTA_SHARE = 0.1;
const CONCURRENCY_POLL_MS = 50;
const FAILURES_BEFORE_BACKOFF = 5;
const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 15 * millisecondsInMinute;

export function getLimits(settings: SourceSettings, endpoint: Endpoint): Limits {
  const timeoutMs = settings.PROVIDER_TIMEOUT_MS;
  const limits: Record<Endpoint, Partial<Limits>> = {
    // 60 s of query time and 30 errors a minute. The service itself ends a query after 60 s.
    sparql: {intervalMs: 2100, maxConcurrency: 1, timeoutMs: 3 * timeoutMs},
    // 200 requests a minute, three at a time.
    wikidata: {intervalMs: 310, maxConcurrency: 3},
    // 10 requests a second. The quota covers /redirect alone.
    simkl: {intervalMs: 125, dailyQuota: settings.SIMKL_DAILY_LOOKUPS},
    omdb: {dailyQuota: settings.OMDB_DAILY_REQUESTS},
  };
  return {
    intervalMs: 0,
    maxConcurrency: Infinity,
    dailyQuota: Infinity,
    timeoutMs,
    ...limits[endpoint],
  };
}

export function getStartOfUtcDay(now: Date): Date {
  return new Date(toUtcDay(now));
}

export function getStartOfNextUtcDay(now: Date): Date {
  return new Date(getStartOfUtcDay(now).getTime() + millisecondsInDay);
}

/** Resets the daily counters of `budget` if they belong to another day. */
export function rollOverBudget(budget: Budget, now: Date): Budget {
  const quotaDay = toUtcDay(now);
  return budget.quotaDay === quotaDay
    ? budget
    : {...budget, quotaDay, requestCount: 0, missCount: 0};
}

export function isQuotaSpent(
  budget: Budget,
  {dailyQuota}: Limits,
  {urgency, isSpeculative}: {urgency: Urgency; isSpeculative?: boolean},
): boolean {
  if (isSpeculative && budget.missCount >= dailyQuota * MISS_QUOTA_SHARE) {
    return true;
  }
  // OMDb refuses an excess request without penalty, so it decides for a waiting user. Simkl bans.
  if (budget.endpoint === 'omdb' && urgency === 'interactive') {
    return false;
  }
  return budget.requestCount >= dailyQuota * QUOTA_SHARES[urgency];
}

/** Returns how long a request must wait before it tries again; 0 if it may start now. */
export function getWaitMs(budget: Budget, limits: Limits, urgency: Urgency, now: Date): number {
  // A background request starts late and only on an idle endpoint, so any other goes ahead of it.
  const isBackground = urgency === 'background';
  const maxConcurrency = isBackground ? 1 : limits.maxConcurrency;
  const extraDelayMs = isBackground ? limits.intervalMs / 10 : 0;
  const activeCount = budget.leases.filter(expiresAt => expiresAt > now).length;
  return Math.max(
    activeCount >= maxConcurrency ? CONCURRENCY_POLL_MS : 0,
    budget.pausedUntil.getTime() - now.getTime(),
    budget.nextRequestAt.getTime() + extraDelayMs - now.getTime(),
  );
}

export function getBackoffMs(failureCount: number): number {
  const exponent = failureCount - FAILURES_BEFORE_BACKOFF;
  return exponent < 0 ? 0 : Math.min(FIRST_BACKOFF_MS * 2 ** exponent, MAX_BACKOFF_MS);
}

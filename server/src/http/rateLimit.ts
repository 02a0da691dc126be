import {sql} from 'kysely';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import type {Feature} from '../feature';
import {hashSecret} from '../secrets';
import {ApiError} from './errors';

export interface RateLimitTables {
  rateLimits: {keyHash: string; hitCount: number; resetsAt: Date};
}

export interface RateLimit {
  name: string;
  maxHits: number;
  windowMs: number;
  /** Shown to the user when the limit is exceeded. */
  message: string;
}

function hashKey(limit: RateLimit, subject: string): string {
  return hashSecret(`${limit.name}:${subject}`);
}

/**
 * Counts one hit by `subject` in PostgreSQL, so the limit holds across server processes.
 * Throws a 429 error past `limit.maxHits`. The subject is stored only as a hash.
 */
export async function consumeRateLimit(
  {db, clock}: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const resetsAt = new Date(now.getTime() + limit.windowMs);
  const isExpired = sql`rate_limits.resets_at <= ${now}`;
  const {hitCount} = await db
    .insertInto('rateLimits')
    .values({keyHash: hashKey(limit, subject), hitCount: 1, resetsAt})
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet({
        hitCount: sql`case when ${isExpired} then 1 else rate_limits.hit_count + 1 end`,
        resetsAt: sql`case when ${isExpired} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning('hitCount')
    .executeTakeFirstOrThrow();
  if (hitCount > limit.maxHits) {
    throw new ApiError(429, 'rate_limited', limit.message);
  }
}

/** Throws a 429 error when `subject` has no hits left, without counting a hit. */
export async function assertWithinRateLimit(
  {db, clock}: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const counter = await db
    .selectFrom('rateLimits')
    .select('hitCount')
    .where('keyHash', '=', hashKey(limit, subject))
    .where('resetsAt', '>', clock.now())
    .executeTakeFirst();
  if (counter && counter.hitCount >= limit.maxHits) {
    throw new ApiError(429, 'rate_limited', limit.message);
  }
}

export async function resetRateLimit(
  db: Database,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await db.deleteFrom('rateLimits').where('keyHash', '=', hashKey(limit, subject)).execute();
}

async function deleteExpiredRateLimits({db, clock}: ServerContext): Promise<void> {
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', clock.now()).execute();
}

export const rateLimitsFeature: Feature = {
  jobs: [{name: 'deleteExpiredRateLimits', schedule: '15 * * * *', run: deleteExpiredRateLimits}],
};

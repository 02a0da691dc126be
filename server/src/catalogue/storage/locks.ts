import {sql} from 'kysely';
import type {Database} from '../../database/connection';

const LOCK_KEY = sql`hashtext('foyer:catalogue')`;

const LOCK_CALLS = {
  exclusive: sql`pg_advisory_xact_lock(${LOCK_KEY})`,
  shared: sql`pg_advisory_xact_lock_shared(${LOCK_KEY})`,
};

/**
 * Runs `action` in a transaction that holds the catalogue lock. Writers hold it exclusively:
 * batches share people and studios, so row locks would deadlock. Page builders share it, so
 * that no write commits between their reading the catalogue and storing a page.
 */
export function runWithCatalogueLock<Result>(
  db: Database,
  mode: keyof typeof LOCK_CALLS,
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async transaction => {
    // JIT compilation takes longer than these batch statements run.
    await sql`select ${LOCK_CALLS[mode]}, set_config('jit', 'off', true)`.execute(transaction);
    return action(transaction);
  });
}

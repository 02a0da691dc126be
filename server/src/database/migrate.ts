import {runMigrations} from 'graphile-worker';
import {Migrator} from 'kysely';
import type {ServerContext} from '../context';
import {createWorkerLogger} from '../jobs/worker';
import {MIGRATIONS} from './migrationList';

/** Applies the job queue's migrations and Foyer's. An advisory lock serializes concurrent starts. */
export async function migrateDatabase({db, pool, logger}: ServerContext): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('foyer:migrations'))");
    await runMigrations({pgPool: pool, logger: createWorkerLogger(logger)});
    const migrator = new Migrator({db, provider: {getMigrations: async () => MIGRATIONS}});
    const {error} = await migrator.migrateToLatest();
    if (error) {
      throw error;
    }
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}

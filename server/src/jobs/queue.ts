import {sql} from 'kysely';
import type {Database} from '../database/connection';

export interface JobOptions {
  /** A pending job with the same key is replaced. */
  key?: string;
  runAt?: Date;
  /** Lower values run first; the default is 0. */
  priority?: number;
}

/** Adds a job through SQL, so that it commits or rolls back with the caller's transaction. */
export async function enqueueJob(
  db: Database,
  name: string,
  payload: object,
  options: JobOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json,
      job_key => ${options.key ?? null},
      run_at => ${options.runAt ?? null},
      priority => ${options.priority ?? null}
    )
  `.execute(db);
}

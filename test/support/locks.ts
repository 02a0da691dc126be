import {setTimeout} from 'node:timers/promises';
import type {TestServer} from './testServer';

/** Resolves once a query in the server's database waits for a lock. */
export async function waitForBlockedQuery(server: TestServer) {
  const blockedQueries = `
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `;
  while ((await server.context.pool.query(blockedQueries)).rowCount === 0) {
    await setTimeout(10);
  }
}

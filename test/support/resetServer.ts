import {sql} from 'kysely';
import type {TestServer} from './testServer';

/** Deletes all titles and users and sets the clock. It is much faster than starting a new server. */
export async function resetServer(server: TestServer, instant: string) {
  await sql`truncate titles, title_readings, users cascade`.execute(server.db);
  server.clock.setTime(instant);
}

import {createLocalIntegrations} from '../../../dev/server/localIntegrations';
import {requestSignInCode, signIn} from '../../support/signIn';
import {DAY_MS, startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';
import {createPopulatedMember, TRACKED_TITLES} from './support/populatedMember';

let server;
beforeAll(async () => {
  server = await startTestServer({createIntegrations: createLocalIntegrations});
  await storeTestTitles(server, TRACKED_TITLES);
});
afterAll(() => server.stop());

async function queryValues(query) {
  return (await server.context.pool.query({text: query, rowMode: 'array'})).rows.flat();
}

/** Returns every row of every table, the job queue's included, as text. */
async function readAllRows() {
  const tableNames = await queryValues('select relid::regclass::text from pg_stat_user_tables');
  const rowsByTable = {};
  for (const name of tableNames) {
    rowsByTable[name] = await queryValues(
      `select stored_row::text from ${name} stored_row order by 1`,
    );
  }
  return rowsByTable;
}

async function listTablesContaining(values) {
  return Object.entries(await readAllRows())
    .filter(([, rows]) => values.some(value => rows.join().includes(value)))
    .map(([name]) => name);
}

test('a populated member has a queued job and a row in every table that references users', async () => {
  const member = await createPopulatedMember(server);
  const referencingTables = await queryValues(
    "select conrelid::regclass::text from pg_constraint where confrelid = 'users'::regclass",
  );
  expect(await listTablesContaining([member.id])).toEqual(
    expect.arrayContaining([...referencingTables, expect.stringMatching(/^graphile_worker/)]),
  );
});

test("after deletion, no table has the user's id, address or text", async () => {
  const member = await createPopulatedMember(server);
  await member.api.delete(`/lists/${member.list.id}/members/${member.editor.id}`);
  await member.api.delete('/me');
  expect(await listTablesContaining([member.id, member.email, member.privateText])).toEqual([]);
});

test("deletion restores the database's earlier rows, other members' included", async () => {
  await createPopulatedMember(server);
  const {rate_limits: _countersBefore, ...rowsBefore} = await readAllRows();
  const member = await createPopulatedMember(server);
  await requestSignInCode(server, member.email);
  await member.api.delete('/me');
  await member.editor.api.delete('/me');
  // Counters by IP address belong to no user, so they remain.
  const {rate_limits: _countersAfter, ...rowsAfter} = await readAllRows();
  expect(rowsAfter).toEqual(rowsBefore);
});

test("deletion removes the address's send counters", async () => {
  const member = await server.createMember();
  await Promise.all(Array.from({length: 5}, () => requestSignInCode(server, member.email)));
  await member.api.delete('/me');
  expect((await server.guest.post('/auth/code', {email: member.email})).status).toBe(200);
});

test('signing in after deletion starts a new trial', async () => {
  const member = await server.createMember();
  server.clock.advanceBy(3 * DAY_MS);
  await member.api.delete('/me');
  expect((await signIn(server, member.email)).account.entitlement).toBe('trial');
});

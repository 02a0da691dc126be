import {consumeRateLimit} from '@foyer/server/http/rateLimit';
import {enqueueJob} from '@foyer/server/jobs/queue';
import {startTestServer} from '../support/testServer';

const LIMIT = {name: 'test', maxHits: 2, windowMs: 60_000, message: 'Slow down.'};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('health answers 200 when the database is reachable', async () => {
  expect((await server.guest.get('/health')).status).toBe(200);
});

test("the OpenAPI document states each route's access level", async () => {
  const {data} = await server.guest.get('/openapi.json');
  expect(data.paths['/api/v1/health'].get['x-access']).toBe('guest');
});

test('an unknown path gets a code and a message', async () => {
  const {status, data} = await server.guest.get('/unknown');
  expect({status, ...data}).toEqual({status: 404, code: 'not_found', message: expect.any(String)});
});

test("a reply that needs an account stays out of the device's HTTP cache", async () => {
  const member = await server.createMember();
  expect((await member.api.get('/export')).headers['cache-control']).toBe('no-store');
});

test('a rate limit admits exactly maxHits of concurrent calls', async () => {
  const calls = Array.from({length: 6}, () => consumeRateLimit(server.context, LIMIT, 'a'));
  const results = await Promise.allSettled(calls);
  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(2);
});

test('a queued job deletes expired rate limit counters', async () => {
  await consumeRateLimit(server.context, LIMIT, 'b');
  server.clock.advanceBy(LIMIT.windowMs);
  await enqueueJob(server.db, 'deleteExpiredRateLimits', {});
  await server.runQueuedJobs();
  expect(await server.db.selectFrom('rateLimits').selectAll().execute()).toEqual([]);
});

import {randomUUID} from 'node:crypto';
import {IP_LIMIT} from '@foyer/server/accounts/signInLimits';
import {consumeRateLimit} from '@foyer/server/http/rateLimit';
import {requestSignInCode, signIn} from '../../support/signIn';
import {startTestServer} from '../../support/testServer';

let server;
let secondServer;
let email;
beforeAll(async () => {
  server = await startTestServer();
  const {DATABASE_URL} = server.context.settings;
  secondServer = await startTestServer({environment: {DATABASE_URL}});
});
beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  secondServer.clock.setTime(server.clock.now());
  await server.db.deleteFrom('rateLimits').execute();
});
afterAll(async () => {
  await secondServer.stop();
  await server.stop();
});

/** Posts `requestCount` requests concurrently, alternating between the two servers. */
function postToBothServers(requestCount, path, body) {
  return Promise.all(
    Array.from({length: requestCount}, (_, index) =>
      [server, secondServer][index % 2].guest.post(path, body),
    ),
  );
}

test.each([
  [4, 200],
  [5, 400],
  [30, 400],
])('after %i concurrent wrong guesses, the right code gets %i', async (guessCount, status) => {
  const code = await requestSignInCode(server, email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  await postToBothServers(guessCount, '/auth/session', {email, code: wrongCode});
  expect((await secondServer.guest.post('/auth/session', {email, code})).status).toBe(status);
});

test('two servers together send five codes to an address in 15 minutes', async () => {
  await postToBothServers(12, '/auth/code', {email});
  const mail = [server, secondServer].flatMap(({mailbox}) => mailbox.listMail(email));
  expect(mail).toHaveLength(5);
});

test('an address gets twenty codes in a day', async () => {
  for (let requestIndex = 0; requestIndex < 22; requestIndex++) {
    await server.guest.post('/auth/code', {email});
    server.clock.advanceBy(15 * 60_000);
  }
  expect(server.mailbox.listMail(email)).toHaveLength(20);
});

test("a sign-in resets its address's send limit", async () => {
  await postToBothServers(4, '/auth/code', {email});
  await signIn(server, email);
  expect((await server.guest.post('/auth/code', {email})).status).toBe(200);
});

test.each(['/auth/code', '/auth/session'])(
  '%s refuses an IP address past its limit',
  async path => {
    await consumeRateLimit(server.context, IP_LIMIT, '127.0.0.1');
    await server.db.updateTable('rateLimits').set({hitCount: IP_LIMIT.maxHits}).execute();
    expect((await server.guest.post(path, {email, code: '000000'})).status).toBe(429);
  },
);

import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {DAY_MS, startTestServer} from '../../support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function runGrantCommand(...commandArguments) {
  const {DATABASE_URL, SMTP_URL, MAIL_FROM} = server.context.settings;
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts', 'grant', ...commandArguments],
    {env: {...process.env, DATABASE_URL, SMTP_URL, MAIL_FROM}},
  );
}

test('granted days start when the trial ends', async () => {
  const member = await server.createMember();
  await runGrantCommand(member.email.toUpperCase(), '30');
  const {paidUntil, trialEndsAt} = (await member.api.get('/me')).data;
  expect(Date.parse(paidUntil) - Date.parse(trialEndsAt)).toBe(30 * DAY_MS);
});

test('granted days start now for an account that lapsed long ago', async () => {
  server.clock.advanceBy(-100 * DAY_MS);
  const member = await server.createMember();
  server.clock.advanceBy(100 * DAY_MS);
  await runGrantCommand(member.email, '1');
  expect((await member.api.get('/me')).data.entitlement).toBe('active');
});

test.each([
  ['30', 'No account has the address nobody@example.com'],
  ['1.5', 'Expected an integer from 1 to 36500'],
])('a grant of %s days to an unknown address fails: %s', async (days, message) => {
  await expect(runGrantCommand('nobody@example.com', days)).rejects.toThrow(message);
});

import {DAY_MS, startTestServer} from '../../support/testServer';

let server;
let member;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await server.createMember();
});
afterAll(() => server.stop());

test('profile changes are stored', async () => {
  const changes = {
    displayName: 'Ciné <club>',
    prefGenres: ['Sci-Fi'],
    prefLanguages: ['Japanese'],
    familyMode: true,
    notificationsEnabled: false,
    timeZone: 'Asia/Tokyo',
  };
  await member.api.patch('/me', changes);
  expect((await member.api.get('/me')).data).toMatchObject(changes);
});

test('a member cannot change their plan or address', async () => {
  const {data} = await member.api.patch('/me', {
    familyMode: true,
    paidUntil: '2099-01-01T00:00:00Z',
    trialEndsAt: '2099-01-01T00:00:00Z',
    email: 'other@example.com',
  });
  expect(data).toMatchObject({email: member.email, paidUntil: null, trialDaysLeft: 3});
});

test.each([
  {},
  {displayName: '   '},
  {displayName: 'a'.repeat(41)},
  {displayName: 'two\nlines'},
  {displayName: 'nul\0'},
  {prefGenres: ['Unknown']},
  {timeZone: 'Mars/Olympus'},
])('an invalid change is refused: %j', async changes => {
  expect((await member.api.patch('/me', changes)).data.code).toBe('invalid_request');
});

test.each([
  [1.5, {entitlement: 'trial', trialDaysLeft: 2}],
  [2.99, {entitlement: 'trial', trialDaysLeft: 1}],
  [3, {entitlement: 'lapsed', trialDaysLeft: 0}],
])('%d days into the trial, the account has %j', async (dayCount, expected) => {
  server.clock.advanceBy(dayCount * DAY_MS);
  expect((await member.api.get('/me')).data).toMatchObject(expected);
});

import {mergeTitleIds} from '@foyer/server/catalogue/store';
import {DAY_MS, startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';
import {RELEASE_DATE, resetToBeforeRelease, storeReleaseDate, TITLE_ID} from './support';

const REMINDER_PATH = `/reminders/${TITLE_ID}`;

let server;
let member;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  await resetToBeforeRelease(server);
  member = await server.createMember();
});
afterAll(() => server.stop());

async function fetchReminders(api = member.api) {
  return (await api.get('/reminders')).data.reminders;
}

test('a reminder that is set twice is listed once', async () => {
  await Promise.all([
    member.api.post('/reminders', {titleId: TITLE_ID}),
    member.api.post('/reminders', {titleId: TITLE_ID}),
  ]);
  expect(await fetchReminders()).toEqual([{titleId: TITLE_ID, releaseDate: RELEASE_DATE}]);
});

test("cancelling removes only the caller's reminder", async () => {
  const other = await server.createMember();
  await Promise.all([
    member.api.post('/reminders', {titleId: TITLE_ID}),
    other.api.post('/reminders', {titleId: TITLE_ID}),
  ]);
  await member.api.delete(REMINDER_PATH);
  expect(await fetchReminders()).toEqual([]);
  expect(await fetchReminders(other.api)).toHaveLength(1);
});

test('a cancelled reminder can be set again', async () => {
  await member.api.post('/reminders', {titleId: TITLE_ID});
  await member.api.delete(REMINDER_PATH);
  await member.api.post('/reminders', {titleId: TITLE_ID});
  expect(await fetchReminders()).toHaveLength(1);
});

test.each([
  ['2027-04-02', '2027-04-02'],
  ['2027-04', null],
])('a release moved to %s is listed with the date %s', async (storedDate, listedDate) => {
  await member.api.post('/reminders', {titleId: TITLE_ID});
  await storeReleaseDate(server, storedDate);
  expect(await fetchReminders()).toEqual([{titleId: TITLE_ID, releaseDate: listedDate}]);
});

test('a reminder is accepted on the evening before release in a zone behind UTC', async () => {
  server.clock.setTime('2027-03-13T21:00:00-08:00');
  const {api} = await server.createMember();
  expect((await api.post('/reminders', {titleId: TITLE_ID})).status).toBe(204);
});

test('a released title is refused', async () => {
  await storeReleaseDate(server, '2027-03-09');
  expect((await member.api.post('/reminders', {titleId: TITLE_ID})).data.code).toBe(
    'already_released',
  );
});

test('an unknown title is refused', async () => {
  expect((await member.api.post('/reminders', {titleId: 'tt0000404'})).status).toBe(404);
});

test('a lapsed member cannot set a reminder', async () => {
  server.clock.advanceBy(3 * DAY_MS);
  expect((await member.api.post('/reminders', {titleId: TITLE_ID})).data.code).toBe('lapsed');
});

test('the export holds the reminder', async () => {
  await member.api.post('/reminders', {titleId: TITLE_ID});
  expect((await member.api.get('/export')).data.reminders).toEqual([
    {userId: member.id, titleId: TITLE_ID, releaseDate: RELEASE_DATE, status: 'pending'},
  ]);
});

test('deleting the account deletes its reminders', async () => {
  await member.api.post('/reminders', {titleId: TITLE_ID});
  await member.api.put('/reminders/device-schedule', {[TITLE_ID]: RELEASE_DATE});
  await member.api.delete('/me');
  expect(await server.db.selectFrom('reminders').selectAll().execute()).toEqual([]);
});

test('a pending reminder outranks a cancelled one when two IMDb ids merge', async () => {
  const survivingId = 'tt0000002';
  await storeTestTitles(server, [{id: survivingId, releaseDate: RELEASE_DATE}]);
  await member.api.post('/reminders', {titleId: TITLE_ID});
  await member.api.post('/reminders', {titleId: survivingId});
  await member.api.delete(`/reminders/${survivingId}`);
  await mergeTitleIds(server.context, TITLE_ID, survivingId);
  expect(await fetchReminders()).toEqual([{titleId: survivingId, releaseDate: RELEASE_DATE}]);
});

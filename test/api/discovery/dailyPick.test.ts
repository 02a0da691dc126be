import {shiftDay} from '@foyer/core/dates';
import {mergeTitleIds} from '@foyer/server/catalogue/store';
import {markWatched} from '../../support/library';
import {resetServer} from '../../support/resetServer';
import {DAY_MS, startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';
import {assignIds, createTitleId, createTitles, NOON, TODAY} from './support';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetServer(server, NOON));
afterAll(() => server.stop());

async function fetchPick(api = server.guest, params = {}) {
  return (await api.get('/daily-pick', {params: {today: TODAY, ...params}})).data.pick;
}

function storeCandidates(count) {
  return storeTestTitles(
    server,
    createTitles(count, () => ({score: 8})),
  );
}

test('concurrent first requests, Home and a member all get the same pick', async () => {
  await storeCandidates(30);
  const member = await server.createMember();
  const picks = await Promise.all([
    fetchPick(),
    fetchPick(),
    fetchPick(member.api),
    server.guest.get('/home', {params: {today: TODAY, genres: 'War'}}).then(({data}) => data.pick),
  ]);
  expect(new Set(picks.map(pick => pick.id)).size).toBe(1);
});

test('a title scored under 7.0, unscored or unreleased is never picked', async () => {
  await storeTestTitles(
    server,
    assignIds([{score: 6.9}, {}, {score: 9, releaseDate: '2026-01-16'}]),
  );
  expect(await fetchPick()).toBeNull();
});

test('a well-known title is picked before an obscure one', async () => {
  await storeTestTitles(
    server,
    createTitles(30, index => ({score: 7, votes: index === 0 ? 50_000 : 12})),
  );
  expect((await fetchPick()).id).toBe(createTitleId(1));
});

test("titles stored later do not change the day's pick", async () => {
  await storeCandidates(1);
  const pick = await fetchPick();
  await storeCandidates(50);
  expect(await fetchPick()).toEqual(pick);
});

test('members who watched the pick share the next one', async () => {
  await storeCandidates(30);
  const pick = await fetchPick();
  const members = [await server.createMember(), await server.createMember()];
  await Promise.all(members.map(member => markWatched(member, pick.id)));
  const [first, second] = await Promise.all(members.map(member => fetchPick(member.api)));
  expect(first.id).not.toBe(pick.id);
  expect(second).toEqual(first);
});

test('a member who watched every candidate gets no pick', async () => {
  await storeCandidates(1);
  const member = await server.createMember();
  await markWatched(member, createTitleId(1));
  expect(await fetchPick(member.api)).toBeNull();
});

test('a pick is not repeated on the following days', async () => {
  await storeCandidates(8);
  const pickIds = new Set();
  for (let dayCount = 0; dayCount < 8; dayCount++) {
    await server.runJob('prepareDailyPicks');
    pickIds.add((await fetchPick(server.guest, {today: shiftDay(TODAY, dayCount)})).id);
    server.clock.advanceBy(DAY_MS);
  }
  expect(pickIds.size).toBe(8);
});

test("a device with a wrong clock gets the pick of the server's day", async () => {
  await storeCandidates(30);
  expect(await fetchPick(server.guest, {today: '2090-01-01'})).toEqual(await fetchPick());
});

test('the pick follows a merged IMDb id', async () => {
  await storeCandidates(30);
  const pick = await fetchPick();
  await storeTestTitles(server, [{id: createTitleId(99), score: 8}]);
  await mergeTitleIds(server.context, pick.id, createTitleId(99));
  expect((await fetchPick()).id).toBe(createTitleId(99));
});

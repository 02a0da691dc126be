import {resetServer} from '../../support/resetServer';
import {startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';
import {assignIds, createTitleId, createTitles, NOON, TODAY} from './support';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetServer(server, NOON));
afterAll(() => server.stop());

/** Returns the distinct ids drawn in `spinCount` spins. */
async function collectSpinIds(spinCount, params = {}) {
  const ids = new Set();
  for (let index = 0; index < spinCount; index++) {
    const {data} = await server.guest.get('/spin', {params: {today: TODAY, ...params}});
    ids.add(data.pick && data.pick.id);
  }
  return [...ids].sort();
}

test('a spin draws only released titles of the genre, decade and minimum score', async () => {
  const match = {genres: ['Western'], year: 2021, score: 7.5};
  await storeTestTitles(
    server,
    assignIds([
      match,
      {...match, genres: ['Drama']},
      {...match, year: 2019},
      {...match, score: 7.4},
      {...match, year: 2026, releaseDate: '2026-01-16'},
    ]),
  );
  expect(await collectSpinIds(20, {genres: 'Western', decade: 2020, minScore: 7.5})).toEqual([
    createTitleId(1),
  ]);
});

test('every match can be drawn', async () => {
  await storeTestTitles(
    server,
    createTitles(3, () => ({})),
  );
  expect(await collectSpinIds(60)).toHaveLength(3);
});

test('spinning again does not repeat the previous title', async () => {
  await storeTestTitles(
    server,
    createTitles(2, () => ({})),
  );
  expect(await collectSpinIds(20, {previousId: createTitleId(1)})).toEqual([createTitleId(2)]);
});

test('the only match is drawn again', async () => {
  await storeTestTitles(
    server,
    createTitles(1, () => ({})),
  );
  expect(await collectSpinIds(1, {previousId: createTitleId(1)})).toEqual([createTitleId(1)]);
});

test('a spin without a match has no pick', async () => {
  await storeTestTitles(server, assignIds([{score: 8}]));
  expect(await collectSpinIds(1, {minScore: 9})).toEqual([null]);
});

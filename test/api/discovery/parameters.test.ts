import {startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';
import {assignIds, getNames, NOON, TODAY} from './support';

const PREFERRED = {genres: ['Comedy'], languages: ['French'], ageRating: 'R'};
const VARIANTS = [
  {...PREFERRED, name: 'Preferred'},
  {...PREFERRED, name: 'Other genre', genres: ['War']},
  {...PREFERRED, name: 'Other language', languages: ['Korean']},
  ...[undefined, 'N/A', 'Not Rated', 'TV-14', 'PG-13'].map(ageRating => ({
    name: `Rated ${ageRating}`,
    ageRating,
  })),
];
const ANNIVERSARY = {
  releaseDate: '2020-01-15',
  votes: 20_000,
  scores: [{source: 'Metacritic', value: 90}],
};

/** Reads the titles of each list that preferences filter. */
const LIST_READERS = {
  '/home': ({rows}) => rows.flatMap(row => row.titles),
  '/browse': ({titles}) => titles,
  '/coming-soon': ({releases}) => releases.map(release => release.title),
  '/spin': ({pick}) => [pick],
};

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.setTime(NOON);
  const titles = VARIANTS.flatMap(variant => [
    {...variant, ...ANNIVERSARY, score: 8, awards: ['Best Picture']},
    {...variant, ...ANNIVERSARY, score: 6.5},
    {...variant, releaseDate: '2026-06-01'},
  ]);
  await storeTestTitles(server, assignIds(titles));
});
afterAll(() => server.stop());

function requestList(path, params) {
  return server.guest.get(path, {params: {today: TODAY, kind: 'movie', ...params}});
}

describe.each(Object.entries(LIST_READERS))('%s', (path, readTitles) => {
  async function fetchDistinctNames(params) {
    return [...new Set(getNames(readTitles((await requestList(path, params)).data)))];
  }

  test('keeps only the preferred genres and languages', async () => {
    expect(await fetchDistinctNames({genres: ['Comedy', 'Music'], languages: 'French'})).toEqual([
      'Preferred',
    ]);
  });

  test('hides unrated and TV-14 titles in Family mode', async () => {
    expect(await fetchDistinctNames({family: true})).toEqual(['Rated PG-13']);
  });

  test.each([undefined, '2026-02-30', '0000-01-01', '\0'])('refuses the day %j', async today => {
    expect((await requestList(path, {today})).status).toBe(400);
  });
});

test('Home keeps all five rows when each has a match', async () => {
  expect((await requestList('/home', {family: true})).data.rows).toHaveLength(5);
});

test('the daily pick obeys Family mode', async () => {
  expect((await requestList('/daily-pick', {family: true})).data.pick.name).toBe('Rated PG-13');
});

describe.each(['/browse', '/coming-soon'])('%s', path => {
  test.each(['text', '1e99_tt0000001', '\0~_1_tt0000001'])(
    'refuses the cursor %j',
    async cursor => {
      expect((await requestList(path, {cursor})).status).toBe(400);
    },
  );
});

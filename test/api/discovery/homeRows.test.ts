import {resetServer} from '../../support/resetServer';
import {startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';
import {assignIds, createTitles, getNames, NOON, TODAY} from './support';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetServer(server, NOON));
afterAll(() => server.stop());

async function fetchRowNames(rowId, today = TODAY) {
  const {data} = await server.guest.get('/home', {params: {today}});
  return getNames(data.rows.find(row => row.id === rowId).titles);
}

function createCriticScores(value) {
  return [{source: 'Metacritic', value}];
}

test('an empty catalogue has no pick and no rows', async () => {
  const {data} = await server.guest.get('/home', {params: {today: TODAY}});
  expect(data).toEqual({pick: null, rows: []});
});

test('the ranking holds the ten best known titles of the latest year', async () => {
  const latest = Array.from({length: 25}, (_, index) => ({
    name: `Rank ${index + 1}`,
    year: 2024,
    votes: 90_000 - index,
  }));
  await storeTestTitles(
    server,
    assignIds([...latest, {name: 'Earlier', year: 2023, votes: 500_000}]),
  );
  expect(await fetchRowNames('bestKnown')).toEqual(getNames(latest.slice(0, 10)));
});

test('the ranking includes the previous year while the latest has few titles', async () => {
  const previous = Array.from({length: 12}, (_, index) => ({
    name: `Rank ${index + 2}`,
    year: 2025,
    votes: 90_000 - index,
  }));
  await storeTestTitles(
    server,
    assignIds([...previous, {name: 'New', releaseDate: '2026-01-02', votes: 95_000}]),
  );
  expect(await fetchRowNames('bestKnown')).toEqual(['New', ...getNames(previous.slice(0, 9))]);
});

test('a hidden gem is well scored, well reviewed and little known', async () => {
  const gem = {score: 7.5, votes: 5000, scores: createCriticScores(70)};
  await storeTestTitles(
    server,
    assignIds([
      {...gem, name: 'Gem'},
      {...gem, votes: 50_000},
      {...gem, votes: 1999},
      {...gem, score: 7.4},
      {...gem, scores: createCriticScores(69)},
    ]),
  );
  expect(await fetchRowNames('hiddenGems')).toEqual(['Gem']);
});

test('an underrated title pleased critics more than audiences', async () => {
  const underrated = {score: 6.9, votes: 10_000, scores: createCriticScores(75)};
  await storeTestTitles(
    server,
    assignIds([
      {...underrated, name: 'Underrated'},
      {...underrated, score: 7},
      {...underrated, score: 5.9},
      {...underrated, scores: createCriticScores(74)},
    ]),
  );
  expect(await fetchRowNames('underrated')).toEqual(['Underrated']);
});

test('award winners exclude nominees and poorly scored winners', async () => {
  await storeTestTitles(
    server,
    assignIds([
      {name: 'Winner', score: 7, votes: 10_000, awards: ['Best Picture']},
      {score: 8, votes: 10_000, nominations: ['Best Picture']},
      {score: 3, votes: 10_000, awards: ['Worst Picture']},
    ]),
  );
  expect(await fetchRowNames('awardWinners')).toEqual(['Winner']);
});

describe('a row with more candidates than positions', () => {
  beforeEach(() =>
    storeTestTitles(
      server,
      createTitles(60, () => ({score: 8, votes: 10_000, awards: ['Best Picture']})),
    ),
  );

  test('is constant within a day', async () => {
    expect(await fetchRowNames('awardWinners')).toEqual(await fetchRowNames('awardWinners'));
  });

  test('changes the next day', async () => {
    expect(await fetchRowNames('awardWinners', '2026-01-16')).not.toEqual(
      await fetchRowNames('awardWinners'),
    );
  });

  test('holds 20 distinct titles every day', async () => {
    for (let dayOfMonth = 10; dayOfMonth < 25; dayOfMonth++) {
      expect(new Set(await fetchRowNames('awardWinners', `2026-01-${dayOfMonth}`)).size).toBe(20);
    }
  });
});

test("On this day lists the day's anniversaries, best known first", async () => {
  const anniversaries = [1990, 2000, 2010, 2020].map(year => ({
    name: `From ${year}`,
    releaseDate: `${year}-01-15`,
    votes: year,
  }));
  await storeTestTitles(
    server,
    assignIds([
      ...anniversaries,
      {releaseDate: '2010-01-16', votes: 9000},
      {releaseDate: TODAY, votes: 9000},
    ]),
  );
  expect(await fetchRowNames('onThisDay')).toEqual(getNames(anniversaries).reverse());
});

test('On this day adds the surrounding week when the day has few anniversaries', async () => {
  await storeTestTitles(
    server,
    assignIds([
      {name: 'Same day', releaseDate: '1999-01-02', votes: 1000},
      {name: 'Week before', releaseDate: '2004-12-26', votes: 9000},
      {name: 'Too early', releaseDate: '2004-12-25', votes: 9000},
      {name: 'Just released', releaseDate: '2025-12-30', votes: 9000},
    ]),
  );
  expect(await fetchRowNames('onThisDay', '2026-01-02')).toEqual(['Same day', 'Week before']);
});

import {resetServer} from '../../support/resetServer';
import {startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';
import {assignIds, createTitles, fetchAllPages, getNames, NOON, TODAY} from './support';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetServer(server, NOON));
afterAll(() => server.stop());

async function fetchPage(params) {
  return (await server.guest.get('/browse', {params: {today: TODAY, kind: 'movie', ...params}}))
    .data;
}

test('a page holds one year and one kind, best known first', async () => {
  await storeTestTitles(
    server,
    assignIds([
      {name: 'Less known', year: 1999, votes: 10},
      {name: 'Best known', year: 1999, votes: 900},
      {name: 'Series', year: 1999, kind: 'series'},
      {name: 'Other year', year: 1998},
    ]),
  );
  expect(getNames((await fetchPage({year: 1999})).titles)).toEqual(['Best known', 'Less known']);
});

test('pages of 40 list each title once when vote counts are tied', async () => {
  await storeTestTitles(
    server,
    createTitles(120, index => ({year: 1999, votes: index % 2})),
  );
  const pages = await fetchAllPages(server, '/browse', {kind: 'movie', year: 1999});
  expect(pages.map(page => page.titles.length)).toEqual([40, 40, 40]);
  expect(new Set(pages.flatMap(page => getNames(page.titles))).size).toBe(120);
});

test('the default year is the latest with a title of the kind, but not a future one', async () => {
  await storeTestTitles(
    server,
    assignIds([{year: 2020}, {year: 2023}, {year: 2025, kind: 'series'}, {year: 2027}]),
  );
  expect((await fetchPage({})).year).toBe(2023);
});

test('an empty catalogue gives an empty page of the current year', async () => {
  expect(await fetchPage({})).toEqual({year: 2026, titles: [], nextCursor: null});
});

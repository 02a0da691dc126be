import {mergeTitleIds} from '@foyer/server/catalogue/store';
import {addToWatchlist, followSeries} from '../../support/library';
import {resetServer} from '../../support/resetServer';
import {startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';
import {assignIds, createTitleId, createTitles, fetchAllPages, NOON, TODAY} from './support';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => resetServer(server, NOON));
afterAll(() => server.stop());

async function fetchFeed(today = TODAY) {
  return (await server.guest.get('/coming-soon', {params: {today}})).data.releases;
}

async function fetchForYou(api, params = {}) {
  const {data} = await api.get('/coming-soon/for-you', {params: {today: TODAY, ...params}});
  return data.releases.map(({title, ...release}) => ({...release, name: title.name}));
}

describe('the feed', () => {
  test('orders days before their month, and months before their year', async () => {
    const dates = [TODAY, '2026-03-01', '2026-03-31', '2026-03', '2027-12-31', '2027'];
    await storeTestTitles(server, assignIds(dates.map(releaseDate => ({releaseDate})).reverse()));
    expect((await fetchFeed()).map(release => release.date)).toEqual(dates);
  });

  test('orders a day by votes', async () => {
    await storeTestTitles(
      server,
      createTitles(2, index => ({releaseDate: TODAY, votes: index})),
    );
    expect((await fetchFeed())[0].title.id).toBe(createTitleId(2));
  });

  test('omits titles that count as released', async () => {
    await storeTestTitles(
      server,
      assignIds([{releaseDate: '2026-01-14'}, {releaseDate: '2026-01'}, {year: 2026}]),
    );
    expect(await fetchFeed()).toEqual([]);
  });

  test('keeps a title without a date under no day when it is refreshed on two days', async () => {
    for (const today of [TODAY, '2026-01-16']) {
      server.clock.setTime(`${today}T12:00:00Z`);
      await storeTestTitles(server, assignIds([{year: undefined}]));
      expect(await fetchFeed(today)).toMatchObject([{date: null, title: {releaseDate: null}}]);
    }
  });

  test('pages list each title once, across tied and unknown dates', async () => {
    await storeTestTitles(
      server,
      createTitles(100, index =>
        index % 2 ? {releaseDate: '2026-02-01', votes: index % 3} : {year: undefined},
      ),
    );
    const pages = await fetchAllPages(server, '/coming-soon', {});
    expect(pages.map(page => page.releases.length)).toEqual([40, 40, 20]);
    expect(new Set(pages.flatMap(page => page.releases.map(({title}) => title.id))).size).toBe(100);
  });
});

describe('For you', () => {
  test('lists the unreleased titles of the watchlist and of reminders, by date', async () => {
    await storeTestTitles(
      server,
      assignIds([
        {name: 'On the watchlist', releaseDate: '2026-05'},
        {name: 'With a reminder', releaseDate: '2026-05-20'},
        {name: 'Released', year: 1999},
        {name: 'Untracked', releaseDate: '2026-02-01'},
      ]),
    );
    const member = await server.createMember();
    await addToWatchlist(member, createTitleId(1));
    await member.api.post('/reminders', {titleId: createTitleId(2)});
    await addToWatchlist(member, createTitleId(3));
    await addToWatchlist(await server.createMember(), createTitleId(4));
    expect(await fetchForYou(member.api)).toEqual([
      {name: 'With a reminder', date: '2026-05-20'},
      {name: 'On the watchlist', date: '2026-05'},
    ]);
  });

  test("lists a guest's titles by their ids", async () => {
    await storeTestTitles(
      server,
      createTitles(2, index => ({name: `Film ${index + 1}`, releaseDate: '2026-02-01'})),
    );
    expect(await fetchForYou(server.guest, {titleIds: [createTitleId(2)]})).toEqual([
      {name: 'Film 2', date: '2026-02-01'},
    ]);
  });

  test("lists a guest's title after its id is merged", async () => {
    await storeTestTitles(server, assignIds([{name: 'Film', releaseDate: '2026-02-01'}]));
    await mergeTitleIds(server.context, createTitleId(1), createTitleId(2));
    expect(await fetchForYou(server.guest, {titleIds: [createTitleId(1)]})).toEqual([
      {name: 'Film', date: '2026-02-01'},
    ]);
  });

  describe('with a followed series', () => {
    async function createFollower(fields) {
      await storeTestTitles(server, assignIds([{name: 'Series', kind: 'series', ...fields}]));
      const member = await server.createMember();
      await followSeries(member, createTitleId(1));
      return member;
    }

    test('lists regular episodes from today on, grouped by day', async () => {
      const member = await createFollower({
        episodes: [
          {season: 0, number: 1, airDate: '2026-01-20'},
          {season: 1, number: 1, airDate: '2026-01-14'},
          {season: 1, number: 2, airDate: TODAY},
          {season: 1, number: 3, airDate: '2026-01-22'},
          {season: 1, number: 4, airDate: '2026-01-22'},
          {season: 1, number: 5},
        ],
      });
      expect(await fetchForYou(member.api)).toEqual([
        {name: 'Series', date: TODAY, episodes: {season: 1, firstNumber: 2, lastNumber: 2}},
        {name: 'Series', date: '2026-01-22', episodes: {season: 1, firstNumber: 3, lastNumber: 4}},
      ]);
    });

    test("keeps an episode of the device's day after the server's day has ended", async () => {
      const member = await createFollower({episodes: [{season: 1, number: 1, airDate: TODAY}]});
      server.clock.setTime(`${TODAY}T23:55:00-08:00`);
      expect(await fetchForYou(member.api)).toMatchObject([{date: TODAY}]);
    });

    test('lists a premiere once', async () => {
      const member = await createFollower({
        releaseDate: '2026-02-01',
        episodes: [{season: 1, number: 1, airDate: '2026-02-01'}],
      });
      expect(await fetchForYou(member.api)).toHaveLength(1);
    });
  });
});

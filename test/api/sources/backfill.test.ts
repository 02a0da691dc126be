import {runBackfill, scheduleListings} from '@foyer/server/sources/backfill';
import {describeStatus} from '@foyer/server/sources/status';
import {claimTasks} from '@foyer/server/sources/tasks/queue';
import {drainQueue} from '@foyer/server/sources/tasks/runner';
import {runTitleTasks} from '@foyer/server/sources/tasks/titleTasks';
import {FAULTS} from '../../standIns/httpServer';
import {createTitle, createTitles, ET} from '../../standIns/titles';
import {toTitleItem} from '../../standIns/wikidataItems';
import {addToWatchlist} from '../../support/library';
import {startWithProviders} from './support';

const TITLES = createTitles(30);
const TITLE_IDS = TITLES.map(title => title.id);
const SERIES = createTitle(10);

describe('a backfill', () => {
  test('stores every title from 1980 on from every provider, within their limits', async () => {
    const oldTitle = createTitle(999, {releaseDate: '1979-12-31'});
    const {context, providers, listTitleIdsReadBy} = await startWithProviders({
      titles: [...TITLES, oldTitle],
    });

    await runBackfill(context);

    expect(await listTitleIdsReadBy('wikidata')).toEqual(TITLE_IDS);
    expect(await listTitleIdsReadBy('simkl')).toEqual(TITLE_IDS);
    expect(await listTitleIdsReadBy('omdb')).toEqual(TITLE_IDS);
    expect(providers.listViolations()).toEqual([]);
  });

  test('completes through every kind of failure', async () => {
    const {context, providers, listTitleIdsReadBy} = await startWithProviders({
      titles: TITLES,
      timeoutMs: 1000,
    });
    for (const server of providers.servers) {
      const faults = [...FAULTS];
      server.intercept = () => (server.requests.length > 2 ? faults.pop() : undefined);
    }

    await runBackfill(context);

    expect(await listTitleIdsReadBy('simkl')).toEqual(TITLE_IDS);
    expect(await listTitleIdsReadBy('omdb')).toEqual(TITLE_IDS);
    expect(providers.listViolations()).toEqual([]);
  });

  test('resumes after a process died between storing a batch and marking it done', async () => {
    const {context, listTitles} = await startWithProviders({titles: TITLES, enabled: ['wikidata']});
    const client = {context, urgency: 'background'} as const;
    await scheduleListings(context);
    await drainQueue(client, 'enumeration');
    const tasks = await claimTasks(
      context,
      {queue: 'wikidata', isOpened: false, requiresRemoteId: false},
      20,
    );
    await runTitleTasks(client, 'wikidata', tasks.slice(0, 10));

    await runBackfill(context);

    expect((await listTitles()).map(title => title.id)).toEqual(TITLE_IDS);
  });

  test('splits a slice that exceeds the time limit of the query service', async () => {
    const {context, providers, listTitleIdsReadBy} = await startWithProviders({
      titles: TITLES,
      enabled: ['wikidata'],
    });
    providers.sparql.intercept = url =>
      /wd:Q11424;.*imdbId, ""/.test(url.searchParams.get('query') ?? '')
        ? {body: '{"results": {"bindings": [ java.util.concurrent.TimeoutException'}
        : undefined;

    await runBackfill(context);

    expect(await listTitleIdsReadBy('wikidata')).toEqual(TITLE_IDS);
  });

  test('spends a daily quota on the best known titles, and continues the next day', async () => {
    const titles = createTitles(20);
    const {context, providers, listTitleIdsReadBy, runJobsAfterDays} = await startWithProviders({
      titles,
      simklDailyLookups: 10,
    });

    await runBackfill(context);
    expect(await listTitleIdsReadBy('simkl')).toEqual(titles.slice(-7).map(title => title.id));

    await runJobsAfterDays(1);
    expect(await listTitleIdsReadBy('simkl')).toEqual(titles.slice(-14).map(title => title.id));
    expect(providers.listViolations()).toEqual([]);
  });

  test('ends when a provider stays down', async () => {
    const {context, providers, listTitleIdsReadBy} = await startWithProviders({titles: TITLES});
    providers.omdb.intercept = () => 'serverError';

    await runBackfill(context);

    expect(await listTitleIdsReadBy('simkl')).toEqual(TITLE_IDS);
    expect(providers.omdb.requests.length).toBeLessThan(20);
  });

  test('fetches nothing on a second run', async () => {
    const {context, providers} = await startWithProviders({titles: [ET, SERIES]});
    await runBackfill(context);
    providers.clearRequests();

    await runBackfill(context);

    expect(providers.listRequests()).toEqual([]);
  });
});

describe('the daily run', () => {
  async function startBackfilled(options = {}) {
    const setup = await startWithProviders({titles: [ET, SERIES], ...options});
    await runBackfill(setup.context);
    setup.providers.clearRequests();
    return setup;
  }

  test('adds a new title and fetches no other', async () => {
    const {providers, runJobsAfterDays, listTitleIdsReadBy} = await startBackfilled();
    const newTitle = createTitle(1);
    providers.putTitles([newTitle]);

    await runJobsAfterDays(1);

    expect(await listTitleIdsReadBy('omdb')).toContain(newTitle.id);
    expect(providers.omdb.requests.filter(request => !request.includes(newTitle.id))).toEqual([]);
  });

  test('drops a credit that the providers removed', async () => {
    const {providers, runJobsAfterDays, getTitle} = await startBackfilled();
    const cast = SERIES.cast.slice(0, -1);
    providers.putTitles([{...SERIES, cast}]);

    await runJobsAfterDays(1);

    expect((await getTitle(SERIES.id)).cast).toEqual(cast.map(actor => actor.name));
  });

  test("adds a coming release from Simkl's calendar without a lookup", async () => {
    const title = createTitle(1, {releaseDate: '2027-01-20'});
    const {providers, runJobsAfterDays, listTitles} = await startWithProviders({
      titles: [title],
      enabled: ['simkl'],
    });

    await runJobsAfterDays(1);

    expect(await listTitles()).toMatchObject([{id: title.id, releaseDate: '2027-01-20'}]);
    expect(providers.simkl.requests.join()).not.toContain('/redirect');
  });

  test("adds a coming episode from Simkl's calendar", async () => {
    const {providers, runJobsAfterDays, getTitle} = await startBackfilled();
    const episode = {season: 3, number: 1, airDate: '2027-01-20'};
    providers.putTitles([{...SERIES, episodes: [...SERIES.episodes, episode]}]);

    await runJobsAfterDays(1);

    expect((await getTitle(SERIES.id)).series.scheduledEpisodes).toMatchObject([episode]);
  });

  test('refreshes an upcoming title sooner than an old one', async () => {
    const upcoming = createTitle(1, {releaseDate: '2027-11-05'});
    const {providers, runJobsAfterDays} = await startBackfilled({titles: [ET, upcoming]});

    await runJobsAfterDays(8);

    expect(providers.omdb.requests.join()).toContain(upcoming.id);
    expect(providers.omdb.requests.join()).not.toContain(ET.id);
  });

  test('erases no stored field when refreshes fail', async () => {
    const {providers, runJobsAfterDays, listTitles} = await startBackfilled({timeoutMs: 1000});
    const expectedTitles = await listTitles();

    for (const fault of FAULTS) {
      providers.clearRequests();
      [providers.wikidata, providers.simkl, providers.omdb].forEach(
        server => (server.intercept = () => fault),
      );
      await runJobsAfterDays(100);
      expect(providers.omdb.requests).not.toEqual([]);
      expect(await listTitles()).toEqual(expectedTitles);
    }
  });

  test('keeps episodes and the full plot when only those requests fail or are empty', async () => {
    const {providers, runJobsAfterDays, getTitle} = await startBackfilled();
    const {series, fullPlot} = await getTitle(SERIES.id);
    providers.putTitles([{...SERIES, name: 'Renamed'}]);
    providers.simkl.intercept = url => (url.pathname.includes('episodes') ? {body: []} : undefined);
    providers.omdb.intercept = url => (url.searchParams.has('plot') ? 'truncatedJson' : undefined);

    await runJobsAfterDays(100);

    expect(await getTitle(SERIES.id)).toMatchObject({name: 'Renamed', series, fullPlot});
  });

  test("moves users' data when OMDb answers with another IMDb id", async () => {
    const {providers, runJobsAfterDays, createMember, db} = await startBackfilled();
    await addToWatchlist(await createMember(), ET.id);
    const survivor = {...ET, id: 'tt4844148'};
    providers.titles.set(ET.id, survivor).set(survivor.id, survivor);

    await runJobsAfterDays(100);

    expect(
      await db
        .selectFrom('trackStates')
        .select('titleId')
        .where('onWatchlist', '=', true)
        .execute(),
    ).toEqual([{titleId: survivor.id}]);
  });

  test.each([
    ['merges an IMDb id that Wikidata deprecates as a redirect', 'Q45403344', 'tt4844148'],
    ['does not merge an IMDb id that Wikidata deprecates for another reason', 'Q1', ET.id],
  ])('%s', async (_description, reasonId, expectedId) => {
    const {providers, runJobsAfterDays, getTitle} = await startBackfilled({enabled: ['wikidata']});
    const item = toTitleItem(ET);
    const statements = [
      ...item.statements.filter(statement => statement.property !== 'P345'),
      {property: 'P345', value: 'tt4844148'},
      {
        property: 'P345',
        value: ET.id,
        rank: 'deprecated' as const,
        qualifiers: [{property: 'P2241', value: reasonId}],
      },
    ];
    providers.putItems([{...item, statements}]);

    await runJobsAfterDays(1);

    expect((await getTitle(ET.id)).id).toBe(expectedId);
  });
});

test('the status reports titles, coverage, the backlog and each budget', async () => {
  const {context, providers} = await startWithProviders({
    titles: createTitles(10),
    simklDailyLookups: 10,
  });
  providers.omdb.intercept = () => ({status: 401});
  await runBackfill(context);

  const status = await describeStatus(context);

  expect(status).toContain('Titles stored: 10 (9 films, 1 series)');
  expect(status).toMatch(/trailers +70\.0% \(7 of 10\)/);
  expect(status).toMatch(/simkl +7 fetched, 3 waiting/);
  expect(status).toMatch(/simkl +7 of today's quota of 10 used/);
  expect(status).toMatch(/omdb .*paused until .*refused with HTTP 401/);
});

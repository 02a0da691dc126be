import {setTimeout} from 'node:timers/promises';
import {
  fetchMissingTitle,
  fetchTitlesInBackground,
  resolveExternalId,
} from '@foyer/server/sources/onDemand';
import {range} from 'es-toolkit';
import {FAULTS} from '../../standIns/httpServer';
import {createTitle, createTitles, ET, getItemId} from '../../standIns/titles';
import {toEntity} from '../../standIns/wikidata';
import {DAY_MS} from '../../support/testServer';
import {startWithProviders} from './support';

const CLIENT_IP = '192.0.2.1';
const SERIES = createTitle(10);
const createUnknownIds = (count: number) => range(count).map(index => `tt${7_000_000 + index}`);

describe('a title that is not stored', () => {
  test('is merged from all three providers', async () => {
    const {getTitle} = await startWithProviders({titles: [ET]});

    expect(await getTitle(ET.id)).toMatchObject({
      kind: 'movie',
      name: 'E.T. the Extra-Terrestrial',
      year: 1982,
      releaseDate: '1982-06-11',
      ageRating: 'PG',
      runtimeMin: 115,
      genres: ['Adventure', 'Sci-Fi'],
      languages: ['English'],
      countries: ['United States'],
      filmingLocations: ['Los Angeles'],
      backdropUrl: expect.any(String),
      trailers: [{url: 'https://www.youtube.com/watch?v=video83866'}],
      studios: [{id: ET.studio.id, name: 'Universal Pictures', logoUrl: expect.any(String)}],
      credits: expect.arrayContaining([
        expect.objectContaining({
          name: 'Henry Thomas',
          character: 'Elliott',
          birthDate: '1950-05-04',
          portraitUrl: expect.any(String),
        }),
      ]),
    });
  });

  test.each(['wikidata', 'simkl', 'omdb'] as const)('is served from %s alone', async provider => {
    const {getTitle, providers} = await startWithProviders({titles: [ET], enabled: [provider]});

    expect(await getTitle(ET.id)).toMatchObject({
      name: ET.name,
      releaseDate: '1982-06-11',
      runtimeMin: 115,
    });
    expect(providers.listRequests()).toEqual(providers[provider].requests);
  });

  test('gets both plots and episode scores from OMDb', async () => {
    const {getTitle} = await startWithProviders({titles: [SERIES], enabled: ['omdb']});

    const title = await getTitle(SERIES.id);

    expect(title).toMatchObject({
      plot: SERIES.plot,
      fullPlot: `${SERIES.plot} Then much more happens.`,
    });
    expect(title.series.seasons[1].episodes).toEqual(
      [1, 2, 3].map(number => ({number, score: 8.1})),
    );
  });

  test('joins the seasons of an anime that Simkl holds as separate records', async () => {
    const {getTitle, providers} = await startWithProviders({enabled: ['simkl']});
    const sequel = {
      title: 'Second',
      type: 'anime',
      status: 'airing',
      ids: {simkl: 2, imdb: SERIES.id},
    };
    const spinOff = {ids: {simkl: 3, imdb: ET.id}};
    const replies = {
      '/redirect': {status: 301, headers: {Location: 'https://simkl.com/anime/1/first'}},
      '/anime/1': {
        body: {
          title: 'First',
          type: 'anime',
          status: 'ended',
          ids: {simkl: 1, imdb: SERIES.id},
          relations: [sequel, spinOff],
        },
      },
      '/anime/2': {body: sequel},
      '/anime/episodes/1': {body: [{type: 'episode', episode: 1}]},
      '/anime/episodes/2': {body: [{type: 'episode', episode: 1, tvdb: {season: 2, episode: 1}}]},
    };
    providers.simkl.intercept = url => replies[url.pathname] ?? 'serverError';

    expect(await getTitle(SERIES.id)).toMatchObject({
      name: 'First',
      series: {status: 'airing', seasons: [{number: 1}, {number: 2}]},
    });
  });

  test('has all its credits when Wikidata omits items from a reply', async () => {
    const {getTitle, providers} = await startWithProviders({titles: [ET], enabled: ['wikidata']});
    const {id} = ET.director;
    providers.wikidata.intercept = url =>
      url.searchParams.get('ids')?.includes(id)
        ? {body: {entities: {[id]: toEntity(providers.items.get(id))}}}
        : undefined;

    expect((await getTitle(ET.id)).cast).toEqual(['Henry Thomas', 'Drew Barrymore']);
  });

  test('is fetched once however many ask', async () => {
    const {getTitle, providers} = await startWithProviders({titles: [ET]});

    const titles = await Promise.all(range(40).map(() => getTitle(ET.id)));

    expect(new Set(titles.map(title => title.name))).toEqual(new Set([ET.name]));
    expect(providers.listRequests()).toEqual([...new Set(providers.listRequests())]);
  });

  test('is served while one provider hangs', async () => {
    const {getTitle, providers} = await startWithProviders({titles: [ET], timeoutMs: 600_000});
    providers.simkl.intercept = () => 'timeout';

    expect(await getTitle(ET.id)).toMatchObject({name: ET.name, ageRating: 'PG'});
  });

  test('is completed by a job once the failed provider recovers', async () => {
    const {getTitle, providers, runQueuedJobs, clock} = await startWithProviders({titles: [ET]});
    providers.simkl.intercept = () => 'serverError';
    await getTitle(ET.id);

    providers.simkl.intercept = () => undefined;
    clock.advanceBy(60_000);
    await runQueuedJobs();

    expect((await getTitle(ET.id)).trailers).toHaveLength(1);
  });

  test('keeps its short plot when the full plot is invalid JSON', async () => {
    const {getTitle, providers} = await startWithProviders({titles: [ET], enabled: ['omdb']});
    providers.omdb.intercept = url => (url.searchParams.has('plot') ? 'invalidJson' : undefined);

    expect(await getTitle(ET.id)).toMatchObject({plot: ET.plot, fullPlot: null});
  });

  test('is a 503, not a 404, under each kind of provider failure', async () => {
    const {guest, providers, clock} = await startWithProviders({titles: [ET], timeoutMs: 500});

    for (const fault of FAULTS) {
      providers.servers.forEach(server => (server.intercept = () => fault));
      const {status} = await guest.get(`/titles/${ET.id}`);
      expect({fault, status}).toEqual({fault, status: 503});
      clock.advanceBy(60_000);
    }
  });

  test('costs one request and is outside the library if released before 1980', async () => {
    const title = createTitle(1, {releaseDate: '1979-12-31'});
    const {getTitle, providers} = await startWithProviders({titles: [title], enabled: ['omdb']});

    expect(await getTitle(title.id)).toMatchObject({code: 'outside_library'});
    expect(await getTitle(title.id)).toMatchObject({code: 'outside_library'});
    expect(providers.omdb.requests).toHaveLength(1);
  });
});

describe('unknown ids', () => {
  test('are a 404 and are not asked for twice', async () => {
    const {guest, providers} = await startWithProviders();

    expect((await guest.get('/titles/tt7000000')).status).toBe(404);
    expect((await guest.get('/titles/tt7000000')).status).toBe(404);
    expect(providers.listRequests()).toHaveLength(3);
  });

  test('are refused after many from one address', async () => {
    const {guest, providers} = await startWithProviders({enabled: ['omdb']});

    await Promise.all(createUnknownIds(100).map(id => guest.get(`/titles/${id}`)));

    expect((await guest.get('/titles/tt7999999')).status).toBe(429);
    expect(providers.omdb.requests.length).toBeLessThan(50);
  });

  test('use at most a tenth of the quota from all addresses together', async () => {
    const {context, providers} = await startWithProviders({
      enabled: ['omdb'],
      omdbDailyRequests: 100,
    });

    for (const [index, id] of createUnknownIds(30).entries()) {
      await Promise.allSettled([fetchMissingTitle(context, id, `192.0.2.${index}`)]);
    }

    expect(providers.omdb.requests).toHaveLength(10);
  });

  test('are limited while real ids from the same address are not', async () => {
    const titles = createTitles(50);
    const {getTitle} = await startWithProviders({titles, enabled: ['omdb']});

    for (const {id, name} of titles) {
      expect(await getTitle(id)).toMatchObject({name});
    }
  });
});

test('opening a title with old readings refreshes it after the reply', async () => {
  const {context, getTitle, providers, clock, runQueuedJobs} = await startWithProviders({
    titles: [ET],
    enabled: ['omdb'],
  });
  await fetchMissingTitle(context, ET.id, CLIENT_IP);
  providers.putTitles([{...ET, runtimeMin: 120}]);
  clock.advanceBy(8 * DAY_MS);
  providers.clearRequests();

  expect(await getTitle(ET.id)).toMatchObject({runtimeMin: 115});
  while (providers.omdb.requests.length === 0) {
    await setTimeout(200);
    await runQueuedJobs();
  }

  expect(await getTitle(ET.id)).toMatchObject({runtimeMin: 120});
});

describe("another site's id", () => {
  test.each([
    ['wikidata', getItemId(ET)],
    ['wikipedia', ET.name],
    ['letterboxd', `slug-${ET.id}`],
    ['simkl', 'movies/83866'],
  ] as const)('from %s resolves to a title', async (source, externalId) => {
    const {context} = await startWithProviders({titles: [ET]});

    expect(await resolveExternalId(context, source, externalId, CLIENT_IP)).toEqual({
      kind: 'title',
      id: ET.id,
    });
  });

  test('resolves to a person whose page then opens', async () => {
    const {context, guest} = await startWithProviders({titles: [ET]});

    expect(await resolveExternalId(context, 'imdb', 'nm8877', CLIENT_IP)).toEqual({
      kind: 'person',
      id: 'Q8877',
    });
    expect((await guest.get('/people/Q8877')).data).toMatchObject({
      name: 'Steven Spielberg',
      birthPlace: 'Los Angeles',
    });
  });

  test('resolves to a studio whose page then opens', async () => {
    const {context, guest} = await startWithProviders({titles: [ET]});

    expect(await resolveExternalId(context, 'wikidata', ET.studio.id, CLIENT_IP)).toEqual({
      kind: 'studio',
      id: ET.studio.id,
    });
    expect((await guest.get(`/studios/${ET.studio.id}`)).data).toMatchObject({
      country: 'United States',
      foundedYear: 1912,
    });
  });

  test.each([
    ['a city', 'wikidata', 'Q65'],
    ['search syntax', 'letterboxd', 'x|P31=Q11424'],
  ] as const)('resolves to nothing for %s', async (_description, source, externalId) => {
    const {context} = await startWithProviders({titles: [ET]});

    expect(await resolveExternalId(context, source, externalId, CLIENT_IP)).toBeUndefined();
  });
});

describe('titles fetched for an import', () => {
  test('come from Wikidata in batches, without spending a quota', async () => {
    const titles = createTitles(60);
    const {context, providers, listTitles} = await startWithProviders({titles});

    await fetchTitlesInBackground(
      context,
      titles.map(title => title.id),
    );

    expect(await listTitles()).toHaveLength(60);
    expect(providers.listRequests()).toEqual(providers.wikidata.requests);
    expect(providers.wikidata.requests.length).toBeLessThan(20);
  });

  test('are unavailable only where the provider failed to answer', async () => {
    const titles = createTitles(2);
    const {context, providers} = await startWithProviders({titles, enabled: ['omdb']});
    providers.omdb.intercept = url =>
      url.searchParams.get('i') === titles[1].id ? 'serverError' : undefined;

    const result = await fetchTitlesInBackground(context, [
      titles[0].id,
      titles[1].id,
      'tt7000000',
    ]);

    expect(result).toEqual({unavailableIds: [titles[1].id]});
  });
});

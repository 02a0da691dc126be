import {titlePageSchema} from '@foyer/core/catalogue/titlePage';
import {storeEntities} from '@foyer/server/catalogue/store';
import {range} from 'es-toolkit';
import {markWatched} from '../../support/library';
import {DAY_MS, startTestServer} from '../../support/testServer';
import {createTitleId, storeTestTitles} from '../../support/titles';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const getTitle = async id =>
  titlePageSchema.strict().parse((await server.guest.get(`/titles/${id}`)).data);

async function storeTitle(fields = {}) {
  const id = fields.id ?? createTitleId();
  await storeTestTitles(server, [{...fields, id}]);
  return id;
}

describe('an id that the catalogue does not hold', () => {
  test.each([
    [
      {name: 'Alien', year: 1979},
      {code: 'outside_library', name: 'Alien', year: 1979},
    ],
    [
      {kind: 'episode', seriesId: 'tt0903747'},
      {code: 'episode', seriesId: 'tt0903747'},
    ],
    [{genres: ['pornographic film']}, {code: 'adult_title'}],
  ])('%j is a 404 that says why', async (fields, expectedBody) => {
    const response = await server.guest.get(`/titles/${await storeTitle(fields)}`);
    expect(response).toMatchObject({status: 404, data: expectedBody});
  });

  test('an unknown id is named in the message', async () => {
    expect(await server.guest.get('/titles/tt0000404')).toMatchObject({
      status: 404,
      data: {code: 'not_found', message: expect.stringContaining('tt0000404')},
    });
  });

  test('a malformed id gets an example of a valid one', async () => {
    expect(await server.guest.get('/titles/matrix')).toMatchObject({
      status: 400,
      data: {message: expect.stringContaining('tt0133093')},
    });
  });
});

describe('facts', () => {
  test('an unknown release date stays unknown across refreshes', async () => {
    const id = await storeTitle({year: undefined});
    server.clock.advanceBy(DAY_MS);
    await storeTitle({id, year: undefined});
    expect(await getTitle(id)).toMatchObject({year: null, releaseDate: null});
  });

  test("a title never shows a near namesake's scores", async () => {
    const soulId = await storeTitle({
      name: 'Soul',
      scores: [{source: 'Rotten Tomatoes', value: 95}],
      externalIds: {rottenTomatoes: 'm/soul_2020'},
    });
    const otherId = await storeTitle({name: 'Mr. Soul!'});
    expect((await getTitle(soulId)).scores).toMatchObject([
      {url: 'https://www.rottentomatoes.com/m/soul_2020'},
    ]);
    expect((await getTitle(otherId)).scores).toEqual([]);
  });

  test("each score is on its source's scale", async () => {
    const scores = [
      {source: 'Simkl', value: 8.4},
      {source: 'Metacritic', value: 73},
      {source: 'Rotten Tomatoes', value: 0},
    ];
    const page = await getTitle(await storeTitle({score: 8, scores}));
    expect(page.scores.map(score => score.value)).toEqual(['8.0/10', '0%', '73/100', '8.4/10']);
  });

  test('a director who acts is credited once in each role, as one person', async () => {
    const eastwood = {personId: 'Q43203', name: 'Clint Eastwood'};
    const credits = [
      {...eastwood, role: 'director'},
      {...eastwood, role: 'actor', character: 'William Munny'},
    ];
    const page = await getTitle(await storeTitle({credits: [...credits, ...credits]}));
    expect(page).toMatchObject({credits, directors: ['Clint Eastwood'], cast: ['Clint Eastwood']});
  });

  test('a credit known only by name has no link', async () => {
    const page = await getTitle(await storeTitle({credits: [{name: 'Extra', role: 'actor'}]}));
    expect(page.credits).toMatchObject([{personId: null, name: 'Extra'}]);
  });

  test('a watch link names its service', async () => {
    const link = {serviceId: 'netflix', url: 'https://www.netflix.com/title/1'};
    expect((await getTitle(await storeTitle({watchLinks: [link]}))).watch).toEqual([
      {...link, service: 'Netflix'},
    ]);
  });
});

describe('standing', () => {
  const storePeers = (year, count) =>
    storeTestTitles(
      server,
      range(count).map(() => ({id: createTitleId(), year, score: 6, votes: 1000})),
    );

  test('is the share of peers with a lower score, rounded down', async () => {
    await storePeers(1982, 29);
    await storeTitle({year: 1982, kind: 'series', score: 9, votes: 5000});
    const id = await storeTitle({year: 1982, score: 8, votes: 5000});
    expect((await getTitle(id)).standing).toEqual({percent: 96, peerCount: 30});
  });

  test('is absent with too few votes', async () => {
    await storePeers(1983, 40);
    expect(
      (await getTitle(await storeTitle({year: 1983, score: 8, votes: 999}))).standing,
    ).toBeNull();
  });

  test('appears within a day of there being enough peers', async () => {
    const id = await storeTitle({year: 1984, score: 8, votes: 5000});
    expect((await getTitle(id)).standing).toBeNull();
    await storePeers(1984, 39);
    server.clock.advanceBy(DAY_MS + 1);
    await server.runJob('refreshStoredPages');
    expect((await getTitle(id)).standing).toEqual({percent: 97, peerCount: 40});
  });
});

describe('a series', () => {
  const episodes = [
    {season: 1, number: 3, airDate: '2030-01-22'},
    {season: 1, number: 2, airDate: '2030-01-14'},
    {season: 1, number: 1, airDate: '2030-01-13', score: 8.1, plot: 'It begins.'},
    {season: 0, number: 1, airDate: '2030-01-20'},
  ];
  let id;
  beforeAll(async () => {
    server.clock.setTime('2030-01-15T03:00:00Z');
    id = await storeTitle({kind: 'series', episodes});
  });

  test('outlines its seasons and does not count the specials as one', async () => {
    expect(await getTitle(id)).toMatchObject({
      seasons: 1,
      series: {
        seasons: [{number: 0}, {number: 1, episodes: [{score: 8.1}, {score: null}, {score: null}]}],
      },
    });
  });

  test('schedules regular episodes from yesterday on', async () => {
    const {scheduledEpisodes} = (await getTitle(id)).series;
    expect(scheduledEpisodes.map(episode => episode.airDate)).toEqual(['2030-01-14', '2030-01-22']);
  });

  test("lists a season's episodes in order", async () => {
    const {data} = await server.guest.get(`/titles/${id}/seasons/1`);
    expect(data.episodes).toMatchObject(episodes.slice(0, 3).reverse());
  });

  test('answers 404 for a season that it does not have', async () => {
    expect((await server.guest.get(`/titles/${id}/seasons/2`)).status).toBe(404);
  });
});

describe('a page that was served before shows at once', () => {
  const image = {source: 'local', path: 'new'};

  test("a person's new portrait", async () => {
    const id = await storeTitle({credits: [{personId: 'Q1', name: 'Lead', role: 'actor'}]});
    await getTitle(id);
    await storeEntities(server.context, [{id: 'Q1', kind: 'person', name: 'Lead', image}]);
    expect((await getTitle(id)).credits[0].portraitUrl).toMatch(/^\/api\/v1\/artwork\//);
  });

  test('a new part of its franchise, in order', async () => {
    const id = await storeTitle({year: 1990, franchise: {id: 'Q2', order: 2}});
    await getTitle(id);
    const prequelId = await storeTitle({year: 1999, franchise: {id: 'Q2', order: 1}});
    expect((await getTitle(id)).franchiseParts.map(part => part.id)).toEqual([prequelId, id]);
  });

  test("a similar title's new poster", async () => {
    const id = await storeTitle({genres: ['Western']});
    const similarId = await storeTitle({genres: ['Western']});
    await getTitle(id);
    await storeTitle({id: similarId, genres: ['Western'], poster: image});
    expect((await getTitle(id)).similar[0].title.posterUrl).toMatch(/^\/api\/v1\/artwork\//);
  });

  test('that a similar title has left the catalogue', async () => {
    const id = await storeTitle({genres: ['Musical']});
    const similarId = await storeTitle({genres: ['Musical']});
    await getTitle(id);
    await storeTitle({id: similarId, isAdult: true});
    expect((await getTitle(id)).similar).toEqual([]);
  });
});

describe('seenIn', () => {
  const credits = ['actor', 'writer'].map(role => ({personId: 'Q3', name: 'Familiar', role}));
  let member;
  let titleIds;
  beforeAll(async () => {
    member = await server.createMember();
    titleIds = await Promise.all([1, 2, 3, 4].map(votes => storeTitle({credits, votes})));
    for (const id of [titleIds[0], titleIds[1], titleIds[2], titleIds[2]]) {
      await markWatched(member, id);
    }
  });

  test("lists a person's other watched titles once each, best known first", async () => {
    const {data} = await member.api.get(`/titles/${titleIds[0]}`);
    expect(data.seenIn).toMatchObject({Q3: [{id: titleIds[2]}, {id: titleIds[1]}]});
  });

  test('reaches no other user', async () => {
    const otherMember = await server.createMember();
    await member.api.get(`/titles/${titleIds[0]}`);
    expect((await otherMember.api.get(`/titles/${titleIds[0]}`)).data.seenIn).toEqual({});
    expect(await getTitle(titleIds[0])).not.toHaveProperty('seenIn');
  });
});

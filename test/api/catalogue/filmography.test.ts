import {
  mergeTitleIds,
  storeEntities,
  storeFilmography,
  storeTitles,
} from '@foyer/server/catalogue/store';
import {range} from 'es-toolkit';
import {addToWatchlist, markWatched} from '../../support/library';
import {startTestServer} from '../../support/testServer';
import {createTitleId, storeTestTitles} from '../../support/titles';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const createCredit = (personId, role = 'actor', name = personId) => ({personId, name, role});
const getPerson = async (id, params = {}, api = server.guest) =>
  (await api.get(`/people/${id}`, {params})).data;
const listTitleIds = page => page.credits.map(credit => credit.titleId);
const listNames = page => page.credits.map(credit => credit.name);

describe('a career', () => {
  let member;
  beforeAll(async () => {
    const [hitId, showId, debutId, adultId] = range(4).map(createTitleId);
    const partner = createCredit('Q2', 'composer');
    await storeTestTitles(server, [
      {
        id: hitId,
        name: 'Hit',
        year: 2005,
        score: 7,
        votes: 900,
        ageRating: 'R',
        credits: [createCredit('Q1', 'writer'), createCredit('Q1', 'director'), partner],
      },
      {
        id: showId,
        name: 'Show',
        kind: 'series',
        year: 2015,
        score: 6,
        votes: 500,
        credits: [createCredit('Q1'), createCredit('Q3')],
      },
      {
        id: debutId,
        name: 'Debut',
        year: 1985,
        score: 8,
        votes: 100,
        ageRating: 'PG',
        credits: [createCredit('Q1'), partner],
      },
      {id: adultId, isAdult: true, credits: [createCredit('Q1')]},
    ]);
    const film = {kind: 'movie', role: 'actor'};
    await storeFilmography(server.context, 'Q1', [
      {...film, titleId: debutId, name: 'Debut under another name'},
      {...film, titleId: adultId, name: 'Adult'},
      {...film, titleId: createTitleId(), name: 'Announced'},
      {...film, titleId: createTitleId(), name: 'Early', releaseDate: '1975-06'},
    ]);
    member = await server.createMember();
    await markWatched(member, hitId);
    await addToWatchlist(member, showId);
  });

  test.each([
    [{}, ['Announced', 'Show', 'Hit', 'Debut', 'Early']],
    [{sort: 'score'}, ['Debut', 'Hit', 'Show', 'Early', 'Announced']],
    [{sort: 'fame'}, ['Hit', 'Show', 'Debut', 'Early', 'Announced']],
    [{role: 'director'}, ['Hit']],
    [{kind: 'series'}, ['Show']],
    [{decade: 1970}, ['Early']],
    [{withPerson: 'Q2'}, ['Hit', 'Debut']],
    [{family: true}, ['Debut']],
    [{tracking: 'watched'}, ['Hit']],
    [{tracking: 'watchlist'}, ['Show']],
    [{tracking: 'unwatched'}, ['Announced', 'Show', 'Debut']],
  ])('with %j lists %j', async (params, expectedNames) => {
    expect(listNames(await getPerson('Q1', params, member.api))).toEqual(expectedNames);
  });

  test('has one row for a title with two jobs', async () => {
    expect((await getPerson('Q1', {role: 'writer'})).credits).toMatchObject([
      {roles: ['director', 'writer']},
    ]);
  });

  test('marks only work before 1980 as outside the library', async () => {
    const {credits} = await getPerson('Q1');
    expect(credits.filter(credit => credit.isOutsideLibrary)).toMatchObject([
      {name: 'Early', year: 1975},
    ]);
  });

  test('is summarized as a whole, whatever the filter', async () => {
    expect((await getPerson('Q1', {kind: 'series'}, member.api)).summary).toMatchObject({
      titleCount: 4,
      seenCount: 1,
      roles: [
        {role: 'actor', titleCount: 4},
        {role: 'director', titleCount: 1},
        {role: 'writer', titleCount: 1},
      ],
      kinds: ['movie', 'series'],
      decades: [2010, 2000, 1980, 1970],
      bestKnown: [{name: 'Hit'}, {name: 'Show'}, {name: 'Debut'}],
      yearlyScores: [
        {year: 1985, score: 8},
        {year: 2005, score: 7},
        {year: 2015, score: 6},
      ],
      collaborators: [{id: 'Q2', role: 'composer', titleCount: 2}],
    });
  });

  test('is summarized without mature titles in Family mode', async () => {
    expect((await getPerson('Q1', {family: true})).summary).toMatchObject({
      seenCount: null,
      bestKnown: [{name: 'Debut'}],
    });
  });

  test('cannot be filtered by tracking as a guest', async () => {
    expect((await getPerson('Q1', {tracking: 'watched'})).code).toBe('unauthorized');
  });

  test('refuses a malformed cursor', async () => {
    expect((await getPerson('Q1', {cursor: 'next\0'})).code).toBe('invalid_request');
  });

  test('is not served as a studio', async () => {
    expect((await server.guest.get('/studios/Q1')).status).toBe(404);
  });
});

test('a respelled name keeps one career, under the newer spelling', async () => {
  const [firstId, secondId] = range(2).map(createTitleId);
  await storeTestTitles(server, [
    {id: firstId, credits: [createCredit('Q10', 'actor', 'Kim Ah-joong')]},
  ]);
  await storeTestTitles(server, [
    {id: secondId, credits: [createCredit('Q10', 'actor', 'Kim A-joong')]},
  ]);
  await storeTitles(server.context, [
    {titleId: firstId, readings: {omdb: {kind: 'movie', name: 'Refreshed'}}},
  ]);
  expect(await getPerson('Q10')).toMatchObject({
    name: 'Kim A-joong',
    credits: [{titleId: secondId}, {titleId: firstId}],
  });
});

test('a credit removed from its title leaves the career', async () => {
  const titleId = createTitleId();
  await storeTestTitles(server, [{id: titleId, credits: [createCredit('Q11')]}]);
  await storeFilmography(server.context, 'Q11', [
    {titleId, kind: 'movie', name: 'Film', role: 'actor'},
  ]);
  await storeTestTitles(server, [{id: titleId}]);
  expect((await getPerson('Q11')).credits).toEqual([]);
});

test('a title under two merged ids is one row', async () => {
  const [oldId, newId] = range(2).map(createTitleId);
  await storeTestTitles(server, [{id: oldId, credits: [createCredit('Q12')]}]);
  await storeFilmography(server.context, 'Q12', [
    {titleId: oldId, kind: 'movie', name: 'Film', role: 'actor'},
  ]);
  await mergeTitleIds(server.context, oldId, newId);
  expect(listTitleIds(await getPerson('Q12'))).toEqual([newId]);
});

test("a person's page credits the portrait to its Commons page", async () => {
  const image = {source: 'commons', path: 'A b.jpg'};
  await storeEntities(server.context, [{id: 'Q13', kind: 'person', name: 'Pictured', image}]);
  expect((await getPerson('Q13')).imageCreditUrl).toBe(
    'https://commons.wikimedia.org/wiki/File:A%20b.jpg',
  );
});

test("a co-production links both studios and is on both studios' pages", async () => {
  const id = createTitleId();
  const studios = [
    {id: 'Q20', name: 'A', role: 'studio'},
    {id: 'Q21', name: 'B', role: 'studio'},
  ];
  await storeTestTitles(server, [{id, studios}]);
  expect((await server.guest.get(`/titles/${id}`)).data.studios).toMatchObject(studios);
  for (const studio of studios) {
    expect(listTitleIds((await server.guest.get(`/studios/${studio.id}`)).data)).toEqual([id]);
  }
});

describe('a large studio', () => {
  const titleIds = range(450).map(createTitleId);
  const studios = [{id: 'Q30', name: 'Major', role: 'studio'}];
  beforeAll(() =>
    storeTestTitles(
      server,
      titleIds.map((id, index) => ({
        id,
        studios,
        year: 1990 + (index % 3),
        score: index % 2 ? 10 : undefined,
      })),
    ),
  );

  test.each(['date', 'score', 'fame'])('pages through every title once by %s', async sort => {
    const pages = [];
    do {
      const params = {sort, cursor: pages.at(-1)?.nextCursor};
      pages.push((await server.guest.get('/studios/Q30', {params})).data);
    } while (pages.at(-1).nextCursor);
    expect(pages).toHaveLength(3);
    expect(pages.flatMap(listTitleIds).sort()).toEqual(titleIds);
  });
});

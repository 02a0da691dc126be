import {addTitles, searchNames} from '../../support/search';
import {startTestServer} from '../../support/testServer';

const POPULAR_TITLE_COUNT = 300;

let server;
beforeAll(async () => {
  server = await startTestServer();
  const plot = 'A storm nears.';
  await addTitles(server, [
    ...Array.from({length: POPULAR_TITLE_COUNT}, (_, index) => ({
      name: `Storm ${index}`,
      plot,
      runtimeMin: 100,
      votes: 5000,
    })),
    {name: 'Storm Untimed', plot},
    {
      name: 'Storm Cellar',
      plot,
      kind: 'series',
      year: 1984,
      runtimeMin: 30,
      genres: ['Western'],
      languages: ['Czech'],
      ageRating: 'TV-MA',
      score: 9,
      votes: 5,
    },
    ...[undefined, 'N/A', 'Not Rated', 'TV-14', 'R', 'PG-13'].map(ageRating => ({
      name: `Fright ${ageRating}`,
      genres: ['Horror'],
      ageRating,
      votes: ageRating === 'R' ? 900 : 10,
    })),
  ]);
});
afterAll(() => server.stop());

describe.each(['name', 'story'])('in %s mode', mode => {
  test.each([
    {kind: 'series'},
    {genres: ['Western']},
    {decade: 1980},
    {yearFrom: 1983, yearTo: 1985},
    {languages: ['Czech']},
    {runtimeFrom: 20, runtimeTo: 40},
    {minScore: 8.5},
    {ageRatings: ['TV-MA']},
    {endsWithinMin: 30},
  ])('%j finds the one match that ranks below all the others', async filters => {
    expect(await searchNames(server, {q: 'storm', mode, ...filters})).toEqual(['Storm Cellar']);
  });
});

test('Family mode hides every title without a family rating', async () => {
  expect(await searchNames(server, {q: 'fright', family: true})).toEqual(['Fright PG-13']);
});

test('a genre word lists the genre, best known first', async () => {
  expect((await searchNames(server, {q: 'horror movies'}))[0]).toBe('Fright R');
});

test('filters without text list their matches, best known first', async () => {
  expect((await searchNames(server, {genres: ['Horror']}))[0]).toBe('Fright R');
});

test('the pages list every match once, even among equal scores', async () => {
  const names = [];
  for (let page = 1; page <= POPULAR_TITLE_COUNT / 20; page++) {
    names.push(...(await searchNames(server, {q: 'storm', runtimeFrom: 90, page})));
  }
  expect(new Set(names).size).toBe(POPULAR_TITLE_COUNT);
});

test('an unknown genre is refused', async () => {
  const {status} = await server.guest.get('/search', {params: {genres: ['Noir']}});
  expect(status).toBe(400);
});

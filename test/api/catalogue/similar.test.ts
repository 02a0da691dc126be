import {findSimilarTitles} from '@foyer/server/catalogue/similar/similarTitles';
import {countBy, range} from 'es-toolkit';
import {startTestServer} from '../../support/testServer';
import {createTitleId, storeTestTitles} from '../../support/titles';

const SUBJECT_ID = createTitleId();
const genres = ['Action', 'Sci-Fi'];
const credits = [{personId: 'Q1', name: 'Auteur', role: 'director'}];
const franchise = {id: 'Q2', name: 'Saga'};

const createTitles = (count, fields) =>
  range(count).map(() => ({id: createTitleId(), votes: 1000, ...fields}));

let server;
beforeAll(async () => {
  server = await startTestServer();
  await storeTestTitles(server, [
    {id: SUBJECT_ID, genres, credits, franchise},
    ...createTitles(1, {name: 'Sequel', genres, credits, franchise}),
    ...createTitles(6, {name: 'Same director', genres, credits}),
    ...createTitles(30, {name: 'Same genres', genres, votes: 2000}),
    ...createTitles(1, {name: 'Mild', genres: ['Sci-Fi'], ageRating: 'PG'}),
    ...createTitles(1, {name: 'Unrelated', genres: ['Romance'], ageRating: 'PG', votes: 9_000_000}),
  ]);
});
afterAll(() => server.stop());

test('the closest title comes first, with its strongest connection as the reason', async () => {
  const [closest] = await findSimilarTitles(server.db, SUBJECT_ID);
  expect(closest).toMatchObject({
    title: {name: 'Sequel'},
    reason: {type: 'franchise', name: 'Saga'},
  });
});

test('a page has twelve besides its franchise, at most three through one person', async () => {
  const {similar} = (await server.guest.get(`/titles/${SUBJECT_ID}`)).data;
  expect(countBy(similar, ({title, reason}) => `${title.name}: ${reason.name}`)).toEqual({
    'Same director: Auteur': 3,
    'Same genres: Sci-Fi, Action': 9,
  });
});

test('filters apply before ranking, and a title with nothing in common is never offered', async () => {
  expect(await findSimilarTitles(server.db, SUBJECT_ID, {family: true})).toMatchObject([
    {title: {name: 'Mild'}, reason: {type: 'genres', name: 'Sci-Fi'}},
  ]);
});

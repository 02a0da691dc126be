import {mergeTitleIds} from '@foyer/server/catalogue/store';
import {addTitles} from '../../support/search';
import {DAY_MS, startTestServer} from '../../support/testServer';
import {createTitleId} from '../../support/titles';

let server;
let member;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await server.createMember();
});
afterAll(() => server.stop());

const saveSearch = search =>
  member.api.post('/saved-searches', {mode: 'name', query: '', filters: {}, ...search});
const listSearches = async () => (await member.api.get('/saved-searches')).data.savedSearches;

async function rerunAndGetNewIds() {
  await server.runJob('rerunSavedSearches');
  return (await listSearches())[0].newMatchIds;
}

async function addTitle(title) {
  const id = title.id ?? createTitleId();
  await addTitles(server, [{...title, id}]);
  return id;
}

test.each([
  [{query: 'dune'}, {name: 'Dune Messiah'}],
  [{mode: 'story', query: 'submarine mutiny'}, {plot: 'Mutiny on a submarine.'}],
  [{mode: 'filmedIn', query: 'Iceland'}, {filmingLocations: ['Vik, Iceland']}],
  [{filters: {genres: ['Western']}}, {genres: ['Western']}],
])('only a title stored after saving %j is new', async (search, title) => {
  await addTitle(title);
  await saveSearch(search);
  const laterId = await addTitle(title);
  expect(await rerunAndGetNewIds()).toEqual([laterId]);
});

test('a new match counts however low it ranks', async () => {
  await addTitles(server, Array(100).fill({genres: ['Sport'], votes: 9000}));
  await saveSearch({filters: {genres: ['Sport']}});
  const laterId = await addTitle({genres: ['Sport']});
  expect(await rerunAndGetNewIds()).toEqual([laterId]);
});

test('a title whose score rises past the minimum is new', async () => {
  const id = await addTitle({score: 8.9});
  await saveSearch({filters: {minScore: 9}});
  await addTitle({id, score: 9.1});
  expect(await rerunAndGetNewIds()).toEqual([id]);
});

test('repeated and concurrent runs report a match once', async () => {
  await saveSearch({query: 'glacier'});
  const id = await addTitle({name: 'Glacier'});
  await Promise.all([rerunAndGetNewIds(), rerunAndGetNewIds()]);
  expect(await rerunAndGetNewIds()).toEqual([id]);
});

test('a match that was seen does not become new again', async () => {
  const {data: search} = await saveSearch({query: 'harbour'});
  await addTitle({name: 'Harbour'});
  await rerunAndGetNewIds();
  await member.api.delete(`/saved-searches/${search.id}/new-matches`);
  expect(await rerunAndGetNewIds()).toEqual([]);
});

test('a known match does not become new when its id is merged', async () => {
  const oldId = await addTitle({name: 'Lioness'});
  await saveSearch({query: 'lioness'});
  await mergeTitleIds(server.context, oldId, await addTitle({name: 'Lioness'}));
  expect(await rerunAndGetNewIds()).toEqual([]);
});

test("the account's Family mode hides new matches", async () => {
  await saveSearch({query: 'circus'});
  const familyId = await addTitle({name: 'Circus', ageRating: 'G'});
  await addTitle({name: 'Circus', ageRating: 'R'});
  await member.api.patch('/me', {familyMode: true});
  expect(await rerunAndGetNewIds()).toEqual([familyId]);
});

test('Ends by is not saved', async () => {
  const {data} = await saveSearch({filters: {decade: 1990, endsWithinMin: 30}});
  expect(data.filters).toEqual({decade: 1990});
});

test('saving the same search twice keeps one', async () => {
  await saveSearch({query: 'twice', filters: {decade: 1990}});
  await saveSearch({query: 'twice', filters: {decade: 1990, genres: []}});
  expect(await listSearches()).toHaveLength(1);
});

test('concurrent saves stop at 25', async () => {
  const replies = await Promise.all(
    Array.from({length: 27}, (_, index) => saveSearch({query: `search ${index}`})),
  );
  expect(replies.filter(reply => reply.data.code === 'limit_reached')).toHaveLength(2);
  expect(await listSearches()).toHaveLength(25);
});

test('a deleted search leaves the list', async () => {
  const {data: search} = await saveSearch({query: 'mistake'});
  await member.api.delete(`/saved-searches/${search.id}`);
  expect(await listSearches()).toEqual([]);
});

test("another member can neither read nor delete a member's search", async () => {
  const {data: search} = await saveSearch({query: 'private'});
  const otherMember = await server.createMember();
  await otherMember.api.delete(`/saved-searches/${search.id}`);
  expect((await otherMember.api.get(`/saved-searches/${search.id}`)).status).toBe(404);
  expect(await listSearches()).toHaveLength(1);
});

test('the export includes saved searches', async () => {
  const {data: search} = await saveSearch({query: 'exported'});
  const {data} = await member.api.get('/export');
  expect(data.savedSearches).toEqual([{...search, userId: member.id}]);
});

test('a lapsed member can read saved searches but not add one', async () => {
  await saveSearch({query: 'kept'});
  server.clock.advanceBy(4 * DAY_MS);
  expect((await saveSearch({query: 'refused'})).status).toBe(403);
  expect(await listSearches()).toMatchObject([{query: 'kept'}]);
});

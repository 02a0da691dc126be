import {randomUUID} from 'node:crypto';
import {MAX_WRITES_PER_PUSH} from '@foyer/core/library/protocol';
import {MAX_NOTE_LENGTH} from '@foyer/core/library/records';
import {WRITE_ID_RETENTION_DAYS} from '@foyer/server/library/applyWrites';
import {
  addToWatchlist,
  createWrite,
  editLibrary,
  markWatched,
  trackTitle,
} from '../../support/library';
import {DAY_MS, startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';

const FILM = {id: 'tt0083866', name: 'E.T. the Extra-Terrestrial', year: 1982};
const SERIES_ID = 'tt0944947';

let server, member;
beforeAll(async () => {
  server = await startTestServer();
  await storeTestTitles(server, [FILM, {id: SERIES_ID, kind: 'series'}]);
});
afterAll(() => server.stop());
beforeEach(async () => {
  member = await server.createMember();
});

const createDiaryWrite = fields =>
  createWrite({type: 'diary', titleId: FILM.id, entryId: randomUUID(), fields});
const pushWrites = writes => member.api.post('/library/writes', {writes});
const pullPage = async (since = 0) =>
  (await member.api.get('/library/changes', {params: {since}})).data;
const deleteEntry = entryId =>
  editLibrary(member, [{type: 'diary', titleId: FILM.id, entryId, fields: {deleted: true}}]);

test('a pull returns only what changed after the revision', async () => {
  await addToWatchlist(member, SERIES_ID);
  const {revision} = await pullPage();
  await trackTitle(member, FILM.id, {rating: 3.5});

  expect(await pullPage(revision)).toMatchObject({
    records: [{fields: {rating: 3.5}}],
    cards: [FILM],
  });
});

test('a pull returns nothing of another member', async () => {
  await addToWatchlist(await server.createMember(), FILM.id);
  await addToWatchlist(member, SERIES_ID);
  expect((await pullPage()).records).toMatchObject([{titleId: SERIES_ID}]);
});

test('a replayed write does not raise the revision', async () => {
  const writes = [createDiaryWrite({watchedOn: '2026-03-01'})];
  await Promise.all([pushWrites(writes), pushWrites(writes)]);
  expect((await pullPage()).revision).toBe(1);
});

test('concurrent writes to different fields of one title are all kept', async () => {
  const fields = {onWatchlist: true, favorite: true, following: true, rating: 5};
  await Promise.all(
    Object.entries(fields).map(([name, value]) => trackTitle(member, SERIES_ID, {[name]: value})),
  );
  expect((await pullPage()).records).toMatchObject([{fields}]);
});

test.each([
  ['a rating between half steps', {rating: 3.3}],
  ['a rating of zero', {rating: 0}],
  ['a day that does not exist', {watchedOn: '2026-02-30'}],
  ['the year zero', {watchedOn: '0000-01-01'}],
  ['a NUL character', {note: 'a\0b'}],
  ['an overlong note', {note: 'a'.repeat(MAX_NOTE_LENGTH + 1)}],
])('a write with %s is rejected alone', async (_name, fields) => {
  const invalidWrite = createDiaryWrite(fields);
  const {data} = await pushWrites([invalidWrite, createDiaryWrite({rating: 4})]);

  expect(data.rejections).toEqual([{id: invalidWrite.id, code: 'invalid'}]);
  expect(data.page.records).toMatchObject([{fields: {rating: 4}}]);
});

test('the largest valid batch fits in a request', async () => {
  const note = '\u0001'.repeat(MAX_NOTE_LENGTH);
  const {data} = await pushWrites(
    Array.from({length: MAX_WRITES_PER_PUSH}, () => createDiaryWrite({note})),
  );
  expect(data.rejections).toEqual([]);
});

test('a queue that belongs to another account is refused', async () => {
  const body = {accountId: randomUUID(), writes: [createDiaryWrite({rating: 4})]};
  expect((await member.api.post('/library/writes', body)).status).toBe(409);
  expect((await pullPage()).records).toEqual([]);
});

test('a title stays watched until its last viewing is deleted', async () => {
  const findWatched = () =>
    server.db
      .selectFrom('watchedTitles')
      .select('titleId')
      .where('userId', '=', member.id)
      .execute();
  const entryIds = [await markWatched(member, FILM.id), await markWatched(member, FILM.id)];
  await deleteEntry(entryIds[0]);
  expect(await findWatched()).toEqual([{titleId: FILM.id}]);
  await deleteEntry(entryIds[1]);
  expect(await findWatched()).toEqual([]);
});

test('the export names each title and omits removals', async () => {
  const viewing = {watchedOn: '2026-03-01', rating: 4.5, note: '"great", again'};
  await markWatched(member, FILM.id, viewing);
  await deleteEntry(await markWatched(member, FILM.id));
  await editLibrary(member, [
    {type: 'track', titleId: FILM.id, fields: {rating: 4}},
    {type: 'track', titleId: SERIES_ID, fields: {onWatchlist: false}},
    {type: 'episode', titleId: SERIES_ID, season: 1, number: 1, fields: {watched: true}},
    {type: 'episode', titleId: SERIES_ID, season: 1, number: 2, fields: {watched: false}},
  ]);

  const film = {userId: member.id, titleId: FILM.id, name: FILM.name, year: FILM.year};
  expect((await member.api.get('/export')).data).toMatchObject({
    trackStates: [{...film, rating: 4, onWatchlist: false, updatedAt: expect.any(String)}],
    diary: [{...film, ...viewing, source: 'app'}],
    episodeWatches: [{titleId: SERIES_ID, season: 1, number: 1, watchedAt: expect.any(String)}],
  });
});

test('a push from a device that is ahead of a restored database returns the whole library', async () => {
  const writes = [createDiaryWrite({watchedOn: null}), createDiaryWrite({watchedOn: null})];
  const {page} = (await member.api.post('/library/writes', {since: 1, writes})).data;
  expect(page).toMatchObject({since: 0, records: [{type: 'diary'}, {type: 'diary'}]});
});

test('a job deletes only the write ids that are past their retention', async () => {
  await addToWatchlist(member, FILM.id);
  server.clock.advanceBy((WRITE_ID_RETENTION_DAYS + 1) * DAY_MS);
  member = await server.createMember();
  const recentWrite = createDiaryWrite({watchedOn: null});
  await pushWrites([recentWrite]);

  await server.runJob('deleteOldWriteIds');
  expect(await server.db.selectFrom('appliedWrites').select('id').execute()).toEqual([
    {id: recentWrite.id},
  ]);
});

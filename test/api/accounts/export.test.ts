import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';
import {markWatched, trackTitle} from '../../support/library';
import {DAY_MS, startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';

const TITLE = {id: 'tt5580036', name: 'I, Tonya', year: 2017};

let server;
let member;
beforeAll(async () => {
  server = await startTestServer();
  await storeTestTitles(server, [TITLE]);
});
beforeEach(async () => {
  member = await server.createMember();
});
afterAll(() => server.stop());

async function fetchCsvFiles() {
  const {data} = await member.api.get('/export?format=csv', {responseType: 'arraybuffer'});
  return unzipSync(data);
}

async function fetchCsvRows(fileName) {
  return Papa.parse(strFromU8((await fetchCsvFiles())[fileName]), {header: true}).data;
}

test("a lapsed member's JSON export has a version, the user and the library", async () => {
  await trackTitle(member, TITLE.id, {rating: 4.5});
  await markWatched(member, TITLE.id, {watchedOn: '2024-03-01'});
  server.clock.advanceBy(3 * DAY_MS);
  expect((await member.api.get('/export')).data).toMatchObject({
    formatVersion: 1,
    users: [{id: member.id, email: member.email, entitlement: 'lapsed'}],
    trackStates: [{titleId: TITLE.id, rating: 4.5}],
    diary: [{titleId: TITLE.id, watchedOn: '2024-03-01'}],
  });
});

test('the CSV export has a manifest and one file per entity of the JSON export', async () => {
  const {formatVersion, exportedAt, ...entities} = (await member.api.get('/export')).data;
  const expectedNames = ['manifest', ...Object.keys(entities)].map(name => `${name}.csv`);
  expect(Object.keys(await fetchCsvFiles()).sort()).toEqual(expectedNames.sort());
});

test('commas and quotes come back unchanged from a CSV reader', async () => {
  await markWatched(member, TITLE.id, {note: '"great", again'});
  expect(await fetchCsvRows('diary.csv')).toMatchObject([
    {name: 'I, Tonya', note: '"great", again'},
  ]);
});

test('a multi-line note that starts like a formula stays text', async () => {
  await markWatched(member, TITLE.id, {note: '=1+1\nsecond line'});
  expect(await fetchCsvRows('diary.csv')).toMatchObject([{note: "'=1+1\nsecond line"}]);
});

test('a list value is one JSON cell', async () => {
  await member.api.patch('/me', {prefGenres: ['Drama', 'Sport']});
  expect(await fetchCsvRows('users.csv')).toMatchObject([{prefGenres: '["Drama","Sport"]'}]);
});

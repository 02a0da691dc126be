import {systemClock} from '@foyer/server/clock';
import {queuePendingRows} from '@foyer/server/imports/pendingRows';
import {lockLibrary} from '@foyer/server/library/applyChanges';
import {startProviders} from '../../standIns/providers';
import {ET} from '../../standIns/titles';
import {createZip, PLAIN_HEADER, readLibrary, uploadFile} from '../../support/imports';
import {trackTitle} from '../../support/library';
import {waitForBlockedQuery} from '../../support/locks';
import {DAY_MS, startTestServer} from '../../support/testServer';

const FILE = [PLAIN_HEADER, `${ET.id},,,4,2019-07-04,`];
const EXPECTED_DIARY = [[`${ET.name} (1982)`, '2019-07-04', 4]];

let providers;
let server;
let member;

beforeEach(async () => {
  providers = await startProviders(systemClock);
  providers.putTitles([ET]);
  server = await startTestServer({environment: providers.environments.omdb});
  member = await server.createMember();
});
afterEach(async () => {
  await server.stop();
  await providers.stop();
});

const readPendingImport = async () => (await member.api.get('/imports/pending')).data;

async function importDuringOutage() {
  providers.omdb.intercept = () => 'serverError';
  await uploadFile(member, FILE);
  await server.runQueuedJobs();
}

function retryAfter(durationMs) {
  server.clock.advanceBy(durationMs);
  return server.runJob('finishImport', {userId: member.id, afterId: ''});
}

test('a row whose title is not stored is pending, once however often it is imported', async () => {
  await uploadFile(member, FILE);
  expect((await uploadFile(member, FILE)).data).toMatchObject({pendingRowCount: 1, unmatched: []});
  expect((await readPendingImport()).pendingRowCount).toBe(1);
});

test('the job fetches the title and imports the row', async () => {
  await uploadFile(member, FILE);
  await server.runQueuedJobs();
  expect((await readLibrary(member)).diary).toEqual(EXPECTED_DIARY);
  expect(await readPendingImport()).toEqual({pendingRowCount: 0, unmatched: []});
});

test('the job keeps a rating that was set in the meantime', async () => {
  await uploadFile(member, FILE);
  await member.api.get(`/titles/${ET.id}`);
  await trackTitle(member, ET.id, {rating: 1});
  await server.runQueuedJobs();
  expect(Object.values((await readLibrary(member)).ratings)).toEqual([1]);
});

test('a row is queued from a ZIP member whose name PostgreSQL cannot store', async () => {
  expect((await uploadFile(member, createZip({'a\0.csv': FILE}))).data.pendingRowCount).toBe(1);
});

test('a row that is queued while the job imports its title is not lost', async () => {
  await uploadFile(member, FILE);
  const laterRow = {file: 'later.csv', rowNumber: 2, imdbId: ET.id, name: '', onWatchlist: true};
  let jobRun;
  await server.db.transaction().execute(async transaction => {
    await lockLibrary(transaction, member.id);
    jobRun = server.runJob('finishImport', {userId: member.id, afterId: ''});
    await waitForBlockedQuery(server);
    await queuePendingRows(transaction, member.id, [laterRow], server.clock.now());
  });
  await jobRun;
  expect((await readLibrary(member)).watchlist).toEqual([`${ET.name} (1982)`]);
});

test('a preview asks no provider', async () => {
  await uploadFile(member, FILE, {preview: true});
  await server.runQueuedJobs();
  expect(providers.listRequests()).toEqual([]);
});

test('an id that no provider knows is reported afterwards', async () => {
  await uploadFile(member, [PLAIN_HEADER, 'tt7777777,,,4,,']);
  await server.runQueuedJobs();
  expect(await readPendingImport()).toMatchObject({
    pendingRowCount: 0,
    unmatched: [{imdbId: 'tt7777777', reason: 'not_found'}],
  });
});

test('a row is imported after a provider outage ends', async () => {
  await importDuringOutage();
  providers.omdb.intercept = () => undefined;
  await retryAfter(DAY_MS);
  expect((await readLibrary(member)).diary).toEqual(EXPECTED_DIARY);
});

test('a row is reported when the outage lasts over 14 days', async () => {
  await importDuringOutage();
  await retryAfter(15 * DAY_MS);
  expect((await readPendingImport()).unmatched).toMatchObject([{imdbId: ET.id}]);
});

test('pending rows are exported', async () => {
  await uploadFile(member, FILE);
  expect((await member.api.get('/export')).data.pendingImportRows).toMatchObject([
    {importRow: {imdbId: ET.id, rating: 4, watchedOn: '2019-07-04'}},
  ]);
});

test('deleting the account deletes its pending rows', async () => {
  await uploadFile(member, FILE);
  await member.api.delete('/me');
  expect(await server.db.selectFrom('pendingImportRows').selectAll().execute()).toEqual([]);
});

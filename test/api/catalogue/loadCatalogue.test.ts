import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import sharp from 'sharp';
import {loadCatalogue} from '../../../dev/catalogue/loadCatalogue';
import {createLocalImageReader} from '../../../dev/catalogue/localImages';
import {addToWatchlist} from '../../support/library';
import {startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';

const SERIES = {id: 'tt0000001', kind: 'series', name: 'Show', year: 1990, cast: ['Lead Actor']};
const EARLIER_FILM = {...SERIES, id: 'tt0000002', kind: 'movie', name: 'Early', year: 1970};

let directory;
let server;

function writeRecords(fileName, records) {
  writeFileSync(
    join(directory, fileName),
    gzipSync(records.map(record => `${JSON.stringify(record)}\n`).join('')),
  );
}

async function listListedIds() {
  const titles = await server.db
    .selectFrom('titles')
    .select('id')
    .where('isListed', '=', true)
    .orderBy('id')
    .execute();
  return titles.map(title => title.id);
}

const getData = async path => (await server.guest.get(path)).data;

beforeAll(async () => {
  directory = mkdtempSync(join(tmpdir(), 'foyer-catalogue-'));
  mkdirSync(join(directory, 'art/people'), {recursive: true});
  writeRecords('titles.jsonl.gz', [SERIES]);
  writeRecords('before-1980.jsonl.gz', [EARLIER_FILM]);
  writeRecords('episodes.jsonl.gz', [{titleId: SERIES.id, season: 1, number: 1, name: 'Pilot'}]);
  writeFileSync(
    join(directory, 'art/people/index.json'),
    JSON.stringify({'Lead Actor': 'lead.jpg'}),
  );
  const image = sharp({create: {width: 20, height: 30, channels: 3, background: 'red'}});
  await image.toFile(join(directory, `art/${SERIES.id}.poster.jpg`));
  await image.toFile(join(directory, 'art/people/lead.jpg'));
});
afterAll(() => rmSync(directory, {recursive: true}));

beforeEach(async () => {
  server = await startTestServer({
    createIntegrations: () => ({readLocalImage: createLocalImageReader(directory)}),
  });
});
afterEach(() => server.stop());

test("a directory's episodes, earlier titles and images are served", async () => {
  await loadCatalogue(server.context, directory);
  const {posterUrl, credits} = await getData(`/titles/${SERIES.id}`);

  expect((await getData(`/titles/${SERIES.id}/seasons/1`)).episodes).toMatchObject([
    {name: 'Pilot'},
  ]);
  expect((await getData(`/people/${credits[0].personId}`)).credits).toMatchObject([
    {name: 'Show'},
    {name: 'Early', isOutsideLibrary: true},
  ]);
  expect((await fetch(server.url + posterUrl)).status).toBe(200);
  expect((await fetch(server.url + credits[0].portraitUrl)).status).toBe(200);
});

test('an unchanged directory is not loaded again', async () => {
  await loadCatalogue(server.context, directory);
  const {sources} = await getData(`/titles/${SERIES.id}`);
  await loadCatalogue(server.context, directory);
  expect((await getData(`/titles/${SERIES.id}`)).sources).toEqual(sources);
});

test("switching catalogues replaces the titles and keeps users' data", async () => {
  await loadCatalogue(server.context);
  const sampleIds = await listListedIds();
  const trackedId = sampleIds.at(-1);
  await addToWatchlist(await server.createMember(), trackedId);

  await loadCatalogue(server.context, directory);
  expect(await listListedIds()).toEqual([SERIES.id]);
  expect(await server.db.selectFrom('entities').select('name').execute()).toEqual([
    {name: 'Lead Actor'},
  ]);
  expect((await getData(`/titles/${trackedId}`)).id).toBe(trackedId);

  await loadCatalogue(server.context);
  expect(await listListedIds()).toEqual(sampleIds);
  expect(await server.db.selectFrom('watchlistTitles').select('titleId').execute()).toEqual([
    {titleId: trackedId},
  ]);
});

test('a title fetched from a provider survives a switch', async () => {
  await loadCatalogue(server.context);
  await storeTestTitles(server, [{id: 'tt0000003'}]);
  await loadCatalogue(server.context, directory);
  expect(await listListedIds()).toEqual([SERIES.id, 'tt0000003']);
});

test('a directory without a titles file is refused by name', async () => {
  await expect(loadCatalogue(server.context, join(directory, 'art'))).rejects.toThrow(
    'has no titles.jsonl.gz',
  );
});

import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {countBy} from 'es-toolkit';
import {strFromU8, unzipSync} from 'fflate';
import Papa from 'papaparse';
import {startTestServer} from '../../support/testServer';
import {storeTestTitles} from '../../support/titles';
import {importIntoNewAccount} from './setUp';

const {SHARED_DIR} = process.env;
const describeWithSamples = SHARED_DIR ? describe : describe.skip;

const readSample = name => readFileSync(join(SHARED_DIR, 'imports', name));
const countValues = values => countBy(values, String);

/** Returns a title for every film and series in the supported samples that has a year. */
function listSampleTitles() {
  const archive = unzipSync(readSample('letterboxd-export.zip'));
  const files = [
    'imdb-ratings-2025.csv',
    'imdb-ratings-2022.csv',
    'imdb-watchlist-2019.csv',
    'simkl-backup.csv',
    'letterboxd-diary.csv',
    'letterboxd-watchlist.csv',
  ].map(readSample);
  const titlesByKey = new Map();
  for (const bytes of [...files, archive['watched.csv'], archive['watchlist.csv']]) {
    for (const row of Papa.parse(strFromU8(bytes), {header: true}).data) {
      const name = row.Name ?? row.Title;
      const key = `${name} ${row.Year}`;
      if (row.Year && row['Title Type'] !== 'tvEpisode' && !titlesByKey.has(key)) {
        const id = row.Const ?? row.IMDB ?? `tt${99_000_000 + titlesByKey.size}`;
        titlesByKey.set(key, {id, name, year: Number(row.Year)});
      }
    }
  }
  return [...titlesByKey.values()].filter(title => title.year >= 1980);
}

describeWithSamples('real export files', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
    await storeTestTitles(server, listSampleTitles());
  });
  afterAll(() => server.stop());

  const importSample = name => importIntoNewAccount(server, readSample(name), {name});

  test('a Letterboxd diary', async () => {
    const {report, reasons, library} = await importSample('letterboxd-diary.csv');
    expect(report).toMatchObject({rowCount: 26, added: {viewings: 23}, skippedRowCount: 1});
    expect(countValues(reasons)).toEqual({outside_library: 2});
    expect([library.diary[0][1], library.diary.at(-1)[1]]).toEqual(['2017-09-22', '2025-04-20']);
    const ratings = [
      ...library.diary.map(entry => entry[2]),
      ...report.unmatched.map(row => row.rating ?? null),
    ];
    // The skipped duplicate is a sixth row without a rating.
    expect(countValues(ratings)).toEqual({0.5: 1, 2: 1, 3: 1, 3.5: 2, 4: 6, 4.5: 3, 5: 6, null: 5});
  });

  test('a Letterboxd watchlist', async () => {
    const {report, reasons} = await importSample('letterboxd-watchlist.csv');
    expect(report.added).toMatchObject({onWatchlist: 11, viewings: 0, undatedViewings: 0});
    expect(countValues(reasons)).toEqual({not_found: 5});
  });

  test('a Letterboxd ZIP', async () => {
    const {report, reasons} = await importSample('letterboxd-export.zip');
    expect(report.added).toMatchObject({
      viewings: 10,
      undatedViewings: 3,
      notes: 6,
      ratings: 11,
      favorite: 3,
      onWatchlist: 7,
    });
    expect(countValues(reasons)).toEqual({outside_library: 11, not_found: 2});
  });

  test.each([
    [
      'imdb-ratings-2025.csv',
      {outside_library: 2},
      {0.5: 1, 2: 2, 2.5: 1, 3: 3, 3.5: 2, 4: 7, 4.5: 2, 5: 6},
    ],
    [
      'imdb-ratings-2022.csv',
      {outside_library: 2, episode: 14},
      {1: 1, 2: 1, 2.5: 1, 3: 3, 3.5: 5, 4: 4, 4.5: 2, 5: 5},
    ],
  ])('IMDb ratings in %s', async (name, expectedReasons, expectedRatings) => {
    const {report, reasons, library} = await importSample(name);
    const ratings = [...Object.values(library.ratings), ...report.unmatched.map(row => row.rating)];
    expect(countValues(ratings)).toEqual(expectedRatings);
    expect(countValues(reasons)).toEqual(expectedReasons);
    expect(library.diary).toEqual([]);
  });

  test('an IMDb watchlist in Windows-1252', async () => {
    const {report, reasons} = await importSample('imdb-watchlist-2019.csv');
    expect(report.added).toMatchObject({onWatchlist: 9, ratings: 0, viewings: 0});
    expect(countValues(reasons)).toEqual({outside_library: 9});
  });

  test('a Simkl backup', async () => {
    const {library} = await importSample('simkl-backup.csv');
    expect(library).toMatchObject({
      diary: Array(4).fill([expect.any(String), '2017-02-28', null]),
      watchlist: [],
    });
  });

  test.each([
    ['letterboxd-list.csv', 'Letterboxd lists'],
    ['netflix-us.csv', 'Netflix files'],
    ['trakt-ratings-movies.json', 'JSON files'],
    ['tvtime-tracking-prod-records-v2.csv', 'TV Time files'],
  ])('%s is refused by name', async (name, fileKinds) => {
    expect((await importSample(name)).report.message).toContain(fileKinds);
  });
});

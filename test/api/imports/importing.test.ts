import {MAX_IMPORT_MEGABYTES} from '@foyer/core/imports/report';
import {formatUnmatchedCsv} from '@foyer/core/imports/unmatchedCsv';
import {MAX_UNPACKED_MEGABYTES, MEGABYTE} from '@foyer/server/imports/archive';
import {MAX_ROW_COUNT} from '@foyer/server/imports/csvTable';
import {createZip, PLAIN_HEADER, readLibrary, uploadFile} from '../../support/imports';
import {markWatched, trackTitle} from '../../support/library';
import {importIntoNewAccount, startImportServer} from './setUp';

const FILE = [PLAIN_HEADER, 'tt0083866,E.T.,1982,4,2019-07-04,', ',Her,2013,,,yes'];

let server;
beforeAll(async () => {
  server = await startImportServer();
});
afterAll(() => server.stop());

const importFile = (content, options?) => importIntoNewAccount(server, content, options);

describe('writing', () => {
  test('a preview writes nothing', async () => {
    const {library} = await importFile(FILE, {preview: true});
    expect(library).toEqual(await readLibrary(await server.createMember()));
  });

  test('a preview reports what the import then adds', async () => {
    const {member, report} = await importFile(FILE, {preview: true});
    expect(report.added).toMatchObject({viewings: 1, ratings: 1, onWatchlist: 1});
    expect((await uploadFile(member, FILE)).data).toEqual(report);
  });

  test('importing twice changes nothing', async () => {
    const {member, library} = await importFile(FILE);
    const {data} = await uploadFile(member, FILE);
    expect(data.skippedRowCount).toBe(2);
    expect(await readLibrary(member)).toEqual(library);
  });

  test('simultaneous imports of one file add one viewing', async () => {
    const member = await server.createMember();
    await Promise.all(Array.from({length: 4}, () => uploadFile(member, FILE)));
    expect((await readLibrary(member)).diary).toEqual([['E.T. (1982)', '2019-07-04', 4]]);
  });

  test('a viewing logged in the app on the same day is not repeated', async () => {
    const member = await server.createMember();
    await markWatched(member, 'tt0083866', {watchedOn: '2019-07-04'});
    await uploadFile(member, FILE);
    expect((await readLibrary(member)).diary).toEqual([['E.T. (1982)', '2019-07-04', null]]);
  });

  test('a rating that is already set is kept', async () => {
    const member = await server.createMember();
    await trackTitle(member, 'tt0083866', {rating: 1.5});
    await uploadFile(member, FILE);
    expect((await readLibrary(member)).ratings).toEqual({'E.T. (1982)': 1.5});
  });

  test('an import that the database rejects changes nothing', async () => {
    const {pool, logger} = server.context;
    logger.level = 'silent';
    await pool.query(`alter table diary_entries add check (watched_on <> '2001-02-03')`);
    const {status, library} = await importFile([...FILE, 'tt6723592,Tenet,2020,,2001-02-03,']);
    expect(status).toBe(500);
    expect(library).toEqual(await readLibrary(await server.createMember()));
  });
});

describe('dates', () => {
  const HEADER = 'Title,WatchedDate';

  test('a day over 12 settles the order for the whole file', async () => {
    const {library} = await importFile([HEADER, '"Tenet","24.01.23"', '"Her","03.02.23"']);
    expect(library.diary.map(([, day]) => day)).toEqual(['2023-01-24', '2023-02-03']);
  });

  test.each([
    ['no date settles the order', ['Her,03/02/2023']],
    ['the dates disagree on the order', ['Her,03/02/2023', 'Her,24/01/2023', 'Her,01/25/2023']],
  ])('the import asks when %s', async (_, rows) => {
    const {status, report, library} = await importFile([HEADER, ...rows]);
    expect({status, question: report.question, diary: library.diary}).toEqual({
      status: 422,
      question: 'dateOrder',
      diary: [],
    });
  });

  test('the answer settles the order', async () => {
    const {library} = await importFile([HEADER, 'Her,03/02/2023'], {dateOrder: 'monthFirst'});
    expect(library.diary).toEqual([['Her (2013)', '2023-03-02', null]]);
  });
});

describe('unmatched rows', () => {
  test.each([
    ['tt6723592,Tenet,2020,3.7,,', 'rating “3.7”'],
    ['tt6723592,Tenet,2020,-1,,', 'rating “-1”'],
    ['tt6723592,Tenet,2020,,2021-02-30,', 'date “2021-02-30”'],
    ['tt6723592,Tenet,2020,,2999-01-01,', 'future'],
    ['tt6723592,Tenet,2020,,,maybe', 'watchlist value “maybe”'],
    ['6723592,Tenet,2020,4,,', 'IMDb ID “6723592”'],
    [',I, Tonya,2017,4,,yes', 'more cells than the header'],
    [',,2020,4,,', 'no title or IMDb ID'],
  ])('%s is reported with its cause, and the other rows import', async (row, cause) => {
    const {report} = await importFile([...FILE, row]);
    expect(report).toMatchObject({
      added: {viewings: 1, ratings: 1, onWatchlist: 1},
      unmatched: [{rowNumber: 4, reason: 'invalid_value', message: expect.stringContaining(cause)}],
    });
  });

  test('a row with one invalid cell is reported with its other values', async () => {
    const {report} = await importFile([PLAIN_HEADER, 'tt6723592,Tenet,2020,4,last spring,yes']);
    expect(report.unmatched).toMatchObject([{imdbId: 'tt6723592', rating: 4, onWatchlist: true}]);
  });

  test('the saved file imports once its names are corrected', async () => {
    const {report} = await importFile([PLAIN_HEADER, ',Tennet,2020,9,24/01/2023,yes']);
    const {library} = await importFile([
      formatUnmatchedCsv(report.unmatched).replace('Tennet', 'Tenet'),
    ]);
    expect(library).toMatchObject({
      diary: [['Tenet (2020)', '2023-01-24', 4.5]],
      watchlist: ['Tenet (2020)'],
    });
  });
});

describe('refused files', () => {
  test.each([
    ['an empty file', [], 'no rows'],
    ['a header alone', [PLAIN_HEADER], 'no rows'],
    ['a file without a header', ['tt0083866,4'], 'no imdbID or Title column'],
    ['a repeated column', ['Title,Rating,Rating', 'Her,4,5'], 'two “rating” columns'],
    ['an unclosed quote', [...FILE, ',"Tenet,2020,4,,', ',Her,2013,4,,'], 'Row 4'],
    ['UTF-16 text', Buffer.from(FILE.join('\n'), 'utf16le'), 'CSV UTF-8'],
    ['a workbook', createZip({'xl/workbook.xml': []}), 'Excel workbook'],
    ['a truncated ZIP', createZip({'diary.csv': FILE}).slice(0, 60), 'damaged'],
  ])('%s gets a message that names the cause', async (_, content, cause) => {
    const {report} = await importFile(content);
    expect(report).toEqual({code: 'unreadable_file', message: expect.stringContaining(cause)});
  });

  test.each([
    ['size', () => Buffer.alloc(MAX_IMPORT_MEGABYTES * MEGABYTE + 1, 'a')],
    ['rows', () => ['imdbID,Rating', ...Array(MAX_ROW_COUNT + 1).fill('tt0083866,4')]],
    [
      'unpacked size',
      () => createZip({'diary.csv': ['a'.repeat(MAX_UNPACKED_MEGABYTES * MEGABYTE + 1)]}),
    ],
  ])('a file past the limit on %s is refused', async (_, createContent) => {
    const {status, report} = await importFile(createContent());
    expect({status, code: report.code}).toEqual({status: 413, code: 'too_large'});
  });

  test('a request without a file is refused', async () => {
    const member = await server.createMember();
    expect((await member.api.post('/imports', {})).status).toBe(400);
  });
});

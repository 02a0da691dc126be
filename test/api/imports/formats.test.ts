import {unzipSync} from 'fflate';
import {createZip, PLAIN_HEADER, readLibrary, uploadFile} from '../../support/imports';
import {editLibrary, markWatched, trackTitle} from '../../support/library';
import {importIntoNewAccount, startImportServer} from './setUp';

let server;
beforeAll(async () => {
  server = await startImportServer();
});
afterAll(() => server.stop());

const importFile = (content, options?) => importIntoNewAccount(server, content, options);

describe('the plain CSV', () => {
  test('a row both watched and on the watchlist is kept as both', async () => {
    const {library} = await importFile([PLAIN_HEADER, 'tt0083866,E.T.,1982,4.5,2019-07-04,true']);
    expect(library).toMatchObject({
      diary: [['E.T. (1982)', '2019-07-04', 4.5]],
      ratings: {'E.T. (1982)': 4.5},
      watchlist: ['E.T. (1982)'],
    });
  });

  test.each([
    ['without', ''],
    ['with', '\uFEFF'],
  ])('an id and a rating alone, %s a byte order mark, add no viewing', async (_, prefix) => {
    const {library} = await importFile([`${prefix}imdbID,Rating`, 'tt0083866,4']);
    expect(library).toMatchObject({ratings: {'E.T. (1982)': 4}, diary: []});
  });

  test('one value over 5 puts the whole file out of 10', async () => {
    const {library} = await importFile(['imdbID,Rating', 'tt0083866,4', 'tt1798709,9']);
    expect(library.ratings).toEqual({'E.T. (1982)': 2, 'Her (2013)': 4.5});
  });

  test('a mistyped 45 does not change the scale', async () => {
    const {library} = await importFile(['imdbID,Rating', 'tt0083866,4', 'tt1798709,45']);
    expect(library.ratings).toEqual({'E.T. (1982)': 4});
  });

  test('the user can choose the scale', async () => {
    const {library} = await importFile(['imdbID,Rating', 'tt0083866,4'], {ratingScale: '10'});
    expect(library.ratings).toEqual({'E.T. (1982)': 2});
  });

  test('the report says when a note has no viewing to hold it', async () => {
    const {report} = await importFile(['imdbID,Rating,Note', 'tt0083866,4,Loved it']);
    expect(report.ignoredNoteCount).toBe(1);
  });

  test('the report says when a skipped duplicate has another note', async () => {
    const rows = ['tt0083866,2019-07-04,Matinee', 'tt0083866,2019-07-04,Late show'];
    expect((await importFile(['imdbID,WatchedDate,Note', ...rows])).report.ignoredNoteCount).toBe(
      1,
    );
  });

  test('undated viewings with different notes are each kept, once', async () => {
    const file = ['imdbID,Watched,Note', 'tt0083866,yes,As a child', 'tt0083866,yes,On a plane'];
    const {member} = await importFile(file);
    await uploadFile(member, file);
    expect((await readLibrary(member)).notes).toEqual(['As a child', 'On a plane']);
  });

  test('the report names the columns that were not read', async () => {
    const {report} = await importFile(['imdbID,Rating,Seen with', 'tt0083866,4,Sam']);
    expect(report.ignoredColumns).toEqual(['Seen with']);
  });
});

describe('Letterboxd', () => {
  const LIST_HEADER = 'Date,Name,Year,Letterboxd URI';
  const DIARY_HEADER = `${LIST_HEADER},Rating,Rewatch,Tags,Watched Date`;
  const TITLE_LIST = [LIST_HEADER, '2024-02-01,Tenet,2020,https://boxd.it/b'];
  const EXPORT = {
    'diary.csv': [
      DIARY_HEADER,
      '2024-01-09,Her,2013,https://boxd.it/a,0.5,,,2024-01-05',
      '2024-06-02,Her,2013,https://boxd.it/a,,Yes,,2024-06-01',
    ],
    'reviews.csv': [
      `${LIST_HEADER},Rating,Rewatch,Review,Tags,Watched Date`,
      '2024-01-09,Her,2013,https://boxd.it/a,0.5,,"Too ""warm"",\r\ntoo long",,2024-01-05',
    ],
    'ratings.csv': [`${LIST_HEADER},Rating`, '2024-06-02,Her,2013,https://boxd.it/a,4'],
    'watched.csv': [...TITLE_LIST, '2024-01-09,Her,2013,https://boxd.it/a'],
    'watchlist.csv': [LIST_HEADER, '2024-03-01,"I, Tonya",2017,https://boxd.it/c'],
    'likes/films.csv': TITLE_LIST,
    'deleted/diary.csv': [
      DIARY_HEADER,
      '2023-01-02,Gladiator,2000,https://boxd.it/d,,,,2023-01-01',
    ],
    'lists/watchlist.csv': [
      'Position,Name,Year,URL,Description',
      '1,Gladiator,2000,https://boxd.it/d,',
    ],
  };
  const EXPORTED_LIBRARY = {
    diary: [
      ['Her (2013)', '2024-01-05', 0.5],
      ['Her (2013)', '2024-06-01', null],
      ['Tenet (2020)', null, null],
    ],
    notes: ['Too "warm",\ntoo long'],
    ratings: {'Her (2013)': 4},
    watchlist: ['I, Tonya (2017)'],
    favorites: ['Tenet (2020)'],
  };

  test('a rewatch is its own entry, and a blank rating stays blank', async () => {
    const {library} = await importFile(EXPORT['diary.csv']);
    expect(library.diary).toEqual(EXPORTED_LIBRARY.diary.slice(0, 2));
  });

  test('the latest rated viewing gives the title its rating', async () => {
    const {library} = await importFile([...EXPORT['diary.csv'], ',Her,2013,,3,,,2024-03-01']);
    expect(library.ratings).toEqual({'Her (2013)': 3});
  });

  test('ratings are out of 5, whatever media type the upload declares', async () => {
    const {library} = await importFile(EXPORT['ratings.csv'], {type: 'application/vnd.ms-excel'});
    expect(library.ratings).toEqual({'Her (2013)': 4});
  });

  test('watched.csv marks a title as watched on no date', async () => {
    const {library} = await importFile(TITLE_LIST, {name: 'watched.csv'});
    expect(library.diary).toEqual([['Tenet (2020)', null, null]]);
  });

  test('a list of titles under an unknown file name gets a question', async () => {
    const {status, report} = await importFile(TITLE_LIST, {name: 'films.csv'});
    expect({status, ...report}).toMatchObject({
      status: 422,
      code: 'ambiguous_file',
      question: 'listType',
    });
  });

  test('the answer decides what the list is', async () => {
    const {library} = await importFile(TITLE_LIST, {name: 'films.csv', listType: 'favorites'});
    expect(library).toMatchObject({favorites: ['Tenet (2020)'], diary: [], watchlist: []});
  });

  test('the ZIP imports each fact once, without deleted entries or lists', async () => {
    const {library, report} = await importFile(createZip(EXPORT));
    expect(library).toMatchObject(EXPORTED_LIBRARY);
    expect(report.ignoredFiles).toEqual(['lists/watchlist.csv']);
  });

  test('a ZIP that macOS packed again reads the same', async () => {
    const entries = Object.entries(EXPORT).map(([path, lines]) => [`letterboxd-me/${path}`, lines]);
    const zip = createZip({...Object.fromEntries(entries), '__MACOSX/._diary.csv': ['\0']});
    expect((await importFile(zip)).library).toMatchObject(EXPORTED_LIBRARY);
  });
});

describe('a ZIP that the user packed', () => {
  const FILES = {
    'ratings.csv': ['Const,Your Rating', 'tt0083866,8'],
    'WATCHLIST.csv': ['Position,Const', '1,tt1798709'],
    'cinema visits.csv': [PLAIN_HEADER, 'tt6723592,Tenet,2020,,2020-09-01,'],
  };

  test('has its members found in any case', async () => {
    expect((await importFile(createZip(FILES))).library.watchlist).toEqual(['Her (2013)']);
  });

  test('has its unread members named in the report', async () => {
    expect((await importFile(createZip(FILES))).report.ignoredFiles).toEqual(['cinema visits.csv']);
  });
});

describe('IMDb', () => {
  const HEADER = 'Const,Your Rating,Date Rated,Title,Title Type,IMDb Rating,Year';

  test('low ratings are still out of 10, and are not viewings', async () => {
    const {library} = await importFile([
      HEADER,
      'tt0083866,1,2021-08-30,E.T.,Movie,7.9,1982',
      'tt1798709,4,2021-08-30,Her,Movie,8.0,2013',
      'tt6723592,5,2021-08-30,Tenet,Movie,7.3,2020',
    ]);
    expect(library).toMatchObject({
      ratings: {'E.T. (1982)': 0.5, 'Her (2013)': 2, 'Tenet (2020)': 2.5},
      diary: [],
    });
  });

  test('an episode’s rating is reported, and rates nothing', async () => {
    const {library, reasons} = await importFile([
      HEADER,
      'tt0959621,9,2021-08-30,Pilot,tvEpisode,9.0,2008',
    ]);
    expect({reasons, ratings: library.ratings}).toEqual({reasons: ['episode'], ratings: {}});
  });

  test('a watchlist is recognized under any file name', async () => {
    const {library} = await importFile([
      'Position,Const,Created,Modified,Description,Title,URL,Year,Your Rating,Date Rated',
      '1,tt1798709,2014-11-09,2014-11-09,,Her,https://www.imdb.com/title/tt1798709/,2013,,',
    ]);
    expect(library.watchlist).toEqual(['Her (2013)']);
  });
});

describe('Trakt', () => {
  const COLUMNS = 'type,title,year,trakt_rating,trakt_id,imdb_id,season_number,episode_number';
  const HISTORY_HEADER = `watched_at,${COLUMNS}`;
  const RATINGS_HEADER = `rated_at,${COLUMNS},rating`;

  test('a low rating is still out of 10', async () => {
    const {library} = await importFile([
      RATINGS_HEADER,
      '2021-03-22T06:33:24Z,movie,Her,2013,7.9,1,tt1798709,,,5',
    ]);
    expect(library.ratings).toEqual({'Her (2013)': 2.5});
  });

  test('an episode’s or a season’s rating does not rate the series', async () => {
    const {library, reasons} = await importFile([
      RATINGS_HEADER,
      '2021-03-22T06:33:24Z,episode,Dark,2017,8.6,2,tt5753856,1,2,9',
      '2021-03-22T06:33:24Z,season,Dark,2017,8.6,2,tt5753856,1,,9',
    ]);
    expect({reasons, ratings: library.ratings}).toEqual({
      reasons: ['episode', 'episode'],
      ratings: {},
    });
  });

  test('a watched episode is ticked, and is not a viewing of the series', async () => {
    const {library} = await importFile([
      HISTORY_HEADER,
      '2021-03-22T06:33:24Z,episode,Dark,2017,8.6,2,tt5753856,1,2',
    ]);
    expect(library).toMatchObject({episodes: ['Dark S1E2'], diary: []});
  });

  test('a viewing gets its day in the account’s time zone', async () => {
    const member = await server.createMember();
    await member.api.patch('/me', {timeZone: 'America/Los_Angeles'});
    await uploadFile(member, [
      HISTORY_HEADER,
      '2021-03-22T03:33:24.000Z,movie,Her,2013,7.9,1,tt1798709,,',
    ]);
    expect((await readLibrary(member)).diary).toEqual([['Her (2013)', '2021-03-21', null]]);
  });

  test('the Unix epoch means an unknown date', async () => {
    const {library} = await importFile([
      HISTORY_HEADER,
      '1970-01-01T00:00:01Z,movie,Her,2013,7.9,1,tt1798709,,',
    ]);
    expect(library.diary).toEqual([['Her (2013)', null, null]]);
  });
});

describe('Simkl', () => {
  const HEADER =
    'SIMKL_ID,Title,Type,Year,Watchlist,LastEpWatched,WatchedDate,Rating,Memo,TVDB,TMDB,IMDB';

  test('a completed film is a viewing, and is not on the watchlist', async () => {
    const {library} = await importFile([
      HEADER,
      '1,Her,movie,2013,completed,,03-25-2018 21:10:00,5,Good,,,tt1798709',
    ]);
    expect(library).toMatchObject({
      diary: [['Her (2013)', '2018-03-25', 2.5]],
      notes: ['Good'],
      watchlist: [],
    });
  });

  test('a planned film is not a viewing, even with a date', async () => {
    const {library} = await importFile([
      HEADER,
      '1,Her,movie,2013,plan to watch,,03-25-2018 21:10:00,,,,,tt1798709',
    ]);
    expect(library).toMatchObject({diary: [], watchlist: ['Her (2013)']});
  });

  test('a series in progress is followed and ticked up to its last watched episode', async () => {
    const {library} = await importFile([
      HEADER,
      '2,Dark,tv show,2017,watching,s2e1,03-25-2020 21:10:00,,,,,',
    ]);
    expect(library).toMatchObject({
      following: ['Dark (2017)'],
      episodes: ['Dark S1E1', 'Dark S1E2', 'Dark S2E1'],
      diary: [],
    });
  });
});

describe('Foyer’s export', () => {
  let zip;
  let original;
  beforeAll(async () => {
    const member = await server.createMember();
    const notes = ['=1+1', "'=quoted", '- one\n- two', '"great", again', "'Tis good", 'N/A'];
    for (const [index, note] of notes.entries()) {
      await markWatched(member, 'tt5580036', {watchedOn: `2020-01-0${index + 1}`, rating: 3, note});
    }
    await markWatched(member, 'tt5580036');
    await trackTitle(member, 'tt1798709', {rating: 0.5, onWatchlist: true, favorite: true});
    await trackTitle(member, 'tt5753856', {following: true});
    await editLibrary(member, [
      {type: 'episode', titleId: 'tt5753856', season: 1, number: 2, fields: {watched: true}},
    ]);
    zip = (await member.api.get('/export?format=csv', {responseType: 'arraybuffer'})).data;
    original = await readLibrary(member);
  });

  test('the ZIP restores the library', async () => {
    expect((await importFile(zip)).library).toEqual(original);
  });

  test('diary.csv restores the viewings and their notes', async () => {
    const {library} = await importFile(unzipSync(zip)['diary.csv']);
    expect(library).toMatchObject({diary: original.diary, notes: original.notes});
  });

  test('trackStates.csv restores ratings, watchlist, favorites and followed series', async () => {
    const {library} = await importFile(unzipSync(zip)['trackStates.csv']);
    expect(library).toEqual({...original, diary: [], notes: [], episodes: []});
  });
});

test.each([
  ['JSON files', ['[', '  {"rating": 8, "movie": {"title": "Her"}}', ']']],
  ['JSON files', createZip({'ratings-movies.json': ['[]']})],
  ['Netflix files', ['Title,Date', '"Her","4/23/20"']],
  [
    'TV Time files',
    ['created_at,key,series_name,season_number', '2021-11-12,watch-episode-1,Dark,1'],
  ],
  [
    'Letterboxd lists',
    [
      'Letterboxd list export v7',
      'Date,Name,Tags,URL,Description',
      '2025-01-24,Best,,,',
      '',
      'Position,Name,Year,URL,Description',
      '1,Her,2013,,',
    ],
  ],
])('%s are refused by name', async (fileKinds, content) => {
  const {report} = await importFile(content);
  expect(report).toEqual({code: 'unsupported_format', message: expect.stringContaining(fileKinds)});
});

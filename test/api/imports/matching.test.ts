import {mergeTitleIds} from '@foyer/server/catalogue/store';
import {storeTestTitles} from '../../support/titles';
import {importIntoNewAccount, startImportServer} from './setUp';

let server;
beforeAll(async () => {
  server = await startImportServer();
  await storeTestTitles(server, [
    {id: 'tt9000020', name: 'Late Bloom', year: 2011, releaseDate: '2012-03-02'},
    {id: 'tt9000021', name: 'Late Bloom', year: 1999, kind: 'episode'},
    {id: 'tt9000022', name: 'Heatwave', year: 2015, releaseDate: '2016-03-04'},
    {id: 'tt9000023', name: 'Heatwave', year: 2016, genres: ['Adult']},
  ]);
});
afterAll(() => server.stop());

const importFile = (content, options?) => importIntoNewAccount(server, content, options);

/** Rates one title, and returns the name that was rated or the reason that none was. */
async function matchRow(row: string) {
  const {library, reasons} = await importFile(['imdbID,Title,Year,Rating', `${row},4`]);
  return [...Object.keys(library.ratings), ...reasons];
}

test.each([
  ['the year separates a remake', ',The Running Man,2025', 'The Running Man (2025)'],
  ['the year separates the original', ',The Running Man,1987', 'The Running Man (1987)'],
  ['case and accents are ignored', ',AMELIE,2001', 'Amélie (2001)'],
  [
    'another name matches, with a curly apostrophe',
    ',Le Fabuleux Destin d’Amélie Poulain,2001',
    'Amélie (2001)',
  ],
  ['“and” matches an ampersand', ',Fast and Furious,2009', 'Fast & Furious (2009)'],
  ['the year of the public release matches', ',Late Bloom,2012', 'Late Bloom (2011)'],
  ['a unique name needs no year', ',Tenet,', 'Tenet (2020)'],
  ['the id outranks the name', 'tt1798709,Tenet,2020', 'Her (2013)'],
  ['an IMDb link gives the id', 'https://www.imdb.com/title/tt1798709/,,', 'Her (2013)'],
  ['a namesake from an adjacent year does not match', ',Her,2014', 'not_found'],
  ['an excluded title does not match a namesake released that year', ',Heatwave,2016', 'not_found'],
  ['a name shared with an episode needs a year', ',Late Bloom,', 'ambiguous'],
  ['a sequel does not match the original', ',Gladiator II,2024', 'not_found'],
  ['an unknown id does not fall back to the name', 'tt0959621,Pilot,2008', 'not_found'],
  ['a film before 1980 does not match its remake', ',Suspiria,1977', 'outside_library'],
  ['a known id before 1980 is outside the library', 'tt0023427,,', 'outside_library'],
  ['two titles of one name and year are ambiguous', ',Twin,2010', 'ambiguous'],
  ['a remake without a year is ambiguous', ',The Running Man,', 'ambiguous'],
  ['a name shared with a film before 1980 needs a year', ',Scarface,', 'ambiguous'],
])('%s', async (_, row, expected) => {
  expect(await matchRow(row)).toEqual([expected]);
});

test('a merged id matches the surviving title', async () => {
  await mergeTitleIds(server.context, 'tt6249748', 'tt1798709');
  expect(await matchRow('tt6249748,,')).toEqual(['Her (2013)']);
});

test('a renamed title matches by its new name only', async () => {
  await storeTestTitles(server, [{id: 'tt9000010', name: 'Untitled Sequel', year: 2021}]);
  await storeTestTitles(server, [{id: 'tt9000010', name: 'Second Wind', year: 2021}]);
  expect(await matchRow(',Second Wind,2021')).toEqual(['Second Wind (2021)']);
  expect(await matchRow(',Untitled Sequel,2021')).toEqual(['not_found']);
});

describe('a file in an older encoding', () => {
  const encodeRows = rows =>
    Buffer.from(['imdbID,Title,Year,Rating', ...rows].join('\n'), 'latin1');

  test('rows match by id, or by a name that is still readable', async () => {
    const {library} = await importFile(encodeRows(['tt0211915,Amélie,2001,4', ',Her,2013,3']));
    expect(library.ratings).toEqual({'Amélie (2001)': 4, 'Her (2013)': 3});
  });

  test('an unreadable note is reported instead of being stored garbled', async () => {
    const {report} = await importFile(
      Buffer.from('imdbID,WatchedDate,Note\ntt0211915,2020-01-01,Très bien', 'latin1'),
    );
    expect(report.unmatched).toMatchObject([{message: expect.stringContaining('CSV UTF-8')}]);
  });

  test('a row with only an unreadable name says so', async () => {
    expect((await importFile(encodeRows([',Amélie,2001,4']))).reasons).toEqual(['unreadable_name']);
  });
});

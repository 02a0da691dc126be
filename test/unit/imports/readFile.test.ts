import {toLocalDay} from '@foyer/core/dates';
import {ApiError} from '@foyer/server/http/errors';
import {parseRating} from '@foyer/server/imports/cells';
import {parseDateCells} from '@foyer/server/imports/dateCells';
import {readImportFile} from '@foyer/server/imports/readFile';
import {format} from 'date-fns/format';
import fc from 'fast-check';
import Papa from 'papaparse';

const CALENDAR = {timeZone: 'America/Los_Angeles', latestDay: '2030-01-01'};
const COLUMNS = ['imdbID', 'Title', 'Year', 'Rating', 'WatchedDate', 'Watchlist'];

const dateArbitrary = fc.date({
  min: new Date(1980, 0, 1),
  max: new Date(2026, 0, 1),
  noInvalidDate: true,
});
const recordArbitrary = fc.record({
  imdbID: fc.constantFrom('', 'tt0083866'),
  Title: fc.constantFrom(
    'Her',
    'I, Tonya',
    '"Crocodile" Dundee',
    'Steins;Gate',
    '1917',
    'Amélie',
    'None',
  ),
  Year: fc.integer({min: 1950, max: 2026}),
  Rating: fc.integer({min: 0, max: 10}).map(halfStars => halfStars / 2),
  WatchedDate: dateArbitrary.map(toLocalDay),
  Watchlist: fc.boolean(),
});
const layoutArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
  quotes: fc.boolean(),
  columns: fc.shuffledSubarray(COLUMNS, {minLength: COLUMNS.length}),
  preamble: fc.constantFrom('', '\uFEFF', 'My films, 2024\n\n', 'Title\n', 'sep=;\n'),
  hasUpperCaseHeader: fc.boolean(),
  decimalSeparator: fc.constantFrom('.', ','),
});

const parseDateCell = cell => parseDateCells([cell], CALENDAR.timeZone).get(cell);

function readRows(text: string) {
  const {rows} = readImportFile({name: 'import.csv', bytes: Buffer.from(text)}, {}, CALENDAR);
  return rows.map(({rowNumber, ...row}) => row);
}

function formatFile(records, {columns, preamble, hasUpperCaseHeader, decimalSeparator, ...config}) {
  const header = columns.map(column => (hasUpperCaseHeader ? column.toUpperCase() : column));
  const rows = records
    .map(record => ({...record, Rating: String(record.Rating).replace('.', decimalSeparator)}))
    .map(record => columns.map(column => record[column]));
  return preamble + Papa.unparse([header, ...rows], config);
}

test('a file reads the same in every layout', () => {
  fc.assert(
    fc.property(fc.array(recordArbitrary, {minLength: 1}), layoutArbitrary, (records, layout) => {
      const expected = readRows(Papa.unparse(records));
      expect(expected).toHaveLength(records.length);
      expect(readRows(formatFile(records, layout))).toEqual(expected);
    }),
  );
});

test('placeholders and decimal points from a data tool read like a clean row', () => {
  const header = 'Title,Year,Rating,WatchedDate,Watchlist,Season,Episode';
  expect(readRows(`${header}\nDark,2017.0,NaN,2021-04-02,0.0,1.0,2.0`)).toMatchObject([
    {year: 2017, rating: undefined, onWatchlist: false, episode: {season: 1, number: 2}},
  ]);
});

test('arbitrary cells yield rows or a client error, never a crash', () => {
  const rowArbitrary = fc.array(fc.oneof(fc.constant(''), fc.string()), {maxLength: 6});
  fc.assert(
    fc.property(fc.array(rowArbitrary), rows => {
      try {
        readRows(Papa.unparse([COLUMNS, ...rows.map(cells => ['tt0083866', ...cells])]));
      } catch (error) {
        expect(error).toBeInstanceOf(ApiError);
      }
    }),
  );
});

test.each([
  ['dayFirst', 'dd/MM/yyyy'],
  ['dayFirst', 'd.M.yy'],
  ['dayFirst', 'dd-MMM-yy'],
  ['dayFirst', 'do MMMM yyyy'],
  ['dayFirst', 'yyyyMMdd'],
  ['dayFirst', 'yyyy/M/d'],
  ['dayFirst', "yyyy-MM-dd'T'HH:mm:ss'+09:00'"],
  ['dayFirst', "yyyy-MM-dd'T00:00:00.000Z'"],
  ['monthFirst', 'M/d/yy h:mm a'],
  ['monthFirst', 'MM-dd-yyyy HH:mm:ss'],
  ['monthFirst', 'EEEE, MMMM d, yyyy'],
])('a %s date written as %s keeps its day', (order, pattern) => {
  fc.assert(
    fc.property(dateArbitrary, date => {
      expect(parseDateCell(format(date, pattern))[order]).toBe(toLocalDay(date));
    }),
  );
});

test.each(['2019', 'July 2019', '2019-07', 'yesterday', '31/02/2020', '2020-02-31T10:00:00Z'])(
  '%s is not a day',
  cell => {
    expect(parseDateCell(cell)).toEqual({});
  },
);

test.each([
  ['3,5', 3.5],
  ['3.50', 3.5],
  ['.5', 0.5],
  ['7/10', 3.5],
  ['★★★½', 3.5],
  ['0', undefined],
])('the rating %s reads as %s', (cell, expected) => {
  expect(parseRating(cell, '5')).toBe(expected);
});

import {cleanText} from '@foyer/server/sources/fields';
import {omdbSeasonSchema, omdbTitleSchema, parseOmdbTitle} from '@foyer/server/sources/omdb/parse';
import fc from 'fast-check';
import {toOmdbTitle} from '../../standIns/omdb';
import {ET} from '../../standIns/titles';

const parseTitle = (fields: object) =>
  parseOmdbTitle(omdbTitleSchema.parse({...toOmdbTitle(ET), ...fields}));

test.each([
  [{Runtime: '1 h 30 min'}, {runtimeMin: 90}],
  [{Runtime: '2 h'}, {runtimeMin: 120}],
  [{Runtime: '1,325 min'}, {runtimeMin: 1325}],
  [
    {Type: 'series', Year: '2011–2019'},
    {year: 2011, endYear: 2019, seriesStatus: 'ended'},
  ],
  [
    {Type: 'series', Year: '2016–'},
    {year: 2016, endYear: undefined},
  ],
  [{Released: '31 Feb 2001'}, {releaseDate: undefined}],
  [
    {Awards: 'Nominated for 1 BAFTA Award3 wins'},
    {awardsSummary: 'Nominated for 1 BAFTA Award. 3 wins'},
  ],
  [{Production: 'C&amp;Y, Acme, Inc.'}, {studios: [{name: 'C&Y'}, {name: 'Acme, Inc.'}]}],
  [{Writer: 'Ann Lee (based on the novel by)'}, {basedOnNovel: true}],
  [
    {Ratings: [{Source: 'Rotten Tomatoes', Value: '0%'}], imdbRating: 'N/A'},
    {scores: [{value: 0}]},
  ],
])('%j is read as %j', (fields, expected) => {
  expect(parseTitle(fields)).toMatchObject(expected);
});

test('a writer is credited once, without notes and with their suffix', () => {
  const {credits} = parseTitle({
    Writer: 'Ann Lee (story, "One (1)"), Bo Ray, Jr., Ann Lee (screenplay)',
  });

  expect(credits.filter(credit => credit.role === 'writer').map(credit => credit.name)).toEqual([
    'Ann Lee',
    'Bo Ray, Jr.',
  ]);
});

test("a series' writers are its creators", () => {
  expect(parseTitle({Type: 'series', Writer: 'Ann Lee'}).credits).toContainEqual({
    name: 'Ann Lee',
    role: 'creator',
  });
});

test.each([{Type: 'game'}, {Title: '#DUPE#'}])('%j is no title', fields => {
  expect(parseTitle(fields)).toBeUndefined();
});

test('an episode without a date or a score has neither', () => {
  const Episodes = [{Episode: '2', Title: 'Two', Released: 'N/A', imdbRating: 'N/A'}];

  expect(omdbSeasonSchema.parse({Response: 'True', Season: '3', Episodes})).toEqual([
    {season: 3, number: 2, name: 'Two'},
  ]);
});

test('every release date keeps its calendar day', () => {
  fc.assert(
    fc.property(
      fc.date({min: new Date('1900-01-01'), max: new Date('2099-12-31'), noInvalidDate: true}),
      date => {
        const Released = date.toUTCString().slice(5, 16);
        expect(parseTitle({Released}).releaseDate).toBe(date.toISOString().slice(0, 10));
      },
    ),
  );
});

test('no optional field yields a placeholder or NaN', () => {
  const fieldNames = fc.constantFrom(
    'Year',
    'Released',
    'Runtime',
    'Genre',
    'Actors',
    'Poster',
    'Ratings',
    'imdbRating',
    'imdbVotes',
    'totalSeasons',
  );
  fc.assert(
    fc.property(
      fc.dictionary(fieldNames, fc.oneof(fc.constant('N/A'), fc.string(), fc.jsonValue())),
      fields => {
        // JSON writes NaN as null.
        expect(JSON.stringify(parseTitle(fields))).not.toMatch(/"N\/A"|:null/);
      },
    ),
  );
});

test('text loses its markup and control characters', () => {
  expect(cleanText(' <i>One</i> &amp; two<br>three\0four, 1 < 2 ')).toBe(
    'One & two\nthree four, 1 < 2',
  );
});

import {AGE_RATINGS, COMMON_LANGUAGES, GENRES} from '@foyer/core/catalogue/vocabulary';
import {
  isAdultGenre,
  normalizeAgeRating,
  normalizeCountry,
  normalizeGenres,
  normalizeLanguage,
} from '@foyer/server/catalogue/merge/vocabulary';
import {listDefiningGenres} from '@foyer/server/catalogue/similar/genreGroup';
import fc from 'fast-check';

const termArbitrary = fc.oneof(fc.string({unit: 'grapheme'}), fc.stringMatching(/^[a-zA-Z]{2}$/));

test.each([
  ['science fiction film', ['Sci-Fi']],
  ['Science-Fiction', ['Sci-Fi']],
  ['Reality-TV', ['Reality']],
  ['Game-Show', ['Game Show']],
  ['romantic comedy', ['Comedy', 'Romance']],
  ['musical film', ['Musical']],
  ["children's film", ['Family']],
  ['family drama', ['Drama']],
  ['mockumentary', ['Comedy']],
  ['tech noir', ['Sci-Fi']],
  ['live-action film', []],
  ['film based on a novel', []],
  ['film based on a short story', []],
])('the genre "%s" is %j', (term, expectedGenres) => {
  expect(normalizeGenres([term])).toEqual(expectedGenres);
});

test.each([
  ['Adult', true],
  ['pornographic film', true],
  ['Hentai', true],
  ['adult animated television series', false],
  ['young adult fiction', false],
  ['erotic thriller', false],
])('whether the genre "%s" is pornographic is %s', (term, expected) => {
  expect(isAdultGenre(term)).toBe(expected);
});

test.each([
  ['en', 'English'],
  ['EN', 'English'],
  ['American English', 'English'],
  ['zh', 'Mandarin'],
  ['Standard Chinese', 'Mandarin'],
  ['cn', 'Cantonese'],
  ['bn', 'Bengali'],
  ['tl', 'Tagalog'],
  ['Klingon', 'Klingon'],
  ['None', undefined],
])('the language "%s" is %s', (term, expectedName) => {
  expect(normalizeLanguage(term)).toBe(expectedName);
});

test.each([
  ['us', 'United States'],
  ['USA', 'United States'],
  ['United States of America', 'United States'],
  ['gb', 'United Kingdom'],
  ['hk', 'Hong Kong'],
  ['cz', 'Czech Republic'],
  ['su', 'Soviet Union'],
  ['na', 'Namibia'],
  ['Bosnia & Herzegovina', 'Bosnia and Herzegovina'],
  ['The Democratic Republic of Congo', 'Democratic Republic of the Congo'],
  ['West Germany', 'West Germany'],
  ['N/A', undefined],
])('the country "%s" is %s', (term, expectedName) => {
  expect(normalizeCountry(term)).toBe(expectedName);
});

test.each([
  ['pg13', 'PG-13'],
  ['TV-Y7-FV', 'TV-Y7'],
  ['R - 17+ (violence & profanity)', 'R'],
  ['Not Rated', undefined],
  ['Approved', undefined],
  ['PG12', undefined],
])('the age rating "%s" is %s', (term, expectedRating) => {
  expect(normalizeAgeRating(term)).toBe(expectedRating);
});

test("the vocabulary's own words are unchanged", () => {
  expect(GENRES.flatMap(genre => normalizeGenres([genre]))).toEqual(GENRES);
  expect(AGE_RATINGS.map(normalizeAgeRating)).toEqual(AGE_RATINGS);
  expect(COMMON_LANGUAGES.map(normalizeLanguage)).toEqual(COMMON_LANGUAGES);
});

test('every genre can define a title', () => {
  expect(GENRES.flatMap(genre => listDefiningGenres([genre]))).toEqual(GENRES);
});

test.each([
  ['language', normalizeLanguage],
  ['country', normalizeCountry],
  ['age rating', normalizeAgeRating],
])('normalizing any %s twice equals normalizing it once', (_name, normalize) => {
  fc.assert(
    fc.property(termArbitrary, term => {
      expect(normalize(normalize(term) ?? '')).toBe(normalize(term));
    }),
    {numRuns: 1000},
  );
});

import {entityIdSchema, titleIdSchema} from '@foyer/core/catalogue/ids';
import {creditRoleSchema, scoreSourceSchema} from '@foyer/core/catalogue/titlePage';
import {AGE_RATINGS, GENRES} from '@foyer/core/catalogue/vocabulary';
import {shiftDay, toUtcDay} from '@foyer/core/dates';
import fc from 'fast-check';
import {buildSampleCatalogue} from '../../../dev/catalogue/sample/sampleCatalogue';

const TODAY = '2027-03-15';
const {titles, entities} = buildSampleCatalogue(TODAY);

function getReadings(titleId, today = TODAY) {
  return buildSampleCatalogue(today).titles.find(title => title.titleId === titleId).readings;
}

function assertForAnyDay(assertion) {
  const days = fc
    .date({min: new Date('2025-01-01'), max: new Date('2060-12-31'), noInvalidDate: true})
    .map(toUtcDay);
  fc.assert(fc.property(days, assertion), {
    numRuns: 20,
    examples: [['2028-02-29'], ['2027-12-31']],
  });
}

describe('sample ids', () => {
  test('title ids are valid and unique', () => {
    const ids = titles.map(title => titleIdSchema.parse(title.titleId));
    expect(new Set(ids).size).toBe(titles.length);
  });

  test('every credit and studio refers to a valid entity of the same name', () => {
    const namesById = new Map(entities.map(({id, name}) => [entityIdSchema.parse(id), name]));
    const references = titles.flatMap(({readings: {wikidata}}) => [
      ...wikidata.credits.map(credit => ({id: credit.personId, name: credit.name})),
      ...wikidata.studios,
    ]);
    expect(references.filter(({id, name}) => namesById.get(id) !== name)).toEqual([]);
  });
});

describe('sample content', () => {
  test('uses only known genres', () => {
    const genres = titles.flatMap(title => title.readings.wikidata.genres ?? []);
    expect(genres.filter(genre => !GENRES.includes(genre))).toEqual([]);
  });

  test('has a horror title of every age rating', () => {
    const horrorTitles = titles.filter(title => title.readings.wikidata.genres?.includes('Horror'));
    const ratings = horrorTitles.map(title => title.readings.omdb.ageRating);
    expect(new Set(ratings)).toEqual(new Set(AGE_RATINGS));
  });

  test('splits an actor entry into a person and a character', () => {
    expect(getReadings('tt0133093').wikidata.credits).toContainEqual({
      personId: 'Lkeanureeves',
      name: 'Keanu Reeves',
      role: 'actor',
      character: 'Neo',
    });
  });

  test('builds watch links from streaming ids', () => {
    expect(getReadings('tt0133093').wikidata.watchLinks).toContainEqual({
      serviceId: 'netflix',
      url: 'https://www.netflix.com/title/20557937',
    });
  });

  test('Saltlight has a credit in every film role', () => {
    const roles = getReadings('tt9900000001').wikidata.credits.map(credit => credit.role);
    expect(new Set(roles)).toEqual(new Set(creditRoleSchema.exclude(['creator']).options));
  });

  test('Saltlight has a score from every source', () => {
    const {omdb, simkl} = getReadings('tt9900000001');
    const sources = [...omdb.scores, ...simkl.scores].map(score => score.source);
    expect(sources).toEqual(scoreSourceSchema.options);
  });

  test('has a title with a 90-character name', () => {
    expect(getReadings('tt9900000014').wikidata.name).toHaveLength(90);
  });
});

describe('sample dates', () => {
  test('one film is released tomorrow', () => {
    assertForAnyDay(today => {
      expect(getReadings('tt9900000003', today).wikidata.releaseDate).toBe(shiftDay(today, 1));
    });
  });

  test('one film has its twentieth anniversary today', () => {
    assertForAnyDay(today => {
      const {releaseDate, year} = getReadings('tt9900000006', today).wikidata;
      expect(releaseDate.replace(String(year), String(year + 20))).toBe(today);
    });
  });

  test('only the future episodes of the airing series have no score', () => {
    assertForAnyDay(today => {
      const {episodes} = getReadings('tt9900000004', today).simkl;
      const airDates = episodes.filter(episode => !episode.score).map(episode => episode.airDate);
      expect(airDates).toEqual([2, 9, 16].map(dayCount => shiftDay(today, dayCount)));
    });
  });
});

import {itemSchema} from '@foyer/server/sources/wikidata/item';
import {findEarliestDate} from '@foyer/server/sources/wikidata/parseDates';
import {parseWikidataTitle} from '@foyer/server/sources/wikidata/parseTitle';
import fc from 'fast-check';
import {toEntity} from '../../standIns/wikidata';
import {createItem, type Statement, toTime} from '../../standIns/wikidataItems';

const LABELS = new Map(
  Object.entries({
    Q1: 'France',
    Q2: 'Cannes Film Festival',
    Q3: 'Saga',
    Q4: 'list of films',
    Q5: 'Book',
  }).map(([id, name]) => [id, {canonicalId: id, name, isNovel: name === 'Book'}]),
).set('Q6', {canonicalId: 'Q7', name: 'Merged Person', isNovel: false});

function parseFilm(...statements: Statement[]) {
  const item = createItem('Q100', 'Film', [{property: 'P31', value: 'Q11424'}, ...statements]);
  return parseWikidataTitle(itemSchema.parse(toEntity(item)), LABELS);
}

function createRelease(date: string, placeId?: string): Statement {
  return {
    property: 'P577',
    value: toTime(date),
    qualifiers: placeId ? [{property: 'P291', value: placeId}] : [],
  };
}

describe('the release date', () => {
  test.each([
    ['+2028-01-01T00:00:00Z', 9, '2028'],
    ['+2028-03-00T00:00:00Z', 10, '2028-03'],
    ['+2020-01-01T00:00:00Z', 8, undefined],
    ['+2028-02-31T00:00:00Z', 11, undefined],
  ])('of %s at precision %i is %s', (time, precision, expectedDate) => {
    expect(parseFilm({property: 'P577', value: {time, precision}}).releaseDate).toBe(expectedDate);
  });

  test('is not a festival premiere, which sets only the year', () => {
    expect(
      parseFilm(createRelease('2018-05-10', 'Q2'), createRelease('2019-02-01', 'Q1')),
    ).toMatchObject({year: 2018, releaseDate: '2019-02-01'});
  });

  test('stays unknown when its statements are deprecated or have no value', () => {
    expect(
      parseFilm({...createRelease('2020-04-02'), rank: 'deprecated'}, {property: 'P577'}),
    ).toMatchObject({year: undefined, releaseDate: undefined});
  });

  test('is the earliest day, whichever of the years and months are also given', () => {
    const day = fc.stringMatching(/^19[89]\d-0[1-9]-1\d$/);
    fc.assert(
      fc.property(fc.array(day, {minLength: 1}), days => {
        const dates = days.flatMap(date => [date.slice(0, 4), date.slice(0, 7), date]);
        expect(findEarliestDate(dates)).toBe(days.toSorted()[0]);
      }),
    );
  });
});

test('the preferred duration wins, in minutes', () => {
  const createDuration = (amount: string, unitId: string) => ({
    amount,
    unit: `http://www.wikidata.org/entity/${unitId}`,
  });

  const film = parseFilm(
    {property: 'P2047', value: createDuration('+200', 'Q7727')},
    {property: 'P2047', value: createDuration('+1.5', 'Q25235'), rank: 'preferred'},
  );

  expect(film.runtimeMin).toBe(90);
});

test('only a YouTube id with the role of trailer is a trailer', () => {
  const film = parseFilm(
    {property: 'P1651', value: 'whole'},
    {property: 'P1651', value: 'short', qualifiers: [{property: 'P3831', value: 'Q622550'}]},
  );

  expect(film.trailers).toEqual([{url: 'https://www.youtube.com/watch?v=short', type: 'trailer'}]);
});

test('a list of films is no franchise', () => {
  const film = parseFilm(
    {property: 'P179', value: 'Q4', qualifiers: [{property: 'P1545', value: '14'}]},
    {property: 'P179', value: 'Q3', qualifiers: [{property: 'P1545', value: '2'}]},
  );

  expect(film.franchise).toEqual({id: 'Q3', name: 'Saga', order: 2});
});

test('a credit follows a merged item to its new id', () => {
  expect(parseFilm({property: 'P725', value: 'Q6'}).credits).toEqual([
    {personId: 'Q7', name: 'Merged Person', role: 'actor'},
  ]);
});

test.each([
  ['P144', 'Q5', {basedOnNovel: true, sourceWorks: ['Book']}],
  ['P840', 'Q1', {settings: ['France']}],
  ['P1411', 'Q2', {nominations: ['Cannes Film Festival']}],
  ['P136', 'Q185529', {isAdult: true}],
])('%s = %s is read as %j', (property, value, expected) => {
  expect(parseFilm({property, value})).toMatchObject(expected);
});

import {mergeReadings} from '@foyer/server/catalogue/merge/mergeReadings';
import {mapValues, uniq} from 'es-toolkit';
import fc from 'fast-check';

const IMDB = 'Internet Movie Database';

function mergeFields(fieldsByProvider, kind = 'movie') {
  return mergeReadings(mapValues(fieldsByProvider, fields => ({kind, name: 'Title', ...fields})));
}

const createActor = (name, personId?, character?) => ({name, personId, character, role: 'actor'});

describe('credits', () => {
  const mergeCredits = (omdbCredits, wikidataCredits) =>
    mergeFields({omdb: {credits: omdbCredits}, wikidata: {credits: wikidataCredits}}).credits;

  test("OMDb's names order Wikidata's cast", () => {
    const cast = [createActor('Hugo Weaving', 'Q1'), createActor('Keanu Reeves', 'Q2', 'Neo')];
    expect(mergeCredits([createActor('Keanu Reeves')], cast)).toEqual(cast.toReversed());
  });

  test.each([
    ['Kang-ho Song', 'Song Kang-ho'],
    ['Penelope Cruz', 'Penélope Cruz'],
    ['Samuel Jackson', 'Samuel L. Jackson'],
    ['J.K. Simmons', 'J. K. Simmons'],
    ["Lupita Nyong'o", 'Lupita Nyong’o'],
  ])('"%s" is matched to "%s"', (omdbName, wikidataName) => {
    const cast = [createActor(wikidataName, 'Q1')];
    expect(mergeCredits([createActor(omdbName)], cast)).toEqual(cast);
  });

  test.each([
    ['Casey Affleck', 'Ben Affleck'],
    ['Robert Downey Jr.', 'Robert Downey Sr.'],
    ['Michael B. Jordan', 'Michael J. Jordan'],
  ])('"%s" is not matched to "%s"', (omdbName, wikidataName) => {
    const credits = mergeCredits([createActor(omdbName)], [createActor(wikidataName, 'Q1')]);
    expect(credits.map(credit => credit.personId)).toEqual([undefined, 'Q1']);
  });

  test('an actor is linked through their other role on the title', () => {
    const director = {personId: 'Q1', name: 'Clint Eastwood', role: 'director'};
    expect(mergeCredits([createActor('Clint Eastwood')], [director])).toEqual([
      director,
      createActor('Clint Eastwood', 'Q1'),
    ]);
  });

  test("an actor's characters are joined in one credit", () => {
    const cast = [createActor('Tom Hardy', 'Q1', 'Ron'), createActor('Tom Hardy', 'Q1', 'Reggie')];
    expect(mergeCredits([], cast)).toEqual([createActor('Tom Hardy', 'Q1', 'Ron / Reggie')]);
  });

  test("Simkl's network is not repeated beside Wikidata's", () => {
    const network = {name: 'HBO', role: 'network'};
    const {studios} = mergeFields({
      simkl: {studios: [network]},
      wikidata: {studios: [{...network, id: 'Q1'}]},
    });
    expect(studios).toEqual([{...network, id: 'Q1'}]);
  });
});

test.each([
  [
    'is the first release, not the US one',
    {wikidata: '2001-04-25', omdb: '2002-02-08'},
    '2001-04-25',
  ],
  ["gains another provider's precision", {wikidata: '2001', omdb: '2001-06-25'}, '2001-06-25'],
  [
    'keeps its precision when the exact date is a later release',
    {wikidata: '2001-04', omdb: '2001-11-02'},
    '2001-04',
  ],
  ['is not a re-release', {simkl: '2021-05-01', wikidata: '2001-04-25'}, '2001-04-25'],
  ['is unknown when OMDb has only a re-release', {omdb: '2021-05-01'}, undefined],
])('the release date %s', (_name, dates, expectedDate) => {
  const readings = mapValues(dates, releaseDate => ({year: 2001, releaseDate}));
  expect(mergeFields(readings).releaseDate).toBe(expectedDate);
});

describe('a series', () => {
  const createEpisodes = runtimes =>
    runtimes.map((runtimeMin, index) => ({season: 1, number: index + 1, runtimeMin}));

  test.each([
    ['unknown from a whole run alone', {omdb: {runtimeMin: 594}}, undefined],
    [
      'a whole run over its episode count',
      {omdb: {runtimeMin: 594}, wikidata: {episodeCount: 10}},
      59.4,
    ],
    [
      "another provider's episode length",
      {omdb: {runtimeMin: 594}, wikidata: {runtimeMin: 60}},
      60,
    ],
    [
      "its episodes' median",
      {simkl: {runtimeMin: 60, episodes: createEpisodes([157, 173, 138])}},
      157,
    ],
  ])('has a runtime that is %s', (_name, readings, expectedRuntime) => {
    expect(mergeFields(readings, 'series').runtimeMin).toBe(expectedRuntime);
  });

  test("has Simkl's episodes with OMDb's scores", () => {
    const pilot = {season: 1, number: 1, name: 'Pilot'};
    const omdbEpisodes = [
      {...pilot, name: 'Episode #1.1', score: 9},
      {season: 1, number: 0},
    ];
    const {episodes} = mergeFields(
      {simkl: {episodes: [pilot]}, omdb: {episodes: omdbEpisodes}},
      'series',
    );
    expect(episodes).toEqual([{...pilot, score: 9}]);
  });
});

test("the score is IMDb's, else Simkl's", () => {
  const simkl = {scores: [{source: 'Simkl', value: 8, votes: 50}]};
  const omdb = {scores: [{source: IMDB, value: 7, votes: 900}]};
  expect(mergeFields({simkl, omdb})).toMatchObject({score: 7, popularity: 900});
  expect(mergeFields({simkl})).toMatchObject({score: 8, popularity: 50});
});

test("an unusable age rating gives way to the next provider's", () => {
  expect(mergeFields({omdb: {ageRating: 'Not Rated'}, simkl: {ageRating: 'pg'}}).ageRating).toBe(
    'PG',
  );
});

test('trailers come before teasers and clips, whichever provider has them', () => {
  const [clip, teaser, trailer] = ['clip', 'teaser', 'trailer'].map(type => ({type, url: type}));
  const {trailers} = mergeFields({
    simkl: {trailers: [clip, teaser]},
    wikidata: {trailers: [trailer, teaser]},
  });
  expect(trailers).toEqual([trailer, teaser, clip]);
});

test('a lone full plot lends its opening sentences to the short plot', () => {
  const opening = `${'Years pass and pass. '.repeat(4)}One day a letter reaches Dr. Jones at his college.`;
  const fullPlot = `${opening} He leaves at once.`;
  expect(mergeFields({omdb: {fullPlot}})).toMatchObject({plot: opening, fullPlot});
});

describe('for any readings', () => {
  const creditArbitrary = fc.record(
    {
      personId: fc.constantFrom('Q1', 'Q2', 'Q3'),
      name: fc.constantFrom('Ann Lee', 'Lee Ann', 'Ann B. Lee', 'Bo Kim', '?'),
      role: fc.constantFrom('actor', 'director'),
    },
    {requiredKeys: ['name', 'role']},
  );
  const readingArbitrary = fc.record(
    {
      kind: fc.constantFrom('movie', 'series'),
      name: fc.string({minLength: 1}),
      year: fc.integer({min: 1998, max: 2003}),
      releaseDate: fc.constantFrom('1999', '1999-03', '1999-03-31', '2000-01-01', '2020-05-05'),
      runtimeMin: fc.integer({min: 1, max: 900}),
      genres: fc.subarray(['Drama', 'horror film', 'Science-Fiction', 'Indie']),
      credits: fc.array(creditArbitrary),
    },
    {requiredKeys: ['kind', 'name']},
  );
  const readingsArbitrary = fc.record(
    {wikidata: readingArbitrary, simkl: readingArbitrary, omdb: readingArbitrary},
    {requiredKeys: ['wikidata']},
  );
  const assertProperty = check =>
    fc.assert(
      fc.property(readingsArbitrary, readings => check(mergeReadings(readings), readings)),
      {numRuns: 300},
    );

  test("each of Wikidata's people appears exactly once per role", () =>
    assertProperty((merged, {wikidata}) => {
      const listKeys = (credits = []) =>
        credits.filter(credit => credit.personId).map(credit => credit.personId + credit.role);
      const keys = listKeys(merged.credits);
      expect(keys).toEqual(uniq(keys));
      expect(keys).toEqual(expect.arrayContaining(listKeys(wikidata.credits)));
    }));

  test('no release date is invented', () =>
    assertProperty((merged, readings) => {
      expect([undefined, ...Object.values(readings).map(reading => reading.releaseDate)]).toContain(
        merged.releaseDate,
      );
    }));

  test("a series without episodes never has a whole run's length", () =>
    assertProperty(merged => {
      fc.pre(merged.kind === 'series');
      expect(merged.runtimeMin ?? 0).toBeLessThanOrEqual(120);
    }));

  test('the order of arrival does not matter', () =>
    assertProperty((merged, readings) => {
      expect(mergeReadings(Object.fromEntries(Object.entries(readings).reverse()))).toEqual(merged);
    }));
});

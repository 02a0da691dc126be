import {parseSimklEpisodes, simklEpisodesSchema} from '@foyer/server/sources/simkl/parseEpisodes';
import {parseSimklTitle, simklTitleSchema} from '@foyer/server/sources/simkl/parseTitle';
import fc from 'fast-check';

const parseTitle = (fields: object) =>
  parseSimklTitle(
    simklTitleSchema.parse({title: 'Name', type: 'movie', ids: {simkl: 1}, ...fields}),
  );
const parseEpisode = (fields: object) =>
  parseSimklEpisodes(simklEpisodesSchema.parse([{type: 'episode', episode: 26, ...fields}]), 1)[0];

test('the release date is the first release that is no premiere', () => {
  const release_dates = [
    {
      results: [
        {type: 1, release_date: '2019-05-21'},
        {type: 3, release_date: '2019-06-05'},
      ],
    },
    {results: [{type: 3, release_date: '2019-05-30'}]},
  ];

  expect(parseTitle({released: '2019-05-21', release_dates}).releaseDate).toBe('2019-05-30');
});

test.each([
  ['America/New_York', '2011-04-17'],
  ['Asia/Tokyo', '2011-04-18'],
  ['Nowhere', undefined],
])('a first broadcast in %s is dated %s', (timezone, expectedDate) => {
  expect(
    parseTitle({type: 'show', first_aired: '2011-04-18T01:00:00Z', airs: {timezone}}).releaseDate,
  ).toBe(expectedDate);
});

test('an anime film is a movie under its English name', () => {
  expect(parseTitle({type: 'anime', anime_type: 'movie', en_title: 'English'})).toMatchObject({
    kind: 'movie',
    name: 'English',
    otherNames: ['Name'],
  });
});

test("a video's type outranks its name", () => {
  const trailers = [
    {youtube: 'a', name: 'Making the trailer', type: 'behind_the_scenes'},
    {youtube: 'b', name: 'Teaser trailer'},
  ];

  expect(parseTitle({trailers}).trailers).toMatchObject([{type: 'clip'}, {type: 'teaser'}]);
});

test('a service id becomes a watch link', () => {
  expect(parseTitle({ids: {simkl: 1, netflix: 80057281}}).watchLinks).toEqual([
    {serviceId: 'netflix', url: 'https://www.netflix.com/title/80057281'},
  ]);
});

test.each([
  [{}, {season: 1, number: 26}],
  [{tvdb: {season: 2, episode: 1}}, {season: 2, number: 1}],
  [{type: 'special'}, {season: 0, number: 26}],
  [{type: 'special', episode: null}, undefined],
])('anime episode 26 with %j is numbered %j', (fields, expected) => {
  expect(parseEpisode(fields)).toEqual(expected);
});

test("an air date is the network's day at every hour and offset", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^([01]\d|2[0-3]):30:00[+-](0\d|1[0-2]):00$/), time => {
      expect(parseEpisode({date: `2011-04-17T${time}`}).airDate).toBe('2011-04-17');
    }),
  );
});

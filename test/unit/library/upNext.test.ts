import {buildLibraryTitle} from '@foyer/core/library/libraryTitle';
import {mergeChange} from '@foyer/core/library/merge';
import {listUpNext, listWatchableEpisodes} from '@foyer/core/library/upNext';
import {createCard} from '../../support/libraryDevice';

const TODAY = '2026-01-15';
const card = createCard('tt0944947', {kind: 'series'});

const createEpisode = (season, number, airDate = '2020-01-01') => ({
  season,
  number,
  name: null,
  airDate,
});
const FIRST_SEASON = Array.from({length: 10}, (_, index) => createEpisode(1, index + 1));

function findUpNext(schedule, watchedEpisodes, following = true) {
  const records = [
    {type: 'track', fields: {following}},
    ...watchedEpisodes.map(episode => ({...episode, type: 'episode', fields: {watched: true}})),
  ].map(edit => mergeChange(undefined, {...edit, titleId: card.id, at: 1}));
  return listUpNext([buildLibraryTitle(card, records, schedule)], TODAY)[0];
}

test('an unwatched special is not up next', () => {
  expect(
    findUpNext([createEpisode(0, 1), ...FIRST_SEASON], FIRST_SEASON.slice(0, 3)),
  ).toMatchObject({
    episode: {season: 1, number: 4},
    progress: {percent: 30},
  });
});

test('a skipped episode comes before later ones', () => {
  expect(findUpNext(FIRST_SEASON, [FIRST_SEASON[0], FIRST_SEASON[2]]).episode.number).toBe(2);
});

test('progress counts only the aired episodes of the next episode’s season', () => {
  const secondSeason = [
    createEpisode(2, 1),
    createEpisode(2, 2, TODAY),
    createEpisode(2, 3, '2026-01-16'),
  ];
  const {progress} = findUpNext(
    [...FIRST_SEASON, ...secondSeason],
    [...FIRST_SEASON, secondSeason[0]],
  );
  expect(progress).toEqual({watchedCount: 1, episodeCount: 2, percent: 50});
});

test.each([
  ['airs tomorrow', '2026-01-16'],
  ['has no air date', null],
])('an episode that %s is not up next', (_name, airDate) => {
  expect(findUpNext([createEpisode(1, 1, airDate)], [])).toBeUndefined();
});

test('a series that is not followed has nothing up next', () => {
  expect(findUpNext(FIRST_SEASON, [], false)).toBeUndefined();
});

test('marking a season covers only its aired episodes', () => {
  const season = [
    createEpisode(1, 1, TODAY),
    createEpisode(1, 2, '2026-01-22'),
    createEpisode(1, 3, null),
  ];
  expect(listWatchableEpisodes(season, TODAY)).toEqual([season[0]]);
});

test('a season without any air dates can be marked whole', () => {
  const season = [createEpisode(1, 1, null), createEpisode(1, 2, null)];
  expect(listWatchableEpisodes(season, TODAY)).toEqual(season);
});

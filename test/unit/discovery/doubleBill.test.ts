import {rankSecondFeatures} from '@foyer/core/discovery/doubleBill';

const REASON = {type: 'genres', name: 'Drama'};

function createCard(id, fields = {}) {
  return {id, year: 2000, releaseDate: null, ageRating: 'PG', ...fields};
}

function rankIds({similar = [], franchiseParts = [], ...viewer}) {
  const first = {
    id: 'first',
    franchiseName: 'Saga',
    franchiseParts,
    similar: similar.map(title => ({title, reason: REASON})),
  };
  const defaults = {today: '2026-01-15', familyMode: false, hasWatched: () => false};
  return rankSecondFeatures(first, {...defaults, ...viewer}).map(({title}) => title.id);
}

test('the sequel comes first, once', () => {
  const franchiseParts = ['prequel', 'first', 'sequel', 'finale'].map(id => createCard(id));
  expect(rankIds({franchiseParts, similar: [createCard('other'), createCard('sequel')]})).toEqual([
    'sequel',
    'other',
  ]);
});

test('an unreleased title is not suggested', () => {
  expect(rankIds({similar: [createCard('unreleased', {releaseDate: '2026-01-16'})]})).toEqual([]);
});

test('Family mode removes other ratings', () => {
  const similar = [createCard('adult', {ageRating: 'R'}), createCard('family')];
  expect(rankIds({similar, familyMode: true})).toEqual(['family']);
});

test('watched titles come last', () => {
  const similar = [createCard('watched'), createCard('new')];
  expect(rankIds({similar, hasWatched: id => id === 'watched'})).toEqual(['new', 'watched']);
});

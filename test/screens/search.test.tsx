import {fireEvent, screen} from '@testing-library/react-native';
import {clearRecentSearches, recordSearch, useRecentSearches} from '../../src/store/recentSearches';
import {renderApp} from './support/renderApp';

const getRecentTexts = () => useRecentSearches.getState().searches.map(search => search.text);

beforeEach(clearRecentSearches);

test('only the twenty latest searches are kept', () => {
  const texts = Array.from({length: 21}, (_, index) => `search ${index}`);
  texts.forEach(text => recordSearch(text, 'name'));
  expect(getRecentTexts()).toEqual(texts.slice(1).reverse());
});

test('a repeated search moves to the top', () => {
  ['amelie', 'heat', 'Amélie'].forEach(text => recordSearch(text, 'name'));
  expect(getRecentTexts()).toEqual(['Amélie', 'heat']);
});

test('Family mode applies to recent results while offline', async () => {
  const createCard = (name, ageRating) => ({id: name, name, ageRating, year: 1990, score: null});
  recordSearch('night', 'name', [createCard('Gentle', 'G'), createCard('Grisly', 'R')]);
  renderApp('search');

  fireEvent.press(await screen.findByRole('button', {name: 'Filters'}));
  fireEvent(screen.getByLabelText('Family mode'), 'valueChange', true);
  fireEvent.press(screen.getByRole('button', {name: 'Apply filters'}));

  expect(await screen.findByLabelText('Gentle (1990)')).toBeTruthy();
  expect(screen.queryByLabelText('Grisly (1990)')).toBeNull();
});

import {personPageSchema} from '@foyer/core/catalogue/filmography';
import {titlePageSchema} from '@foyer/core/catalogue/titlePage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, RefreshControl} from 'react-native';
import {createCard} from '../support/libraryDevice';
import {renderApp} from './support/renderApp';

const EMPTY_SUMMARY = {
  titleCount: 0,
  seenCount: null,
  ...createEmptyArrays(personPageSchema.shape.summary.unwrap()),
};
const EMPTY_TITLE_PAGE = {...createCard('tt0000002'), ...createEmptyArrays(titlePageSchema)};

/** Returns an empty array for each array field of the object schema `schema`. */
function createEmptyArrays(schema) {
  const fieldNames = Object.keys(schema.shape).filter(name => schema.shape[name].type === 'array');
  return Object.fromEntries(fieldNames.map(name => [name, []]));
}

/** Renders `path` against a server whose only title is named by `getName`. */
function renderWithTitle(path, getName) {
  renderApp(path, ({url, params}) => {
    const title = createCard('tt0000001', {name: getName(params)});
    return {
      '/home': {pick: path ? null : {...title, plot: ''}, rows: []},
      '/browse': {year: 2000, titles: [title], nextCursor: null},
      '/coming-soon': {releases: [{date: '2099', title}], nextCursor: null},
      '/people/Q1': {
        kind: 'person',
        id: 'Q1',
        name: 'Person',
        portraitUrl: null,
        credits: [{...title, titleId: title.id, roles: ['actor']}],
        summary: EMPTY_SUMMARY,
      },
      '/titles/tt0000002': {
        ...EMPTY_TITLE_PAGE,
        similar: [{title, reason: {type: 'genres', name: 'Drama'}}],
      },
    }[url];
  });
}

afterEach(() => jest.useRealTimers());

test.each(['', 'browse', 'coming-soon', 'person/Q1', 'title/tt0000002'])(
  'pulling down refreshes foyer://%s',
  async path => {
    let name = 'Before';
    renderWithTitle(path, () => name);
    await screen.findByRole('button', {name: /^Before/});
    name = 'After';
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
    expect(await screen.findByRole('button', {name: /^After/})).toBeOnTheScreen();
  },
);

test('a pull to refresh that fails says so', async () => {
  renderApp('facts/award');
  await screen.findByText('You’re offline');
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Foyer can’t be reached'),
    ),
  );
});

test("Home requests the new day's pick at the device's midnight", async () => {
  jest.useFakeTimers({now: new Date(2026, 0, 15, 23, 59)});
  renderWithTitle('', params => `Pick of ${params?.today}`);
  await screen.findByText('Pick of 2026-01-15');
  await act(() => jest.advanceTimersByTimeAsync(80_000));
  expect(await screen.findByText('Pick of 2026-01-16')).toBeOnTheScreen();
});

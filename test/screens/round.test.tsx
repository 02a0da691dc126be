import {fireEvent, screen} from '@testing-library/react-native';
import {useRoundTokens} from '../../src/store/roundTokens';
import {useSession} from '../../src/store/session';
import {renderApp} from './support/renderApp';

const createTitle = (id, name) => ({
  id,
  name,
  kind: 'movie',
  year: 2000,
  genres: [],
  score: null,
  posterUrl: null,
  plot: '',
});

const ROUND = {
  code: 'ABC234',
  status: 'open',
  expiresAt: '2099-01-01T00:00:00.000Z',
  hostId: 'host',
  participantId: 'host',
  participants: [{id: 'host', displayName: null, joinOrder: 1, voteCount: 0}],
  stack: ['tt0000001', 'tt0000002'],
  nextTitles: [createTitle('tt0000001', 'First'), createTitle('tt0000002', 'Second')],
  winner: null,
};

test('the next title appears before the server confirms a vote', async () => {
  const repliesByUrl = {
    '/rounds/ABC234/participants': {token: 'token', round: ROUND},
    '/rounds/ABC234': ROUND,
  };
  const pendingReply = new Promise(() => {});
  renderApp('round/ABC234', ({url}) => repliesByUrl[url] ?? pendingReply);
  fireEvent.press(await screen.findByRole('button', {name: 'Join round'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Yes'}));
  expect(await screen.findByRole('heading', {name: 'Second'})).toBeOnTheScreen();
});

test.each([
  ['kept when a guest signs in', null, {id: 'member'}, 1],
  ['discarded at sign-out', {id: 'member'}, null, 0],
])('round tokens are %s', (_, previousAccount, account, expectedCount) => {
  useSession.setState({account: previousAccount});
  useRoundTokens.setState({
    tokens: [{code: ROUND.code, token: 'token', expiresAt: ROUND.expiresAt}],
  });
  useSession.setState({account});
  expect(useRoundTokens.getState().tokens).toHaveLength(expectedCount);
});

import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {runAsMember} from '../../src/services/memberActions';
import {useSession} from '../../src/store/session';
import {renderApp} from './support/renderApp';

const ACCOUNT = {
  id: 'member',
  displayName: 'Member',
  email: 'member@example.com',
  prefGenres: [],
  prefLanguages: [],
  familyMode: true,
  notificationsEnabled: true,
  entitlement: 'trial',
  trialDaysLeft: 1,
  paidUntil: null,
};
const ACTIVE_ACCOUNT = {...ACCOUNT, entitlement: 'active', paidUntil: '2030-06-15T12:00:00'};
const NO_SUBSCRIPTION = {status: 'trial', trialEndsAt: null, receipt: null};

afterEach(() => useSession.setState({token: null, account: null}));

function createBilling(overrides = {}) {
  return {
    getPlans: async () => [{id: 'monthly', period: 'month', price: '$2.99'}],
    purchase: jest.fn(async () => NO_SUBSCRIPTION),
    restore: async () => NO_SUBSCRIPTION,
    ...overrides,
  };
}

function renderProfile({account = ACCOUNT, billing = undefined} = {}) {
  const tokenStore = {readToken: async () => 'token', clearToken: jest.fn()};
  const replies = {'/me': account, '/purchases': ACTIVE_ACCOUNT, '/auth/session': {}};
  // Other requests stay pending, because a failure would put the app offline.
  return renderApp('profile', ({url}) => replies[url] ?? new Promise(() => {}), {
    tokenStore,
    billing,
  });
}

async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', {name})).at(-1));
}

describe('the paywall', () => {
  test('says that purchases are not available without a Billing', async () => {
    renderProfile();
    await pressButton(/1 day left/);
    expect(await screen.findByText('Purchases are not available')).toBeOnTheScreen();
  });

  test('stays open without an error after a cancelled purchase', async () => {
    const billing = createBilling();
    renderProfile({billing});
    await pressButton(/1 day left/);
    await pressButton('Subscribe');
    await waitFor(() => expect(billing.purchase).toHaveBeenCalledWith('monthly'));
    await screen.findByRole('button', {name: 'Subscribe', disabled: false});
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('says so when there is nothing to restore', async () => {
    renderProfile({billing: createBilling()});
    await pressButton(/1 day left/);
    await pressButton('Restore purchases');
    expect(await screen.findByRole('alert')).toHaveTextContent(/no subscription to restore/);
  });
});

test("the store's renewal reaches a lapsed account without a tap", async () => {
  const billing = createBilling({
    entitlement: async () => ({status: 'active', receipt: 'renewal'}),
  });
  renderProfile({account: {...ACCOUNT, entitlement: 'lapsed'}, billing});
  expect(await screen.findByText('Subscribed until 15 June 2030')).toBeOnTheScreen();
});

describe('sign-out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await pressButton('Sign out');
    await waitFor(() => expect(screen.queryByText('Sign out')).toBeNull());
  }

  test('clears the token store', async () => {
    const {tokenStore} = renderProfile();
    await signOut();
    expect(tokenStore.clearToken).toHaveBeenCalled();
  });

  test('leaves Family mode on', async () => {
    renderProfile();
    await signOut();
    expect(screen.getByRole('switch', {name: 'Family mode'})).toBeChecked();
  });
});

describe("a guest's member action", () => {
  async function startActionAsGuest() {
    const replies = {'/auth/code': {}, '/auth/session': {token: 'token', account: ACCOUNT}};
    renderApp('profile', ({url}) => replies[url] ?? new Promise(() => {}));
    await screen.findByText('Preferences');
    const action = jest.fn();
    act(() => runAsMember(action));
    return action;
  }

  async function completeSignIn() {
    fireEvent.changeText(await screen.findByLabelText('E-mail address'), ACCOUNT.email);
    await pressButton('Send code');
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');
    await pressButton('Continue');
    await screen.findByRole('button', {name: 'Edit name'});
  }

  test('runs once after sign-in', async () => {
    const action = await startActionAsGuest();
    await completeSignIn();
    expect(action).toHaveBeenCalledTimes(1);
  });

  test('is dropped when sign-in is dismissed', async () => {
    const action = await startActionAsGuest();
    await pressButton('Back');
    await pressButton('Sign in');
    await completeSignIn();
    expect(action).not.toHaveBeenCalled();
  });
});

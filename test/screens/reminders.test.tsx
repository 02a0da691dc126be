import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {queryClient} from '../../src/services/queryClient';
import {endSession} from '../../src/services/session';
import {deviceScheduleStore} from '../../src/store/deviceSchedule';
import {createCard} from '../support/libraryDevice';
import {renderApp} from './support/renderApp';

const TITLE = createCard('tt0000001', {name: 'Spring Tide', year: 2099, releaseDate: '2099-03-14'});
const REMINDER = {titleId: TITLE.id, releaseDate: TITLE.releaseDate};

let server;
let notifications;
let notifier;

beforeEach(() => {
  server = {notificationsEnabled: true, reminders: [REMINDER], reportedSchedule: undefined};
  notifications = new Map();
  notifier = {
    requestPermission: async () => true,
    schedule: async (titleId, releaseDate) => notifications.set(titleId, releaseDate),
    cancel: async titleId => notifications.delete(titleId),
  };
  return deviceScheduleStore.setState({schedule: {}});
});

function respond({method, url, data}) {
  switch (`${method} ${url}`) {
    case 'get /me':
      return {
        id: 'member',
        entitlement: 'trial',
        prefGenres: [],
        prefLanguages: [],
        familyMode: false,
        timeZone: 'Europe/Paris',
        notificationsEnabled: server.notificationsEnabled,
      };
    case 'get /coming-soon':
      return {releases: [{date: TITLE.releaseDate, title: TITLE}], nextCursor: null};
    case 'get /reminders':
      return server.isListDelayed ? new Promise(() => {}) : {reminders: server.reminders};
    case 'post /reminders':
      server.reminders = [REMINDER];
      return null;
    case `delete /reminders/${TITLE.id}`:
      server.reminders = [];
      return null;
    case 'put /reminders/device-schedule':
      server.reportedSchedule = JSON.parse(data);
      return null;
    default:
      return new Promise(() => {});
  }
}

function renderAsMember() {
  const tokenStore = {readToken: async () => 'token', writeToken: jest.fn(), clearToken: jest.fn()};
  return renderApp('coming-soon', respond, {notifier, tokenStore});
}

async function renderWithScheduledReminder() {
  renderAsMember();
  await waitFor(() => expect(notifications.get(TITLE.id)).toBe(TITLE.releaseDate));
}

async function pressBell() {
  fireEvent.press(await screen.findByRole('switch', {name: 'Remind me of Spring Tide'}));
}

function refetchQueries() {
  return act(() => queryClient.invalidateQueries());
}

test("the account's reminders are scheduled at launch and reported to the server", async () => {
  await renderWithScheduledReminder();
  await waitFor(() => expect(server.reportedSchedule).toEqual({[TITLE.id]: TITLE.releaseDate}));
});

test('a moved release date reschedules the notification', async () => {
  await renderWithScheduledReminder();
  server.reminders = [{...REMINDER, releaseDate: '2099-06-01'}];
  await refetchQueries();
  await waitFor(() => expect(notifications.get(TITLE.id)).toBe('2099-06-01'));
});

test.each([
  ['the bell is pressed again', pressBell],
  ['the member signs out', () => act(endSession)],
  [
    'the release date is withdrawn',
    () => {
      server.reminders = [{...REMINDER, releaseDate: null}];
      return refetchQueries();
    },
  ],
  [
    'notifications are turned off',
    () => {
      server.notificationsEnabled = false;
      return refetchQueries();
    },
  ],
])('the notification is cancelled when %s', async (_event, causeEvent) => {
  await renderWithScheduledReminder();
  await causeEvent();
  await waitFor(() => expect(notifications.size).toBe(0));
});

describe('a pending reminder whose time has passed', () => {
  const PAST_SCHEDULE = {[TITLE.id]: '2020-01-01'};
  beforeEach(() => {
    server.reminders = [{...REMINDER, releaseDate: '2020-01-01'}];
  });

  test('is left to the mail if the device never scheduled it', async () => {
    renderAsMember();
    await waitFor(() => expect(server.reportedSchedule).toEqual({}));
  });

  test('is neither scheduled again nor left to the mail if it has fired', async () => {
    await deviceScheduleStore.setState({schedule: PAST_SCHEDULE});
    renderAsMember();
    await waitFor(() => expect(server.reportedSchedule).toEqual(PAST_SCHEDULE));
    expect(notifications.size).toBe(0);
  });
});

describe('Remind me', () => {
  beforeEach(() => {
    server.reminders = [];
  });

  test('opens the system settings when permission is denied', async () => {
    notifier.requestPermission = async () => false;
    const {openSettings} = renderAsMember();
    await pressBell();
    fireEvent.press(await screen.findByRole('button', {name: 'Open Settings'}));
    expect(openSettings).toHaveBeenCalled();
  });

  test("explains that the account's notifications are off", async () => {
    server.notificationsEnabled = false;
    renderAsMember();
    await pressBell();
    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  test('shows a reminder that was set while the list was first loading', async () => {
    server.isListDelayed = true;
    renderAsMember();
    await screen.findByRole('switch');
    server.isListDelayed = false;
    await pressBell();
    expect(await screen.findByRole('switch', {checked: true})).toBeOnTheScreen();
  });

  test('leaves the reminder to the mail when the app has no Notifier', async () => {
    notifier = undefined;
    renderAsMember();
    await pressBell();
    await screen.findByRole('switch', {checked: true});
    expect(server.reportedSchedule).toBeUndefined();
  });
});

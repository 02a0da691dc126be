import {waitFor} from '@testing-library/react-native';
import {AppRegistry, NativeModules, Platform} from 'react-native';
import {createApp} from '../../../src/App';
import {api} from '../../../src/services/api';
import {useGuestPreferences} from '../../../src/store/guestPreferences';
import {createTestPlatform} from '../support/renderApp';

const drawWidgetById = jest.fn();
const getWidgetInfo = jest.fn();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
// The library chooses its native module when it is loaded.
Platform.OS = 'android';
NativeModules.AndroidWidget = {drawWidgetById, getWidgetInfo};
const widget = require('../../../src/native/widget/androidWidget').registerAndroidWidget();
createApp(createTestPlatform());

const WIDGET_INFO = {widgetName: 'DailyPickWidget', widgetId: 1};
const MATRIX = {
  id: 'tt0133093',
  kind: 'movie',
  name: 'The Matrix',
  year: 1999,
  ageRating: 'R',
  runtimeMin: 136,
  posterUrl: null,
  backdropUrl: '/api/v1/artwork/backdrop',
};

const sendRequest = jest.spyOn(api, 'get');

function servePick(pick) {
  const artwork = Uint8Array.of(1, 2, 3).buffer;
  sendRequest.mockImplementation(async url => ({data: url === '/daily-pick' ? {pick} : artwork}));
}

const disconnectServer = () => sendRequest.mockRejectedValue(new Error('Network Error'));
const getDrawnTree = () => drawWidgetById.mock.lastCall?.[0].light;

/** Runs the headless task as Android's periodic update does, and returns the drawn view tree. */
async function runUpdateTask() {
  const [, provideTask] = registerHeadlessTask.mock.lastCall;
  await provideTask()({...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE'});
  return getDrawnTree();
}

beforeEach(() => {
  drawWidgetById.mockClear();
  sendRequest.mockClear();
  useGuestPreferences.setState({familyMode: false});
});

test('shows the pick with its details and artwork', async () => {
  servePick(MATRIX);
  const treeJson = JSON.stringify(await runUpdateTask());
  expect(treeJson).toContain('"text":"The Matrix"');
  expect(treeJson).toContain('1999 · R · ');
  expect(treeJson).toContain('data:image/webp;base64,AQID');
});

test('a tap opens the title', async () => {
  servePick(MATRIX);
  expect((await runUpdateTask()).props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: {uri: 'foyer://title/tt0133093'},
  });
});

test('shows the last pick while offline', async () => {
  servePick(MATRIX);
  const onlineTree = await runUpdateTask();
  disconnectServer();
  expect(await runUpdateTask()).toEqual(onlineTree);
});

test('requests a family pick in Family mode', async () => {
  useGuestPreferences.setState({familyMode: true});
  servePick(null);
  await runUpdateTask();
  expect(sendRequest.mock.lastCall[1].params.family).toBe(true);
});

test('hides a cached R-rated pick once Family mode is on', async () => {
  servePick(MATRIX);
  await runUpdateTask();
  disconnectServer();
  useGuestPreferences.setState({familyMode: true});
  getWidgetInfo.mockResolvedValue([WIDGET_INFO]);
  await widget.update({familyMode: true});
  await waitFor(() => expect(getDrawnTree().props.accessibilityLabel).toContain('Open Foyer'));
});

test('sends no request when the home screen has no widget', async () => {
  servePick(MATRIX);
  getWidgetInfo.mockResolvedValue([]);
  await widget.update({familyMode: false});
  expect(sendRequest).not.toHaveBeenCalled();
});

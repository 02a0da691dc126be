import {loadPhoneEntry} from '../support/phoneEntry';
import {writeFile} from '@dr.pogodin/react-native-fs';
import * as Sentry from '@sentry/react-native';
import {act, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {constants} from 'react-native-key-command';
import {getGenericPassword} from 'react-native-keychain';
import {getPlatform} from '../../../src/services/platform';
import {useGuestPreferences} from '../../../src/store/guestPreferences';

const renderReleaseApp = loadPhoneEntry(() => require('../../../index'));
const findTab = name => screen.findByRole('tab', {name});

test('renders Home without errors and hides the launch screen', async () => {
  await renderReleaseApp();
  expect(await findTab('Home')).toBeSelected();
  expect(BootSplash.hide).toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('has no Notifier or Billing', () => {
  expect(getPlatform().notifier).toBeUndefined();
  expect(getPlatform().billing).toBeUndefined();
});

test('starts when the keychain is unreadable', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('Key invalidated'));
  await renderReleaseApp();
  expect(await findTab('Home')).toBeSelected();
});

test('a native ⌘4 event opens the Library tab', async () => {
  await renderReleaseApp();
  const keyEvent = {input: '4', modifierFlags: constants.keyModifierCommand};
  await act(async () => DeviceEventEmitter.emit('onKeyCommand', keyEvent));
  expect(await findTab('Library')).toBeSelected();
});

test("a change of Family mode reaches the iOS widget's settings file", async () => {
  await renderReleaseApp();
  await act(async () => useGuestPreferences.setState({familyMode: true}));
  await waitFor(() =>
    expect(writeFile).toHaveBeenLastCalledWith(
      '/groups/group.app.foyer/widget-settings.v1.json',
      JSON.stringify({serverUrl: 'http://127.0.0.1', familyMode: true}),
    ),
  );
});

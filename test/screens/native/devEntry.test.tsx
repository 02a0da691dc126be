import {loadPhoneEntry} from '../support/phoneEntry';
import {screen} from '@testing-library/react-native';
import {getPlatform} from '../../../src/services/platform';

// The local Notifier polls forever, which would keep Jest from exiting on real timers.
jest.useFakeTimers();
const renderDevApp = loadPhoneEntry(() => require('../../../dev/phone/main'));

test('renders Home', async () => {
  await renderDevApp();
  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
});

test('hands in the local Notifier and Billing', async () => {
  const {notifier, billing} = getPlatform();
  expect(await notifier.requestPermission()).toBe(true);
  expect(await billing.getPlans()).toHaveLength(2);
});

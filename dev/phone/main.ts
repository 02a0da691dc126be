import 'react-native-get-random-values';
import {startPhoneApp} from '../../src/native/startPhoneApp';
import {createLocalBilling} from '../app/localBilling';
import {createLocalNotifier} from '../app/localNotifier';

startPhoneApp({
  notifier: createLocalNotifier(),
  billing: createLocalBilling(),
  reportError: console.error,
});

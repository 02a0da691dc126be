import {AppRegistry, Linking, Platform as Device, Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import {name as appName} from '../../app.json';
import {createApp} from '../App';
import type {Platform} from '../services/platform';
import {parseBuildSettings} from './buildSettings';
import {reportError, startCrashReporting} from './crashReporting';
import {phoneFiles} from './files';
import {phoneKeyCommands} from './keyCommands';
import {AndroidDateTimeInput, IosDateTimeInput} from './PhoneDateTimeInput';
import {PhoneGradient} from './PhoneGradient';
import {PhoneImage} from './PhoneImage';
import {PhoneModal} from './PhoneModal';
import {keychainTokenStore} from './tokenStore';
import {registerAndroidWidget} from './widget/androidWidget';
import {iosWidget} from './widget/iosWidget';

/** Registers the app with the phone's implementations of Platform, plus `overrides`. */
export function startPhoneApp(overrides: Partial<Platform> = {}): void {
  const {serverUrl, sentryDsn} = parseBuildSettings(Config);
  if (sentryDsn) {
    startCrashReporting(sentryDsn);
  }
  const isAndroid = Device.OS === 'android';

  const App = createApp({
    serverUrl,
    tokenStore: keychainTokenStore,
    files: phoneFiles,
    Gradient: PhoneGradient,
    Image: PhoneImage,
    Modal: PhoneModal,
    DateTimeInput: isAndroid ? AndroidDateTimeInput : IosDateTimeInput,
    keyCommands: phoneKeyCommands,
    widget: isAndroid ? registerAndroidWidget() : iosWidget,
    shareText: async message => {
      await Share.share({message});
    },
    openSettings: () => Linking.openSettings(),
    reportError,
    hideLaunchScreen: () => BootSplash.hide({fade: true}).catch(reportError),
    ...overrides,
  });
  AppRegistry.registerComponent(appName, () => App);
}

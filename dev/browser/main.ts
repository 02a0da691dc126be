import {AppRegistry} from 'react-native';
import {createApp} from '../../src/App';
import {showNotice} from '../../src/services/notices';
import {createLocalBilling} from '../app/localBilling';
import {BrowserDateTimeInput, BrowserGradient, BrowserImage, BrowserModal} from './components';
import {browserFiles} from './files';
import {browserKeyCommands} from './keyCommands';
import {createBrowserNotifier} from './notifier';
import {browserTokenStore} from './tokenStore';

async function copyToClipboard(text: string): Promise<void> {
  await navigator.clipboard.writeText(text);
  showNotice('Copied to the clipboard');
}

const App = createApp({
  serverUrl: location.origin,
  tokenStore: browserTokenStore,
  files: browserFiles,
  Gradient: BrowserGradient,
  Image: BrowserImage,
  Modal: BrowserModal,
  DateTimeInput: BrowserDateTimeInput,
  // By default a covered screen gets display: none, which makes its FlashList mount every item.
  stackOptions: {presentation: 'transparentModal'},
  keyCommands: browserKeyCommands,
  notifier: createBrowserNotifier(),
  billing: createLocalBilling(),
  shareText: copyToClipboard,
  openSettings: async () => showNotice('Allow notifications in the browser’s site settings'),
  reportError: console.error,
});

AppRegistry.registerComponent('Foyer', () => App);
AppRegistry.runApplication('Foyer', {rootTag: document.getElementById('root')});

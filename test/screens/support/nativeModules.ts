import {NativeModules} from 'react-native';

// Mocks of the native code that src/native calls. Import this file first.
jest.mock('react-native-config', () => ({SERVER_URL: 'http://127.0.0.1'}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn(async () => {})}));
jest.mock('@sentry/react-native', () => ({init: jest.fn(), captureException: jest.fn()}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(async () => {}),
  resetGenericPassword: jest.fn(async () => true),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app data/caches',
  pathForGroup: async groupId => `/groups/${groupId}`,
  writeFile: jest.fn(async () => {}),
  unlink: jest.fn(async () => {}),
}));

NativeModules.RNDocumentPicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  writeDocuments: jest.fn(),
};
NativeModules.KeyCommand = {
  getConstants: () => ({keyModifierCommand: 1 << 20}),
  registerKeyCommands: jest.fn(),
  unregisterKeyCommands: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

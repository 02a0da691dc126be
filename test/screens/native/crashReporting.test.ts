import {NativeModules} from 'react-native';

// The real JavaScript SDK runs over this mock, which receives what a device would send.
NativeModules.RNSentry = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeDeviceContexts: async () => ({
    user: {id: 'installation-id'},
    breadcrumbs: [{type: 'http', data: {url: 'http://127.0.0.1/api/v1/search?q=horror'}}],
  }),
  fetchNativeRelease: async () => ({id: 'app.foyer', version: '1.0', build: '1'}),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  disableNativeFramesTracking: jest.fn(),
  closeNativeSdk: async () => {},
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const Sentry = require('@sentry/react-native');
const {reportError, startCrashReporting} = require('../../../src/native/crashReporting');

test('a report holds the error but no user, address or query', async () => {
  // In development the SDK asks Metro to symbolicate each stack.
  jest.replaceProperty(globalThis, '__DEV__', false);
  startCrashReporting('http://key@127.0.0.1/1');
  reportError(new Error('GET /search?q=horror failed for ada@example.com'));
  await Sentry.close();

  const [base64Envelope] = NativeModules.RNSentry.captureEnvelope.mock.calls[0];
  const envelope = Buffer.from(base64Envelope, 'base64').toString();
  expect(envelope).toContain('GET /search failed for [address]');
  expect(envelope).not.toMatch(/horror|ada@example|installation-id/);
});

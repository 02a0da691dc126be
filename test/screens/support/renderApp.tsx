import {notifyManager} from '@tanstack/react-query';
import {act, cleanup, configure, render} from '@testing-library/react-native';
import {AxiosError, type InternalAxiosRequestConfig} from 'axios';
import {Image, Linking, TextInput, View} from 'react-native';
import {FlashMessageManager} from 'react-native-flash-message';
import {createApp} from '../../../src/App';
import {api} from '../../../src/services/api';
import type {Platform} from '../../../src/services/platform';
import {queryClient} from '../../../src/services/queryClient';
import {cacheStorage, stateStorage} from '../../../src/services/storage';

configure({asyncUtilTimeout: 20_000});

// A notice that unmounts while it slides in leaves a timer that outlives the test file. Tests
// observe notices through AccessibilityInfo instead.
FlashMessageManager.setDisabled(true);
notifyManager.setNotifyFunction(notify => act(notify));

/** Returns the JSON body for a request, or undefined to fail it as unreachable. */
type Responder = (request: InternalAxiosRequestConfig) => unknown;

export function createTestPlatform(overrides: Partial<Platform> = {}): Platform {
  let storedToken = null;
  return {
    serverUrl: 'http://127.0.0.1',
    tokenStore: {
      readToken: async () => storedToken,
      writeToken: async token => {
        storedToken = token;
      },
      clearToken: async () => {
        storedToken = null;
      },
    },
    files: {pickFile: jest.fn(), saveFile: jest.fn()},
    Gradient: ({style}) => <View style={style} />,
    Image: ({uri, ...props}) => <Image source={{uri}} {...props} />,
    Modal: ({isVisible, children}) => (isVisible ? <View>{children}</View> : null),
    DateTimeInput: ({label, value, onChange}) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    shareText: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    reportError: jest.fn(),
    ...overrides,
  };
}

/** Renders the whole app with React Native's renderer, launched from the link foyer://`path`. */
export function renderApp(
  path: string,
  respond: Responder = () => undefined,
  platformOverrides?: Partial<Platform>,
) {
  api.defaults.adapter = async config => {
    const data = await respond(config);
    if (data === undefined) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return {data, config, status: 200, statusText: 'OK', headers: {}};
  };
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`foyer://${path}`);
  const platform = createTestPlatform(platformOverrides);
  const App = createApp(platform);
  render(<App />);
  return platform;
}

afterEach(async () => {
  cleanup();
  queryClient.clear();
  await Promise.all([cacheStorage.clear(), stateStorage.clear()]);
});

import './nativeModules';
import {cleanup, configure, render, screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {AppRegistry} from 'react-native';
import {api} from '../../../src/services/api';
import {queryClient} from '../../../src/services/queryClient';

configure({asyncUtilTimeout: 20_000});

/** Runs an entry point, and returns a function that renders its registered component offline. */
export function loadPhoneEntry(requireEntry: () => void) {
  api.defaults.adapter = () => Promise.reject(new AxiosError('Network Error'));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  requireEntry();
  const [, provideComponent] = registerComponent.mock.calls.find(([name]) => name === 'Foyer');
  const App = provideComponent();
  return async () => {
    render(<App />);
    await screen.findByRole('button', {name: 'Try again'});
  };
}

afterEach(() => {
  cleanup();
  queryClient.clear();
});

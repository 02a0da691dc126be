import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {renderApp} from './support/renderApp';

test("a foyer:// link selects its screen's tab", async () => {
  renderApp('library');
  expect(await screen.findByRole('tab', {name: 'Library'})).toBeSelected();
});

test('a link that arrives while sign-in is open shows its screen', async () => {
  renderApp('library');
  fireEvent.press(await screen.findByRole('button', {name: 'Sign in'}));
  await screen.findByLabelText('E-mail address');
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => handleLink({url: 'foyer://round/ZN8TAF'}));
  expect(await screen.findByRole('button', {name: 'Join round'})).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail address', {includeHiddenElements: true})).toBeNull();
});

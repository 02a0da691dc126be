import {screen} from '@testing-library/react-native';
import {renderApp} from './support/renderApp';

test("a foyer:// link selects its screen's tab", async () => {
  renderApp('library');
  expect(await screen.findByRole('tab', {name: 'Library'})).toBeSelected();
});

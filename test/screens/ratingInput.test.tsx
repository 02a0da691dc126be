import {fireEvent, render, screen} from '@testing-library/react-native';
import {RatingInput} from '../../src/components/tracking/RatingInput';
import {initializeTranslations} from '../../src/i18n/translations';

const TRACK_WIDTH = 200;
const TRACK_LEFT = 30;

beforeAll(initializeTranslations);

function renderInput(value) {
  const onChange = jest.fn();
  render(<RatingInput value={value} onChange={onChange} />);
  const track = screen.getByRole('adjustable', {name: 'Your rating'});
  fireEvent(track, 'layout', {nativeEvent: {layout: {width: TRACK_WIDTH}}});
  return {track, onChange};
}

const createTouch = (x, y = 0) => ({nativeEvent: {locationX: x, pageX: TRACK_LEFT + x, pageY: y}});

test.each([
  [null, 'increment', 0.5],
  [3, 'increment', 3.5],
  [5, 'increment', 5],
  [0.5, 'decrement', null],
])('from %s, a screen reader’s %s gives %s', (value, actionName, expected) => {
  const {track, onChange} = renderInput(value);
  fireEvent(track, 'accessibilityAction', {nativeEvent: {actionName}});
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('a drag previews the rating and saves it on release', () => {
  const {track, onChange} = renderInput(null);
  fireEvent(track, 'responderGrant', createTouch(10));
  fireEvent(track, 'responderMove', createTouch(130));
  expect(screen.getByText('3.5')).toBeOnTheScreen();
  fireEvent(track, 'responderRelease', createTouch(TRACK_WIDTH + 50));
  expect(onChange.mock.calls).toEqual([[5]]);
});

test('a scroll that starts on the stars does not rate', () => {
  const {track, onChange} = renderInput(2);
  fireEvent(track, 'responderGrant', createTouch(150));
  fireEvent(track, 'responderRelease', createTouch(155, 60));
  expect(onChange).not.toHaveBeenCalled();
});

test('Clear removes the rating', () => {
  const {onChange} = renderInput(2);
  fireEvent.press(screen.getByRole('button', {name: 'Clear rating'}));
  expect(onChange).toHaveBeenCalledWith(null);
});

import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {AndroidDateTimeInput, IosDateTimeInput} from '../../../src/native/PhoneDateTimeInput';
import {PhoneModal} from '../../../src/native/PhoneModal';

jest.useFakeTimers();

describe.each([
  {mode: 'date', value: '2024-03-01', expectedValue: '2024-12-31'},
  {mode: 'time', value: '09:05', expectedValue: '23:50'},
])('in $mode mode', ({mode, value, expectedValue}) => {
  const pickedInstant = new Date(2024, 11, 31, 23, 50);

  test('the iOS picker reports the local value', () => {
    const onChange = jest.fn();
    render(<IosDateTimeInput label="When" mode={mode} value={value} onChange={onChange} />);
    fireEvent(screen.getByLabelText('When'), 'change', {
      nativeEvent: {timestamp: pickedInstant.getTime()},
    });
    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test("confirming Android's dialog unchanged keeps the value", () => {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(options => options.onValueChange({}, options.value));
    const onChange = jest.fn();
    render(<AndroidDateTimeInput label="When" mode={mode} value={value} onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', {name: 'When'}));
    expect(onChange).toHaveBeenCalledWith(value);
  });
});

test.each(['requestClose', 'accessibilityEscape'])('the %s event dismisses a modal', eventName => {
  const onDismiss = jest.fn();
  render(
    <PhoneModal label="Filters" isVisible onDismiss={onDismiss}>
      <Text>Content</Text>
    </PhoneModal>,
  );
  fireEvent(screen.getByText('Content'), eventName);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

import {toLocalDay} from '@foyer/core/dates';
import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {endOfDay} from 'date-fns/endOfDay';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {formatDate, formatTime} from '../i18n/format';
import type {DateTimeInputProps} from '../services/platform';
import {colors, glassSurface, radii, sizes, spacing} from '../styles/theme';

interface PickerOptions {
  mode: DateTimeInputProps['mode'];
  value: Date;
  maximumDate: Date | undefined;
  onValueChange(event: unknown, instant: Date): void;
}

function toPickerOptions({mode, value, maximumDay, onChange}: DateTimeInputProps): PickerOptions {
  const isDate = mode === 'date';
  return {
    mode,
    // Noon keeps the day unchanged if Hermes and the system disagree on a historical UTC offset.
    value: parseISO(isDate ? `${value}T12:00` : `${toLocalDay(new Date())}T${value}`),
    maximumDate: maximumDay ? endOfDay(parseISO(maximumDay)) : undefined,
    onValueChange: (_event, instant) =>
      onChange(isDate ? toLocalDay(instant) : lightFormat(instant, 'HH:mm')),
  };
}

export function IosDateTimeInput(props: DateTimeInputProps): ReactElement {
  return (
    <DateTimePicker
      {...toPickerOptions(props)}
      accessibilityLabel={props.label}
      display="compact"
      themeVariant="dark"
      accentColor={colors.link}
      style={styles.compactPicker}
    />
  );
}

/** A field that opens the system dialog, since Android has no inline picker. */
export function AndroidDateTimeInput(props: DateTimeInputProps): ReactElement {
  const options = toPickerOptions(props);
  const text = props.mode === 'date' ? formatDate(props.value) : formatTime(options.value);
  return (
    <Touchable
      label={props.label}
      aria-valuetext={text}
      onPress={() => DateTimePickerAndroid.open({...options, is24Hour: uses24HourClock()})}
      style={styles.field}>
      <Text>{text}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  compactPicker: {alignSelf: 'flex-start', minHeight: sizes.touchTarget},
  field: {
    ...glassSurface,
    justifyContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
});

import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, sizes, spacing} from '../../styles/theme';
import {Text} from '../Text';

interface SliderFieldProps {
  label: string;
  /** `value` as the user reads it. */
  valueText: string;
  value: number;
  minimum?: number;
  maximum: number;
  step: number;
  onChange(value: number): void;
}

export function SliderField({
  label,
  valueText,
  value,
  minimum = 0,
  maximum,
  step,
  onChange,
}: SliderFieldProps): ReactElement {
  return (
    <View>
      <View style={styles.labels}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text variant="label">{valueText}</Text>
      </View>
      <Slider
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityLabel={label}
        value={value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.violet}
        maximumTrackTintColor={colors.glassSelected}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  slider: {minHeight: sizes.touchTarget},
});

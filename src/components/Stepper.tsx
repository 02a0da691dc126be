import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../styles/theme';
import {IconButton} from './IconButton';

interface Step {
  label: string;
  disabled: boolean;
  onPress(): void;
}

interface StepperProps {
  previous: Step;
  next: Step;
  /** The current value. */
  children: ReactNode;
}

export function Stepper({previous, next, children}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton icon="chevron-left" {...previous} />
      <View style={styles.value}>{children}</View>
      <IconButton icon="chevron-right" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  value: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs},
});

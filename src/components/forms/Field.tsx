import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/theme';
import {Text} from '../Text';
import {ErrorText} from './ErrorText';

interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A label above an input, with the input's error below it. */
export function Field({label, error, children}: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: spacing.sm}});

import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, glassSurface, radii, spacing} from '../styles/theme';

export function Card({style, ...props}: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    ...glassSurface,
    backgroundColor: colors.panel,
    borderRadius: radii.lg,
    padding: spacing.lg,
    gap: spacing.sm,
  },
});

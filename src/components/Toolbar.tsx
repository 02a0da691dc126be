import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {sizes, spacing} from '../styles/theme';

/** Controls that stay in place above a screen's list. */
export function Toolbar({style, ...props}: ViewProps): ReactElement {
  return <View style={[styles.toolbar, style]} {...props} />;
}

const styles = StyleSheet.create({
  toolbar: {gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm},
});

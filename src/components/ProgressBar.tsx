import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorName, colors, radii} from '../styles/theme';

/** A decorative bar filled to `fraction` (0 to 1). Nearby text states the value. */
export function ProgressBar({
  fraction,
  color = 'success',
}: {
  fraction: number;
  color?: ColorName;
}): ReactElement {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, {width: `${fraction * 100}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {alignSelf: 'stretch', height: 4, borderRadius: radii.xs, backgroundColor: colors.border},
  fill: {height: '100%', borderRadius: radii.xs},
});

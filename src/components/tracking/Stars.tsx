import {MAX_RATING} from '@foyer/core/library/records';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from '../../styles/theme';

const LEFT_HALF_PATH = 'M12 2.6 9 8.7 2.3 9.7 7.1 14.4 6 21.1 12 17.9';
const STAR_PATH = `${LEFT_HALF_PATH} 18 21.1 16.9 14.4 21.7 9.7 15 8.7Z`;

/** `fill` is 0 or less for an empty star, 0.5 for a half star, and 1 or more for a full one. */
function Star({fill, size}: {fill: number; size: number}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      {fill === 0.5 && <Path d={LEFT_HALF_PATH} fill={colors.warning} />}
      <Path
        d={STAR_PATH}
        fill={fill >= 1 ? colors.warning : 'none'}
        stroke={fill > 0 ? colors.warning : colors.textMuted}
        strokeWidth={1.3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

interface StarsProps {
  rating: number;
  size?: number;
  /** Centers each star in an equal share of the parent's width. */
  isSpread?: boolean;
}

/** A decorative rating. The enclosing control carries the accessibility label. */
export function Stars({rating, size = 16, isSpread}: StarsProps): ReactElement {
  return (
    <View aria-hidden style={[styles.row, isSpread && styles.spread]}>
      {Array.from({length: MAX_RATING}, (_, index) => (
        <Star key={index} fill={rating - index} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', pointerEvents: 'none'},
  spread: {justifyContent: 'space-around'},
});

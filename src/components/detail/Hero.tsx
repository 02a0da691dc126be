import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsWidePane} from '../../navigation/layout';
import {colors, sizes, spacing} from '../../styles/theme';
import {Gradient} from '../Gradient';
import {Text} from '../Text';
import {useDetailBarHeight} from './DetailScreen';

const TOP_SCRIM = [colors.scrim, colors.backgroundClear];
const BOTTOM_SCRIM = [colors.backgroundClear, colors.scrim, colors.background];
/** How far above the text the scrim starts. */
const SCRIM_OVERHANG = 110;
/** The text starts below this share of the artwork's height, and large text makes the hero taller. */
const CLEAR_ARTWORK_SHARE = 0.56;
const LONG_NAME_LENGTH = 26;
const LONG_WORD = /[^\s-]{12}/;

interface HeroProps {
  minHeight: number;
  /** Drawn from the top edge, behind the status bar and the scrims. */
  artwork: ReactNode;
  children: ReactNode;
}

/** Full-bleed artwork with text at its foot. The scrim grows with the text, so large text stays legible. */
export function Hero({minHeight, artwork, children}: HeroProps): ReactElement {
  const barHeight = useDetailBarHeight();
  return (
    <View
      style={[
        styles.hero,
        {minHeight, paddingTop: Math.max(barHeight, minHeight * CLEAR_ARTWORK_SHARE)},
      ]}>
      <View style={StyleSheet.absoluteFill}>{artwork}</View>
      <Gradient colors={TOP_SCRIM} style={[styles.topScrim, {height: 2 * barHeight}]} />
      <View style={styles.content}>
        <Gradient colors={BOTTOM_SCRIM} locations={[0, 0.42, 0.86]} style={styles.bottomScrim} />
        {children}
      </View>
    </View>
  );
}

/** A page's name, one size smaller when it is long. */
export function HeroName({name}: {name: string}): ReactElement {
  const isLong = name.length > LONG_NAME_LENGTH || LONG_WORD.test(name);
  const variants = useIsWidePane()
    ? (['displayLarge', 'display'] as const)
    : (['display', 'title'] as const);
  return (
    <Text role="heading" variant={variants[isLong ? 1 : 0]} maxFontSizeMultiplier={1.5}>
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  hero: {justifyContent: 'flex-end', overflow: 'hidden'},
  topScrim: {position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.9},
  content: {paddingHorizontal: sizes.gutter, gap: spacing.sm},
  bottomScrim: {position: 'absolute', top: -SCRIM_OVERHANG, bottom: -1, left: 0, right: 0},
});

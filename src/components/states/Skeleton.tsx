import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, StyleSheet, View, type ViewProps} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {colors, radii, sizes, spacing} from '../../styles/theme';

const PULSE_DURATION_MS = 750;

/** A pulsing loading indicator. Its children are SkeletonBlocks shaped like the content. */
export function Skeleton({style, ...props}: ViewProps): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(0.5);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, {duration: PULSE_DURATION_MS}), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style, pulseStyle]}
      {...props}
    />
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = radii.md,
}: SkeletonBlockProps): ReactElement {
  return <View style={[styles.block, {width, height, borderRadius: radius}]} />;
}

export function ListSkeleton({rowCount = 6}: {rowCount?: number}): ReactElement {
  return (
    <Skeleton>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={56} height={84} />
          <View style={styles.lines}>
            <SkeletonBlock width="60%" height={16} />
            <SkeletonBlock width="35%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md, paddingHorizontal: sizes.gutter, overflow: 'hidden'},
  block: {backgroundColor: colors.border},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});

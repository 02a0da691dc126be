import {type ReactElement, type ReactNode, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {sizes, spacing} from '../styles/theme';
import {type Action, Button} from './Button';
import {Text} from './Text';

const ENTER_DURATION_MS = 400;
const ENTER_OFFSET = 16;

interface SectionProps {
  title?: string;
  subtitle?: string;
  action?: Action;
  /** Omits the gutters around `children`, for rows that scroll to the screen's edge. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

/** A titled block with the screen's gutters that fades in and rises when it mounts. */
export function Section({
  title,
  subtitle,
  action,
  isFullWidth,
  children,
}: SectionProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    progress.set(withTiming(1, {duration: ENTER_DURATION_MS}));
  }, [progress]);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * ENTER_OFFSET}],
  }));

  return (
    <Animated.View style={[styles.section, enterStyle]}>
      {title ? (
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle ? (
              <Text variant="detail" color="textMuted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {action && <Button variant="link" style={styles.action} {...action} />}
        </View>
      ) : null}
      <View style={[styles.section, !isFullWidth && styles.gutters]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.md},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
  },
  titles: {flex: 1, gap: spacing.xxs},
  // The negative margin keeps the 44-point target from making the header taller.
  action: {maxWidth: '50%', marginVertical: -10},
  gutters: {paddingHorizontal: sizes.gutter},
});

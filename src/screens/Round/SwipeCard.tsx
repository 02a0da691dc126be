import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Text} from '../../components/Text';
import {usePaneWidth} from '../../navigation/layout';
import {colors, radii, spacing} from '../../styles/theme';

/** A shorter horizontal drag does not start the gesture, so the screen can still scroll. */
const ACTIVATION_DISTANCE = 12;
const VOTE_DISTANCE = 90;
/** The release velocity is extrapolated for this long, so a short flick also votes. */
const FLICK_SECONDS = 0.08;
const DEGREES_PER_POINT = 0.05;
const EXIT_DURATION_MS = 160;

function VoteLabel({yes, offset}: {yes: boolean; offset: SharedValue<number>}): ReactElement {
  const {t} = useTranslation();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp(offset.get() / (yes ? VOTE_DISTANCE : -VOTE_DISTANCE), 0, 1),
  }));
  return (
    <Animated.View aria-hidden style={[styles.label, yes ? styles.yes : styles.no, fadeStyle]}>
      <Text variant="title" color="textOnAccent">
        {t(yes ? 'rounds.yes' : 'rounds.no')}
      </Text>
    </Animated.View>
  );
}

interface SwipeCardProps {
  isEnabled: boolean;
  /** Called with true after a swipe to the right, and with false after one to the left. */
  onSwipe(yes: boolean): void;
  children: ReactNode;
}

export function SwipeCard({isEnabled, onSwipe, children}: SwipeCardProps): ReactElement {
  const paneWidth = usePaneWidth();
  const offset = useSharedValue(0);

  const panGesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      offset.set(event.translationX);
    },
    onDeactivate: event => {
      const distance = event.translationX + event.velocityX * FLICK_SECONDS;
      if (event.canceled || Math.abs(distance) < VOTE_DISTANCE) {
        offset.set(withSpring(0));
        return;
      }
      offset.set(
        withTiming(Math.sign(distance) * paneWidth, {duration: EXIT_DURATION_MS}, isFinished => {
          if (isFinished) {
            scheduleOnRN(onSwipe, distance > 0);
          }
        }),
      );
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offset.get()}, {rotate: `${offset.get() * DEGREES_PER_POINT}deg`}],
  }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={dragStyle}>
        {children}
        <VoteLabel yes offset={offset} />
        <VoteLabel yes={false} offset={offset} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  yes: {left: spacing.md, backgroundColor: colors.success},
  no: {right: spacing.md, backgroundColor: colors.danger},
});

import {MAX_RATING, RATING_STEP} from '@foyer/core/library/records';
import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';
import {colors, glassSurface, radii, spacing} from '../../styles/theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {Stars} from './Stars';

const STEP_COUNT = MAX_RATING / RATING_STEP;
/** A touch that travels farther than this, and mostly vertically, is a scroll. */
const SCROLL_THRESHOLD = 10;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface RatingInputProps {
  value: number | null;
  onChange(value: number | null): void;
}

/** Five stars that take a half-step rating by tap, by drag or through a screen reader. */
export function RatingInput({value, onChange}: RatingInputProps): ReactElement {
  const {t} = useTranslation();
  const trackWidth = useRef(1);
  const touchStart = useRef({locationX: 0, pageX: 0, pageY: 0});
  const [draggedRating, setDraggedRating] = useState<number>();
  const shownRating = draggedRating ?? value;

  // Android reports a moving touch's locationX relative to whichever view is under it.
  const getTouchedRating = ({nativeEvent}: GestureResponderEvent): number | undefined => {
    const deltaX = nativeEvent.pageX - touchStart.current.pageX;
    const deltaY = nativeEvent.pageY - touchStart.current.pageY;
    if (Math.abs(deltaY) > Math.max(SCROLL_THRESHOLD, Math.abs(deltaX))) {
      return undefined;
    }
    const fraction = (touchStart.current.locationX + deltaX) / trackWidth.current;
    return Math.min(STEP_COUNT, Math.max(1, Math.ceil(fraction * STEP_COUNT))) * RATING_STEP;
  };

  const handleGrant = ({nativeEvent: {locationX, pageX, pageY}}: GestureResponderEvent): void => {
    touchStart.current = {locationX, pageX, pageY};
  };

  const handleRelease = (event: GestureResponderEvent): void => {
    const rating = getTouchedRating(event);
    setDraggedRating(undefined);
    if (rating !== undefined) {
      onChange(rating);
    }
  };

  const handleAccessibilityAction = ({nativeEvent}: AccessibilityActionEvent): void => {
    const step = nativeEvent.actionName === 'increment' ? RATING_STEP : -RATING_STEP;
    const rating = Math.min(MAX_RATING, (value ?? 0) + step);
    onChange(rating > 0 ? rating : null);
  };

  return (
    <View style={styles.container}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('library.rating.label')}
        // Native accessibility values are integers, so they count half stars.
        aria-valuemin={0}
        aria-valuemax={STEP_COUNT}
        aria-valuenow={(value ?? 0) / RATING_STEP}
        aria-valuetext={t('library.rating.stars', {count: value ?? 0})}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({nativeEvent}) => {
          trackWidth.current = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleGrant}
        onResponderMove={event => setDraggedRating(getTouchedRating(event))}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => setDraggedRating(undefined)}
        style={styles.track}>
        <Stars isSpread rating={shownRating ?? 0} size={32} />
      </View>
      {shownRating === null ? (
        <View aria-hidden style={styles.readout}>
          <Text variant="label" color="textSecondary">
            {t('library.rating.prompt')}
          </Text>
        </View>
      ) : (
        <Touchable
          label={t('library.rating.clearLabel')}
          onPress={() => onChange(null)}
          style={styles.readout}>
          <Text variant="heading" color="warning">
            {shownRating.toFixed(1)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('library.rating.clear')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...glassSurface,
    flexDirection: 'row',
    minHeight: 58,
    paddingVertical: 6,
    borderRadius: radii.lg,
  },
  track: {flex: 1, justifyContent: 'center', marginHorizontal: spacing.sm},
  readout: {
    minWidth: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
});

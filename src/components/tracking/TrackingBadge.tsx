import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTrackingStatus} from '../../hooks/library';
import {colors, radii, spacing} from '../../styles/theme';
import {Icon} from '../Icon';

const STATUS_ICONS = {watched: 'check-bold', watchlist: 'bookmark'} as const;

/** A mark in a poster's corner. TitleLink says the same to screen readers. */
export function TrackingBadge({titleId}: {titleId: string}): ReactElement | null {
  const status = useTrackingStatus(titleId);
  if (!status) {
    return null;
  }
  return (
    <View style={[styles.badge, styles[status]]}>
      <Icon name={STATUS_ICONS[status]} size={13} color="textOnAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.scrim,
    pointerEvents: 'none',
  },
  watched: {backgroundColor: colors.success},
  watchlist: {backgroundColor: colors.cyan},
});

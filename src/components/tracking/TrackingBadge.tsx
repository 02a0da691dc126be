import type {LibraryTitle} from '@foyer/core/library/libraryTitle';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLibrary} from '../../store/library';
import {colors, radii, spacing} from '../../styles/theme';
import {Icon} from '../Icon';

const STATUS_ICONS = {watched: 'check-bold', watchlist: 'bookmark'} as const;

type TrackingStatus = keyof typeof STATUS_ICONS;

// A viewing clears the watchlist flag, so a title with both is waiting for a rewatch.
function getTrackingStatus(title: LibraryTitle | undefined): TrackingStatus | null {
  if (title?.trackState.fields.onWatchlist) {
    return 'watchlist';
  }
  return title?.viewings.length ? 'watched' : null;
}

/** A mark in a poster's corner. It re-renders only when its own title's status changes. */
export function TrackingBadge({titleId}: {titleId: string}): ReactElement | null {
  const status = useLibrary(state => getTrackingStatus(state.view.titles.get(titleId)));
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

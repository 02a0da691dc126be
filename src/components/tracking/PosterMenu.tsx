import {isUpcoming, type TitleCard} from '@foyer/core/catalogue/titleCard';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useToday} from '../../hooks/clock';
import {useIsLapsed, useIsSignedIn} from '../../hooks/session';
import {formatTitleDetails} from '../../i18n/format';
import {usePosterMenu} from '../../store/posterMenu';
import {spacing} from '../../styles/theme';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {Poster} from '../titles/Poster';
import {TitleRating} from './TitleRating';
import {FlagTile, WatchedTile} from './TrackingTiles';

const POSTER_WIDTH = 72;

const closeMenu = (): void => usePosterMenu.setState({title: null});

function QuickActions({title}: {title: TitleCard}): ReactElement {
  const isReleased = !isUpcoming(title, useToday());
  const isSignedIn = useIsSignedIn();
  const isLapsed = useIsLapsed();
  // Sign-in and the paywall would open behind the sheet.
  const onAction = isSignedIn && !isLapsed ? undefined : closeMenu;
  return (
    <>
      <View style={styles.summary}>
        <Poster title={title} width={POSTER_WIDTH} />
        <View style={styles.details}>
          <Text variant="detail" color="textSecondary" align="center">
            {formatTitleDetails(title)}
          </Text>
          <View style={styles.tiles}>
            <FlagTile title={title} flag="onWatchlist" onPress={onAction} />
            {isReleased && <WatchedTile title={title} onPress={onAction} />}
            <FlagTile title={title} flag="favorite" onPress={onAction} />
          </View>
        </View>
      </View>
      <TitleRating title={title} onRate={onAction} />
    </>
  );
}

/** The sheet that a long press on any poster opens. */
export function PosterMenu(): ReactElement | null {
  const requestedTitle = usePosterMenu(state => state.title);
  // The last title stays rendered while the sheet animates out.
  const [title, setTitle] = useState(requestedTitle);
  if (requestedTitle && requestedTitle !== title) {
    setTitle(requestedTitle);
  }
  if (!title) {
    return null;
  }
  return (
    <Sheet title={title.name} isVisible={requestedTitle !== null} onDismiss={closeMenu}>
      <QuickActions title={title} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  details: {flex: 1, gap: spacing.md},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md},
});

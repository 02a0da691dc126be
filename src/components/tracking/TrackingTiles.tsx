import {isUpcoming, type TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/clock';
import {useKeyCommand} from '../../hooks/keyCommands';
import {useLibraryTitle} from '../../hooks/library';
import {logViewing, setTrackFlag, type TrackFlag} from '../../services/tracking';
import type {ColorName} from '../../styles/theme';
import {ActionTile} from '../ActionTile';
import type {IconName} from '../Icon';

const FLAG_STYLES: Record<TrackFlag, {onIcon: IconName; offIcon: IconName; color: ColorName}> = {
  onWatchlist: {onIcon: 'bookmark', offIcon: 'bookmark-plus-outline', color: 'cyan'},
  favorite: {onIcon: 'heart', offIcon: 'heart-outline', color: 'pink'},
  following: {onIcon: 'television-play', offIcon: 'television', color: 'link'},
};

interface TileProps {
  title: TitleCard;
  /** Runs before the tile's own action. */
  onPress?(): void;
}

export function FlagTile({title, flag, onPress}: TileProps & {flag: TrackFlag}): ReactElement {
  const {t} = useTranslation();
  const isOn = useLibraryTitle(title).trackState.fields[flag];
  const {onIcon, offIcon, color} = FLAG_STYLES[flag];
  return (
    <ActionTile
      role="checkbox"
      aria-checked={isOn}
      label={t(`library.flags.${flag}`)}
      icon={isOn ? onIcon : offIcon}
      activeColor={isOn ? color : undefined}
      onPress={() => {
        onPress?.();
        setTrackFlag(title, flag, !isOn);
      }}
    />
  );
}

/** Each press logs another viewing, so this tile is a button and not a toggle. */
export function WatchedTile({title, onPress}: TileProps): ReactElement {
  const {t} = useTranslation();
  const count = useLibraryTitle(title).viewings.length;
  return (
    <ActionTile
      label={count > 1 ? t('library.watchedRepeatedly', {count}) : t('library.status.watched')}
      aria-label={t('library.watchedState', {count})}
      accessibilityHint={t('library.watchedHint')}
      icon={count > 0 ? 'check-bold' : 'check'}
      activeColor={count > 0 ? 'success' : undefined}
      onPress={() => {
        onPress?.();
        logViewing(title);
      }}
    />
  );
}

export function TrackingTiles({title}: {title: TitleCard}): ReactElement {
  const {onWatchlist} = useLibraryTitle(title).trackState.fields;
  const isReleased = !isUpcoming(title, useToday());
  useKeyCommand('toggleWatchlist', () => setTrackFlag(title, 'onWatchlist', !onWatchlist));
  return (
    <>
      <FlagTile title={title} flag="onWatchlist" />
      {isReleased && <WatchedTile title={title} />}
      <FlagTile title={title} flag="favorite" />
      {title.kind === 'series' && <FlagTile title={title} flag="following" />}
    </>
  );
}

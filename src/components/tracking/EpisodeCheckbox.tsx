import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {getEpisodeCode} from '@foyer/core/library/libraryTitle';
import type {ScheduledEpisode} from '@foyer/core/library/protocol';
import {isEpisodeWatched} from '@foyer/core/library/upNext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useToday} from '../../hooks/clock';
import {useLibraryTitle} from '../../hooks/library';
import {setEpisodesWatched} from '../../services/tracking';
import {colors, radii} from '../../styles/theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

interface EpisodeCheckboxProps {
  title: TitleCard;
  episode: ScheduledEpisode;
}

export function EpisodeCheckbox({title, episode}: EpisodeCheckboxProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const isWatched = isEpisodeWatched(useLibraryTitle(title), episode);
  const isDisabled = !isWatched && episode.airDate !== null && episode.airDate > today;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isWatched}
      label={t('library.episodes.checkbox', {code: getEpisodeCode(episode), name: title.name})}
      disabled={isDisabled}
      onPress={() => setEpisodesWatched(title, [episode], !isWatched)}
      style={styles.target}>
      <View style={[styles.circle, isWatched && styles.checked]}>
        <Icon
          name={isDisabled ? 'clock-outline' : 'check'}
          size={18}
          color={isWatched ? 'textOnAccent' : 'textMuted'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {alignItems: 'center', justifyContent: 'center'},
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  checked: {borderColor: colors.success, backgroundColor: colors.success},
});

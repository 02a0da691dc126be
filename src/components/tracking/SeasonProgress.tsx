import type {Episode} from '@foyer/core/catalogue/episodes';
import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {getProgress, isEpisodeWatched, listWatchableEpisodes} from '@foyer/core/library/upNext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useToday} from '../../hooks/clock';
import {useLibraryTitle} from '../../hooks/library';
import {setEpisodesWatched} from '../../services/tracking';
import {spacing} from '../../styles/theme';
import {Chip} from '../Chip';
import {Text} from '../Text';
import {PercentBar} from './PercentBar';

interface SeasonProgressProps {
  title: TitleCard;
  /** The episodes of one season. */
  episodes: Episode[];
}

export function SeasonProgress({title, episodes}: SeasonProgressProps): ReactElement | null {
  const {t} = useTranslation();
  const libraryTitle = useLibraryTitle(title);
  const watchableEpisodes = listWatchableEpisodes(episodes, useToday());
  if (watchableEpisodes.length === 0) {
    return null;
  }
  const {watchedCount, episodeCount, percent} = getProgress(libraryTitle, watchableEpisodes);
  const isComplete = watchedCount === episodeCount;

  const toggleSeason = (): void => {
    const changedEpisodes = watchableEpisodes.filter(
      episode => isEpisodeWatched(libraryTitle, episode) === isComplete,
    );
    setEpisodesWatched(title, changedEpisodes, !isComplete);
  };

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="label">{t('library.episodes.progress', {watchedCount, episodeCount})}</Text>
        <PercentBar percent={percent} />
      </View>
      <Chip
        icon={isComplete ? 'undo-variant' : 'check-all'}
        label={t(isComplete ? 'library.episodes.unmarkSeason' : 'library.episodes.markSeason')}
        onPress={toggleSeason}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg},
  progress: {flexGrow: 1, gap: spacing.xs},
});

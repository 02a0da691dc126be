import type {Episode} from '@foyer/core/catalogue/episodes';
import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {Day} from '@foyer/core/dates';
import {useRecyclingState} from '@shopify/flash-list';
import {t} from 'i18next';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDate, formatDuration, formatRelativeDay, joinDetails} from '../../i18n/format';
import {colors, radii, sizes, spacing} from '../../styles/theme';
import {Artwork} from '../Artwork';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {GeneratedArtwork} from '../titles/GeneratedArtwork';
import {ScoreLabel} from '../titles/ScoreLabel';
import {Touchable} from '../Touchable';
import {EpisodeCheckbox} from '../tracking/EpisodeCheckbox';

const STILL_SIZE = {width: 120, height: 68};

export function formatAirDate(airDate: Day | null, today: Day): string {
  if (!airDate) {
    return t('title.episodes.noDate');
  }
  return formatRelativeDay(airDate, today) ?? formatDate(airDate, 'short');
}

interface EpisodeRowProps {
  title: TitleCard;
  episode: Episode;
  today: Day;
}

/** An episode with its checkbox. The plot and still are spoilers, so they stay collapsed until tapped. */
export const EpisodeRow = memo(function EpisodeRow({
  title,
  episode,
  today,
}: EpisodeRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [episode.season, episode.number]);
  const name = episode.name ?? t('title.episodes.episode', {number: episode.number});
  const isUnaired = episode.airDate !== null && episode.airDate > today;
  const details = joinDetails([
    formatAirDate(episode.airDate, today),
    episode.runtimeMin && formatDuration(episode.runtimeMin),
  ]);

  const summary = (
    <>
      <Text variant="strong" color="textMuted" style={styles.number}>
        {episode.number}
      </Text>
      <View style={styles.text}>
        <Text variant="strong">{name}</Text>
        <Text variant="detail" color={isUnaired ? 'cyan' : 'textMuted'}>
          {details}
        </Text>
      </View>
      <ScoreLabel score={episode.score} />
    </>
  );

  return (
    <View style={styles.episode}>
      <View style={styles.row}>
        {episode.plot ? (
          <Touchable
            label={t(isExpanded ? 'title.episodes.hidePlot' : 'title.episodes.showPlot', {
              name: joinDetails([name, details, episode.score]),
            })}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.summary}>
            {summary}
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        <EpisodeCheckbox title={title} episode={episode} />
      </View>
      {isExpanded && (
        <View style={styles.spoilers}>
          {episode.stillUrl && (
            <Artwork
              path={episode.stillUrl}
              {...STILL_SIZE}
              style={styles.still}
              fallback={<GeneratedArtwork id={title.id} {...STILL_SIZE} />}
            />
          )}
          <Text variant="detail" color="textSecondary" style={styles.text}>
            {episode.plot}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  episode: {marginHorizontal: sizes.gutter, borderBottomWidth: 1, borderBottomColor: colors.glass},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  number: {minWidth: 22},
  text: {flex: 1, gap: spacing.xxs},
  spoilers: {flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md},
  still: {borderRadius: radii.sm},
});

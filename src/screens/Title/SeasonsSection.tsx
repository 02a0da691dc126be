import type {Episode, SeriesOutline} from '@foyer/core/catalogue/episodes';
import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {listUpNext} from '@foyer/core/library/upNext';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {EpisodeRow} from '../../components/episodes/EpisodeRow';
import {listSeasonNumbers, SeasonPicker} from '../../components/episodes/SeasonPicker';
import {Section} from '../../components/Section';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {SeasonProgress} from '../../components/tracking/SeasonProgress';
import {useToday} from '../../hooks/clock';
import {useLibraryTitle} from '../../hooks/library';
import {useSeasonQuery} from '../../hooks/titles';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {spacing} from '../../styles/theme';
import {EpisodeScoreGrid} from './EpisodeScoreGrid';

/** A longer season shows a preview here and opens in the virtualized Episodes screen. */
const MAX_INLINE_EPISODE_COUNT = 13;
const PREVIEW_EPISODE_COUNT = 8;

/** Returns the episodes from the one before `nextNumber`, or from the first without it. */
function selectPreviewEpisodes(episodes: Episode[], nextNumber?: number): Episode[] {
  const nextIndex = episodes.findIndex(episode => episode.number === nextNumber);
  const startIndex = Math.min(Math.max(nextIndex - 1, 0), episodes.length - PREVIEW_EPISODE_COUNT);
  return episodes.slice(startIndex, startIndex + PREVIEW_EPISODE_COUNT);
}

interface SeasonEpisodesProps {
  title: TitlePage;
  season: number;
  /** The number of the Up next episode, when it is in this season. */
  nextNumber?: number;
}

function SeasonEpisodes({title, season, nextNumber}: SeasonEpisodesProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  return (
    <QueryView query={useSeasonQuery(title.id, season)} skeleton={<ListSkeleton />}>
      {({episodes}) => {
        const isLong = episodes.length > MAX_INLINE_EPISODE_COUNT;
        const shownEpisodes = isLong ? selectPreviewEpisodes(episodes, nextNumber) : episodes;
        return (
          <>
            <Section>
              <SeasonProgress title={title} episodes={episodes} />
            </Section>
            <View>
              {shownEpisodes.map(episode => (
                <EpisodeRow key={episode.number} title={title} episode={episode} today={today} />
              ))}
            </View>
            {isLong && (
              <Section>
                <Button
                  label={t('title.episodes.all', {count: episodes.length})}
                  onPress={() =>
                    navigation.push('Episodes', {id: title.id, season: String(season)})
                  }
                />
              </Section>
            )}
          </>
        );
      }}
    </QueryView>
  );
}

interface SeasonsSectionProps {
  title: TitlePage;
  series: SeriesOutline;
  onLayout(event: LayoutChangeEvent): void;
}

export function SeasonsSection({
  title,
  series,
  onLayout,
}: SeasonsSectionProps): ReactElement | null {
  const {t} = useTranslation();
  const [upNext] = listUpNext([useLibraryTitle(title)], useToday());
  // The value at mount is kept, so that rows do not move while the user ticks them.
  const [nextEpisode] = useState(upNext?.episode);
  const [selectedSeason, setSelectedSeason] = useState(nextEpisode?.season);
  const season = selectedSeason ?? listSeasonNumbers(series.seasons)[0];
  if (season === undefined) {
    return null;
  }
  return (
    <View onLayout={onLayout} style={styles.sections}>
      <Section isFullWidth title={t('title.episodes.title')}>
        <SeasonPicker
          seasons={series.seasons}
          selectedSeason={season}
          onSelect={setSelectedSeason}
        />
        <SeasonEpisodes
          title={title}
          season={season}
          nextNumber={nextEpisode?.season === season ? nextEpisode.number : undefined}
        />
      </Section>
      <EpisodeScoreGrid seasons={series.seasons} />
    </View>
  );
}

const styles = StyleSheet.create({sections: {gap: spacing.xl}});

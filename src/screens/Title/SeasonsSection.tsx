import type {SeriesOutline} from '@foyer/core/catalogue/episodes';
import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {listUpNext} from '@foyer/core/library/upNext';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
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
import {EpisodeScoreGrid} from './EpisodeScoreGrid';

/** A longer season shows a preview here and opens in the virtualized Episodes screen. */
const MAX_INLINE_EPISODE_COUNT = 13;
const PREVIEW_EPISODE_COUNT = 8;

function SeasonEpisodes({title, season}: {title: TitlePage; season: number}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  return (
    <QueryView query={useSeasonQuery(title.id, season)} skeleton={<ListSkeleton />}>
      {({episodes}) => {
        const isLong = episodes.length > MAX_INLINE_EPISODE_COUNT;
        return (
          <>
            <Section>
              <SeasonProgress title={title} episodes={episodes} />
            </Section>
            <View>
              {(isLong ? episodes.slice(0, PREVIEW_EPISODE_COUNT) : episodes).map(episode => (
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

export function SeasonsSection({
  title,
  series,
}: {
  title: TitlePage;
  series: SeriesOutline;
}): ReactElement | null {
  const {t} = useTranslation();
  const [upNext] = listUpNext([useLibraryTitle(title)], useToday());
  const [selectedSeason, setSelectedSeason] = useState(upNext?.episode.season);
  const season = selectedSeason ?? listSeasonNumbers(series.seasons)[0];
  if (season === undefined) {
    return null;
  }
  return (
    <>
      <Section isFullWidth title={t('title.episodes.title')}>
        <SeasonPicker
          seasons={series.seasons}
          selectedSeason={season}
          onSelect={setSelectedSeason}
        />
        <SeasonEpisodes title={title} season={season} />
      </Section>
      <EpisodeScoreGrid seasons={series.seasons} />
    </>
  );
}

import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TitleQueryView} from '../../components/detail/TitleQueryView';
import {EpisodeRow} from '../../components/episodes/EpisodeRow';
import {formatSeasonName, SeasonPicker} from '../../components/episodes/SeasonPicker';
import {Screen} from '../../components/Screen';
import {ScreenList} from '../../components/ScreenList';
import {Section} from '../../components/Section';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {SeasonProgress} from '../../components/tracking/SeasonProgress';
import {useToday} from '../../hooks/clock';
import {useSeasonQuery, useTitleQuery} from '../../hooks/titles';
import {joinDetails} from '../../i18n/format';
import type {ScreenProps} from '../../navigation/routes';
import {spacing} from '../../styles/theme';

function EpisodeList({title, season}: {title: TitlePage; season: number}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const query = useSeasonQuery(title.id, season);
  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {({episodes}) => (
        <ScreenList
          data={episodes}
          keyExtractor={episode => String(episode.number)}
          renderItem={({item}) => <EpisodeRow title={title} episode={item} today={today} />}
          onRefresh={query.refetch}
          ListHeaderComponent={
            <Section>
              <SeasonProgress title={title} episodes={episodes} />
            </Section>
          }
          ListEmptyComponent={<MessageState icon="television" title={t('title.episodes.none')} />}
        />
      )}
    </QueryView>
  );
}

/** A whole season in a virtualized list, for seasons too long for the title page. */
export function EpisodesScreen({route, navigation}: ScreenProps<'Episodes'>): ReactElement {
  const query = useTitleQuery(route.params.id);
  const season = Number(route.params.season);
  return (
    <Screen title={joinDetails([query.data?.name, formatSeasonName(season)])}>
      <TitleQueryView query={query}>
        {title => (
          <View style={styles.body}>
            <SeasonPicker
              seasons={title.series?.seasons ?? []}
              selectedSeason={season}
              onSelect={number => navigation.setParams({season: String(number)})}
            />
            <EpisodeList key={season} title={title} season={season} />
          </View>
        )}
      </TitleQueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({body: {flex: 1, gap: spacing.sm}});

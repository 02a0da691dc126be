import {listCollection} from '@foyer/core/library/collections';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {PosterRow} from '../../components/titles/PosterRow';
import {useLibraryTitles} from '../../hooks/library';
import {syncLibrary} from '../../hooks/librarySync';
import {refetchSavedSearches, useNewMatchCount} from '../../hooks/savedSearches';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {spacing} from '../../styles/theme';
import {CollectionTiles} from './CollectionTiles';
import {SyncStatus} from './SyncStatus';

const WATCHLIST_PREVIEW_COUNT = 20;

function LibraryLinks(): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const newMatchCount = useNewMatchCount();
  const newMatchProps = newMatchCount > 0 && {
    detail: t('library.newMatches', {count: newMatchCount}),
    trailing: <Badge label={String(newMatchCount)} color="cyan" />,
  };
  return (
    <Card style={styles.links}>
      <ListRow
        icon="calendar-month-outline"
        label={t('library.diary.title')}
        onPress={() => navigation.push('Diary')}
      />
      <ListRow
        icon="chart-box-outline"
        label={t('library.review.title')}
        onPress={() => navigation.push('YearReview')}
      />
      <ListRow
        icon="television-play"
        label={t('library.collections.following.title')}
        onPress={() => navigation.push('Collection', {name: 'following'})}
      />
      <ListRow
        icon="format-list-bulleted"
        label={t('lists.title')}
        onPress={() => navigation.push('Lists')}
      />
      <ListRow
        icon="text-search"
        label={t('savedSearches.title')}
        onPress={() => navigation.push('SavedSearches')}
        {...newMatchProps}
      />
    </Card>
  );
}

export function LibraryScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const titles = useLibraryTitles();
  const watchlistCards = useMemo(
    () =>
      listCollection(titles, 'watchlist')
        .slice(0, WATCHLIST_PREVIEW_COUNT)
        .map(title => title.card),
    [titles],
  );
  return (
    <Screen title={t('library.title')}>
      <ScreenScroll onRefresh={() => Promise.all([syncLibrary(), refetchSavedSearches()])}>
        <Section>
          <SyncStatus />
          <CollectionTiles titles={titles} />
        </Section>
        {watchlistCards.length > 0 && (
          <Section
            isFullWidth
            title={t('library.status.watchlist')}
            action={{
              label: t('common.seeAll'),
              onPress: () => navigation.push('Collection', {name: 'watchlist'}),
            }}>
            <PosterRow titles={watchlistCards} />
          </Section>
        )}
        <Section>
          <LibraryLinks />
        </Section>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({links: {gap: spacing.xs, paddingVertical: spacing.sm}});

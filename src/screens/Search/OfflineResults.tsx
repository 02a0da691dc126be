import {isFamilyRating} from '@foyer/core/catalogue/filters';
import {hasActiveFilters} from '@foyer/core/search/filterValues';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenList} from '../../components/ScreenList';
import {Section} from '../../components/Section';
import {ErrorState} from '../../components/states/ErrorState';
import {Text} from '../../components/Text';
import {TitleRow} from '../../components/titles/TitleRow';
import {usePreferences} from '../../hooks/preferences';
import type {SearchQuery, SearchValues} from '../../hooks/search';
import {findRecentTitles, useRecentSearches} from '../../store/recentSearches';

interface OfflineResultsProps {
  search: SearchValues;
  query: SearchQuery;
}

/** The results of recent searches, for when the server is unreachable. */
export function OfflineResults({search, query}: OfflineResultsProps): ReactElement {
  const {t} = useTranslation();
  const {family, ...otherFilters} = search.filters;
  const isFamilyOnly = usePreferences().familyMode || family;
  const searches = useRecentSearches(state => state.searches);
  const titles = findRecentTitles(searches, search.query).filter(
    title => !isFamilyOnly || isFamilyRating(title.ageRating),
  );

  return (
    <ScreenList
      data={titles}
      keyExtractor={title => title.id}
      renderItem={({item}) => <TitleRow title={item} />}
      onRefresh={query.refetch}
      ListHeaderComponent={
        hasActiveFilters(otherFilters) && titles.length > 0 ? (
          <Section>
            <Text variant="detail" color="textSecondary">
              {t('search.offlineFilters')}
            </Text>
          </Section>
        ) : null
      }
      ListEmptyComponent={
        query.error && <ErrorState error={query.error} onRetry={() => query.refetch()} />
      }
    />
  );
}

import type {SavedSearchPage} from '@foyer/core/search/savedSearches';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {describeSearch} from '../../components/search/describeSearch';
import {SearchSummary} from '../../components/search/SearchSummary';
import {TitleResults} from '../../components/search/TitleResults';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {useClearNewMatches, useSavedSearchQuery} from '../../hooks/savedSearches';
import {useSearchQuery} from '../../hooks/search';
import type {ScreenProps} from '../../navigation/routes';

function SavedSearchResults({search}: {search: SavedSearchPage}): ReactElement {
  const query = useSearchQuery(search);
  const {mutate: clearNewMatches} = useClearNewMatches();
  useEffect(() => {
    if (search.newMatchIds.length > 0) {
      clearNewMatches(search.id);
    }
  }, [search, clearNewMatches]);

  return (
    <TitleResults
      query={query}
      newTitles={search.newMatches}
      header={<SearchSummary search={search} isSaved />}
    />
  );
}

export function SavedSearchScreen({route}: ScreenProps<'SavedSearch'>): ReactElement {
  const {t} = useTranslation();
  const query = useSavedSearchQuery(route.params.id);
  return (
    <Screen title={query.data ? describeSearch(query.data) : t('savedSearches.singularTitle')}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {search => <SavedSearchResults search={search} />}
      </QueryView>
    </Screen>
  );
}

import type {SavedSearchPage} from '@foyer/core/search/savedSearches';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {describeSearch} from '../../components/search/describeSearch';
import {SearchSummary} from '../../components/search/SearchSummary';
import {TitleResults} from '../../components/search/TitleResults';
import {GuestScreen} from '../../components/states/GuestScreen';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {useClearNewMatchesMutation, useSavedSearchQuery} from '../../hooks/savedSearches';
import {useSearchQuery} from '../../hooks/search';
import {useIsSignedIn} from '../../hooks/session';
import type {ScreenProps} from '../../navigation/routes';

function SavedSearchResults({search}: {search: SavedSearchPage}): ReactElement {
  const query = useSearchQuery(search);
  const {mutate: clearNewMatches} = useClearNewMatchesMutation();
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
  if (!useIsSignedIn()) {
    return <GuestScreen feature="savedSearches" />;
  }
  return (
    <Screen title={query.data ? describeSearch(query.data) : t('savedSearches.singularTitle')}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {search => <SavedSearchResults search={search} />}
      </QueryView>
    </Screen>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {GuestScreen} from '../../components/states/GuestScreen';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {useSavedSearchesQuery} from '../../hooks/savedSearches';
import {useIsSignedIn} from '../../hooks/session';
import {openSearch} from '../../navigation/rootNavigation';
import {SavedSearchRow} from './SavedSearchRow';

function SavedSearchList(): ReactElement {
  const {t} = useTranslation();
  const query = useSavedSearchesQuery();
  return (
    <ScreenScroll onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ListSkeleton />}>
        {searches =>
          searches.length === 0 ? (
            <MessageState
              icon="bell-plus-outline"
              title={t('savedSearches.emptyTitle')}
              message={t('savedSearches.emptyMessage')}
              action={{label: t('savedSearches.openSearch'), onPress: openSearch}}
            />
          ) : (
            <Section>
              {searches.map(search => (
                <SavedSearchRow key={search.id} search={search} />
              ))}
            </Section>
          )
        }
      </QueryView>
    </ScreenScroll>
  );
}

export function SavedSearchesScreen(): ReactElement {
  const {t} = useTranslation();
  if (!useIsSignedIn()) {
    return <GuestScreen feature="savedSearches" />;
  }
  return (
    <Screen isNarrow title={t('savedSearches.title')}>
      <SavedSearchList />
    </Screen>
  );
}

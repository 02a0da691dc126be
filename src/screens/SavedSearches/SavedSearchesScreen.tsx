import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {SignInPrompt} from '../../components/states/SignInPrompt';
import {ListSkeleton} from '../../components/states/Skeleton';
import {useSavedSearchesQuery} from '../../hooks/savedSearches';
import {openSearch} from '../../navigation/rootNavigation';
import {useSession} from '../../store/session';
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
              message={t('savedSearches.explanation')}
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
  const isSignedIn = useSession(state => state.token !== null);
  return (
    <Screen title={t('savedSearches.title')}>
      {isSignedIn ? (
        <SavedSearchList />
      ) : (
        <SignInPrompt
          title={t('savedSearches.signInTitle')}
          message={t('savedSearches.explanation')}
        />
      )}
    </Screen>
  );
}

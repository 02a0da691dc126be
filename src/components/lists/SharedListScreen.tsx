import type {SharedList} from '@foyer/core/lists/list';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsSignedIn} from '../../hooks/session';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {hasErrorCode} from '../../services/api';
import {Screen} from '../Screen';
import {GuestScreen} from '../states/GuestScreen';
import {MessageState} from '../states/MessageState';
import {QueryView} from '../states/QueryView';
import {ListSkeleton} from '../states/Skeleton';

interface SharedListScreenProps {
  query: UseQueryResult<SharedList>;
  children(list: SharedList): ReactNode;
}

/** A screen about one list. It hides the cached list once that is deleted or the user is removed. */
export function SharedListScreen({query, children}: SharedListScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  if (!useIsSignedIn()) {
    return <GuestScreen feature="lists" />;
  }
  return (
    <Screen
      isNarrow
      title={query.data?.name ?? t('lists.fallbackName')}
      offlineMessage={t('lists.offline')}>
      {hasErrorCode(query.error, 'list_not_found') ? (
        <MessageState
          icon="playlist-remove"
          title={t('lists.unavailable')}
          message={query.error.message}
          action={{label: t('lists.showLists'), onPress: () => navigation.popTo('Lists')}}
        />
      ) : (
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {children}
        </QueryView>
      )}
    </Screen>
  );
}

import type {SharedList} from '@foyer/core/lists/list';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {hasErrorCode} from '../../services/api';
import {MessageState} from '../states/MessageState';
import {QueryView} from '../states/QueryView';
import {ListSkeleton} from '../states/Skeleton';

interface ListQueryViewProps {
  query: UseQueryResult<SharedList>;
  children(list: SharedList): ReactNode;
}

/** A QueryView that hides the cached list once it is deleted or the user is removed from it. */
export function ListQueryView({query, children}: ListQueryViewProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  if (hasErrorCode(query.error, 'list_not_found')) {
    return (
      <MessageState
        icon="playlist-remove"
        title={t('lists.unavailable')}
        message={query.error.message}
        action={{label: t('lists.showLists'), onPress: () => navigation.popTo('Lists')}}
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<ListSkeleton />}>
      {children}
    </QueryView>
  );
}

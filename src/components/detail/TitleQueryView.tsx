import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {QueryView} from '../states/QueryView';
import {ListSkeleton} from '../states/Skeleton';
import {DetailError} from './DetailError';

interface TitleQueryViewProps {
  query: UseQueryResult<TitlePage>;
  children(title: TitlePage): ReactNode;
}

/** A QueryView for the screens that belong to one title. */
export function TitleQueryView({query, children}: TitleQueryViewProps): ReactElement {
  return (
    <QueryView query={query} skeleton={<ListSkeleton />} ErrorComponent={DetailError}>
      {children}
    </QueryView>
  );
}

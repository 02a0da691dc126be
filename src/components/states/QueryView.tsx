import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ErrorState} from './ErrorState';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & {refetch(): unknown};
  skeleton: ReactNode;
  ErrorComponent?: typeof ErrorState;
  children(data: Data): ReactNode;
}

/** Renders a query's data, else its error, else `skeleton`. Cached data outranks a failed refetch. */
export function QueryView<Data>({
  query,
  skeleton,
  ErrorComponent = ErrorState,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorComponent error={query.error} onRetry={() => query.refetch()} />
  ) : (
    skeleton
  );
}

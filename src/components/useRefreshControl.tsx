import type {RefetchOptions} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {showError} from '../services/notices';
import {colors} from '../styles/theme';

/** A query's `refetch` fits: the options make it reject, so that its failure is shown. */
export type RefreshHandler = (options: RefetchOptions) => Promise<unknown>;

/** Returns a pull-to-refresh control that spins until `onRefresh` settles. */
export function useRefreshControl(
  onRefresh?: RefreshHandler,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  const startRefresh = (): void => {
    setIsRefreshing(true);
    onRefresh({throwOnError: true})
      .catch(showError)
      .finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.text}
      colors={[colors.violet]}
      progressBackgroundColor={colors.panelRaised}
    />
  );
}

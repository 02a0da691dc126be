import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useBottomInset} from '../navigation/layout';
import {colors, spacing} from '../styles/theme';
import {ErrorState} from './states/ErrorState';
import {type RefreshHandler, useRefreshControl} from './useRefreshControl';

export interface ScreenListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'contentContainerStyle'
> {
  onRefresh?: RefreshHandler;
  /** An infinite query whose next page loads near the end of the list. */
  paging?: UseInfiniteQueryResult;
  horizontalPadding?: number;
}

function PagingFooter({paging}: {paging: UseInfiniteQueryResult}): ReactElement {
  const {t} = useTranslation();
  if (paging.isFetchNextPageError && !paging.isFetching) {
    return <ErrorState error={paging.error} onRetry={() => paging.fetchNextPage()} />;
  }
  return (
    <ActivityIndicator
      accessibilityLabel={t('common.loading')}
      color={colors.textMuted}
      style={styles.spinner}
    />
  );
}

/** A screen's virtualized list, with pull to refresh, paging and scroll-to-top on a tab press. */
export function ScreenList<Item>({
  onRefresh,
  paging,
  horizontalPadding,
  ListFooterComponent,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  const loadNextPage = (): void => {
    if (paging?.hasNextPage && !paging.isFetchingNextPage) {
      void paging.fetchNextPage();
    }
  };

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={{
        paddingBottom: useBottomInset(),
        paddingHorizontal: horizontalPadding,
      }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={
        paging?.hasNextPage ? <PagingFooter paging={paging} /> : ListFooterComponent
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({spinner: {padding: spacing.xl}});

import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SearchQuery} from '../../hooks/search';
import {Badge} from '../Badge';
import {ScreenList} from '../ScreenList';
import {MessageState} from '../states/MessageState';
import {QueryView} from '../states/QueryView';
import {ListSkeleton} from '../states/Skeleton';
import {useOpenTitle} from '../titles/TitleLink';
import {TitleRow} from '../titles/TitleRow';

interface TitleResultsProps {
  query: SearchQuery;
  header: ReactElement;
  /** Listed first, each with a badge. */
  newTitles?: TitleCard[];
  onOpenTitle?(): void;
  onClearFilters?(): void;
}

export function TitleResults({
  query,
  header,
  newTitles = [],
  onOpenTitle,
  onClearFilters,
}: TitleResultsProps): ReactElement {
  const {t} = useTranslation();
  const openTitle = useOpenTitle();
  const foundTitles = query.data?.pages.flatMap(page => page.titles) ?? [];
  const titlesById = new Map([...newTitles, ...foundTitles].map(title => [title.id, title]));

  return (
    <ScreenList
      data={[...titlesById.values()]}
      keyExtractor={title => title.id}
      renderItem={({item, index}) => (
        <TitleRow
          title={item}
          description={index < newTitles.length ? t('savedSearches.newMatch') : undefined}
          onPress={() => {
            onOpenTitle?.();
            openTitle(item);
          }}>
          {index < newTitles.length && <Badge label={t('savedSearches.newMatch')} color="cyan" />}
        </TitleRow>
      )}
      paging={query}
      onRefresh={query.refetch}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {() => (
            <MessageState
              icon="magnify-close"
              title={t('search.noMatches')}
              message={t('search.noMatchesHint')}
              action={onClearFilters && {label: t('common.clearFilters'), onPress: onClearFilters}}
            />
          )}
        </QueryView>
      }
    />
  );
}

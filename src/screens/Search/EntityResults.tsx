import type {EntityCard} from '@foyer/core/search/search';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Portrait} from '../../components/Portrait';
import {ScreenList} from '../../components/ScreenList';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {StudioLogo} from '../../components/StudioLogo';
import type {SearchQuery} from '../../hooks/search';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {sizes} from '../../styles/theme';

interface EntityResultsProps {
  group: 'people' | 'studios';
  query: SearchQuery;
  onOpenEntity(): void;
}

export function EntityResults({group, query, onOpenEntity}: EntityResultsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const openEntity = ({id}: EntityCard): void => {
    onOpenEntity();
    navigation.push(group === 'people' ? 'Person' : 'Studio', {id});
  };

  return (
    <ScreenList
      data={query.data?.pages[0]?.[group] ?? []}
      keyExtractor={entity => entity.id}
      horizontalPadding={sizes.gutter}
      renderItem={({item}) => (
        <ListRow
          label={item.name}
          detail={item.description}
          leading={
            group === 'people' ? (
              <Portrait name={item.name} path={item.imageUrl} size={56} />
            ) : (
              <StudioLogo name={item.name} path={item.imageUrl} height={48} />
            )
          }
          onPress={() => openEntity(item)}
        />
      )}
      onRefresh={query.refetch}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <QueryView query={query} skeleton={<ListSkeleton />}>
          {() => (
            <MessageState
              icon="magnify-close"
              title={t(`search.noEntities.${group}`)}
              message={t('search.noMatchesHint')}
            />
          )}
        </QueryView>
      }
    />
  );
}

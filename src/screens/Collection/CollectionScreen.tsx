import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {
  COLLECTION_NAMES,
  type CollectionName,
  listCollection,
} from '@foyer/core/library/collections';
import {foldText} from '@foyer/core/text';
import {type ReactElement, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchField} from '../../components/forms/SearchField';
import {Screen} from '../../components/Screen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {MessageState} from '../../components/states/MessageState';
import {Text} from '../../components/Text';
import {PosterGrid, PosterGridSkeleton} from '../../components/titles/PosterGrid';
import {Toolbar} from '../../components/Toolbar';
import {EmptyLibraryState} from '../../components/tracking/EmptyLibraryState';
import {useLibraryTitles} from '../../hooks/library';
import {syncLibrary} from '../../hooks/librarySync';
import type {ScreenProps} from '../../navigation/routes';
import {NotFoundScreen} from '../NotFound/NotFoundScreen';
import {COLLECTION_STYLES} from './collectionStyles';

/** A shorter collection fits on about one screen and needs no filter. */
const MIN_FILTERABLE_COUNT = 13;

function Collection({name}: {name: CollectionName}): ReactElement {
  const {t} = useTranslation();
  const libraryTitles = useLibraryTitles();
  const [filterText, setFilterText] = useState('');
  const query = useDeferredValue(foldText(filterText.trim()));

  const titles = useMemo(() => listCollection(libraryTitles, name), [libraryTitles, name]);
  const cards = useMemo(
    () =>
      titles.map(({card}) => card).filter(card => !query || foldText(card.name).includes(query)),
    [titles, query],
  );
  const ratingsById = useMemo(
    () => new Map(titles.map(({card, trackState}) => [card.id, trackState.fields.rating])),
    [titles],
  );
  const getRatingCaption = ({id}: TitleCard): string =>
    t('library.rating.stars', {count: ratingsById.get(id) ?? 0});

  const emptyState = query ? (
    <MessageState
      icon="magnify"
      title={t('library.collection.noMatches')}
      message={t('library.collection.noMatchesMessage')}
    />
  ) : (
    <EmptyLibraryState
      icon={COLLECTION_STYLES[name].icon}
      title={t(`library.collections.${name}.emptyTitle`)}
      message={t(`library.collections.${name}.emptyMessage`)}
      isOpenToGuests={name === 'watchlist'}
      skeleton={<PosterGridSkeleton />}
    />
  );

  return (
    <Screen
      title={t(`library.collections.${name}.title`)}
      actions={
        titles.length > 0 && (
          <Text variant="detail" color="textMuted">
            {t('common.titleCount', {count: titles.length})}
          </Text>
        )
      }>
      {(titles.length >= MIN_FILTERABLE_COUNT || filterText !== '') && (
        <Toolbar>
          <SearchField
            label={t('library.collection.filter')}
            value={filterText}
            onChangeText={setFilterText}
          />
        </Toolbar>
      )}
      {cards.length > 0 ? (
        <PosterGrid
          titles={cards}
          getCaption={name === 'ratings' ? getRatingCaption : undefined}
          onRefresh={syncLibrary}
        />
      ) : (
        <ScreenScroll onRefresh={syncLibrary}>{emptyState}</ScreenScroll>
      )}
    </Screen>
  );
}

export function CollectionScreen({route}: ScreenProps<'Collection'>): ReactElement {
  const name = COLLECTION_NAMES.find(candidate => candidate === route.params.name);
  return name ? <Collection name={name} /> : <NotFoundScreen />;
}

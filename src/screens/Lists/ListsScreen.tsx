import {inviteCodeSchema, listNameSchema, type ListSummary} from '@foyer/core/lists/list';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {SingleFieldSheet} from '../../components/forms/SingleFieldSheet';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenList} from '../../components/ScreenList';
import {GuestScreen} from '../../components/states/GuestScreen';
import {MessageState} from '../../components/states/MessageState';
import {QueryView} from '../../components/states/QueryView';
import {ListSkeleton} from '../../components/states/Skeleton';
import {Poster} from '../../components/titles/Poster';
import {ROW_POSTER_WIDTH} from '../../components/titles/TitleRow';
import {Toolbar} from '../../components/Toolbar';
import {useCreateListMutation, useListsQuery} from '../../hooks/lists';
import {useIsSignedIn} from '../../hooks/session';
import {joinDetails} from '../../i18n/format';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {runAsMember} from '../../services/memberActions';
import {sizes} from '../../styles/theme';

function SummaryRow({list}: {list: ListSummary}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const cover = list.latestTitle ?? {id: list.id, name: list.name, year: null, posterUrl: null};
  return (
    <ListRow
      label={list.name}
      detail={joinDetails([
        t('common.titleCount', {count: list.itemCount}),
        t('lists.memberCount', {count: list.memberCount}),
      ])}
      leading={<Poster title={cover} width={ROW_POSTER_WIDTH} />}
      onPress={() => navigation.push('List', {id: list.id})}
    />
  );
}

function ListSummaries(): ReactElement {
  const {t} = useTranslation();
  const query = useListsQuery();
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {lists => (
        <ScreenList
          data={lists}
          keyExtractor={list => list.id}
          renderItem={({item}) => <SummaryRow list={item} />}
          horizontalPadding={sizes.gutter}
          onRefresh={query.refetch}
          ListEmptyComponent={
            <MessageState
              icon="playlist-play"
              title={t('lists.emptyTitle')}
              message={t('lists.emptyMessage')}
            />
          }
        />
      )}
    </QueryView>
  );
}

export function ListsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const isSignedIn = useIsSignedIn();
  const createList = useCreateListMutation();
  const [openSheet, setOpenSheet] = useState<'create' | 'join'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const submitName = async (name: string): Promise<void> => {
    const {id} = await createList.mutateAsync(name);
    closeSheet();
    navigation.push('List', {id});
  };
  const submitCode = (inviteCode: string): void => {
    closeSheet();
    navigation.push('ListInvite', {inviteCode});
  };

  if (!isSignedIn) {
    return <GuestScreen feature="lists" />;
  }
  return (
    <Screen isNarrow title={t('lists.title')} offlineMessage={t('lists.offline')}>
      <Toolbar>
        <ButtonRow>
          <Button
            variant="primary"
            icon="plus"
            label={t('lists.newList')}
            onPress={() => runAsMember(() => setOpenSheet('create'))}
          />
          <Button label={t('lists.invite.enterCode')} onPress={() => setOpenSheet('join')} />
        </ButtonRow>
      </Toolbar>
      <ListSummaries />
      <SingleFieldSheet
        title={t('lists.newList')}
        isVisible={openSheet === 'create'}
        onDismiss={closeSheet}
        label={t('lists.name')}
        schema={listNameSchema}
        submitLabel={t('lists.create')}
        onSubmit={submitName}
      />

      <SingleFieldSheet
        title={t('lists.invite.enterCode')}
        isVisible={openSheet === 'join'}
        onDismiss={closeSheet}
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('lists.invite.code')}
        schema={inviteCodeSchema}
        submitLabel={t('common.continue')}
        onSubmit={submitCode}
      />
    </Screen>
  );
}

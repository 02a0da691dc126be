import {listNameSchema, type SharedList} from '@foyer/core/lists/list';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {SingleFieldSheet} from '../../components/forms/SingleFieldSheet';
import {SharedListScreen} from '../../components/lists/SharedListScreen';
import {ScreenScroll} from '../../components/ScreenScroll';
import {Section} from '../../components/Section';
import {
  useDeleteListMutation,
  useListQuery,
  useRemoveMemberMutation,
  useRenameListMutation,
} from '../../hooks/lists';
import type {ScreenProps} from '../../navigation/routes';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {runAsMember} from '../../services/memberActions';
import {showError} from '../../services/notices';
import {useSession} from '../../store/session';
import {MembersSection} from './MembersSection';

function RenameButton({list}: {list: SharedList}): ReactElement {
  const {t} = useTranslation();
  const renameList = useRenameListMutation(list.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  return (
    <>
      <Button
        label={t('lists.settings.rename')}
        onPress={() => runAsMember(() => setIsSheetVisible(true))}
      />
      <SingleFieldSheet
        title={t('lists.settings.rename')}
        isVisible={isSheetVisible}
        onDismiss={closeSheet}
        label={t('lists.name')}
        defaultValue={list.name}
        schema={listNameSchema}
        submitLabel={t('common.save')}
        onSubmit={name => renameList.mutateAsync(name).then(closeSheet)}
      />
    </>
  );
}

/** Deletes the list for its owner, and leaves it for an editor. */
function DeleteOrLeaveButton({list, userId}: {list: SharedList; userId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const deleteList = useDeleteListMutation(list.id);
  const removeMember = useRemoveMemberMutation(list.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const action = list.role === 'owner' ? 'delete' : 'leave';
  const label = t(`lists.settings.${action}`);

  const confirmAction = (): void => {
    setIsSheetVisible(false);
    const request =
      action === 'delete' ? deleteList.mutateAsync() : removeMember.mutateAsync(userId);
    request.then(() => navigation.popTo('Lists'), showError);
  };

  return (
    <>
      <Button
        variant="danger"
        label={label}
        isLoading={deleteList.isPending || removeMember.isPending}
        onPress={() => runAsMember(() => setIsSheetVisible(true))}
      />
      <ConfirmSheet
        title={label}
        message={t(`lists.settings.${action}Message`, {name: list.name})}
        confirmLabel={label}
        isVisible={isSheetVisible}
        onConfirm={confirmAction}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function ListSettingsScreen({route}: ScreenProps<'ListSettings'>): ReactElement {
  const userId = useSession(state => state.account?.id);
  const query = useListQuery(route.params.id);
  return (
    <SharedListScreen query={query}>
      {list => (
        <ScreenScroll onRefresh={query.refetch}>
          <MembersSection list={list} />
          <Section>
            {list.role === 'owner' && <RenameButton list={list} />}
            {userId !== undefined && <DeleteOrLeaveButton list={list} userId={userId} />}
          </Section>
        </ScreenScroll>
      )}
    </SharedListScreen>
  );
}

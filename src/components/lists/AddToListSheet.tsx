import {listNameSchema, type ListSummary} from '@foyer/core/lists/list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCreateListMutation, useListItemMutation, useListsQuery} from '../../hooks/lists';
import {useIsSignedIn} from '../../hooks/session';
import {getErrorMessage} from '../../services/api';
import {useAddToList} from '../../store/addToList';
import {spacing} from '../../styles/theme';
import {ErrorText} from '../forms/ErrorText';
import {SingleFieldForm} from '../forms/SingleFieldForm';
import {Icon} from '../Icon';
import {Sheet} from '../Sheet';
import {QueryView} from '../states/QueryView';
import {ListSkeleton} from '../states/Skeleton';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

function ListCheckbox({list, titleId}: {list: ListSummary; titleId: string}): ReactElement {
  const {mutate, isPending, variables, error} = useListItemMutation();
  const isChecked = isPending ? variables.isOnList : list.hasTitle;
  return (
    <>
      <Touchable
        role="checkbox"
        label={list.name}
        aria-checked={isChecked}
        disabled={isPending}
        onPress={() => mutate({listId: list.id, titleId, isOnList: !isChecked})}
        style={styles.checkbox}>
        <Icon
          name={isChecked ? 'check-circle' : 'circle-outline'}
          size={24}
          color={isChecked ? 'success' : 'textMuted'}
        />
        <Text variant="strong" style={styles.name}>
          {list.name}
        </Text>
      </Touchable>
      <ErrorText message={error && getErrorMessage(error)} />
    </>
  );
}

function ListChooser({titleId}: {titleId: string}): ReactElement {
  const {t} = useTranslation();
  const createList = useCreateListMutation();
  const setItem = useListItemMutation();

  const createListWithTitle = async (name: string): Promise<void> => {
    const list = await createList.mutateAsync(name);
    await setItem.mutateAsync({listId: list.id, titleId, isOnList: true});
  };

  return (
    <QueryView query={useListsQuery(titleId)} skeleton={<ListSkeleton rowCount={2} />}>
      {lists => (
        <>
          {lists.length > 0 && (
            <View>
              {lists.map(list => (
                <ListCheckbox key={list.id} list={list} titleId={titleId} />
              ))}
            </View>
          )}
          <SingleFieldForm
            label={t('lists.newList')}
            schema={listNameSchema}
            submitLabel={t('lists.createAndAdd')}
            onSubmit={createListWithTitle}
          />
        </>
      )}
    </QueryView>
  );
}

/** Rendered once for the app, so it stays open when a rotation remounts the title screen. */
export function AddToListSheet(): ReactElement {
  const {t} = useTranslation();
  const {titleId, isVisible} = useAddToList();
  const isSignedIn = useIsSignedIn();
  return (
    <Sheet
      title={t('lists.addToList')}
      isVisible={isVisible && isSignedIn}
      onDismiss={() => useAddToList.setState({isVisible: false})}>
      <ListChooser key={titleId} titleId={titleId} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  checkbox: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  name: {flex: 1},
});

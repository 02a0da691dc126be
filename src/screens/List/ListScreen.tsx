import type {ListItem, SharedList} from '@foyer/core/lists/list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {JoinCodeCard} from '../../components/JoinCodeCard';
import {ListRow} from '../../components/ListRow';
import {SharedListScreen} from '../../components/lists/SharedListScreen';
import {ScreenList} from '../../components/ScreenList';
import {MessageState} from '../../components/states/MessageState';
import {Text} from '../../components/Text';
import {TitleRow} from '../../components/titles/TitleRow';
import {useIsOnline} from '../../hooks/connection';
import {useListItemMutation, useListQuery} from '../../hooks/lists';
import {openSearch} from '../../navigation/rootNavigation';
import {LINK_PREFIX, type ScreenProps} from '../../navigation/routes';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {runAsMember} from '../../services/memberActions';
import {showError} from '../../services/notices';
import {sizes, spacing} from '../../styles/theme';

function ListHeader({list}: {list: SharedList}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {id, name, inviteCode: code} = list;
  return (
    <View style={styles.header}>
      {code !== null && (
        <JoinCodeCard
          label={t('lists.invite.code')}
          code={code}
          invitation={t('lists.invite.text', {name, code, link: `${LINK_PREFIX}list/${code}`})}
        />
      )}
      <ListRow
        icon="account-multiple-outline"
        label={t('lists.settings.open')}
        detail={t('lists.memberCount', {count: list.members.length})}
        onPress={() => navigation.push('ListSettings', {id})}
      />
    </View>
  );
}

function ItemRow({listId, item}: {listId: string; item: ListItem}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {mutate, isPending} = useListItemMutation();
  const {title, addedByName} = item;
  const attribution = t('lists.items.addedBy', {
    name: addedByName ?? t('lists.items.formerMember'),
  });
  const removeItem = (): void =>
    mutate({listId, titleId: title.id, isOnList: false}, {onError: showError});
  return (
    <TitleRow
      title={title}
      description={attribution}
      trailing={
        <IconButton
          icon="minus"
          label={t('common.removeNamed', {name: title.name})}
          disabled={isPending || !isOnline}
          onPress={() => runAsMember(removeItem)}
        />
      }>
      <Text variant="detail" color="textSecondary" numberOfLines={1}>
        {attribution}
      </Text>
    </TitleRow>
  );
}

export function ListScreen({route}: ScreenProps<'List'>): ReactElement {
  const {t} = useTranslation();
  const query = useListQuery(route.params.id);
  return (
    <SharedListScreen query={query}>
      {list => (
        <ScreenList
          data={list.items}
          keyExtractor={item => item.title.id}
          renderItem={({item}) => <ItemRow listId={list.id} item={item} />}
          onRefresh={query.refetch}
          ListHeaderComponent={<ListHeader list={list} />}
          ListEmptyComponent={
            <MessageState
              icon="playlist-plus"
              title={t('lists.items.emptyTitle')}
              message={t('lists.items.emptyMessage')}
              action={{label: t('lists.items.find'), onPress: openSearch}}
            />
          }
        />
      )}
    </SharedListScreen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm},
});

import type {SavedSearch} from '@foyer/core/search/savedSearches';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {describeFilters} from '../../components/filters/describeFilters';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {describeSearch} from '../../components/search/describeSearch';
import {useDeleteSavedSearchMutation} from '../../hooks/savedSearches';
import {useStackNavigation} from '../../navigation/useStackNavigation';
import {getErrorMessage} from '../../services/api';
import {runAsMember} from '../../services/memberActions';
import {spacing} from '../../styles/theme';

export function SavedSearchRow({search}: {search: SavedSearch}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteSavedSearchMutation();
  const name = describeSearch(search);
  const count = search.newMatchIds.length;

  return (
    <Card style={styles.row}>
      <View style={styles.link}>
        <ListRow
          label={name}
          detail={describeFilters(search.filters)}
          trailing={false}
          onPress={() => navigation.push('SavedSearch', {id: search.id})}
        />
      </View>
      {count > 0 && (
        <View>
          <Badge label={t('savedSearches.newMatchCount', {count})} color="cyan" />
        </View>
      )}
      <IconButton
        icon="trash-can-outline"
        label={t('savedSearches.deleteNamed', {name})}
        onPress={() => runAsMember(() => setIsConfirming(true))}
      />
      <ConfirmSheet
        title={t('savedSearches.deleteTitle')}
        message={t('savedSearches.deleteMessage', {name})}
        confirmLabel={t('savedSearches.delete')}
        isVisible={isConfirming}
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(search.id)}
        onDismiss={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm},
  link: {flex: 1},
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePreferences} from '../../hooks/preferences';
import {useSaveSearchMutation} from '../../hooks/savedSearches';
import type {SearchValues} from '../../hooks/search';
import {runAsMember} from '../../services/memberActions';
import {showNotice} from '../../services/notices';
import {sizes, spacing} from '../../styles/theme';
import {Button} from '../Button';
import {describeFilters} from '../filters/describeFilters';
import {Text} from '../Text';

interface SearchSummaryProps {
  search: SearchValues;
  isSaved?: boolean;
}

/** The active filters and the Save search action, above a list of results. */
export function SearchSummary({search, isSaved}: SearchSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {familyMode} = usePreferences();
  const {mutate, isPending} = useSaveSearchMutation();
  const {endsBy, ...filters} = search.filters;
  const savedMessage = t(endsBy ? 'savedSearches.savedWithoutEndsBy' : 'savedSearches.saved');
  const saveSearch = (): void =>
    mutate({...search, filters}, {onSuccess: () => showNotice(savedMessage)});

  return (
    <View style={styles.row}>
      <Text variant="detail" color="textSecondary" style={styles.filters}>
        {describeFilters({...search.filters, family: familyMode || filters.family})}
      </Text>
      {!isSaved && (
        <Button
          variant="link"
          icon="bell-plus-outline"
          label={t('savedSearches.save')}
          isLoading={isPending}
          onPress={() => runAsMember(saveSearch)}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
  },
  filters: {flex: 1, paddingVertical: spacing.xs},
  action: {maxWidth: '60%'},
});

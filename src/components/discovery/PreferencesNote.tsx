import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {usePreferenceFilters} from '../../hooks/discoveryParams';
import {joinDetails} from '../../i18n/format';
import {openProfile} from '../../navigation/rootNavigation';
import {sizes, spacing} from '../../styles/theme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** Says which preferences narrow the screen, and links to them. Renders nothing without any. */
export function PreferencesNote(): ReactElement | null {
  const {t} = useTranslation();
  const {genres, languages, family} = usePreferenceFilters();
  const summary = joinDetails([
    family && t('filters.family'),
    genres.join(', '),
    languages.join(', '),
  ]);
  if (!summary) {
    return null;
  }
  return (
    <Touchable
      label={t('discovery.preferences.label', {summary})}
      onPress={openProfile}
      style={styles.note}>
      <Icon name="tune-variant" size={16} color="textMuted" />
      <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.summary}>
        {summary}
      </Text>
      <Text variant="label" color="link">
        {t('discovery.preferences.change')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
  },
  summary: {flex: 1},
});

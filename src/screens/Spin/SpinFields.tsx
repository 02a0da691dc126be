import {GENRES} from '@foyer/core/catalogue/vocabulary';
import {listCatalogueDecades} from '@foyer/core/discovery/years';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MinScoreField} from '../../components/filters/RangeFields';
import {createFilterOptions, createOptions} from '../../components/forms/options';
import {SelectField} from '../../components/forms/SelectField';
import {Section} from '../../components/Section';
import {useToday} from '../../hooks/clock';
import {usePreferences} from '../../hooks/preferences';
import type {SpinFilters} from '../../hooks/spin';
import {formatDecade} from '../../i18n/format';
import {spacing} from '../../styles/theme';

interface SpinFieldsProps {
  filters: SpinFilters;
  onChange(changes: SpinFilters): void;
}

export function SpinFields({filters, onChange}: SpinFieldsProps): ReactElement {
  const {t} = useTranslation();
  const hasPreferredGenres = usePreferences().prefGenres.length > 0;
  const decades = listCatalogueDecades(Number.parseInt(useToday(), 10));

  return (
    <Section>
      <View style={styles.row}>
        <View style={styles.field}>
          <SelectField
            label={t('discovery.spin.genre')}
            options={[
              {
                value: undefined,
                label: t(hasPreferredGenres ? 'discovery.spin.preferredGenres' : 'common.any'),
              },
              ...createOptions(GENRES),
            ]}
            value={filters.genres?.[0]}
            onChange={genre => onChange({genres: genre && [genre]})}
          />
        </View>
        <View style={styles.field}>
          <SelectField
            label={t('filters.decade')}
            options={createFilterOptions(decades, formatDecade)}
            value={filters.decade}
            onChange={decade => onChange({decade})}
          />
        </View>
      </View>
      <MinScoreField values={filters} onChange={onChange} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  field: {flexGrow: 1, flexBasis: 140},
});

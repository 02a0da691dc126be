import {FIRST_CATALOGUE_YEAR, titleKindSchema} from '@foyer/core/catalogue/titleCard';
import {AGE_RATINGS, COMMON_LANGUAGES, GENRES} from '@foyer/core/catalogue/vocabulary';
import {listCatalogueDecades, listCatalogueYears} from '@foyer/core/discovery/years';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentMinute} from '../../hooks/clock';
import {formatDecade} from '../../i18n/format';
import {spacing} from '../../styles/theme';
import {Field} from '../forms/Field';
import {MultiSelectChips} from '../forms/MultiSelectChips';
import {createFilterOptions, createOptions} from '../forms/options';
import {SelectField} from '../forms/SelectField';
import {SegmentedControl} from '../SegmentedControl';
import type {FilterFieldProps} from './filterFieldProps';

/** Announced titles have years this far ahead. */
const FUTURE_YEAR_COUNT = 2;

/** The filters that are chosen from lists. A decade and a year range replace each other. */
export function ChoiceFields({values, onChange}: FilterFieldProps): ReactElement {
  const {t} = useTranslation();
  const lastYear = useCurrentMinute().getFullYear() + FUTURE_YEAR_COUNT;
  const years = listCatalogueYears(lastYear);
  const decades = listCatalogueDecades(lastYear);
  const {yearFrom = FIRST_CATALOGUE_YEAR, yearTo = lastYear} = values;

  return (
    <>
      <Field label={t('filters.kind')}>
        <SegmentedControl
          options={[
            {value: 'all' as const, label: t('common.all')},
            ...createOptions(titleKindSchema.options, kind => t(`common.kindPlural.${kind}`)),
          ]}
          value={values.kind ?? 'all'}
          onChange={kind => onChange({kind: kind === 'all' ? undefined : kind})}
        />
      </Field>
      <Field label={t('filters.genres')}>
        <MultiSelectChips
          options={createOptions(GENRES)}
          values={values.genres ?? []}
          onChange={genres => onChange({genres})}
        />
      </Field>
      <SelectField
        label={t('filters.decade')}
        options={createFilterOptions(decades, formatDecade)}
        value={values.decade}
        onChange={decade => onChange({decade, yearFrom: undefined, yearTo: undefined})}
      />
      <View style={styles.row}>
        <View style={styles.column}>
          <SelectField
            label={t('filters.yearFrom')}
            options={createFilterOptions(years.filter(year => year <= yearTo))}
            value={values.yearFrom}
            onChange={year => onChange({yearFrom: year, decade: undefined})}
          />
        </View>
        <View style={styles.column}>
          <SelectField
            label={t('filters.yearTo')}
            options={createFilterOptions(years.filter(year => year >= yearFrom))}
            value={values.yearTo}
            onChange={year => onChange({yearTo: year, decade: undefined})}
          />
        </View>
      </View>
      <SelectField
        label={t('filters.language')}
        options={createFilterOptions<string>(COMMON_LANGUAGES)}
        value={values.languages?.[0]}
        onChange={language => onChange({languages: language ? [language] : []})}
      />
      <Field label={t('filters.ageRatings')}>
        <MultiSelectChips
          options={createOptions(AGE_RATINGS)}
          values={values.ageRatings ?? []}
          onChange={ageRatings => onChange({ageRatings})}
        />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  column: {flex: 1},
});

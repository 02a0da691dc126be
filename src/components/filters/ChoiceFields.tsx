import {FIRST_CATALOGUE_YEAR, titleKindSchema} from '@foyer/core/catalogue/titleCard';
import {AGE_RATINGS, COMMON_LANGUAGES, GENRES} from '@foyer/core/catalogue/vocabulary';
import {listCatalogueDecades, listCatalogueYears} from '@foyer/core/discovery/years';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCurrentMinute} from '../../hooks/clock';
import {spacing} from '../../styles/theme';
import {Chip, ChipGroup} from '../Chip';
import {Field} from '../forms/Field';
import {SelectField} from '../forms/SelectField';
import {type Option, SegmentedControl} from '../SegmentedControl';
import type {FilterFieldProps} from './filterFieldProps';

/** Announced titles have years this far ahead. */
const FUTURE_YEAR_COUNT = 2;

interface ChipsFieldProps<Item> {
  label: string;
  items: readonly Item[];
  selectedItems?: Item[];
  onChange(selectedItems: Item[]): void;
}

function ChipsField<Item extends string>({
  label,
  items,
  selectedItems = [],
  onChange,
}: ChipsFieldProps<Item>): ReactElement {
  const toggleItem = (item: Item): void =>
    onChange(
      selectedItems.includes(item)
        ? selectedItems.filter(selectedItem => selectedItem !== item)
        : [...selectedItems, item],
    );
  return (
    <Field label={label}>
      <ChipGroup>
        {items.map(item => (
          <Chip
            key={item}
            label={item}
            isSelected={selectedItems.includes(item)}
            onPress={() => toggleItem(item)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

/** The filters that are chosen from lists. A decade and a year range replace each other. */
export function ChoiceFields({values, onChange}: FilterFieldProps): ReactElement {
  const {t} = useTranslation();
  const lastYear = useCurrentMinute().getFullYear() + FUTURE_YEAR_COUNT;
  const years = listCatalogueYears(lastYear);
  const decades = listCatalogueDecades(lastYear);
  const {yearFrom = FIRST_CATALOGUE_YEAR, yearTo = lastYear} = values;

  function createOptions<Value>(
    items: readonly Value[],
    formatLabel: (value: Value) => string = String,
  ): Option<Value | undefined>[] {
    const options = items.map(value => ({value, label: formatLabel(value)}));
    return [{value: undefined, label: t('common.any')}, ...options];
  }

  return (
    <>
      <Field label={t('filters.kind')}>
        <SegmentedControl
          options={[
            {value: 'all' as const, label: t('common.all')},
            ...titleKindSchema.options.map(kind => ({
              value: kind,
              label: t(`common.kindPlural.${kind}`),
            })),
          ]}
          value={values.kind ?? 'all'}
          onChange={kind => onChange({kind: kind === 'all' ? undefined : kind})}
        />
      </Field>
      <ChipsField
        label={t('filters.genres')}
        items={GENRES}
        selectedItems={values.genres}
        onChange={genres => onChange({genres})}
      />
      <SelectField
        label={t('filters.decade')}
        options={createOptions(decades, decade => t('filters.decadeName', {decade}))}
        value={values.decade}
        onChange={decade => onChange({decade, yearFrom: undefined, yearTo: undefined})}
      />
      <View style={styles.row}>
        <View style={styles.column}>
          <SelectField
            label={t('filters.yearFrom')}
            options={createOptions(years.filter(year => year <= yearTo))}
            value={values.yearFrom}
            onChange={year => onChange({yearFrom: year, decade: undefined})}
          />
        </View>
        <View style={styles.column}>
          <SelectField
            label={t('filters.yearTo')}
            options={createOptions(years.filter(year => year >= yearFrom))}
            value={values.yearTo}
            onChange={year => onChange({yearTo: year, decade: undefined})}
          />
        </View>
      </View>
      <SelectField
        label={t('filters.language')}
        options={createOptions<string>(COMMON_LANGUAGES)}
        value={values.languages?.[0]}
        onChange={language => onChange({languages: language ? [language] : []})}
      />
      <ChipsField
        label={t('filters.ageRatings')}
        items={AGE_RATINGS}
        selectedItems={values.ageRatings}
        onChange={ageRatings => onChange({ageRatings})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  column: {flex: 1},
});

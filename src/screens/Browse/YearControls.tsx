import {FIRST_CATALOGUE_YEAR} from '@foyer/core/catalogue/titleCard';
import {listCatalogueDecades, listCatalogueYears} from '@foyer/core/discovery/years';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, ChipGroup, ChipScroller} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {Sheet} from '../../components/Sheet';
import {Stepper} from '../../components/Stepper';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatDecade} from '../../i18n/format';
import {spacing} from '../../styles/theme';

interface YearControlProps {
  year: number;
  currentYear: number;
  onChange(year: number): void;
}

/** The year between previous and next buttons. A tap on the year lists every year. */
export function YearStepper({year, currentYear, onChange}: YearControlProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectYear = (selectedYear: number): void => {
    setIsSheetVisible(false);
    onChange(selectedYear);
  };

  return (
    <>
      <Stepper
        previous={{
          label: t('discovery.browse.previousYear'),
          disabled: year <= FIRST_CATALOGUE_YEAR,
          onPress: () => onChange(year - 1),
        }}
        next={{
          label: t('discovery.browse.nextYear'),
          disabled: year >= currentYear,
          onPress: () => onChange(year + 1),
        }}>
        <Touchable
          label={t('discovery.browse.yearButton', {year})}
          onPress={() => setIsSheetVisible(true)}
          style={styles.year}>
          <Text variant="title" style={styles.digits}>
            {year}
          </Text>
          <Icon name="menu-down" color="textSecondary" />
        </Touchable>
      </Stepper>
      <Sheet
        title={t('discovery.browse.chooseYear')}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}>
        <ChipGroup>
          {listCatalogueYears(currentYear).map(option => (
            <Chip
              key={option}
              role="radio"
              label={String(option)}
              isSelected={option === year}
              onPress={() => selectYear(option)}
              style={styles.yearOption}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}

/** Each chip jumps to the first year of its decade. */
export function DecadeChips({year, currentYear, onChange}: YearControlProps): ReactElement {
  return (
    <ChipScroller>
      {listCatalogueDecades(currentYear).map(decade => (
        <Chip
          key={decade}
          role="radio"
          label={formatDecade(decade)}
          isSelected={year - (year % 10) === decade}
          onPress={() => onChange(decade)}
        />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  year: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
  digits: {fontVariant: ['tabular-nums']},
  yearOption: {flexGrow: 1, minWidth: '22%', justifyContent: 'center'},
});

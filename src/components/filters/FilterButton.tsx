import {type FilterValues, hasActiveFilters} from '@foyer/core/search/filterValues';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {IconButton} from '../IconButton';
import {FilterSheet} from './FilterSheet';

interface FilterButtonProps {
  value: FilterValues;
  onApply(value: FilterValues): void;
}

/** A header button that opens the filter sheet. */
export function FilterButton({value, onApply}: FilterButtonProps): ReactElement {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = (): void => {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  };
  return (
    <>
      <IconButton
        icon="tune-variant"
        label={t('filters.title')}
        color={hasActiveFilters(value) ? 'link' : 'text'}
        onPress={openSheet}
      />
      <FilterSheet
        value={value}
        isVisible={isSheetVisible}
        onApply={onApply}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

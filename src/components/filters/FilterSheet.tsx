import {type FilterValues, omitInactiveFilters} from '@foyer/core/search/filterValues';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreferences} from '../../hooks/preferences';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {SwitchRow} from '../forms/SwitchRow';
import {Sheet, type SheetProps} from '../Sheet';
import {ChoiceFields} from './ChoiceFields';
import {EndsByField} from './EndsByField';
import {MinScoreField, RuntimeFields} from './RangeFields';

interface FilterSheetProps extends Pick<SheetProps, 'isVisible' | 'onDismiss'> {
  value: FilterValues;
  /** Called before `onDismiss` when the user applies the edits. Dismissing alone discards them. */
  onApply(value: FilterValues): void;
}

export function FilterSheet({
  value,
  isVisible,
  onApply,
  onDismiss,
}: FilterSheetProps): ReactElement {
  const {t} = useTranslation();
  const {familyMode} = usePreferences();
  const [edits, setEdits] = useState<FilterValues>({});
  const values = {...value, ...edits};

  const editValues = (changes: FilterValues): void =>
    setEdits(previousEdits => ({...previousEdits, ...changes}));
  const dismissSheet = (): void => {
    setEdits({});
    onDismiss();
  };
  const applyValues = (appliedValues: FilterValues): void => {
    onApply(omitInactiveFilters(appliedValues));
    dismissSheet();
  };

  return (
    <Sheet
      title={t('filters.title')}
      isVisible={isVisible}
      onDismiss={dismissSheet}
      footer={
        <ButtonRow>
          <Button label={t('filters.reset')} onPress={() => applyValues({})} />
          <Button
            variant="primary"
            label={t('filters.apply')}
            onPress={() => applyValues(values)}
          />
        </ButtonRow>
      }>
      <SwitchRow
        icon="human-male-child"
        label={t('filters.family')}
        detail={t(familyMode ? 'filters.familyLocked' : 'filters.familyDetail')}
        value={familyMode || Boolean(values.family)}
        disabled={familyMode}
        onChange={family => editValues({family})}
      />
      <EndsByField values={values} onChange={editValues} />
      <ChoiceFields values={values} onChange={editValues} />
      <MinScoreField values={values} onChange={editValues} />
      <RuntimeFields values={values} onChange={editValues} />
    </Sheet>
  );
}

import type {ReactElement} from 'react';
import {Chip, ChipGroup} from '../Chip';
import type {Option} from './options';

interface MultiSelectChipsProps<Value> {
  options: Option<Value>[];
  values: Value[];
  onChange(values: Value[]): void;
  /** Adds a first chip that stands for the empty selection. */
  emptyLabel?: string;
}

export function MultiSelectChips<Value extends string>({
  options,
  values,
  onChange,
  emptyLabel,
}: MultiSelectChipsProps<Value>): ReactElement {
  const toggleValue = (value: Value): void =>
    onChange(values.includes(value) ? values.filter(other => other !== value) : [...values, value]);
  return (
    <ChipGroup>
      {emptyLabel !== undefined && (
        <Chip label={emptyLabel} isSelected={values.length === 0} onPress={() => onChange([])} />
      )}
      {options.map(({value, label}) => (
        <Chip
          key={value}
          label={label}
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
        />
      ))}
    </ChipGroup>
  );
}

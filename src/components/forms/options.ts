import {t} from 'i18next';

export interface Option<Value> {
  value: Value;
  label: string;
}

export function createOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string = String,
): Option<Value>[] {
  return values.map(value => ({value, label: getLabel(value)}));
}

/** Returns the options after an "Any" option, which clears the filter. */
export function createFilterOptions<Value>(
  values: readonly Value[],
  getLabel?: (value: Value) => string,
): Option<Value | undefined>[] {
  return [{value: undefined, label: t('common.any')}, ...createOptions(values, getLabel)];
}

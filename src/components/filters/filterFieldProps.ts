import type {FilterValues} from '@foyer/core/search/filterValues';

export interface FilterFieldProps {
  values: FilterValues;
  /** Receives only the filters that changed; `undefined` clears one. */
  onChange(changes: FilterValues): void;
}

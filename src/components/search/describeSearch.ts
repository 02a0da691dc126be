import {t} from 'i18next';
import type {SearchValues} from '../../hooks/search';

/** Returns the name of a search, such as "Filmed in Iceland". */
export function describeSearch({mode, query, label, filters}: SearchValues): string {
  const value = label || query || (mode === 'name' && filters.genres?.join(', '));
  return value ? t(`search.names.${mode}`, {value}) : t(`search.namesWithoutValue.${mode}`);
}

import {type FilterValues, getEndsByInstant} from '@foyer/core/search/filterValues';
import {t} from 'i18next';
import {formatDuration, formatTime, joinDetails} from '../../i18n/format';

/** Returns the active filters as one line, such as "Horror · 1980s"; empty when there are none. */
export function describeFilters(values: FilterValues): string {
  const {endsBy, kind, decade, yearFrom, yearTo, minScore, runtimeFrom, runtimeTo} = values;
  return joinDetails([
    values.family && t('filters.family'),
    endsBy && t('filters.summary.endsBy', {time: formatTime(getEndsByInstant(endsBy, new Date()))}),
    kind && t(`common.kindPlural.${kind}`),
    values.genres?.join(', '),
    decade && t('common.decade', {decade}),
    yearFrom && t('filters.summary.yearFrom', {year: yearFrom}),
    yearTo && t('filters.summary.yearTo', {year: yearTo}),
    values.languages?.join(', '),
    values.ageRatings?.join(', '),
    minScore && t('filters.summary.minScore', {score: minScore}),
    runtimeFrom && t('filters.summary.runtimeFrom', {duration: formatDuration(runtimeFrom)}),
    runtimeTo && t('filters.summary.runtimeTo', {duration: formatDuration(runtimeTo)}),
  ]);
}

import type {Viewing} from '@foyer/core/library/records';
import {t} from 'i18next';
import {formatDate, joinDetails} from '../../i18n/format';

export function formatViewingDate({watchedOn}: Viewing): string {
  return watchedOn ? formatDate(watchedOn) : t('library.diary.unknownDate');
}

/** Describes a viewing's rating and note for screen readers. */
export function describeViewing({rating, note}: Viewing): string {
  return joinDetails([rating && t('library.rating.stars', {count: rating}), note]);
}

import type {ImportRow} from '@foyer/core/imports/report';
import {t} from 'i18next';
import {formatTitleName} from '../../i18n/format';

export function formatRowName({name, imdbId, year, rowNumber}: ImportRow): string {
  return formatTitleName({
    name: name || imdbId || t('imports.unmatched.row', {number: rowNumber}),
    year: year ?? null,
  });
}

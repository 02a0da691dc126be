import {type Day, hasDayPrecision, type PartialDate} from '@foyer/core/dates';
import type {Release} from '@foyer/core/discovery/comingSoon';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {parseISO} from 'date-fns/parseISO';
import {t} from 'i18next';
import {formatDate, formatRelativeDay, joinDetails} from '../../i18n/format';

const MAX_GENRE_COUNT = 2;

export function formatDateHeading(date: PartialDate | null, today: Day): string {
  if (date === null) {
    return t('discovery.comingSoon.noDate');
  }
  if (!hasDayPrecision(date)) {
    return t('discovery.comingSoon.approximateDate', {date: formatDate(date)});
  }
  const day = parseISO(date);
  const pattern = isSameYear(day, parseISO(today)) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy';
  return formatRelativeDay(date, today) ?? format(day, pattern);
}

export function formatReleaseDetails({title, episodes}: Release): string {
  if (episodes) {
    return episodes.firstNumber === episodes.lastNumber
      ? t('discovery.comingSoon.episode', episodes)
      : t('discovery.comingSoon.episodeRange', episodes);
  }
  return joinDetails([
    t(`common.kind.${title.kind}`),
    title.genres.slice(0, MAX_GENRE_COUNT).join(', '),
    title.ageRating,
  ]);
}

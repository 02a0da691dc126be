import type {TitleCard} from '@foyer/core/catalogue/titleCard';
import {type Day, type PartialDate, shiftDay} from '@foyer/core/dates';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {t} from 'i18next';
import {uses24HourClock} from 'react-native-localize';

/** Formats `date` at its own precision: 11 June 1982, June 1982 or 1982. */
export function formatDate(date: PartialDate, monthStyle: 'long' | 'short' = 'long'): string {
  const tokens = ['d', monthStyle === 'long' ? 'MMMM' : 'MMM', 'yyyy'];
  const partCount = date.split('-').length;
  return format(parseISO(date), tokens.slice(-partCount).join(' '));
}

/** Returns "Today" or "Tomorrow", or null for any other day. */
export function formatRelativeDay(day: Day, today: Day): string | null {
  if (day === today) {
    return t('common.today');
  }
  return day === shiftDay(today, 1) ? t('common.tomorrow') : null;
}

export function formatDecade(decade: number): string {
  return t('common.decade', {decade});
}

export function formatTime(instant: Date): string {
  return format(instant, uses24HourClock() ? 'HH:mm' : 'h:mm a');
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('common.duration.minutes', {minutes});
  }
  return minutes === 0
    ? t('common.duration.hours', {hours})
    : t('common.duration.hoursAndMinutes', {hours, minutes});
}

/** Formats 1234.56 as 1,234.6. */
export function formatNumber(value: number): string {
  return value.toLocaleString('en', {maximumFractionDigits: 1});
}

/** Formats 2,140,000 as 2.1M. Hermes on iOS does not support Intl's compact notation. */
export function formatCompactCount(count: number): string {
  if (count >= 999_500) {
    return `${Number((count / 1_000_000).toFixed(1))}M`;
  }
  if (count >= 1000) {
    return `${Number((count / 1000).toFixed(count < 10_000 ? 1 : 0))}K`;
  }
  return String(count);
}

/** Joins the truthy `details` with middle dots. */
export function joinDetails(details: (string | number | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatTitleName({name, year}: Pick<TitleCard, 'name' | 'year'>): string {
  return year ? `${name} (${year})` : name;
}

export function formatTitleDetails(title: TitleCard): string {
  return joinDetails([
    title.year ?? t('common.unknownYear'),
    title.kind === 'series' && t('common.kind.series'),
    title.ageRating,
    title.runtimeMin && formatDuration(title.runtimeMin),
  ]);
}

import {eachWeekOfInterval} from 'date-fns/eachWeekOfInterval';
import {endOfMonth} from 'date-fns/endOfMonth';
import {parseISO} from 'date-fns/parseISO';
import type {TitleCard} from '../catalogue/titleCard';
import {type Day, type PartialDate, shiftDay, toLocalDay} from '../dates';
import {compareNewestFirst, type LibraryTitle} from './libraryTitle';
import type {DiaryEntry} from './records';

export interface DiaryItem {
  card: TitleCard;
  entry: DiaryEntry;
}

/** Returns every viewing, newest first, with undated ones last. */
export function listDiary(titles: LibraryTitle[]): DiaryItem[] {
  return titles
    .flatMap(({card, viewings}) => viewings.map(entry => ({card, entry})))
    .sort((first, second) => compareNewestFirst(first.entry, second.entry));
}

/** True when `entry` is dated within `period`: a year, a month or a day. */
export function isWatchedIn(entry: DiaryEntry, period: PartialDate): boolean {
  return entry.fields.watchedOn?.startsWith(period) ?? false;
}

/** Returns `current` and every period of its precision that has a viewing, newest first. */
export function listDiaryPeriods(entries: DiaryEntry[], current: PartialDate): PartialDate[] {
  const periods = new Set([current]);
  for (const {fields} of entries) {
    if (fields.watchedOn) {
      periods.add(fields.watchedOn.slice(0, current.length));
    }
  }
  return [...periods].sort().reverse();
}

export function toMonth(day: Day): PartialDate {
  return day.slice(0, 'YYYY-MM'.length);
}

/** Returns the weeks, Monday to Sunday, that overlap `month`. */
export function listCalendarWeeks(month: PartialDate): Day[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({start, end: endOfMonth(start)}, {weekStartsOn: 1}).map(monday =>
    Array.from({length: 7}, (_, index) => shiftDay(toLocalDay(monday), index)),
  );
}

import {tzOffset} from '@date-fns/tz';
import {type Day, daySchema, toLocalDay, toUtcDay} from '@foyer/core/dates';
import type {DateOrder} from '@foyer/core/imports/report';
import {addDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {memoize} from 'es-toolkit';
import {createQuestionError} from './errors';

const MAX_DATE_LENGTH = 60;
const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d)[T ](\d\d:[\d:.]+) ?(?:Z|UTC|\+00(?::?00)?)$/;
const MIDNIGHT = /^[0:.]+$/;
const TIME_SUFFIX = /(T|,? (at )?)\d{1,2}:\d\d.*$/;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
/** A spreadsheet shows an unformatted date as a count of days since SPREADSHEET_EPOCH. */
const SPREADSHEET_SERIAL = /^[34]\d{4}([.,]\d+)?$/;
const SPREADSHEET_EPOCH = new Date(1899, 11, 30);
/** date-fns reads a two-digit year as the one within 50 years of this date. */
const CENTURY_REFERENCE = new Date(2020, 0, 1);

const MONTH_NAME_PATTERNS = ['d MMM yy', 'd MMM yyyy', 'MMM d yy', 'MMM d yyyy'];
const YEAR_FIRST_PATTERNS = ['yyyy M d', 'yyyy MMM d'];

/** The day that a cell means under each date order; absent where that order gives no valid day. */
export type DateReadings = Partial<Record<DateOrder, Day>>;

function parseDay(text: string, patterns: string[]): Day | undefined {
  for (const pattern of patterns) {
    const date = parse(text, pattern, CENTURY_REFERENCE);
    if (isValid(date)) {
      return toLocalDay(date);
    }
  }
  return undefined;
}

/** Reduces "Thursday, July 4th, 2019" to "Jul 4 2019". */
function normalizeDate(date: string): string {
  return date
    .replace(WEEKDAY_PREFIX, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/(?<=\d)(st|nd|rd|th)/i, '')
    .replace(/([a-z]{3})[a-z]+/i, '$1')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();
}

function createSingleReading(day: Day | undefined): DateReadings {
  return {dayFirst: day, monthFirst: day};
}

/** Removes the time from `cell`. A UTC timestamp becomes its day in `timeZone`. */
function removeTime(cell: string, timeZone: string): string {
  const [, utcDay, utcTime] = UTC_TIMESTAMP.exec(cell) ?? [];
  // Exporters write a date without a time as midnight UTC, which must not shift.
  if (!utcTime || MIDNIGHT.test(utcTime) || !daySchema.safeParse(utcDay).success) {
    return cell.replace(TIME_SUFFIX, '');
  }
  const instant = new Date(`${utcDay}T${utcTime}Z`);
  return isValid(instant) ? toUtcDay(addMinutes(instant, tzOffset(timeZone, instant))) : cell;
}

function parseDate(date: string): DateReadings {
  if (date.length > MAX_DATE_LENGTH) {
    return {};
  }
  if (daySchema.safeParse(date).success) {
    return createSingleReading(date);
  }
  if (SPREADSHEET_SERIAL.test(date)) {
    return createSingleReading(toLocalDay(addDays(SPREADSHEET_EPOCH, parseInt(date, 10))));
  }
  const text = normalizeDate(date);
  if (/^\d{4}/.test(text)) {
    return createSingleReading(parseDay(text, YEAR_FIRST_PATTERNS));
  }
  if (/[a-z]{3}/i.test(text)) {
    return createSingleReading(parseDay(text, MONTH_NAME_PATTERNS));
  }
  return {
    dayFirst: parseDay(text, ['d M yy', 'd M yyyy']),
    monthFirst: parseDay(text, ['M d yy', 'M d yyyy']),
  };
}

/** Maps each of `cells`, a date in any common spelling, to its readings. */
export function parseDateCells(cells: string[], timeZone: string): Map<string, DateReadings> {
  const parseDateOnce = memoize(parseDate);
  return new Map(cells.map(cell => [cell, parseDateOnce(removeTime(cell, timeZone))]));
}

/**
 * Returns the date order of a file, or undefined when no cell depends on it. Without a
 * `chosenOrder`, throws a question unless the cells that fit only one order agree on it.
 */
export function resolveDateOrder(
  readingsByCell: Map<string, DateReadings>,
  chosenOrder: DateOrder | undefined,
): DateOrder | undefined {
  const impliedOrders = new Set<DateOrder>();
  let ambiguousCell: string | undefined;
  for (const [cell, {dayFirst, monthFirst}] of readingsByCell) {
    if (dayFirst === monthFirst) {
      continue;
    }
    if (dayFirst && monthFirst) {
      ambiguousCell ??= cell;
    } else {
      impliedOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
    }
  }
  if (ambiguousCell === undefined) {
    return undefined;
  }
  if (!chosenOrder && impliedOrders.size !== 1) {
    throw createQuestionError(
      'dateOrder',
      `In dates such as ${ambiguousCell}, does the day or the month come first?`,
    );
  }
  return chosenOrder ?? [...impliedOrders][0];
}

import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import {z} from 'zod';

/** A calendar day without a time zone, as YYYY-MM-DD. */
export type Day = string;
export const daySchema = z.iso.date('Use a date such as 2024-03-31.');

/** A date with year, month or day precision: YYYY, YYYY-MM or YYYY-MM-DD. */
export type PartialDate = string;
export const partialDateSchema = z.string().regex(/^\d{4}(-\d{2}){0,2}$/);

export function hasDayPrecision(date: PartialDate): boolean {
  return date.length === 'YYYY-MM-DD'.length;
}

/** Returns the calendar day of `instant` in the device's time zone. */
export function toLocalDay(instant: Date): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toUtcDay(instant: Date): Day {
  return instant.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function shiftDay(day: Day, dayCount: number): Day {
  return toLocalDay(addDays(parseISO(day), dayCount));
}

export function countDaysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

import {addDays} from 'date-fns/addDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {set} from 'date-fns/set';
import {startOfMinute} from 'date-fns/startOfMinute';
import type {TitleFilters} from '../catalogue/filters';

/** What the filter sheet edits. `endsBy` is a time of day in the device's zone, as HH:mm. */
export type FilterValues = Omit<TitleFilters, 'endsWithinMin'> & {endsBy?: string};

/** Returns the next instant at which the clock shows `endsBy`; a time already past is tomorrow. */
export function getEndsByInstant(endsBy: string, now: Date): Date {
  const [hours, minutes] = endsBy.split(':').map(Number);
  const currentMinute = startOfMinute(now);
  const today = set(currentMinute, {hours, minutes});
  return today >= currentMinute ? today : set(addDays(currentMinute, 1), {hours, minutes});
}

export function toTitleFilters({endsBy, ...filters}: FilterValues, now: Date): TitleFilters {
  if (!endsBy) {
    return filters;
  }
  const endsWithinMin = differenceInMinutes(getEndsByInstant(endsBy, now), startOfMinute(now));
  return {...filters, endsWithinMin};
}

/** Omits the filters that exclude nothing, so that equivalent filters are equal. */
export function omitInactiveFilters<Filters extends TitleFilters>(
  filters: Filters,
): Partial<Filters> {
  const activeEntries = Object.entries(filters).filter(([, value]) =>
    Array.isArray(value) ? value.length > 0 : value !== undefined && value !== false,
  );
  return Object.fromEntries(activeEntries) as Partial<Filters>;
}

export function hasActiveFilters(filters: TitleFilters | FilterValues): boolean {
  return Object.keys(omitInactiveFilters(filters)).length > 0;
}

import {TZDate} from '@date-fns/tz';
import {titleFiltersSchema} from '@foyer/core/catalogue/filters';
import {hasActiveFilters, toTitleFilters} from '@foyer/core/search/filterValues';
import fc from 'fast-check';

test.each([
  ['21:30', 30],
  ['21:00', 0],
  ['00:15', 195],
  ['20:59', 1439],
])('at 21:00, Ends by %s leaves %i minutes', (endsBy, endsWithinMin) => {
  expect(toTitleFilters({endsBy}, new Date(2026, 0, 15, 21, 0, 40))).toEqual({endsWithinMin});
});

test('Ends by counts elapsed minutes across a clock change', () => {
  const now = new TZDate(2027, 2, 14, 1, 0, 'America/Los_Angeles');
  expect(toTitleFilters({endsBy: '04:00'}, now)).toEqual({endsWithinMin: 120});
});

test('any time of day gives filters that the API accepts', () => {
  const nowArbitrary = fc.date({min: new Date('2020'), max: new Date('2030'), noInvalidDate: true});
  fc.assert(
    fc.property(nowArbitrary, fc.nat(23), fc.nat(59), (now, hours, minutes) => {
      const filters = toTitleFilters(
        {endsBy: `${hours}:${minutes}`},
        new TZDate(now, 'Europe/London'),
      );
      expect(titleFiltersSchema.safeParse(filters).success).toBe(true);
    }),
  );
});

test('empty lists and switches that are off are not active filters', () => {
  expect(hasActiveFilters({genres: [], family: false, decade: undefined})).toBe(false);
});

test('zero minutes left is an active filter', () => {
  expect(hasActiveFilters({endsWithinMin: 0})).toBe(true);
});

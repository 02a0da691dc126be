import {TZDate} from '@date-fns/tz';
import {shiftDay, toUtcDay} from '@foyer/core/dates';
import {isReminderDue} from '@foyer/core/reminders/reminder';
import fc from 'fast-check';

test("a reminder is due once the time zone's wall clock reaches 08:00 on the release date", () => {
  fc.assert(
    fc.property(
      fc.date({min: new Date('2026-01-01'), max: new Date('2030-01-01'), noInvalidDate: true}),
      fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
      fc.integer({min: -1, max: 1}),
      (instant, timeZone, dayOffset) => {
        const releaseDate = shiftDay(toUtcDay(instant), dayOffset);
        // The Swedish locale formats as YYYY-MM-DD HH:mm:ss.
        const wallClock = instant.toLocaleString('sv-SE', {timeZone});
        expect(isReminderDue(releaseDate, new TZDate(instant, timeZone))).toBe(
          wallClock >= `${releaseDate} 08:00:00`,
        );
      },
    ),
  );
});

import {parseRetryAfterMs} from '@foyer/server/sources/requests/client';
import {
  getBackoffMs,
  getLimits,
  getWaitMs,
  isQuotaSpent,
} from '@foyer/server/sources/requests/limits';
import {sourceSettingsSchema} from '@foyer/server/sources/settings';

const NOW = new Date('2027-01-08T08:00:00Z');
const SETTINGS = sourceSettingsSchema.parse({});
const BUDGET = {nextRequestAt: new Date(0), pausedUntil: new Date(0), leases: [], missCount: 0};

test.each([
  ['when the rate allows the next request', {nextRequestAt: NOW}],
  ['while another request is in flight', {leases: [new Date('2027-01-08T08:00:10Z')]}],
])("a user's request goes ahead of the backfill %s", (_description, state) => {
  const limits = getLimits(SETTINGS, 'wikidata');

  expect(getWaitMs({...BUDGET, ...state}, limits, 'interactive', NOW)).toBe(0);
  expect(getWaitMs({...BUDGET, ...state}, limits, 'background', NOW)).toBeGreaterThan(0);
});

test.each([
  ['background', 700],
  ['urgent', 900],
  ['interactive', 1000],
])("%s requests stop at %i of Simkl's daily lookups", (urgency, maxCount) => {
  const isSpentAt = requestCount =>
    isQuotaSpent({...BUDGET, endpoint: 'simkl', requestCount}, getLimits(SETTINGS, 'simkl'), {
      urgency,
    });

  expect([isSpentAt(maxCount - 1), isSpentAt(maxCount)]).toEqual([false, true]);
});

test('the backoff starts at the fifth failure and doubles up to 15 minutes', () => {
  expect([4, 5, 6, 7, 5000].map(getBackoffMs)).toEqual([0, 1000, 2000, 4000, 900_000]);
});

test.each([
  ['120', 120_000],
  ['Fri, 08 Jan 2027 08:01:00 GMT', 60_000],
  ['soon', undefined],
])('Retry-After: %s is %s ms', (value, expectedMs) => {
  expect(parseRetryAfterMs(new Headers({'Retry-After': value}), NOW)).toBe(expectedMs);
});

import {formatCompactCount, formatDate, formatDuration} from '../../src/i18n/format';
import {initializeTranslations} from '../../src/i18n/translations';

beforeAll(initializeTranslations);

test.each([
  ['1982-06-11', '11 June 1982'],
  ['1982-06', 'June 1982'],
  ['1982', '1982'],
])('the date %s keeps its precision as %s', (date, expected) => {
  expect(formatDate(date)).toBe(expected);
});

test.each([
  [45, '45\u00A0min'],
  [120, '2h'],
  [136, '2h\u00A016m'],
])('%i minutes is %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [999, '999'],
  [1240, '1.2K'],
  [452_000, '452K'],
  [999_700, '1M'],
  [2_144_866, '2.1M'],
])('%i votes is %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

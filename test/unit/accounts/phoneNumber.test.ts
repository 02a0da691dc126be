import {phoneNumberSchema} from '@foyer/core/accounts/signIn';
import fc from 'fast-check';

const PHONE_NUMBER = '+442079460123';

test('punctuation does not change a phone number', () => {
  const separators = fc.array(fc.constantFrom('', ' ', '-', '.', '\u00a0'));
  fc.assert(
    fc.property(separators, gaps => {
      const text = [...PHONE_NUMBER].map((digit, index) => digit + (gaps[index] ?? '')).join('');
      expect(phoneNumberSchema.parse(text)).toBe(PHONE_NUMBER);
    }),
  );
});

test('a trunk prefix in parentheses is not part of the number', () => {
  expect(phoneNumberSchema.parse('+44 (0)20 7946 0123')).toBe(PHONE_NUMBER);
});

import {z} from 'zod';

// PostgreSQL rejects NUL in text columns and unpaired surrogates in jsonb columns.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Builds the schema of a user-typed string: trimmed, bounded and storable. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable characters.');
}

/** Lowercases `text` and removes its diacritics, for case- and accent-insensitive comparison. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

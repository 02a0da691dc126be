import type {Trailer} from '@foyer/core/catalogue/titlePage';
import type {PartialDate} from '@foyer/core/dates';
import {decode} from 'html-entities';
import {z} from 'zod';

const MAX_INTEGER = 2 ** 31 - 1;

/** Turns a provider's text, which may hold markup and control characters, into plain text. */
export function cleanText(text: string): string {
  return decode(
    text.replace(/<br\s*\/?>/gi, '\n').replace(/<\/?(a|b|i|p|em|strong)\b[^>]*>/gi, ''),
    {scope: 'strict'},
  )
    .replace(/(?!\n)[\p{Control}\p{Surrogate}]/gu, ' ')
    .trim();
}

/** Reads an absent or malformed value as unknown, so that one bad field does not reject a reply. */
export function allowUnknown<T>(schema: z.ZodType<T>): z.ZodCatch<z.ZodOptional<z.ZodType<T>>> {
  return schema.optional().catch(undefined);
}

export const textSchema = z
  .string()
  .transform(cleanText)
  .refine(text => text !== '' && text !== 'N/A');
export const indexSchema = z.int().nonnegative().max(MAX_INTEGER);
export const countSchema = indexSchema.positive();
export const ratingSchema = z.number().positive().max(10);

export function createTrailer(youtubeId: string, type: Trailer['type']): Trailer {
  return {url: `https://www.youtube.com/watch?v=${encodeURIComponent(youtubeId)}`, type};
}

export function getYear(date: PartialDate | undefined): number | undefined {
  return date ? parseInt(date, 10) : undefined;
}

import {z} from 'zod';
import {createTextSchema} from '../text';
import {titleKindSchema} from './titleCard';
import {AGE_RATINGS, type AgeRating, GENRES} from './vocabulary';

const MAX_LIST_LENGTH = 50;
const MAX_MINUTES = 25 * 60;

export const FAMILY_AGE_RATINGS: readonly AgeRating[] = ['G', 'PG', 'PG-13', 'TV-G', 'TV-PG'];

export function isFamilyRating(ageRating: string | null): boolean {
  return FAMILY_AGE_RATINGS.some(rating => rating === ageRating);
}

// These schemas accept a JSON value or its query-string form, so one schema serves both.
export const booleanParamSchema = z.union([z.boolean(), z.stringbool()]);
const yearSchema = z.coerce.number().int().min(1880).max(2200);
export const decadeSchema = yearSchema.multipleOf(10);
const minutesSchema = z.coerce.number().int().min(0).max(MAX_MINUTES);

function createListParamSchema<Item extends string>(
  itemSchema: z.ZodType<Item, string>,
): z.ZodType<Item[]> {
  // A codec, unlike a transform, also works in a reply's schema.
  return z.codec(
    z.union([z.string(), z.array(z.string())]),
    z.array(itemSchema).max(MAX_LIST_LENGTH),
    {
      decode: value => (typeof value === 'string' ? [value] : value),
      encode: items => items,
    },
  );
}

/** The filters of search, browse, Spin, rounds and saved searches. A list matches any item. */
export const titleFiltersSchema = z
  .object({
    kind: titleKindSchema,
    genres: createListParamSchema(z.enum(GENRES)),
    languages: createListParamSchema(createTextSchema(60)),
    ageRatings: createListParamSchema(z.enum(AGE_RATINGS)),
    yearFrom: yearSchema,
    yearTo: yearSchema,
    decade: decadeSchema,
    runtimeFrom: minutesSchema,
    runtimeTo: minutesSchema,
    minScore: z.coerce.number().min(0).max(10),
    endsWithinMin: minutesSchema.describe('Ends by, as minutes from now.'),
    family: booleanParamSchema,
  })
  .partial();
export type TitleFilters = z.infer<typeof titleFiltersSchema>;

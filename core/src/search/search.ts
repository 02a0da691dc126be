import {z} from 'zod';
import {titleFiltersSchema} from '../catalogue/filters';
import {titleCardSchema} from '../catalogue/titleCard';
import {createTextSchema} from '../text';

export const MAX_QUERY_LENGTH = 1000;
export const MAX_PAGE = 250;

export const queryTextSchema = createTextSchema(MAX_QUERY_LENGTH);

/** The facts that have values to choose from. */
export const factSchema = z.enum(['award', 'filmedIn', 'setIn', 'franchise']);
export type Fact = z.infer<typeof factSchema>;

export const searchModeSchema = z.enum(['name', 'story', 'novel', ...factSchema.options]);
export type SearchMode = z.infer<typeof searchModeSchema>;

export const searchSchema = z.object({
  mode: searchModeSchema,
  query: queryTextSchema,
  filters: titleFiltersSchema,
});
export type Search = z.infer<typeof searchSchema>;

export const searchParamsSchema = titleFiltersSchema.extend({
  q: queryTextSchema
    .default('')
    .describe("A name, a story or a fact's value. When empty, the best known matches are listed."),
  mode: searchModeSchema.default('name'),
  page: z.coerce.number().int().min(1).max(MAX_PAGE).default(1),
});

const entityCardSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string().nullable(),
  imageUrl: z.string().nullable(),
});
export type EntityCard = z.infer<typeof entityCardSchema>;

export const searchResultsSchema = z.object({
  titles: z.array(titleCardSchema),
  people: z.array(entityCardSchema).describe('Only on the first page of a search by name.'),
  studios: z.array(entityCardSchema).describe('Only on the first page of a search by name.'),
  hasMore: z.boolean().describe('Whether there is a further page of titles.'),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;

const factValueSchema = z.object({
  value: z.string().describe('The `q` that searches for it.'),
  label: z.string(),
  titleCount: z.number(),
});
export type FactValue = z.infer<typeof factValueSchema>;

export const factValuesSchema = z.object({values: z.array(factValueSchema)});
export type FactValues = z.infer<typeof factValuesSchema>;

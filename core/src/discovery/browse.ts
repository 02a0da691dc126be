import {z} from 'zod';
import {FIRST_CATALOGUE_YEAR, titleCardSchema, titleKindSchema} from '../catalogue/titleCard';
import {cursorParamSchema, discoveryParamsSchema} from './params';

export const browseParamsSchema = discoveryParamsSchema.extend({
  kind: titleKindSchema,
  year: z.coerce
    .number()
    .int()
    .min(FIRST_CATALOGUE_YEAR)
    .max(2200)
    .optional()
    .describe('Defaults to the latest year, up to the current one, with a title of the kind.'),
  cursor: cursorParamSchema,
});
export type BrowseParams = z.infer<typeof browseParamsSchema>;

export const browsePageSchema = z.object({
  year: z.number(),
  titles: z.array(titleCardSchema),
  nextCursor: z.string().nullable(),
});
export type BrowsePage = z.infer<typeof browsePageSchema>;

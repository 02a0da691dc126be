import {z} from 'zod';
import {titleIdSchema} from '../catalogue/ids';
import {titleCardSchema} from '../catalogue/titleCard';
import {partialDateSchema} from '../dates';
import {cursorParamSchema, discoveryParamsSchema} from './params';

export const comingSoonParamsSchema = discoveryParamsSchema.extend({cursor: cursorParamSchema});
export type ComingSoonParams = z.infer<typeof comingSoonParamsSchema>;

export const MAX_GUEST_TITLE_COUNT = 200;

export const forYouParamsSchema = discoveryParamsSchema.pick({today: true}).extend({
  titleIds: z
    .preprocess(value => [value].flat(), z.array(titleIdSchema).max(MAX_GUEST_TITLE_COUNT))
    .optional()
    .describe("The unreleased titles of a guest's watchlist, which only the device holds."),
});
export type ForYouParams = z.infer<typeof forYouParamsSchema>;

const releaseSchema = z.object({
  date: partialDateSchema.nullable().describe('Null when no date is announced.'),
  title: titleCardSchema,
  episodes: z
    .object({season: z.number(), firstNumber: z.number(), lastNumber: z.number()})
    .optional()
    .describe('The episodes that air on the date. Absent for the release of the title itself.'),
});
export type Release = z.infer<typeof releaseSchema>;

export const releaseListSchema = z.object({releases: z.array(releaseSchema)});
export type ReleaseList = z.infer<typeof releaseListSchema>;

export const releasePageSchema = releaseListSchema.extend({nextCursor: z.string().nullable()});
export type ReleasePage = z.infer<typeof releasePageSchema>;

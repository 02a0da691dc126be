import {z} from 'zod';
import {titleFiltersSchema} from '../catalogue/filters';
import {titleIdSchema} from '../catalogue/ids';
import {titleCardSchema} from '../catalogue/titleCard';
import {discoveryParamsSchema} from './params';

export const dailyPickParamsSchema = discoveryParamsSchema.pick({today: true, family: true});
export type DailyPickParams = z.infer<typeof dailyPickParamsSchema>;

export const spinParamsSchema = discoveryParamsSchema.extend({
  ...titleFiltersSchema.pick({decade: true, minScore: true}).shape,
  previousId: titleIdSchema.optional().describe('Returned again only if nothing else matches.'),
});
export type SpinParams = z.infer<typeof spinParamsSchema>;

export const pickedTitleSchema = titleCardSchema.extend({plot: z.string()});
export type PickedTitle = z.infer<typeof pickedTitleSchema>;

export const pickReplySchema = z.object({
  pick: pickedTitleSchema.nullable().describe('Null when no title qualifies.'),
});
export type PickReply = z.infer<typeof pickReplySchema>;

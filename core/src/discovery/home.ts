import {z} from 'zod';
import {titleCardSchema} from '../catalogue/titleCard';
import {pickReplySchema} from './picks';

const homeRowSchema = z.object({
  id: z.enum(['bestKnown', 'hiddenGems', 'onThisDay', 'awardWinners', 'underrated']),
  titles: z.array(titleCardSchema),
});
export type HomeRow = z.infer<typeof homeRowSchema>;

export const homeSchema = pickReplySchema.extend({
  rows: z.array(homeRowSchema).describe('In display order. A row without titles is omitted.'),
});
export type Home = z.infer<typeof homeSchema>;

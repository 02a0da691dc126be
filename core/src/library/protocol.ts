import {z} from 'zod';
import {episodeSchema} from '../catalogue/episodes';
import {titleCardSchema} from '../catalogue/titleCard';
import {libraryRecordSchema, libraryWriteSchema, timestampSchema} from './records';

export const MAX_WRITES_PER_PUSH = 100;

const revisionSchema = z.int().nonnegative();

const scheduledEpisodeSchema = episodeSchema.pick({
  season: true,
  number: true,
  name: true,
  airDate: true,
});
export type ScheduledEpisode = z.infer<typeof scheduledEpisodeSchema>;

/** The catalogue data that a device needs to show its library offline. */
export const titleDetailsSchema = z.object({
  cards: z.array(titleCardSchema),
  schedules: z
    .record(z.string(), z.array(scheduledEpisodeSchema))
    .describe('By title id, the episodes of a followed series in (season, number) order.'),
});
export type TitleDetails = z.infer<typeof titleDetailsSchema>;

/** The records whose revision is greater than `since` and at most `revision`. */
export const changePageSchema = titleDetailsSchema.extend({
  since: revisionSchema,
  revision: revisionSchema,
  hasMore: z.boolean(),
  serverTime: timestampSchema,
  records: z.array(libraryRecordSchema),
  aliases: z
    .record(z.string(), z.string())
    .describe('By merged title id, the surviving id, under which its records arrive again.'),
});
export type ChangePage = z.infer<typeof changePageSchema>;

export const pullRequestSchema = z.object({
  since: z.coerce.number().int().nonnegative().default(0),
  accountId: z
    .uuid()
    .optional()
    .describe("The account whose library the device holds. It must be the token's account."),
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

export const pushRequestSchema = pullRequestSchema.extend({
  writes: z
    .array(z.union([libraryWriteSchema, z.object({id: z.uuid()})]))
    .max(MAX_WRITES_PER_PUSH)
    .describe('Applied in order. An invalid write is rejected without failing the others.'),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const rejectionSchema = z.object({id: z.string(), code: z.enum(['invalid', 'unknown_title'])});
export type Rejection = z.infer<typeof rejectionSchema>;

export const pushReplySchema = z.object({
  rejections: z.array(rejectionSchema),
  page: changePageSchema,
});
export type PushReply = z.infer<typeof pushReplySchema>;

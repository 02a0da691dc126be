import {z} from 'zod';
import {daySchema} from '../dates';

export const SPECIALS_SEASON = 0;

export const episodeSchema = z.object({
  season: z.number(),
  number: z.number(),
  name: z.string().nullable(),
  airDate: daySchema.nullable(),
  runtimeMin: z.number().nullable(),
  score: z.number().nullable(),
  plot: z.string().nullable(),
  stillUrl: z.string().nullable(),
});
export type Episode = z.infer<typeof episodeSchema>;

export const seasonSchema = z.object({episodes: z.array(episodeSchema)});
export type Season = z.infer<typeof seasonSchema>;

const seriesStatusSchema = z.enum(['upcoming', 'airing', 'ended']);
export type SeriesStatus = z.infer<typeof seriesStatusSchema>;

const seasonOutlineSchema = z.object({
  number: z.number(),
  episodes: z.array(episodeSchema.pick({number: true, score: true})),
});
export type SeasonOutline = z.infer<typeof seasonOutlineSchema>;

export const seriesOutlineSchema = z.object({
  status: seriesStatusSchema.nullable(),
  endYear: z.number().nullable(),
  seasons: z.array(seasonOutlineSchema),
  scheduledEpisodes: z
    .array(
      episodeSchema.pick({season: true, number: true, name: true}).extend({airDate: daySchema}),
    )
    .describe(
      'Regular episodes in air order, from no later than yesterday. The client finds the next one by its local day.',
    ),
});
export type SeriesOutline = z.infer<typeof seriesOutlineSchema>;

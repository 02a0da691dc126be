import {z} from 'zod';
import {type Day, partialDateSchema} from '../dates';

export const FIRST_CATALOGUE_YEAR = 1980;

export const titleKindSchema = z.enum(['movie', 'series']);
export type TitleKind = z.infer<typeof titleKindSchema>;

/** The fields of a title that every list and poster needs. */
export const titleCardSchema = z.object({
  id: z.string(),
  kind: titleKindSchema,
  name: z.string(),
  year: z.number().nullable(),
  releaseDate: partialDateSchema.nullable(),
  runtimeMin: z.number().nullable().describe('For a series, the length of one episode.'),
  ageRating: z.string().nullable(),
  genres: z.array(z.string()),
  score: z.number().nullable().describe("IMDb's score out of 10, else Simkl's."),
  posterUrl: z.string().nullable().describe('A path on this server.'),
  backdropUrl: z.string().nullable(),
});
export type TitleCard = z.infer<typeof titleCardSchema>;

/** True when the release is after `today` at the known precision, or has no date at all. */
export function isUpcoming(title: Pick<TitleCard, 'year' | 'releaseDate'>, today: Day): boolean {
  const release = title.releaseDate ?? title.year?.toString();
  return release === undefined || release > today.slice(0, release.length);
}

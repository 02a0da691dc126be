import {z} from 'zod';
import {daySchema} from '../dates';

export const MAX_IMPORT_MEGABYTES = 25;

const RATING_SCALES = ['5', '10'] as const;
const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export const LIST_TYPES = ['watchlist', 'watched', 'favorites'] as const;

/** How to read a file. An absent option is inferred, or asked for when the file is ambiguous. */
export const importOptionsSchema = z
  .object({
    ratingScale: z.enum(RATING_SCALES),
    dateOrder: z.enum(DATE_ORDERS),
    listType: z.enum(LIST_TYPES).describe('What a file with only titles in it lists.'),
  })
  .partial();
export type ImportOptions = z.infer<typeof importOptionsSchema>;
export type RatingScale = (typeof RATING_SCALES)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];
export type ListType = (typeof LIST_TYPES)[number];

export const IMPORT_OPTION_NAMES = importOptionsSchema.keyof().options;

export function listOptionValues(
  name: keyof ImportOptions,
): (RatingScale | DateOrder | ListType)[] {
  return importOptionsSchema.shape[name].unwrap().options;
}

export const IMPORT_FORMATS = ['letterboxd', 'imdb', 'trakt', 'simkl', 'foyer', 'generic'] as const;
export type ImportFormat = (typeof IMPORT_FORMATS)[number];

const episodeNumberSchema = z.object({season: z.number(), number: z.number()});
export type EpisodeNumber = z.infer<typeof episodeNumberSchema>;

/** One row of a file, in the same terms for every format. */
const importRowSchema = z.object({
  file: z.string(),
  rowNumber: z.number().describe('As a spreadsheet numbers it.'),
  imdbId: z.string().optional(),
  name: z.string(),
  year: z.number().optional(),
  kind: z.enum(['movie', 'series', 'episode']).optional(),
  rating: z.number().optional().describe('Out of 5.'),
  isWatched: z.boolean().optional(),
  watchedOn: daySchema.optional(),
  note: z.string().optional(),
  isDiaryExport: z.boolean().optional().describe("The row is from Foyer's own diary file."),
  onWatchlist: z.boolean().optional(),
  favorite: z.boolean().optional(),
  following: z.boolean().optional(),
  episode: episodeNumberSchema.optional().describe('One watched episode.'),
  lastEpisode: episodeNumberSchema.optional().describe('Every episode up to this one is watched.'),
});
export type ImportRow = z.infer<typeof importRowSchema>;

const unmatchedRowSchema = importRowSchema.extend({
  reason: z.enum([
    'outside_library',
    'episode',
    'not_found',
    'ambiguous',
    'unreadable_name',
    'invalid_value',
  ]),
  message: z.string(),
});
export type UnmatchedRow = z.infer<typeof unmatchedRowSchema>;

const importCountsSchema = z.object({
  viewings: z.number(),
  undatedViewings: z.number(),
  notes: z.number(),
  ratings: z.number(),
  onWatchlist: z.number(),
  favorite: z.number(),
  following: z.number(),
  episodes: z.number(),
});
export type ImportCounts = z.infer<typeof importCountsSchema>;

export const pendingImportSchema = z.object({
  pendingRowCount: z.number().describe('Rows that a job imports once their titles are fetched.'),
  unmatched: z.array(unmatchedRowSchema),
});
export type PendingImport = z.infer<typeof pendingImportSchema>;

export const importReportSchema = pendingImportSchema.extend({
  format: z.enum(IMPORT_FORMATS),
  options: importOptionsSchema.describe('The options that apply to this file, as they were used.'),
  rowCount: z.number(),
  added: importCountsSchema,
  skippedRowCount: z.number().describe('Matched rows that add nothing to the library.'),
  example: importRowSchema.optional().describe('A matched row that shows the effect of `options`.'),
  ignoredNoteCount: z.number().describe('Notes that have no viewing of their own to hold them.'),
  ignoredFiles: z.array(z.string()).describe('Members of a ZIP that are not imported.'),
  ignoredColumns: z.array(z.string()).describe('Unknown headers in a file of the generic format.'),
});
export type ImportReport = z.infer<typeof importReportSchema>;

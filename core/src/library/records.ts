import {z} from 'zod';
import {titleIdSchema} from '../catalogue/ids';
import {daySchema} from '../dates';
import {createTextSchema} from '../text';

export const MAX_RATING = 5;
export const RATING_STEP = 0.5;
export const MAX_NOTE_LENGTH = 10_000;
const EARLIEST_VIEWING_DAY = '1900-01-01';

/** Milliseconds since the Unix epoch, on the server's clock. */
export const timestampSchema = z.int().nonnegative();
const ratingSchema = z.number().min(RATING_STEP).max(MAX_RATING).multipleOf(RATING_STEP);

const trackFieldsSchema = z.object({
  onWatchlist: z.boolean(),
  favorite: z.boolean(),
  rating: ratingSchema.nullable(),
  following: z.boolean(),
});
export type TrackFields = z.infer<typeof trackFieldsSchema>;

export const viewingSchema = z.object({
  watchedOn: daySchema
    .refine(day => day >= EARLIEST_VIEWING_DAY, 'Choose a more recent date.')
    .nullable()
    .describe('Null when the date is unknown.'),
  rating: ratingSchema.nullable(),
  note: createTextSchema(MAX_NOTE_LENGTH).nullable(),
});
export type Viewing = z.infer<typeof viewingSchema>;

const diaryFieldsSchema = viewingSchema.extend({deleted: z.boolean()});
const episodeFieldsSchema = z.object({watched: z.boolean()});

const trackKeySchema = z.object({type: z.literal('track'), titleId: titleIdSchema});
const diaryKeySchema = z.object({
  type: z.literal('diary'),
  titleId: titleIdSchema,
  entryId: z.uuid().toLowerCase(),
});
const episodeKeySchema = z.object({
  type: z.literal('episode'),
  titleId: titleIdSchema,
  season: z.int32().nonnegative(),
  number: z.int32().nonnegative(),
});

const stamps = z
  .record(z.string(), timestampSchema)
  .describe('By field name, the time of the last change. A field that was never set has none.');

const diarySourceSchema = z.enum(['app', 'import']);
export type DiarySource = z.infer<typeof diarySourceSchema>;

/** The unit of sync. A removal is a field value, so a record is never deleted. */
export const libraryRecordSchema = z.discriminatedUnion('type', [
  trackKeySchema.extend({fields: trackFieldsSchema, stamps}),
  diaryKeySchema.extend({fields: diaryFieldsSchema, stamps, source: diarySourceSchema}),
  episodeKeySchema.extend({fields: episodeFieldsSchema, stamps}),
]);
export type LibraryRecord = z.infer<typeof libraryRecordSchema>;
export type TrackState = Extract<LibraryRecord, {type: 'track'}>;
export type DiaryEntry = Extract<LibraryRecord, {type: 'diary'}>;

const writeShape = {id: z.uuid().toLowerCase(), at: timestampSchema};

/** A change that a device sends. The server applies each `id` at most once. */
export const libraryWriteSchema = z.discriminatedUnion('type', [
  trackKeySchema.extend({...writeShape, fields: trackFieldsSchema.partial()}),
  diaryKeySchema.extend({...writeShape, fields: diaryFieldsSchema.partial()}),
  episodeKeySchema.extend({...writeShape, fields: episodeFieldsSchema}),
]);
export type LibraryWrite = z.infer<typeof libraryWriteSchema>;

type DistributiveOmit<Union, Key extends string> = Union extends unknown ? Omit<Union, Key> : never;

/** New values for some fields of one record. */
export type LibraryEdit = DistributiveOmit<LibraryWrite, 'id' | 'at'>;

/** An edit and its timestamp. `source` applies when the change creates a diary entry. */
export type LibraryChange = LibraryEdit & {at: number; source?: DiarySource};

import {z} from 'zod';
import {partialDateSchema} from '../dates';
import {booleanParamSchema, decadeSchema} from './filters';
import {entityIdSchema} from './ids';
import {titleCardSchema, titleKindSchema} from './titleCard';
import {creditRoleSchema, studioRoleSchema} from './titlePage';

const filmographyRoleSchema = z.enum([...creditRoleSchema.options, ...studioRoleSchema.options]);
export type FilmographyRole = z.infer<typeof filmographyRoleSchema>;

export const filmographyQuerySchema = z
  .object({
    role: filmographyRoleSchema,
    kind: titleKindSchema,
    sort: z.enum(['date', 'score', 'fame']).describe('Descending; `date` by default.'),
    decade: decadeSchema,
    withPerson: entityIdSchema.describe(
      'Only titles that also credit this person; for a studio, as director.',
    ),
    tracking: z.enum(['watched', 'unwatched', 'watchlist']).describe('Signed in only.'),
    family: booleanParamSchema,
    cursor: z.string().max(200),
  })
  .partial();
export type FilmographyQuery = z.infer<typeof filmographyQuerySchema>;

const filmographyEntrySchema = titleCardSchema.omit({id: true}).extend({
  titleId: z.string(),
  roles: z.array(filmographyRoleSchema),
  character: z.string().nullable(),
  isOutsideLibrary: z.boolean(),
});
export type FilmographyEntry = z.infer<typeof filmographyEntrySchema>;

const collaboratorSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: creditRoleSchema,
  portraitUrl: z.string().nullable(),
  titleCount: z.number(),
});

/** Figures over a whole filmography. Of the query's filters, only `family` affects them. */
const filmographySummarySchema = z.object({
  titleCount: z.number().describe('Titles in the library.'),
  seenCount: z.number().nullable().describe('Null for guests.'),
  roles: z.array(z.object({role: filmographyRoleSchema, titleCount: z.number()})),
  kinds: z.array(titleKindSchema),
  decades: z.array(z.number()),
  bestKnown: z.array(titleCardSchema),
  yearlyScores: z.array(z.object({year: z.number(), score: z.number(), titleCount: z.number()})),
  collaborators: z
    .array(collaboratorSchema)
    .describe("A person's frequent collaborators, or a studio's regular directors."),
});
export type FilmographySummary = z.infer<typeof filmographySummarySchema>;

const filmographyPageSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string().nullable(),
  wikidataUrl: z.string().nullable(),
  imageCreditUrl: z.string().nullable().describe("The image's page on Wikimedia Commons."),
  summary: filmographySummarySchema.nullable().describe('Null when the request has a cursor.'),
  credits: z.array(filmographyEntrySchema),
  nextCursor: z.string().nullable(),
  isCompleting: z.boolean().describe('True while a job fetches the rest from Wikidata.'),
});
export type FilmographyPage = z.infer<typeof filmographyPageSchema>;

export const personPageSchema = filmographyPageSchema.extend({
  kind: z.literal('person'),
  portraitUrl: z.string().nullable(),
  birthDate: partialDateSchema.nullable(),
  birthPlace: z.string().nullable(),
  deathDate: partialDateSchema.nullable(),
});
export type PersonPage = z.infer<typeof personPageSchema>;

export const studioPageSchema = filmographyPageSchema.extend({
  kind: z.literal('studio'),
  logoUrl: z.string().nullable(),
  country: z.string().nullable(),
  foundedYear: z.number().nullable(),
});
export type StudioPage = z.infer<typeof studioPageSchema>;

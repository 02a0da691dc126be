import {z} from 'zod';
import {partialDateSchema} from '../dates';
import {seriesOutlineSchema} from './episodes';
import {titleCardSchema} from './titleCard';

export const providerSchema = z.enum(['wikidata', 'simkl', 'omdb']);
export type Provider = z.infer<typeof providerSchema>;

export const creditRoleSchema = z.enum([
  'director',
  'creator',
  'writer',
  'actor',
  'producer',
  'composer',
  'cinematographer',
  'editor',
]);
export type CreditRole = z.infer<typeof creditRoleSchema>;

export const studioRoleSchema = z.enum(['studio', 'network']);
export type StudioRole = z.infer<typeof studioRoleSchema>;

const creditSchema = z.object({
  personId: z.string().nullable().describe('Null for a credit known only by name.'),
  name: z.string(),
  role: creditRoleSchema,
  character: z.string().nullable(),
  portraitUrl: z.string().nullable(),
  birthDate: partialDateSchema.nullable(),
  deathDate: partialDateSchema.nullable(),
});
export type Credit = z.infer<typeof creditSchema>;

const titleStudioSchema = z.object({
  id: z.string().nullable().describe('Null for a studio known only by name.'),
  name: z.string(),
  role: studioRoleSchema,
  logoUrl: z.string().nullable(),
});
export type TitleStudio = z.infer<typeof titleStudioSchema>;

export const scoreSourceSchema = z.enum([
  'Internet Movie Database',
  'Rotten Tomatoes',
  'Metacritic',
  'Simkl',
]);
export type ScoreSource = z.infer<typeof scoreSourceSchema>;

const scoreSchema = z.object({
  source: scoreSourceSchema,
  value: z.string().describe("On the source's own scale: 8.7/10, 88% or 73/100."),
  votes: z.number().nullable(),
  url: z
    .string()
    .describe("The title's page at the source, or a search there if its id is unknown."),
});
export type Score = z.infer<typeof scoreSchema>;

export const trailerSchema = z.object({
  url: z.string(),
  type: z.enum(['trailer', 'teaser', 'clip']),
});
export type Trailer = z.infer<typeof trailerSchema>;

const watchLinkSchema = z.object({serviceId: z.string(), service: z.string(), url: z.string()});
export type WatchLink = z.infer<typeof watchLinkSchema>;

/** What two titles share. `name` is that franchise, person, studio, setting or genre list. */
const similarityReasonSchema = z.object({
  type: z.enum([
    'franchise',
    'director',
    'creator',
    'writer',
    'actor',
    'studio',
    'setting',
    'genres',
  ]),
  name: z.string(),
});
export type SimilarityReason = z.infer<typeof similarityReasonSchema>;

const similarTitleSchema = z.object({
  title: titleCardSchema,
  reason: similarityReasonSchema,
});
export type SimilarTitle = z.infer<typeof similarTitleSchema>;

const seenTitleSchema = titleCardSchema.pick({id: true, name: true, year: true});
export type SeenTitle = z.infer<typeof seenTitleSchema>;

export const titlePageSchema = titleCardSchema.extend({
  plot: z.string().describe('The short plot; empty when unknown.'),
  fullPlot: z.string().nullable().describe('Null unless it says more than `plot`.'),
  otherNames: z.array(z.string()),
  languages: z.array(z.string()),
  countries: z.array(z.string()),
  studio: z.string().nullable(),
  directors: z.array(z.string()),
  creators: z.array(z.string()),
  cast: z.array(z.string()),
  credits: z.array(creditSchema).describe('One per person and role; actors in billing order.'),
  studios: z.array(titleStudioSchema),
  scores: z.array(scoreSchema),
  popularity: z.number(),
  standing: z
    .object({percent: z.number(), peerCount: z.number()})
    .nullable()
    .describe('The share of well-voted titles of the same year and kind with a lower score.'),
  trailers: z.array(trailerSchema).describe('Trailers first, then teasers, then clips.'),
  watch: z.array(watchLinkSchema).describe('Services in any country that list the title.'),
  awards: z.array(z.string()),
  nominations: z.array(z.string()).describe('Nominations that did not win.'),
  awardsSummary: z.string().nullable(),
  filmingLocations: z.array(z.string()),
  settings: z.array(z.string()),
  basedOnNovel: z.boolean(),
  sourceWorks: z.array(z.string()),
  franchiseId: z.string().nullable(),
  franchiseName: z.string().nullable(),
  franchiseOrder: z.number().nullable(),
  franchiseParts: z.array(titleCardSchema).describe('In order, including this title.'),
  similar: z.array(similarTitleSchema),
  seasons: z.number().nullable(),
  series: seriesOutlineSchema.nullable(),
  sources: z.array(z.object({provider: providerSchema, url: z.string(), fetchedAt: z.string()})),
  updatedAt: z.string(),
  seenIn: z
    .record(z.string(), z.array(seenTitleSchema))
    .optional()
    .describe(
      'Signed in only: by person id, their other titles that the user has watched, best known first.',
    ),
});
export type TitlePage = z.infer<typeof titlePageSchema>;

import {z} from 'zod';
import {titleFiltersSchema} from '../catalogue/filters';
import {titleCardSchema} from '../catalogue/titleCard';
import {queryTextSchema, searchSchema} from './search';

export const MAX_SAVED_SEARCHES = 25;

export const newSavedSearchSchema = searchSchema.extend({
  filters: titleFiltersSchema.omit({endsWithinMin: true}),
  label: queryTextSchema.nullish().describe('Shown in place of `query`, for a franchise id.'),
});
export type NewSavedSearch = z.infer<typeof newSavedSearchSchema>;

export const savedSearchSchema = newSavedSearchSchema.extend({
  id: z.string(),
  lastRunAt: z.string(),
  newMatchIds: z.array(z.string()),
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const savedSearchListSchema = z.object({savedSearches: z.array(savedSearchSchema)});
export type SavedSearchList = z.infer<typeof savedSearchListSchema>;

export const savedSearchPageSchema = savedSearchSchema.extend({
  newMatches: z.array(titleCardSchema),
});
export type SavedSearchPage = z.infer<typeof savedSearchPageSchema>;

import {z} from 'zod';
import {titleFiltersSchema} from '../catalogue/filters';
import {daySchema} from '../dates';

const todaySchema = daySchema
  .refine(day => day >= '1970' && day < '2200', 'Check the date on your device.')
  .describe("The calendar day in the device's time zone.");

/** The user's preferences, as filters. */
const preferenceFiltersSchema = titleFiltersSchema.pick({
  genres: true,
  languages: true,
  family: true,
});
export type PreferenceFilters = z.infer<typeof preferenceFiltersSchema>;

export const discoveryParamsSchema = preferenceFiltersSchema.extend({today: todaySchema});
export type DiscoveryParams = z.infer<typeof discoveryParamsSchema>;

export const cursorParamSchema = z
  .string()
  .max(100)
  .optional()
  .describe("The previous page's nextCursor.");

import {z} from 'zod';
import {COMMON_LANGUAGES, GENRES} from '../catalogue/vocabulary';
import {createTextSchema} from '../text';

export const TRIAL_DAY_COUNT = 3;
export const MAX_DISPLAY_NAME_LENGTH = 40;

const entitlementSchema = z.enum(['trial', 'active', 'lapsed']);
export type Entitlement = z.infer<typeof entitlementSchema>;

export const preferencesSchema = z.object({
  prefGenres: z.array(z.enum(GENRES)).max(GENRES.length),
  prefLanguages: z.array(createTextSchema(60).min(1)).max(COMMON_LANGUAGES.length),
  familyMode: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const accountSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string().nullable(),
  phoneNumber: z.string().nullable(),
  createdAt: z.string(),
  ...preferencesSchema.shape,
  notificationsEnabled: z.boolean(),
  timeZone: z.string(),
  entitlement: entitlementSchema,
  trialEndsAt: z.string(),
  trialDaysLeft: z.number(),
  paidUntil: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

export const accountChangesSchema = z
  .object({
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH)
      .min(1, 'Enter a name.')
      .refine(name => !/\p{Cc}/u.test(name), 'Keep the name on one line.'),
    ...preferencesSchema.shape,
    notificationsEnabled: z.boolean(),
    timeZone: z.string().max(64).refine(isTimeZone, 'Use a time zone such as Europe/Paris.'),
  })
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

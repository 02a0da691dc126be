import {z} from 'zod';
import {GENRES} from '../catalogue/vocabulary';

export const entitlementSchema = z.enum(['trial', 'active', 'lapsed']);
export type Entitlement = z.infer<typeof entitlementSchema>;

export const accountSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  email: z.string().nullable(),
  createdAt: z.string(),
  prefGenres: z.array(z.enum(GENRES)),
  prefLanguages: z.array(z.string()),
  familyMode: z.boolean(),
  notificationsEnabled: z.boolean(),
  timeZone: z.string(),
  entitlement: entitlementSchema,
  trialEndsAt: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

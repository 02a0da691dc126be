import {z} from 'zod';
import {sourceSettingsSchema} from './sources/settings';

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  /** The comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For is trusted. */
  TRUSTED_PROXIES: z.string().optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(6000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  ARTWORK_DIR: z.string().default('.data/artwork'),
  ARTWORK_MAX_MB: z.coerce.number().positive().default(20_000),
  ...sourceSettingsSchema.shape,
});
export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** Validates `environment`; an empty variable counts as unset. The error names each bad setting. */
export function parseSettings(environment: Environment): Settings {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(values, {
    error: issue => (issue.input === undefined ? 'required but not set' : undefined),
  });
  if (!result.success) {
    const problems = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(`Invalid settings. ${problems.join('; ')}`);
  }
  return result.data;
}

import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {PurchaseVerifier, SmsSender} from './accounts/integrations';
import type {Clock} from './clock';
import {createDatabase, createPool, type Database} from './database/connection';
import {migrateDatabase} from './database/migrate';
import type {Feature} from './feature';
import {FEATURES} from './features';
import {createLogger} from './logger';
import {createSmtpMailer, type Mailer} from './mail/mailer';
import type {Settings} from './settings';

/** The dependencies that an entry point supplies. */
export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  smsSender?: SmsSender;
  purchaseVerifier?: PurchaseVerifier;
  /** Returns the bytes of an image whose reference has the source `local`, or null if absent. */
  readLocalImage?(path: string): Promise<Buffer | null>;
}

export interface ServerContext extends ServerOptions {
  pool: Pool;
  db: Database;
  logger: Logger;
  mailer: Mailer;
  features: readonly Feature[];
}

/** Connects to PostgreSQL and applies pending migrations. The caller ends `pool`. */
export async function createContext(options: ServerOptions): Promise<ServerContext> {
  const logger = createLogger(options.settings);
  const pool = createPool(options.settings.DATABASE_URL, logger);
  const context: ServerContext = {
    ...options,
    pool,
    logger,
    db: createDatabase(pool),
    mailer: createSmtpMailer(options.settings),
    features: FEATURES,
  };
  try {
    await migrateDatabase(context);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return context;
}

import {join} from 'node:path';
import {createContext} from '@foyer/server/context';
import {createApp} from '@foyer/server/http/app';
import {runWorker} from '@foyer/server/jobs/worker';
import {parseSettings} from '@foyer/server/settings';
import {loadCatalogue} from '../catalogue/loadCatalogue';
import {createLocalImageReader} from '../catalogue/localImages';
import {createAdjustableClock} from './adjustableClock';
import {DEV_DATABASE_URL, ensureDatabase} from './databases';
import {registerDevRoutes} from './devRoutes';
import {createLocalIntegrations} from './localIntegrations';
import {startMailbox} from './mailbox';
import {serveWebAppSource} from './webApp';

const STOP_TIMEOUT_MS = 2000;

async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await ensureDatabase(databaseUrl);
  } catch (cause) {
    const {message, code} = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). ` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:5432/foyer_dev.',
      {cause},
    );
  }
}

async function startDevServer(): Promise<void> {
  const catalogueDirectory = process.env.CATALOGUE_DIR || undefined;
  const mailbox = await startMailbox(({to, subject}) => console.log(`To ${to}: ${subject}`));
  const standIns = {clock: createAdjustableClock(), mailbox};
  const settings = parseSettings({
    LOG_LEVEL: 'warn',
    // Every local client and load test shares one address.
    REQUESTS_PER_MINUTE: '1e9',
    ARTWORK_DIR: join(__dirname, '../../.data/artwork'),
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: standIns.mailbox.smtpUrl,
    MAIL_FROM: 'Foyer <foyer@example.com>',
  });
  await prepareDatabase(settings.DATABASE_URL);

  const context = await createContext({
    settings,
    clock: standIns.clock,
    readLocalImage: createLocalImageReader(catalogueDirectory),
    ...createLocalIntegrations(standIns),
  });
  await loadCatalogue(context, catalogueDirectory);

  const app = await createApp(context);
  registerDevRoutes(app, standIns);
  await serveWebAppSource(app);
  // The /dev routes expose sign-in codes, so this server listens on loopback only.
  const url = await app.listen({host: '127.0.0.1', port: settings.PORT});
  const stopController = new AbortController();
  const workerStopped = runWorker(context, stopController.signal);
  console.log(`Foyer is running at ${url}\nSign-in codes arrive at ${url}/dev`);

  const stopServer = async (): Promise<void> => {
    setTimeout(() => process.exit(), STOP_TIMEOUT_MS);
    stopController.abort();
    await workerStopped;
    process.exit();
  };
  process.once('SIGINT', stopServer).once('SIGTERM', stopServer);
}

startDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {createContext, type ServerOptions} from '@foyer/server/context';
import {createApp} from '@foyer/server/http/app';
import {createWorkerOptions, listJobs} from '@foyer/server/jobs/worker';
import {type Environment, parseSettings} from '@foyer/server/settings';
import axios from 'axios';
import type {FastifyInstance} from 'fastify';
import {runOnce} from 'graphile-worker';
import {createAdjustableClock} from '../../dev/server/adjustableClock';
import {dropDatabase, ensureDatabase, getDatabaseUrl} from '../../dev/server/databases';
import type {StandIns} from '../../dev/server/devRoutes';
import {startMailbox} from '../../dev/server/mailbox';
import {insertMember} from './members';

const HANDLER_TIMEOUT_MS = 5000;
export const DAY_MS = 24 * 60 * 60 * 1000;

export interface TestServerOptions {
  /** Extra settings. With DATABASE_URL, the server joins that database and does not drop it. */
  environment?: Environment;
  /** The URL of a database to copy. */
  templateUrl?: string;
  createIntegrations?(standIns: StandIns): Partial<ServerOptions>;
  extendApp?(app: FastifyInstance, standIns: StandIns): Promise<void>;
}

export function createTestDatabaseUrl() {
  return getDatabaseUrl(`foyer_test_${randomUUID().slice(0, 8)}`);
}

/** Creates an HTTP client for /api/v1 that resolves on every status code. */
export function createApiClient(serverUrl: string, token?: string) {
  return axios.create({
    baseURL: `${serverUrl}/api/v1`,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    paramsSerializer: {indexes: null},
    validateStatus: null,
    proxy: false,
  });
}

/** Returns a function that waits for running handlers, which outlive a closed connection. */
function trackHandlers(app: FastifyInstance) {
  const pendingRequests = new Set();
  app.addHook('preHandler', async request => {
    pendingRequests.add(request);
  });
  app.addHook('onSend', async request => {
    pendingRequests.delete(request);
  });
  return async () => {
    const deadline = Date.now() + HANDLER_TIMEOUT_MS;
    while (pendingRequests.size > 0 && Date.now() < deadline) {
      await setTimeout(10);
    }
  };
}

/** Starts the real server on a loopback port with its own database and SMTP mailbox. */
export async function startTestServer(options: TestServerOptions = {}) {
  const ownsDatabase = !options.environment?.DATABASE_URL;
  const standIns = {clock: createAdjustableClock(), mailbox: await startMailbox()};
  const {clock, mailbox} = standIns;
  const artworkDirectory = await mkdtemp(join(tmpdir(), 'foyer-artwork-'));
  const settings = parseSettings({
    DATABASE_URL: createTestDatabaseUrl(),
    SMTP_URL: mailbox.smtpUrl,
    MAIL_FROM: 'Foyer <foyer@example.com>',
    ARTWORK_DIR: artworkDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    REQUESTS_PER_MINUTE: '1e9',
    ...options.environment,
  });
  await ensureDatabase(settings.DATABASE_URL, options.templateUrl);
  const context = await createContext({settings, clock, ...options.createIntegrations?.(standIns)});
  const app = await createApp(context);
  const waitForHandlers = trackHandlers(app);
  await options.extendApp?.(app, standIns);
  const url = await app.listen({host: '127.0.0.1', port: 0});

  return {
    url,
    context,
    clock,
    mailbox,
    db: context.db,
    guest: createApiClient(url),

    /** Creates a signed-in user at the start of the trial. */
    async createMember(displayName?: string) {
      const member = await insertMember(context, displayName);
      return {...member, api: createApiClient(url, member.token)};
    },

    /** Runs the job `name` directly. No worker runs in tests. */
    async runJob(name: string, payload: unknown = {}) {
      const job = listJobs(context).find(candidate => candidate.name === name);
      if (!job) {
        throw new Error(`Unknown job name: ${name}`);
      }
      await job.run(context, payload);
    },

    /** Runs queued jobs until none is due. */
    runQueuedJobs: () => runOnce(createWorkerOptions(context)),

    async stop() {
      app.server.closeAllConnections();
      await waitForHandlers();
      await app.close();
      await context.pool.end();
      await mailbox.stop();
      await rm(artworkDirectory, {recursive: true, force: true, maxRetries: 3});
      if (ownsDatabase) {
        await dropDatabase(settings.DATABASE_URL);
      }
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

import {once} from 'node:events';
import type {ServerContext} from './context';
import {createApp} from './http/app';
import {runWorker} from './jobs/worker';

const STOP_TIMEOUT_MS = 25_000;

/** Serves the API and runs jobs until SIGINT or SIGTERM, then finishes the work in progress. */
export async function serveUntilSignal(context: ServerContext): Promise<void> {
  const {settings, logger} = context;
  const app = await createApp(context);
  await app.listen({host: settings.HOST, port: settings.PORT});
  const stopController = new AbortController();
  const workerStopped = runWorker(context, stopController.signal);

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  logger.info('Stopping');
  setTimeout(() => {
    logger.error(`Work was still in progress ${STOP_TIMEOUT_MS} ms after the stop signal`);
    process.exit(1);
  }, STOP_TIMEOUT_MS).unref();
  stopController.abort();
  // Closes each busy connection once its reply is sent, instead of keeping it alive.
  app.server.keepAliveTimeout = 1;
  await Promise.all([app.close(), workerStopped]);
}

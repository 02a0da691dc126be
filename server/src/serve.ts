import {once} from 'node:events';
import type {ServerContext} from './context';
import {createApp} from './http/app';
import {startWorker} from './jobs/worker';

/** Serves the API and runs jobs until SIGINT or SIGTERM, then finishes the work in progress. */
export async function serveUntilSignal(context: ServerContext): Promise<void> {
  const app = await createApp(context);
  await app.listen({host: context.settings.HOST, port: context.settings.PORT});
  const worker = await startWorker(context);
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([app.close(), worker.stop()]);
}

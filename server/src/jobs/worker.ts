import {once} from 'node:events';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type {Logger} from 'pino';
import type {ServerContext} from '../context';
import type {JobDefinition} from '../feature';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 2000;
/** An occurrence that was due within this period, while no server ran, runs at the next start. */
const SCHEDULE_BACKFILL_MS = 24 * 60 * 60 * 1000;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => {
    logger[level === 'error' ? 'error' : 'debug'](message);
  });
}

export function listJobs(context: ServerContext): JobDefinition[] {
  return context.features.flatMap(feature => feature.jobs ?? []);
}

export function createWorkerOptions(context: ServerContext): RunnerOptions {
  return {
    pgPool: context.pool,
    logger: createWorkerLogger(context.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      listJobs(context).map(job => [job.name, (payload: unknown) => job.run(context, payload)]),
    ),
  };
}

function startRunner(context: ServerContext): Promise<Runner> {
  const cronItems = listJobs(context).flatMap(({name, schedule}) =>
    schedule
      ? [
          {
            task: name,
            match: schedule,
            options: {backfillPeriod: SCHEDULE_BACKFILL_MS, jobKey: name},
          },
        ]
      : [],
  );
  return run({
    ...createWorkerOptions(context),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs jobs until `signal` aborts. A runner stops when PostgreSQL is down, so it is restarted. */
export async function runWorker(context: ServerContext, signal: AbortSignal): Promise<void> {
  const {logger, clock} = context;
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(context);
      runner.events.on('job:success', ({job}) =>
        logger.info({job: job.task_identifier}, 'Job completed'),
      );
      await Promise.race([runner.promise, aborted]);
      if (signal.aborted) {
        await runner.stop();
      }
    } catch (error) {
      logger.error({err: error}, 'Job runner failed');
      await clock.sleep(RESTART_DELAY_MS);
    }
  }
}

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

export function startWorker(context: ServerContext): Promise<Runner> {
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

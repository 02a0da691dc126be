import type {Provider} from '@foyer/core/catalogue/titlePage';
import type {ServerContext} from '../../context';
import {enqueueJob} from '../../jobs/queue';
import type {ProviderClient} from '../requests/client';
import {ProviderError, QuotaError} from '../requests/errors';
import {listEnabledProviders} from '../settings';
import {readSimklFeeds} from '../simkl/feeds';
import type {FetchTask, QueueName} from '../tables';
import {MAX_IDS_PER_REQUEST} from '../wikidata/api';
import {enumerateSlice} from '../wikidata/enumeration';
import {completeFilmography} from '../wikidata/filmography';
import {
  claimTasks,
  PRIORITIES,
  saveOutcomes,
  scheduleTasks,
  type TaskOutcome,
  type TaskRequest,
} from './queue';
import {runTitleTasks} from './titleTasks';

export const URGENT_JOB_NAME = 'runUrgentFetchTasks';

/** A run starts no batch after this long, so that it ends before the next minute's run. */
const RUN_DURATION_MS = 50_000;
const SEQUENTIAL_BATCH_SIZE = 25;

interface Queue {
  provider: Provider;
  batchSize: number;
  run(client: ProviderClient, tasks: FetchTask[]): Promise<TaskOutcome[]>;
}

function createTitleQueue(provider: Provider, batchSize: number): Queue {
  return {provider, batchSize, run: (client, tasks) => runTitleTasks(client, provider, tasks)};
}

/** `runTask` returns the time of the task's next run, if any. */
function createSingleTaskQueue(
  provider: Provider,
  runTask: (client: ProviderClient, key: string) => Promise<Date | null>,
): Queue {
  return {
    provider,
    batchSize: 1,
    run: (client, tasks) =>
      Promise.all(
        tasks.map(async task => ({task: {...task, dueAt: await runTask(client, task.key)}})),
      ),
  };
}

const QUEUES: Record<QueueName, Queue> = {
  enumeration: createSingleTaskQueue('wikidata', enumerateSlice),
  simklFeed: createSingleTaskQueue('simkl', readSimklFeeds),
  wikidata: createTitleQueue('wikidata', MAX_IDS_PER_REQUEST),
  simkl: createTitleQueue('simkl', SEQUENTIAL_BATCH_SIZE),
  omdb: createTitleQueue('omdb', SEQUENTIAL_BATCH_SIZE),
  filmography: createSingleTaskQueue('wikidata', completeFilmography),
};

export function listEnabledQueues({settings}: ServerContext): QueueName[] {
  const providers = listEnabledProviders(settings);
  return (Object.keys(QUEUES) as QueueName[]).filter(queue =>
    providers.includes(QUEUES[queue].provider),
  );
}

/** Runs `tasks` and saves their outcomes. An unexpected error fails these tasks, not the caller. */
export async function runTasks(
  client: ProviderClient,
  queue: QueueName,
  tasks: FetchTask[],
): Promise<TaskOutcome[]> {
  const {context} = client;
  if (tasks.length === 0) {
    return [];
  }
  const startedAt = context.clock.now();
  const outcomes = await QUEUES[queue].run(client, tasks).catch((error: unknown) => {
    if (error instanceof ProviderError) {
      return tasks.map(task => ({task, error}));
    }
    context.logger.error({err: error, queue}, 'Fetch tasks failed');
    return tasks.map(task => ({task, error: new ProviderError('Unexpected error')}));
  });
  await saveOutcomes(context, outcomes, startedAt);
  return outcomes;
}

/**
 * Runs due tasks until the queue is empty, out of budget or out of time. Any number of processes
 * may do so at once. Returns how long the budget blocks the remaining tasks, or 0.
 */
export async function drainQueue(client: ProviderClient, queue: QueueName): Promise<number> {
  const deadline = performance.now() + RUN_DURATION_MS;
  const isOpened = client.urgency === 'urgent';
  let quotaError: QuotaError | undefined;
  while (performance.now() < deadline) {
    // A title whose Simkl id is known needs no quota.
    const filter = {queue, isOpened, requiresRemoteId: quotaError !== undefined};
    const tasks = await claimTasks(client.context, filter, QUEUES[queue].batchSize);
    const errors = (await runTasks(client, queue, tasks)).map(outcome => outcome.error);
    if (!quotaError && errors.some(error => error instanceof QuotaError)) {
      quotaError = errors.find(error => error instanceof QuotaError);
    } else if (errors.every(error => error?.retryAfterMs !== undefined)) {
      return (errors.at(-1) ?? quotaError)?.retryAfterMs ?? 0;
    }
  }
  return 0;
}

export async function drainQueues(client: ProviderClient): Promise<void> {
  await Promise.all(listEnabledQueues(client.context).map(queue => drainQueue(client, queue)));
}

/** Schedules tasks for a page that a user opened, and starts a job for those that are due. */
export async function scheduleUrgentTasks(
  context: ServerContext,
  requests: TaskRequest[],
): Promise<void> {
  const queues = listEnabledQueues(context);
  const dueCount = await scheduleTasks(
    context.db,
    requests
      .filter(request => queues.includes(request.queue))
      .map(request => ({...request, priority: PRIORITIES.opened})),
  );
  if (dueCount > 0) {
    await enqueueJob(context.db, URGENT_JOB_NAME, {}, {key: URGENT_JOB_NAME});
  }
}

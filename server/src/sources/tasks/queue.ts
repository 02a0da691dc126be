import {addMilliseconds} from 'date-fns/addMilliseconds';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {chunk, orderBy, sortBy, uniqBy} from 'es-toolkit';
import {sql} from 'kysely';
import {isAnyOf} from '../../catalogue/titleQueries';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/connection';
import type {ProviderError} from '../requests/errors';
import type {FetchTask, QueueName} from '../tables';

/** `current` covers upcoming, airing and just released titles. */
export const PRIORITIES = {routine: 0, new: 1, current: 2, opened: 3} as const;

/** The tasks of a killed process run again after this long. */
export const TASK_LOCK_MS = 10 * millisecondsInMinute;

const EPOCH = new Date(0);
const MAX_ROWS_PER_INSERT = 1000;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 30 * millisecondsInDay;

export interface TaskRequest {
  queue: QueueName;
  key: string;
  remoteId?: string | null;
  /** `new` by default. */
  priority?: number;
  sitelinkCount?: number;
  /** A task that last completed before this past time runs again. Without it, none does. */
  staleBefore?: Date;
}

/** `task` holds the values to save. After an `error`, it is retried. */
export interface TaskOutcome {
  task: FetchTask;
  error?: ProviderError;
}

interface TaskFilter {
  queue: QueueName;
  isOpened: boolean;
  requiresRemoteId: boolean;
}

function createTask(queue: QueueName, key: string): FetchTask {
  return {
    queue,
    key,
    remoteId: null,
    priority: PRIORITIES.new,
    sitelinkCount: 0,
    dueAt: null,
    lockedUntil: EPOCH,
    failureCount: 0,
    fetchedAt: null,
  };
}

/** Rows are written in key order, so that concurrent upserts cannot deadlock. */
function sortTasks(tasks: FetchTask[]): FetchTask[] {
  return sortBy(
    uniqBy(tasks, task => `${task.queue}:${task.key}`),
    ['queue', 'key'],
  );
}

/** Makes each task due, unless its last run is recent enough. Returns the number due. */
export async function scheduleTasks(db: Database, requests: TaskRequest[]): Promise<number> {
  const tasks = requests.map(({staleBefore = EPOCH, ...request}) => ({
    ...createTask(request.queue, request.key),
    ...request,
    dueAt: staleBefore,
  }));
  let dueCount = 0;
  for (const batch of chunk(sortTasks(tasks), MAX_ROWS_PER_INSERT)) {
    const result = await db
      .insertInto('fetchTasks')
      .values(batch)
      .onConflict(conflict =>
        conflict
          .columns(['queue', 'key'])
          .doUpdateSet({
            dueAt: sql`excluded.due_at`,
            remoteId: sql`coalesce(fetch_tasks.remote_id, excluded.remote_id)`,
            priority: sql`greatest(fetch_tasks.priority, excluded.priority)`,
            sitelinkCount: sql`greatest(fetch_tasks.sitelink_count, excluded.sitelink_count)`,
          })
          .where(
            sql<boolean>`fetch_tasks.fetched_at is null or fetch_tasks.fetched_at < excluded.due_at`,
          ),
      )
      .executeTakeFirstOrThrow();
    dueCount += Number(result.numInsertedOrUpdatedRows);
  }
  return dueCount;
}

/** Returns one task per key: the stored one, or a new unscheduled one. */
export async function loadTasks(
  db: Database,
  queue: QueueName,
  keys: string[],
): Promise<FetchTask[]> {
  const tasks = await db
    .selectFrom('fetchTasks')
    .selectAll()
    .where('queue', '=', queue)
    .where(isAnyOf('key', keys))
    .execute();
  return keys.map(key => tasks.find(task => task.key === key) ?? createTask(queue, key));
}

/** Locks and returns up to `limit` due tasks: highest priority first, then best known first. */
export async function claimTasks(
  {db, clock}: ServerContext,
  filter: TaskFilter,
  limit: number,
): Promise<FetchTask[]> {
  const now = clock.now();
  const dueKeys = db
    .selectFrom('fetchTasks')
    .select('key')
    .where('queue', '=', filter.queue)
    .where('priority', filter.isOpened ? '=' : '<', PRIORITIES.opened)
    .where('dueAt', '<=', now)
    .where('lockedUntil', '<=', now)
    .$if(filter.requiresRemoteId, query => query.where('remoteId', 'is not', null))
    .orderBy('priority', 'desc')
    .orderBy('sitelinkCount', 'desc')
    .limit(limit)
    .forUpdate()
    .skipLocked();
  const tasks = await db
    .updateTable('fetchTasks')
    .set({lockedUntil: addMilliseconds(now, TASK_LOCK_MS)})
    .where('queue', '=', filter.queue)
    .where('key', '=', sql<string>`any(array${dueKeys})`)
    .returningAll()
    .execute();
  return orderBy(tasks, ['priority', 'sitelinkCount'], ['desc', 'desc']);
}

function applyOutcome({task, error}: TaskOutcome, startedAt: Date, now: Date): FetchTask {
  if (!error) {
    return {...task, lockedUntil: EPOCH, failureCount: 0, fetchedAt: startedAt};
  }
  if (error.retryAfterMs !== undefined) {
    return {
      ...task,
      lockedUntil: EPOCH,
      dueAt: task.dueAt && addMilliseconds(now, error.retryAfterMs),
    };
  }
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** task.failureCount, MAX_RETRY_DELAY_MS);
  return {...task, lockedUntil: addMilliseconds(now, delayMs), failureCount: task.failureCount + 1};
}

/** `startedAt` becomes the fetch time, so that a change made during the run counts as later. */
export async function saveOutcomes(
  {db, clock}: ServerContext,
  outcomes: TaskOutcome[],
  startedAt: Date,
): Promise<void> {
  await db
    .insertInto('fetchTasks')
    .values(sortTasks(outcomes.map(outcome => applyOutcome(outcome, startedAt, clock.now()))))
    .onConflict(conflict =>
      conflict.columns(['queue', 'key']).doUpdateSet(({ref}) => ({
        remoteId: ref('excluded.remoteId'),
        priority: ref('excluded.priority'),
        dueAt: ref('excluded.dueAt'),
        lockedUntil: ref('excluded.lockedUntil'),
        failureCount: ref('excluded.failureCount'),
        fetchedAt: ref('excluded.fetchedAt'),
      })),
    )
    .execute();
}

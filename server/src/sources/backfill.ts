import {zip} from 'es-toolkit';
import {sql} from 'kysely';
import type {ServerContext} from '../context';
import {SIMKL_SECTIONS} from './simkl/feeds';
import type {QueueName} from './tables';
import {PRIORITIES, scheduleTasks, TASK_LOCK_MS} from './tasks/queue';
import {drainQueue, listEnabledQueues} from './tasks/runner';
import {ROOT_SLICE_KEYS} from './wikidata/enumeration';

/** The tasks that find titles, by queue. Once created, each recurs daily. */
const LISTING_KEYS: Partial<Record<QueueName, string[]>> = {
  enumeration: ROOT_SLICE_KEYS,
  simklFeed: SIMKL_SECTIONS,
};

export async function scheduleListings(context: ServerContext): Promise<void> {
  await scheduleTasks(
    context.db,
    listEnabledQueues(context).flatMap(queue =>
      (LISTING_KEYS[queue] ?? []).map(key => ({queue, key})),
    ),
  );
}

/** Returns the time until a task of `queue` can run; Infinity if none is scheduled. */
async function findNextTaskDelayMs({db, clock}: ServerContext, queue: QueueName): Promise<number> {
  const {runnableAt} = await db
    .selectFrom('fetchTasks')
    .select(sql<Date | null>`min(greatest(due_at, locked_until))`.as('runnableAt'))
    .where('queue', '=', queue)
    .where('priority', '<', PRIORITIES.opened)
    .where('dueAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return runnableAt ? runnableAt.getTime() - clock.now().getTime() : Infinity;
}

async function runUntilIdle(context: ServerContext, queues: QueueName[]): Promise<void> {
  let delayMs = 0;
  // The limit is long enough to outlast the locks of a killed run.
  while (delayMs <= TASK_LOCK_MS) {
    await context.clock.sleep(delayMs);
    const budgetDelays = await Promise.all(
      queues.map(queue => drainQueue({context, urgency: 'background'}, queue)),
    );
    const taskDelays = await Promise.all(queues.map(queue => findNextTaskDelayMs(context, queue)));
    delayMs = Math.min(...zip(budgetDelays, taskDelays).map(delays => Math.max(...delays)));
  }
}

/**
 * Lists all titles and then fetches them, best known first. Returns when every task left waits for
 * a quota or a long pause. All progress is in PostgreSQL, so a killed run resumes where it was.
 */
export async function runBackfill(context: ServerContext): Promise<void> {
  const queues = listEnabledQueues(context);
  await scheduleListings(context);
  await runUntilIdle(
    context,
    queues.filter(queue => queue in LISTING_KEYS),
  );
  await runUntilIdle(context, queues);
}

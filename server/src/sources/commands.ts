import {setTimeout} from 'node:timers/promises';
import {MultiBar} from 'cli-progress';
import type {Command} from 'commander';
import type {ServerContext} from '../context';
import type {RunWithContext} from '../feature';
import {runBackfill} from './backfill';
import {isAnyProviderEnabled} from './onDemand';
import {describeStatus, measureBacklog} from './status';
import {listEnabledQueues} from './tasks/runner';

const PROGRESS_INTERVAL_MS = 5000;

/** Shows each queue's progress and time left until `work` settles. */
async function showProgress(context: ServerContext, work: Promise<void>): Promise<void> {
  const display = new MultiBar({
    format: '{label} {bar} {value}/{total}, {eta_formatted} left',
    etaBuffer: 60,
    noTTYOutput: true,
    notTTYSchedule: 12 * PROGRESS_INTERVAL_MS,
  });
  const queues: string[] = listEnabledQueues(context).filter(queue => queue !== 'filmography');
  const bars = new Map(
    queues.map(queue => [queue, display.create(0, 0, {label: queue.padEnd(12)})]),
  );
  const completion = work.then(() => true);
  try {
    let isDone = false;
    while (!isDone) {
      isDone = await Promise.race([
        completion,
        setTimeout(PROGRESS_INTERVAL_MS, false, {ref: false}),
      ]);
      for (const {queue, fetchedCount, unfetchedCount} of await measureBacklog(context)) {
        bars.get(queue)?.setTotal(fetchedCount + unfetchedCount);
        bars.get(queue)?.update(fetchedCount);
      }
    }
  } finally {
    display.stop();
  }
}

async function printStatus(context: ServerContext): Promise<void> {
  process.stdout.write(await describeStatus(context));
}

async function backfillCatalogue(context: ServerContext): Promise<void> {
  if (!isAnyProviderEnabled(context)) {
    throw new Error(
      'No provider is enabled. Set WIKIDATA_CONTACT, SIMKL_CLIENT_ID or OMDB_API_KEY.',
    );
  }
  await showProgress(context, runBackfill(context));
  await printStatus(context);
  process.stdout.write('\nA running server fetches the waiting titles as the quotas allow.\n');
}

export function registerCommands(program: Command, runWithContext: RunWithContext): void {
  program
    .command('backfill')
    .description('fill the catalogue from the providers; resumes an interrupted run')
    .action(() => runWithContext(backfillCatalogue));
  program
    .command('status')
    .description("show titles stored, field coverage, the backlog and each provider's budget")
    .action(() => runWithContext(printStatus));
}

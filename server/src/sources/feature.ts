import {providerSchema} from '@foyer/core/catalogue/titlePage';
import type {ServerContext} from '../context';
import type {Feature} from '../feature';
import {scheduleListings} from './backfill';
import {registerCommands} from './commands';
import {drainQueues, URGENT_JOB_NAME} from './tasks/runner';

/** Deletes the records of lookups that found nothing. */
async function deleteLookupMisses({db}: ServerContext): Promise<void> {
  await db
    .deleteFrom('fetchTasks')
    .where('queue', 'in', providerSchema.options)
    .where('dueAt', 'is', null)
    .where('remoteId', 'is', null)
    .execute();
}

export const sourcesFeature: Feature = {
  registerCommands,
  jobs: [
    {name: 'scheduleListings', schedule: '0 0 * * *', run: scheduleListings},
    {
      name: 'runFetchTasks',
      schedule: '* * * * *',
      run: context => drainQueues({context, urgency: 'background'}),
    },
    {
      name: URGENT_JOB_NAME,
      schedule: '* * * * *',
      run: context => drainQueues({context, urgency: 'urgent'}),
    },
    {name: 'deleteLookupMisses', schedule: '30 3 * * *', run: deleteLookupMisses},
  ],
};

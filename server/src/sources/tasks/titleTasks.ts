import {type Provider, providerSchema} from '@foyer/core/catalogue/titlePage';
import {shiftDay, toUtcDay} from '@foyer/core/dates';
import {addDays} from 'date-fns/addDays';
import {findReadings} from '../../catalogue/storage/titles';
import {mergeTitleIds, storeTitles} from '../../catalogue/store';
import type {TitlesTable} from '../../catalogue/tables';
import {isAnyOf} from '../../catalogue/titleQueries';
import type {ServerContext} from '../../context';
import type {TitleAdapter, TitleResult} from '../adapter';
import {fetchOmdbTitles} from '../omdb/adapter';
import type {ProviderClient} from '../requests/client';
import {catchProviderError} from '../requests/errors';
import {fetchSimklTitles} from '../simkl/adapter';
import type {FetchTask} from '../tables';
import {fetchWikidataTitles} from '../wikidata/adapter';
import {PRIORITIES, scheduleTasks, type TaskOutcome, type TaskRequest} from './queue';

const CURRENT_REFRESH_DAYS = 7;
const ROUTINE_REFRESH_DAYS = 90;
/** Scores and awards move quickly for this long after a release. */
const RECENT_RELEASE_DAYS = 60;

const ADAPTERS: Record<Provider, TitleAdapter> = {
  wikidata: fetchWikidataTitles,
  simkl: fetchSimklTitles,
  omdb: fetchOmdbTitles,
};

interface FetchedTitle extends TitleResult {
  task: FetchTask;
  currentId: string;
}

/** Disabled providers get tasks too, so that enabling one later completes every title. */
export function expandToProviders(request: Omit<TaskRequest, 'queue'>): TaskRequest[] {
  return providerSchema.options.map(queue => ({...request, queue}));
}

function planRefresh(
  title: Pick<TitlesTable, 'year' | 'releaseDate' | 'seriesStatus'> | undefined,
  now: Date,
): Pick<FetchTask, 'dueAt' | 'priority'> {
  if (!title) {
    return {dueAt: null, priority: PRIORITIES.routine};
  }
  const date = title.releaseDate ?? title.year?.toString();
  const recentDay = shiftDay(toUtcDay(now), -RECENT_RELEASE_DAYS);
  const isRecentOrUpcoming =
    date !== undefined && (date >= recentDay || recentDay.startsWith(date));
  const isRunning = title.seriesStatus === 'airing' || title.seriesStatus === 'upcoming';
  return isRecentOrUpcoming || isRunning
    ? {dueAt: addDays(now, CURRENT_REFRESH_DAYS), priority: PRIORITIES.current}
    : {dueAt: addDays(now, ROUTINE_REFRESH_DAYS), priority: PRIORITIES.routine};
}

async function fetchTitles(
  client: ProviderClient,
  provider: Provider,
  tasks: FetchTask[],
): Promise<FetchedTitle[]> {
  const readings = await findReadings(
    client.context.db,
    tasks.map(task => task.key),
  );
  const requests = tasks.map(({key, remoteId}) => ({
    titleId: key,
    remoteId,
    storedReadings: Object.fromEntries(
      readings.filter(row => row.titleId === key).map(row => [row.provider, row.reading]),
    ),
  }));
  const results = await ADAPTERS[provider](client, requests).catch(error =>
    tasks.map(() => ({error: catchProviderError(error)})),
  );
  return tasks.map((task, index) => ({task, currentId: task.key, ...results[index]}));
}

async function storeFetchedTitles(
  context: ServerContext,
  provider: Provider,
  fetchedTitles: FetchedTitle[],
): Promise<void> {
  await storeTitles(
    context,
    fetchedTitles.map(({currentId, reading}) => ({
      titleId: currentId,
      readings: {[provider]: reading},
    })),
  );
  for (const {task, currentId, formerIds = []} of fetchedTitles) {
    for (const formerId of new Set([task.key, ...formerIds])) {
      await mergeTitleIds(context, formerId, currentId);
    }
  }
}

/** Fetches and stores one provider's readings, and schedules new titles at the other providers. */
export async function runTitleTasks(
  client: ProviderClient,
  provider: Provider,
  tasks: FetchTask[],
): Promise<TaskOutcome[]> {
  const {context} = client;
  const fetchedTitles = await fetchTitles(client, provider, tasks);
  await storeFetchedTitles(context, provider, fetchedTitles);

  const rows = await context.db
    .selectFrom('titles')
    .select(['id', 'year', 'releaseDate', 'seriesStatus'])
    .where(
      isAnyOf(
        'id',
        fetchedTitles.map(title => title.currentId),
      ),
    )
    .execute();
  const storedTitles = new Map(rows.map(row => [row.id, row]));
  await scheduleTasks(
    context.db,
    fetchedTitles
      .filter(({currentId, reading}) => reading && storedTitles.has(currentId))
      .flatMap(({currentId, task}) =>
        expandToProviders({
          key: currentId,
          sitelinkCount: task.sitelinkCount,
        }),
      ),
  );

  const now = context.clock.now();
  return fetchedTitles.map(({task, remoteId = null, error}) => {
    const title = storedTitles.get(task.key);
    if (error) {
      return {
        task: {...task, remoteId: remoteId ?? task.remoteId, dueAt: title ? now : task.dueAt},
        error,
      };
    }
    return {task: {...task, remoteId, ...planRefresh(title, now)}};
  });
}

import {sql} from 'kysely';
import type {TitleReading} from '../catalogue/reading';
import {isAnyOf} from '../catalogue/titleQueries';
import type {ServerContext} from '../context';
import {getLimits, rollOverBudget} from './requests/limits';
import {listEnabledProviders} from './settings';
import type {QueueName} from './tables';
import {listEnabledQueues} from './tasks/runner';

const PAGE_FIELDS: (keyof TitleReading)[] = [
  'poster',
  'backdrop',
  'releaseDate',
  'runtimeMin',
  'ageRating',
  'genres',
  'languages',
  'countries',
  'scores',
  'trailers',
  'plot',
  'fullPlot',
  'watchLinks',
  'credits',
  'studios',
  'awards',
  'nominations',
  'filmingLocations',
  'settings',
  'sourceWorks',
  'franchise',
  'episodes',
];

interface QueueBacklog {
  queue: QueueName;
  fetchedCount: number;
  /** Scheduled tasks that have never completed. */
  unfetchedCount: number;
  /** Completed tasks whose refresh is due. */
  staleCount: number;
  failingCount: number;
}

export function measureBacklog(context: ServerContext): Promise<QueueBacklog[]> {
  return context.db
    .selectFrom('fetchTasks')
    .select(({fn}) => {
      const scheduledCount = fn.countAll<number>().filterWhere('dueAt', 'is not', null);
      return [
        'queue',
        fn.count<number>('fetchedAt').as('fetchedCount'),
        scheduledCount.filterWhere('fetchedAt', 'is', null).as('unfetchedCount'),
        fn
          .count<number>('fetchedAt')
          .filterWhere('dueAt', '<=', context.clock.now())
          .as('staleCount'),
        scheduledCount.filterWhere('failureCount', '>', 0).as('failingCount'),
      ];
    })
    .where(isAnyOf('queue', listEnabledQueues(context)))
    .groupBy('queue')
    .orderBy('queue')
    .execute();
}

function formatLine(label: string, text: string): string {
  return `  ${label.padEnd(18)}${text}`;
}

/** A title has a field if any provider's reading has it. */
async function describeCoverage({db}: ServerContext): Promise<string[]> {
  const {titleCount, seriesCount} = await db
    .selectFrom('titles')
    .select(({fn}) => [
      fn.countAll<number>().as('titleCount'),
      fn.countAll<number>().filterWhere('kind', '=', 'series').as('seriesCount'),
    ])
    .executeTakeFirstOrThrow();
  const {rows} = await sql<{field: string; count: number}>`
    select key as field, count(distinct title_id)
    from title_readings join titles on titles.id = title_id, json_each_text(reading)
    where key = any(${PAGE_FIELDS}) and value not in ('', '[]')
    group by key
  `.execute(db);
  const lines = PAGE_FIELDS.map(field => {
    const count = rows.find(row => row.field === field)?.count ?? 0;
    const total = field === 'episodes' ? seriesCount : titleCount;
    return formatLine(
      field,
      `${((100 * count) / (total || 1)).toFixed(1)}% (${count} of ${total})`,
    );
  });
  return [
    `Titles stored: ${titleCount} (${titleCount - seriesCount} films, ${seriesCount} series)`,
    '',
    'Field coverage',
    ...lines,
  ];
}

async function describeBacklog(context: ServerContext): Promise<string[]> {
  const lines = (await measureBacklog(context)).map(row =>
    formatLine(
      row.queue,
      `${row.fetchedCount} fetched, ${row.unfetchedCount} waiting, ${row.staleCount} due for refresh, ${row.failingCount} failing`,
    ),
  );
  return ['Backlog', ...lines];
}

async function describeBudgets({db, clock, settings}: ServerContext): Promise<string[]> {
  const now = clock.now();
  const budgets = await db.selectFrom('providerBudgets').selectAll().orderBy('endpoint').execute();
  const lines = budgets.map(budget => {
    const {endpoint, requestCount, missCount, pausedUntil, lastError, lastErrorAt} = rollOverBudget(
      budget,
      now,
    );
    if (!listEnabledProviders(settings).includes(endpoint === 'sparql' ? 'wikidata' : endpoint)) {
      return formatLine(endpoint, 'disabled');
    }
    const {dailyQuota} = getLimits(settings, endpoint);
    const facts = [
      dailyQuota === Infinity
        ? `${requestCount} requests today`
        : `${requestCount} of today's quota of ${dailyQuota} used, ${missCount} on unknown ids`,
      pausedUntil > now ? `paused until ${pausedUntil.toISOString()}` : 'not paused',
      lastErrorAt ? `last error at ${lastErrorAt.toISOString()}: ${lastError}` : 'no errors',
    ];
    return formatLine(endpoint, facts.join('; '));
  });
  return ['Providers', ...lines];
}

export async function describeStatus(context: ServerContext): Promise<string> {
  const sections = await Promise.all([
    describeCoverage(context),
    describeBacklog(context),
    describeBudgets(context),
  ]);
  return sections.map(lines => `${lines.join('\n')}\n`).join('\n');
}

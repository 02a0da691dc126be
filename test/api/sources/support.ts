import type {Provider} from '@foyer/core/catalogue/titlePage';
import {createAdjustableClock} from '../../../dev/server/adjustableClock';
import {type DailyQuotas, startProviders} from '../../standIns/providers';
import type {StandInTitle} from '../../standIns/titles';
import {DAY_MS, startTestServer} from '../../support/testServer';

interface Options extends DailyQuotas {
  titles?: StandInTitle[];
  enabled?: Provider[];
  timeoutMs?: number;
  /** By default, sleeping advances the clock at once. */
  sleepsInRealTime?: boolean;
}

const running: {stop(): Promise<unknown>}[] = [];

afterEach(async () => {
  for (const service of running.splice(0).reverse()) {
    await service.stop();
  }
});

/** Starts the provider stand-ins and a server that uses them. Both stop after the test. */
export async function startWithProviders(options: Options = {}) {
  const {titles = [], enabled = ['wikidata', 'simkl', 'omdb'], timeoutMs} = options;
  const clock = createAdjustableClock();
  clock.setTime('2027-01-08T08:00:00Z');
  if (!options.sleepsInRealTime) {
    clock.sleep = async durationMs => clock.advanceBy(durationMs);
  }
  const providers = await startProviders(clock, options);
  running.push(providers);
  providers.putTitles(titles);

  async function startServer(settings = {}) {
    const environment = Object.assign(
      {},
      ...enabled.map(name => providers.environments[name]),
      settings,
    );
    const server = await startTestServer({environment, createIntegrations: () => ({clock})});
    running.push(server);
    return server;
  }
  const server = await startServer({PROVIDER_TIMEOUT_MS: timeoutMs?.toString()});

  /** Each run may schedule work for the next: listings, then Wikidata, then the other providers. */
  async function runFetchJobs() {
    for (let runIndex = 0; runIndex < 3; runIndex++) {
      await server.runJob('runFetchTasks');
    }
  }

  return {
    ...server,
    clock,
    providers,
    runFetchJobs,
    startSecondServer: () => startServer({DATABASE_URL: server.context.settings.DATABASE_URL}),
    getTitle: async (titleId: string) => (await server.guest.get(`/titles/${titleId}`)).data,
    listTitles: () => server.db.selectFrom('titles').selectAll().orderBy('id').execute(),

    async listTitleIdsReadBy(provider: Provider) {
      const rows = await server.db
        .selectFrom('titleReadings')
        .select('titleId')
        .where('provider', '=', provider)
        .orderBy('titleId')
        .execute();
      return rows.map(row => row.titleId);
    },

    async runJobsAfterDays(dayCount: number) {
      clock.advanceBy(dayCount * DAY_MS);
      await server.runJob('scheduleListings');
      await runFetchJobs();
    },
  };
}

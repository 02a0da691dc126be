import {setTimeout} from 'node:timers/promises';
import {toUtcDay} from '@foyer/core/dates';
import {enqueueJob} from '@foyer/server/jobs/queue';
import {listJobs} from '@foyer/server/jobs/worker';
import {sql} from 'kysely';
import {loadCatalogue} from '../../../dev/catalogue/loadCatalogue';
import {startMailbox} from '../../../dev/server/mailbox';
import {startTestServer, type TestServer} from '../testServer';
import {storeTestTitles} from '../titles';
import {type LoadResult, runLoadClient} from './mixedLoad';
import {startPostgresCluster} from './postgresCluster';
import {type ServerProcess, startServerProcess} from './serverProcess';

const CLIENT_COUNT = 16;
const MAX_CYCLES_PER_CLIENT = 10_000;
const OUTAGE_MS = 3000;
const WAIT_TIMEOUT_MS = 90_000;
const DAILY_SCHEDULE = /^\d+ \d+ \* \* \*$/;
const RELEASE = {id: 'tt7000001', name: 'Release'};

async function waitUntil(description: string, condition: () => boolean | Promise<boolean>) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting until ${description}`);
    }
    await setTimeout(100);
  }
}

/** Creates members who each have a reminder that is not due yet, in a time zone where it is noon. */
async function createMembers(observer: TestServer) {
  await storeTestTitles(observer, [{...RELEASE, releaseDate: '2099-01-01'}]);
  const members = await Promise.all(
    Array.from({length: CLIENT_COUNT}, () => observer.createMember()),
  );
  const hoursPastNoon = new Date().getUTCHours() - 12;
  await observer.db
    .updateTable('users')
    .set({timeZone: `Etc/GMT${hoursPastNoon < 0 ? '' : '+'}${hoursPastNoon}`})
    .execute();
  await Promise.all(members.map(member => member.api.post('/reminders', {titleId: RELEASE.id})));
  return members;
}

/** Backdates the daily schedules, so that each has one missed occurrence when the servers start. */
async function makeDailyJobsDue({context}: TestServer) {
  const names = listJobs(context)
    .filter(job => DAILY_SCHEDULE.test(job.schedule ?? ''))
    .map(job => job.name);
  await sql`
    insert into graphile_worker._private_known_crontabs (identifier, known_since)
    select unnest(${names}::text[]), now() - interval '2 days'
  `.execute(context.db);
  return names;
}

function listCompletedJobs(servers: ServerProcess[]) {
  return servers
    .flatMap(server => server.logLines)
    .flatMap(line => line.match(/"job":"(\w+)"/)?.[1] ?? []);
}

/**
 * Runs two production servers on one PostgreSQL under a mixed load, in three phases of `phaseMs`.
 * After the first, the server that is mailing reminders is killed; after the second, PostgreSQL crashes.
 */
export async function runFailoverScenario(phaseMs: number) {
  const today = toUtcDay(new Date());
  const postgres = await startPostgresCluster();
  const environment = {DATABASE_URL: postgres.databaseUrl, REQUESTS_PER_MINUTE: '1e9'};
  const observer = await startTestServer({environment: {...environment, LOG_LEVEL: 'silent'}});
  const {db} = observer;
  const loadController = new AbortController();
  const servers: ServerProcess[] = [];
  let killedServer: ServerProcess | undefined;
  // The kill comes after the mailbox has a mail and before its sender has recorded that.
  const mailboxes = await Promise.all(
    [0, 1].map(index =>
      startMailbox(() => {
        killedServer ??= servers[index];
        void killedServer?.stop('SIGKILL');
      }),
    ),
  );

  async function injectFaults() {
    await setTimeout(phaseMs);
    await storeTestTitles(observer, [{...RELEASE, releaseDate: today}]);
    await enqueueJob(db, 'deliverDueReminders', {});
    await waitUntil('a server is killed', () => killedServer !== undefined);
    await setTimeout(phaseMs);
    await postgres.crashServer();
    await setTimeout(OUTAGE_MS);
    await postgres.startServer();
    await setTimeout(phaseMs);
    loadController.abort();
  }

  try {
    await loadCatalogue(observer.context);
    const members = await createMembers(observer);
    const dailyJobs = await makeDailyJobsDue(observer);
    servers.push(
      ...(await Promise.all(
        mailboxes.map(mailbox => startServerProcess({...environment, SMTP_URL: mailbox.smtpUrl})),
      )),
    );
    await waitUntil('the daily jobs have run', () =>
      dailyJobs.every(name => listCompletedJobs(servers).includes(name)),
    );

    const load: LoadResult = {acknowledgedEntryIds: [], durations: []};
    const urls = servers.map(server => server.url);
    const limits = {signal: loadController.signal, maxCycles: MAX_CYCLES_PER_CLIENT};
    const startTime = performance.now();
    await Promise.all([
      injectFaults(),
      ...members.map((member, index) =>
        runLoadClient(index % 2 ? urls : urls.toReversed(), member.token, load, limits),
      ),
    ]);
    const loadMs = performance.now() - startTime;

    // In production the schedule enqueues this job again within minutes.
    await enqueueJob(db, 'deliverDueReminders', {});
    const pendingReminders = db
      .selectFrom('reminders')
      .select('id')
      .where('status', '=', 'pending');
    await waitUntil(
      'no reminder is pending',
      async () => !(await pendingReminders.executeTakeFirst()),
    );

    const exports = await Promise.all(
      members.map(member => member.api.get<{diary: {id: string}[]}>('/export')),
    );
    return {
      ...load,
      loadMs,
      dailyJobs,
      dailyJobRuns: listCompletedJobs(servers).filter(name => dailyJobs.includes(name)),
      storedEntryIds: exports.flatMap(({data}) => data.diary.map(entry => entry.id)),
      messageIdsByMember: members.map(({email}) =>
        mailboxes.flatMap(mailbox => mailbox.listMail(email)).map(mail => mail.messageId),
      ),
    };
  } finally {
    loadController.abort();
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await Promise.all([observer.stop(), ...mailboxes.map(mailbox => mailbox.stop())]);
    await postgres.remove();
  }
}

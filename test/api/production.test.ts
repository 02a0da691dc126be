import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {setTimeout} from 'node:timers/promises';
import {Client} from 'pg';
import {dropDatabase, ensureDatabase} from '../../dev/server/databases';
import {startMailbox} from '../../dev/server/mailbox';
import {dependencies} from '../../server/package.json';
import {runFailoverScenario} from '../support/production/failover';
import {BUILD_PATH, buildServer, startServerProcess} from '../support/production/serverProcess';
import {readSignInCode, signIn} from '../support/signIn';
import {createApiClient, createTestDatabaseUrl} from '../support/testServer';

beforeAll(buildServer);

describe('the build', () => {
  test('holds only the server and core sources', () => {
    const {sources} = JSON.parse(readFileSync(`${BUILD_PATH}.map`, 'utf8'));
    expect(sources.filter(path => !/^\.\.\/(\.\.\/core\/)?src\//.test(path))).toEqual([]);
  });

  test("requires only the server's own dependencies", () => {
    const matches = readFileSync(BUILD_PATH, 'utf8').matchAll(
      /require\("(?!node:)((?:@[^/]+\/)?[^/"]+)/g,
    );
    const packageNames = [...new Set([...matches].map(match => match[1]))];
    expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(packageNames));
  });

  test('names the settings that are missing', async () => {
    await expect(startServerProcess({})).rejects.toThrow(
      /DATABASE_URL: required.*SMTP_URL: required/,
    );
  });
});

describe('a running server', () => {
  let mailbox;
  let databaseUrl;
  let servers;

  async function startServer(environment = {}) {
    const server = await startServerProcess({
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailbox.smtpUrl,
      ...environment,
    });
    servers.push(server);
    return {...server, mailbox, guest: createApiClient(server.url)};
  }

  async function listHealthStatuses(server, forwardedAddresses) {
    const statuses = [];
    for (const address of forwardedAddresses) {
      statuses.push(
        (await server.guest.get('/health', {headers: {'X-Forwarded-For': address}})).status,
      );
    }
    return statuses;
  }

  beforeEach(async () => {
    servers = [];
    mailbox = await startMailbox();
    databaseUrl = createTestDatabaseUrl();
    await ensureDatabase(databaseUrl);
  });
  afterEach(async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await mailbox.stop();
    await dropDatabase(databaseUrl);
  });

  test('starts together with another on an empty database', async () => {
    const pair = await Promise.all([startServer(), startServer()]);
    const replies = await Promise.all(pair.map(server => server.guest.get('/health')));
    expect(replies.map(reply => reply.status)).toEqual([200, 200]);
  });

  test('has no mailbox page and no clock control', async () => {
    const {url} = await startServer();
    const replies = await Promise.all([
      fetch(`${url}/dev`),
      fetch(`${url}/dev/mail`),
      fetch(`${url}/dev/clock`, {method: 'POST'}),
    ]);
    expect(replies.map(reply => reply.status)).toEqual([404, 404, 404]);
  });

  test('sends a different sign-in code each time', async () => {
    const server = await startServer();
    const addresses = ['a@example.com', 'b@example.com', 'c@example.com'];
    await Promise.all(addresses.map(email => server.guest.post('/auth/code', {email})));
    expect(new Set(addresses.map(email => readSignInCode(server, email))).size).toBeGreaterThan(1);
  });

  test('logs JSON without tokens, codes, queries or addresses', async () => {
    const server = await startServer();
    const {token, api} = await signIn(server, 'private@example.com');
    const code = readSignInCode(server, 'private@example.com');
    await api.get('/search?q=privatequery');
    await api.get('/rounds/K7M2QX');
    await server.stop();

    const entries = server.logLines.map(line => JSON.parse(line));
    expect(entries).toContainEqual(
      expect.objectContaining({req: {method: 'GET', route: '/api/v1/search'}}),
    );
    const loggedText = JSON.stringify(
      entries.map(({time, pid, hostname, responseTime, ...entry}) => entry),
    );
    expect(
      [token, code, 'private', 'K7M2QX'].filter(secret => loggedText.includes(secret)),
    ).toEqual([]);
  });

  test('refuses a body over the limit', async () => {
    const {guest} = await startServer();
    const {status, data} = await guest.post('/auth/code', {email: 'a'.repeat(1_050_000)});
    expect([status, data.code]).toEqual([413, 'too_large']);
  });

  test('limits each client behind a trusted proxy separately', async () => {
    const server = await startServer({REQUESTS_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1'});
    expect(await listHealthStatuses(server, ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([
      200, 200, 429,
    ]);
  });

  test('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const server = await startServer({REQUESTS_PER_MINUTE: '1'});
    expect(await listHealthStatuses(server, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('serves an existing session from a restored backup', async () => {
    const {token} = await signIn(await startServer(), 'a@example.com');
    const restoredUrl = createTestDatabaseUrl();
    await ensureDatabase(restoredUrl);
    try {
      const backup = execFileSync('pg_dump', ['--format=custom', databaseUrl]);
      execFileSync('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', restoredUrl], {
        input: backup,
      });
      const {url} = await startServer({DATABASE_URL: restoredUrl});
      expect((await createApiClient(url, token).get('/me')).data.email).toBe('a@example.com');
    } finally {
      await dropDatabase(restoredUrl);
    }
  });

  test('finishes a request in progress on SIGTERM', async () => {
    const server = await startServer();
    const blocker = new Client(databaseUrl);
    await blocker.connect();
    await blocker.query('begin; lock table rate_limits');
    const reply = server.guest.post('/auth/code', {email: 'a@example.com'});
    while (!server.logLines.some(line => line.includes('/auth/code'))) {
      await setTimeout(20);
    }
    const exitCode = server.stop();
    await setTimeout(300);
    await blocker.end();
    expect((await reply).status).toBeLessThan(300);
    expect(await exitCode).toBe(0);
  });
});

describe('under load, with one of two servers killed and PostgreSQL crashed', () => {
  let result;
  beforeAll(async () => {
    result = await runFailoverScenario(1500);
  }, 300_000);

  test('every acknowledged write is stored once', () => {
    expect(result.acknowledgedEntryIds.length).toBeGreaterThan(0);
    expect(result.storedEntryIds.toSorted()).toEqual(result.acknowledgedEntryIds.toSorted());
  });

  test('each daily job runs once', () => {
    expect(result.dailyJobRuns.toSorted()).toEqual(result.dailyJobs.toSorted());
  });

  test('every member gets the reminder under one Message-ID', () => {
    const distinctCounts = result.messageIdsByMember.map(messageIds => new Set(messageIds).size);
    expect(new Set(distinctCounts)).toEqual(new Set([1]));
  });

  test('the mail that the killed server sent is sent again', () => {
    expect(result.messageIdsByMember.some(messageIds => messageIds.length > 1)).toBe(true);
  });
});

import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {dropDatabase} from '../../dev/server/databases';
import {findFreePort} from '../support/ports';
import {createTestDatabaseUrl} from '../support/testServer';
import {expect, test} from './support/fixtures';

const DEV_ENTRY_ARGUMENTS = ['--import', 'tsx', 'dev/server/main.ts'];
const START_TIMEOUT_MS = 90_000;

test('the dev entry creates its database and serves the app from source', async ({page}) => {
  test.slow();
  const databaseUrl = createTestDatabaseUrl();
  const port = await findFreePort();
  const child = spawn(process.execPath, DEV_ENTRY_ARGUMENTS, {
    env: {
      PATH: process.env.PATH,
      PGPASSWORD: process.env.PGPASSWORD,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  try {
    const url = `http://127.0.0.1:${port}`;
    await expect
      .poll(() => output, {timeout: START_TIMEOUT_MS})
      .toContain(`Foyer is running at ${url}`);
    await page.goto(`${url}/title/tt0133093`);
    await expect(page.getByRole('heading', {name: 'The Matrix'})).toBeVisible({
      timeout: START_TIMEOUT_MS,
    });
  } finally {
    child.kill('SIGINT');
    await exited;
    await dropDatabase(databaseUrl);
  }
});

test('without PostgreSQL, the dev entry says what to do in one line', async () => {
  const {status, stderr} = spawnSync(process.execPath, DEV_ENTRY_ARGUMENTS, {
    env: {DATABASE_URL: `postgres://foyer@127.0.0.1:${await findFreePort()}/foyer`},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Cannot use PostgreSQL .* Start it, or set DATABASE_URL.*\n$/);
});

import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {findFreePort} from '../ports';

const runCommand = promisify(execFile);

/** Starts a temporary PostgreSQL server, which a test can crash without affecting other tests. */
export async function startPostgresCluster() {
  const binaryDirectory = (await runCommand('pg_config', ['--bindir'])).stdout.trim();
  const dataDirectory = join(tmpdir(), `foyer-postgres-${randomUUID()}`);
  const port = await findFreePort();
  // PostgreSQL refuses to run as root.
  const uid =
    process.getuid?.() === 0
      ? Number((await runCommand('id', ['-u', 'postgres'])).stdout)
      : undefined;

  const runTool = (name: string, ...options: string[]) =>
    runCommand(join(binaryDirectory, name), ['-D', dataDirectory, ...options], {
      uid,
      cwd: tmpdir(),
    });
  const startServer = () =>
    runTool(
      'pg_ctl',
      '-l',
      join(dataDirectory, 'log'),
      '-o',
      `-h 127.0.0.1 -p ${port} -k ""`,
      'start',
    );
  const crashServer = () => runTool('pg_ctl', '-m', 'immediate', 'stop');

  await runTool('initdb', '--auth=trust', '--username=foyer', '--encoding=UTF8', '--no-sync');
  await startServer();

  return {
    databaseUrl: `postgres://foyer@127.0.0.1:${port}/postgres`,
    crashServer,
    startServer,
    async remove() {
      await crashServer();
      await rm(dataDirectory, {recursive: true});
    },
  };
}

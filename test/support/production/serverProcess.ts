import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import type {Environment} from '@foyer/server/settings';

const PROJECT_DIRECTORY = join(__dirname, '../../..');
export const BUILD_PATH = join(PROJECT_DIRECTORY, 'server/dist/main.js');

export function buildServer() {
  execFileSync('npm', ['run', 'build'], {cwd: PROJECT_DIRECTORY});
}

/** Starts the production build on a free loopback port, with `environment` as its only settings. */
export async function startServerProcess(environment: Environment) {
  const child = spawn(process.execPath, [BUILD_PATH, 'serve'], {
    env: {
      PORT: '0',
      MAIL_FROM: 'Foyer <foyer@example.com>',
      PGPASSWORD: process.env.PGPASSWORD,
      ...environment,
    },
  });
  const closed = once(child, 'close');
  const logLines: string[] = [];
  createInterface(child.stderr).on('line', line => logLines.push(line));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const address = line.match(/listening at (http:[^"]+)/)?.[1];
      if (address) {
        resolve(address);
      }
    });
    void closed.then(() => reject(new Error(`The server exited: ${logLines.join('\n')}`)));
  });

  return {
    url,
    logLines,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await closed;
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

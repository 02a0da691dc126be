import {Command} from 'commander';
import {systemClock} from './clock';
import {createContext} from './context';
import type {RunWithContext} from './feature';
import {FEATURES} from './features';
import {serveUntilSignal} from './serve';
import {parseSettings} from './settings';

const runWithContext: RunWithContext = async action => {
  const context = await createContext({settings: parseSettings(process.env), clock: systemClock});
  try {
    await action(context);
  } finally {
    await context.pool.end();
  }
};

const program = new Command('foyer').description("Foyer's server and operator commands");
program
  .command('serve')
  .description('serve the API and run background jobs')
  .action(() => runWithContext(serveUntilSignal));
for (const feature of FEATURES) {
  feature.registerCommands?.(program, runWithContext);
}

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  program.error(error.message || String(error.code));
});

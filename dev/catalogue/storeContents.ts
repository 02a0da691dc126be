import {fork} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {buildStoredPages} from '@foyer/server/catalogue/pages/storedPages';
import {storeEntities, storeTitles} from '@foyer/server/catalogue/store';
import type {ServerContext} from '@foyer/server/context';
import type {Settings} from '@foyer/server/settings';
import {chunk, forEachAsync} from 'es-toolkit';
import type {CatalogueContents} from './catalogueSources';
import {withProgressBar} from './progress';

const BATCH_SIZE = 3000;
const MAX_PROCESS_COUNT = 4;

async function buildPagesInChildProcess(
  settings: Settings,
  titleIds: string[],
  advance: (count: number) => void,
): Promise<void> {
  // Page building makes many short-lived objects; a larger young generation collects them cheaply.
  const child = fork(join(__dirname, 'pageBuilderProcess.ts'), {
    execArgv: ['--require', require.resolve('tsx/cjs'), '--max-semi-space-size=64'],
  });
  child.on('message', count => advance(Number(count)));
  child.send({settings, titleIds});
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`The page builder exited with code ${exitCode}`);
  }
}

async function storeLargeContents(
  context: ServerContext,
  {entities, titles}: CatalogueContents,
): Promise<void> {
  await withProgressBar('Loading titles', titles.length, advance =>
    forEachAsync(
      chunk(titles, BATCH_SIZE),
      async batch => {
        await storeTitles(
          context,
          batch.map(title => title.buildUpdate()),
        );
        advance(batch.length);
      },
      {concurrency: 2},
    ),
  );
  await storeEntities(context, entities);
  await context.pool.query('vacuum analyze titles, title_readings, entities, credits');

  const titleIds = titles.map(title => title.titleId);
  const processCount = Math.min(availableParallelism(), MAX_PROCESS_COUNT);
  await withProgressBar('Building pages', titleIds.length, advance =>
    forEachAsync(chunk(titleIds, Math.ceil(titleIds.length / processCount)), partition =>
      buildPagesInChildProcess(context.settings, partition, advance),
    ),
  );
}

/** Stores `contents` through the server's store and builds every title's page. */
export async function storeContents(
  context: ServerContext,
  contents: CatalogueContents,
): Promise<void> {
  const {entities, titles} = contents;
  if (titles.length > BATCH_SIZE) {
    await storeLargeContents(context, contents);
    return;
  }
  await storeTitles(
    context,
    titles.map(title => title.buildUpdate()),
  );
  await storeEntities(context, entities);
  await buildStoredPages(
    context,
    titles.map(title => title.titleId),
  );
}

import {buildStoredPages} from '@foyer/server/catalogue/pages/storedPages';
import {systemClock} from '@foyer/server/clock';
import {createDatabase, createPool} from '@foyer/server/database/connection';
import {createLogger} from '@foyer/server/logger';
import type {Settings} from '@foyer/server/settings';
import {chunk} from 'es-toolkit';

const BATCH_SIZE = 2000;

// Builds the pages of the titles in the parent's message, and reports each batch's size.
process.once('message', async ({settings, titleIds}: {settings: Settings; titleIds: string[]}) => {
  const db = createDatabase(createPool(settings.DATABASE_URL, createLogger(settings)));
  for (const batch of chunk(titleIds, BATCH_SIZE)) {
    await buildStoredPages({db, clock: systemClock}, batch);
    process.send?.(batch.length);
  }
  await db.destroy();
  process.disconnect();
});
process.once('disconnect', () => process.exit());

import {toLocalDay} from '@foyer/core/dates';
import {buildStoredPages} from '@foyer/server/catalogue/pages/storedPages';
import {runWithCatalogueLock} from '@foyer/server/catalogue/storage/locks';
import {removeTitles} from '@foyer/server/catalogue/storage/titles';
import {storeEntities, storeTitles} from '@foyer/server/catalogue/store';
import {isAnyOf} from '@foyer/server/catalogue/titleQueries';
import type {ServerContext} from '@foyer/server/context';
import type {Database} from '@foyer/server/database/connection';
import {SingleBar} from 'cli-progress';
import {chunk, difference, forEachAsync} from 'es-toolkit';
import {sql} from 'kysely';
import {type CatalogueContents, openDirectory, openSample} from './catalogueSources';

const BATCH_SIZE = 2000;
/** While PostgreSQL works on one batch, this process prepares the next. */
const BATCH_CONCURRENCY = 3;

interface LoadRecord {
  /** Null while a load is in progress or after it was interrupted. */
  fingerprint: string | null;
  titleIds: string[];
}

async function findLastLoad(db: Database): Promise<LoadRecord | undefined> {
  await sql`
    create schema if not exists dev;
    create table if not exists dev.catalogue_load (fingerprint text, title_ids text[] not null)
  `.execute(db);
  const {rows} = await sql<LoadRecord>`select * from dev.catalogue_load`.execute(db);
  return rows[0];
}

/** Removes the titles of the last load, and records that `nextTitleIds` are being loaded. */
function beginLoad(db: Database, lastTitleIds: string[], nextTitleIds: string[]): Promise<void> {
  return runWithCatalogueLock(db, 'exclusive', async transaction => {
    const unlistedIds = await removeTitles(transaction, difference(lastTitleIds, nextTitleIds));
    await transaction
      .deleteFrom('titleReadings')
      .where(isAnyOf('titleId', difference(lastTitleIds, unlistedIds)))
      .execute();
    await transaction.deleteFrom('excludedTitles').where(isAnyOf('id', lastTitleIds)).execute();
    await sql`delete from dev.catalogue_load`.execute(transaction);
    await sql`insert into dev.catalogue_load (title_ids) values (${nextTitleIds})`.execute(
      transaction,
    );
  });
}

async function deleteUncreditedEntities(db: Database): Promise<void> {
  await sql`
    with deleted as (
      delete from entities
      where not exists (select from credits where entity_id = id)
        and not exists (select from filmography_credits where entity_id = id)
      returning id
    )
    delete from external_ids where target_id in (select id from deleted)
  `.execute(db);
}

/** Runs `action` on batches of `items`, with a progress bar if there is more than one batch. */
async function processInBatches<Item>(
  label: string,
  items: Item[],
  action: (batch: Item[]) => Promise<unknown>,
): Promise<void> {
  const progressBar =
    items.length > BATCH_SIZE
      ? new SingleBar({
          format: `${label} [{bar}] {value}/{total}`,
          noTTYOutput: true,
          notTTYSchedule: 5000,
        })
      : undefined;
  progressBar?.start(items.length, 0);
  try {
    await forEachAsync(
      chunk(items, BATCH_SIZE),
      async batch => {
        await action(batch);
        progressBar?.increment(batch.length);
      },
      {concurrency: BATCH_CONCURRENCY},
    );
  } finally {
    progressBar?.stop();
  }
}

async function storeContents(
  context: ServerContext,
  {entities, titles}: CatalogueContents,
): Promise<void> {
  await processInBatches('Loading titles', titles, batch => storeTitles(context, batch));
  await deleteUncreditedEntities(context.db);
  await storeEntities(context, entities);
  await sql`vacuum analyze titles, title_readings, excluded_titles, episodes, entities, credits, external_ids, artwork`.execute(
    context.db,
  );
  await processInBatches(
    'Building pages',
    titles.map(title => title.titleId),
    batch => buildStoredPages(context, batch),
  );
  await sql`vacuum analyze title_pages`.execute(context.db);
}

/**
 * Loads `catalogueDirectory`, or the sample catalogue when it is undefined, in place of the one
 * loaded before. Users' data and titles fetched from providers stay.
 */
export async function loadCatalogue(
  context: ServerContext,
  catalogueDirectory?: string,
): Promise<void> {
  const {db, clock} = context;
  const source = catalogueDirectory
    ? openDirectory(catalogueDirectory)
    : openSample(toLocalDay(clock.now()));
  const lastLoad = await findLastLoad(db);
  if (lastLoad?.fingerprint === source.fingerprint) {
    return;
  }
  const contents = source.read();
  await beginLoad(
    db,
    lastLoad?.titleIds ?? [],
    contents.titles.map(title => title.titleId),
  );
  await storeContents(context, contents);
  await sql`update dev.catalogue_load set fingerprint = ${source.fingerprint}`.execute(db);
}

import {toLocalDay} from '@foyer/core/dates';
import {runWithCatalogueLock} from '@foyer/server/catalogue/storage/locks';
import {removeTitles} from '@foyer/server/catalogue/storage/titles';
import {isAnyOf} from '@foyer/server/catalogue/titleQueries';
import type {ServerContext} from '@foyer/server/context';
import type {Database} from '@foyer/server/database/connection';
import {difference} from 'es-toolkit';
import {sql} from 'kysely';
import {openDirectory, openSample} from './catalogueSources';
import {storeContents} from './storeContents';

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
  await deleteUncreditedEntities(db);
  await sql`vacuum analyze`.execute(db);
  await sql`update dev.catalogue_load set fingerprint = ${source.fingerprint}`.execute(db);
}

import {providerSchema} from '@foyer/core/catalogue/titlePage';
import {uniqBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {ServerContext} from '../context';
import {retryOnConflict} from '../database/conflicts';
import type {Database} from '../database/connection';
import {trackEntityChanges} from './pages/invalidation';
import type {EntityReading, FilmographyCreditReading, TitleUpdate} from './reading';
import {insertRows, toStorable, upsertRows} from './storage/bulkWrites';
import {renameEntities} from './storage/credits';
import {runWithCatalogueLock} from './storage/locks';
import {registerImages, replaceExternalIds} from './storage/references';
import {listCreditedEntities, toEntityRow, toExternalIdRows} from './storage/rows';
import {findReadings, removeTitles, type StoredReading, writeTitles} from './storage/titles';
import {resolveTitleId, resolveTitleIds} from './titleQueries';

/** Keeps the first reading of each title and provider. */
function dedupeReadings(readings: StoredReading[]): StoredReading[] {
  return uniqBy(readings, ({titleId, provider}) => `${titleId}:${provider}`);
}

async function applyReadings(transaction: Database, newReadings: StoredReading[]): Promise<void> {
  const previousReadings = await findReadings(
    transaction,
    newReadings.map(row => row.titleId),
  );
  const conflictClause = sql`
    on conflict (title_id, provider)
    do update set reading = excluded.reading, fetched_at = excluded.fetched_at
  `;
  await insertRows(transaction, 'titleReadings', newReadings, conflictClause);
  // Only new readings rename: an older one could restore a spelling that has been corrected.
  await renameEntities(
    transaction,
    newReadings.flatMap(row => listCreditedEntities(row.reading)),
  );
  await writeTitles(transaction, dedupeReadings([...newReadings, ...previousReadings]));
}

/**
 * Stores the readings in `updates` and rewrites their titles, in one transaction.
 * An update for an id that has been merged into another is ignored.
 */
export async function storeTitles(
  {db, clock}: ServerContext,
  updates: TitleUpdate[],
): Promise<void> {
  const fetchedAt = clock.now();
  const readings = toStorable(updates).flatMap(update =>
    providerSchema.options.flatMap(provider => {
      const reading = update.readings[provider];
      return reading ? {titleId: update.titleId, provider, reading, fetchedAt} : [];
    }),
  );
  if (readings.length === 0) {
    return;
  }
  const latestReadings = dedupeReadings(readings.toReversed()).reverse();
  await runWithCatalogueLock(db, 'exclusive', async transaction => {
    const currentIds = await resolveTitleIds(
      transaction,
      updates.map(update => update.titleId),
    );
    await applyReadings(
      transaction,
      latestReadings.filter(({titleId}) => (currentIds.get(titleId) ?? titleId) === titleId),
    );
  });
}

/** Replaces the details of people and studios. */
export async function storeEntities({db}: ServerContext, readings: EntityReading[]): Promise<void> {
  const entities = uniqBy(toStorable(readings).reverse(), entity => entity.id);
  const entityIds = entities.map(entity => entity.id);
  await runWithCatalogueLock(db, 'exclusive', async transaction => {
    await trackEntityChanges(transaction, entityIds, () =>
      upsertRows(transaction, 'entities', entities.map(toEntityRow)),
    );
    await registerImages(
      transaction,
      entities.map(entity => entity.image),
    );
    await replaceExternalIds(
      transaction,
      entityIds,
      entities.flatMap(entity => toExternalIdRows(entity.kind, entity)),
    );
  });
}

/** Replaces the whole filmography of `entityId`. Its titles need not be stored. */
export async function storeFilmography(
  {db}: ServerContext,
  entityId: string,
  credits: FilmographyCreditReading[],
): Promise<void> {
  const rows = toStorable(credits).map(({titleId, role, character, kind, name, releaseDate}) => ({
    entityId,
    titleId,
    role,
    character,
    kind,
    name,
    releaseDate,
  }));
  await runWithCatalogueLock(db, 'exclusive', async transaction => {
    await transaction.deleteFrom('filmographyCredits').where('entityId', '=', entityId).execute();
    await insertRows(transaction, 'filmographyCredits', rows, sql`on conflict do nothing`);
  });
}

/**
 * Records that IMDb merged `fromId` into `toId`, and moves users' data to the surviving title.
 * The survivor inherits the readings that it lacks. No alias is made when it is unknown or excluded.
 */
export async function mergeTitleIds(
  {db, features}: ServerContext,
  fromId: string,
  toId: string,
): Promise<void> {
  if (fromId === toId) {
    return;
  }
  const applyMerge = async (transaction: Database): Promise<void> => {
    // A merge can be reversed, which makes a former alias the surviving id.
    await transaction
      .deleteFrom('titleAliases')
      .where('aliasId', '=', toId)
      .where('titleId', '=', fromId)
      .execute();
    const survivorId = (await resolveTitleId(transaction, toId)) ?? toId;
    const ownReadings = await findReadings(transaction, [survivorId]);
    const inheritedReadings = (await findReadings(transaction, [fromId])).map(row => ({
      ...row,
      titleId: survivorId,
    }));
    await insertRows(transaction, 'titleReadings', inheritedReadings, sql`on conflict do nothing`);
    await writeTitles(transaction, dedupeReadings([...ownReadings, ...inheritedReadings]));

    if (await resolveTitleId(transaction, survivorId)) {
      // Waits for uncommitted references to `fromId` and blocks new ones, so that none is missed.
      await transaction
        .selectFrom('titles')
        .select('id')
        .where('id', '=', fromId)
        .forUpdate()
        .execute();
      for (const feature of features) {
        await feature.moveTitleReferences?.(transaction, fromId, survivorId);
      }
      await replaceWithAlias(transaction, fromId, survivorId);
    }
    await removeTitles(transaction, [fromId]);
  };
  await retryOnConflict(() => runWithCatalogueLock(db, 'exclusive', applyMerge));
}

async function replaceWithAlias(
  transaction: Database,
  aliasId: string,
  titleId: string,
): Promise<void> {
  await transaction
    .updateTable('titleAliases')
    .set({titleId})
    .where('titleId', '=', aliasId)
    .execute();
  await transaction
    .insertInto('titleAliases')
    .values({aliasId, titleId})
    .onConflict(conflict => conflict.column('aliasId').doUpdateSet({titleId}))
    .execute();
  await transaction.deleteFrom('titleReadings').where('titleId', '=', aliasId).execute();
  await transaction.deleteFrom('excludedTitles').where('id', '=', aliasId).execute();
}

import {groupBy} from 'es-toolkit';
import {sql} from 'kysely';
import {DatabaseError} from 'pg';
import type {Database} from '../../database/connection';
import {findExclusionReason, mergeReadings} from '../merge/mergeReadings';
import {trackTitleChanges} from '../pages/invalidation';
import type {CatalogueTables} from '../tables';
import {isAnyOf} from '../titleQueries';
import {insertRows, upsertRows} from './bulkWrites';
import {replaceCredits} from './credits';
import {registerImages, replaceExternalIds} from './references';
import {type IdentifiedTitle, toEpisodeRows, toExternalIdRows, toTitleRow} from './rows';

const FOREIGN_KEY_VIOLATION = '23503';

export type StoredReading = CatalogueTables['titleReadings'];

export function findReadings(db: Database, titleIds: string[]): Promise<StoredReading[]> {
  return db.selectFrom('titleReadings').selectAll().where(isAnyOf('titleId', titleIds)).execute();
}

export function mergeStoredReadings(storedReadings: StoredReading[]): IdentifiedTitle[] {
  return Object.entries(groupBy(storedReadings, row => row.titleId)).map(([id, rows]) => {
    const readings = Object.fromEntries(rows.map(row => [row.provider, row.reading]));
    return Object.assign(mergeReadings(readings), {id});
  });
}

/** Deletes the titles that no foreign key protects, by bisection, and returns the other ids. */
async function deleteUnreferencedTitles(
  transaction: Database,
  titleIds: string[],
): Promise<string[]> {
  await sql`savepoint delete_titles`.execute(transaction);
  try {
    await transaction.deleteFrom('titles').where(isAnyOf('id', titleIds)).execute();
    return [];
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === FOREIGN_KEY_VIOLATION)) {
      throw error;
    }
    await sql`rollback to savepoint delete_titles`.execute(transaction);
  }
  if (titleIds.length === 1) {
    return titleIds;
  }
  const middleIndex = Math.floor(titleIds.length / 2);
  return [
    ...(await deleteUnreferencedTitles(transaction, titleIds.slice(0, middleIndex))),
    ...(await deleteUnreferencedTitles(transaction, titleIds.slice(middleIndex))),
  ];
}

/**
 * Takes `titleIds` out of the catalogue. A title that users reference is unlisted instead of
 * deleted, so that their data stays. Returns the ids of the unlisted titles.
 */
export async function removeTitles(transaction: Database, titleIds: string[]): Promise<string[]> {
  let unlistedIds: string[] = [];
  if (titleIds.length > 0) {
    await trackTitleChanges(transaction, titleIds, async () => {
      unlistedIds = await deleteUnreferencedTitles(transaction, titleIds);
      await transaction
        .updateTable('titles')
        .set({isListed: false})
        .where(isAnyOf('id', unlistedIds))
        .execute();
    });
    await replaceCredits(transaction, titleIds, []);
    await replaceExternalIds(transaction, titleIds, []);
  }
  return unlistedIds;
}

async function writeIncludedTitles(
  transaction: Database,
  titles: IdentifiedTitle[],
): Promise<void> {
  const titleIds = titles.map(title => title.id);
  await trackTitleChanges(transaction, titleIds, () =>
    upsertRows(transaction, 'titles', titles.map(toTitleRow)),
  );
  await transaction.deleteFrom('episodes').where(isAnyOf('titleId', titleIds)).execute();
  await insertRows(transaction, 'episodes', titles.flatMap(toEpisodeRows));
  await registerImages(
    transaction,
    titles.flatMap(title => [
      title.poster,
      title.backdrop,
      ...title.episodes.map(({still}) => still),
    ]),
  );
}

/** Merges `storedReadings`, which hold all readings of their titles, and writes the results. */
export async function writeTitles(
  transaction: Database,
  storedReadings: StoredReading[],
): Promise<void> {
  const titles = mergeStoredReadings(storedReadings);
  const titleIds = titles.map(title => title.id);
  const exclusions = titles.flatMap(title => {
    const {id, kind, name, year, seriesId} = title;
    const reason = findExclusionReason(title);
    return reason ? {id, reason, kind, name, year, seriesId} : [];
  });
  const unlistedIds = await removeTitles(
    transaction,
    exclusions.map(({id}) => id),
  );
  await transaction.deleteFrom('excludedTitles').where(isAnyOf('id', titleIds)).execute();
  await insertRows(
    transaction,
    'excludedTitles',
    exclusions.filter(({id}) => !unlistedIds.includes(id)),
  );

  const includedTitles = titles.filter(title => !findExclusionReason(title));
  await writeIncludedTitles(transaction, includedTitles);

  // Careers list earlier titles, and a link to one must resolve in order to say why it is missing.
  const earlierTitles = titles.filter(title => findExclusionReason(title) === 'before_1980');
  const linkedTitles = [...includedTitles, ...earlierTitles];
  await replaceCredits(transaction, titleIds, linkedTitles);
  await replaceExternalIds(
    transaction,
    titleIds,
    linkedTitles.flatMap(title => toExternalIdRows('title', title)),
  );
}

import {uniqBy} from 'es-toolkit';
import {sql} from 'kysely';
import {getArtworkKey} from '../../artwork/keys';
import type {Database} from '../../database/connection';
import type {ImageReference} from '../reading';
import {isAnyOf} from '../titleQueries';
import {insertRows, type Row} from './bulkWrites';

/** Records the images' keys. The artwork route serves recorded keys only. */
export async function registerImages(
  transaction: Database,
  images: (ImageReference | undefined)[],
): Promise<void> {
  const rows = images.flatMap(image =>
    image ? {key: getArtworkKey(image), source: image.source, path: image.path} : [],
  );
  await insertRows(transaction, 'artwork', rows, sql`on conflict do nothing`);
}

/** Replaces the external ids of `targetIds`. An id that another target held moves to the new one. */
export async function replaceExternalIds(
  transaction: Database,
  targetIds: string[],
  rows: Row<'externalIds'>[],
): Promise<void> {
  await transaction.deleteFrom('externalIds').where(isAnyOf('targetId', targetIds)).execute();
  await insertRows(
    transaction,
    'externalIds',
    uniqBy(rows, row => `${row.source}:${row.targetKind}:${row.externalId}`),
    sql`on conflict (source, external_id, target_kind) do update set target_id = excluded.target_id`,
  );
}

import {SPECIALS_SEASON} from '@foyer/core/catalogue/episodes';
import type {EpisodeNumber} from '@foyer/core/imports/report';
import {sql} from 'kysely';
import type {Database} from '../database/connection';
import {applyLibraryChanges, lockLibrary} from '../library/applyChanges';
import {findRecords} from '../library/recordQueries';
import type {MatchedRow} from './matching';
import {type ImportPlan, planImport} from './plan';

async function findRegularEpisodes(
  db: Database,
  titleIds: string[],
): Promise<Map<string, EpisodeNumber[]>> {
  const {rows} = await sql<{titleId: string; episodes: EpisodeNumber[]}>`
    select title_id, json_agg(json_build_object('season', season, 'number', number)) as episodes
    from episodes
    where title_id = any(${titleIds}) and season <> ${SPECIALS_SEASON}
    group by title_id
  `.execute(db);
  return new Map(rows.map(row => [row.titleId, row.episodes]));
}

/** Returns what `rows` would add to the user's library, and writes nothing. */
export async function previewRows(
  db: Database,
  userId: string,
  rows: MatchedRow[],
  now: Date,
): Promise<ImportPlan> {
  const titleIds = [...new Set(rows.map(row => row.titleId))];
  const records = await findRecords(db, userId, sql`title_id = any(${titleIds})`);
  const seriesIds = rows.filter(row => row.lastEpisode).map(row => row.titleId);
  return planImport(rows, records, await findRegularEpisodes(db, seriesIds), now);
}

/** Adds `rows` to the user's library. The lock keeps concurrent imports from adding duplicates. */
export async function applyRows(
  transaction: Database,
  userId: string,
  rows: MatchedRow[],
  now: Date,
): Promise<ImportPlan> {
  await lockLibrary(transaction, userId);
  const plan = await previewRows(transaction, userId, rows, now);
  await applyLibraryChanges(transaction, userId, plan.changes);
  return plan;
}

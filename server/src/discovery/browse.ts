import {titleIdSchema} from '@foyer/core/catalogue/ids';
import type {BrowsePage, BrowseParams} from '@foyer/core/discovery/browse';
import {sql, type SqlBool} from 'kysely';
import {z} from 'zod';
import {buildFilterCondition, findTitleCards} from '../catalogue/titleQueries';
import type {Database} from '../database/connection';
import {PAGE_SIZE, parseCursor, splitPage} from './paging';

const sortKeySchema = z.tuple([z.coerce.number().pipe(z.int32()), titleIdSchema]);

async function findLatestYear(db: Database, {kind, today}: BrowseParams): Promise<number> {
  const currentYear = Number.parseInt(today, 10);
  const latest = await db
    .selectFrom('titles')
    .select('year')
    .where(buildFilterCondition({kind, yearTo: currentYear}))
    .orderBy('year', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.year ?? currentYear;
}

export async function findBrowsePage(db: Database, params: BrowseParams): Promise<BrowsePage> {
  const year = params.year ?? (await findLatestYear(db, params));
  let query = db
    .selectFrom('titles')
    .select(['id', 'popularity'])
    .where('year', '=', year)
    .where(buildFilterCondition(params))
    .orderBy('popularity', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (params.cursor) {
    const [popularity, id] = parseCursor(params.cursor, sortKeySchema);
    query = query.where(sql<SqlBool>`(popularity, id) < (${popularity}, ${id})`);
  }
  const {pageRows, nextCursor} = splitPage(await query.execute(), row => [row.popularity, row.id]);
  const titleIds = pageRows.map(row => row.id);
  return {year, titles: await findTitleCards(db, titleIds), nextCursor};
}

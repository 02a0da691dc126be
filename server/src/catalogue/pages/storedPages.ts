import type {TitlePage} from '@foyer/core/catalogue/titlePage';
import {toUtcDay} from '@foyer/core/dates';
import {chunk, uniq} from 'es-toolkit';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';
import {insertRows} from '../storage/bulkWrites';
import {runWithCatalogueLock} from '../storage/locks';
import {assembleTitlePages} from './titlePage';

/** Standing and similar titles depend on the whole catalogue, so they are refreshed by age. */
const MAX_PAGE_AGE_MS = 24 * 60 * 60 * 1000;
const MAX_MISSING_PAGES_PER_RUN = 20_000;
const MAX_EXPIRED_PAGES_PER_RUN = 2000;
/** Small enough that a batch holds up neither requests nor writers noticeably. */
const REFRESH_BATCH_SIZE = 50;

/** Returns the stored page's JSON. This is the hottest query, so it is a prepared statement. */
export async function readStoredPage(
  {pool}: ServerContext,
  titleId: string,
): Promise<string | undefined> {
  const {rows} = await pool.query<{body: string}>({
    name: 'readStoredPage',
    text: 'select body::text from title_pages where title_id = $1',
    values: [titleId],
  });
  return rows[0]?.body;
}

/** Builds and stores the pages of the stored titles among `titleIds`. */
export function buildStoredPages(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  titleIds: string[],
): Promise<TitlePage[]> {
  return runWithCatalogueLock(db, 'shared', async transaction => {
    const builtAt = clock.now();
    const pages = await assembleTitlePages(transaction, titleIds, toUtcDay(builtAt));
    // Concurrent builders lock rows in id order, which rules out a deadlock.
    const rows = pages
      .sort((first, second) => first.id.localeCompare(second.id))
      .map(page => ({
        titleId: page.id,
        body: page,
        shownTitleIds: uniq(
          [...page.franchiseParts, ...page.similar.map(({title}) => title)].map(({id}) => id),
        ),
        builtAt,
      }));
    const conflictClause = sql`
      on conflict (title_id) do update set (body, shown_title_ids, built_at) =
        (excluded.body, excluded.shown_title_ids, excluded.built_at)
    `;
    await insertRows(transaction, 'titlePages', rows, conflictClause);
    return pages;
  });
}

/** Builds missing pages, best known first, and rebuilds the oldest expired ones. */
export async function refreshStoredPages(context: ServerContext): Promise<void> {
  const missingPages = await context.db
    .selectFrom('titles')
    .leftJoin('titlePages', 'titleId', 'id')
    .select('id')
    .where('titleId', 'is', null)
    .orderBy('popularity', 'desc')
    .limit(MAX_MISSING_PAGES_PER_RUN)
    .execute();
  const expiredPages = await context.db
    .selectFrom('titlePages')
    .select('titleId as id')
    .where('builtAt', '<', new Date(context.clock.now().getTime() - MAX_PAGE_AGE_MS))
    .orderBy('builtAt')
    .limit(MAX_EXPIRED_PAGES_PER_RUN)
    .execute();
  const titleIds = [...missingPages, ...expiredPages].map(page => page.id);
  for (const batch of chunk(titleIds, REFRESH_BATCH_SIZE)) {
    await buildStoredPages(context, batch);
  }
}

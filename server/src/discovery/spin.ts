import {randomUUID} from 'node:crypto';
import type {PickedTitle, SpinParams} from '@foyer/core/discovery/picks';
import {sql} from 'kysely';
import {isAnyOf, TITLE_CARD_COLUMNS} from '../catalogue/titleQueries';
import type {Database} from '../database/connection';
import {sampleTitleIds, selectReleasedTitles} from './releasedTitles';

const SAMPLE_SIZE = 5;

/** Draws one released title that matches. Any match can come up, better-known ones more often. */
export async function drawRandomTitle(
  db: Database,
  params: SpinParams,
): Promise<PickedTitle | null> {
  const titleIds = await sampleTitleIds(
    selectReleasedTitles(db, params),
    randomUUID(),
    SAMPLE_SIZE,
  );
  const title = await db
    .selectFrom('titles')
    .select([...TITLE_CARD_COLUMNS, 'plot'])
    .where(isAnyOf('id', titleIds))
    .orderBy(sql`id = ${params.previousId ?? null}`)
    // Efraimidis-Spirakis weighted sampling, with the square root of the votes as the weight.
    .orderBy(sql`power(random(), 1 / sqrt(popularity + 1))`, 'desc')
    .limit(1)
    .executeTakeFirst();
  return title ?? null;
}

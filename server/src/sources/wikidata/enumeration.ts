import {titleIdSchema} from '@foyer/core/catalogue/ids';
import {FIRST_CATALOGUE_YEAR} from '@foyer/core/catalogue/titleCard';
import {orderBy, range} from 'es-toolkit';
import {z} from 'zod';
import type {ProviderClient} from '../requests/client';
import {getStartOfNextUtcDay} from '../requests/limits';
import {scheduleTasks} from '../tasks/queue';
import {QueryTimeoutError, runSparqlQuery} from './api';
import {ITEMS, PROPERTIES, TITLE_CLASSES} from './identifiers';
import {itemUriSchema} from './item';

const MAX_SLICE_ROWS = 5000;
const MAX_SUFFIX_LENGTH = 3;

/** A slice key is `<class id>:<suffix>`: the titles of that class whose IMDb id ends in the suffix. */
export const ROOT_SLICE_KEYS = Object.keys(TITLE_CLASSES).map(classId => `${classId}:`);

const rowSchema = z.object({
  item: itemUriSchema,
  imdbId: z.string(),
  sitelinkCount: z.coerce.number(),
  modifiedAt: z.coerce.date(),
});
type SliceRow = z.infer<typeof rowSchema>;

function buildSliceQuery(classId: string, suffix: string): string {
  return `
    SELECT ?item ?imdbId ?sitelinkCount ?modifiedAt WHERE {
      ?item wdt:${PROPERTIES.instanceOf} wd:${classId}; wdt:${PROPERTIES.imdbId} ?imdbId.
      FILTER(STRENDS(?imdbId, "${suffix}"))
      ?item wikibase:sitelinks ?sitelinkCount; schema:dateModified ?modifiedAt.
      FILTER NOT EXISTS {
        ?item wdt:${PROPERTIES.publicationDate}|wdt:${PROPERTIES.startTime} ?date.
        FILTER(YEAR(?date) < ${FIRST_CATALOGUE_YEAR})
      }
      FILTER NOT EXISTS { ?item wdt:${PROPERTIES.genre} wd:${ITEMS.pornographicFilm} }
    } LIMIT ${MAX_SLICE_ROWS}`;
}

/** Resolves to undefined if the slice must be split to fit the time limit or the row limit. */
async function fetchSlice(
  client: ProviderClient,
  classId: string,
  suffix: string,
): Promise<SliceRow[] | undefined> {
  const canSplit = suffix.length < MAX_SUFFIX_LENGTH;
  try {
    const rows = await runSparqlQuery(client, buildSliceQuery(classId, suffix), rowSchema);
    return canSplit && rows.length >= MAX_SLICE_ROWS ? undefined : rows;
  } catch (error) {
    if (canSplit && error instanceof QueryTimeoutError) {
      return undefined;
    }
    throw error;
  }
}

/**
 * Schedules a fetch of the slice's new and changed titles. Returns the time of the slice's next
 * run, or null if ten smaller slices replace it.
 */
export async function enumerateSlice(
  client: ProviderClient,
  sliceKey: string,
): Promise<Date | null> {
  const {db, clock} = client.context;
  const [classId = '', suffix = ''] = sliceKey.split(':');
  const rows = await fetchSlice(client, classId, suffix);
  if (!rows) {
    await scheduleTasks(
      db,
      range(10).map(digit => ({
        queue: 'enumeration',
        key: `${classId}:${digit}${suffix}`,
      })),
    );
    return null;
  }
  // Of two items with one IMDb id, the first is scheduled.
  const titles = orderBy(rows, ['sitelinkCount'], ['desc']).filter(
    row => titleIdSchema.safeParse(row.imdbId).success,
  );
  await scheduleTasks(
    db,
    titles.map(row => ({
      queue: 'wikidata',
      key: row.imdbId,
      remoteId: row.item,
      sitelinkCount: row.sitelinkCount,
      staleBefore: row.modifiedAt,
    })),
  );
  return getStartOfNextUtcDay(clock.now());
}

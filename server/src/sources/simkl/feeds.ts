import {titleIdSchema} from '@foyer/core/catalogue/ids';
import {z} from 'zod';
import {allowUnknown, countSchema} from '../fields';
import type {ProviderClient} from '../requests/client';
import {getStartOfNextUtcDay, getStartOfUtcDay} from '../requests/limits';
import {PRIORITIES, scheduleTasks} from '../tasks/queue';
import {fetchSimklJson} from './api';

const CALENDAR_FILES: Record<string, string> = {movies: 'movie_release', tv: 'tv', anime: 'anime'};
const CALENDAR_MONTH_OFFSETS = [1, 2, 3];

export const SIMKL_SECTIONS = Object.keys(CALENDAR_FILES);

const entrySchema = z.object({
  ids: allowUnknown(z.object({simkl_id: countSchema, imdb: titleIdSchema})),
});
const feedSchema = z.union([
  z.array(entrySchema),
  z
    .object({metadata: z.record(z.string(), entrySchema).or(z.tuple([]))})
    .transform(calendar => Object.values(calendar.metadata)),
]);

/** The trending file supplies the Simkl ids of popular titles without spending lookups. */
function listFeedPaths(section: string, now: Date): string[] {
  const months = CALENDAR_MONTH_OFFSETS.map(
    offset => new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + offset)),
  );
  const fileName = `${CALENDAR_FILES[section]}.json`;
  return [
    `calendar/v2/${fileName}`,
    ...months.map(
      month => `calendar/v2/${month.getUTCFullYear()}/${month.getUTCMonth() + 1}/${fileName}`,
    ),
    `discover/trending/${section}/month_500.json`,
  ];
}

/** Schedules a fetch of each title with a coming release or episode. Returns the next run's time. */
export async function readSimklFeeds(client: ProviderClient, section: string): Promise<Date> {
  const {db, clock, settings} = client.context;
  const now = clock.now();
  for (const path of listFeedPaths(section, now)) {
    const entries =
      (await fetchSimklJson(client, `${settings.SIMKL_DATA_URL}/${path}`, feedSchema)) ?? [];
    await scheduleTasks(
      db,
      entries
        .flatMap(({ids}) => ids ?? [])
        .map(ids => ({
          queue: 'simkl',
          key: ids.imdb,
          // An anime entry may be a later season, whose name and year are not the series'.
          remoteId: section === 'anime' ? null : `${section}/${ids.simkl_id}`,
          priority: PRIORITIES.current,
          staleBefore: getStartOfUtcDay(now),
        })),
    );
  }
  return getStartOfNextUtcDay(now);
}

import {z} from 'zod';
import {findExclusionReason, mergeReadings} from '../../catalogue/merge/mergeReadings';
import type {TitleReading} from '../../catalogue/reading';
import {createSequentialAdapter, type TitleRequest, type TitleResult} from '../adapter';
import {recordMiss} from '../requests/budget';
import {parseJsonReply, type ProviderClient, sendRequest} from '../requests/client';
import {catchProviderError} from '../requests/errors';
import {omdbSeasonSchema, omdbTitleSchema, parseOmdbTitle} from './parse';

/** Bounds the quota that one series can use. */
const MAX_SEASON_COUNT = 50;

const notFoundSchema = z
  .object({
    Response: z.literal('False'),
    Error: z.string().regex(/not found|Incorrect IMDb ID|Error getting data/i),
  })
  .transform(() => undefined);

/** Resolves to undefined if OMDb has no such record. */
function requestOmdb<T>(
  client: ProviderClient,
  parameters: Record<string, string>,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  const {OMDB_URL, OMDB_API_KEY = ''} = client.context.settings;
  return sendRequest(client, {
    endpoint: 'omdb',
    url: `${OMDB_URL}?${new URLSearchParams({...parameters, apikey: OMDB_API_KEY})}`,
    parseReply: reply => parseJsonReply(reply, z.union([schema, notFoundSchema])),
  });
}

async function addFullPlot(
  client: ProviderClient,
  titleId: string,
  reading: TitleReading,
): Promise<void> {
  const title = await requestOmdb(client, {i: titleId, plot: 'full'}, omdbTitleSchema);
  reading.fullPlot = title?.Plot ?? reading.fullPlot;
}

async function addEpisodes(
  client: ProviderClient,
  titleId: string,
  reading: TitleReading,
): Promise<void> {
  const seasonCount = Math.min(reading.seasonCount ?? 0, MAX_SEASON_COUNT);
  for (let season = 1; season <= seasonCount; season++) {
    const episodes = await requestOmdb(
      client,
      {i: titleId, Season: String(season)},
      omdbSeasonSchema,
    );
    if (episodes?.length) {
      const otherEpisodes = reading.episodes?.filter(episode => episode.season !== season) ?? [];
      reading.episodes = [...otherEpisodes, ...episodes];
    }
  }
}

async function fetchOmdbTitle(
  client: ProviderClient,
  {titleId, storedReadings}: TitleRequest,
): Promise<TitleResult> {
  const title = await requestOmdb(client, {i: titleId}, omdbTitleSchema);
  const reading = title && parseOmdbTitle(title);
  if (!reading) {
    await recordMiss(client, 'omdb');
    return {};
  }
  const currentId = title.imdbID;
  if (findExclusionReason(mergeReadings({omdb: reading}))) {
    return {reading, currentId};
  }

  // Simkl's episode list carries IMDb's scores too, and costs no quota.
  const needsEpisodes = !storedReadings.simkl?.episodes?.some(episode => episode.score);
  reading.fullPlot = reading.plot && storedReadings.omdb?.fullPlot;
  reading.episodes = needsEpisodes ? storedReadings.omdb?.episodes : undefined;
  try {
    if (reading.plot) {
      await addFullPlot(client, currentId, reading);
    }
    if (needsEpisodes) {
      await addEpisodes(client, currentId, reading);
    }
    return {reading, currentId};
  } catch (error) {
    return {reading, currentId, error: catchProviderError(error)};
  }
}

export const fetchOmdbTitles = createSequentialAdapter(fetchOmdbTitle);

import {maxBy, uniqBy} from 'es-toolkit';
import type {EpisodeReading} from '../../catalogue/reading';
import {createSequentialAdapter, type TitleRequest, type TitleResult} from '../adapter';
import type {ProviderClient} from '../requests/client';
import {catchProviderError} from '../requests/errors';
import {fetchSimklJson, lookUpSimklPath} from './api';
import {parseSimklEpisodes, simklEpisodesSchema} from './parseEpisodes';
import {getSimklKind, parseSimklTitle, type SimklTitle, simklTitleSchema} from './parseTitle';

export function fetchSimklSummary(
  client: ProviderClient,
  path: string,
): Promise<SimklTitle | undefined> {
  return fetchSimklJson(client, `${client.context.settings.SIMKL_URL}/${path}`, simklTitleSchema);
}

/** Simkl holds each season of an anime as a related record with the same IMDb id. */
function listOtherSeasons(title: SimklTitle): SimklTitle['relations'] {
  return title.relations.filter(({ids}) => ids.imdb && ids.imdb === title.ids.imdb);
}

async function fetchEpisodes(client: ProviderClient, title: SimklTitle): Promise<EpisodeReading[]> {
  const section = title.type === 'anime' ? 'anime' : 'tv';
  const episodes: EpisodeReading[] = [];
  for (const record of [title, ...listOtherSeasons(title)]) {
    const url = `${client.context.settings.SIMKL_URL}/${section}/episodes/${record.ids.simkl}`;
    const list = await fetchSimklJson(client, url, simklEpisodesSchema);
    episodes.push(...parseSimklEpisodes(list ?? [], record === title ? 1 : undefined));
  }
  return uniqBy(episodes, ({season, number}) => `${season}:${number}`);
}

/** Gives an anime of several records the status and the end year of its latest season. */
async function applyLatestSeason(client: ProviderClient, title: SimklTitle): Promise<SimklTitle> {
  const season = maxBy(listOtherSeasons(title), ({year}) => year ?? 0);
  const latest = season && (await fetchSimklSummary(client, `anime/${season.ids.simkl}`));
  return latest ? {...title, status: latest.status, year_start_end: latest.year_start_end} : title;
}

async function fetchByPath(
  client: ProviderClient,
  path: string,
  {titleId, storedReadings}: TitleRequest,
): Promise<TitleResult> {
  const title = await fetchSimklSummary(client, path);
  if (!title || (title.ids.imdb ?? titleId) !== titleId) {
    return {};
  }
  if (getSimklKind(title) === 'movie') {
    return {reading: parseSimklTitle(title)};
  }
  try {
    const episodes = await fetchEpisodes(client, title);
    const series = await applyLatestSeason(client, title);
    return {
      reading: parseSimklTitle(
        series,
        episodes.length > 0 ? episodes : storedReadings.simkl?.episodes,
      ),
    };
  } catch (error) {
    // The summary alone is stored only if there is no fuller reading that it would replace.
    return {
      reading: storedReadings.simkl ? undefined : parseSimklTitle(title),
      error: catchProviderError(error),
    };
  }
}

async function fetchSimklTitle(
  client: ProviderClient,
  request: TitleRequest,
): Promise<TitleResult> {
  const remoteId = request.remoteId ?? (await lookUpSimklPath(client, request.titleId));
  if (!remoteId) {
    return {};
  }
  try {
    const result = await fetchByPath(client, remoteId, request);
    return result.reading || result.error ? {...result, remoteId} : {};
  } catch (error) {
    // The path is kept, so that the retry costs no lookup.
    return {remoteId, error: catchProviderError(error)};
  }
}

export const fetchSimklTitles = createSequentialAdapter(fetchSimklTitle);

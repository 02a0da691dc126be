import {SPECIALS_SEASON} from '@foyer/core/catalogue/episodes';
import {groupBy} from 'es-toolkit';
import type {EpisodeReading, TitleReadings} from '../reading';
import {listValues, pickValue} from './precedence';

/** A series' runtime above this is taken to be the length of its whole run. */
const MAX_EPISODE_RUNTIME_MIN = 120;
const MIN_DERIVED_RUNTIME_MIN = 10;

function getEpisodeKey({season, number}: EpisodeReading): string {
  return `${season}:${number}`;
}

/**
 * The winning provider decides which episodes exist, because providers can number them
 * differently. The others fill in missing fields, such as OMDb's scores.
 */
export function mergeEpisodes(readings: TitleReadings): EpisodeReading[] {
  const episodeLists = listValues(readings, 'episodes');
  const winningKeys = new Set(episodeLists[0]?.map(getEpisodeKey));
  return Object.entries(groupBy(episodeLists.flat(), getEpisodeKey))
    .filter(([key]) => winningKeys.has(key))
    .map(([, versions]) => versions.reduce((merged, version) => ({...version, ...merged})))
    .sort((first, second) => first.season - second.season || first.number - second.number);
}

/** Returns the length of one episode of a series, or undefined when no provider implies it. */
export function findEpisodeRuntime(
  readings: TitleReadings,
  episodes: EpisodeReading[],
): number | undefined {
  const regularEpisodes = episodes.filter(episode => episode.season !== SPECIALS_SEASON);
  const episodeRuntimes = regularEpisodes
    .flatMap(episode => episode.runtimeMin || [])
    .sort((first, second) => first - second);
  const medianRuntime = episodeRuntimes[Math.floor(episodeRuntimes.length / 2)];

  const statedRuntimes = [readings.simkl, readings.omdb, readings.wikidata].flatMap(
    reading => reading?.runtimeMin || [],
  );
  const episodeCount = pickValue(readings, 'episodeCount') ?? regularEpisodes.length;
  const derivedRuntimes = statedRuntimes
    .map(runtime => runtime / Math.max(episodeCount, 1))
    .filter(runtime => runtime >= MIN_DERIVED_RUNTIME_MIN);

  return (
    medianRuntime ??
    [...statedRuntimes, ...derivedRuntimes].find(runtime => runtime <= MAX_EPISODE_RUNTIME_MIN)
  );
}

export function countSeasons(episodes: EpisodeReading[]): number {
  return new Set(episodes.map(({season}) => season).filter(season => season !== SPECIALS_SEASON))
    .size;
}

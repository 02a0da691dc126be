import {SPECIALS_SEASON} from '../catalogue/episodes';
import type {TitleCard} from '../catalogue/titleCard';
import type {Day} from '../dates';
import {type EpisodeNumber, getEpisodeCode, type LibraryTitle} from './libraryTitle';
import type {ScheduledEpisode} from './protocol';

interface Progress {
  watchedCount: number;
  episodeCount: number;
  /** Rounded down, so that it is 100 only when every episode is watched. */
  percent: number;
}

export interface UpNext {
  card: TitleCard;
  episode: ScheduledEpisode;
  progress: Progress;
}

function hasAired({airDate}: ScheduledEpisode, today: Day): boolean {
  return airDate !== null && airDate <= today;
}

export function isEpisodeWatched(title: LibraryTitle, episode: EpisodeNumber): boolean {
  return getEpisodeCode(episode) in title.watchedEpisodes;
}

/** Returns the aired episodes of one season, or all of them when the season has no air dates. */
export function listWatchableEpisodes(season: ScheduledEpisode[], today: Day): ScheduledEpisode[] {
  const hasAirDates = season.some(episode => episode.airDate !== null);
  return hasAirDates ? season.filter(episode => hasAired(episode, today)) : season;
}

/** `episodes` must not be empty. */
export function getProgress(title: LibraryTitle, episodes: EpisodeNumber[]): Progress {
  const watchedCount = episodes.filter(episode => isEpisodeWatched(title, episode)).length;
  const percent = Math.floor((100 * watchedCount) / episodes.length);
  return {watchedCount, episodeCount: episodes.length, percent};
}

function findUpNext(title: LibraryTitle, today: Day): UpNext | undefined {
  const airedEpisodes = title.schedule.filter(
    episode => episode.season !== SPECIALS_SEASON && hasAired(episode, today),
  );
  const episode = airedEpisodes.find(candidate => !isEpisodeWatched(title, candidate));
  if (!episode) {
    return undefined;
  }
  const season = airedEpisodes.filter(candidate => candidate.season === episode.season);
  return {card: title.card, episode, progress: getProgress(title, season)};
}

function getLastActivity({trackState, watchedEpisodes}: LibraryTitle): number {
  return Math.max(trackState.stamps.following ?? 0, ...Object.values(watchedEpisodes));
}

/** Returns the first unwatched aired episode of each followed series, last watched series first. */
export function listUpNext(titles: LibraryTitle[], today: Day): UpNext[] {
  return titles
    .filter(title => title.trackState.fields.following)
    .map(title => ({title, lastActivity: getLastActivity(title)}))
    .sort((first, second) => second.lastActivity - first.lastActivity)
    .flatMap(({title}) => findUpNext(title, today) ?? []);
}

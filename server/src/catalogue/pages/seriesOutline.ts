import {type SeriesOutline, SPECIALS_SEASON} from '@foyer/core/catalogue/episodes';
import {type Day, shiftDay} from '@foyer/core/dates';
import {groupBy} from 'es-toolkit';
import type {MergedTitle} from '../merge/mergeReadings';

export function buildSeriesOutline(title: MergedTitle, utcToday: Day): SeriesOutline {
  // West of UTC, the user's day can still be the day before.
  const earliestDay = shiftDay(utcToday, -1);
  return {
    status: title.seriesStatus ?? null,
    endYear: title.endYear ?? null,
    seasons: Object.entries(groupBy(title.episodes, episode => episode.season)).map(
      ([season, episodes]) => ({
        number: Number(season),
        episodes: episodes.map(({number, score = null}) => ({number, score})),
      }),
    ),
    scheduledEpisodes: title.episodes
      .flatMap(({season, number, name = null, airDate}) =>
        season !== SPECIALS_SEASON && airDate && airDate >= earliestDay
          ? {season, number, name, airDate}
          : [],
      )
      .sort((first, second) => first.airDate.localeCompare(second.airDate)),
  };
}

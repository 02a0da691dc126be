import {SPECIALS_SEASON} from '@foyer/core/catalogue/episodes';
import {daySchema} from '@foyer/core/dates';
import {z} from 'zod';
import type {EpisodeReading} from '../../catalogue/reading';
import {allowUnknown, countSchema, indexSchema, ratingSchema, textSchema} from '../fields';

export const imagePathSchema = allowUnknown(z.string().regex(/^\w+\/\w+$/));
export const simklRatingSchema = allowUnknown(
  z.object({rating: ratingSchema, votes: allowUnknown(countSchema)}),
);

// The time carries the network's offset, so its date part is the day of the broadcast.
const airDateSchema = z
  .string()
  .transform(time => time.split('T')[0])
  .pipe(daySchema);

export const simklEpisodesSchema = z.array(
  z.object({
    type: z.string(),
    season: allowUnknown(indexSchema),
    episode: allowUnknown(countSchema),
    tvdb: allowUnknown(z.object({season: indexSchema, episode: countSchema})),
    title: allowUnknown(textSchema),
    description: allowUnknown(textSchema),
    date: allowUnknown(airDateSchema),
    runtime: allowUnknown(countSchema),
    img: imagePathSchema,
    ratings: allowUnknown(z.object({imdb: simklRatingSchema})),
  }),
);

/**
 * Anime episodes have no season: they take their TVDB numbering, else `defaultSeason`.
 * An episode that cannot be numbered is left out, since users' progress is keyed by number.
 */
export function parseSimklEpisodes(
  episodes: z.infer<typeof simklEpisodesSchema>,
  defaultSeason?: number,
): EpisodeReading[] {
  return episodes.flatMap(episode => {
    const ownSeason =
      episode.type === 'special' ? SPECIALS_SEASON : (episode.season ?? defaultSeason);
    const season = episode.tvdb?.season ?? ownSeason;
    const number = episode.tvdb?.episode ?? episode.episode;
    if (season === undefined || number === undefined) {
      return [];
    }
    return {
      season,
      number,
      name: episode.title,
      airDate: episode.date,
      runtimeMin: episode.runtime,
      score: episode.ratings?.imdb?.rating,
      plot: episode.description,
      still: episode.img ? {source: 'simklEpisode', path: episode.img} : undefined,
    };
  });
}

import type {Clock} from '@foyer/server/clock';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {createDailyCounter, type RequestHandler} from './httpServer';
import {getReleaseYear, type StandInTitle} from './titles';

export const OMDB_API_KEY = 'stand-in-omdb-key';

export function createOmdbError(message: string): object {
  return {Response: 'False', Error: message};
}

export function toOmdbTitle(title: StandInTitle, isFullPlot = false): object {
  return {
    Title: title.name,
    Year: `${getReleaseYear(title)}${title.kind === 'series' ? '–' : ''}`,
    Rated: title.ageRating,
    Released: format(parseISO(title.releaseDate), 'dd MMM yyyy'),
    Runtime: `${title.runtimeMin} min`,
    Genre: 'Adventure, Sci-Fi',
    Director: title.director.name,
    Writer: 'N/A',
    Actors: title.cast
      .slice(0, 3)
      .map(actor => actor.name)
      .join(', '),
    Plot: isFullPlot ? `${title.plot} Then much more happens.` : title.plot,
    Language: 'English',
    Country: 'USA',
    Awards: 'N/A',
    Poster: `https://m.media-amazon.com/images/M/${title.id}._V1_SX300.jpg`,
    Ratings: [
      {Source: 'Internet Movie Database', Value: '7.9/10'},
      {Source: 'Rotten Tomatoes', Value: '80%'},
    ],
    Metascore: 'N/A',
    imdbRating: '7.9',
    imdbVotes: (1000 * title.sitelinkCount + 5).toLocaleString('en-US'),
    imdbID: title.id,
    Type: title.kind,
    totalSeasons: title.episodes.at(-1)?.season.toString(),
    Response: 'True',
  };
}

function toOmdbSeason(title: StandInTitle, season: number): object {
  const episodes = title.episodes.filter(episode => episode.season === season);
  if (episodes.length === 0) {
    return createOmdbError('Series or episode not found!');
  }
  return {
    Title: title.name,
    Season: String(season),
    Episodes: episodes.map(({number, airDate}) => ({
      Title: `Episode ${number}`,
      Released: airDate,
      Episode: String(number),
      imdbRating: '8.1',
    })),
    Response: 'True',
  };
}

export function createOmdbHandler(
  clock: Clock,
  titles: Map<string, StandInTitle>,
  dailyQuota: number,
): RequestHandler {
  const exceedsQuota = createDailyCounter(clock, dailyQuota);
  return ({searchParams}) => {
    if (searchParams.get('apikey') !== OMDB_API_KEY) {
      return {status: 401, body: createOmdbError('Invalid API key!')};
    }
    if (exceedsQuota()) {
      return {
        status: 401,
        body: createOmdbError('Request limit reached!'),
        violation: 'daily quota',
      };
    }
    const title = titles.get(searchParams.get('i') ?? '');
    if (!title) {
      return {body: createOmdbError('Incorrect IMDb ID.')};
    }
    const season = searchParams.get('Season');
    return {
      body: season
        ? toOmdbSeason(title, Number(season))
        : toOmdbTitle(title, searchParams.get('plot') === 'full'),
    };
  };
}

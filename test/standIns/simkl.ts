import {shiftDay, toUtcDay} from '@foyer/core/dates';
import type {Clock} from '@foyer/server/clock';
import {createDailyCounter, type Reply, type RequestHandler} from './httpServer';
import {getNumericId, getReleaseYear, type StandInTitle} from './titles';

export const SIMKL_CLIENT_ID = 'stand-in-simkl-client';

const CALENDAR_DAYS = 33;
const CALENDAR_KINDS: Record<string, string> = {
  '/calendar/v2/movie_release.json': 'movie',
  '/calendar/v2/tv.json': 'series',
};

function toSummary(title: StandInTitle): object {
  const simklId = getNumericId(title);
  const common = {
    title: title.name,
    year: getReleaseYear(title),
    ids: {simkl: simklId, slug: 'slug', imdb: title.id},
    poster: `10/${simklId}a`,
    fanart: `10/${simklId}b`,
    runtime: title.runtimeMin,
    certification: null,
    overview: title.plot,
    genres: ['Science Fiction'],
    country: 'US',
    original_language: 'en',
    ratings: {simkl: {rating: 7.5, votes: 120}},
    trailers: [{name: null, youtube: `video${simklId}`, size: 1080, type: 'trailer'}],
  };
  return title.kind === 'movie'
    ? {...common, type: 'movie', released: title.releaseDate}
    : {
        ...common,
        type: 'show',
        first_aired: `${shiftDay(title.releaseDate, 1)}T02:00:00Z`,
        airs: {day: 'Sunday', time: '09:00 PM', timezone: 'America/New_York'},
        status: 'ended',
        network: 'HBO',
      };
}

function toEpisodes(title: StandInTitle): object[] {
  return title.episodes.map(({season, number, airDate}) => ({
    title: `Episode ${number}`,
    description: null,
    season,
    episode: number,
    type: 'episode',
    img: null,
    date: `${airDate}T21:00:00-05:00`,
    ratings: {imdb: null},
  }));
}

function toCalendar(titles: StandInTitle[], today: string): object {
  const lastDay = shiftDay(today, CALENDAR_DAYS);
  const airings = titles.flatMap(title =>
    (title.kind === 'movie' ? [title.releaseDate] : title.episodes.map(episode => episode.airDate))
      .filter(day => day >= today && day <= lastDay)
      .map(day => ({title, day, simklId: getNumericId(title)})),
  );
  return {
    calendar: airings.map(({simklId, day}) => ({simkl_id: simklId, date: `${day}T00:00:00Z`})),
    metadata: Object.fromEntries(
      airings.map(({simklId, title}) => [
        simklId,
        {title: title.name, ids: {simkl_id: simklId, imdb: title.id}},
      ]),
    ),
  };
}

function toRedirect(title: StandInTitle | undefined): Reply {
  const section = title?.kind === 'movie' ? 'movies' : 'tv';
  const location = title
    ? `https://simkl.com/${section}/${getNumericId(title)}/slug`
    : '//simkl.com';
  return {status: 301, headers: {Location: location}};
}

export function createSimklHandler(
  clock: Clock,
  titles: Map<string, StandInTitle>,
  dailyLookups: number,
): RequestHandler {
  const exceedsQuota = createDailyCounter(clock, dailyLookups);
  const refusal = {status: 412, body: {error: 'client_id_failed', code: 412}};
  return ({pathname, searchParams}) => {
    if (
      searchParams.get('client_id') !== SIMKL_CLIENT_ID ||
      !searchParams.has('app-name') ||
      !searchParams.has('app-version')
    ) {
      return refusal;
    }
    if (pathname === '/redirect') {
      return exceedsQuota()
        ? {...refusal, violation: 'daily quota'}
        : toRedirect(titles.get(searchParams.get('imdb') ?? ''));
    }
    if (/^\/calendar\/v2\/(\d{4}\/[1-9]\d?\/)?(tv|anime|movie_release)\.json$/.test(pathname)) {
      const listedTitles = [...titles.values()].filter(
        title => title.kind === CALENDAR_KINDS[pathname],
      );
      return {body: toCalendar(listedTitles, toUtcDay(clock.now()))};
    }
    if (pathname.startsWith('/discover/trending/')) {
      return {body: []};
    }
    const [, episodesSegment, simklId] =
      /^\/(?:movies|tv|anime)(\/episodes)?\/(\d+)$/.exec(pathname) ?? [];
    if (!simklId) {
      return {status: 404, body: {error: 'id_err', code: 404}, violation: 'undocumented path'};
    }
    const title = titles.get(`tt${simklId.padStart(7, '0')}`);
    if (!title) {
      return {body: []};
    }
    return {body: episodesSegment ? toEpisodes(title) : toSummary(title)};
  };
}

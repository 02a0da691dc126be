import {SPECIALS_SEASON} from '@foyer/core/catalogue/episodes';
import {shiftDay, type Day} from '@foyer/core/dates';
import type {EpisodeReading} from '@foyer/server/catalogue/reading';
import type {SampleTitle} from '../sampleTitle';
import {
  NIGHT_LINE_SEASONS,
  NIGHT_LINE_SPECIALS,
  WINTER_ASSIZE_EPISODES,
  type EpisodeRow,
} from './episodes';
import {createImageReference, createMediaFields, createReleaseFields} from './fields';

const EPISODE_INTERVAL_DAYS = 7;
const SEASON_INTERVAL_DAYS = 52 * EPISODE_INTERVAL_DAYS;

function buildSeason(
  series: SampleTitle,
  season: number,
  premiere: Day,
  rows: EpisodeRow[],
): EpisodeReading[] {
  return rows.map(([name, plot, score], index) => ({
    season,
    number: index + 1,
    name,
    plot,
    score,
    airDate: shiftDay(premiere, index * EPISODE_INTERVAL_DAYS),
    runtimeMin: series.runtimeMin,
    still: createImageReference('still', `${series.id}/${season}-${index + 1}`),
  }));
}

/** The latest season began five days before `today`, so its next episode airs in two days. */
function buildAiringSeries(today: Day): SampleTitle {
  const latestPremiere = shiftDay(today, -5);
  const premiere = shiftDay(
    latestPremiere,
    -(NIGHT_LINE_SEASONS.length - 1) * SEASON_INTERVAL_DAYS,
  );
  const series: SampleTitle = {
    name: 'Night Line Nine',
    ...createMediaFields('tt9900000004', ['primeVideo', 'hulu', 'tubi', 'appleTv']),
    ...createReleaseFields(premiere),
    seriesStatus: 'airing',
    seasonCount: NIGHT_LINE_SEASONS.length,
    runtimeMin: 47,
    ageRating: 'TV-14',
    genres: ['Mystery', 'Crime', 'Sci-Fi'],
    languages: ['English', 'French'],
    countries: ['Canada'],
    plot: 'A disgraced detective takes a job on the city’s last night tram, whose passengers are on their way to crimes that have not happened yet.',
    fullPlot:
      'Thrown off the police force, Mara Sethi signs on as a conductor on Line Nine, which leaves the depot at midnight and is not always back on the same date. With a driver who knows more than he says and a mechanic who listens to the wires, she has the length of each trip to work out which passenger is about to ruin a life. Every night she changes brings her closer to the crash that ended her career.',
    scores: {
      imdb: 8.8,
      imdbVotes: 920_000,
      rottenTomatoes: 94,
      metacritic: 85,
      simkl: 8.7,
      simklVotes: 21_300,
    },
    credits: {
      creator: ['Emeric Sowande-Roth'],
      writer: ['Emeric Sowande-Roth', 'Devika Ashgrove'],
      actor: [
        'Devika Ashgrove as Mara Sethi',
        'Tobiah Okonmere as Osei',
        'Noor Halvaren as Juno',
        'Caspian Dunmorrow as Controller Baird',
        'Odalys Fenwright as Mayor Toussaint',
        'Renzo Takamori-Vale as The Commuter',
      ],
      producer: ['Marit Vellacourt'],
      composer: ['Leopold Marrowby'],
      cinematographer: ['Zanele Brightwater'],
      editor: ['Ottilie Quillfeather'],
    },
    studios: ['Ninth Summit Films'],
    networks: ['Halcyon One'],
    awards: ['Golden Gannet for Best Series'],
    nominations: ['Golden Gannet for Best Actress'],
    awardsSummary: '1 win & 2 nominations total',
    filmingLocations: ['Toronto', 'Lisbon'],
    settings: ['Montreal'],
  };
  const regularEpisodes = NIGHT_LINE_SEASONS.flatMap((rows, index) =>
    buildSeason(series, index + 1, shiftDay(premiere, index * SEASON_INTERVAL_DAYS), rows),
  );
  const specials = buildSeason(
    series,
    SPECIALS_SEASON,
    shiftDay(premiere, 180),
    NIGHT_LINE_SPECIALS,
  );
  return {
    ...series,
    episodeCount: regularEpisodes.length,
    episodes: [...regularEpisodes, ...specials],
  };
}

function buildMiniseries(): SampleTitle {
  const premiere = '2020-01-12';
  const series: SampleTitle = {
    name: 'The Winter Assize',
    ...createMediaFields('tt9900000005', ['hboMax', 'hoopla', 'appleTv']),
    ...createReleaseFields(premiere),
    endYear: 2020,
    seasonCount: 1,
    episodeCount: WINTER_ASSIZE_EPISODES.length,
    runtimeMin: 58,
    ageRating: 'TV-PG',
    genres: ['Drama', 'History', 'Mystery'],
    languages: ['English', 'Swedish'],
    countries: ['Sweden', 'United Kingdom'],
    plot: 'In 1811, a traveling judge is snowed into a mountain village where all ninety inhabitants have confessed to the same murder.',
    scores: {
      imdb: 8.7,
      imdbVotes: 640_000,
      rottenTomatoes: 97,
      metacritic: 88,
      simkl: 8.6,
      simklVotes: 7_800,
    },
    credits: {
      creator: ['Marit Vellacourt'],
      director: ['Marit Vellacourt'],
      actor: [
        'Caspian Dunmorrow as Judge Aldane',
        'Isaura Penhallow as Brita',
        'Ansel Thornquist as Pastor Ek',
      ],
      cinematographer: ['Zanele Brightwater'],
    },
    studios: ['Tern & Tide Pictures'],
    networks: ['Halcyon One'],
    awards: ['Golden Gannet for Best Miniseries'],
    filmingLocations: ['Jämtland, Sweden'],
    settings: ['Sweden'],
  };
  return {...series, episodes: buildSeason(series, 1, premiere, WINTER_ASSIZE_EPISODES)};
}

export function buildSeries(today: Day): SampleTitle[] {
  return [buildAiringSeries(today), buildMiniseries()];
}

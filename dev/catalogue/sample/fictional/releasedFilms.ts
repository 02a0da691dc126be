import {toLocalDay, shiftDay, type Day} from '@foyer/core/dates';
import {parseISO} from 'date-fns/parseISO';
import {subYears} from 'date-fns/subYears';
import type {SampleTitle} from '../sampleTitle';
import {createMediaFields, createReleaseFields} from './fields';
import {createSaltlightFields} from './saltlight';

// A multiple of four, so that February 29 has an anniversary too.
const ANNIVERSARY_YEARS = 20;

export function buildReleasedFilms(today: Day): SampleTitle[] {
  return [
    {
      name: 'Saltlight',
      ...createMediaFields('tt9900000001', [
        'netflix',
        'hulu',
        'mubi',
        'tubi',
        'kanopy',
        'appleTv',
        'googlePlay',
      ]),
      ...createReleaseFields('2016-10-21'),
      ...createSaltlightFields(1, [
        'Ansel Thornquist as Old Maddern',
        'Junia Castellmar as Inés Calloway',
        'Renzo Takamori-Vale as The Navigator',
        'Odalys Fenwright as Harbormaster Pell',
        'Pim Larkspur as Kit',
        'Caspian Dunmorrow as Inspector Garrow',
        'Devika Ashgrove as Dr. Anand',
        'Noor Halvaren as Sunniva',
        'Marit Vellacourt as Radio Operator',
      ]),
      otherNames: ['Saltlys'],
      runtimeMin: 128,
      plot: 'A keeper’s daughter relights a condemned lighthouse for one last night, and a ship that sank sixty years ago answers the signal.',
      fullPlot:
        'Wren Maddern comes back to the island of Skerrow to move her failing father ashore before his lighthouse is shut down. On their last night she lights the old salt-burning lamp to please him, and a schooner lost with all hands sixty years earlier drops anchor in the bay. Its crew have not aged a day. As the islanders meet the husbands and brothers they mourned, Wren learns from the ship’s captain who let the light go out on the night of the wreck, and that the crew can stay only while the lamp burns. There is salt for nine nights.',
      scores: {
        imdb: 8.6,
        imdbVotes: 1_240_000,
        rottenTomatoes: 96,
        metacritic: 89,
        simkl: 8.5,
        simklVotes: 18_400,
      },
      awards: [
        'Golden Gannet for Best Film',
        'Golden Gannet for Best Director',
        'Golden Gannet for Best Cinematography',
      ],
      nominations: ['Golden Gannet for Best Actress', 'Golden Gannet for Best Score'],
      awardsSummary: '3 wins & 5 nominations total',
      filmingLocations: ['Shetland', 'Lofoten'],
      settings: ['North Sea', 'Scotland'],
    },
    {
      name: 'Saltlight: The Drowned Bell',
      ...createMediaFields('tt9900000002', ['netflix', 'kanopy', 'appleTv']),
      ...createReleaseFields('2021-11-12'),
      ...createSaltlightFields(2, [
        'Ansel Thornquist as Old Maddern',
        'Junia Castellmar as Inés Calloway',
        'Pim Larkspur as Kit',
      ]),
      runtimeMin: 136,
      plot: 'A bell tolls under the sea before every shipwreck. Wren dives to the sunken town where it hangs to ask who is ringing it.',
      fullPlot:
        'Five winters after the schooner’s return, the people of Skerrow hear a church bell beneath the waves, and each time a boat is lost. Wren borrows a brass diving suit and follows a solitary whale down to the town that the sea took in 1703. Its last inhabitant has been ringing to warn the living, and he is too tired to go on unless someone takes the rope.',
      scores: {
        imdb: 8.1,
        imdbVotes: 980_000,
        rottenTomatoes: 88,
        metacritic: 78,
        simkl: 8,
        simklVotes: 12_100,
      },
      awards: ['Golden Gannet for Best Score'],
      nominations: ['Golden Gannet for Best Film'],
      filmingLocations: ['Shetland', 'Malta'],
      settings: ['North Sea'],
    },
    {
      name: 'A Map of Dry Rivers',
      ...createMediaFields('tt9900000006', ['mubi', 'hoopla', 'amazonVideo']),
      ...createReleaseFields(toLocalDay(subYears(parseISO(today), ANNIVERSARY_YEARS))),
      runtimeMin: 104,
      ageRating: 'PG',
      genres: ['Adventure', 'Drama'],
      languages: ['French', 'Arabic'],
      countries: ['France', 'Morocco'],
      plot: 'A surveyor who is going blind crosses the Sahara with a salt caravan to finish charting rivers that dried up five thousand years ago.',
      scores: {
        imdb: 8.2,
        imdbVotes: 41_000,
        rottenTomatoes: 98,
        metacritic: 91,
        simkl: 8.1,
        simklVotes: 940,
      },
      credits: {
        director: ['Marit Vellacourt'],
        writer: ['Marit Vellacourt', 'Emeric Sowande-Roth'],
        actor: [
          'Ansel Thornquist as Aurel Lindqvist',
          'Tobiah Okonmere as Idris',
          'Odalys Fenwright as Madame Sabine',
        ],
        composer: ['Leopold Marrowby'],
        cinematographer: ['Zanele Brightwater'],
      },
      studios: ['Tern & Tide Pictures'],
      awards: ['Golden Gannet for Best Actor'],
      filmingLocations: ['Merzouga, Morocco'],
      settings: ['Sahara'],
    },
    {
      name: 'The Slowest Orbit',
      ...createMediaFields('tt9900000007', ['primeVideo', 'appleTv']),
      ...createReleaseFields(shiftDay(today, -6)),
      runtimeMin: 141,
      ageRating: 'PG-13',
      genres: ['Sci-Fi', 'Drama'],
      languages: ['English'],
      countries: ['United States'],
      plot: 'Marooned on a moon of Saturn, an engineer can speak to her orbiting ship for four minutes a day, and each day a different voice answers.',
      scores: {
        imdb: 8.4,
        imdbVotes: 310_000,
        rottenTomatoes: 93,
        metacritic: 84,
        simkl: 8.3,
        simklVotes: 6_200,
      },
      credits: {
        director: ['Emeric Sowande-Roth'],
        writer: ['Devika Ashgrove'],
        actor: [
          'Junia Castellmar as Paz Arriaga',
          'Renzo Takamori-Vale as Commander Ito',
          'Isaura Penhallow as The Ship (voice)',
        ],
        composer: ['Leopold Marrowby'],
        cinematographer: ['Zanele Brightwater'],
      },
      studios: ['Ninth Summit Films'],
      filmingLocations: ['Atacama Desert, Chile'],
      settings: ['Saturn'],
    },
    {id: 'tt9900000013', name: 'Unlabeled Reel', year: 1994},
    {
      id: 'tt9900000014',
      name: 'The Remarkably Long Afternoon on Which Mrs. Pemberley-Oakes Finally Returned All Her Books',
      ...createReleaseFields('2019-04-05'),
      runtimeMin: 24,
      ageRating: 'G',
      genres: ['Comedy', 'Short'],
      languages: ['English'],
      plot: 'A widow wheels forty years of overdue library books across town, stopping to reread the good parts.',
      scores: {imdb: 6.8, imdbVotes: 1_300},
      credits: {
        director: ['Ansel Thornquist'],
        actor: ['Odalys Fenwright as Mrs. Pemberley-Oakes', 'Pim Larkspur as Paperboy'],
      },
      studios: ['Tern & Tide Pictures'],
    },
    {
      id: 'tt9900000015',
      name: 'The Ferryman’s Day Off',
      year: 1974,
      credits: {actor: ['Ansel Thornquist as The Ferryman']},
    },
  ];
}

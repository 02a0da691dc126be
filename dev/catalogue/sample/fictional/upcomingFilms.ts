import {shiftDay, type Day} from '@foyer/core/dates';
import type {SampleTitle} from '../sampleTitle';
import {createMediaFields, createReleaseFields} from './fields';
import {createSaltlightFields} from './saltlight';

export function buildUpcomingFilms(today: Day): SampleTitle[] {
  return [
    {
      name: 'Saltlight: True North',
      ...createMediaFields('tt9900000003'),
      ...createReleaseFields(shiftDay(today, 1)),
      ...createSaltlightFields(3, [
        'Renzo Takamori-Vale as The Navigator',
        'Noor Halvaren as Sunniva',
        'Pim Larkspur as Kit',
      ]),
      runtimeMin: 149,
      plot: 'Wren carries the last flame of Skerrow into the Arctic ice, leading every lost ship toward a harbor that appears on no chart.',
    },
    {
      name: 'The Fox Who Kept the Moon',
      ...createMediaFields('tt9900000008'),
      ...createReleaseFields(shiftDay(today, 12)),
      runtimeMin: 88,
      ageRating: 'G',
      genres: ['Animation', 'Family', 'Fantasy'],
      languages: ['English'],
      countries: ['Japan', 'Ireland'],
      plot: 'A fox cub who is afraid of the dark talks the moon into staying, and then has to explain to the forest why morning never comes.',
      credits: {
        director: ['Suzume Harrowgate'],
        actor: ['Pim Larkspur as Ember (voice)', 'Odalys Fenwright as The Moon (voice)'],
        composer: ['Leopold Marrowby'],
      },
      studios: ['Studio Moonfox'],
    },
    {
      name: 'Nine Hundred Lanterns',
      ...createMediaFields('tt9900000009'),
      ...createReleaseFields(shiftDay(today, 26)),
      runtimeMin: 107,
      ageRating: 'PG',
      genres: ['Animation', 'Romance', 'Drama'],
      languages: ['Japanese'],
      countries: ['Japan'],
      plot: 'Every summer a lantern maker finds the same unsigned wish washed up on her side of the lake. This year she rows across.',
      credits: {
        director: ['Suzume Harrowgate'],
        writer: ['Suzume Harrowgate'],
        actor: ['Noor Halvaren as Akari (voice)', 'Renzo Takamori-Vale as Sōta (voice)'],
      },
      studios: ['Studio Moonfox'],
      settings: ['Japan'],
    },
    {
      name: 'Harrow Acre',
      ...createMediaFields('tt9900000010'),
      ...createReleaseFields(shiftDay(today, 75)),
      runtimeMin: 98,
      ageRating: 'R',
      genres: ['Horror', 'Mystery'],
      languages: ['English'],
      countries: ['United States'],
      plot: 'An appraiser sent to value an empty farmhouse counts one more window from the outside than she can find from within.',
      credits: {
        director: ['Emeric Sowande-Roth'],
        actor: ['Devika Ashgrove as Mina Rao', 'Caspian Dunmorrow as Mr. Harrow'],
        editor: ['Ottilie Quillfeather'],
      },
      studios: ['Ninth Summit Films'],
    },
    {
      name: 'Eleven Miles to Mercy',
      ...createMediaFields('tt9900000011'),
      ...createReleaseFields(shiftDay(today, 200).slice(0, 'YYYY-MM'.length)),
      genres: ['Western', 'Thriller'],
      languages: ['English', 'Spanish'],
      countries: ['United States'],
      plot: 'A mail rider has until sundown to deliver a pardon for the man who burned her ranch.',
      credits: {
        director: ['Emeric Sowande-Roth'],
        actor: ['Junia Castellmar as Luz Ortega', 'Tobiah Okonmere as Marshal Boone'],
        producer: ['Marit Vellacourt'],
      },
      studios: ['Ninth Summit Films'],
      settings: ['Arizona, USA'],
    },
    {
      name: 'The Cloud Regatta',
      ...createMediaFields('tt9900000012'),
      trailers: [],
      genres: ['Adventure', 'Comedy'],
      languages: ['English'],
      plot: 'Two estranged sisters inherit one balloon and their late mother’s entry in a race around the world.',
      credits: {director: ['Marit Vellacourt'], actor: ['Isaura Penhallow', 'Noor Halvaren']},
      studios: ['Tern & Tide Pictures'],
    },
  ];
}

import type {SampleTitle} from '../sampleTitle';

/** Returns the fields that the three parts of the Saltlight franchise share. */
export function createSaltlightFields(
  order: number,
  supportingCast: string[],
): Omit<SampleTitle, 'id' | 'name'> {
  return {
    franchise: {name: 'Saltlight', order},
    ageRating: 'PG-13',
    genres: ['Adventure', 'Fantasy', 'Mystery'],
    languages: ['English', 'Norwegian'],
    countries: ['United Kingdom', 'Norway'],
    studios: ['Tern & Tide Pictures', 'Ninth Summit Films'],
    basedOnNovel: true,
    sourceWorks: ['The Keeper of Skerrow Light'],
    credits: {
      director: ['Marit Vellacourt'],
      writer: ['Marit Vellacourt', 'Devika Ashgrove'],
      actor: [
        'Isaura Penhallow as Wren Maddern',
        'Tobiah Okonmere as Captain Elias Roake',
        ...supportingCast,
      ],
      producer: ['Marit Vellacourt', 'Ottilie Quillfeather'],
      composer: ['Leopold Marrowby'],
      cinematographer: ['Zanele Brightwater'],
      editor: ['Ottilie Quillfeather'],
    },
  };
}

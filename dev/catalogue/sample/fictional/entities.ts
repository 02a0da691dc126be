import type {EntityReading} from '@foyer/server/catalogue/reading';
import {createSampleId} from '../sampleTitle';
import {createImageReference} from './fields';

type EntityFacts = Omit<EntityReading, 'id' | 'kind' | 'image'>;

const PEOPLE: EntityFacts[] = [
  {
    name: 'Marit Vellacourt',
    description: 'Fictional Norwegian director, screenwriter, producer and actor',
    birthDate: '1971-03-14',
    birthPlace: 'Bergen',
  },
  {
    name: 'Isaura Penhallow',
    description: 'Fictional British actor',
    birthDate: '1991-09-02',
    birthPlace: 'Falmouth',
  },
  {
    name: 'Tobiah Okonmere',
    description: 'Fictional British-Nigerian actor',
    birthDate: '1980-01-27',
    birthPlace: 'Lagos',
  },
  {
    name: 'Ansel Thornquist',
    description: 'Fictional Swedish actor and director',
    birthDate: '1941-11-05',
    birthPlace: 'Visby',
    deathDate: '2022-02-18',
  },
  {
    name: 'Junia Castellmar',
    description: 'Fictional Chilean actor',
    birthDate: '1987-06-21',
    birthPlace: 'Valparaíso',
  },
  {
    name: 'Renzo Takamori-Vale',
    description: 'Fictional Japanese-Canadian actor',
    birthDate: '1984-12-09',
    birthPlace: 'Vancouver',
  },
  {
    name: 'Odalys Fenwright',
    description: 'Fictional American actor',
    birthDate: '1962-04-30',
    birthPlace: 'New Orleans',
  },
  {
    name: 'Pim Larkspur',
    description: 'Fictional Irish actor',
    birthDate: '2005-07-16',
    birthPlace: 'Galway',
  },
  {
    name: 'Devika Ashgrove',
    description: 'Fictional Indian actor and screenwriter',
    birthDate: '1989-02-11',
    birthPlace: 'Pune',
  },
  {
    name: 'Caspian Dunmorrow',
    description: 'Fictional Scottish actor',
    birthDate: '1968-10-23',
    birthPlace: 'Oban',
  },
  {
    name: 'Noor Halvaren',
    description: 'Fictional Dutch actor',
    birthDate: '1996-05-08',
    birthPlace: 'Rotterdam',
  },
  {
    name: 'Emeric Sowande-Roth',
    description: 'Fictional French director and television writer',
    birthDate: '1976-08-19',
    birthPlace: 'Marseille',
  },
  {
    name: 'Suzume Harrowgate',
    description: 'Fictional Japanese director and animator',
    birthDate: '1982-03-03',
    birthPlace: 'Kanazawa',
  },
  {
    name: 'Leopold Marrowby',
    description: 'Fictional Australian composer',
    birthDate: '1957-12-01',
    birthPlace: 'Hobart',
  },
  {
    name: 'Zanele Brightwater',
    description: 'Fictional South African cinematographer',
    birthDate: '1979-09-28',
    birthPlace: 'Durban',
  },
  {
    name: 'Ottilie Quillfeather',
    description: 'Fictional Austrian film editor and producer',
    birthDate: '1954-06-06',
    birthPlace: 'Graz',
  },
];

const STUDIOS: EntityFacts[] = [
  {
    name: 'Tern & Tide Pictures',
    description: 'Fictional film studio',
    country: 'United Kingdom',
    foundedYear: 1968,
  },
  {
    name: 'Ninth Summit Films',
    description: 'Fictional production company',
    country: 'United States',
    foundedYear: 1994,
  },
  {
    name: 'Studio Moonfox',
    description: 'Fictional animation studio',
    country: 'Japan',
    foundedYear: 2009,
  },
  {
    name: 'Halcyon One',
    description: 'Fictional television network',
    country: 'Canada',
    foundedYear: 1987,
  },
];

function createEntity(facts: EntityFacts, kind: EntityReading['kind']): EntityReading {
  const id = createSampleId(facts.name);
  const image = createImageReference(kind === 'person' ? 'portrait' : 'logo', id);
  return {...facts, id, kind, image};
}

export const FICTIONAL_ENTITIES = [
  ...PEOPLE.map(person => createEntity(person, 'person')),
  ...STUDIOS.map(studio => createEntity(studio, 'studio')),
];

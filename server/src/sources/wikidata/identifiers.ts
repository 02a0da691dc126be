import type {ExternalSource} from '@foyer/core/catalogue/ids';
import type {TitleKind} from '@foyer/core/catalogue/titleCard';
import type {CreditRole, StudioRole} from '@foyer/core/catalogue/titlePage';

export const PROPERTIES = {
  instanceOf: 'P31',
  imdbId: 'P345',
  deprecationReason: 'P2241',
  title: 'P1476',
  publicationDate: 'P577',
  publicationPlace: 'P291',
  startTime: 'P580',
  endTime: 'P582',
  pointInTime: 'P585',
  duration: 'P2047',
  genre: 'P136',
  language: 'P364',
  countryOfOrigin: 'P495',
  mpaRating: 'P1657',
  reviewScore: 'P444',
  reviewer: 'P447',
  youtubeId: 'P1651',
  objectRole: 'P3831',
  character: 'P453',
  characterName: 'P4633',
  award: 'P166',
  nomination: 'P1411',
  filmingLocation: 'P915',
  setting: 'P840',
  basedOn: 'P144',
  formOfWork: 'P7937',
  partOfSeries: 'P179',
  ordinal: 'P1545',
  franchise: 'P8345',
  seasonCount: 'P2437',
  episodeCount: 'P1113',
  image: 'P18',
  logo: 'P154',
  birthDate: 'P569',
  birthPlace: 'P19',
  deathDate: 'P570',
  country: 'P17',
  inception: 'P571',
} as const;

export const ITEMS = {
  human: 'Q5',
  novel: 'Q8261',
  trailer: 'Q622550',
  episode: 'Q21191270',
  redirect: 'Q45403344',
  pornographicFilm: 'Q185529',
  rottenTomatoes: 'Q105584',
  metacritic: 'Q150248',
} as const;

/** Series classes come first: an item that is both a miniseries and a film is a series. */
export const TITLE_CLASSES: Record<string, TitleKind> = {
  Q5398426: 'series', // television series
  Q1259759: 'series', // miniseries
  Q117467246: 'series', // animated television series
  Q581714: 'series', // animated series
  Q63952888: 'series', // anime television series
  Q526877: 'series', // web series
  Q11424: 'movie', // film
  Q24869: 'movie', // feature film
  Q202866: 'movie', // animated film
  Q29168811: 'movie', // animated feature film
  Q20650540: 'movie', // anime film
  Q93204: 'movie', // documentary film
  Q506240: 'movie', // television film
  Q24862: 'movie', // short film
  Q17517379: 'movie', // animated short film
  Q18011172: 'movie', // film project
};

export const CREDIT_PROPERTIES: Record<string, CreditRole> = {
  P57: 'director',
  P170: 'creator',
  P58: 'writer',
  P161: 'actor',
  P725: 'actor', // voice actor
  P162: 'producer',
  P86: 'composer',
  P344: 'cinematographer',
  P1040: 'editor',
};

export const STUDIO_PROPERTIES: Record<string, StudioRole> = {P272: 'studio', P449: 'network'};

export const EXTERNAL_ID_PROPERTIES: Partial<Record<ExternalSource, string>> = {
  imdb: PROPERTIES.imdbId,
  letterboxd: 'P6127',
  trakt: 'P8013',
  tmdbMovie: 'P4947',
  tmdbSeries: 'P4983',
  rottenTomatoes: 'P1258',
  metacritic: 'P1712',
  netflix: 'P1874',
};

export const MPA_RATINGS: Record<string, string> = {
  Q18665330: 'G',
  Q18665334: 'PG',
  Q18665339: 'PG-13',
  Q18665344: 'R',
  Q18665349: 'NC-17',
};

export const MINUTES_PER_UNIT: Record<string, number> = {Q11574: 1 / 60, Q7727: 1, Q25235: 60};

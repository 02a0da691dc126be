export const SERVICE_KINDS = ['subscription', 'free', 'rentOrBuy'] as const;
export type ServiceKind = (typeof SERVICE_KINDS)[number];

export interface WatchService {
  id: string;
  name: string;
  /** The background of the service's monogram. */
  color: string;
  kind: ServiceKind;
  /** ISO 3166 codes: the only countries served, or the countries a worldwide service omits. */
  countries: {only: string[]} | {except: string[]};
  /** By Wikidata property, the URL of a title's page. `$1` is the property's value. */
  titleUrls: Record<string, string>;
  /** The key in Simkl's `ids` object, and the URL for its value. */
  simkl?: {idKey: string; titleUrl: string};
  /** `$1` is the URL-encoded query. */
  searchUrl: string;
  /** The names under which the service appears as a series' original network. */
  networkNames?: string[];
}

const parseCodes = (codes: string): string[] => codes.split(' ');

const LATIN_AMERICA = 'AR BO BR CL CO CR DO EC GT HN MX NI PA PE PY SV UY';
const NORDICS = 'DK FI IS NO SE';
const WESTERN_EUROPE = 'AT BE CH DE ES FR GB IE IT LU MT NL PT';
const EASTERN_EUROPE = 'BG CZ EE GR HR HU LT LV PL RO RS SI SK TR';
const EUROPE = `${NORDICS} ${WESTERN_EUROPE} ${EASTERN_EUROPE}`;
const WORLDWIDE = {except: parseCodes('CN KP RU SY')};

/** Within each kind, the largest services come first. */
export const WATCH_SERVICES: readonly WatchService[] = [
  {
    id: 'netflix',
    name: 'Netflix',
    color: '#C40812',
    kind: 'subscription',
    countries: WORLDWIDE,
    titleUrls: {P1874: 'https://www.netflix.com/title/$1'},
    simkl: {idKey: 'netflix', titleUrl: 'https://www.netflix.com/title/$1'},
    searchUrl: 'https://www.netflix.com/search?q=$1',
    networkNames: ['Netflix'],
  },
  {
    id: 'primeVideo',
    name: 'Prime Video',
    color: '#0563C7',
    kind: 'subscription',
    countries: WORLDWIDE,
    titleUrls: {P14440: 'https://www.primevideo.com/detail/$1'},
    searchUrl: 'https://www.primevideo.com/search?phrase=$1',
    networkNames: ['Prime Video', 'Amazon Prime Video', 'Amazon'],
  },
  {
    id: 'disneyPlus',
    name: 'Disney+',
    color: '#0A5468',
    kind: 'subscription',
    countries: {
      only: parseCodes(
        `US CA AU NZ JP KR SG HK TW ID MY PH TH ZA IL AE SA EG MA ${EUROPE} ${LATIN_AMERICA}`,
      ),
    },
    titleUrls: {
      P13902: 'https://www.disneyplus.com/browse/$1',
      P7595: 'https://www.disneyplus.com/movies/wd/$1',
      P7596: 'https://www.disneyplus.com/series/wp/$1',
    },
    searchUrl: 'https://www.disneyplus.com/search?q=$1',
    networkNames: ['Disney+'],
  },
  {
    id: 'hboMax',
    name: 'HBO Max',
    color: '#2B2FC9',
    kind: 'subscription',
    countries: {only: parseCodes(`US AU SG HK TW ID MY PH TH IL UA ${EUROPE} ${LATIN_AMERICA}`)},
    titleUrls: {P8298: 'https://play.hbomax.com/$1'},
    searchUrl: 'https://play.hbomax.com/search/result?q=$1',
    networkNames: ['HBO', 'HBO Max', 'Max'],
  },
  {
    id: 'hulu',
    name: 'Hulu',
    color: '#0B7A47',
    kind: 'subscription',
    countries: {only: ['US']},
    titleUrls: {P6466: 'https://www.hulu.com/movie/$1', P6467: 'https://www.hulu.com/series/$1'},
    simkl: {idKey: 'hulu', titleUrl: 'https://www.hulu.com/watch/$1'},
    searchUrl: 'https://www.hulu.com/search?q=$1',
    networkNames: ['Hulu'],
  },
  {
    id: 'paramountPlus',
    name: 'Paramount+',
    color: '#0054D6',
    kind: 'subscription',
    countries: {only: parseCodes(`US CA AU JP GB IE AT CH DE FR IT ${LATIN_AMERICA}`)},
    titleUrls: {P13147: 'https://www.paramountplus.com/shows/video/$1/'},
    searchUrl: 'https://www.paramountplus.com/search/?q=$1',
    networkNames: ['Paramount+', 'CBS All Access'],
  },
  {
    id: 'peacock',
    name: 'Peacock',
    color: '#3A3A44',
    kind: 'subscription',
    countries: {only: ['US']},
    titleUrls: {P11815: 'https://www.peacocktv.com/stream-$1'},
    searchUrl: 'https://www.peacocktv.com/watch/search?q=$1',
    networkNames: ['Peacock'],
  },
  {
    id: 'mubi',
    name: 'MUBI',
    color: '#14209E',
    kind: 'subscription',
    countries: WORLDWIDE,
    titleUrls: {P7299: 'https://mubi.com/films/$1'},
    searchUrl: 'https://mubi.com/search/films?query=$1',
  },
  {
    id: 'crunchyroll',
    name: 'Crunchyroll',
    color: '#B8480A',
    kind: 'subscription',
    countries: {except: [...WORLDWIDE.except, 'JP']},
    titleUrls: {P11330: 'https://www.crunchyroll.com/series/$1'},
    simkl: {idKey: 'crunchyroll', titleUrl: 'https://www.crunchyroll.com/$1'},
    searchUrl: 'https://www.crunchyroll.com/search?q=$1',
    networkNames: ['Crunchyroll'],
  },
  {
    id: 'tubi',
    name: 'Tubi',
    color: '#5A12C4',
    kind: 'free',
    countries: {only: parseCodes('US CA AU NZ GB MX CR EC GT PA SV')},
    titleUrls: {P7760: 'https://tubitv.com/movies/$1', P7761: 'https://tubitv.com/series/$1'},
    searchUrl: 'https://tubitv.com/search/$1',
    networkNames: ['Tubi'],
  },
  {
    id: 'kanopy',
    name: 'Kanopy',
    color: '#B5401A',
    kind: 'free',
    countries: {only: parseCodes('US CA AU NZ GB')},
    titleUrls: {P7985: 'https://www.kanopy.com/product/$1'},
    searchUrl: 'https://www.kanopy.com/search?query=$1',
  },
  {
    id: 'hoopla',
    name: 'Hoopla',
    color: '#14669E',
    kind: 'free',
    countries: {only: parseCodes('US CA AU NZ')},
    titleUrls: {P5680: 'https://www.hoopladigital.com/title/$1'},
    searchUrl: 'https://www.hoopladigital.com/search?q=$1',
  },
  {
    id: 'appleTv',
    name: 'Apple TV',
    color: '#3A3A44',
    kind: 'rentOrBuy',
    countries: WORLDWIDE,
    titleUrls: {P9586: 'https://tv.apple.com/movie/$1', P9751: 'https://tv.apple.com/show/$1'},
    searchUrl: 'https://tv.apple.com/search?term=$1',
    networkNames: ['Apple TV+', 'Apple TV'],
  },
  {
    id: 'amazonVideo',
    name: 'Amazon Video',
    color: '#2A3A4E',
    kind: 'rentOrBuy',
    countries: {only: ['US']},
    titleUrls: {P8055: 'https://www.amazon.com/gp/video/detail/$1'},
    searchUrl: 'https://www.amazon.com/s?i=instant-video&k=$1',
  },
  {
    id: 'googlePlay',
    name: 'Google Play',
    color: '#0A7351',
    kind: 'rentOrBuy',
    countries: WORLDWIDE,
    titleUrls: {P6562: 'https://play.google.com/store/movies/details?id=$1'},
    searchUrl: 'https://play.google.com/store/search?c=movies&q=$1',
  },
];

/** Substitutes `value` for `$1` in `template`. The caller encodes `value`. */
export function fillUrlTemplate(template: string, value: string): string {
  return template.replace('$1', () => value);
}

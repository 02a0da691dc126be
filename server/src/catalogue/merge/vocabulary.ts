import {AGE_RATINGS, type AgeRating, type Genre, GENRES} from '@foyer/core/catalogue/vocabulary';
import {foldText} from '@foyer/core/text';

const GENRE_PATTERNS: Record<Genre, RegExp> = {
  Action: /(?<!live.)\baction|martial arts|superhero|kung fu|wuxia/i,
  Adventure: /adventure|swashbuckler/i,
  Animation: /animat|anime|cartoon|stop.motion/i,
  Biography: /biograph|biopic/i,
  Comedy: /comed|sitcom|parody|satir|slapstick|mockumentary|dramedy/i,
  Crime: /crime|gangster|heist|police|(?<!tech.)\bnoir|mafia|yakuza/i,
  Documentary: /(?<!pseudo.)documentar|docuseries/i,
  Drama: /drama|dramedy|\bsoap|telenovela|tragicomedy/i,
  Family: /^family(?! (drama|saga))|children|\bkids/i,
  Fantasy: /fantasy|fairy tale|sword and sorcery|isekai/i,
  'Game Show': /(game|quiz).show/i,
  History: /(?<!alternate )histor|(period|costume) (drama|film|piece)/i,
  Horror: /horror|slasher|splatter|zombie/i,
  Music: /\bmusic\b|concert/i,
  Musical: /musical/i,
  Mystery: /myster|detective|whodunit/i,
  News: /\bnews\b/i,
  Reality: /^reality|reality (tv|television|show)/i,
  Romance: /romance|romantic/i,
  'Sci-Fi': /sci.fi|science.(fiction|fantasy)|cyberpunk|space opera|dystopi|\bmecha\b|tech noir/i,
  Short: /^short\b|short film/i,
  Sport: /\bsports?\b|boxing|football|baseball|basketball/i,
  'Talk Show': /\btalk\b/i,
  Thriller: /thriller|suspense/i,
  War: /\bwar\b/i,
  Western: /western(?! animation)/i,
};

const ADULT_GENRE_PATTERN = /^adult( film)?$|pornograph|hentai/i;
const UNKNOWN_VALUE_PATTERN = /^(n\/a|none|unknown|no language|xx|zz|und|zxx|mul|)$/i;

const LANGUAGE_ALIASES: Record<string, string[]> = {
  Arabic: ['Egyptian Arabic', 'Modern Standard Arabic', 'Levantine Arabic', 'Moroccan Arabic'],
  Bengali: ['Bangla'],
  Cantonese: ['cn', 'Yue Chinese', 'Hong Kong Cantonese'],
  Dutch: ['Flemish'],
  English: ['American English', 'British English', 'Australian English', 'Canadian English'],
  French: ['Quebec French', 'Canadian French'],
  Galician: ['Gallegan'],
  German: ['Austrian German', 'Standard German'],
  Greek: ['Modern Greek'],
  Greenlandic: ['Kalaallisut'],
  'Haitian Creole': ['Haitian', 'Haitian; Haitian Creole'],
  Hokkien: ['Min Nan', 'Taiwanese Hokkien', 'Southern Min'],
  Igbo: ['Ibo'],
  Irish: ['Irish Gaelic'],
  Khmer: ['Central Khmer'],
  Kyrgyz: ['Kirghiz'],
  Mandarin: ['Chinese', 'Mandarin Chinese', 'Standard Chinese', 'Putonghua', 'Taiwanese Mandarin'],
  Norwegian: ['Norwegian Bokmål', 'Norwegian Nynorsk', 'Bokmål'],
  Pashto: ['Pashtu', 'Pushto'],
  Persian: ['Farsi'],
  Portuguese: ['Brazilian Portuguese', 'European Portuguese'],
  Punjabi: ['Panjabi'],
  'Serbo-Croatian': ['sh'],
  Sinhala: ['Sinhalese'],
  Slovenian: ['Slovene'],
  Spanish: ['Castilian', 'Mexican Spanish', 'European Spanish', 'Latin American Spanish'],
  Tagalog: ['Filipino'],
};

const COUNTRY_ALIASES: Record<string, string[]> = {
  China: ["People's Republic of China"],
  "Côte d'Ivoire": ['Ivory Coast'],
  'Czech Republic': ['Czechia'],
  Czechoslovakia: ['xc'],
  'Democratic Republic of the Congo': ['Congo - Kinshasa', 'Zaire'],
  Denmark: ['Kingdom of Denmark'],
  'East Germany': ['dd', 'xg', 'German Democratic Republic'],
  Eswatini: ['Swaziland'],
  'Hong Kong': ['Hong Kong SAR China', 'British Hong Kong'],
  Ireland: ['Republic of Ireland'],
  Macao: ['Macao SAR China', 'Macau'],
  Myanmar: ['Myanmar (Burma)', 'Burma'],
  Netherlands: ['Kingdom of the Netherlands'],
  'North Macedonia': ['Republic of Macedonia', 'Republic of North Macedonia'],
  Palestine: ['Palestinian Territories', 'Occupied Palestinian Territory', 'State of Palestine'],
  'Republic of the Congo': ['Congo - Brazzaville', 'Congo'],
  Russia: ['Russian Federation'],
  'South Korea': ['Republic of Korea'],
  'Soviet Union': ['su', 'USSR'],
  Taiwan: ['Republic of China'],
  Turkey: ['Türkiye'],
  'United Kingdom': ['UK', 'Great Britain', 'England', 'Scotland', 'Wales'],
  'United States': ['USA', 'United States of America'],
  'Vatican City': ['Vatican'],
  Yugoslavia: ['yu', 'Federal Republic of Yugoslavia', 'Socialist Federal Republic of Yugoslavia'],
};

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const TWO_LETTER_CODES = LETTERS.flatMap(first => LETTERS.map(second => first + second));

function toLookupKey(term: string): string {
  return foldText(term)
    .replace(/\bsaint\b/g, 'st')
    .replace(/\b(the|and)\b| language$|[^\p{L}\p{N}]/gu, '');
}

/** Creates a function that maps an ISO code, English name or alias to one name. */
function createNormalizer(
  type: 'language' | 'region',
  aliasesByName: Record<string, string[]>,
): (term: string) => string | undefined {
  const namesByKey = new Map(
    Object.entries(aliasesByName).flatMap(([name, aliases]) =>
      [name, ...aliases].map(alias => [toLookupKey(alias), name]),
    ),
  );
  const displayNames = new Intl.DisplayNames('en', {type, fallback: 'none'});
  for (const code of TWO_LETTER_CODES) {
    const isoName = displayNames.of(code);
    if (isoName && !namesByKey.has(toLookupKey(code))) {
      const name = namesByKey.get(toLookupKey(isoName)) ?? isoName.replace(' & ', ' and ');
      namesByKey.set(toLookupKey(code), name).set(toLookupKey(isoName), name);
    }
  }
  return untrimmedTerm => {
    const term = untrimmedTerm.trim();
    return UNKNOWN_VALUE_PATTERN.test(term)
      ? undefined
      : (namesByKey.get(toLookupKey(term)) ?? term);
  };
}

export const normalizeLanguage = createNormalizer('language', LANGUAGE_ALIASES);
export const normalizeCountry = createNormalizer('region', COUNTRY_ALIASES);

/** One term can name several genres ("romantic comedy") or none ("independent film"). */
export function normalizeGenres(terms: readonly string[]): Genre[] {
  const genres = terms.flatMap(term => GENRES.filter(genre => GENRE_PATTERNS[genre].test(term)));
  return [...new Set(genres)];
}

export function isAdultGenre(term: string): boolean {
  return ADULT_GENRE_PATTERN.test(term);
}

/** Reads forms such as "pg13", "Rated R", "TV-Y7-FV" and "R - 17+ (violence)". */
export function normalizeAgeRating(term: string): AgeRating | undefined {
  const key = term.toUpperCase().replace(/^RATED | - .*|\(.*|FV$|[\s+_-]/g, '');
  return AGE_RATINGS.find(rating => rating.replace('-', '') === key);
}

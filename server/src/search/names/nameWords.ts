import {splitWords} from '../words';

const MAX_QUERY_WORDS = 20;

/** Words that people leave out of a name, or add to it. */
const OPTIONAL_WORDS = new Set(splitWords('the a an and of part chapter vol volume episode'));

const CARDINALS = `one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`;
const TENS = 'ten twenty thirty forty fifty sixty seventy eighty ninety hundred';
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth`;
const ORDINAL_SUFFIXES = ['st', 'nd', 'rd'];
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv';

const DIGITS_BY_NUMERAL = new Map([
  ...splitWords(CARDINALS).map((word, index) => [word, `${index + 1}`] as const),
  ...splitWords(ROMAN_NUMERALS).map((word, index) => [word, `${index + 1}`] as const),
  ...splitWords(TENS).map((word, index) => [word, `${index + 1}0`] as const),
  ...splitWords(ORDINALS).map(
    (word, index) => [word, `${index + 1}${ORDINAL_SUFFIXES[index] ?? 'th'}`] as const,
  ),
]);

/** Splits a name into words. A run of single letters, as in E.T. or V/H/S, is one word. */
export function splitName(name: string): string[] {
  const text = splitWords(name)
    .join(' ')
    .replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, '');
  return text ? text.split(' ') : [];
}

export function splitNameQuery(query: string): string[] {
  return splitName(query).slice(0, MAX_QUERY_WORDS);
}

export function isOptionalWord(word: string): boolean {
  return OPTIONAL_WORDS.has(word);
}

/** Converts a numeral to digits. A leading I, V or X is a letter, as in X-Men. */
export function normalizeNumeral(word: string, wordIndex: number): string {
  return wordIndex === 0 && word.length === 1 ? word : (DIGITS_BY_NUMERAL.get(word) ?? word);
}

/** Joins `words` without the optional ones and with numerals as digits. */
export function createNormalizedKey(words: string[]): string {
  return words
    .filter(word => !isOptionalWord(word))
    .map(normalizeNumeral)
    .join(' ')
    .replace(/\b([2-9])0 ([1-9](st|nd|rd|th)?)\b/g, '$1$2')
    .replace(/\b([1-9]) 1(00)\b/g, '$1$2')
    .replaceAll(' ', '');
}

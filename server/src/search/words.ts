import {foldText} from '@foyer/core/text';

/** Letters that Unicode does not decompose, as they are typed on an English keyboard. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '&': ' and ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Splits `text` into lowercase words without accents, apostrophes or punctuation. */
export function splitWords(text: string): string[] {
  const foldedText = foldText(text.replace(/['’‘`´ʼ]/g, '')).replace(
    REPLACED_LETTERS,
    letter => LETTER_REPLACEMENTS[letter]!,
  );
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

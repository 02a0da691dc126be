import {unescapeFormula} from '@foyer/core/csv';
import type {EpisodeNumber, ImportRow, RatingScale} from '@foyer/core/imports/report';
import {MAX_NOTE_LENGTH, MAX_RATING, RATING_STEP} from '@foyer/core/library/records';
import {CellError} from './errors';
import {normalizeHeader} from './formats';

/** The decoder substitutes this character for bytes that are not valid UTF-8. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

const MAX_QUOTED_LENGTH = 40;
const TRUE_VALUE = /^(true|yes|y|1|x|✓|✔)$/i;
const FALSE_VALUE = /^(false|no|n|0)$/i;
const NUMERIC_RATING = /^([\d.,]+(?:e[+-]\d+)?)(?: ?\/ ?(5|10))?$/i;
const STAR_RATING = /^(★*)(½?)☆*$/;

const KINDS_BY_TYPE = new Map<string, ImportRow['kind']>([
  ['movie', 'movie'],
  ['film', 'movie'],
  ['series', 'series'],
  ['show', 'series'],
  ['tv', 'series'],
  ['tvshow', 'series'],
  ['tvseries', 'series'],
  ['tvminiseries', 'series'],
  ['episode', 'episode'],
  ['tvepisode', 'episode'],
  ['season', 'episode'],
]);

export function createCellError(label: string, cell: string, problem: string): CellError {
  return new CellError(`The ${label} “${cell.slice(0, MAX_QUOTED_LENGTH)}” ${problem}.`);
}

export function parseImdbId(cell: string): string {
  const id = /\btt\d{7,10}\b/.exec(cell.toLowerCase())?.[0];
  if (!id) {
    throw createCellError('IMDb ID', cell, 'should look like tt0133093');
  }
  return id;
}

/** Also reads the first year of a series' 2008–2013. */
export function parseYear(cell: string): number {
  if (!/^\d{4}( ?[-–] ?(\d{4})?)?$/.test(cell)) {
    throw createCellError('year', cell, 'should have four digits');
  }
  return parseInt(cell, 10);
}

export function parseKind(cell: string): ImportRow['kind'] {
  return KINDS_BY_TYPE.get(normalizeHeader(cell));
}

export function parseBoolean(cell: string, label: string): boolean {
  if (FALSE_VALUE.test(cell)) {
    return false;
  }
  if (!TRUE_VALUE.test(cell)) {
    throw createCellError(`${label} value`, cell, 'should be yes or no');
  }
  return true;
}

/** Returns a rating's value, NaN if it has none, and its scale when the cell states one. */
function splitRating(cell: string): {value: number; scale?: string} {
  const [, stars = '', half] = STAR_RATING.exec(cell) ?? [];
  if (stars || half) {
    return {value: stars.length + (half ? RATING_STEP : 0), scale: '5'};
  }
  const [, digits, scale] = NUMERIC_RATING.exec(cell) ?? [];
  return {value: Number(digits?.replace(',', '.')), scale};
}

/** A value over 10 is an error on either scale, so it is not evidence of the larger one. */
export function inferRatingScale(cells: string[]): RatingScale {
  const isOutOfTen = cells
    .map(splitRating)
    .some(({value, scale}) => !scale && value > MAX_RATING && value <= 10);
  return isOutOfTen ? '10' : '5';
}

/** Returns the rating out of 5. Trackers write 0 for a title without a rating. */
export function parseRating(cell: string, fileScale: RatingScale = '5'): number | undefined {
  const {value, scale = fileScale} = splitRating(cell);
  const rating = (value * MAX_RATING) / Number(scale);
  if (rating > MAX_RATING || !Number.isInteger(rating / RATING_STEP)) {
    const range = scale === '5' ? '0.5 to 5, in half steps' : 'a whole number from 1 to 10';
    throw createCellError('rating', cell, `should be ${range}`);
  }
  return rating || undefined;
}

export function parseText(cell: string, label: string, maxLength: number): string {
  const text = unescapeFormula(cell);
  if (text.length > maxLength) {
    throw createCellError(
      label,
      text,
      `is longer than ${maxLength.toLocaleString('en')} characters`,
    );
  }
  return text;
}

/** Rejects a garbled note, because a later import would not replace it. */
export function parseNote(cell: string): string {
  if (cell.includes(REPLACEMENT_CHARACTER)) {
    throw new CellError('The note has unreadable characters. Save the file as “CSV UTF-8”.');
  }
  return parseText(cell, 'note', MAX_NOTE_LENGTH);
}

/** Reads S2E5. A bare number, which Simkl writes for anime, is an episode of season 1. */
export function parseEpisode(cell: string): EpisodeNumber {
  const [, season = '1', number] = /^(?:s(\d{1,4})e|e)?(\d{1,5})$/i.exec(cell) ?? [];
  if (!number) {
    throw createCellError('episode', cell, 'should look like S2E5');
  }
  return {season: Number(season), number: Number(number)};
}

import {type ImportOptions, listOptionValues} from '@foyer/core/imports/report';
import {ApiError} from '../http/errors';

/** A cell that cannot be read. Its row is reported with `message`, and the other rows import. */
export class CellError extends Error {}

export function createUnreadableError(message: string): ApiError {
  return new ApiError(422, 'unreadable_file', message);
}

/** `fileKinds` is a plural noun, such as "JSON files". */
export function createUnsupportedError(fileKinds: string): ApiError {
  return new ApiError(
    422,
    'unsupported_format',
    `${fileKinds} can’t be imported yet. Foyer reads CSV files from Letterboxd, IMDb, Trakt and Simkl.`,
  );
}

export function createTooLargeError(limit: string): ApiError {
  return new ApiError(
    413,
    'too_large',
    `An import can have ${limit}. Split the file and import each part.`,
  );
}

export function createQuestionError(question: keyof ImportOptions, message: string): ApiError {
  return new ApiError(422, 'ambiguous_file', message, {
    question,
    answers: listOptionValues(question),
  });
}

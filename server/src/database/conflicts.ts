import {retry} from 'es-toolkit';
import {DatabaseError} from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';
const MAX_RETRY_COUNT = 2;

/** True for the errors that a concurrent account deletion or IMDb id merge causes in a write. */
export function isWriteConflict(error: unknown): boolean {
  return (
    error instanceof DatabaseError &&
    (error.code === FOREIGN_KEY_VIOLATION || error.code === DEADLOCK_DETECTED)
  );
}

/** Runs `write` again after a write conflict. `write` must resolve its title ids on each run. */
export function retryOnConflict<Result>(write: () => Promise<Result>): Promise<Result> {
  return retry(write, {retries: MAX_RETRY_COUNT, shouldRetry: isWriteConflict});
}

import {createHash} from 'node:crypto';
import type {ImageReference} from '../catalogue/reading';

const KEY_LENGTH = 24;

export const ARTWORK_KEY_PATTERN = new RegExp(`^[0-9a-f]{${KEY_LENGTH}}$`);

/** A different image has a different key, so clients can cache a key's bytes indefinitely. */
export function getArtworkKey({source, path}: ImageReference): string {
  return createHash('sha256').update(`${source}:${path}`).digest('hex').slice(0, KEY_LENGTH);
}

export function getArtworkUrl(image: ImageReference | undefined): string | null {
  return image ? `/api/v1/artwork/${getArtworkKey(image)}` : null;
}

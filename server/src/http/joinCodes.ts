import {randomInt} from 'node:crypto';
import type {FastifyRequest} from 'fastify';
import type {ServerContext} from '../context';
import {assertWithinRateLimit, consumeRateLimit, type RateLimit} from './rateLimit';

/** Omits 0, 1, I, L and O, which are easy to confuse. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const WRONG_CODE_LIMIT: RateLimit = {
  name: 'wrongJoinCode',
  maxHits: 20,
  windowMs: 10 * 60 * 1000,
  message: 'Too many wrong codes. Try again in 10 minutes.',
};

export function generateJoinCode(length: number): string {
  return Array.from({length}, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

/**
 * Counts a wrong code against the client's address. Past the limit it throws a 429 error for
 * correct codes too, so that further guesses reveal nothing.
 */
export async function limitCodeGuessing(
  context: ServerContext,
  request: FastifyRequest,
  isCorrect: boolean,
): Promise<void> {
  const checkLimit = isCorrect ? assertWithinRateLimit : consumeRateLimit;
  await checkLimit(context, WRONG_CODE_LIMIT, request.ip);
}

import {millisecondsInDay, millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import {consumeRateLimit, type RateLimit, resetRateLimit} from '../http/rateLimit';

/** Counts code requests and sign-in attempts. Many users can share one IP address. */
export const IP_LIMIT: RateLimit = {
  name: 'signInRequestsByIp',
  maxHits: 2000,
  windowMs: millisecondsInHour,
  message: 'Too many sign-ins from this network. Try again in an hour.',
};

/** Limits on the codes sent to one e-mail address or phone number since its last sign-in. */
const SEND_LIMITS: RateLimit[] = [
  {
    name: 'signInCodesByQuarterHour',
    maxHits: 5,
    windowMs: 15 * millisecondsInMinute,
    message: 'Too many codes requested. Try again in 15 minutes.',
  },
  {
    name: 'signInCodesByDay',
    maxHits: 20,
    windowMs: millisecondsInDay,
    message: 'Too many codes requested. Try again tomorrow.',
  },
];

export async function consumeSendLimits(context: ServerContext, address: string): Promise<void> {
  for (const limit of SEND_LIMITS) {
    await consumeRateLimit(context, limit, address);
  }
}

export async function resetSendLimits(db: Database, address: string): Promise<void> {
  for (const limit of SEND_LIMITS) {
    await resetRateLimit(db, limit, address);
  }
}

import {millisecondsInHour, millisecondsInMinute, millisecondsInSecond} from 'date-fns/constants';
import type {z} from 'zod';
import type {ServerContext} from '../../context';
import type {Endpoint} from '../tables';
import {acquireLease, releaseLease} from './budget';
import {catchProviderError, ProviderError} from './errors';
import {getLimits, type Urgency} from './limits';

export const APP_NAME = 'foyer';
export const APP_VERSION = '1.0';

const REFUSED_KEY_STATUSES = [401, 403, 412];
const REFUSED_KEY_PAUSE_MS = 15 * millisecondsInMinute;

/** On whose behalf requests are sent. */
export interface ProviderClient {
  context: ServerContext;
  urgency: Urgency;
  /** True for ids that a user supplied and that may not exist. */
  isSpeculative?: boolean;
  /** The value of `performance.now()` by which every request ends. */
  deadline?: number;
}

export interface ProviderReply {
  status: number;
  headers: Headers;
  body: string;
}

export interface ProviderRequest<T> {
  endpoint: Endpoint;
  url: string;
  headers?: Record<string, string>;
  /** Whether the request counts toward the daily quota; true by default. */
  isMetered?: boolean;
  /** Throws a ProviderError for a reply that is not a complete answer. */
  parseReply(reply: ProviderReply): T;
}

/** Reads a Retry-After header, which holds either seconds or a date. */
export function parseRetryAfterMs(headers: Headers, now: Date): number | undefined {
  const value = headers.get('retry-after') ?? '';
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * millisecondsInSecond
    : Date.parse(value) - now.getTime();
  return delayMs > 0 ? delayMs : undefined;
}

export function parseJsonReply<T>({status, body}: ProviderReply, schema: z.ZodType<T>): T {
  if (status !== 200) {
    throw new ProviderError(`HTTP ${status}`);
  }
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new ProviderError(`Invalid or incomplete reply of ${body.length} characters`);
  }
}

/** Throws, with the pause that it calls for, if the provider refused the request. */
function assertAccepted({status, headers, body}: ProviderReply, now: Date): void {
  const retryAfterMs = parseRetryAfterMs(headers, now);
  if (retryAfterMs || status === 429) {
    throw new ProviderError(`Throttled with HTTP ${status}`, retryAfterMs ?? millisecondsInSecond);
  }
  // OMDb answers a spent quota and an invalid key with the same status.
  if (status === 401 && body.includes('Request limit reached')) {
    throw new ProviderError('Daily request limit reached', millisecondsInHour);
  }
  if (REFUSED_KEY_STATUSES.includes(status)) {
    throw new ProviderError(`Key or contact refused with HTTP ${status}`, REFUSED_KEY_PAUSE_MS);
  }
}

async function fetchReply(
  {context, deadline = Infinity}: ProviderClient,
  request: ProviderRequest<unknown>,
): Promise<ProviderReply> {
  const remainingMs = Math.max(Math.ceil(deadline - performance.now()), 0);
  const timeoutMs = Math.min(getLimits(context.settings, request.endpoint).timeoutMs, remainingMs);
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(request.url, {
      headers: {'User-Agent': `${APP_NAME}/${APP_VERSION}`, ...request.headers},
      redirect: 'manual',
      signal,
    });
    return {status: response.status, headers: response.headers, body: await response.text()};
  } catch {
    throw new ProviderError(signal.aborted ? `Timeout after ${timeoutMs} ms` : 'Connection failed');
  }
}

/** Sends one request within the endpoint's budget. Every failure is a ProviderError. */
export async function sendRequest<T>(
  client: ProviderClient,
  request: ProviderRequest<T>,
): Promise<T> {
  const {context} = client;
  const lease = await acquireLease(client, request.endpoint, request.isMetered ?? true);
  try {
    const reply = await fetchReply(client, request);
    assertAccepted(reply, context.clock.now());
    const result = request.parseReply(reply);
    await releaseLease(context, lease);
    return result;
  } catch (error) {
    await releaseLease(context, lease, catchProviderError(error));
    throw error;
  }
}

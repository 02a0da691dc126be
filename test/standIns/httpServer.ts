import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo} from 'node:net';
import {toUtcDay} from '@foyer/core/dates';
import type {Clock} from '@foyer/server/clock';

export const RETRY_AFTER_SECONDS = 45;

export const FAULTS = [
  'timeout',
  'throttling',
  'serverError',
  'truncatedJson',
  'invalidJson',
  'emptyBody',
  'emptyObject',
] as const;
type Fault = (typeof FAULTS)[number];

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  /** A string is sent as it is, anything else as JSON. */
  body?: unknown;
  /** Names the provider's rule that the request broke. */
  violation?: string;
}

export type RequestHandler = (url: URL, headers: IncomingHttpHeaders) => Reply;

interface RateLimits {
  maxRequests: number;
  windowMs: number;
  maxConcurrency: number;
}

export interface StandInServer {
  url: string;
  /** The path and query of each request received. */
  requests: string[];
  violations: string[];
  /** Returns a fault or a reply that replaces the normal reply. */
  intercept(url: URL): Fault | Reply | undefined;
  stop(): Promise<void>;
}

function serializeBody({body = ''}: Reply): string {
  return typeof body === 'string' ? body : JSON.stringify(body);
}

function createFaultyReply(fault: Exclude<Fault, 'timeout'>, normalBody: string): Reply {
  return {
    throttling: {status: 429, headers: {'Retry-After': String(RETRY_AFTER_SECONDS)}},
    serverError: {status: 502, body: '<html>Bad Gateway</html>'},
    truncatedJson: {body: normalBody.slice(0, normalBody.length / 2)},
    invalidJson: {body: `{"text":"a stray \\ backslash"}`},
    emptyBody: {},
    emptyObject: {body: {}},
  }[fault];
}

/** Serves `handleRequest` on a loopback port, and refuses and records requests beyond `limits`. */
export async function startStandInServer(
  clock: Clock,
  limits: RateLimits,
  handleRequest: RequestHandler,
): Promise<StandInServer> {
  const arrivalTimes: number[] = [];
  let blockedUntil = 0;
  let activeCount = 0;

  function findViolation(now: number): string | undefined {
    if (now < blockedUntil) return 'Retry-After';
    if (activeCount > limits.maxConcurrency) return 'concurrency limit';
    const windowStart = arrivalTimes.at(-limits.maxRequests) ?? -Infinity;
    return now - windowStart < limits.windowMs ? 'rate limit' : undefined;
  }

  /** Returns undefined for a request that is never answered. */
  function createReply(url: URL, headers: IncomingHttpHeaders): Reply | undefined {
    const now = clock.now().getTime();
    const violation = findViolation(now);
    arrivalTimes.push(now);
    if (violation) {
      return {status: 429, violation};
    }
    const override = standIn.intercept(url);
    const reply = handleRequest(url, headers);
    if (override === 'timeout') {
      return undefined;
    }
    return typeof override === 'string'
      ? createFaultyReply(override, serializeBody(reply))
      : (override ?? reply);
  }

  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '/', standIn.url);
    standIn.requests.push(url.pathname + url.search);
    activeCount++;
    response.on('close', () => activeCount--);
    const reply = createReply(url, request.headers);
    if (!reply) {
      return;
    }
    if (reply.violation) {
      standIn.violations.push(`${reply.violation}: ${url.pathname}`);
    }
    if (reply.headers?.['Retry-After']) {
      blockedUntil = clock.now().getTime() + Number(reply.headers['Retry-After']) * 1000;
    }
    response.writeHead(reply.status ?? 200, {'Content-Type': 'application/json', ...reply.headers});
    response.end(serializeBody(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const standIn: StandInServer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [],
    violations: [],
    intercept: () => undefined,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return standIn;
}

/** Returns a function that counts a request and tells whether it exceeds the UTC day's `quota`. */
export function createDailyCounter(clock: Clock, quota: number): () => boolean {
  const countsByDay = new Map<string, number>();
  return () => {
    const day = toUtcDay(clock.now());
    const count = (countsByDay.get(day) ?? 0) + 1;
    countsByDay.set(day, count);
    return count > quota;
  };
}

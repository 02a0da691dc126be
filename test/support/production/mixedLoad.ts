import {randomUUID} from 'node:crypto';
import {setTimeout} from 'node:timers/promises';
import type {AxiosRequestConfig} from 'axios';
import {createWrite} from '../library';
import {createApiClient} from '../testServer';

const MAX_ATTEMPTS = 600;
const RETRY_DELAY_MS = 100;
const READ_PATHS = ['/titles/tt0133093', '/search?q=blade', '/people/Lkeanureeves'];

export interface LoadResult {
  acknowledgedEntryIds: string[];
  /** Per operation, the milliseconds until it succeeded, retries included. */
  durations: number[];
}

/**
 * Runs one client: three reads, then a diary write, until `signal` aborts or `maxCycles` is reached.
 * A failed request is sent again, unchanged, to the next server.
 */
export async function runLoadClient(
  serverUrls: string[],
  token: string,
  result: LoadResult,
  limits: {signal: AbortSignal; maxCycles: number},
) {
  const clients = serverUrls.map(url => createApiClient(url, token));
  let clientIndex = 0;

  async function sendUntilAcknowledged(request: AxiosRequestConfig) {
    const startTime = performance.now();
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const response = await clients[clientIndex]?.request(request).catch(() => undefined);
      if (response?.status === 200) {
        result.durations.push(performance.now() - startTime);
        return response.data;
      }
      clientIndex = (clientIndex + 1) % clients.length;
      await setTimeout(RETRY_DELAY_MS);
    }
    throw new Error(`${request.url} failed ${MAX_ATTEMPTS} times`);
  }

  let since = 0;
  for (let cycle = 0; cycle < limits.maxCycles && !limits.signal.aborted; cycle++) {
    for (const url of READ_PATHS) {
      await sendUntilAcknowledged({url});
    }
    const entryId = randomUUID();
    const writes = [
      createWrite({
        type: 'diary',
        titleId: 'tt0133093',
        entryId,
        fields: {watchedOn: '2020-01-01'},
      }),
    ];
    const {page} = await sendUntilAcknowledged({
      method: 'POST',
      url: '/library/writes',
      data: {since, writes},
    });
    since = page.revision;
    result.acknowledgedEntryIds.push(entryId);
  }
}

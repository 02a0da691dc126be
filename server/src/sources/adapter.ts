import type {TitleReading, TitleReadings} from '../catalogue/reading';
import type {ProviderClient} from './requests/client';
import {catchProviderError, type ProviderError} from './requests/errors';

export interface TitleRequest {
  titleId: string;
  /** The provider's own id of the title, if known. */
  remoteId: string | null;
  storedReadings: TitleReadings;
}

/**
 * With neither `reading` nor `error`, the provider does not know the title. With both, a secondary
 * request failed, and `reading` lacks that part or holds its stored value.
 */
export interface TitleResult {
  reading?: TitleReading;
  error?: ProviderError;
  remoteId?: string;
  /** The title's IMDb id according to the provider; another one if the requested id was merged. */
  currentId?: string;
  /** IMDb ids that were merged into `currentId`. */
  formerIds?: string[];
}

/** Returns one result per request, in order. */
export type TitleAdapter = (
  client: ProviderClient,
  requests: TitleRequest[],
) => Promise<TitleResult[]>;

/** Builds the adapter of a provider that serves one title at a time. */
export function createSequentialAdapter(
  fetchTitle: (client: ProviderClient, request: TitleRequest) => Promise<TitleResult>,
): TitleAdapter {
  return async (client, requests) => {
    const results: TitleResult[] = [];
    for (const request of requests) {
      results.push(
        await fetchTitle(client, request).catch(error => ({error: catchProviderError(error)})),
      );
    }
    return results;
  };
}

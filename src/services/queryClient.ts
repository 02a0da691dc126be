import {experimental_createQueryPersister} from '@tanstack/query-persist-client-core';
import {QueryClient} from '@tanstack/react-query';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {showError} from './notices';
import {cacheStorage} from './storage';

/** Change it when a cached reply's schema changes, to discard entries in the old shape. */
const CACHE_VERSION = '1';

export const queryClient = new QueryClient({
  defaultOptions: {
    // With networkMode 'always', an offline request fails visibly instead of pausing.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      staleTime: 5 * millisecondsInMinute,
      gcTime: 15 * millisecondsInMinute,
    },
    mutations: {networkMode: 'always', onError: showError},
  },
});

const devicePersister = experimental_createQueryPersister({
  storage: {
    getItem: key => cacheStorage.getItem(key),
    setItem: (key, value: string) => cacheStorage.setItem(key, value),
    removeItem: key => cacheStorage.removeItem(key),
    entries: async () => {
      const values = await cacheStorage.getMany(await cacheStorage.getAllKeys());
      return Object.entries(values).filter((entry): entry is [string, string] => entry[1] !== null);
    },
  },
  buster: CACHE_VERSION,
  maxAge: 60 * millisecondsInDay,
  refetchOnRestore: 'always',
});

/** A query's `persister` option: stores its data on the device, so that it opens offline. */
export const persistQuery = devicePersister.persisterFn;
/** The same persister for useInfiniteQuery, whose option type rejects it although it works there. */
export const persistInfiniteQuery = persistQuery as never;
export const deleteExpiredQueries = devicePersister.persisterGc;

/** Discards every cached reply, in memory and on the device, and refetches the mounted queries. */
export async function clearQueryCache(): Promise<void> {
  await queryClient.cancelQueries();
  await cacheStorage.clear();
  void queryClient.resetQueries();
}

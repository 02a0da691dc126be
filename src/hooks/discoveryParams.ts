import {toLocalDay} from '@foyer/core/dates';
import type {PreferenceFilters} from '@foyer/core/discovery/params';
import type {RefetchOptions} from '@tanstack/react-query';
import {useEffect} from 'react';
import {fetchJson} from '../services/api';
import {useToday} from './clock';
import {usePreferences} from './preferences';

export function usePreferenceFilters(): Required<PreferenceFilters> {
  const {prefGenres, prefLanguages, familyMode} = usePreferences();
  return {genres: prefGenres, languages: prefLanguages, family: familyMode};
}

/** Fetches `path` with the device's calendar day as the `today` parameter. */
export function fetchForToday<Body>(path: string, params: object): Promise<Body> {
  return fetchJson<Body>(path, {...params, today: toLocalDay(new Date())});
}

interface RefetchableQuery {
  dataUpdatedAt: number;
  refetch(options: RefetchOptions): unknown;
}

/**
 * Refetches a query whose data was fetched on another day. The day is not part of query keys, so
 * that yesterday's stored reply still opens offline.
 */
export function useRefetchOnNewDay({dataUpdatedAt, refetch}: RefetchableQuery): void {
  const today = useToday();
  const isOutdated = dataUpdatedAt > 0 && toLocalDay(new Date(dataUpdatedAt)) !== today;
  useEffect(() => {
    if (isOutdated) {
      refetch({cancelRefetch: false});
    }
  }, [isOutdated, refetch]);
}

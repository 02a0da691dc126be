import {type Day, toLocalDay} from '@foyer/core/dates';
import {millisecondsInMinute} from 'date-fns/constants';
import {useSyncExternalStore} from 'react';

const POLL_INTERVAL_MS = 10_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The device's calendar day; updates at midnight. */
export function useToday(): Day {
  return useSyncExternalStore(subscribeToClock, () => toLocalDay(new Date()));
}

/** The current time, truncated to the minute. */
export function useCurrentMinute(): Date {
  const minute = useSyncExternalStore(subscribeToClock, () =>
    Math.floor(Date.now() / millisecondsInMinute),
  );
  return new Date(minute * millisecondsInMinute);
}

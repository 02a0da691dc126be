import {type Clock, systemClock} from '@foyer/server/clock';

/** A running clock with an adjustable offset from the system time. */
export interface AdjustableClock extends Clock {
  advanceBy(durationMs: number): void;
  setTime(instant: Date | string): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    ...systemClock,
    now: () => new Date(Date.now() + offsetMs),
    advanceBy: durationMs => {
      offsetMs += durationMs;
    },
    setTime: instant => {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
  };
}

import type {Day} from '@foyer/core/dates';

export interface DiscoveryTables {
  /** Each day's ordered candidates for the daily pick; `position` starts at 1. */
  dailyPicks: {day: Day; position: number; titleId: string};
}

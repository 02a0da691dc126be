import type {Day} from '@foyer/core/dates';

export interface Notifier {
  requestPermission(): Promise<boolean>;
  schedule(titleId: string, releaseDate: Day): Promise<void>;
  cancel(titleId: string): Promise<void>;
}

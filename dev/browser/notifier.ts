import type {Notifier} from '../../src/services/notifier';

export function createBrowserNotifier(): Notifier | undefined {
  return undefined;
}

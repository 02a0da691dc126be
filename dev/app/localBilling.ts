import type {Billing} from '../../src/services/billing';

export function createLocalBilling(): Billing | undefined {
  return undefined;
}

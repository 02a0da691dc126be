import {TRIAL_DAY_COUNT} from '@foyer/core/accounts/account';
import axios from 'axios';
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {v4 as generateUuid} from 'uuid';
import type {Billing, Plan, StoreEntitlement} from '../../src/services/billing';
import {getPlatform} from '../../src/services/platform';
import type {StoreState} from './storeState';

const PLANS: Plan[] = [
  {id: 'yearly', period: 'year', price: '$19.99'},
  {id: 'monthly', period: 'month', price: '$2.99'},
];

async function fetchStoreState(): Promise<StoreState> {
  return (await axios.get<StoreState>(`${getPlatform().serverUrl}/dev/store`)).data;
}

/** An in-memory store that charges nothing. The /dev page sets its clock and purchase outcome. */
export function createLocalBilling(): Billing {
  const subscriptionId = generateUuid();
  let trialEndsAt: Date | null = null;
  let paidUntil: Date | null = null;

  const readEntitlement = async (): Promise<StoreEntitlement> => {
    const now = new Date((await fetchStoreState()).now);
    const trial = {trialEndsAt: trialEndsAt?.toISOString() ?? null};
    if (paidUntil && paidUntil > now) {
      return {
        ...trial,
        status: 'active',
        receipt: `local:${subscriptionId}:${paidUntil.getTime()}`,
      };
    }
    return {...trial, status: trialEndsAt && trialEndsAt > now ? 'trial' : 'lapsed', receipt: null};
  };

  return {
    getPlans: async () => PLANS,
    startTrial: async () => {
      trialEndsAt ??= addDays((await fetchStoreState()).now, TRIAL_DAY_COUNT);
      return readEntitlement();
    },
    purchase: async planId => {
      const {now, purchaseOutcome} = await fetchStoreState();
      if (purchaseOutcome === 'fail') {
        throw new Error('Purchase rejected: purchaseOutcome is "fail"');
      }
      if (purchaseOutcome === 'succeed') {
        paidUntil = addMonths(now, planId === 'yearly' ? 12 : 1);
      }
      return readEntitlement();
    },
    restore: readEntitlement,
    entitlement: readEntitlement,
  };
}

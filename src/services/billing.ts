import type {Entitlement} from '@foyer/core/accounts/account';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the user's currency. */
  price: string;
}

/** The store's view of the user's access. The app's access follows the server's, not this. */
export interface StoreEntitlement {
  status: Entitlement;
  trialEndsAt: string | null;
  /** The proof that the server verifies; null unless `status` is active. */
  receipt: string | null;
}

/** An app store's subscriptions. Every method rejects on a store error. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Called at each sign-in during the trial. It must not restart a trial. */
  startTrial(): Promise<StoreEntitlement>;
  /** When the user cancels, it resolves to the unchanged entitlement. */
  purchase(planId: string): Promise<StoreEntitlement>;
  restore(): Promise<StoreEntitlement>;
  /** Called in the background. It must not prompt the user. */
  entitlement(): Promise<StoreEntitlement>;
}

import {z} from 'zod';

export const purchaseOutcomeSchema = z.enum(['succeed', 'cancel', 'fail']);
export type PurchaseOutcome = z.infer<typeof purchaseOutcomeSchema>;

/** The reply of GET /dev/store: what the /dev page controls in the local Billing. */
export interface StoreState {
  /** The time on the dev server's adjustable clock. */
  now: string;
  purchaseOutcome: PurchaseOutcome;
}

export interface SmsSender {
  sendSms(phoneNumber: string, text: string): Promise<void>;
}

export interface StoreSubscription {
  /** The store's id for the subscription, which stays the same across renewals. */
  id: string;
  paidUntil: Date;
}

export interface PurchaseVerifier {
  /** Resolves to null when the store does not confirm `receipt`; rejects when it is unreachable. */
  verifyReceipt(receipt: string): Promise<StoreSubscription | null>;
}

export interface SmsSender {
  sendSms(phoneNumber: string, text: string): Promise<void>;
}

export interface PurchaseVerifier {
  /** Returns the end of the paid period, or null when the store does not confirm `receipt`. */
  verifyReceipt(receipt: string, userId: string): Promise<Date | null>;
}

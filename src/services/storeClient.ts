import type { BillingProvider } from "@scamlight/contract";

/** One way in which this customer can buy a subscription product. */
export type StoreOffer = {
  productId: string;
  /** Identifies the offer to `purchase`. */
  offerToken: string;
  /** The recurring price, formatted by the store. */
  displayPrice: string;
  price: number;
  currencyCode: string;
  /** ISO 8601 duration of the free trial, such as "P1W", or null if the offer has none. */
  trialPeriod: string | null;
};

export type StorePurchase = {
  /** Identifies the purchase to `finishPurchase`. */
  transactionId: string;
  /** StoreKit's signed transaction or Play Billing's purchase token. */
  receipt: string;
};

export type StorePurchaseResult =
  { status: "purchased"; purchase: StorePurchase } | { status: "canceled" | "pending" };

/** The device's app store. A method rejects if the store is unavailable or reports an error. */
export type StoreClient = {
  billingProvider: BillingProvider;
  getOffers(productIds: string[]): Promise<StoreOffer[]>;
  /** Presents the payment sheet. offerToken must come from the latest `getOffers` call. */
  purchase(productId: string, offerToken: string): Promise<StorePurchaseResult>;
  /** Returns the subscriptions that the store account currently owns. */
  getCurrentPurchases(): Promise<StorePurchase[]>;
  /** Returns the paid purchases that have not been finished. */
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  finishPurchase(transactionId: string): Promise<void>;
  /** Reloads purchases from the store account. It can prompt for sign-in. */
  syncPurchases(): Promise<void>;
  openSubscriptionManagement(productId: string): Promise<void>;
  /** listener is called when a purchase changes outside `purchase`, for example on approval. */
  addListener(eventName: "onPurchasesUpdated", listener: () => void): { remove(): void };
};

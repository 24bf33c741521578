import {
  type BillingProvider,
  type Entitlement,
  type PaidPlan,
  paidPlanSchema,
  PRODUCT_IDS,
} from "@scamlight/contract";

export const STORE_TIMEOUT_MS = 5_000;

export type SubscriptionState = Exclude<Entitlement["state"], "none">;

export type SubscriptionReference = {
  /** Apple's originalTransactionId or Google's purchase token. */
  storeSubscriptionId: string;
  /** Selects Apple's sandbox API. Always false for Google, which has one API. */
  isSandbox: boolean;
};

/** A subscription as its store currently reports it. */
export type StoreSubscription = SubscriptionReference & {
  plan: PaidPlan;
  state: SubscriptionState;
  /** End of the paid period, excluding any grace period of the store. */
  periodEnd: Date;
  isTrial: boolean;
  /** The subscription that this one supersedes after a plan change or a new sign-up. */
  replacedStoreSubscriptionId: string | null;
  /** Confirms delivery to the store. null if the store expects no confirmation from the server. */
  acknowledgePurchase: (() => Promise<void>) | null;
};

export type StoreNotification = { body: unknown; authorizationHeader: string | undefined };

/** One store's server API. A method throws HttpError 503 if the store is unreachable. */
export type StoreVerifier = {
  /**
   * Returns the current state of the receipt's subscription, or null if receipt is not a paid
   * purchase of one of PRODUCT_IDS in this app.
   */
  verifyReceipt(receipt: string): Promise<StoreSubscription | null>;
  /** Returns null if the store has no paid subscription to one of PRODUCT_IDS for reference. */
  getSubscription(reference: SubscriptionReference): Promise<StoreSubscription | null>;
  /**
   * Returns the subscription that notification concerns, or null if it concerns none.
   * Throws HttpError 401 unless the store sent notification.
   */
  verifyNotification(notification: StoreNotification): Promise<SubscriptionReference | null>;
};

/** null for a store that is not configured. */
export type StoreVerifiers = Record<BillingProvider, StoreVerifier | null>;

export function findPlan(productId: string): PaidPlan | undefined {
  return paidPlanSchema.options.find((plan) => PRODUCT_IDS[plan] === productId);
}

import {
  type Entitlement,
  getAccessEnd,
  type PaidPlan,
  paidPlanSchema,
  PRODUCT_IDS,
} from "@scamlight/contract";

import { type ApiClient, ApiError } from "./apiClient";
import { getTrialDayCount, selectOffer } from "./billingServiceOffers";
import type { StoreClient, StorePurchase } from "./storeClient";

export type PlanOffer = {
  plan: PaidPlan;
  displayPrice: string;
  price: number;
  currencyCode: string;
  /** null if the store offers this customer no trial. */
  trialDayCount: number | null;
};

/** "unconfirmed" means paid but not yet recorded; `submitUnfinishedPurchases` completes it. */
type PurchaseOutcome =
  | { status: "purchased"; entitlement: Entitlement }
  | { status: "canceled" | "pending" | "unconfirmed" | "failed" };

export type BillingService = {
  /** Rejects if the store is unavailable or lists no plan. */
  getPlans(): Promise<PlanOffer[]>;
  /** Never rejects. Fails without charging if withTrial is true but the store offers no trial. */
  purchase(plan: PaidPlan, options: { withTrial: boolean }): Promise<PurchaseOutcome>;
  /** Rejects if the store or the server is unreachable. It can prompt for sign-in. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Returns null if there was nothing to record. Rejects if the store or server is unreachable. */
  submitUnfinishedPurchases(): Promise<Entitlement | null>;
  /** Returns a function that removes listener. */
  addPurchaseListener(listener: () => void): () => void;
  openSubscriptionManagement(plan: PaidPlan): Promise<void>;
};

type BillingServiceDependencies = {
  storeClient: StoreClient;
  apiClient: Pick<ApiClient, "getQuota" | "submitReceipt">;
};

export function createBillingService({
  storeClient,
  apiClient,
}: BillingServiceDependencies): BillingService {
  const submissionsByTransactionId = new Map<string, Promise<Entitlement | null>>();

  /**
   * Finishes the purchase only after the server has recorded it, so the store keeps delivering a
   * purchase that the server missed. Returns null if the server rejects the receipt.
   */
  async function recordPurchase(purchase: StorePurchase): Promise<Entitlement | null> {
    try {
      const entitlement = await apiClient.submitReceipt({
        billingProvider: storeClient.billingProvider,
        purchaseReceipt: purchase.receipt,
      });
      await storeClient.finishPurchase(purchase.transactionId);
      return entitlement;
    } catch (error) {
      if (error instanceof ApiError && error.code === "invalid_receipt") {
        return null;
      }
      throw error;
    }
  }

  /** Closing the payment sheet resumes the app, so two callers can submit a purchase at once. */
  function submitPurchase(purchase: StorePurchase): Promise<Entitlement | null> {
    const { transactionId } = purchase;
    const submission =
      submissionsByTransactionId.get(transactionId) ??
      recordPurchase(purchase).finally(() => submissionsByTransactionId.delete(transactionId));
    submissionsByTransactionId.set(transactionId, submission);
    return submission;
  }

  /** Returns the entitlement after the last accepted purchase, or null if none was accepted. */
  async function submitPurchases(purchases: StorePurchase[]): Promise<Entitlement | null> {
    let entitlement: Entitlement | null = null;
    for (const purchase of purchases) {
      entitlement = (await submitPurchase(purchase)) ?? entitlement;
    }
    return entitlement;
  }

  async function submitCurrentPurchases(): Promise<Entitlement | null> {
    return submitPurchases(await storeClient.getCurrentPurchases());
  }

  async function confirmPurchase(purchase: StorePurchase): Promise<PurchaseOutcome> {
    try {
      const entitlement = await submitPurchase(purchase);
      return isGranted(entitlement) ? { status: "purchased", entitlement } : { status: "failed" };
    } catch {
      return { status: "unconfirmed" };
    }
  }

  async function purchasePlan(plan: PaidPlan, withTrial: boolean): Promise<PurchaseOutcome> {
    // Google Play would bill both plans to a subscriber who reinstalls and selects the other one.
    const ownedEntitlement = await submitCurrentPurchases();
    if (isGranted(ownedEntitlement)) {
      return { status: "purchased", entitlement: ownedEntitlement };
    }

    const offer = selectOffer(await storeClient.getOffers([PRODUCT_IDS[plan]]), plan, withTrial);
    if (offer === undefined || (withTrial && offer.trialPeriod === null)) {
      return { status: "failed" };
    }

    const result = await storeClient.purchase(offer.productId, offer.offerToken);
    return result.status === "purchased" ? confirmPurchase(result.purchase) : result;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const { entitlement } = await apiClient.getQuota();
    return entitlement;
  }

  return {
    getEntitlement,

    async getPlans() {
      const offers = await storeClient.getOffers(Object.values(PRODUCT_IDS));
      const plans = paidPlanSchema.options.flatMap((plan) => {
        const offer = selectOffer(offers, plan, true);
        if (offer === undefined) {
          return [];
        }
        const { displayPrice, price, currencyCode } = offer;
        return { plan, displayPrice, price, currencyCode, trialDayCount: getTrialDayCount(offer) };
      });

      if (plans.length === 0) {
        throw new Error("The store returned no offer for PRODUCT_IDS.");
      }
      return plans;
    },

    purchase(plan, { withTrial }) {
      return purchasePlan(plan, withTrial).catch(() => ({ status: "failed" }));
    },

    async restore() {
      const entitlement = await submitCurrentPurchases();
      if (isGranted(entitlement)) {
        return entitlement;
      }

      await storeClient.syncPurchases();
      return (await submitCurrentPurchases()) ?? getEntitlement();
    },

    async submitUnfinishedPurchases() {
      return submitPurchases(await storeClient.getUnfinishedPurchases());
    },

    addPurchaseListener(listener) {
      const subscription = storeClient.addListener("onPurchasesUpdated", listener);
      return () => subscription.remove();
    },

    openSubscriptionManagement(plan) {
      return storeClient.openSubscriptionManagement(PRODUCT_IDS[plan]);
    },
  };
}

/** Tests a fresh server response by its state alone, because the device clock can be wrong. */
function isGranted(entitlement: Entitlement | null): entitlement is Entitlement {
  return entitlement !== null && getAccessEnd(entitlement) !== null;
}

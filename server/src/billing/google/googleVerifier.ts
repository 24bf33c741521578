import { type PaidPlan, PRODUCT_IDS } from "@scamlight/contract";

import type { GoogleConfig } from "../storeConfig";
import {
  findPlan,
  type StoreSubscription,
  type StoreVerifier,
  type SubscriptionState,
} from "../storeVerifier";
import { createPlayDeveloperApi, type SubscriptionPurchase } from "./playDeveloperApi";
import { createPushVerifier } from "./pushNotification";

/** The grace period of both base plans in the Play Console. Google adds it to expiryTime. */
const PLAY_GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** A subscriptionState that is absent here, such as a pending payment, grants nothing. */
const SUBSCRIPTION_STATES: Record<string, SubscriptionState> = {
  SUBSCRIPTION_STATE_ACTIVE: "active",
  SUBSCRIPTION_STATE_CANCELED: "canceled",
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: "past_due",
  SUBSCRIPTION_STATE_ON_HOLD: "expired",
  SUBSCRIPTION_STATE_PAUSED: "expired",
  SUBSCRIPTION_STATE_EXPIRED: "expired",
};

type PaidLineItem = { plan: PaidPlan; expiryTimeMs: number; isTrial: boolean };

export function createGoogleVerifier(config: GoogleConfig, fetchUrl: typeof fetch): StoreVerifier {
  const playApi = createPlayDeveloperApi(config, fetchUrl);

  async function getSubscription(purchaseToken: string): Promise<StoreSubscription | null> {
    const purchase = await playApi.getPurchase(purchaseToken);
    if (purchase === null) {
      return null;
    }

    const state = SUBSCRIPTION_STATES[purchase.subscriptionState];
    const lineItem = findCurrentLineItem(purchase);
    if (state === undefined || lineItem === undefined) {
      return null;
    }

    const { plan, expiryTimeMs, isTrial } = lineItem;
    const needsAcknowledgement =
      purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING" && state !== "expired";
    return {
      storeSubscriptionId: purchaseToken,
      isSandbox: false,
      plan,
      state: state === "active" && isTrial ? "trialing" : state,
      periodEnd: new Date(expiryTimeMs - (state === "past_due" ? PLAY_GRACE_PERIOD_MS : 0)),
      isTrial,
      replacedStoreSubscriptionId: purchase.linkedPurchaseToken ?? null,
      acknowledgePurchase: needsAcknowledgement
        ? () => playApi.acknowledgePurchase(PRODUCT_IDS[plan], purchaseToken)
        : null,
    };
  }

  return {
    verifyReceipt: getSubscription,
    getSubscription: ({ storeSubscriptionId }) => getSubscription(storeSubscriptionId),
    verifyNotification: createPushVerifier(config, fetchUrl),
  };
}

/** A deferred plan change lists both products; the current one has the latest expiryTime. */
function findCurrentLineItem({ lineItems }: SubscriptionPurchase): PaidLineItem | undefined {
  const paidLineItems = lineItems.flatMap(({ productId, expiryTime, offerPhase }) => {
    const plan = findPlan(productId);
    if (plan === undefined || expiryTime === undefined) {
      return [];
    }
    const isTrial = offerPhase?.freeTrial !== undefined;
    return { plan, expiryTimeMs: Date.parse(expiryTime), isTrial };
  });
  return paidLineItems.toSorted((first, second) => second.expiryTimeMs - first.expiryTimeMs)[0];
}

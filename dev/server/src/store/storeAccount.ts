import { randomUUID } from "node:crypto";

import type { PaidPlan } from "@scamlight/contract";

import type { SubscriptionState } from "../../../../server/src/billing/storeVerifier";

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAY_COUNTS: Record<PaidPlan, number> = { monthly: 30, annual: 365 };
export const TRIAL_DAY_COUNT = 7;

export const PURCHASE_OUTCOMES = ["success", "canceled", "pending", "failed"] as const;

/** periodEnd is an ISO 8601 time. It defaults to the usual one for state. */
export type SubscriptionChange = { plan: PaidPlan; state: SubscriptionState; periodEnd?: string };

/** id is also the receipt and the transaction id. */
type FakeSubscription = Required<SubscriptionChange> & { id: string };

export type StoreAccount = {
  /** Returns to "success" after one purchase attempt. */
  nextOutcome: (typeof PURCHASE_OUTCOMES)[number];
  isAvailable: boolean;
  isTrialEligible: boolean;
  pendingPurchase: SubscriptionChange | null;
  hasUnfinishedPurchase: boolean;
  subscription: FakeSubscription | null;
};

export const NEW_ACCOUNT: StoreAccount = {
  nextOutcome: "success",
  isAvailable: true,
  isTrialEligible: true,
  pendingPurchase: null,
  hasUnfinishedPurchase: false,
  subscription: null,
};

/** As in the App Store, an account keeps its subscription id through every change. */
export function changeSubscription(
  account: StoreAccount,
  change: SubscriptionChange,
): StoreAccount {
  const { plan, state, periodEnd = getDefaultPeriodEnd(change) } = change;
  return {
    ...account,
    isTrialEligible: account.isTrialEligible && state !== "trialing",
    subscription: { id: account.subscription?.id ?? randomUUID(), plan, state, periodEnd },
  };
}

export function attemptPurchase(account: StoreAccount, purchase: SubscriptionChange): StoreAccount {
  switch (account.nextOutcome) {
    case "success":
      return completePurchase(account, purchase);
    case "pending":
      return { ...account, nextOutcome: "success", pendingPurchase: purchase };
    case "canceled":
    case "failed":
      return { ...account, nextOutcome: "success" };
  }
}

export function approvePendingPurchase(account: StoreAccount): StoreAccount {
  return account.pendingPurchase ? completePurchase(account, account.pendingPurchase) : account;
}

function completePurchase(account: StoreAccount, purchase: SubscriptionChange): StoreAccount {
  return {
    ...changeSubscription(account, purchase),
    pendingPurchase: null,
    hasUnfinishedPurchase: true,
  };
}

function getDefaultPeriodEnd({ plan, state }: SubscriptionChange): string {
  const remainingDayCounts: Record<SubscriptionState, number> = {
    trialing: TRIAL_DAY_COUNT,
    active: PERIOD_DAY_COUNTS[plan],
    canceled: PERIOD_DAY_COUNTS[plan],
    past_due: 0,
    expired: 0,
  };
  return new Date(Date.now() + remainingDayCounts[state] * DAY_MS).toISOString();
}

import { hasPaidAccess, type PaidPlan } from "@scamlight/contract";
import { useState } from "react";

import type { PlanOffer } from "../services/billingService";
import { useQuotaStore } from "../store/quotaStore";
import { recordPurchase } from "../store/purchaseEvents";
import { useServices } from "./useServices";

export type PurchaseMessage =
  "pending" | "unconfirmed" | "failed" | "restored" | "nothingToRestore" | "storeUnreachable";

/** At most one is set: the operation in progress, or what to tell the user about the last one. */
type PurchaseState = { operation?: "purchase" | "restore"; message?: PurchaseMessage };

type Purchase = PurchaseState & {
  purchasePlan: (offer: PlanOffer) => Promise<void>;
  restorePlan: () => Promise<void>;
  managePlan: (plan: PaidPlan) => Promise<void>;
};

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const [state, setState] = useState<PurchaseState>({});

  async function purchasePlan({ plan, trialDayCount }: PlanOffer): Promise<void> {
    setState({ operation: "purchase" });
    const outcome = await billing.purchase(plan, { withTrial: trialDayCount !== null });
    if (outcome.status === "purchased") {
      recordPurchase(outcome.entitlement);
    }
    setState(
      outcome.status === "purchased" || outcome.status === "canceled"
        ? {}
        : { message: outcome.status },
    );
  }

  async function restorePlan(): Promise<void> {
    setState({ operation: "restore" });
    try {
      const entitlement = await billing.restore();
      useQuotaStore.getState().updateQuota({ entitlement });
      setState({
        message: hasPaidAccess(entitlement, new Date()) ? "restored" : "nothingToRestore",
      });
    } catch {
      setState({ message: "storeUnreachable" });
    }
  }

  function managePlan(plan: PaidPlan): Promise<void> {
    return billing
      .openSubscriptionManagement(plan)
      .catch(() => setState({ message: "storeUnreachable" }));
  }

  return { ...state, purchasePlan, restorePlan, managePlan };
}

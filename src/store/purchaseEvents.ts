import { hasPaidAccess, type Entitlement } from "@scamlight/contract";

import { recordEvent } from "./analyticsStore";
import { useQuotaStore } from "./quotaStore";

/** Stores the entitlement that a purchase gave. A renewal records no event. */
export function recordPurchase(entitlement: Entitlement): void {
  const now = new Date();
  const { entitlement: previousEntitlement, updateQuota } = useQuotaStore.getState();
  updateQuota({ entitlement });

  const isNewAccess = hasPaidAccess(entitlement, now) && !hasPaidAccess(previousEntitlement, now);
  if (isNewAccess && entitlement.plan !== "none") {
    const name = entitlement.state === "trialing" ? "trial_started" : "subscription_started";
    recordEvent({ name, plan: entitlement.plan });
  }
}

/** Records the event for a trial that becomes a paid plan. Returns a function that stops it. */
export function watchTrialConversion(): () => void {
  return useQuotaStore.subscribe(({ entitlement: { plan, state } }, previous) => {
    if (previous.entitlement.state === "trialing" && state === "active" && plan !== "none") {
      recordEvent({ name: "subscription_started", plan });
    }
  });
}

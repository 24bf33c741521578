import type { PlanOffer } from "../services/billingService";
import { useAsyncResult, type AsyncResult } from "./useAsyncResult";
import { useQuota } from "./useQuota";
import { useServices } from "./useServices";

/** Loads the store's plans. An install that has used its trial is offered none. */
export function usePlans(): AsyncResult<PlanOffer[]> {
  const { billing } = useServices();
  const { entitlement } = useQuota();
  const plans = useAsyncResult(() => billing.getPlans());

  if (plans.status === "done" && entitlement.trialUsed) {
    return { ...plans, value: plans.value.map((offer) => ({ ...offer, trialDayCount: null })) };
  }
  return plans;
}

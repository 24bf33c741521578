import type { PlanOffer } from "../services/billingService";
import { useAsyncResult, type AsyncResult } from "./useAsyncResult";
import { useQuota } from "./useQuota";
import { useServices } from "./useServices";

const PLAN_ORDER = ["annual", "monthly"];

/** Loads the store's plans. An install that has used its trial is offered none. */
export function usePlans(): AsyncResult<PlanOffer[]> {
  const { billing } = useServices();
  const { entitlement } = useQuota();
  const plans = useAsyncResult(() => billing.getPlans());

  if (plans.status !== "done") {
    return plans;
  }
  const offers = PLAN_ORDER.flatMap((plan) => plans.value.filter((offer) => offer.plan === plan));
  const offersWithoutTrial = offers.map((offer) => ({ ...offer, trialDayCount: null }));
  return { ...plans, value: entitlement.trialUsed ? offersWithoutTrial : offers };
}

import type { PlanOffer } from "../services/billingService";
import { useAsyncResult, type AsyncResult } from "./useAsyncResult";
import { useQuota } from "./useQuota";
import { useServices } from "./useServices";

const PLAN_ORDER = ["annual", "monthly"];

/** offers is empty until status is "done". */
type Plans = Pick<AsyncResult<unknown>, "status" | "retry"> & { offers: PlanOffer[] };

/** Loads the store's plans. An install that has used its trial is offered none. */
export function usePlans(): Plans {
  const { billing } = useServices();
  const { entitlement } = useQuota();
  const result = useAsyncResult(() => billing.getPlans());

  const storeOffers = result.status === "done" ? result.value : [];
  const sortedOffers = PLAN_ORDER.flatMap((plan) =>
    storeOffers.filter((offer) => offer.plan === plan),
  );
  const offers = entitlement.trialUsed
    ? sortedOffers.map((offer) => ({ ...offer, trialDayCount: null }))
    : sortedOffers;
  return { status: result.status, retry: result.retry, offers };
}

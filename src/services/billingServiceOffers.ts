import { type PaidPlan, PRODUCT_IDS } from "@scamlight/contract";

import type { StoreOffer } from "./storeClient";

const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

/**
 * Returns the offer of plan that matches withTrial, otherwise any offer of plan. The App Store
 * lists one offer per product, so its trial cannot be declined.
 */
export function selectOffer(
  offers: StoreOffer[],
  plan: PaidPlan,
  withTrial: boolean,
): StoreOffer | undefined {
  const planOffers = offers.filter(({ productId }) => productId === PRODUCT_IDS[plan]);
  return planOffers.find((offer) => (offer.trialPeriod !== null) === withTrial) ?? planOffers[0];
}

/** Returns the length of the offer's trial, or null if it has none. A month counts as 30 days. */
export function getTrialDayCount({ trialPeriod }: StoreOffer): number | null {
  const match = trialPeriod?.match(ISO_PERIOD_PATTERN);
  if (!match) {
    return null;
  }

  const [, years = "0", months = "0", weeks = "0", days = "0"] = match;
  return Number(years) * 365 + Number(months) * 30 + Number(weeks) * 7 + Number(days);
}

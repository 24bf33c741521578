import { z } from "zod";

export const paidPlanSchema = z.enum(["monthly", "annual"]);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

/** Subscription product ids, identical in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PaidPlan, string> = {
  monthly: "scamlight.monthly",
  annual: "scamlight.annual",
};

export const entitlementSchema = z.object({
  plan: z.enum(["none", ...paidPlanSchema.options]),
  state: z.enum(["none", "trialing", "active", "past_due", "canceled", "expired"]),
  /** End of the paid period, excluding any grace period of the store. */
  periodEnd: z.iso.datetime().nullable(),
  trialUsed: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  plan: "none",
  state: "none",
  periodEnd: null,
  trialUsed: false,
};

export const quotaSchema = z.object({ freeChecksUsed: z.int(), entitlement: entitlementSchema });
export type Quota = z.infer<typeof quotaSchema>;

/** Body of POST /entitlement, whose response is an Entitlement. */
export const entitlementRequestSchema = z.object({
  billingProvider: z.enum(["apple", "google"]),
  purchaseReceipt: z.string().min(1).max(20_000),
});
export type EntitlementRequest = z.infer<typeof entitlementRequestSchema>;
export type BillingProvider = EntitlementRequest["billingProvider"];

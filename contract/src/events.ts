import { z } from "zod";

import { inputTypeSchema, verdictSchema } from "./analysisResult";
import { paidPlanSchema } from "./entitlement";
import { MAX_EVENTS_PER_BATCH } from "./limits";

/** Every field is an id, a time or a member of a closed list, so an event cannot carry content. */
export const usageEventSchema = z.strictObject({
  /** Lets the server ignore an event that is sent twice. */
  id: z.uuid(),
  name: z.enum([
    "app_installed",
    "onboarding_completed",
    "check_completed",
    "check_failed",
    "help_opened",
    "paywall_viewed",
    "trial_started",
    "subscription_started",
  ]),
  occurredAt: z.iso.datetime(),
  inputType: inputTypeSchema.optional(),
  verdict: verdictSchema.optional(),
  plan: paidPlanSchema.optional(),
});
export type UsageEvent = z.infer<typeof usageEventSchema>;

const campaignParameterSchema = z.string().regex(/^[a-z0-9_.-]{1,64}$/);

/** The utm_source, utm_medium and utm_campaign parameters of the link that led to the install. */
export const campaignSchema = z.strictObject({
  source: campaignParameterSchema,
  medium: campaignParameterSchema.nullable(),
  name: campaignParameterSchema.nullable(),
});
export type Campaign = z.infer<typeof campaignSchema>;

/** Body of POST /events, whose response is 204. */
export const eventBatchSchema = z.strictObject({
  analyticsId: z.uuid(),
  campaign: campaignSchema.nullable(),
  events: z.array(usageEventSchema).min(1).max(MAX_EVENTS_PER_BATCH),
});
export type EventBatch = z.infer<typeof eventBatchSchema>;

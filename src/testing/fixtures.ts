import type { AnalysisResponse, AnalysisResult, Entitlement } from "@scamlight/contract";

import type { DoneCheck, FailedCheck } from "../lib/check";
import type { PlanOffer } from "../services/billingService";

/** The clock of every screen test. */
export const NOW = new Date(2027, 0, 8, 12);

export const SCAM_TEXT = "Your parcel is held, pay 1.99 at bit.ly/xyz within 2 hours";

const SCAM_RESULT: AnalysisResult = {
  verdict: "scam",
  confidence: 94,
  explanation: "This pretends to be about a parcel.",
  redFlags: ["It rushes you with a deadline"],
  nextSteps: ["Don't tap the link"],
  scamType: "delivery_fee",
  isEmergency: false,
  highlightRanges: [{ start: 44, end: 58 }],
  links: [],
  channel: "message",
};

export const PLAN_OFFERS: PlanOffer[] = [
  { plan: "monthly", displayPrice: "£3.99", price: 3.99, currencyCode: "GBP", trialDayCount: null },
  { plan: "annual", displayPrice: "£24.00", price: 24, currencyCode: "GBP", trialDayCount: 7 },
];

export function createResponse(overrides: Partial<AnalysisResponse> = {}): AnalysisResponse {
  return { ...SCAM_RESULT, freeChecksUsed: 1, ...overrides };
}

export function createEntitlement(
  state: Entitlement["state"],
  periodEnd = new Date(2027, 0, 15, 12),
): Entitlement {
  return { plan: "annual", state, periodEnd: periodEnd.toISOString(), trialUsed: true };
}

const CHECK_SUMMARY = {
  id: "check-1",
  inputType: "text",
  snippet: "Stored snippet",
  thumbnailPath: null,
  createdAt: NOW.toISOString(),
} as const;

export function createDoneCheck(overrides: Partial<DoneCheck> = {}): DoneCheck {
  return { ...CHECK_SUMMARY, ...SCAM_RESULT, status: "done", ...overrides };
}

export function createFailedCheck(overrides: Partial<FailedCheck> = {}): FailedCheck {
  return {
    ...CHECK_SUMMARY,
    status: "failed",
    text: SCAM_TEXT,
    errorCode: "timeout",
    ...overrides,
  };
}

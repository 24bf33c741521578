import type { Entitlement, Quota } from "./entitlement";
import { FREE_CHECK_LIMIT } from "./limits";

const PAST_DUE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/** Returns the time at which entitlement stops allowing checks, or null if it allows none. */
export function getAccessEnd({ state, periodEnd }: Entitlement): Date | null {
  if (periodEnd === null || state === "none" || state === "expired") {
    return null;
  }

  const graceMs = state === "past_due" ? PAST_DUE_GRACE_MS : 0;
  return new Date(Date.parse(periodEnd) + graceMs);
}

export function hasPaidAccess(entitlement: Entitlement, now: Date): boolean {
  const accessEnd = getAccessEnd(entitlement);
  return accessEnd !== null && now < accessEnd;
}

export function isCheckAllowed({ freeChecksUsed, entitlement }: Quota, now: Date): boolean {
  return freeChecksUsed < FREE_CHECK_LIMIT || hasPaidAccess(entitlement, now);
}

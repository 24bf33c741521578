import { type Entitlement, hasPaidAccess, NO_ENTITLEMENT } from "@scamlight/contract";

/**
 * Combines the entitlements of an install's subscriptions. The result is the one with the latest
 * periodEnd that allows checks at now; if none does, it is the latest one, marked "expired".
 */
export function selectEntitlement(entitlements: Entitlement[], now: Date): Entitlement {
  const latestFirst = entitlements.toSorted((first, second) =>
    (second.periodEnd ?? "").localeCompare(first.periodEnd ?? ""),
  );
  const [latest] = latestFirst;
  if (latest === undefined) {
    return NO_ENTITLEMENT;
  }

  const trialUsed = entitlements.some((entitlement) => entitlement.trialUsed);
  const current = latestFirst.find((entitlement) => hasPaidAccess(entitlement, now));
  return current ? { ...current, trialUsed } : { ...latest, state: "expired", trialUsed };
}

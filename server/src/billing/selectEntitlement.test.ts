import { type Entitlement, NO_ENTITLEMENT } from "@scamlight/contract";
import { describe, expect, it } from "vitest";

import { getDateInDays } from "../testing/dates";
import { selectEntitlement } from "./selectEntitlement";

const NOW = getDateInDays(0);

function buildEntitlement(state: Entitlement["state"], remainingDayCount: number): Entitlement {
  const periodEnd = getDateInDays(remainingDayCount).toISOString();
  return { plan: "annual", state, periodEnd, trialUsed: false };
}

describe("selectEntitlement", () => {
  it("returns NO_ENTITLEMENT for an install without subscriptions", () => {
    expect(selectEntitlement([], NOW)).toEqual(NO_ENTITLEMENT);
  });

  it.each([
    ["active", 0, "expired"],
    ["canceled", 1, "canceled"],
    ["canceled", -1, "expired"],
    ["past_due", -2, "past_due"],
    ["past_due", -3, "expired"],
  ] as const)("reports %s with %i days left as %s", (state, remainingDayCount, expectedState) => {
    const entitlement = selectEntitlement([buildEntitlement(state, remainingDayCount)], NOW);

    expect(entitlement.state).toBe(expectedState);
  });

  it("prefers a subscription with access to a refunded one that ends later", () => {
    const active = buildEntitlement("active", 10);

    expect(selectEntitlement([buildEntitlement("expired", 300), active], NOW)).toEqual(active);
  });

  it("prefers the later of two subscriptions with access", () => {
    const later = buildEntitlement("active", 300);

    expect(selectEntitlement([buildEntitlement("canceled", 10), later], NOW)).toEqual(later);
  });

  it("reports a trial used by an earlier subscription", () => {
    const earlier = { ...buildEntitlement("expired", -30), trialUsed: true };

    expect(selectEntitlement([earlier, buildEntitlement("active", 10)], NOW).trialUsed).toBe(true);
  });
});

import { describe, expect, it } from "vitest";

import { hasPaidAccess, isCheckAllowed } from "./access";
import { NO_ENTITLEMENT, type Entitlement } from "./entitlement";

const BEFORE_PERIOD_END = new Date("2027-03-09T23:59:59Z");
const PERIOD_END = new Date("2027-03-10T00:00:00Z");

function createEntitlement(state: Entitlement["state"]): Entitlement {
  return { plan: "annual", state, periodEnd: PERIOD_END.toISOString(), trialUsed: true };
}

describe("hasPaidAccess", () => {
  it.each(["trialing", "active", "canceled"] as const)("allows %s before periodEnd", (state) => {
    expect(hasPaidAccess(createEntitlement(state), BEFORE_PERIOD_END)).toBe(true);
  });

  it.each(["trialing", "active", "canceled"] as const)("denies %s at periodEnd", (state) => {
    expect(hasPaidAccess(createEntitlement(state), PERIOD_END)).toBe(false);
  });

  it("allows past_due within three days of periodEnd", () => {
    const now = new Date("2027-03-12T23:59:59Z");

    expect(hasPaidAccess(createEntitlement("past_due"), now)).toBe(true);
  });

  it("denies past_due three days after periodEnd", () => {
    const now = new Date("2027-03-13T00:00:00Z");

    expect(hasPaidAccess(createEntitlement("past_due"), now)).toBe(false);
  });

  it("denies expired even before periodEnd", () => {
    expect(hasPaidAccess(createEntitlement("expired"), BEFORE_PERIOD_END)).toBe(false);
  });
});

describe("isCheckAllowed", () => {
  it("allows the fifth free check", () => {
    const quota = { freeChecksUsed: 4, entitlement: NO_ENTITLEMENT };

    expect(isCheckAllowed(quota, BEFORE_PERIOD_END)).toBe(true);
  });

  it("denies the sixth check without a plan", () => {
    const quota = { freeChecksUsed: 5, entitlement: NO_ENTITLEMENT };

    expect(isCheckAllowed(quota, BEFORE_PERIOD_END)).toBe(false);
  });

  it("allows the sixth check with an active plan", () => {
    const quota = { freeChecksUsed: 5, entitlement: createEntitlement("active") };

    expect(isCheckAllowed(quota, BEFORE_PERIOD_END)).toBe(true);
  });
});

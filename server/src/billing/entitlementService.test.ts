import { randomUUID } from "node:crypto";

import { NO_ENTITLEMENT } from "@scamlight/contract";
import { afterEach, describe, expect, it, vi } from "vitest";

import { getDateInDays } from "../testing/dates";
import { setUpTestDatabase } from "../testing/testDatabase";
import { createBillingApi } from "./testing/billingApi";
import { startPlayStoreStub } from "./testing/playStoreStub";

const { database } = await setUpTestDatabase();
const playStore = await startPlayStoreStub();
const { entitlementService } = createBillingApi(database, {
  apple: null,
  google: playStore.verifier,
});
const { refreshEntitlement } = entitlementService;

async function addSubscriber(remainingDayCount: number) {
  const installIdHash = randomUUID();
  const purchase = playStore.addPurchase({ expiryTime: getDateInDays(remainingDayCount) });
  await entitlementService.submitReceipt(installIdHash, {
    billingProvider: "google",
    purchaseReceipt: purchase.purchaseToken,
  });
  return { installIdHash, purchase };
}

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

describe("refreshEntitlement", () => {
  it("returns NO_ENTITLEMENT for an install that never subscribed", async () => {
    expect(await refreshEntitlement(randomUUID())).toEqual(NO_ENTITLEMENT);
  });

  it("finds a renewal whose notification was missed", async () => {
    const { installIdHash, purchase } = await addSubscriber(-1);
    purchase.expiryTime = getDateInDays(29);

    expect(await refreshEntitlement(installIdHash)).toMatchObject({ state: "active" });
  });

  it("does not ask the store about a subscriber with access", async () => {
    const { installIdHash } = await addSubscriber(10);
    const getSubscription = vi.spyOn(playStore.verifier, "getSubscription");

    await refreshEntitlement(installIdHash);

    expect(getSubscription).not.toHaveBeenCalled();
  });

  it("asks the store once for concurrent calls", async () => {
    const { installIdHash } = await addSubscriber(-1);
    const getSubscription = vi.spyOn(playStore.verifier, "getSubscription");

    await Promise.all(Array.from({ length: 5 }, () => refreshEntitlement(installIdHash)));

    expect(getSubscription).toHaveBeenCalledTimes(1);
  });

  it.each([
    [4, "expired"],
    [5, "active"],
  ])("%i minutes after a refresh, reports a later renewal as %s", async (minuteCount, state) => {
    const { installIdHash, purchase } = await addSubscriber(-1);
    await refreshEntitlement(installIdHash);
    purchase.expiryTime = getDateInDays(29);
    vi.setSystemTime(Date.now() + minuteCount * 60_000);

    expect(await refreshEntitlement(installIdHash)).toMatchObject({ state });
  });

  it("returns the stored entitlement when the store is unreachable", async () => {
    const { installIdHash } = await addSubscriber(-1);
    playStore.failRequests("/subscriptionsv2/", "disconnect");

    expect(await refreshEntitlement(installIdHash)).toMatchObject({ state: "expired" });
  });
});

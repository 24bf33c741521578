import { describe, expect, it } from "vitest";

import { getDateInDays } from "../../testing/dates";
import { startPlayStoreStub } from "../testing/playStoreStub";

const playStore = await startPlayStoreStub();
const { verifyReceipt } = playStore.verifier;

describe("verifyReceipt", () => {
  it("returns the plan of the purchased product", async () => {
    const { purchaseToken } = playStore.addPurchase({ productId: "scamlight.annual" });

    const subscription = await verifyReceipt(purchaseToken);

    expect(subscription).toMatchObject({ plan: "annual", periodEnd: getDateInDays(30) });
  });

  it.each([
    [{ state: "ACTIVE" }, "active"],
    [{ state: "ACTIVE", isTrial: true }, "trialing"],
    [{ state: "CANCELED" }, "canceled"],
    [{ state: "CANCELED", isTrial: true }, "canceled"],
    [{ state: "IN_GRACE_PERIOD" }, "past_due"],
    [{ state: "ON_HOLD" }, "expired"],
    [{ state: "PAUSED" }, "expired"],
    [{ state: "EXPIRED" }, "expired"],
  ])("maps %j to %s", async (overrides, state) => {
    const { purchaseToken } = playStore.addPurchase(overrides);

    expect(await verifyReceipt(purchaseToken)).toMatchObject({ state });
  });

  it("excludes the grace period from periodEnd", async () => {
    const purchase = playStore.addPurchase({
      state: "IN_GRACE_PERIOD",
      expiryTime: getDateInDays(2),
    });

    const subscription = await verifyReceipt(purchase.purchaseToken);

    expect(subscription?.periodEnd).toEqual(getDateInDays(-1));
  });

  it.each([
    { state: "PENDING", expiryTime: undefined },
    { state: "PENDING_PURCHASE_CANCELED" },
    { productId: "scamlight.unknown" },
  ])("returns null for a purchase with %j", async (overrides) => {
    const { purchaseToken } = playStore.addPurchase(overrides);

    expect(await verifyReceipt(purchaseToken)).toBeNull();
  });

  it.each([400, 404, 410])("returns null when the API answers %i", async (statusCode) => {
    playStore.failRequests("/subscriptionsv2/", statusCode);

    expect(await verifyReceipt(playStore.addPurchase().purchaseToken)).toBeNull();
  });

  it.each(["..", "token\ud800", "two words"])(
    "does not send the malformed token %j",
    async (token) => {
      playStore.failRequests("/purchases/", 500);

      expect(await verifyReceipt(token)).toBeNull();
    },
  );

  it.each(["?copy=1", "#1", "/"])(
    "does not accept a valid token followed by %s",
    async (suffix) => {
      const { purchaseToken } = playStore.addPurchase();

      expect(await verifyReceipt(purchaseToken + suffix)).toBeNull();
    },
  );

  it.each([200, 401, 403, 500, "disconnect"] as const)(
    "throws 503 when the API answers %s without data",
    async (failure) => {
      playStore.failRequests("/subscriptionsv2/", failure);

      await expect(verifyReceipt("token")).rejects.toMatchObject({ statusCode: 503 });
    },
  );

  it("throws 503 when Google refuses the service account", async () => {
    playStore.failRequests("/oauth2.googleapis.com/token", 400);

    await expect(verifyReceipt("token")).rejects.toMatchObject({ statusCode: 503 });
  });

  it.each([{ isAcknowledged: true }, { state: "EXPIRED" }])(
    "requests no acknowledgement of a purchase with %j",
    async (overrides) => {
      const { purchaseToken } = playStore.addPurchase(overrides);

      expect(await verifyReceipt(purchaseToken)).toMatchObject({ acknowledgePurchase: null });
    },
  );
});

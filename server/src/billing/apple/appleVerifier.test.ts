import { describe, expect, it } from "vitest";

import { getDateInDays } from "../../testing/dates";
import { type AppleSubscription, startAppStoreStub } from "../testing/appStoreStub";
import { generateCertificateChain, signPayload } from "../testing/certificateChain";

const appStore = await startAppStoreStub();
const { verifier } = appStore;

async function verifyNewReceipt(overrides?: Partial<AppleSubscription>) {
  return verifier.verifyReceipt(await appStore.signReceipt(appStore.addSubscription(overrides)));
}

function verifyNotificationBody(body: unknown) {
  return verifier.verifyNotification({ body, authorizationHeader: undefined });
}

describe("verifyReceipt", () => {
  it("returns the plan of the purchased product", async () => {
    const subscription = await verifyNewReceipt({ transaction: { productId: "scamlight.annual" } });

    expect(subscription).toMatchObject({ plan: "annual", periodEnd: getDateInDays(30) });
  });

  it.each([
    [{ status: 1 }, "active"],
    [{ status: 1, transaction: { offerDiscountType: "FREE_TRIAL" } }, "trialing"],
    [{ status: 1, transaction: { offerDiscountType: "PAY_UP_FRONT" } }, "active"],
    [{ autoRenewStatus: 0 }, "canceled"],
    [{ autoRenewStatus: 0, transaction: { offerDiscountType: "FREE_TRIAL" } }, "canceled"],
    [{ status: 2 }, "expired"],
    [{ status: 3 }, "past_due"],
    [{ status: 4 }, "past_due"],
    [{ status: 5 }, "expired"],
  ])("maps %j to %s", async (overrides, state) => {
    expect(await verifyNewReceipt(overrides)).toMatchObject({ state });
  });

  it("reports a receipt signed before its refund as expired", async () => {
    const subscription = appStore.addSubscription();
    const receipt = await appStore.signReceipt(subscription);
    subscription.transaction.revocationDate = getDateInDays(0).getTime();

    const refunded = await verifier.verifyReceipt(receipt);

    expect(refunded).toMatchObject({ state: "expired", periodEnd: getDateInDays(0) });
  });

  it("verifies a sandbox receipt with the sandbox API", async () => {
    const subscription = await verifyNewReceipt({ transaction: { environment: "Sandbox" } });

    expect(subscription).toMatchObject({ state: "active", isSandbox: true });
  });

  it.each([
    { bundleId: "example.other" },
    { productId: "scamlight.unknown" },
    { environment: "Xcode" },
    { expiresDate: null },
  ])("returns null for a transaction with %j", async (transaction) => {
    expect(await verifyNewReceipt({ transaction })).toBeNull();
  });

  it("returns null for a forged copy of a real transaction", async () => {
    const { transaction } = appStore.addSubscription();
    const receipt = await signPayload(await generateCertificateChain(), transaction);

    expect(await verifier.verifyReceipt(receipt)).toBeNull();
  });

  it.each([
    ["subscription", { originalTransactionId: "1" }],
    ["renewal", { purchaseDate: getDateInDays(1).getTime() }],
  ])("throws 503 for a %s that the API does not list yet", async (_description, changes) => {
    const { transaction } = appStore.addSubscription({ status: 2 });
    const receipt = await signPayload(appStore.chain, { ...transaction, ...changes });

    await expect(verifier.verifyReceipt(receipt)).rejects.toMatchObject({ statusCode: 503 });
  });

  it.each([200, 401, 429, 500, "disconnect"] as const)(
    "throws 503 when the API answers %s without data",
    async (failure) => {
      appStore.failRequests("/inApps/", failure);

      await expect(verifyNewReceipt()).rejects.toMatchObject({ statusCode: 503 });
    },
  );
});

describe("getSubscription", () => {
  it("returns null for a subscription that the App Store does not know", async () => {
    expect(
      await verifier.getSubscription({ storeSubscriptionId: "1", isSandbox: false }),
    ).toBeNull();
  });

  it("throws 503 when the API returns another app's transaction", async () => {
    appStore.addSubscription({
      transaction: { originalTransactionId: "2", bundleId: "other.app" },
    });

    const result = verifier.getSubscription({ storeSubscriptionId: "2", isSandbox: false });

    await expect(result).rejects.toMatchObject({ statusCode: 503 });
  });
});

describe("verifyNotification", () => {
  it("accepts a sandbox notification, which has no appAppleId", async () => {
    const transaction = { originalTransactionId: "3", environment: "Sandbox" };
    const subscription = appStore.addSubscription({ transaction });
    const body = await appStore.signNotification("DID_RENEW", subscription, {
      appAppleId: undefined,
    });

    const reference = await verifyNotificationBody(body);

    expect(reference).toEqual({ storeSubscriptionId: "3", isSandbox: true });
  });

  it.each([{ bundleId: "example.other" }, { appAppleId: 1 }])(
    "throws 401 for a notification with %j",
    async (data) => {
      const body = await appStore.signNotification("DID_RENEW", appStore.addSubscription(), data);

      await expect(verifyNotificationBody(body)).rejects.toMatchObject({ statusCode: 401 });
    },
  );

  it("returns null for a notification without a transaction", async () => {
    const data = { signedTransactionInfo: undefined };
    const body = await appStore.signNotification("TEST", appStore.addSubscription(), data);

    expect(await verifyNotificationBody(body)).toBeNull();
  });

  it("returns null for a summary notification", async () => {
    const payload = { notificationType: "RENEWAL_EXTENSION", summary: {} };
    const signedPayload = await signPayload(appStore.chain, payload);

    expect(await verifyNotificationBody({ signedPayload })).toBeNull();
  });

  it("throws 401 for a receipt sent as a notification", async () => {
    const body = { signedPayload: await appStore.signReceipt(appStore.addSubscription()) };

    await expect(verifyNotificationBody(body)).rejects.toMatchObject({ statusCode: 401 });
  });
});

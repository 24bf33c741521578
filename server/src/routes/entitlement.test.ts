import { randomUUID } from "node:crypto";

import { NO_ENTITLEMENT } from "@scamlight/contract";
import { describe, expect, it } from "vitest";

import { startAppStoreStub } from "../billing/testing/appStoreStub";
import { createBillingApi } from "../billing/testing/billingApi";
import { startPlayStoreStub } from "../billing/testing/playStoreStub";
import { postCheck, repeatRequest } from "../testing/apiRequests";
import { getDateInDays } from "../testing/dates";
import { setUpTestDatabase } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const { database, databaseUrl } = await setUpTestDatabase();
const appStore = await startAppStoreStub();
const playStore = await startPlayStoreStub();
const api = createBillingApi(database, { apple: appStore.verifier, google: playStore.verifier });

describe("POST /entitlement", () => {
  it("returns the entitlement of an App Store trial", async () => {
    const transaction = {
      productId: "scamlight.annual",
      offerDiscountType: "FREE_TRIAL",
      expiresDate: getDateInDays(7).getTime(),
    };
    const receipt = await appStore.signReceipt(appStore.addSubscription({ transaction }));

    const response = await api.postReceipt(randomUUID(), "apple", receipt);

    expect(response.body).toEqual({
      plan: "annual",
      state: "trialing",
      periodEnd: getDateInDays(7).toISOString(),
      trialUsed: true,
    });
  });

  it("allows a subscriber's sixth check", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();
    await repeatRequest(5, () => postCheck(url, installId));

    await api.postReceipt(installId, "google", playStore.addPurchase().purchaseToken);

    const response = await postCheck(url, installId);
    expect(response).toMatchObject({ status: 200, body: { freeChecksUsed: 5 } });
  });

  it("acknowledges a Google Play purchase", async () => {
    const purchase = playStore.addPurchase();

    await api.postReceipt(randomUUID(), "google", purchase.purchaseToken);

    expect(purchase.isAcknowledged).toBe(true);
  });

  it("answers 503 when the acknowledgement fails", async () => {
    const { purchaseToken } = playStore.addPurchase();
    playStore.failRequests(":acknowledge", 500);

    const response = await api.postReceipt(randomUUID(), "google", purchaseToken);

    expect(response).toMatchObject({ status: 503, body: { errorCode: "service_unavailable" } });
  });

  it("records a purchase before acknowledging it", async () => {
    const installId = randomUUID();
    playStore.failRequests(":acknowledge", 500);

    await api.postReceipt(installId, "google", playStore.addPurchase().purchaseToken);

    expect(await api.getEntitlement(installId)).toMatchObject({ state: "active" });
  });

  it("restores a subscription to a new install", async () => {
    const { purchaseToken } = playStore.addPurchase();
    const newInstallId = randomUUID();
    await api.postReceipt(randomUUID(), "google", purchaseToken);

    await api.postReceipt(newInstallId, "google", purchaseToken);

    expect(await api.getEntitlement(newInstallId)).toMatchObject({ state: "active" });
  });

  it.each(["apple", "google"] as const)("answers 422 to a forged %s receipt", async (provider) => {
    const response = await api.postReceipt(randomUUID(), provider, "forged-receipt");

    expect(response).toMatchObject({ status: 422, body: { errorCode: "invalid_receipt" } });
  });

  it("grants nothing for another app's receipt", async () => {
    const installId = randomUUID();
    const subscription = appStore.addSubscription({ transaction: { bundleId: "example.other" } });

    await api.postReceipt(installId, "apple", await appStore.signReceipt(subscription));

    expect(await api.getEntitlement(installId)).toEqual(NO_ENTITLEMENT);
  });

  it("grants no access for a refunded receipt", async () => {
    const subscription = appStore.addSubscription();
    const receipt = await appStore.signReceipt(subscription);
    subscription.status = 5;

    const response = await api.postReceipt(randomUUID(), "apple", receipt);

    expect(response.body).toMatchObject({ state: "expired" });
  });

  it("answers 503 for a store that is not configured", async () => {
    const appleOnlyApi = createBillingApi(database, { apple: appStore.verifier, google: null });

    const response = await appleOnlyApi.postReceipt(randomUUID(), "google", "token");

    expect(response).toMatchObject({ status: 503, body: { errorCode: "service_unavailable" } });
  });

  it("answers 400 to an empty receipt", async () => {
    const response = await api.postReceipt(randomUUID(), "google", "");

    expect(response).toMatchObject({ status: 400, body: { errorCode: "invalid_request" } });
  });

  it("answers 401 without an install id", async () => {
    const response = await api.postReceipt("", "google", playStore.addPurchase().purchaseToken);

    expect(response).toMatchObject({ status: 401, body: { errorCode: "invalid_install_id" } });
  });
});

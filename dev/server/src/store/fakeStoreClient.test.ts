import { randomUUID } from "node:crypto";

import { NO_ENTITLEMENT } from "@scamlight/contract";
import express from "express";
import request from "supertest";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { createBillingApi } from "../../../../server/src/billing/testing/billingApi";
import { startLoopbackServer } from "../../../../server/src/testing/loopbackServer";
import { setUpTestDatabase } from "../../../../server/src/testing/testDatabase";
import { startTestServer } from "../../../../server/src/testing/testServer";
import { createApiClient } from "../../../../src/services/apiClient";
import { createBillingService } from "../../../../src/services/billingService";
import { createFakeStoreClient } from "../../../app/fakeStoreClient";
import { createFakeStore } from "./fakeStore";

vi.mock("react-native", () => ({ Linking: {} }));

const { database, databaseUrl } = await setUpTestDatabase();
const { storeVerifiers, createRouter } = await createFakeStore(database);
const storeRouter = createRouter(createBillingApi(database, storeVerifiers).entitlementService);

/** Returns functions that act on a new store account. */
async function setUpStoreAccount() {
  const storeAccountId = randomUUID();
  const devApiUrl = await startLoopbackServer(express().use("/dev/store", storeRouter));
  const { url } = await startTestServer(databaseUrl, { storeVerifiers });

  return {
    installApp(installId = randomUUID()) {
      return createBillingService({
        storeClient: createFakeStoreClient({ devApiUrl, storeAccountId }),
        apiClient: createApiClient(url, async () => installId),
      });
    },
    postControl(path: string, body?: object) {
      return request(devApiUrl)
        .post(`/dev/store${path}`)
        .send({ storeAccountId, ...body });
    },
  };
}

describe("BillingService with the fake store client", () => {
  it("offers a seven-day trial of the annual plan", async () => {
    const { installApp } = await setUpStoreAccount();

    expect(await installApp().getPlans()).toMatchObject([
      { plan: "monthly", displayPrice: "$4.99", trialDayCount: null },
      { plan: "annual", displayPrice: "$29.99", trialDayCount: 7 },
    ]);
  });

  it("starts the trial", async () => {
    const { installApp } = await setUpStoreAccount();

    const outcome = await installApp().purchase("annual", { withTrial: true });

    expect(outcome).toMatchObject({ entitlement: { state: "trialing", trialUsed: true } });
  });

  it("restores the plan to a new install id", async () => {
    const { installApp } = await setUpStoreAccount();
    await installApp().purchase("monthly", { withTrial: false });

    expect(await installApp().restore()).toMatchObject({ plan: "monthly", state: "active" });
  });

  it("restores nothing from an expired subscription", async () => {
    const { installApp, postControl } = await setUpStoreAccount();
    await postControl("/subscription", { state: "expired" });

    expect(await installApp().restore()).toEqual(NO_ENTITLEMENT);
  });

  it("rejects getPlans while the store is unavailable", async () => {
    const { installApp, postControl } = await setUpStoreAccount();
    await postControl("/settings", { isAvailable: false });

    await expect(installApp().getPlans()).rejects.toThrow("status 503");
  });

  it("calls the listener when a pending purchase is approved", async () => {
    const { installApp, postControl } = await setUpStoreAccount();
    const billing = installApp();
    const listener = vi.fn();
    onTestFinished(billing.addPurchaseListener(listener));
    await postControl("/settings", { nextOutcome: "pending" });
    await billing.purchase("monthly", { withTrial: false });

    await postControl("/approve");

    await expect.poll(() => listener, { timeout: 10_000 }).toHaveBeenCalled();
  });
});

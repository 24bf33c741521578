import { randomUUID } from "node:crypto";

import { NO_ENTITLEMENT } from "@scamlight/contract";
import express from "express";
import request from "supertest";
import { beforeEach, describe, expect, it } from "vitest";

import { createBillingApi } from "../../../../server/src/billing/testing/billingApi";
import { getDateInDays } from "../../../../server/src/testing/dates";
import { setUpTestDatabase } from "../../../../server/src/testing/testDatabase";
import { createFakeStore } from "./fakeStore";

const { database } = await setUpTestDatabase();
const fakeStore = await createFakeStore(database);
const api = createBillingApi(database, fakeStore.storeVerifiers);
const storeApp = express().use(fakeStore.createRouter(api.entitlementService));

function postToStore(path: string, body?: object) {
  return request(storeApp).post(path).send(body);
}

async function getFromStore(path: string) {
  return (await request(storeApp).get(path)).body;
}

function purchaseTrial(storeAccountId = "tester") {
  return postToStore(`/accounts/${storeAccountId}/purchases`, { offerToken: "annual-trial" });
}

async function subscribeNewInstall(storeAccountId?: string): Promise<string> {
  const installId = randomUUID();
  const { body } = await purchaseTrial(storeAccountId);
  await api.postReceipt(installId, "apple", body.purchase.receipt);
  return installId;
}

beforeEach(async () => {
  await postToStore("/reset");
});

describe("a purchase", () => {
  it("grants a plan through the production entitlement service", async () => {
    const installId = await subscribeNewInstall();

    expect(await api.getEntitlement(installId)).toMatchObject({
      plan: "annual",
      state: "trialing",
    });
  });

  it("uses up the account's trial", async () => {
    await purchaseTrial();

    const offers = await getFromStore("/accounts/tester/offers");

    expect(offers).toMatchObject([{ trialPeriod: null }, { trialPeriod: null }]);
  });

  it("remains restorable after it is finished", async () => {
    const { purchase } = (await purchaseTrial()).body;

    await postToStore(`/accounts/tester/purchases/${purchase.transactionId}/finish`);

    const purchases = await getFromStore("/accounts/tester/purchases");
    expect(purchases).toMatchObject({ currentPurchases: [purchase], unfinishedPurchases: [] });
  });

  it("survives a restart of the dev server", async () => {
    const { purchase } = (await purchaseTrial()).body;

    const { storeVerifiers } = await createFakeStore(database);

    const subscription = await storeVerifiers.apple?.verifyReceipt(purchase.receipt);
    expect(subscription).toMatchObject({ state: "trialing" });
  });
});

describe("the verifier", () => {
  it("rejects a receipt that the fake store did not issue", async () => {
    expect(await api.postReceipt(randomUUID(), "apple", randomUUID())).toMatchObject({
      status: 422,
    });
  });

  it("rejects a notification that the fake store did not send", async () => {
    expect(await request(api.app).post("/webhooks/apple")).toMatchObject({ status: 401 });
  });
});

describe("POST /settings", () => {
  it.each([
    ["canceled", { body: { status: "canceled" } }],
    ["pending", { body: { status: "pending" } }],
    ["failed", { status: 503 }],
  ])("makes the next purchase %s", async (nextOutcome, expectedResponse) => {
    await postToStore("/settings", { storeAccountId: "tester", nextOutcome });

    expect(await purchaseTrial()).toMatchObject(expectedResponse);
  });

  it("applies nextOutcome to one purchase", async () => {
    await postToStore("/settings", { nextOutcome: "failed" });
    await purchaseTrial();

    expect((await purchaseTrial()).body.status).toBe("purchased");
  });

  it("applies a setting without storeAccountId to a later account", async () => {
    await postToStore("/settings", { isAvailable: false });

    expect(await purchaseTrial("later")).toMatchObject({ status: 503 });
  });

  it("leaves other accounts unchanged", async () => {
    await postToStore("/settings", { storeAccountId: "tester", isAvailable: false });

    expect(await purchaseTrial("other")).toMatchObject({ status: 200 });
  });
});

describe("POST /approve", () => {
  it("delivers a pending purchase as unfinished", async () => {
    await postToStore("/settings", { nextOutcome: "pending" });
    await purchaseTrial();

    await postToStore("/approve", { storeAccountId: "tester" });

    const purchases = await getFromStore("/accounts/tester/purchases");
    expect(purchases.unfinishedPurchases).toHaveLength(1);
  });
});

describe("POST /subscription", () => {
  it.each(["active", "past_due", "canceled", "expired"])(
    "changes the entitlement to %s at once",
    async (state) => {
      const installId = await subscribeNewInstall();

      await postToStore("/subscription", { state });

      expect(await api.getEntitlement(installId)).toMatchObject({ state });
    },
  );

  it("sets periodEnd", async () => {
    const installId = await subscribeNewInstall();
    const periodEnd = getDateInDays(-2).toISOString();

    await postToStore("/subscription", { state: "past_due", periodEnd });

    expect(await api.getEntitlement(installId)).toMatchObject({ periodEnd });
  });

  it.each([
    ["tester", 1],
    [undefined, 0],
  ])("with storeAccountId %s, creates %i subscriptions", async (storeAccountId, expectedCount) => {
    await postToStore("/subscription", { storeAccountId, state: "active" });

    const purchases = await getFromStore("/accounts/tester/purchases");
    expect(purchases.currentPurchases).toHaveLength(expectedCount);
  });
});

describe("POST /reset", () => {
  it("removes the entitlement of the selected account only", async () => {
    const installIds = [await subscribeNewInstall("tester"), await subscribeNewInstall("other")];

    await postToStore("/reset", { storeAccountId: "tester" });

    const entitlements = await Promise.all(installIds.map(api.getEntitlement));
    expect(entitlements).toMatchObject([NO_ENTITLEMENT, { state: "trialing" }]);
  });
});

import { randomUUID } from "node:crypto";

import request from "supertest";
import { describe, expect, it } from "vitest";

import { startAppStoreStub } from "../billing/testing/appStoreStub";
import { createBillingApi } from "../billing/testing/billingApi";
import { generateCertificateChain, signPayload } from "../billing/testing/certificateChain";
import {
  buildPushBody,
  signPushHeader,
  startPlayStoreStub,
} from "../billing/testing/playStoreStub";
import { getDateInDays } from "../testing/dates";
import { setUpTestDatabase } from "../testing/testDatabase";

const { database } = await setUpTestDatabase();
const appStore = await startAppStoreStub();
const playStore = await startPlayStoreStub();
const api = createBillingApi(database, { apple: appStore.verifier, google: playStore.verifier });

describe("POST /webhooks/apple", () => {
  async function addSubscriber() {
    const installId = randomUUID();
    const subscription = appStore.addSubscription();
    await api.postReceipt(installId, "apple", await appStore.signReceipt(subscription));
    return { installId, subscription };
  }

  function postNotification(body?: object) {
    return request(api.app).post("/webhooks/apple").send(body);
  }

  it("extends periodEnd on DID_RENEW", async () => {
    const { installId, subscription } = await addSubscriber();
    subscription.transaction.expiresDate = getDateInDays(60).getTime();

    await postNotification(await appStore.signNotification("DID_RENEW", subscription));

    expect((await api.getEntitlement(installId)).periodEnd).toBe(getDateInDays(60).toISOString());
  });

  it.each([
    ["past_due", "DID_FAIL_TO_RENEW", { status: 3 }],
    ["canceled", "DID_CHANGE_RENEWAL_STATUS", { autoRenewStatus: 0 }],
    ["expired", "EXPIRED", { status: 2 }],
    ["expired", "REFUND", { status: 5 }],
  ])("sets the state %s on %s", async (state, notificationType, changes) => {
    const { installId, subscription } = await addSubscriber();
    Object.assign(subscription, changes);

    await postNotification(await appStore.signNotification(notificationType, subscription));

    expect(await api.getEntitlement(installId)).toMatchObject({ state });
  });

  it("keeps a refund when an earlier renewal arrives late", async () => {
    const { installId, subscription } = await addSubscriber();
    const renewal = await appStore.signNotification("DID_RENEW", subscription);
    subscription.status = 5;
    await postNotification(await appStore.signNotification("REFUND", subscription));

    await postNotification(renewal);

    expect(await api.getEntitlement(installId)).toMatchObject({ state: "expired" });
  });

  it("accepts concurrent duplicates of a first notification", async () => {
    const body = await appStore.signNotification("SUBSCRIBED", appStore.addSubscription());

    const responses = await Promise.all([postNotification(body), postNotification(body)]);

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it("answers 401 to a forged notification", async () => {
    const forgedChain = await generateCertificateChain();
    const signedPayload = await signPayload(forgedChain, { notificationType: "TEST" });

    const response = await postNotification({ signedPayload });

    expect(response).toMatchObject({ status: 401, body: { errorCode: "invalid_signature" } });
  });

  it("answers 401 without a body", async () => {
    expect(await postNotification()).toMatchObject({ status: 401 });
  });
});

describe("POST /webhooks/google", () => {
  async function addSubscriber() {
    const installId = randomUUID();
    const purchase = playStore.addPurchase();
    await api.postReceipt(installId, "google", purchase.purchaseToken);
    return { installId, purchase };
  }

  async function postNotification(purchaseToken: string, fieldName = "subscriptionNotification") {
    const authorizationHeader = await signPushHeader();
    return request(api.app)
      .post("/webhooks/google")
      .set("Authorization", authorizationHeader)
      .send(buildPushBody({ [fieldName]: { purchaseToken } }));
  }

  it.each([
    [
      "a renewal",
      { expiryTime: getDateInDays(60) },
      { periodEnd: getDateInDays(60).toISOString() },
    ],
    ["a failed renewal", { state: "IN_GRACE_PERIOD" }, { state: "past_due" }],
    ["a cancellation", { state: "CANCELED" }, { state: "canceled" }],
    ["an expiry", { state: "EXPIRED" }, { state: "expired" }],
  ])("records %s", async (_description, changes, expectedEntitlement) => {
    const { installId, purchase } = await addSubscriber();
    Object.assign(purchase, changes);

    await postNotification(purchase.purchaseToken);

    expect(await api.getEntitlement(installId)).toMatchObject(expectedEntitlement);
  });

  it("ends access when a revoked purchase is voided", async () => {
    const { installId, purchase } = await addSubscriber();
    purchase.state = "EXPIRED";

    await postNotification(purchase.purchaseToken, "voidedPurchaseNotification");

    expect(await api.getEntitlement(installId)).toMatchObject({ state: "expired" });
  });

  it.each([
    ["ACTIVE", "annual"],
    ["PENDING_PURCHASE_CANCELED", "monthly"],
  ])("after a plan change in state %s, reports the %s plan", async (state, plan) => {
    const { installId, purchase } = await addSubscriber();
    const successor = playStore.addPurchase({
      state,
      productId: "scamlight.annual",
      linkedPurchaseToken: purchase.purchaseToken,
    });

    await postNotification(successor.purchaseToken);

    expect(await api.getEntitlement(installId)).toMatchObject({ plan, state: "active" });
  });

  it("leaves a purchase unacknowledged until an install submits it", async () => {
    const purchase = playStore.addPurchase();

    const response = await postNotification(purchase.purchaseToken);

    expect(response.status).toBe(204);
    expect(purchase.isAcknowledged).toBe(false);
  });

  it("answers 503 while the store's API is unavailable", async () => {
    playStore.failRequests("/subscriptionsv2/", 500);

    expect(await postNotification("token")).toMatchObject({ status: 503 });
  });

  it("answers 401 without a bearer token", async () => {
    const response = await request(api.app).post("/webhooks/google").send(buildPushBody({}));

    expect(response).toMatchObject({ status: 401, body: { errorCode: "invalid_signature" } });
  });
});

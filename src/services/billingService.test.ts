import { type Entitlement, NO_ENTITLEMENT } from "@scamlight/contract";

import { ApiError } from "./apiClient";
import { createBillingService } from "./billingService";
import type { StoreClient, StoreOffer } from "./storeClient";

const MONTHLY_PRICE = { displayPrice: "£3.99", price: 3.99, currencyCode: "GBP" };
const ANNUAL_PRICE = { displayPrice: "£24.99", price: 24.99, currencyCode: "GBP" };
const BASE_OFFERS: StoreOffer[] = [
  { ...MONTHLY_PRICE, productId: "scamlight.monthly", offerToken: "month", trialPeriod: null },
  { ...ANNUAL_PRICE, productId: "scamlight.annual", offerToken: "year", trialPeriod: null },
];
const TRIAL_OFFER = { ...BASE_OFFERS[1], offerToken: "trial", trialPeriod: "P1W" };
const PURCHASE = { transactionId: "1001", receipt: "signed-receipt" };
const ACTIVE: Entitlement = {
  plan: "annual",
  state: "active",
  periodEnd: "2020-01-01T00:00:00.000Z",
  trialUsed: false,
};

function setUpBilling() {
  const storeClient = {
    billingProvider: "google",
    getOffers: jest.fn().mockResolvedValue([...BASE_OFFERS, TRIAL_OFFER]),
    purchase: jest.fn().mockResolvedValue({ status: "purchased", purchase: PURCHASE }),
    getCurrentPurchases: jest.fn().mockResolvedValue([]),
    getUnfinishedPurchases: jest.fn().mockResolvedValue([PURCHASE]),
    finishPurchase: jest.fn(),
    syncPurchases: jest.fn(),
    openSubscriptionManagement: jest.fn(),
    addListener: jest.fn(),
  } satisfies StoreClient;
  const apiClient = {
    getQuota: jest.fn().mockResolvedValue({ freeChecksUsed: 5, entitlement: NO_ENTITLEMENT }),
    submitReceipt: jest.fn().mockResolvedValue(ACTIVE),
  };
  return { storeClient, apiClient, billing: createBillingService({ storeClient, apiClient }) };
}

describe("getPlans", () => {
  it("returns each plan with the store's price", async () => {
    const { billing } = setUpBilling();

    expect(await billing.getPlans()).toEqual([
      { plan: "monthly", ...MONTHLY_PRICE, trialDayCount: null },
      { plan: "annual", ...ANNUAL_PRICE, trialDayCount: 7 },
    ]);
  });

  it("rejects when the store lists no plan", async () => {
    const { billing, storeClient } = setUpBilling();
    storeClient.getOffers.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toThrow("no offer");
  });
});

describe("purchase", () => {
  it("returns the server's entitlement whatever the device clock says", async () => {
    const { billing } = setUpBilling();

    const outcome = await billing.purchase("annual", { withTrial: false });

    expect(outcome).toEqual({ status: "purchased", entitlement: ACTIVE });
  });

  it.each([
    [true, "trial"],
    [false, "year"],
  ])("with withTrial %s, buys the offer %s", async (withTrial, offerToken) => {
    const { billing, storeClient } = setUpBilling();

    await billing.purchase("annual", { withTrial });

    expect(storeClient.purchase).toHaveBeenCalledWith("scamlight.annual", offerToken);
  });

  it("opens no payment sheet when the requested trial is no longer offered", async () => {
    const { billing, storeClient } = setUpBilling();
    storeClient.getOffers.mockResolvedValue(BASE_OFFERS);

    await billing.purchase("annual", { withTrial: true });

    expect(storeClient.purchase).not.toHaveBeenCalled();
  });

  it("restores an owned subscription instead of selling a second one", async () => {
    const { billing, storeClient } = setUpBilling();
    storeClient.getCurrentPurchases.mockResolvedValue([PURCHASE]);

    const outcome = await billing.purchase("monthly", { withTrial: false });

    expect(outcome).toEqual({ status: "purchased", entitlement: ACTIVE });
    expect(storeClient.purchase).not.toHaveBeenCalled();
  });

  it.each(["canceled", "pending"])("passes on the store's status %s", async (status) => {
    const { billing, storeClient } = setUpBilling();
    storeClient.purchase.mockResolvedValue({ status });

    expect(await billing.purchase("annual", { withTrial: true })).toEqual({ status });
  });

  it("fails when the store reports an error", async () => {
    const { billing, storeClient } = setUpBilling();
    storeClient.purchase.mockRejectedValue(new Error("responseCode 3"));

    expect(await billing.purchase("annual", { withTrial: true })).toEqual({ status: "failed" });
  });

  it("fails when the store delivers an expired transaction", async () => {
    const { billing, apiClient } = setUpBilling();
    apiClient.submitReceipt.mockResolvedValue({ ...ACTIVE, state: "expired" });

    expect(await billing.purchase("annual", { withTrial: true })).toEqual({ status: "failed" });
  });

  it.each([
    ["offline", "unconfirmed"],
    ["timeout", "unconfirmed"],
    ["service_unavailable", "unconfirmed"],
    ["invalid_receipt", "failed"],
  ] as const)("leaves the purchase unfinished after %s, with status %s", async (code, status) => {
    const { billing, apiClient, storeClient } = setUpBilling();
    apiClient.submitReceipt.mockRejectedValue(new ApiError(code));

    expect(await billing.purchase("annual", { withTrial: true })).toEqual({ status });
    expect(storeClient.finishPurchase).not.toHaveBeenCalled();
  });
});

describe("submitUnfinishedPurchases", () => {
  it("finishes a purchase that the server recorded", async () => {
    const { billing, storeClient } = setUpBilling();

    await billing.submitUnfinishedPurchases();

    expect(storeClient.finishPurchase).toHaveBeenCalledWith("1001");
  });

  it("returns null when every purchase is finished", async () => {
    const { billing, storeClient } = setUpBilling();
    storeClient.getUnfinishedPurchases.mockResolvedValue([]);

    expect(await billing.submitUnfinishedPurchases()).toBeNull();
  });

  it("submits a purchase again after the server was unreachable", async () => {
    const { billing, apiClient } = setUpBilling();
    apiClient.submitReceipt.mockRejectedValueOnce(new ApiError("offline"));
    await billing.purchase("annual", { withTrial: true });

    expect(await billing.submitUnfinishedPurchases()).toEqual(ACTIVE);
  });

  it("continues past a rejected receipt", async () => {
    const { billing, apiClient, storeClient } = setUpBilling();
    const rejectedPurchase = { transactionId: "1000", receipt: "unknown-receipt" };
    storeClient.getUnfinishedPurchases.mockResolvedValue([rejectedPurchase, PURCHASE]);
    apiClient.submitReceipt.mockRejectedValueOnce(new ApiError("invalid_receipt"));

    expect(await billing.submitUnfinishedPurchases()).toEqual(ACTIVE);
  });

  it("sends one request for concurrent calls", async () => {
    const { billing, apiClient } = setUpBilling();

    await Promise.all([billing.submitUnfinishedPurchases(), billing.submitUnfinishedPurchases()]);

    expect(apiClient.submitReceipt.mock.calls).toEqual([
      [{ billingProvider: "google", purchaseReceipt: "signed-receipt" }],
    ]);
  });
});

describe("restore", () => {
  it("restores a subscription on the device without a sign-in prompt", async () => {
    const { billing, storeClient } = setUpBilling();
    storeClient.getCurrentPurchases.mockResolvedValue([PURCHASE]);

    expect(await billing.restore()).toEqual(ACTIVE);
    expect(storeClient.syncPurchases).not.toHaveBeenCalled();
  });

  it("restores a subscription that appears only after a sync", async () => {
    const { billing, storeClient } = setUpBilling();
    storeClient.syncPurchases.mockImplementation(() => {
      storeClient.getCurrentPurchases.mockResolvedValue([PURCHASE]);
    });

    expect(await billing.restore()).toEqual(ACTIVE);
  });

  it("returns the server's entitlement when the store account owns nothing", async () => {
    const { billing } = setUpBilling();

    expect(await billing.restore()).toEqual(NO_ENTITLEMENT);
  });

  it("rejects when the server is unreachable", async () => {
    const { billing, apiClient, storeClient } = setUpBilling();
    storeClient.getCurrentPurchases.mockResolvedValue([PURCHASE]);
    apiClient.submitReceipt.mockRejectedValue(new ApiError("offline"));

    await expect(billing.restore()).rejects.toMatchObject({ code: "offline" });
  });
});

describe("addPurchaseListener", () => {
  it("returns a function that removes the store's listener", () => {
    const { billing, storeClient } = setUpBilling();
    const subscription = { remove: jest.fn() };
    storeClient.addListener.mockReturnValue(subscription);
    const removeListener = billing.addPurchaseListener(jest.fn());

    removeListener();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe("openSubscriptionManagement", () => {
  it("opens the store's page for the plan's product", async () => {
    const { billing, storeClient } = setUpBilling();

    await billing.openSubscriptionManagement("monthly");

    expect(storeClient.openSubscriptionManagement).toHaveBeenCalledWith("scamlight.monthly");
  });
});

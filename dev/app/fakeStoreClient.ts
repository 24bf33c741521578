import { Linking } from "react-native";

import type {
  StoreClient,
  StoreOffer,
  StorePurchase,
  StorePurchaseResult,
} from "../../src/services/storeClient";

const APPROVAL_POLL_INTERVAL_MS = 1000;

type FakeStoreClientOptions = { devApiUrl: string; storeAccountId: string };

type AccountPurchases = {
  currentPurchases: StorePurchase[];
  unfinishedPurchases: StorePurchase[];
  hasPendingPurchase: boolean;
};

/** Purchases are kept on the dev server under storeAccountId, so they survive a reinstall. */
export function createFakeStoreClient({
  devApiUrl,
  storeAccountId,
}: FakeStoreClientOptions): StoreClient {
  const accountUrl = `${devApiUrl}/dev/store/accounts/${encodeURIComponent(storeAccountId)}`;
  let isAwaitingApproval = false;

  async function sendRequest(
    method: "GET" | "POST",
    path: string,
    body?: object,
  ): Promise<Response> {
    const response = await fetch(`${accountUrl}${path}`, {
      method,
      headers: body && { "Content-Type": "application/json" },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`The fake store answered ${method} ${path} with status ${response.status}.`);
    }
    return response;
  }

  async function getPurchases(): Promise<AccountPurchases> {
    const response = await sendRequest("GET", "/purchases");
    const purchases: AccountPurchases = await response.json();
    isAwaitingApproval = purchases.hasPendingPurchase;
    return purchases;
  }

  async function pollForApproval(listener: () => void): Promise<void> {
    // A failed request is repeated at the next interval.
    const purchases = isAwaitingApproval ? await getPurchases().catch(() => null) : null;
    if (purchases?.hasPendingPurchase === false) {
      listener();
    }
  }

  return {
    billingProvider: "apple",

    async getOffers(productIds) {
      const response = await sendRequest("GET", "/offers");
      const offers: StoreOffer[] = await response.json();
      return offers.filter(({ productId }) => productIds.includes(productId));
    },

    async purchase(_productId, offerToken) {
      const response = await sendRequest("POST", "/purchases", { offerToken });
      const result: StorePurchaseResult = await response.json();
      isAwaitingApproval ||= result.status === "pending";
      return result;
    },

    getCurrentPurchases: async () => (await getPurchases()).currentPurchases,
    getUnfinishedPurchases: async () => (await getPurchases()).unfinishedPurchases,

    async finishPurchase(transactionId) {
      await sendRequest("POST", `/purchases/${transactionId}/finish`);
    },

    async syncPurchases() {
      await getPurchases();
    },

    openSubscriptionManagement: () => Linking.openURL(`${devApiUrl}/dev`),

    addListener(_eventName, listener) {
      const timer = setInterval(() => pollForApproval(listener), APPROVAL_POLL_INTERVAL_MS);
      return { remove: () => clearInterval(timer) };
    },
  };
}

import { gaxios, JWT } from "google-auth-library";
import { z } from "zod";

import type { GoogleConfig } from "../storeConfig";
import { createStoreError } from "../storeError";
import { STORE_TIMEOUT_MS } from "../storeVerifier";

const API_NAME = "Google Play Developer API";
const APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications";

/** Responses to a token that is malformed, belongs to another app, or expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];

/** Printable ASCII. The first character excludes the path segments "." and "..". */
const PURCHASE_TOKEN_PATTERN = /^[\w-][!-~]{0,1999}$/;

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      /** Absent until the item has been paid for. */
      expiryTime: z.iso.datetime({ offset: true }).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});
export type SubscriptionPurchase = z.infer<typeof subscriptionPurchaseSchema>;

type PlayDeveloperApi = {
  /** Returns null if Google Play does not know purchaseToken in this app. */
  getPurchase(purchaseToken: string): Promise<SubscriptionPurchase | null>;
  acknowledgePurchase(productId: string, purchaseToken: string): Promise<void>;
};

export function createPlayDeveloperApi(
  config: GoogleConfig,
  fetchUrl: typeof fetch,
): PlayDeveloperApi {
  const client = new JWT({
    email: config.clientEmail,
    key: config.privateKey,
    scopes: ["https://www.googleapis.com/auth/androidpublisher"],
    transporterOptions: { fetchImplementation: fetchUrl, timeout: STORE_TIMEOUT_MS },
  });

  /** Resolves with any response of the API. Rejects if it is unreachable or sign-in fails. */
  async function sendRequest(method: "GET" | "POST", path: string): Promise<gaxios.GaxiosResponse> {
    const url = `${APPLICATIONS_URL}/${config.packageName}/purchases/${path}`;
    try {
      return await client.request({ method, url, validateStatus: () => true });
    } catch (error) {
      throw createStoreError(
        API_NAME,
        error instanceof gaxios.GaxiosError ? error.status : undefined,
      );
    }
  }

  return {
    async getPurchase(purchaseToken) {
      if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
        return null;
      }

      const path = `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await sendRequest("GET", path);
      if (UNKNOWN_TOKEN_STATUS_CODES.includes(response.status)) {
        return null;
      }

      const purchase = subscriptionPurchaseSchema.safeParse(response.data);
      if (!response.ok || !purchase.success) {
        throw createStoreError(API_NAME, response.status);
      }
      return purchase.data;
    },

    async acknowledgePurchase(productId, purchaseToken) {
      const path = `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await sendRequest("POST", `${path}:acknowledge`);
      if (!response.ok) {
        throw createStoreError(API_NAME, response.status);
      }
    },
  };
}

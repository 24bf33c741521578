import { createPrivateKey } from "node:crypto";

import { SignJWT } from "jose";
import { z } from "zod";

import type { AppleConfig } from "../storeConfig";
import { createStoreError } from "../storeError";
import { STORE_TIMEOUT_MS, type SubscriptionReference } from "../storeVerifier";

const API_NAME = "App Store Server API";
const PRODUCTION_ORIGIN = "https://api.storekit.apple.com";
const SANDBOX_ORIGIN = "https://api.storekit-sandbox.apple.com";

const subscriptionStatusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.int(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionStatusSchema) })),
});

type AppStoreApi = {
  /** Returns null if the App Store does not know reference. */
  getSubscriptionStatus(reference: SubscriptionReference): Promise<SubscriptionStatus | null>;
};

export function createAppStoreApi(config: AppleConfig, fetchUrl: typeof fetch): AppStoreApi {
  const privateKey = createPrivateKey(config.privateKey);

  function createBearerToken(): Promise<string> {
    return new SignJWT({ bid: config.bundleId })
      .setProtectedHeader({ alg: "ES256", kid: config.keyId, typ: "JWT" })
      .setIssuer(config.issuerId)
      .setAudience("appstoreconnect-v1")
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(privateKey);
  }

  return {
    async getSubscriptionStatus({ storeSubscriptionId, isSandbox }) {
      const origin = isSandbox ? SANDBOX_ORIGIN : PRODUCTION_ORIGIN;
      const response = await fetchUrl(`${origin}/inApps/v1/subscriptions/${storeSubscriptionId}`, {
        headers: { Authorization: `Bearer ${await createBearerToken()}` },
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      }).catch(() => {
        throw createStoreError(API_NAME);
      });

      const body = statusResponseSchema.safeParse(await response.json().catch(() => null));
      if (response.status === 404) {
        return null;
      }
      if (!response.ok || !body.success) {
        throw createStoreError(API_NAME, response.status);
      }

      // The response lists every subscription that the customer has in this app.
      const statuses = body.data.data.flatMap((group) => group.lastTransactions);
      return (
        statuses.find((status) => status.originalTransactionId === storeSubscriptionId) ?? null
      );
    },
  };
}

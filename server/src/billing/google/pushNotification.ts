import { OAuth2Client } from "google-auth-library";
import { z } from "zod";

import { HttpError } from "../../httpError";
import type { GoogleConfig } from "../storeConfig";
import { STORE_TIMEOUT_MS, type StoreVerifier } from "../storeVerifier";

const pushBodySchema = z.object({ message: z.object({ data: z.string() }) });

const purchaseEventSchema = z.object({ purchaseToken: z.string() });

const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema.optional(),
  voidedPurchaseNotification: purchaseEventSchema.optional(),
});
type DeveloperNotification = z.infer<typeof developerNotificationSchema>;

/** Returns a function that verifies a real-time developer notification pushed by Pub/Sub. */
export function createPushVerifier(
  config: GoogleConfig,
  fetchUrl: typeof fetch,
): StoreVerifier["verifyNotification"] {
  const client = new OAuth2Client({
    transporterOptions: { fetchImplementation: fetchUrl, timeout: STORE_TIMEOUT_MS },
  });

  /** Any Google account can obtain a token for any audience, so the email identifies the sender. */
  async function isPushToken(idToken: string): Promise<boolean> {
    try {
      const ticket = await client.verifyIdToken({ idToken, audience: config.pushAudience });
      const claims = ticket.getPayload();
      return claims?.email_verified === true && claims.email === config.pushEmail;
    } catch {
      return false;
    }
  }

  return async ({ body, authorizationHeader }) => {
    const idToken = authorizationHeader?.match(/^Bearer (\S+)$/)?.[1];
    if (idToken === undefined || !(await isPushToken(idToken))) {
      throw new HttpError(401, "invalid_signature", "The bearer token failed verification.");
    }

    const notification = parseNotification(body);
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    if (event === undefined || notification.packageName !== config.packageName) {
      return null;
    }
    return { storeSubscriptionId: event.purchaseToken, isSandbox: false };
  };
}

function parseNotification(body: unknown): DeveloperNotification {
  try {
    const json = Buffer.from(pushBodySchema.parse(body).message.data, "base64").toString();
    return developerNotificationSchema.parse(JSON.parse(json));
  } catch {
    const message = "message.data must be a base64-encoded DeveloperNotification.";
    throw new HttpError(400, "invalid_request", message);
  }
}

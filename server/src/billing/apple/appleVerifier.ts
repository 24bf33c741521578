import { z } from "zod";

import { HttpError } from "../../httpError";
import type { AppleConfig } from "../storeConfig";
import {
  findPlan,
  type StoreSubscription,
  type StoreVerifier,
  type SubscriptionReference,
  type SubscriptionState,
} from "../storeVerifier";
import { createAppStoreApi } from "./appStoreApi";
import { verifySignedPayload } from "./signedPayload";

const STATUS_ACTIVE = 1;
const STATUS_BILLING_RETRY = 3;
const STATUS_GRACE_PERIOD = 4;
const AUTO_RENEW_OFF = 0;

const environmentSchema = z.enum(["Production", "Sandbox"]);

const transactionSchema = z.object({
  bundleId: z.string(),
  environment: environmentSchema,
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  offerDiscountType: z.string().optional(),
});
type Transaction = z.infer<typeof transactionSchema>;

const renewalInfoSchema = z.object({ autoRenewStatus: z.int() });

const notificationBodySchema = z.object({ signedPayload: z.string() });

const notificationSchema = z.object({
  notificationType: z.string(),
  data: z
    .object({
      bundleId: z.string(),
      environment: environmentSchema,
      /** Absent in the sandbox. */
      appAppleId: z.number().optional(),
      signedTransactionInfo: z.string().optional(),
    })
    .optional(),
});

type VerifiedStatus = { status: number; autoRenewStatus: number; transaction: Transaction };

/** rootFingerprint is the SHA-256, in hexadecimal, of the only trusted root certificate. */
export function createAppleVerifier(
  config: AppleConfig,
  rootFingerprint: string,
  fetchUrl: typeof fetch,
): StoreVerifier {
  const appStoreApi = createAppStoreApi(config, fetchUrl);

  async function decodePayload<Payload>(
    jws: string,
    schema: z.ZodType<Payload>,
  ): Promise<Payload | null> {
    return schema.safeParse(await verifySignedPayload(jws, rootFingerprint)).data ?? null;
  }

  async function decodeTransaction(jws: string): Promise<Transaction | null> {
    const transaction = await decodePayload(jws, transactionSchema);
    return transaction?.bundleId === config.bundleId ? transaction : null;
  }

  async function getStatus(reference: SubscriptionReference): Promise<VerifiedStatus | null> {
    const response = await appStoreApi.getSubscriptionStatus(reference);
    if (response === null) {
      return null;
    }

    const transaction = await decodeTransaction(response.signedTransactionInfo);
    const renewalInfo = await decodePayload(response.signedRenewalInfo, renewalInfoSchema);
    if (transaction === null || renewalInfo === null) {
      const message = "The App Store Server API returned data that failed verification.";
      throw new HttpError(503, "service_unavailable", message);
    }
    return { status: response.status, autoRenewStatus: renewalInfo.autoRenewStatus, transaction };
  }

  return {
    async verifyReceipt(receipt) {
      const transaction = await decodeTransaction(receipt);
      if (transaction === null || findPlan(transaction.productId) === undefined) {
        return null;
      }

      // A signed transaction still verifies after a refund, so the state comes from the API.
      const status = await getStatus(getReference(transaction));
      if (status === null || status.transaction.purchaseDate < transaction.purchaseDate) {
        const message = "The App Store Server API does not list the transaction yet.";
        throw new HttpError(503, "service_unavailable", message);
      }
      return buildSubscription(status);
    },

    async getSubscription(reference) {
      const status = await getStatus(reference);
      return status && buildSubscription(status);
    },

    async verifyNotification({ body }) {
      const signedPayload = notificationBodySchema.safeParse(body).data?.signedPayload ?? "";
      const notification = await decodePayload(signedPayload, notificationSchema);
      if (notification === null) {
        throw new HttpError(401, "invalid_signature", "signedPayload failed verification.");
      }
      if (notification.data === undefined) {
        return null;
      }

      const { bundleId, environment, appAppleId, signedTransactionInfo } = notification.data;
      const isAppIdValid = environment === "Sandbox" || appAppleId === config.appAppleId;
      if (bundleId !== config.bundleId || !isAppIdValid) {
        throw new HttpError(401, "invalid_signature", "signedPayload is for another app.");
      }

      const transaction = signedTransactionInfo && (await decodeTransaction(signedTransactionInfo));
      return transaction ? getReference(transaction) : null;
    },
  };
}

function getReference({ originalTransactionId, environment }: Transaction): SubscriptionReference {
  return { storeSubscriptionId: originalTransactionId, isSandbox: environment === "Sandbox" };
}

function buildSubscription(status: VerifiedStatus): StoreSubscription | null {
  const { transaction } = status;
  const plan = findPlan(transaction.productId);
  if (plan === undefined) {
    return null;
  }

  return {
    ...getReference(transaction),
    plan,
    state: getState(status),
    periodEnd: new Date(Math.min(transaction.expiresDate, transaction.revocationDate ?? Infinity)),
    isTrial: isFreeTrial(transaction),
    // A plan change keeps its originalTransactionId, and the app finishes the transaction.
    replacedStoreSubscriptionId: null,
    acknowledgePurchase: null,
  };
}

function getState({ status, autoRenewStatus, transaction }: VerifiedStatus): SubscriptionState {
  if (transaction.revocationDate !== undefined) {
    return "expired";
  }
  if (status === STATUS_BILLING_RETRY || status === STATUS_GRACE_PERIOD) {
    return "past_due";
  }
  if (status !== STATUS_ACTIVE) {
    return "expired";
  }
  if (autoRenewStatus === AUTO_RENEW_OFF) {
    return "canceled";
  }
  return isFreeTrial(transaction) ? "trialing" : "active";
}

function isFreeTrial(transaction: Transaction): boolean {
  return transaction.offerDiscountType === "FREE_TRIAL";
}

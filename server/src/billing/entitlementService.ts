import type { BillingProvider, Entitlement, EntitlementRequest } from "@scamlight/contract";
import type { Logger } from "winston";

import { HttpError } from "../httpError";
import type { SubscriptionRepository } from "../repositories/subscriptionRepository";
import { selectEntitlement } from "./selectEntitlement";
import type {
  StoreNotification,
  StoreVerifier,
  StoreVerifiers,
  SubscriptionReference,
} from "./storeVerifier";

const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

export type EntitlementService = {
  /** Reads the stored entitlement. Its state is "expired" once access has ended. */
  getEntitlement(installIdHash: string): Promise<Entitlement>;
  /**
   * Like getEntitlement, but first asks the store about an expired entitlement, at most once per
   * REFRESH_INTERVAL_MS. If the store is unreachable, it returns the stored entitlement.
   */
  refreshEntitlement(installIdHash: string): Promise<Entitlement>;
  /** Verifies the receipt with its store and attaches the subscription to the install. */
  submitReceipt(installIdHash: string, request: EntitlementRequest): Promise<Entitlement>;
  handleNotification(provider: BillingProvider, notification: StoreNotification): Promise<void>;
};

type EntitlementServiceDependencies = {
  subscriptionRepository: SubscriptionRepository;
  storeVerifiers: StoreVerifiers;
  logger: Logger;
};

export function createEntitlementService({
  subscriptionRepository,
  storeVerifiers,
  logger,
}: EntitlementServiceDependencies): EntitlementService {
  function getVerifier(billingProvider: BillingProvider): StoreVerifier {
    const verifier = storeVerifiers[billingProvider];
    if (verifier === null) {
      const message = `billingProvider "${billingProvider}" is not configured.`;
      throw new HttpError(503, "service_unavailable", message);
    }
    return verifier;
  }

  async function getEntitlement(installIdHash: string): Promise<Entitlement> {
    const entitlements = await subscriptionRepository.listEntitlements(installIdHash);
    return selectEntitlement(entitlements, new Date());
  }

  async function syncSubscription(
    billingProvider: BillingProvider,
    reference: SubscriptionReference,
  ): Promise<void> {
    const verifiedAt = new Date();
    const subscription = await getVerifier(billingProvider).getSubscription(reference);
    if (subscription !== null) {
      await subscriptionRepository.saveSubscription(billingProvider, subscription, verifiedAt);
    }
  }

  function logRefreshFailure(error: unknown): void {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    logger.warn(`Subscription refresh failed: ${error.message}`, { errorCode: error.errorCode });
  }

  return {
    getEntitlement,

    async refreshEntitlement(installIdHash) {
      const entitlement = await getEntitlement(installIdHash);
      if (entitlement.state !== "expired") {
        return entitlement;
      }

      const references = await subscriptionRepository.claimRefresh(
        installIdHash,
        REFRESH_INTERVAL_MS,
      );
      await Promise.all(
        references.map(({ billingProvider, ...reference }) =>
          syncSubscription(billingProvider, reference).catch(logRefreshFailure),
        ),
      );
      return getEntitlement(installIdHash);
    },

    async submitReceipt(installIdHash, { billingProvider, purchaseReceipt }) {
      const verifiedAt = new Date();
      const subscription = await getVerifier(billingProvider).verifyReceipt(purchaseReceipt);
      if (subscription === null) {
        const message = "purchaseReceipt is not a paid subscription of this app.";
        throw new HttpError(422, "invalid_receipt", message);
      }

      const subscriptionId = await subscriptionRepository.saveSubscription(
        billingProvider,
        subscription,
        verifiedAt,
      );
      await subscriptionRepository.attachInstall(subscriptionId, installIdHash);
      // The app submits a purchase until it is acknowledged, so this must follow attachInstall.
      await subscription.acknowledgePurchase?.();
      return getEntitlement(installIdHash);
    },

    // A notification only identifies a subscription. The state always comes from the store's API,
    // so a duplicate or late notification cannot restore an old state.
    async handleNotification(billingProvider, notification) {
      const reference = await getVerifier(billingProvider).verifyNotification(notification);
      if (reference !== null) {
        await syncSubscription(billingProvider, reference);
      }
    },
  };
}

import { z } from "zod";

import type {
  StoreSubscription,
  StoreVerifier,
} from "../../../../server/src/billing/storeVerifier";
import { HttpError } from "../../../../server/src/httpError";
import type { AccountRepository } from "./accountRepository";

const subscriptionIdSchema = z.uuid();

/** A notification has notificationSecret as its Authorization header and a subscription id as its body. */
export function createFakeVerifier(
  accountRepository: AccountRepository,
  notificationSecret: string,
): StoreVerifier {
  async function getSubscription(subscriptionId: string): Promise<StoreSubscription | null> {
    if (!subscriptionIdSchema.safeParse(subscriptionId).success) {
      return null;
    }

    const account = await accountRepository.findAccountBySubscription(subscriptionId);
    if (!account?.subscription) {
      return null;
    }

    const { plan, state, periodEnd } = account.subscription;
    return {
      storeSubscriptionId: subscriptionId,
      isSandbox: true,
      plan,
      state,
      periodEnd: new Date(periodEnd),
      isTrial: state === "trialing",
      replacedStoreSubscriptionId: null,
      acknowledgePurchase: null,
    };
  }

  return {
    verifyReceipt: getSubscription,
    getSubscription: ({ storeSubscriptionId }) => getSubscription(storeSubscriptionId),

    async verifyNotification({ body, authorizationHeader }) {
      if (authorizationHeader !== notificationSecret) {
        throw new HttpError(
          401,
          "invalid_signature",
          "The fake store did not send the notification.",
        );
      }
      return { storeSubscriptionId: subscriptionIdSchema.parse(body), isSandbox: true };
    },
  };
}

import { type PaidPlan, PRODUCT_IDS } from "@scamlight/contract";
import { Router } from "express";
import { z } from "zod";

import { HttpError } from "../../../../server/src/httpError";
import { parseInput } from "../../../../server/src/middleware/parseInput";
import type { StoreOffer, StorePurchase } from "../../../../src/services/storeClient";
import type { AccountRepository } from "./accountRepository";
import {
  attemptPurchase,
  type StoreAccount,
  type SubscriptionChange,
  TRIAL_DAY_COUNT,
} from "./storeAccount";

const PRICES: Record<PaidPlan, number> = { monthly: 4.99, annual: 29.99 };

const offerTokenSchema = z.enum(["monthly", "annual", "annual-trial"]);
const purchaseRequestSchema = z.object({ offerToken: offerTokenSchema });

const OFFERS: Record<z.infer<typeof offerTokenSchema>, SubscriptionChange> = {
  monthly: { plan: "monthly", state: "active" },
  annual: { plan: "annual", state: "active" },
  "annual-trial": { plan: "annual", state: "trialing" },
};

/** The routes that dev/app/fakeStoreClient.ts calls in place of StoreKit or Play Billing. */
export function createDeviceRouter(accountRepository: AccountRepository): Router {
  const router = Router();

  async function requireAvailableAccount(storeAccountId: string): Promise<StoreAccount> {
    const account = await accountRepository.getAccount(storeAccountId);
    if (!account.isAvailable) {
      throw new HttpError(503, "service_unavailable", "The store account has isAvailable false.");
    }
    return account;
  }

  router.get("/accounts/:id/offers", async ({ params }, response) => {
    response.json(listOffers(await requireAvailableAccount(params.id)));
  });

  router.get("/accounts/:id/purchases", async ({ params }, response) => {
    const account = await requireAvailableAccount(params.id);

    response.json({
      currentPurchases: account.subscription?.state === "expired" ? [] : listPurchases(account),
      unfinishedPurchases: account.hasUnfinishedPurchase ? listPurchases(account) : [],
      hasPendingPurchase: account.pendingPurchase !== null,
    });
  });

  router.post("/accounts/:id/purchases", async ({ params, body }, response) => {
    const { offerToken } = parseInput(purchaseRequestSchema, body);
    const { nextOutcome } = await requireAvailableAccount(params.id);

    const accounts = await accountRepository.updateAccounts(params.id, (account) =>
      attemptPurchase(account, OFFERS[offerToken]),
    );
    if (nextOutcome === "failed") {
      throw new HttpError(
        503,
        "service_unavailable",
        'The store account had nextOutcome "failed".',
      );
    }
    const [purchase] = accounts.flatMap(listPurchases);
    response.json(
      nextOutcome === "success" ? { status: "purchased", purchase } : { status: nextOutcome },
    );
  });

  router.post("/accounts/:id/purchases/:transactionId/finish", async ({ params }, response) => {
    await accountRepository.updateAccounts(params.id, (account) =>
      account.subscription?.id === params.transactionId
        ? { ...account, hasUnfinishedPurchase: false }
        : account,
    );
    response.status(204).end();
  });

  return router;
}

function listOffers({ isTrialEligible }: StoreAccount): StoreOffer[] {
  return Object.entries(OFFERS)
    .filter(([, { state }]) => isTrialEligible || state !== "trialing")
    .map(([offerToken, { plan, state }]) => ({
      productId: PRODUCT_IDS[plan],
      offerToken,
      displayPrice: `$${PRICES[plan]}`,
      price: PRICES[plan],
      currencyCode: "USD",
      trialPeriod: state === "trialing" ? `P${TRIAL_DAY_COUNT}D` : null,
    }));
}

function listPurchases({ subscription }: StoreAccount): StorePurchase[] {
  return subscription ? [{ transactionId: subscription.id, receipt: subscription.id }] : [];
}

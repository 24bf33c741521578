import { entitlementSchema, paidPlanSchema } from "@scamlight/contract";
import { Router } from "express";
import { z } from "zod";

import { parseInput } from "../../../../server/src/middleware/parseInput";
import type { AccountRepository } from "./accountRepository";
import { approvePendingPurchase, changeSubscription, PURCHASE_OUTCOMES } from "./storeAccount";

/** Without storeAccountId, a control applies to every account. */
const selectionSchema = z.strictObject({ storeAccountId: z.string().min(1).optional() });

const settingsSchema = selectionSchema.extend({
  nextOutcome: z.enum(PURCHASE_OUTCOMES).optional(),
  isAvailable: z.boolean().optional(),
  isTrialEligible: z.boolean().optional(),
});

const subscriptionChangeSchema = selectionSchema.extend({
  state: entitlementSchema.shape.state.exclude(["none"]),
  plan: paidPlanSchema.optional(),
  periodEnd: z.iso.datetime().optional(),
});

/** The routes that the control page and the end-to-end tests call. */
export function createControlRouter(
  accountRepository: AccountRepository,
  sendNotification: (subscriptionId: string) => Promise<void>,
): Router {
  const router = Router();

  router.get("/accounts/:id", async ({ params }, response) => {
    response.json(await accountRepository.getAccount(params.id));
  });

  router.post("/settings", async ({ body }, response) => {
    const { storeAccountId, ...settings } = parseInput(settingsSchema, body);

    await accountRepository.updateAccounts(storeAccountId, (account) => ({
      ...account,
      ...settings,
    }));
    response.status(204).end();
  });

  router.post("/approve", async ({ body = {} }, response) => {
    const { storeAccountId } = parseInput(selectionSchema, body);

    await accountRepository.updateAccounts(storeAccountId, approvePendingPurchase);
    response.status(204).end();
  });

  /** A named account without a subscription gets one, as if bought on another phone. */
  router.post("/subscription", async ({ body }, response) => {
    const { storeAccountId, ...change } = parseInput(subscriptionChangeSchema, body);

    const accounts = await accountRepository.updateAccounts(storeAccountId, (account) =>
      storeAccountId === undefined && account.subscription === null
        ? account
        : changeSubscription(account, { plan: account.subscription?.plan ?? "annual", ...change }),
    );
    for (const subscriptionId of accounts.flatMap(({ subscription }) => subscription?.id ?? [])) {
      await sendNotification(subscriptionId);
    }
    response.status(204).end();
  });

  router.post("/reset", async ({ body = {} }, response) => {
    const { storeAccountId } = parseInput(selectionSchema, body);

    await accountRepository.deleteAccounts(storeAccountId);
    response.status(204).end();
  });

  return router;
}

import { randomUUID } from "node:crypto";

import type { Knex } from "knex";

import type { StoreSubscription } from "../billing/storeVerifier";
import { hashInstallId } from "../middleware/installId";
import { createSubscriptionRepository } from "../repositories/subscriptionRepository";
import { getDateInDays } from "./dates";

/** Stores a new install and returns its id. */
export async function insertInstall(database: Knex, freeChecksUsed: number): Promise<string> {
  const installId = randomUUID();
  await database("installs").insert({
    install_id_hash: hashInstallId(installId),
    free_checks_used: freeChecksUsed,
  });
  return installId;
}

/** Defaults to an active monthly subscription with 30 days left. */
export function buildSubscription(overrides: Partial<StoreSubscription> = {}): StoreSubscription {
  return {
    storeSubscriptionId: randomUUID(),
    isSandbox: false,
    plan: "monthly",
    state: "active",
    periodEnd: getDateInDays(30),
    isTrial: false,
    replacedStoreSubscriptionId: null,
    acknowledgePurchase: null,
    ...overrides,
  };
}

/** Attaches an Apple subscription to installId, by default an active one, and returns it. */
export async function insertSubscription(
  database: Knex,
  installId: string,
  overrides: Partial<StoreSubscription> = {},
): Promise<StoreSubscription> {
  const subscription = buildSubscription(overrides);

  const repository = createSubscriptionRepository(database);
  const subscriptionId = await repository.saveSubscription("apple", subscription, new Date());
  await repository.attachInstall(subscriptionId, hashInstallId(installId));
  return subscription;
}

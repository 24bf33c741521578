import { randomUUID } from "node:crypto";

import express, { Router } from "express";
import type { Knex } from "knex";

import type { EntitlementService } from "../../../../server/src/billing/entitlementService";
import type { StoreVerifiers } from "../../../../server/src/billing/storeVerifier";
import { createAccountRepository } from "./accountRepository";
import { createControlRouter } from "./controlRouter";
import { createDeviceRouter } from "./deviceRouter";
import { createFakeVerifier } from "./fakeVerifier";

type FakeStore = {
  /** The storeVerifiers of createEntitlementService. */
  storeVerifiers: StoreVerifiers;
  /** Returns the router for /dev/store. entitlementService receives the store's notifications. */
  createRouter(entitlementService: EntitlementService): Router;
};

export async function createFakeStore(database: Knex): Promise<FakeStore> {
  const accountRepository = await createAccountRepository(database);
  const notificationSecret = randomUUID();
  const verifier = createFakeVerifier(accountRepository, notificationSecret);

  return {
    storeVerifiers: { apple: verifier, google: verifier },

    createRouter(entitlementService) {
      async function sendNotification(subscriptionId: string): Promise<void> {
        const notification = { body: subscriptionId, authorizationHeader: notificationSecret };
        await entitlementService.handleNotification("apple", notification);
        await entitlementService.handleNotification("google", notification);
      }

      return Router().use(
        express.json(),
        createDeviceRouter(accountRepository),
        createControlRouter(accountRepository, sendNotification),
      );
    },
  };
}

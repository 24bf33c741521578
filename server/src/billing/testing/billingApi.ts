import { PassThrough } from "node:stream";

import type { BillingProvider, Entitlement } from "@scamlight/contract";
import express, { type Express } from "express";
import type { Knex } from "knex";
import request, { type Response } from "supertest";

import { createJsonLogger } from "../../logger";
import { createErrorMiddleware } from "../../middleware/errorResponse";
import { hashInstallId } from "../../middleware/installId";
import { createSubscriptionRepository } from "../../repositories/subscriptionRepository";
import { createEntitlementRouter } from "../../routes/entitlement";
import { createWebhooksRouter } from "../../routes/webhooks";
import { createEntitlementService, type EntitlementService } from "../entitlementService";
import type { StoreVerifiers } from "../storeVerifier";

type BillingApi = {
  app: Express;
  entitlementService: EntitlementService;
  postReceipt(
    installId: string,
    billingProvider: BillingProvider,
    receipt: string,
  ): Promise<Response>;
  getEntitlement(installId: string): Promise<Entitlement>;
};

/** Returns the production billing routes without the rest of the API. */
export function createBillingApi(database: Knex, storeVerifiers: StoreVerifiers): BillingApi {
  const logger = createJsonLogger(new PassThrough().resume());
  const entitlementService = createEntitlementService({
    subscriptionRepository: createSubscriptionRepository(database),
    storeVerifiers,
    logger,
  });
  const app = express()
    .use(express.json())
    .use("/entitlement", createEntitlementRouter({ entitlementService }))
    .use("/webhooks", createWebhooksRouter({ entitlementService }))
    .use(createErrorMiddleware(logger));

  return {
    app,
    entitlementService,
    postReceipt: (installId, billingProvider, purchaseReceipt) =>
      request(app)
        .post("/entitlement")
        .set("X-Install-Id", installId)
        .send({ billingProvider, purchaseReceipt }),
    getEntitlement: (installId) => entitlementService.getEntitlement(hashInstallId(installId)),
  };
}

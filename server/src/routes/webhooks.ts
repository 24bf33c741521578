import type { BillingProvider } from "@scamlight/contract";
import { type RequestHandler, Router } from "express";

import type { EntitlementService } from "../billing/entitlementService";

type WebhooksRouterDependencies = { entitlementService: EntitlementService };

export function createWebhooksRouter({ entitlementService }: WebhooksRouterDependencies): Router {
  /** Both stores deliver a notification again after an error response. */
  function createHandler(billingProvider: BillingProvider): RequestHandler {
    return async (request, response) => {
      await entitlementService.handleNotification(billingProvider, {
        body: request.body,
        authorizationHeader: request.get("Authorization"),
      });
      response.status(204).end();
    };
  }

  const router = Router();
  router.post("/apple", createHandler("apple"));
  router.post("/google", createHandler("google"));
  return router;
}

import { entitlementRequestSchema } from "@scamlight/contract";
import { Router } from "express";

import type { EntitlementService } from "../billing/entitlementService";
import { hashInstallId, requireInstallId } from "../middleware/installId";
import { parseInput } from "../middleware/parseInput";

type EntitlementRouterDependencies = { entitlementService: EntitlementService };

export function createEntitlementRouter({
  entitlementService,
}: EntitlementRouterDependencies): Router {
  const router = Router();

  /** POST /entitlement. Serves both a new purchase and Restore, and is safe to repeat. */
  router.post("/", async (request, response) => {
    const installIdHash = hashInstallId(requireInstallId(request));
    const entitlementRequest = parseInput(entitlementRequestSchema, request.body);

    response.json(await entitlementService.submitReceipt(installIdHash, entitlementRequest));
  });

  return router;
}

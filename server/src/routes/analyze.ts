import { createHmac } from "node:crypto";

import { type AnalysisRequest, analysisRequestSchema } from "@scamlight/contract";
import { Router } from "express";
import { z } from "zod";

import { analyzeItem } from "../analysis/analyzeItem";
import type { VerdictModel } from "../analysis/model/verdictModel";
import { parseAnalysisItem } from "../analysis/parseAnalysisItem";
import { hashClientAddress } from "../middleware/clientAddress";
import { createDisconnectSignal } from "../middleware/disconnectSignal";
import { hashInstallId, requireInstallId } from "../middleware/installId";
import { parseInput } from "../middleware/parseInput";
import type { QuotaService } from "../quotaService";

/** An installId that is not a string fails the comparison with the header, which gives 401. */
const bodySchema = analysisRequestSchema.extend({ installId: z.string().catch("") });
const idempotencyKeySchema = z.uuid().toLowerCase().optional();

type AnalyzeRouterDependencies = { model: VerdictModel; quotaService: QuotaService };

export function createAnalyzeRouter({ model, quotaService }: AnalyzeRouterDependencies): Router {
  const router = Router();

  /** POST /analyze. The content stays in memory, for the duration of the request. */
  router.post("/", async (request, response) => {
    const abortSignal = createDisconnectSignal(response);
    const body = parseInput(bodySchema, request.body);
    response.locals.inputType = body.inputType;

    const idempotencyKey = parseInput(
      idempotencyKeySchema,
      request.get("Idempotency-Key"),
      "Idempotency-Key",
    );
    const check = {
      installIdHash: hashInstallId(requireInstallId(request, body.installId)),
      addressHash: hashClientAddress(request),
      digest: idempotencyKey === undefined ? null : computeDigest(idempotencyKey, body),
      abortSignal,
    };
    const item = await parseAnalysisItem(body);

    const result = await quotaService.runCheck(check, () => analyzeItem(item, model, abortSignal));
    response.locals.verdict = result.verdict;
    response.json(result);
  });

  return router;
}

/** idempotencyKey is never stored, so a stored digest cannot confirm a guess at the content. */
function computeDigest(
  idempotencyKey: string,
  { inputType, text, imageBase64 }: AnalysisRequest,
): string {
  return createHmac("sha256", idempotencyKey)
    .update(JSON.stringify([inputType, text]))
    .update(imageBase64 ?? "")
    .digest("hex");
}

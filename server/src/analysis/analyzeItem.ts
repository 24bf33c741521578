import type { AnalysisResult } from "@scamlight/contract";

import { HttpError } from "../httpError";
import type { AnalysisItem } from "./analysisItem";
import { buildResult } from "./buildResult";
import { extractSignals } from "./extractSignals";
import { decodeQrCodes } from "./images/decodeQrCodes";
import { flattenImage } from "./images/flattenImage";
import { requestModelOutput } from "./model/requestModelOutput";
import type { VerdictModel } from "./model/verdictModel";

/**
 * Runs one check: QR codes, signals, the model, and the guards on its output.
 * Throws HttpError 422, 502, 503 or 504, and rejects with the reason when abortSignal aborts.
 */
export async function analyzeItem(
  submittedItem: AnalysisItem,
  model: VerdictModel,
  abortSignal: AbortSignal,
): Promise<AnalysisResult> {
  abortSignal.throwIfAborted();

  const item = await processImage(submittedItem, abortSignal);
  const report = extractSignals(item);
  const output = await requestModelOutput(model, { item, report }, abortSignal);

  if (!output.isReadable && item.image !== null && item.qrCodeContents.length === 0) {
    throw new HttpError(422, "unreadable_image", "The model could not read imageBase64.");
  }
  return buildResult(item, report, output);
}

async function processImage(item: AnalysisItem, abortSignal: AbortSignal): Promise<AnalysisItem> {
  if (item.image === null) {
    return item;
  }
  const qrCodeContents = await decodeQrCodes(item.image, abortSignal);
  return { ...item, qrCodeContents, image: await flattenImage(item.image) };
}

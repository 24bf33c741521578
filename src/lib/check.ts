import {
  analysisResultSchema,
  inputTypeSchema,
  isImageInputType,
  type AnalysisResult,
  type ImageInputType,
  type InputType,
} from "@scamlight/contract";
import { z } from "zod";

import { createSnippet, skipHeaderLines } from "./snippet";

export type TextInputType = Exclude<InputType, ImageInputType>;

/** The content of one check. checkId is also the request's idempotency key. */
export type Submission = {
  checkId: string;
  inputType: InputType;
  text: string | null;
  imageBase64: string | null;
  /** Null for text, and on Retry, where the image files already exist. */
  thumbnailBase64: string | null;
};

const checkSummarySchema = z.object({
  id: z.string(),
  inputType: inputTypeSchema,
  snippet: z.string(),
  thumbnailPath: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

const pendingCheckSchema = checkSummarySchema.extend({
  status: z.literal("pending"),
  text: z.string().nullable(),
});

const failedCheckSchema = pendingCheckSchema.extend({
  status: z.literal("failed"),
  errorCode: z.string(),
});

const doneCheckSchema = checkSummarySchema.extend({
  status: z.literal("done"),
  ...analysisResultSchema.shape,
});

export const checkSchema = z.discriminatedUnion("status", [
  pendingCheckSchema,
  failedCheckSchema,
  doneCheckSchema,
]);

export type Check = z.infer<typeof checkSchema>;
export type DoneCheck = z.infer<typeof doneCheckSchema>;
export type FailedCheck = z.infer<typeof failedCheckSchema>;
type PendingCheck = z.infer<typeof pendingCheckSchema>;

export function getThumbnailPath(checkId: string): string {
  return `${checkId}-thumbnail`;
}

/** The path of the uploaded image, which is kept until the check succeeds or is deleted. */
export function getUploadPath(checkId: string): string {
  return `${checkId}-upload`;
}

export function createPendingCheck(
  { checkId, inputType, text }: Submission,
  now: Date,
): PendingCheck {
  return {
    id: checkId,
    inputType,
    snippet: createSnippet(getSnippetSource(inputType, text ?? "")),
    thumbnailPath: isImageInputType(inputType) ? getThumbnailPath(checkId) : null,
    createdAt: now.toISOString(),
    status: "pending",
    text,
  };
}

/** The returned check holds the snippet only, not the full text. */
export function completeCheck(check: PendingCheck, result: AnalysisResult): DoneCheck {
  const { text, ...summary } = check;
  return { ...summary, ...result, status: "done" };
}

export function failCheck(check: PendingCheck, errorCode: string): FailedCheck {
  return { ...check, status: "failed", errorCode };
}

function getSnippetSource(inputType: InputType, text: string): string {
  if (inputType === "link") {
    return text.replace(/^https?:\/\//i, "");
  }
  return isImageInputType(inputType) ? skipHeaderLines(text) : text;
}

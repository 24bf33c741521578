import { z } from "zod";

export const errorCodeSchema = z.enum([
  "invalid_request",
  "invalid_install_id",
  "invalid_signature",
  "quota_exceeded",
  "not_found",
  "payload_too_large",
  "unreadable_image",
  "invalid_receipt",
  "rate_limited",
  "bad_response",
  "service_unavailable",
  "model_timeout",
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorBodySchema = z.object({ errorCode: errorCodeSchema, message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

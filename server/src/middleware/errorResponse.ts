import type { ErrorBody } from "@scamlight/contract";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "winston";
import { z } from "zod";

import { HttpError, RateLimitedError } from "../httpError";
import { summarizeError } from "../logger";
import { ClientDisconnectedError } from "./disconnectSignal";

/** A client error thrown by express.json. limit is set when the body is too large. */
const bodyErrorSchema = z.object({ expose: z.literal(true), limit: z.int().optional() });

/** Answers every error with {errorCode, message}. An unexpected one is logged, and becomes 503. */
export function createErrorMiddleware(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    if (error instanceof ClientDisconnectedError) {
      return;
    }

    let httpError = error instanceof HttpError ? error : convertParserError(error);
    if (httpError === null) {
      logger.error("unexpected error", summarizeError(error));
      httpError = new HttpError(503, "service_unavailable", "The service is unavailable.");
    }
    if (httpError instanceof RateLimitedError) {
      response.set("Retry-After", String(httpError.retryAfterSeconds));
    }

    const { statusCode, errorCode, message } = httpError;
    response.locals.errorCode = errorCode;
    response.status(statusCode).json({ errorCode, message } satisfies ErrorBody);
  };
}

/** Replaces an error from parsing the path or the body, whose own message quotes the input. */
function convertParserError(error: unknown): HttpError | null {
  if (error instanceof URIError && "status" in error) {
    return new HttpError(400, "invalid_request", "path must be percent-encoded UTF-8.");
  }

  const bodyError = bodyErrorSchema.safeParse(error).data;
  if (bodyError === undefined) {
    return null;
  }
  return bodyError.limit === undefined
    ? new HttpError(400, "invalid_request", "body must be a JSON object in UTF-8.")
    : new HttpError(413, "payload_too_large", `body must be at most ${bodyError.limit} bytes.`);
}

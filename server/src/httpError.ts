import { type ErrorCode, FREE_CHECK_LIMIT } from "@scamlight/contract";

/** An error that becomes the response {errorCode, message}. message must never quote content. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly errorCode: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** A 429 whose response also carries the Retry-After header. */
export class RateLimitedError extends HttpError {
  constructor(
    readonly retryAfterSeconds: number,
    message: string,
  ) {
    super(429, "rate_limited", message);
  }
}

export class QuotaExceededError extends HttpError {
  constructor() {
    super(
      402,
      "quota_exceeded",
      `All ${FREE_CHECK_LIMIT} free checks are used; no plan is active.`,
    );
  }
}

import type { ErrorCode } from "@scamlight/contract";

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

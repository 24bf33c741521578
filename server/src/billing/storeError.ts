import { HttpError } from "../httpError";

/**
 * Describes a failed request to apiName. statusCode is undefined if no response arrived. The
 * client library's own error is omitted, because it can quote a purchase token.
 */
export function createStoreError(apiName: string, statusCode?: number): HttpError {
  const failure =
    statusCode === undefined
      ? "did not respond"
      : `returned an unusable response with status ${statusCode}`;
  return new HttpError(503, "service_unavailable", `The ${apiName} ${failure}.`);
}

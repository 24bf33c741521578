import {
  analysisResponseSchema,
  entitlementSchema,
  errorBodySchema,
  quotaSchema,
  type AnalysisRequest,
  type AnalysisResponse,
  type Entitlement,
  type EntitlementRequest,
  type ErrorCode,
  type EventBatch,
  type Quota,
} from "@scamlight/contract";
import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from "axios";
import { z } from "zod";

const REQUEST_TIMEOUT_MS = 30_000;

export type ApiErrorCode = ErrorCode | "offline" | "timeout" | "canceled";

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode) {
    super(`API request failed with code ${code}.`);
    this.code = code;
  }
}

/** Every method rejects with an ApiError. */
export type ApiClient = {
  analyzeItem: (
    request: Omit<AnalysisRequest, "installId">,
    options: { idempotencyKey: string; cancelSignal: AbortSignal },
  ) => Promise<AnalysisResponse>;
  getQuota: () => Promise<Quota>;
  submitReceipt: (request: EntitlementRequest) => Promise<Entitlement>;
  sendEvents: (batch: EventBatch, cancelSignal: AbortSignal) => Promise<unknown>;
};

export function createApiClient(baseURL: string, getInstallId: () => Promise<string>): ApiClient {
  async function sendRequest<Body>(
    config: AxiosRequestConfig,
    responseSchema: z.ZodType<Body>,
    cancelSignal?: AbortSignal,
  ): Promise<Body> {
    if (cancelSignal?.aborted) {
      throw new ApiError("canceled");
    }

    // Android reports an axios timeout as a network error, so the timer is our own.
    const abortController = new AbortController();
    const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    cancelSignal?.addEventListener("abort", () => abortController.abort());

    try {
      const response = await axios.request({
        ...config,
        baseURL,
        headers: { ...config.headers, "X-Install-Id": await getInstallId() },
        signal: abortController.signal,
      });
      return responseSchema.parse(response.data);
    } catch (error) {
      throw new ApiError(cancelSignal?.aborted ? "canceled" : classifyError(error));
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    analyzeItem: async (request, { idempotencyKey, cancelSignal }) =>
      sendRequest(
        {
          method: "POST",
          url: "/analyze",
          headers: { "Idempotency-Key": idempotencyKey },
          data: { installId: await getInstallId(), ...request },
        },
        analysisResponseSchema,
        cancelSignal,
      ),
    getQuota: async () => sendRequest({ url: `/quota/${await getInstallId()}` }, quotaSchema),
    submitReceipt: (request) =>
      sendRequest({ method: "POST", url: "/entitlement", data: request }, entitlementSchema),
    sendEvents: (batch, cancelSignal) =>
      sendRequest({ method: "POST", url: "/events", data: batch }, z.unknown(), cancelSignal),
  };
}

function classifyError(error: unknown): ApiErrorCode {
  if (isCancel(error)) {
    return "timeout";
  }
  if (!isAxiosError(error)) {
    return "bad_response";
  }
  if (error.response === undefined) {
    return "offline";
  }
  // A proxy in front of the API answers with a body of its own.
  return errorBodySchema.safeParse(error.response.data).data?.errorCode ?? "service_unavailable";
}

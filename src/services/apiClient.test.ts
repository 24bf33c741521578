import axios, { AxiosError, CanceledError } from "axios";

import { createResponse } from "../testing/fixtures";
import { createApiClient } from "./apiClient";

const REQUEST = { inputType: "text", text: "Hello", imageBase64: null, locale: "en-GB" } as const;

const httpAdapter = jest.fn();

function analyzeItem(cancelSignal = new AbortController().signal) {
  const apiClient = createApiClient("https://api.example", async () => "install-id");
  return apiClient.analyzeItem(REQUEST, { idempotencyKey: "check-id", cancelSignal });
}

function stallUntilAborted(): void {
  httpAdapter.mockImplementation(
    ({ signal }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener("abort", () => reject(new CanceledError()));
      }),
  );
}

function rejectWithResponse(status: number, data: unknown): void {
  httpAdapter.mockRejectedValue(Object.assign(new AxiosError(), { response: { status, data } }));
}

beforeEach(() => {
  jest.useFakeTimers();
  axios.defaults.adapter = httpAdapter;
  httpAdapter.mockReset().mockResolvedValue({ status: 200, data: createResponse() });
});

describe("analyzeItem", () => {
  it("identifies the request in its headers", async () => {
    await analyzeItem();

    expect(httpAdapter.mock.calls[0][0].headers).toMatchObject({
      "X-Install-Id": "install-id",
      "Idempotency-Key": "check-id",
    });
  });

  it("is still waiting just before 30 seconds", async () => {
    stallUntilAborted();
    const onError = jest.fn();

    analyzeItem().catch(onError);
    await jest.advanceTimersByTimeAsync(29_999);

    expect(onError).not.toHaveBeenCalled();
  });

  it("reports a timeout after 30 seconds", async () => {
    stallUntilAborted();

    const errorCode = analyzeItem().catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await errorCode).toBe("timeout");
  });

  it("reports a cancellation", async () => {
    stallUntilAborted();
    const abortController = new AbortController();

    const errorCode = analyzeItem(abortController.signal).catch((error) => error.code);
    await jest.advanceTimersByTimeAsync(1000);
    abortController.abort();

    expect(await errorCode).toBe("canceled");
  });

  it("reports a network error as offline", async () => {
    httpAdapter.mockRejectedValue(new AxiosError("Network Error", "ERR_NETWORK"));

    await expect(analyzeItem()).rejects.toMatchObject({ code: "offline" });
  });

  it("reports the server's error code", async () => {
    rejectWithResponse(429, { errorCode: "rate_limited", message: "Limit reached." });

    await expect(analyzeItem()).rejects.toMatchObject({ code: "rate_limited" });
  });

  it("reports a proxy's error page as service_unavailable", async () => {
    rejectWithResponse(502, "<html>Bad gateway</html>");

    await expect(analyzeItem()).rejects.toMatchObject({ code: "service_unavailable" });
  });

  it("reports a 200 response of another shape as bad_response", async () => {
    httpAdapter.mockResolvedValue({ status: 200, data: "<html>Sign in to Wi-Fi</html>" });

    await expect(analyzeItem()).rejects.toMatchObject({ code: "bad_response" });
  });
});

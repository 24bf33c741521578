import { afterEach, describe, expect, it, vi } from "vitest";

import { HttpError } from "../../httpError";
import { requestModelOutput } from "./requestModelOutput";
import { createStubModel, createVerdictInput, SCAM_OUTPUT } from "./testing/stubModel";
import type { VerdictModel } from "./verdictModel";

const VALID_TEXT = JSON.stringify(SCAM_OUTPUT);

function requestOutput(model: VerdictModel, abortSignal = new AbortController().signal) {
  return requestModelOutput(model, createVerdictInput(), abortSignal);
}

/** Returns a model that refuses after delayMs. */
function createSlowModel(delayMs: number): VerdictModel {
  return {
    requestVerdict: (_input, abortSignal) =>
      new Promise((resolve, reject) => {
        setTimeout(() => resolve(null), delayMs);
        abortSignal.addEventListener("abort", () => reject(new Error("aborted")));
      }),
  };
}

afterEach(() => {
  vi.useRealTimers();
});

describe("requestModelOutput", () => {
  it("calls the model once for valid output", async () => {
    const model = createStubModel(VALID_TEXT);

    await requestOutput(model);

    expect(model.requestVerdict).toHaveBeenCalledOnce();
  });

  it("retries after invalid JSON", async () => {
    expect(await requestOutput(createStubModel("{", VALID_TEXT))).toEqual(SCAM_OUTPUT);
  });

  it("retries after a refusal", async () => {
    expect(await requestOutput(createStubModel(null, VALID_TEXT))).toEqual(SCAM_OUTPUT);
  });

  it("throws bad_response after two invalid outputs", async () => {
    await expect(requestOutput(createStubModel("{", "{", VALID_TEXT))).rejects.toMatchObject({
      statusCode: 502,
      errorCode: "bad_response",
    });
  });

  it("does not retry a provider failure", async () => {
    const failure = new HttpError(503, "service_unavailable", "The provider failed.");
    const model = createStubModel();
    model.requestVerdict.mockRejectedValueOnce(failure).mockResolvedValueOnce(VALID_TEXT);

    await expect(requestOutput(model)).rejects.toBe(failure);
  });

  it.each([
    [12_499, "bad_response"],
    [12_501, "model_timeout"],
  ])("ends two attempts of %i ms each with %s", async (delayMs, errorCode) => {
    vi.useFakeTimers();

    const outcome = requestOutput(createSlowModel(delayMs)).catch((error: unknown) => error);
    await vi.runAllTimersAsync();

    expect(await outcome).toMatchObject({ errorCode });
  });

  it("rejects with the reason when the caller aborts", async () => {
    vi.useFakeTimers();
    const controller = new AbortController();
    const reason = new Error("client disconnected");

    const outcome = requestOutput(createSlowModel(1000), controller.signal);
    controller.abort(reason);

    await expect(outcome).rejects.toBe(reason);
  });
});

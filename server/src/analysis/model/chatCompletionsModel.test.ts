import { once } from "node:events";
import { inspect } from "node:util";

import type { Response } from "express";
import { afterEach, describe, expect, it, vi } from "vitest";

import { createChatCompletionsModel } from "./chatCompletionsModel";
import { createVerdictInput } from "./testing/stubModel";
import { startStubProvider } from "./testing/stubProvider";

const OUTPUT_TEXT = '{"verdict":"scam"}';

function sendCompletion(response: Response): void {
  response.json({ choices: [{ finish_reason: "stop", message: { content: OUTPUT_TEXT } }] });
}

function requestVerdict(
  baseUrl: string,
  { apiKey, abortSignal }: { apiKey?: string; abortSignal?: AbortSignal } = {},
): Promise<string | null> {
  const model = createChatCompletionsModel({ baseUrl, modelName: "vision-model", apiKey });
  return model.requestVerdict(createVerdictInput(), abortSignal ?? new AbortController().signal);
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

describe("the chat completions request", () => {
  it("holds only the fields that every compatible server accepts", async () => {
    const { baseUrl, requests } = await startStubProvider(sendCompletion);

    await requestVerdict(baseUrl);

    expect(requests[0]?.body).toEqual({
      model: "vision-model",
      messages: expect.any(Array),
      max_completion_tokens: 4096,
      response_format: {
        type: "json_schema",
        json_schema: { name: "scam_verdict", strict: true, schema: expect.any(Object) },
      },
    });
  });

  it("sends apiKey as a bearer token", async () => {
    const { baseUrl, requests } = await startStubProvider(sendCompletion);

    await requestVerdict(baseUrl, { apiKey: "configured-key" });

    expect(requests[0]?.headers.authorization).toBe("Bearer configured-key");
  });

  it("has no Authorization header without apiKey", async () => {
    const { baseUrl, requests } = await startStubProvider(sendCompletion);

    await requestVerdict(baseUrl);

    expect(requests[0]?.headers).not.toHaveProperty("authorization");
  });

  it.each([
    ["OPENAI_API_KEY", "leaked"],
    ["OPENAI_ADMIN_KEY", "leaked"],
    ["OPENAI_ORG_ID", "leaked"],
    ["OPENAI_PROJECT_ID", "leaked"],
    ["OPENAI_CUSTOM_HEADERS", "X-Custom: leaked"],
  ])("ignores %s", async (variableName, value) => {
    const { baseUrl, requests } = await startStubProvider(sendCompletion);
    vi.stubEnv(variableName, value);

    await requestVerdict(baseUrl);

    expect(JSON.stringify(requests[0]?.headers)).not.toContain("leaked");
  });

  it("ignores OPENAI_BASE_URL", async () => {
    const { baseUrl } = await startStubProvider(sendCompletion);
    const otherProvider = await startStubProvider(sendCompletion);
    vi.stubEnv("OPENAI_BASE_URL", otherProvider.baseUrl);

    await requestVerdict(baseUrl);

    expect(otherProvider.requests).toHaveLength(0);
  });

  it("does not follow a redirect", async () => {
    const otherProvider = await startStubProvider(sendCompletion);
    const { baseUrl } = await startStubProvider((response) =>
      response.redirect(307, `${otherProvider.baseUrl}/chat/completions`),
    );

    await Promise.allSettled([requestVerdict(baseUrl)]);

    expect(otherProvider.requests).toHaveLength(0);
  });

  it("is not logged when OPENAI_LOG is debug", async () => {
    const { baseUrl } = await startStubProvider(sendCompletion);
    const logDebug = vi.spyOn(console, "debug");
    vi.stubEnv("OPENAI_LOG", "debug");

    await requestVerdict(baseUrl);

    expect(logDebug).not.toHaveBeenCalled();
  });
});

describe("a 200 response", () => {
  it("gives the content of the first choice", async () => {
    const { baseUrl } = await startStubProvider(sendCompletion);

    expect(await requestVerdict(baseUrl)).toBe(OUTPUT_TEXT);
  });

  it.each([
    ["a refusal", [{ finish_reason: "stop", message: { content: "", refusal: "I can't help" } }]],
    ["truncated output", [{ finish_reason: "length", message: { content: OUTPUT_TEXT } }]],
    ["filtered output", [{ finish_reason: "content_filter", message: { content: OUTPUT_TEXT } }]],
    ["a choice without a message", [{ finish_reason: "stop" }]],
    ["an empty list of choices", []],
  ])("gives null for %s", async (_description, choices) => {
    const { baseUrl } = await startStubProvider((response) => response.json({ choices }));

    expect(await requestVerdict(baseUrl)).toBeNull();
  });

  it.each(["json", "html"])("gives null for a malformed %s body", async (contentType) => {
    const { baseUrl } = await startStubProvider((response) => response.type(contentType).send("<"));

    expect(await requestVerdict(baseUrl)).toBeNull();
  });
});

describe("a provider failure", () => {
  it.each([401, 429, 500, 503])("maps status %i to service_unavailable", async (status) => {
    const { baseUrl } = await startStubProvider((response) => response.sendStatus(status));

    await expect(requestVerdict(baseUrl)).rejects.toMatchObject({
      statusCode: 503,
      errorCode: "service_unavailable",
      message: `The model provider responded with status ${status}.`,
    });
  });

  it("is not retried", async () => {
    const { baseUrl, requests } = await startStubProvider((response) => response.sendStatus(429));

    await Promise.allSettled([requestVerdict(baseUrl)]);

    expect(requests).toHaveLength(1);
  });

  it("keeps the response body out of the error", async () => {
    const { baseUrl } = await startStubProvider((response) =>
      response.status(400).json({ error: { message: "Rejected: See you at lunch on Sunday" } }),
    );

    const error = await requestVerdict(baseUrl).catch((reason: unknown) => reason);

    expect(inspect(error, { depth: null })).not.toContain("lunch");
  });

  it("maps a connection lost before the headers to service_unavailable", async () => {
    const { baseUrl } = await startStubProvider((response) => response.destroy());

    await expect(requestVerdict(baseUrl)).rejects.toMatchObject({ statusCode: 503 });
  });

  it("maps a connection lost during the body to service_unavailable", async () => {
    const { baseUrl } = await startStubProvider((response) =>
      response.type("json").write('{"choices":', () => response.destroy()),
    );

    await expect(requestVerdict(baseUrl)).rejects.toMatchObject({ statusCode: 503 });
  });
});

describe("an abort", () => {
  it("ends the wait for a stalled body", async () => {
    const controller = new AbortController();
    const reason = new Error("deadline");
    const { baseUrl } = await startStubProvider((response) => {
      response.type("json").write('{"choices":');
      setTimeout(() => controller.abort(reason), 100);
    });

    await expect(requestVerdict(baseUrl, { abortSignal: controller.signal })).rejects.toBe(reason);
  });

  it("closes the connection to the provider", async () => {
    const controller = new AbortController();
    let connectionClosed: Promise<unknown> | undefined;
    const { baseUrl } = await startStubProvider((response) => {
      connectionClosed = once(response, "close");
      controller.abort();
    });

    await Promise.allSettled([requestVerdict(baseUrl, { abortSignal: controller.signal })]);

    await expect(connectionClosed).resolves.toEqual([]);
  });
});

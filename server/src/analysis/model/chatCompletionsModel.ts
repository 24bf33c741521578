import OpenAI, { APIError } from "openai";
import { z } from "zod";

import { HttpError } from "../../httpError";
import { buildMessages } from "./buildMessages";
import { MODEL_OUTPUT_JSON_SCHEMA } from "./modelOutput";
import type { VerdictModel } from "./verdictModel";

type ChatCompletionsOptions = { baseUrl: string; modelName: string; apiKey?: string | undefined };

/** A verdict takes about 300 tokens, but a reasoning model also counts its reasoning. */
const MAX_COMPLETION_TOKENS = 4096;

/** The client does not validate responses, and compatible servers differ in what they omit. */
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

/** Returns a model backed by the OpenAI-compatible chat completions endpoint under baseUrl. */
export function createChatCompletionsModel(options: ChatCompletionsOptions): VerdictModel {
  const client = createClient(options);

  return {
    async requestVerdict(input, abortSignal) {
      const body: OpenAI.ChatCompletionCreateParamsNonStreaming = {
        model: options.modelName,
        messages: buildMessages(input),
        max_completion_tokens: MAX_COMPLETION_TOKENS,
        response_format: {
          type: "json_schema",
          json_schema: { name: "scam_verdict", strict: true, schema: MODEL_OUTPUT_JSON_SCHEMA },
        },
      };

      try {
        return getOutputText(await client.chat.completions.create(body, { signal: abortSignal }));
      } catch (error) {
        abortSignal.throwIfAborted();
        // A 200 response whose body is not JSON is invalid output rather than an outage.
        if (error instanceof SyntaxError) {
          return null;
        }
        throw createProviderError(error);
      }
    },
  };
}

function createClient({ baseUrl, apiKey }: ChatCompletionsOptions): OpenAI {
  const headers = new Headers({ Accept: "application/json", "Content-Type": "application/json" });
  if (apiKey) {
    headers.set("Authorization", `Bearer ${apiKey}`);
  }

  return new OpenAI({
    baseURL: baseUrl,
    maxRetries: 0,
    logLevel: "off",
    // The client requires a key, although the request uses only the headers above.
    apiKey: "unused",
    fetch: (url, init) =>
      fetch(url, {
        ...init,
        // The client's own headers include OPENAI_CUSTOM_HEADERS, which no option turns off.
        headers,
        // A redirect would send content to an address that the operator did not configure.
        redirect: "error",
      }),
  });
}

function getOutputText(completion: unknown): string | null {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (choice === undefined || choice.message.refusal) {
    return null;
  }

  const isPartial = choice.finish_reason === "length" || choice.finish_reason === "content_filter";
  return isPartial ? null : (choice.message.content ?? null);
}

/** Keeps only the status of error: its message holds the response body, which can quote content. */
function createProviderError(error: unknown): HttpError {
  const message =
    error instanceof APIError && error.status !== undefined
      ? `The model provider responded with status ${error.status}.`
      : "The connection to the model provider failed.";
  return new HttpError(503, "service_unavailable", message);
}

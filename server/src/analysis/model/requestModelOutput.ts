import { HttpError } from "../../httpError";
import { parseModelOutput, type ModelOutput } from "./modelOutput";
import type { VerdictInput, VerdictModel } from "./verdictModel";

/** Covers every attempt, and ends before the app's own 30 s timeout. */
const DEADLINE_MS = 25_000;
const MAX_ATTEMPT_COUNT = 2;

/**
 * Requests a verdict, with one retry after invalid output. A provider failure is not retried.
 * Throws HttpError 502 after two invalid outputs, and 504 at the deadline.
 */
export async function requestModelOutput(
  model: VerdictModel,
  input: VerdictInput,
  abortSignal: AbortSignal,
): Promise<ModelOutput> {
  const deadline = new AbortController();
  const timer = setTimeout(() => {
    deadline.abort(new HttpError(504, "model_timeout", `The model exceeded ${DEADLINE_MS} ms.`));
  }, DEADLINE_MS);
  const combinedSignal = AbortSignal.any([abortSignal, deadline.signal]);

  try {
    return await requestWithRetry(model, input, combinedSignal);
  } catch (error) {
    combinedSignal.throwIfAborted();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

async function requestWithRetry(
  model: VerdictModel,
  input: VerdictInput,
  abortSignal: AbortSignal,
): Promise<ModelOutput> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const outputText = await model.requestVerdict(input, abortSignal);
    abortSignal.throwIfAborted();

    const output = outputText === null ? null : parseModelOutput(outputText);
    if (output !== null) {
      return output;
    }
  }

  throw new HttpError(
    502,
    "bad_response",
    `The model returned no valid verdict in ${MAX_ATTEMPT_COUNT} attempts.`,
  );
}

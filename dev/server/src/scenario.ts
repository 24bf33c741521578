import { setTimeout as sleep } from "node:timers/promises";

import { z } from "zod";

import type { Assessment } from "../../../server/src/analysis/analysisItem";
import type { VerdictInput, VerdictModel } from "../../../server/src/analysis/model/verdictModel";
import { HttpError, RateLimitedError } from "../../../server/src/httpError";

export const scenarioSchema = z.enum([
  "none",
  "scam",
  "suspicious",
  "legit",
  "delay",
  "timeout",
  "rate_limited",
  "invalid_json_once",
  "invalid_json_twice",
  "server_error",
]);
export type ScenarioState = { scenario: z.infer<typeof scenarioSchema> };

const DELAY_MS = 4000;
/** Longer than the server's deadline for the model, which aborts the call. */
const STALL_MS = 60_000;
const RETRY_AFTER_SECONDS = 300;
const INVALID_JSON = '{"verdict": "scam", "confid';

const CANNED_ASSESSMENTS: Record<Assessment["verdict"], Assessment> = {
  scam: {
    verdict: "scam",
    confidence: 94,
    explanation:
      "The message claims to be from a parcel company but asks for a fee via an unrelated link.",
    redFlags: ["Urgent deadline", "Mismatched link domain"],
    nextSteps: ["Do not tap the link", "Delete the message"],
    scamType: "delivery_fee",
    isEmergency: false,
  },
  suspicious: {
    verdict: "suspicious",
    confidence: 68,
    explanation: "We cannot tell who sent this, and it asks you to act quickly.",
    redFlags: ["The sender does not say who they are"],
    nextSteps: ["Do not reply yet", "Contact the company on a number you already have"],
    scamType: null,
    isEmergency: false,
  },
  legit: {
    verdict: "legit",
    confidence: 88,
    explanation: "We found nothing suspicious. It does not ask for money, codes or passwords.",
    redFlags: [],
    nextSteps: ["Check again if they later ask for money or personal details"],
    scamType: null,
    isEmergency: false,
  },
};

/** Returns a model that follows state.scenario. Its output passes through the production guards. */
export function createScenarioModel(model: VerdictModel, state: ScenarioState): VerdictModel {
  const attemptedInputs = new WeakSet<VerdictInput>();

  return {
    async requestVerdict(input, abortSignal) {
      const isRetry = attemptedInputs.has(input);
      attemptedInputs.add(input);

      switch (state.scenario) {
        case "none":
          return model.requestVerdict(input, abortSignal);
        case "scam":
        case "suspicious":
        case "legit":
          return JSON.stringify(CANNED_ASSESSMENTS[state.scenario]);
        case "delay":
          await sleep(DELAY_MS, null, { signal: abortSignal });
          return model.requestVerdict(input, abortSignal);
        case "timeout":
          return sleep(STALL_MS, null, { signal: abortSignal });
        case "rate_limited":
          throw new RateLimitedError(RETRY_AFTER_SECONDS, "scenario is rate_limited.");
        case "invalid_json_once":
          return isRetry ? model.requestVerdict(input, abortSignal) : INVALID_JSON;
        case "invalid_json_twice":
          return INVALID_JSON;
        case "server_error":
          throw new HttpError(503, "service_unavailable", "scenario is server_error.");
      }
    },
  };
}

import { vi } from "vitest";

import type { AnalysisItem } from "../../analysisItem";
import { extractSignals } from "../../extractSignals";
import { createItem } from "../../messages/testing/createItem";
import type { ModelOutput } from "../modelOutput";
import type { VerdictInput, VerdictModel } from "../verdictModel";

export const SCAM_OUTPUT: ModelOutput = {
  verdict: "scam",
  confidence: 94,
  explanation: "This is a fake delivery fee.",
  redFlags: ["It asks you to pay through a link"],
  nextSteps: ["Delete the message"],
  scamType: "delivery_fee",
  isEmergency: false,
  isReadable: true,
};

export const LEGIT_OUTPUT: ModelOutput = {
  ...SCAM_OUTPUT,
  verdict: "legit",
  confidence: 100,
  explanation: "This is an ordinary message.",
  redFlags: [],
  nextSteps: ["Carry on as usual"],
  scamType: null,
};

/** Returns an ordinary text message, changed by overrides, with its real signal report. */
export function createVerdictInput(overrides: Partial<AnalysisItem> = {}): VerdictInput {
  const item = createItem("See you at lunch on Sunday", overrides);
  return { item, report: extractSignals(item) };
}

/** Returns a model that gives one of outputTexts per call, in order. */
export function createStubModel(...outputTexts: (string | null)[]) {
  const requestVerdict = vi.fn<VerdictModel["requestVerdict"]>();
  for (const outputText of outputTexts) {
    requestVerdict.mockResolvedValueOnce(outputText);
  }
  return { requestVerdict };
}

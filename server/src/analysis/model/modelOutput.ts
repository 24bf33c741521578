import { MAX_LIST_ITEM_LENGTH, scamTypeSchema, verdictSchema } from "@scamlight/contract";
import { z } from "zod";

import type { Assessment } from "../analysisItem";
import { truncateAtWord } from "../truncateText";

export type ModelOutput = Assessment & { isReadable: boolean };

const MAX_EXPLANATION_LENGTH = 600;

/** Control characters, and the marks that reorder the text around them. */
const CONTROL_CHARACTERS = /[\p{Cc}\p{Bidi_Control}]/gu;

/** A model generates the keys in this order, so it lists its evidence before it gives a verdict. */
const OUTPUT_PROPERTIES = {
  isReadable: { type: "boolean" },
  isEmergency: { type: "boolean" },
  redFlags: { type: "array", items: { type: "string" } },
  verdict: { type: "string", enum: verdictSchema.options },
  confidence: { type: "integer" },
  scamType: { type: "string", enum: [...scamTypeSchema.options, "none"] },
  explanation: { type: "string" },
  nextSteps: { type: "array", items: { type: "string" } },
};

/** Uses only keywords that every compatible server supports: no bounds, and "none" for null. */
export const MODEL_OUTPUT_JSON_SCHEMA = {
  type: "object",
  properties: OUTPUT_PROPERTIES,
  required: Object.keys(OUTPUT_PROPERTIES),
  additionalProperties: false,
};

const listSchema = z.array(z.string()).transform(normalizeList);

const modelOutputSchema = z.object({
  verdict: verdictSchema,
  confidence: z.number().transform(normalizeConfidence),
  explanation: z.string().transform((text) => normalizeText(text, MAX_EXPLANATION_LENGTH)),
  redFlags: listSchema,
  nextSteps: listSchema,
  scamType: z.string().nullable().default(null).transform(normalizeScamType),
  isEmergency: z.boolean().default(false),
  isReadable: z.boolean().default(true),
});

/** Returns the normalized output, or null if outputText is not a complete verdict in strict JSON. */
export function parseModelOutput(outputText: string): ModelOutput | null {
  const output = modelOutputSchema.safeParse(parseJson(outputText)).data;
  // A model that could not read the item has nothing to explain.
  return output !== undefined && (!output.isReadable || hasRequiredText(output)) ? output : null;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function hasRequiredText({
  verdict,
  explanation,
  redFlags,
  nextSteps,
}: Assessment): boolean {
  const hasRequiredRedFlags = verdict === "legit" || redFlags.length > 0;
  return explanation !== "" && nextSteps.length > 0 && hasRequiredRedFlags;
}

/** A value strictly between 0 and 1 is a probability: 0.94 must not be shown as 1%. */
function normalizeConfidence(confidence: number): number {
  const percentage = confidence > 0 && confidence < 1 ? confidence * 100 : confidence;
  return Math.min(100, Math.max(0, Math.round(percentage)));
}

function normalizeScamType(scamType: string | null): Assessment["scamType"] {
  if (scamType === null || scamType === "none") {
    return null;
  }
  return scamTypeSchema.catch("other").parse(scamType);
}

function normalizeList(items: string[]): string[] {
  const normalizedItems = items.map((item) => normalizeText(item, MAX_LIST_ITEM_LENGTH));
  return [...new Set(normalizedItems)].filter((item) => item !== "");
}

function normalizeText(text: string, maxLength: number): string {
  const singleLine = text.replace(/\s+/g, " ").replace(CONTROL_CHARACTERS, "").trim();
  return truncateAtWord(singleLine, maxLength);
}

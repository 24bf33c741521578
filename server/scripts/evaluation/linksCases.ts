import type { AnalysisResult } from "@scamlight/contract";
import { z } from "zod";

import { readJsonLines } from "../readJsonLines";

export const LINK_CASE_FILES = ["links.jsonl", "linksSecondSet.jsonl", "linksThirdSet.jsonl"];

const linkCaseSchema = z.object({
  id: z.string(),
  input: z.string(),
  expected: z.enum(["legit", "not_scam", "flagged", "invalid"]),
  expectedDomain: z.string().nullable().optional(),
});
type LinkCase = z.infer<typeof linkCaseSchema>;

/** Null stands for input that was rejected as not a link. */
export type LinkOutcome = Pick<AnalysisResult, "verdict" | "links"> | null;

const ACCEPTED_OUTCOMES: Record<LinkCase["expected"], string[]> = {
  legit: ["legit"],
  not_scam: ["legit", "suspicious"],
  flagged: ["suspicious", "scam"],
  invalid: ["invalid"],
};

/** The cases are model-written and model-labelled. */
export function readLinkCases(fileName: string): LinkCase[] {
  return readJsonLines(new URL(`../../cases/${fileName}`, import.meta.url), linkCaseSchema);
}

export function isExpectedOutcome(
  { expected, expectedDomain }: LinkCase,
  outcome: LinkOutcome,
): boolean {
  const domain = outcome?.links[0]?.domain ?? null;
  return (
    ACCEPTED_OUTCOMES[expected].includes(outcome?.verdict ?? "invalid") &&
    (expectedDomain === undefined || domain === expectedDomain)
  );
}

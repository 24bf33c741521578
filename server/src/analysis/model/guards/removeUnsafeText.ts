import type { Verdict } from "@scamlight/contract";

import type { Assessment } from "../../analysisItem";
import { containsUnlistedAddress } from "./unlistedAddress";
import { containsUnlistedNumber } from "./unlistedNumber";

const SAFETY_CLAIM = /\bsafe(ly|r|st)?\b/i;

/** Zero-width characters and the keycap of a digit emoji, which can split a number or a link. */
const DECORATIVE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\p{Enclosing_Mark}]/gu;

const HOSTNAME_OR_IP_ADDRESS =
  /\b([a-z\d-]+\.)+[a-z]{2,}|(?<![\d.])[1-9]\d{0,2}(\.\d{1,3}){3}(?!\.?\d)/g;

const sentenceSegmenter = new Intl.Segmenter("en", { granularity: "sentence" });

/**
 * Drops each sentence and list item that could send the reader to the scammer, or that promises
 * safety. Any text field of the result may be empty.
 */
export function removeUnsafeText(assessment: Assessment): Assessment {
  const { verdict, explanation, redFlags, nextSteps } = assessment;
  return {
    ...assessment,
    explanation: removeUnsafeSentences(explanation, verdict),
    redFlags: redFlags.filter((redFlag) => !isUnsafeRedFlag(redFlag, verdict)),
    nextSteps: nextSteps.filter((nextStep) => !isUnsafeAdvice(nextStep, verdict)),
  };
}

function removeUnsafeSentences(explanation: string, verdict: Verdict): string {
  const remainder = Array.from(sentenceSegmenter.segment(explanation), ({ segment }) => segment)
    .filter((sentence) => !isUnsafeAdvice(sentence, verdict))
    .join("")
    .trim();

  // A number or an address can span a sentence boundary.
  return isUnsafeAdvice(remainder, verdict) ? "" : remainder;
}

function isUnsafeAdvice(text: string, verdict: Verdict): boolean {
  const plainText = normalizeCharacters(text);
  return (
    containsUnlistedNumber(plainText) ||
    containsUnlistedAddress(plainText) ||
    (verdict === "legit" && SAFETY_CLAIM.test(plainText))
  );
}

/** A warning may quote a misspelt address as evidence. The digits of a number prove nothing. */
function isUnsafeRedFlag(redFlag: string, verdict: Verdict): boolean {
  return verdict === "legit"
    ? isUnsafeAdvice(redFlag, verdict)
    : containsUnlistedNumber(normalizeCharacters(redFlag).replace(HOSTNAME_OR_IP_ADDRESS, ""));
}

function normalizeCharacters(text: string): string {
  return text.normalize("NFKC").replace(DECORATIVE_CHARACTERS, "");
}

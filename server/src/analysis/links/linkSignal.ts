import type { LinkSummary, TextRange, Verdict } from "@scamlight/contract";

import type { Brand } from "../../data/brands";
import type { UserContentKind } from "../../data/links/userContentHosts";

/** found is written in place of expected. range is in the link's displayHost. */
export type Substitution = { found: string; expected: string; range: TextRange };

type SignalFact =
  | { type: "lookalikeCharacters"; substitutions: Substitution[]; brand?: Brand }
  | { type: "misspelledBrand"; spelling: string; brand: Brand }
  | { type: "brandInSubdomain" | "brandWithWords" | "brandWithOtherSuffix"; brand: Brand }
  | { type: "brandOnSharedHost" | "brandInPath"; brand: Brand }
  | { type: "urlUserinfo"; brand?: Brand }
  | { type: "lureWords"; words: string[] }
  | { type: "highAbuseSuffix"; suffix: string }
  | { type: "userContent"; kind: UserContentKind }
  | { type: "governmentImitation" | "falseSuffix" | "ipHost" | "shortener" | "sharedHost" }
  | { type: "programDownload" | "unusualPort" | "systemDirectory" | "learnedPattern" };

/** A conclusive signal gives Scam and a warning gives Suspicious. A hint alone changes no verdict. */
export type SignalStrength = "conclusive" | "warning" | "hint";

/** One fact about a link. ranges are the deceptive characters of its displayHost. */
export type LinkSignal = SignalFact & {
  strength: SignalStrength;
  brand?: Brand;
  ranges?: TextRange[];
};

export type LinkReport = {
  summary: LinkSummary;
  /** Strongest first. */
  signals: LinkSignal[];
  /** From 0 to 1. Legit is below 0.5, and Scam is 0.9 or more. */
  riskScore: number;
  verdict: Verdict;
  confidence: number;
  /** The verdict that a model may not lower. "legit" sets no minimum. */
  minimumVerdict: Verdict;
};

/** Returns whether signal by itself makes a link Suspicious or Scam. */
export function isFlagging({ strength }: LinkSignal): boolean {
  return strength !== "hint";
}

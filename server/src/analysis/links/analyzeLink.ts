import type { LinkSummary, Verdict } from "@scamlight/contract";

import linkWeights from "../../data/links/linkWeights.json" with { type: "json" };
import { scoreFeatures } from "../classifier/hashedClassifier";
import { detectLinkSignals } from "./detectLinkSignals";
import { getHostKind } from "./hostKind";
import { extractLinkFeatures } from "./linkFeatures";
import { splitLink } from "./linkParts";
import type { LinkReport, LinkSignal, SignalStrength } from "./linkSignal";
import { discountRecognitionErrors } from "./recognitionErrors";
import { summarizeLink } from "./summarizeLink";
import { listQueryLinks, unwrapLink } from "./unwrapLink";

/** Training shifts the classifier's bias so that its threshold is this score. */
const SUSPICIOUS_SCORE = 0.5;
/** The score of a link whose address says nothing about its page, such as a short link. */
const NEUTRAL_SCORE = 0.3;

const STRENGTH_ORDER: SignalStrength[] = ["conclusive", "warning", "hint"];
const VERDICTS: Record<SignalStrength, Verdict> = {
  conclusive: "scam",
  warning: "suspicious",
  hint: "legit",
};

/** Judges url from its text alone. It makes no network request. */
export function analyzeLink(url: URL, source: LinkSummary["source"]): LinkReport {
  const destination = unwrapLink(url);
  const report = analyzeAddress(destination, source);

  // Any site may forward to a link in its query, so such a link must not hide behind a better one.
  const [forwardedReport] = listQueryLinks(destination)
    .map((queryLink) => analyzeAddress(queryLink, source))
    .filter(({ verdict }) => verdict !== "legit" || report.summary.status === "official")
    .filter(({ riskScore }) => riskScore > report.riskScore)
    .sort((a, b) => b.riskScore - a.riskScore);
  return forwardedReport ?? report;
}

function analyzeAddress(url: URL, source: LinkSummary["source"]): LinkReport {
  const link = splitLink(url);
  const ruleSignals = detectLinkSignals(link);
  const score =
    getHostKind(link) === "unlisted"
      ? scoreFeatures(linkWeights, extractLinkFeatures(link, ruleSignals))
      : NEUTRAL_SCORE;
  const learnedSignals: LinkSignal[] =
    score > SUSPICIOUS_SCORE ? [{ type: "learnedPattern", strength: "warning" }] : [];

  const signals = [
    ...(source === "recognized_text" ? discountRecognitionErrors(ruleSignals, link) : ruleSignals),
    ...learnedSignals,
  ].sort((a, b) => STRENGTH_ORDER.indexOf(a.strength) - STRENGTH_ORDER.indexOf(b.strength));
  const verdict = VERDICTS[signals[0]?.strength ?? "hint"];
  const summary = summarizeLink(link, signals, source);

  return {
    summary,
    signals,
    verdict,
    ...rateLink(verdict, summary, score),
    minimumVerdict: verdict === "scam" ? "scam" : "legit",
  };
}

/** The verdict selects a band for each value, and the learned score a position within it. */
function rateLink(
  verdict: Verdict,
  { status }: LinkSummary,
  score: number,
): Pick<LinkReport, "riskScore" | "confidence"> {
  if (status === "official") {
    return { riskScore: 0, confidence: 95 };
  }

  switch (verdict) {
    case "scam":
      return { riskScore: 0.9 + 0.1 * score, confidence: Math.round(90 + 7 * score) };
    case "suspicious":
      return { riskScore: 0.5 + 0.35 * score, confidence: Math.round(60 + 20 * score) };
    case "legit":
      return { riskScore: score, confidence: Math.round(75 - 30 * score) };
  }
}

import type { Verdict } from "@scamlight/contract";

import type { AnalysisItem, Assessment } from "../analysisItem";
import { explainLink } from "../links/explainLink";
import type { SignalReport } from "../signalReport";

export function buildRuleBasedResult(
  _item: AnalysisItem,
  report: SignalReport,
  verdict: Verdict = report.links[0]?.verdict ?? "legit",
): Assessment {
  const [link] = report.links;
  if (link?.verdict === verdict) {
    return explainLink(link);
  }

  const isLegit = verdict === "legit";
  return {
    verdict,
    confidence: 60,
    explanation: isLegit ? "We found nothing suspicious." : "We can’t tell who sent this.",
    redFlags: isLegit ? [] : ["We can’t confirm who sent it"],
    nextSteps: ["If they ask for money or a code, check again"],
    scamType: null,
    isEmergency: report.isEmergency,
  };
}

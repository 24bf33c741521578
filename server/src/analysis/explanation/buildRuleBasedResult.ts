import { MAX_LIST_ITEM_COUNT, type Verdict } from "@scamlight/contract";

import { SCAM_SCRIPTS } from "../../data/messages/scripts";
import { SIGNAL_RULES } from "../../data/messages/signalRules";
import type { AnalysisItem, Assessment } from "../analysisItem";
import { explainLink } from "../links/explainLink";
import { getMostSevereVerdict, getRiskVerdict } from "../messages/riskThresholds";
import type { SignalReport } from "../signalReport";
import { buildEmergencyStep } from "./emergencyStep";
import { explainFlaggedItem } from "./explainFlaggedItem";
import { explainLegitItem } from "./explainLegitItem";
import { listNextSteps } from "./listNextSteps";
import { listRedFlags } from "./listRedFlags";

/** Rules miss things, so no verdict reaches 100. Legit stays above the server's floor of 60. */
const CONFIDENCE_RANGES: Record<Verdict, { min: number; max: number }> = {
  scam: { min: 80, max: 98 },
  suspicious: { min: 55, max: 80 },
  legit: { min: 62, max: 92 },
};

/** A Legit verdict that rests only on finding nothing wrong is less sure. */
const UNSUPPORTED_LEGIT_RANGE = { min: 62, max: 78 };

function getConfidence(verdict: Verdict, { riskScore, foundTypes }: SignalReport): number {
  const isUnsupported =
    verdict === "legit" && foundTypes.every((type) => SIGNAL_RULES[type].points >= 0);
  const { min, max } = isUnsupported ? UNSUPPORTED_LEGIT_RANGE : CONFIDENCE_RANGES[verdict];
  const probability = verdict === "legit" ? 1 - riskScore : riskScore;
  return Math.min(max, Math.max(min, Math.round(probability * 100)));
}

function explainVerdict(
  item: AnalysisItem,
  report: SignalReport,
  verdict: Verdict,
): Pick<Assessment, "explanation" | "redFlags" | "nextSteps" | "scamType"> {
  if (verdict === "legit") {
    return { ...explainLegitItem(item, report), redFlags: [], scamType: null };
  }

  const redFlags = listRedFlags(item, report).map(({ text }) => text);
  const defaultType = report.links[0]?.verdict === "scam" ? "fake_website" : "other";
  const scamType = report.scriptName === null ? null : SCAM_SCRIPTS[report.scriptName].scamType;
  return {
    explanation: explainFlaggedItem(report),
    redFlags: redFlags.length > 0 ? redFlags : ["We can’t confirm who it is from"],
    nextSteps: listNextSteps(report, verdict, item.locale),
    scamType: scamType ?? (verdict === "scam" ? defaultType : null),
  };
}

/** Writes a complete result for verdict, which defaults to the verdict that report supports. */
export function buildRuleBasedResult(
  item: AnalysisItem,
  report: SignalReport,
  verdict: Verdict = getMostSevereVerdict([
    getRiskVerdict(report.riskScore),
    report.minimumVerdict,
  ]),
): Assessment {
  const [link] = report.links;
  if (report.channel === "link" && link?.verdict === verdict) {
    return explainLink(link);
  }

  const { nextSteps, ...explanation } = explainVerdict(item, report, verdict);
  const emergencySteps = report.isEmergency ? [buildEmergencyStep(item.locale)] : [];
  return {
    verdict,
    confidence: getConfidence(verdict, report),
    ...explanation,
    nextSteps: [...emergencySteps, ...nextSteps].slice(0, MAX_LIST_ITEM_COUNT),
    isEmergency: report.isEmergency,
  };
}

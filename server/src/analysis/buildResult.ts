import { MAX_LIST_ITEM_COUNT, type AnalysisResult, type Verdict } from "@scamlight/contract";

import type { AnalysisItem, Assessment } from "./analysisItem";
import { buildRuleBasedResult } from "./explanation/buildRuleBasedResult";
import { buildEmergencyStep } from "./explanation/emergencyStep";
import { getMostSevereVerdict } from "./messages/riskThresholds";
import { removeUnsafeText } from "./model/guards/removeUnsafeText";
import { hasRequiredText, type ModelOutput } from "./model/modelOutput";
import type { SignalReport } from "./signalReport";

const MIN_LEGIT_CONFIDENCE = 60;

/** Combines the model's output with report. The item's author may have influenced that output. */
export function buildResult(
  item: AnalysisItem,
  report: SignalReport,
  output: ModelOutput,
): AnalysisResult {
  const verdict = selectVerdict(output, report.minimumVerdict);
  const assessment = selectAssessment(item, report, output, verdict);

  const isEmergency = report.isEmergency || output.isEmergency;
  const emergencySteps = isEmergency ? [buildEmergencyStep(item.locale)] : [];
  const nextSteps = [...new Set([...emergencySteps, ...assessment.nextSteps])];

  return {
    verdict,
    confidence: assessment.confidence,
    explanation: assessment.explanation,
    redFlags: assessment.redFlags.slice(0, MAX_LIST_ITEM_COUNT),
    nextSteps: nextSteps.slice(0, MAX_LIST_ITEM_COUNT),
    scamType: verdict === "legit" ? null : assessment.scamType,
    isEmergency,
    highlightRanges: verdict === "legit" ? [] : report.highlightRanges,
    links: report.links.map(({ summary }) => summary),
    channel: report.channel,
  };
}

function selectVerdict(output: ModelOutput, minimumVerdict: Verdict): Verdict {
  const isUncertain = !output.isReadable || output.confidence < MIN_LEGIT_CONFIDENCE;
  const verdict = output.verdict === "legit" && isUncertain ? "suspicious" : output.verdict;
  return getMostSevereVerdict([verdict, minimumVerdict]);
}

function selectAssessment(
  item: AnalysisItem,
  report: SignalReport,
  output: ModelOutput,
  verdict: Verdict,
): Assessment {
  // The model's text argues for its own verdict, so none of it fits a changed verdict.
  if (verdict !== output.verdict) {
    return buildRuleBasedResult(item, report, verdict);
  }

  const assessment = removeUnsafeText(output);
  return hasRequiredText(assessment)
    ? assessment
    : fillEmptyFields(assessment, buildRuleBasedResult(item, report, verdict));
}

function fillEmptyFields(assessment: Assessment, defaults: Assessment): Assessment {
  const { explanation, redFlags, nextSteps } = assessment;
  return {
    ...assessment,
    explanation: explanation === "" ? defaults.explanation : explanation,
    redFlags: redFlags.length === 0 ? defaults.redFlags : redFlags,
    nextSteps: nextSteps.length === 0 ? defaults.nextSteps : nextSteps,
  };
}

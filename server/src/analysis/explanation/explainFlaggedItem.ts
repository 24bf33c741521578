import type { Verdict } from "@scamlight/contract";

import { SCAM_SCRIPTS } from "../../data/messages/scripts";
import type { ScamScript } from "../../data/messages/scripts/scamScript";
import { SIGNAL_RULES } from "../../data/messages/signalRules";
import type { SignalReport } from "../signalReport";
import { fillTemplate } from "./fillTemplate";

const UNKNOWN_SCRIPT: Pick<ScamScript, "claim" | "senderClaim" | "trick" | "reason"> = {
  claim: "We can’t tell who is really behind this.",
  senderClaim: "{This claims|They claim} to be from {sender}, but we can’t confirm that.",
  trick: "It may be a trick to get your money or details.",
  reason: "Check who it is from before you act.",
};

/** Returns three sentences: what the item claims, what it is after, and how we can tell. */
export function explainFlaggedItem(report: SignalReport, verdict: Verdict): string {
  const script = report.scriptName === null ? UNKNOWN_SCRIPT : SCAM_SCRIPTS[report.scriptName];
  const rules = report.signals.map(({ type }) => SIGNAL_RULES[type]);
  const goal = rules.find((rule) => rule.goal !== undefined)?.goal;
  const reason = rules.find((rule) => rule.reason !== undefined)?.reason;

  const sentences = [
    (report.senderName === null ? undefined : script.senderClaim) ?? script.claim,
    goal === undefined || verdict === "legit" ? script.trick : `{It wants|They want} ${goal}.`,
    reason ?? script.reason,
  ];
  return fillTemplate(sentences.join(" "), report);
}

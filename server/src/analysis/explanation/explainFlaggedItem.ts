import { SCAM_SCRIPTS } from "../../data/messages/scripts";
import type { ScamScript } from "../../data/messages/scripts/scamScript";
import { SIGNAL_RULES } from "../../data/messages/signalRules";
import type { SignalReport } from "../signalReport";
import { fillTemplate } from "./fillTemplate";

const UNKNOWN_SCRIPT: Pick<ScamScript, "claim" | "senderClaim" | "trick" | "reason"> = {
  claim: "We can’t tell who is really behind this.",
  senderClaim: "{This uses|They use} the name {sender}, but we can’t confirm who is behind it.",
  trick: "It may be a trick to get your money or details.",
  reason: "Check who it is from before you act.",
};

/** Returns three sentences: what the item claims, what it is after, and how we can tell. */
export function explainFlaggedItem(report: SignalReport): string {
  const script = report.scriptName === null ? UNKNOWN_SCRIPT : SCAM_SCRIPTS[report.scriptName];
  const rules = report.signals.map(({ type }) => SIGNAL_RULES[type]);
  const request = rules.find(({ goal }) => goal !== undefined);
  // The reason of a request refers back to its goal, so it can follow no other goal.
  const evidence = rules.find(
    (rule) => rule.reason !== undefined && (rule.goal === undefined || rule === request),
  );

  const sentences = [
    (report.senderName === null ? undefined : script.senderClaim) ?? script.claim,
    request === undefined ? script.trick : `They want ${request.goal}.`,
    evidence?.reason ?? script.reason,
  ];
  return fillTemplate(sentences.join(" "), report);
}

import type { Verdict } from "@scamlight/contract";

import { SCAM_SCRIPTS } from "../../data/messages/scripts";
import { SIGNAL_GROUPS } from "../../data/messages/signalGroups";
import type { SignalType } from "../../data/messages/signalRules";
import type { AnalysisItem } from "../analysisItem";
import type { SignalReport } from "../signalReport";
import { getLocaleContacts } from "./localeContacts";

const actionFormatter = new Intl.ListFormat("en-GB", { type: "disjunction" });

function hasAnyType({ foundTypes }: SignalReport, types: SignalType[]): boolean {
  return types.some((type) => foundTypes.includes(type));
}

function getBankRoute(locale: string): string {
  const bankLine = getLocaleContacts(locale)?.bankLine;
  const alternative = bankLine === undefined ? "" : `, or call ${bankLine.phoneNumber}`;
  return `on the number on your card${alternative}`;
}

/** Returns the steps that limit harm already done, most urgent first. */
function listRecoverySteps({ locale }: AnalysisItem, report: SignalReport): string[] {
  const steps: string[] = [];
  if (
    hasAnyType(report, ["alreadyPaid", "gaveCardDetails", "gaveDeviceAccess", "gaveSignInDetails"])
  ) {
    steps.push(`Call your bank now ${getBankRoute(locale)}. Tell them what happened`);
  }
  if (hasAnyType(report, ["gaveDeviceAccess"])) {
    steps.push("Turn off the device they were in, and have someone you trust check it");
  }
  if (hasAnyType(report, ["gaveSignInDetails"])) {
    steps.push("Change the password for that account now");
  }
  return steps;
}

function getStopStep(report: SignalReport, verdict: Verdict): string {
  if (report.channel === "visit") {
    return "Don’t let them in, pay them or hand anything over";
  }
  if (report.channel === "call") {
    return hasAnyType(report, ["callInProgress"])
      ? "Hang up now. You are allowed to, whatever they say"
      : "Hang up if they call again. Don’t pay or tell them anything";
  }

  const hasLink = report.channel === "link" || hasAnyType(report, SIGNAL_GROUPS.link);
  const isScanned = report.links[0]?.summary.source === "qr_code";
  const linkAction = report.channel === "letter" || isScanned ? "open the link" : "tap the link";
  const actions = [
    ...(hasLink ? [linkAction] : []),
    ...(hasAnyType(report, ["attachmentPrompt"]) ? ["open the file"] : []),
    ...(hasAnyType(report, ["callRequest"]) ? ["call the number it gives"] : ["reply"]),
    ...(hasAnyType(report, SIGNAL_GROUPS.payment) ? ["pay"] : []),
    ...(hasAnyType(report, SIGNAL_GROUPS.details) ? ["give any details"] : []),
  ];
  const condition = verdict === "scam" ? "" : " until you have checked";
  return `Don’t ${actionFormatter.format(actions)}${condition}`;
}

function listScriptSteps({ locale }: AnalysisItem, report: SignalReport): string[] {
  if (report.scriptName === null) {
    return ["Think it could be real? Contact them on a number you already have"];
  }

  const app = report.senderName === null ? "its" : `the ${report.senderName}`;
  return SCAM_SCRIPTS[report.scriptName].steps.map((step) =>
    step
      .replace("{bankStep}", `Call your bank ${getBankRoute(locale)}`)
      .replace("{accountStep}", `Worried about your account? Open ${app} app or website yourself`),
  );
}

/** Returns the steps for a Scam or Suspicious verdict, to fit the channel and what has happened. */
export function listNextSteps(
  item: AnalysisItem,
  report: SignalReport,
  verdict: Verdict,
): string[] {
  const stopStep = getStopStep(report, verdict);
  const recoverySteps = listRecoverySteps(item, report);
  if (recoverySteps.length === 0) {
    return [stopStep, ...listScriptSteps(item, report)];
  }

  const evidence = report.channel === "letter" ? "letters" : "messages";
  return [
    ...recoverySteps,
    stopStep,
    `Keep the ${evidence} and any receipts. They help your bank and the police`,
    "Tell someone you trust. This is not your fault",
  ];
}

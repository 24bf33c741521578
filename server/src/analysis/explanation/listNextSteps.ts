import type { Verdict } from "@scamlight/contract";

import { SCAM_SCRIPTS } from "../../data/messages/scripts";
import { SIGNAL_GROUPS } from "../../data/messages/signalGroups";
import type { SignalType } from "../../data/messages/signalRules";
import { hasAnyType } from "../messages/hasAnyType";
import type { SignalReport } from "../signalReport";
import { getLocaleContacts } from "./localeContacts";

const actionFormatter = new Intl.ListFormat("en-GB", { type: "disjunction" });

const BANK_EXPOSURE_TYPES: SignalType[] = [
  "alreadyPaid",
  "reportedLoss",
  "gaveCardDetails",
  "gaveDeviceAccess",
  "gaveSignInDetails",
];

function getBankRoute(locale: string): string {
  const bankLine = getLocaleContacts(locale)?.bankLine;
  const alternative = bankLine === undefined ? "" : `, or call ${bankLine.phoneNumber}`;
  return `Use the number on your card${alternative}`;
}

/** Returns the steps that limit harm already done, most urgent first. */
function listRecoverySteps(report: SignalReport, locale: string): string[] {
  // In a pasted message, "I sent you money" is the sender speaking, not the reader.
  const isReaderSpeaking = hasAnyType(report, ["described", "retelling"]);
  const hasExposure = (types: SignalType[]): boolean =>
    isReaderSpeaking && hasAnyType(report, types);

  const steps: string[] = [];
  if (hasExposure(BANK_EXPOSURE_TYPES) || hasAnyType(report, ["paidEarlierInChat"])) {
    steps.push(`Call your bank now and tell them what happened. ${getBankRoute(locale)}`);
  }
  if (hasExposure(["gaveDeviceAccess"])) {
    steps.push("Turn off the device they were in, and have someone you trust check it");
  }
  if (hasExposure(["gaveSignInDetails"])) {
    steps.push("Change the password for that account now");
  }
  return steps;
}

function listUnsafeActions(report: SignalReport): string[] {
  const isTappable = report.channel !== "letter" && report.links[0]?.summary.source !== "qr_code";
  const actions: [string, SignalType[]][] = [
    [isTappable ? "tap the link" : "open the link", [...SIGNAL_GROUPS.link, "senderNamedLink"]],
    ["open the file", ["attachmentPrompt", "appFile"]],
    ["call the number", ["callRequest"]],
    ["pay", [...SIGNAL_GROUPS.payment, "instantPayment", "cardCodeTheme"]],
    ["give any details", SIGNAL_GROUPS.details],
  ];
  const invitedActions = actions
    .filter(([, types]) => hasAnyType(report, types))
    .map(([action]) => action);
  return [...invitedActions, "reply", "do what it asks"].slice(
    0,
    Math.max(2, invitedActions.length),
  );
}

function getStopStep(report: SignalReport, verdict: Verdict): string {
  if (hasAnyType(report, ["callInProgress"]) && hasAnyType(report, ["described"])) {
    return "Hang up now. You are allowed to, whatever they say";
  }
  if (report.channel === "call") {
    return "Hang up, and don’t call them back. Don’t pay or tell them anything";
  }
  if (report.channel === "visit") {
    return "Don’t let them in, pay them or hand anything over";
  }

  const actions = report.channel === "link" ? ["open the link"] : listUnsafeActions(report);
  const condition = verdict === "scam" ? "" : " until you have checked";
  return `Don’t ${actionFormatter.format(actions)}${condition}`;
}

function listScriptSteps({ scriptName, senderName }: SignalReport, locale: string): string[] {
  const app = senderName === null ? "its" : `the ${senderName}`;
  return SCAM_SCRIPTS[scriptName ?? "strangerRequest"].steps.map((step) =>
    step
      .replace("{bankStep}", `Call your bank yourself. ${getBankRoute(locale)}`)
      .replace("{accountStep}", `Worried about your account? Open ${app} app or website yourself`),
  );
}

/** Returns the steps for a Scam or Suspicious verdict, to fit the channel and what has happened. */
export function listNextSteps(report: SignalReport, verdict: Verdict, locale: string): string[] {
  const recoverySteps = listRecoverySteps(report, locale);
  if (recoverySteps.length === 0) {
    return [getStopStep(report, verdict), ...listScriptSteps(report, locale)];
  }

  const stopAction = report.channel === "call" ? "Hang up on them" : "Stop all contact";
  const evidence = report.channel === "letter" ? "letters" : "messages";
  return [
    ...recoverySteps,
    `${stopAction}. Don’t pay or give them anything more`,
    `Keep the ${evidence} and any receipts. They help your bank and the police`,
    "Tell someone you trust. This is not your fault",
  ];
}

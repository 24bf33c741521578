import type { Channel } from "@scamlight/contract";

import { LEGIT_KINDS } from "../../data/messages/legitKinds";
import { SIGNAL_GROUPS } from "../../data/messages/signalGroups";
import { SIGNAL_RULES, type SignalType } from "../../data/messages/signalRules";
import type { AnalysisItem, Assessment } from "../analysisItem";
import { hasAnyType } from "../messages/hasAnyType";
import type { SignalReport } from "../signalReport";
import { fillTemplate } from "./fillTemplate";

type LegitExplanation = Pick<Assessment, "explanation" | "nextSteps">;

const EMERGENCY_EXPLANATION: LegitExplanation = {
  explanation: "We found nothing suspicious, but this sounds serious. Please get help now.",
  nextSteps: ["Ask someone you trust to be with you"],
};

const DEFAULT_NAMES: Record<Channel, string> = {
  message: "a normal message",
  email: "a normal email",
  call: "a normal call",
  letter: "a normal letter or note",
  visit: "a normal visit",
  link: "a normal link",
};

/** With any of these present, it would be untrue to say that the item asks for nothing. */
const POSSIBLE_REQUEST_TYPES: SignalType[] = [
  ...SIGNAL_GROUPS.payment,
  ...SIGNAL_GROUPS.details,
  "amount",
  "bill",
  "moneyTheme",
  "ownDetailsTheme",
  "passOnTheme",
  "verifyRequest",
];

/** Returns the best evidence that the item is honest. */
function getReason(report: SignalReport): string {
  if (hasAnyType(report, ["officialLinksOnly"])) {
    const owner = report.links[0]?.summary.brand?.name ?? "government";
    return `The link goes to a real ${owner} site.`;
  }

  const reassurance = report.foundTypes
    .map((type) => SIGNAL_RULES[type])
    .find(({ points, reason }) => points < 0 && reason !== undefined);
  const defaultReason = hasAnyType(report, POSSIBLE_REQUEST_TYPES)
    ? "It doesn’t match any scam that we know."
    : "{It doesn’t|They didn’t} ask you for money, codes or details.";
  return reassurance?.reason ?? defaultReason;
}

function listLinkSteps(report: SignalReport): string[] {
  if (report.links.some(({ summary }) => summary.source === "recognized_text")) {
    return ["We can’t confirm a web address from a picture. Use one that you already know"];
  }
  return hasAnyType(report, [...SIGNAL_GROUPS.link, "senderNamedLink"])
    ? ["We can’t confirm who owns the link. Open it only if you expected this"]
    : [];
}

/** A scam can copy a genuine message word for word, and change only its phone number. */
function listPhoneSteps(report: SignalReport): string[] {
  return hasAnyType(report, ["phoneNumber"])
    ? ["We can’t confirm the phone number in it. If you need to call, use one you already have"]
    : [];
}

/** Says what the item seems to be, why it passed, and that nothing suspicious was found. */
export function explainLegitItem(item: AnalysisItem, report: SignalReport): LegitExplanation {
  if (report.isEmergency) {
    return EMERGENCY_EXPLANATION;
  }

  const kind = LEGIT_KINDS.find(({ requires }) =>
    requires.every((type) => report.foundTypes.includes(type)),
  );
  const verb = item.inputType === "describe" ? "sounds" : "looks";
  const name = kind?.name ?? DEFAULT_NAMES[report.channel];
  const reason = fillTemplate(kind?.reason ?? getReason(report), report);

  return {
    explanation: `This ${verb} like ${name}. ${reason} We found nothing suspicious.`,
    nextSteps: [
      kind?.step ?? "No need to do anything special",
      ...listLinkSteps(report),
      ...listPhoneSteps(report),
      kind?.laterStep ?? "If anyone later rushes you for money or a code, check again",
    ],
  };
}

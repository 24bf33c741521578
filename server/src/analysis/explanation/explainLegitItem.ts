import { LEGIT_KINDS } from "../../data/messages/legitKinds";
import { SIGNAL_GROUPS } from "../../data/messages/signalGroups";
import { SIGNAL_RULES } from "../../data/messages/signalRules";
import type { AnalysisItem, Assessment } from "../analysisItem";
import type { SignalReport } from "../signalReport";
import { fillTemplate } from "./fillTemplate";

type LegitExplanation = Pick<Assessment, "explanation" | "nextSteps">;

const EMERGENCY_EXPLANATION: LegitExplanation = {
  explanation: "We saw no sign of a scam, but this sounds serious. Please get help now.",
  nextSteps: ["Ask someone you trust to be with you"],
};

/** Returns the best evidence that the item is honest. */
function getReason({ foundTypes, links }: SignalReport): string {
  if (foundTypes.includes("officialLinksOnly")) {
    const owner = links[0]?.summary.brand?.name ?? "government";
    return `The link goes to a real ${owner} website.`;
  }

  const reassurance = foundTypes
    .map((type) => SIGNAL_RULES[type])
    .find(({ points, reason }) => points < 0 && reason !== undefined);
  const hasRequest = [
    ...SIGNAL_GROUPS.payment,
    ...SIGNAL_GROUPS.details,
    "verifyRequest",
    "bill",
  ].some((type) => foundTypes.some((foundType) => foundType === type));
  const defaultReason = hasRequest
    ? "{It doesn’t|They didn’t} use the tricks that we see in scams."
    : "{It doesn’t|They didn’t} ask you to send money, codes or personal details.";
  return reassurance?.reason ?? defaultReason;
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
  const sentences = [
    ...(kind === undefined ? [] : [`This ${verb} like ${kind.name}.`]),
    kind?.reason ?? getReason(report),
    "We found nothing suspicious.",
  ];
  const hasUnverifiedLink = SIGNAL_GROUPS.link.some((type) => report.foundTypes.includes(type));

  return {
    explanation: fillTemplate(sentences.join(" "), report),
    nextSteps: [
      kind?.step ?? "No need to do anything special",
      ...(hasUnverifiedLink
        ? ["We can’t confirm who owns the link. Open it only if you expected this"]
        : []),
      "If anyone later rushes you for money or a code, check again",
    ],
  };
}

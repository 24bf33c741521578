import type { TFunction } from "i18next";

import type { Check, DoneCheck } from "./check";
import { formatCheckTime } from "./formatting";

/** The explanation and the red flags can quote the checked content, so they are left out. */
export function buildShareText({ verdict, confidence, scamType }: DoneCheck, t: TFunction): string {
  const lines: string[] = [t("share.summary", { verdict: t(`verdict.${verdict}`), confidence })];
  if (scamType !== null && scamType !== "other") {
    lines.push(t("share.scamType", { scamType: t(`scamType.${scamType}`) }));
  }
  lines.push(t(`share.advice.${verdict}`));
  return lines.join("\n");
}

/** Returns what a screen reader announces when the result opens. */
export function buildVerdictSummary(
  { verdict, confidence, isEmergency }: DoneCheck,
  t: TFunction,
): string {
  const summary = `${t(`verdict.${verdict}`)}. ${t("result.confidence", { confidence })}.`;
  return isEmergency ? `${t("emergency.title")}. ${summary}` : summary;
}

export function buildSpeechText(check: DoneCheck, t: TFunction): string {
  const sentences = [
    buildVerdictSummary(check, t),
    check.explanation,
    t("result.nextSteps"),
    ...check.nextSteps,
  ];
  // A speech engine pauses only at punctuation.
  return sentences
    .map((sentence) => (/[.!?]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(" ");
}

/** Returns the input type and the time of check, as in "Text · 6 Jan". */
export function describeCheckDetails(check: Check, locale: string, t: TFunction): string {
  return t("history.checkDetails", {
    inputType: t(`inputType.${check.inputType}`),
    time: formatCheckTime(new Date(check.createdAt), new Date(), locale),
  });
}

import { MAX_LIST_ITEM_COUNT, type TextRange } from "@scamlight/contract";

import { OVERLAPPING_TYPES } from "../../data/messages/overlappingTypes";
import { SIGNAL_RULES, type SignalType } from "../../data/messages/signalRules";
import type { AnalysisItem } from "../analysisItem";
import { describeLinkSignals } from "../links/describeLinkSignals";
import type { Signal, SignalReport } from "../signalReport";
import { fillTemplate } from "./fillTemplate";

type RedFlag = { text: string; range: TextRange | null };
type Findings = Omit<SignalReport, "highlightRanges">;

const MAX_QUOTE_LENGTH = 45;
const MAX_FLAGS_PER_LINK = 2;
/** The flag about wording is the least specific, so it only fills a list that is shorter than this. */
const MIN_SPECIFIC_FLAG_COUNT = 2;
const LINK_REPORT_TYPES: SignalType[] = ["deceptiveLink", "riskyLink", "shortenedLink"];

function areOverlapping(left: Signal, right: Signal): boolean {
  return OVERLAPPING_TYPES.some((types) => types.includes(left.type) && types.includes(right.type));
}

function selectDistinctSignals(signals: Signal[]): Signal[] {
  const selected: Signal[] = [];
  for (const signal of signals) {
    const isFiller = signal.type === "scamWording" && selected.length >= MIN_SPECIFIC_FLAG_COUNT;
    if (!isFiller && !selected.some((other) => areOverlapping(signal, other))) {
      selected.push(signal);
    }
  }
  return selected;
}

function formatQuote(text: string, range: TextRange | null): string {
  const words = range === null ? "" : text.slice(range.start, range.end);
  const quote = words.replace(/\p{Cf}/gu, "").replace(/[\s>]+/g, " ");
  return quote === "" || quote.length > MAX_QUOTE_LENGTH ? "" : `: “${quote}”`;
}

function describeSignal(item: AnalysisItem, findings: Findings, signal: Signal): string[] {
  const link = findings.links.find(
    ({ summary }) => (summary.domain ?? summary.displayHost) === signal.detail,
  );
  if (link !== undefined && LINK_REPORT_TYPES.includes(signal.type)) {
    const ruleSignals = link.signals.filter(({ type }) => type !== "learnedPattern");
    return describeLinkSignals({ ...link, signals: ruleSignals }).slice(0, MAX_FLAGS_PER_LINK);
  }

  const { redFlag = "", isQuoted } = SIGNAL_RULES[signal.type];
  const quote = isQuoted ? formatQuote(item.text, signal.range) : "";
  return [fillTemplate(redFlag, findings, signal.detail) + quote];
}

/** Returns the red flags to show for item, strongest first, each with the words behind it. */
export function listRedFlags(item: AnalysisItem, findings: Findings): RedFlag[] {
  return selectDistinctSignals(findings.signals)
    .flatMap((signal) =>
      describeSignal(item, findings, signal).map((text) => ({ text, range: signal.range })),
    )
    .slice(0, MAX_LIST_ITEM_COUNT);
}

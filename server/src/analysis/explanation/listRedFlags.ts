import { MAX_LIST_ITEM_COUNT, type TextRange } from "@scamlight/contract";

import { SIGNAL_RULES, type SignalType } from "../../data/messages/signalRules";
import type { AnalysisItem } from "../analysisItem";
import { describeLinkSignals } from "../links/describeLinkSignals";
import type { Signal, SignalReport } from "../signalReport";
import { fillTemplate } from "./fillTemplate";

type RedFlag = { text: string; range: TextRange | null };
type Findings = Omit<SignalReport, "highlightRanges">;

const MAX_QUOTE_LENGTH = 45;
const MAX_FLAGS_PER_LINK = 2;
const LINK_REPORT_TYPES: SignalType[] = [
  "deceptiveLink",
  "riskyLink",
  "unusualLink",
  "shortenedLink",
];

/** The types in one group make the same point, so only the strongest of them is shown. */
const OVERLAPPING_TYPES: SignalType[][] = [
  ["deceptiveLink", "senderLinkMismatch", "unverifiedLink"],
  ["riskyLink", "unusualLink", "shortenedLink", "unverifiedLink"],
  ["senderEmailMismatch", "freeEmailAddress"],
  ["giftCardPayment", "giftCardPurchase", "paymentRequest"],
  ["blockedWithdrawal", "fakePaymentNotice", "upfrontFee", "paymentRequest"],
  ["moveMoney", "bulkTransfer", "forwardMoney", "returnOverpayment", "paymentRequest"],
  ["handover", "cashOnly"],
  ["codeRequest", "relayRequest"],
  ["secretRequest", "cardDetailsRequest", "verifyRequest"],
  ["identityRequest", "verifyRequest"],
  ["arrestThreat", "disconnection", "accountProblem", "mailboxProblem", "lossThreat"],
  ["cancelByPhone", "callRequest"],
];

function isRepetition({ type }: Signal, strongerSignals: Signal[]): boolean {
  return OVERLAPPING_TYPES.some(
    (types) =>
      types.includes(type) && strongerSignals.some((signal) => types.includes(signal.type)),
  );
}

function getQuote(text: string, range: TextRange | null): string {
  const words = range === null ? "" : text.slice(range.start, range.end).replace(/[\s>]+/g, " ");
  return words === "" || words.length > MAX_QUOTE_LENGTH ? "" : `: “${words}”`;
}

function describeSignal(item: AnalysisItem, findings: Findings, signal: Signal): string[] {
  if (LINK_REPORT_TYPES.includes(signal.type)) {
    return findings.links
      .filter(({ summary }) => (summary.domain ?? summary.displayHost) === signal.detail)
      .flatMap(describeLinkSignals)
      .slice(0, MAX_FLAGS_PER_LINK);
  }

  const { redFlag, isQuoted } = SIGNAL_RULES[signal.type];
  const quote = isQuoted ? getQuote(item.text, signal.range) : "";
  return redFlag === undefined ? [] : [fillTemplate(redFlag, findings, signal.detail) + quote];
}

/** Returns the red flags to show for item, strongest first, each with the words behind it. */
export function listRedFlags(item: AnalysisItem, findings: Findings): RedFlag[] {
  return findings.signals
    .filter((signal, index, signals) => !isRepetition(signal, signals.slice(0, index)))
    .flatMap((signal) =>
      describeSignal(item, findings, signal).map((text) => ({ text, range: signal.range })),
    )
    .slice(0, MAX_LIST_ITEM_COUNT);
}

import type { InputType } from "@scamlight/contract";

import { SIGNAL_GROUPS } from "../../data/messages/signalGroups";
import type { SignalType } from "../../data/messages/signalRules";
import {
  computeLogOdds,
  type FeatureGroups,
  type HashedClassifier,
  hashFeatures,
} from "../classifier/hashedClassifier";
import { hasAnyType } from "./hasAnyType";
import { isLongText, type Token } from "./tokenizeText";

/**
 * bulk knows messages that are sent in bulk, from the public data. story knows calls, letters and
 * chats, from the project's cases alone, because the public data misleads it about them.
 */
export type WordingClassifiers = Record<"bulk" | "story", HashedClassifier>;

export type Wording = { inputType: InputType; tokens: Token[]; foundTypes: SignalType[] };

/** Cutting words short lets "withdraw" and "withdrawal" share a weight. */
const STEM_LENGTH = 6;
/** The public data has made-up links and numbers, so nothing is learned from what they look like. */
const UNLEARNED_TYPES: SignalType[] = [
  "deceptiveLink",
  "riskyLink",
  "unusualLink",
  "shortenedLink",
  "foreignNumber",
];

const ROUTE_TYPES: SignalType[] = [...SIGNAL_GROUPS.route, "phoneNumber"];
const ACTIONABLE_TYPES: SignalType[] = [
  ...ROUTE_TYPES,
  ...SIGNAL_GROUPS.payment,
  ...SIGNAL_GROUPS.details,
  ...SIGNAL_GROUPS.organization,
  "amount",
  "moneyTheme",
  "ownDetailsTheme",
  "codeTheme",
  "controlTheme",
  "mixUpTheme",
  "unsavedNumber",
  "verifyRequest",
  "accountProblem",
  "mailboxProblem",
  "attachmentPrompt",
  "replyRequest",
  "unusualActivity",
  "deliveryProblem",
  "prize",
  "errandTheme",
  "wrongNumber",
  "befriending",
  "newNumber",
  "genericGreeting",
];

const POINTS_AT_EVEN_ODDS = 5;
const POINTS_PER_LOG_ODDS = 4;
/** Wording alone can give Suspicious, and never Scam. */
const MAX_POINTS = 12;
/** With nothing to pay, tell or contact, wording alone leaves the verdict Legit. */
const MAX_POINTS_WITHOUT_ACTION = 5;
const MIN_POINTS = -6;
/** Rules also match by chance in a long text, so ordinary wording can outweigh more of them. */
const MIN_POINTS_IN_LONG_TEXT = -25;
/** A text shorter than this says too little for its score to count in full. */
const FULL_WEIGHT_TOKEN_COUNTS = { bulk: 12, story: 25 };

export function extractWordingFeatures({ tokens, foundTypes }: Wording): FeatureGroups {
  const words = tokens.map(({ word }) => (/\d/.test(word) ? "#number" : word));
  const stems = words.map((word) => word.slice(0, STEM_LENGTH));
  const wordPairs = words.map((word, index) => `${words[index - 1] ?? ""} ${word}`);
  const types = foundTypes.filter((type) => !UNLEARNED_TYPES.includes(type));
  return [[...new Set(stems), ...types.map((type) => `@${type}`)], [...new Set(wordPairs)]];
}

function computeMixedLogOdds(wording: Wording, { bulk, story }: WordingClassifiers): number {
  const { inputType, tokens } = wording;
  const vector = hashFeatures(extractWordingFeatures(wording), bulk.weights.length);
  const isBulkLike =
    inputType !== "describe" && (isLongText(tokens) || hasAnyType(wording, ROUTE_TYPES));

  const bulkShare = (inputType === "text" ? 0.5 : 0) + (isBulkLike ? 0.4 : 0);
  const weight = Math.min(
    1,
    tokens.length / FULL_WEIGHT_TOKEN_COUNTS[isBulkLike ? "bulk" : "story"],
  );
  return (
    weight *
    (bulkShare * computeLogOdds(bulk, vector) + (1 - bulkShare) * computeLogOdds(story, vector))
  );
}

/** Returns the points for how much wording resembles known scams. Negative if it looks ordinary. */
export function scoreWording(wording: Wording, classifiers: WordingClassifiers): number {
  const points =
    POINTS_AT_EVEN_ODDS + POINTS_PER_LOG_ODDS * computeMixedLogOdds(wording, classifiers);
  const isActionable = hasAnyType(wording, ACTIONABLE_TYPES);
  const maxPoints = isActionable ? MAX_POINTS : MAX_POINTS_WITHOUT_ACTION;
  const minPoints = isLongText(wording.tokens) ? MIN_POINTS_IN_LONG_TEXT : MIN_POINTS;
  return Math.min(maxPoints, Math.max(minPoints, points));
}

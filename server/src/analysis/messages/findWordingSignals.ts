import type { TextRange } from "@scamlight/contract";

import { MENTION_PHRASES, REPORTED_SPEECH_PHRASES } from "../../data/messages/negation";
import { CONTEXT_RULES, THEME_RULES, WORDING_RULES } from "../../data/messages/signalRules";
import { TERMS } from "../../data/messages/terms";
import type { Signal } from "../signalReport";
import { findMentionedTokens, findQuotedTokens, isNegated } from "./mentions";
import { createPhraseMatcher, type PhraseMatch } from "./phraseMatcher";
import { isLongText, type Token } from "./tokenizeText";

type WordingType = keyof typeof WORDING_RULES;

const matcher = createPhraseMatcher<WordingType | "mention" | "reportedSpeech">(
  [
    ...Object.entries(WORDING_RULES).map(([type, { phrases }]) => ({
      name: type as WordingType,
      phrases,
    })),
    { name: "mention", phrases: MENTION_PHRASES },
    { name: "reportedSpeech", phrases: REPORTED_SPEECH_PHRASES },
  ],
  TERMS,
);

export const RULE_WORDS = matcher.words;

function getTextRange(tokens: Token[], { startIndex, endIndex }: PhraseMatch): TextRange {
  return { start: tokens[startIndex]?.start ?? 0, end: tokens[endIndex - 1]?.end ?? 0 };
}

/** Returns every match of a wording rule that text neither negates nor merely mentions, in order. */
export function findWordingSignals(text: string, tokens: Token[]): Signal[] {
  // In a long text, the loose words of several themes occur together by chance.
  const matches = matcher
    .findMatches(tokens)
    .filter(({ name }) => !(isLongText(tokens) && name in THEME_RULES));
  const isWarning = matches.some(({ name }) => name === "scamWarning");
  const openers = matches.filter(
    ({ name }) => name === "mention" || (isWarning && name === "reportedSpeech"),
  );
  const mentionedIndexes = new Set([
    ...findMentionedTokens(tokens, openers),
    ...(isWarning ? findQuotedTokens(text, tokens) : []),
  ]);

  return matches.flatMap((match) => {
    const { name, startIndex } = match;
    if (name === "mention" || name === "reportedSpeech" || isNegated(tokens, startIndex)) {
      return [];
    }
    const isMention = mentionedIndexes.has(startIndex) && !(name in CONTEXT_RULES);
    return isMention ? [] : [{ type: name, range: getTextRange(tokens, match) }];
  });
}

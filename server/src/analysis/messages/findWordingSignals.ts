import { EMERGENCY_RULES, EMERGENCY_THEMES } from "../../data/messages/rules/emergencyRules";
import {
  HYPOTHETICAL_PHRASES,
  MENTION_PHRASES,
  REPORTED_SPEECH_PHRASES,
} from "../../data/messages/negation";
import { CONTEXT_RULES, THEME_RULES, WORDING_RULES } from "../../data/messages/signalRules";
import { TERMS } from "../../data/messages/terms";
import type { Signal } from "../signalReport";
import { findMentionedTokens, findQuotedTokens, isNegated } from "./mentions";
import { createPhraseMatcher, type PhraseMatch } from "./phraseMatcher";
import { isLongText, type Token } from "./tokenizeText";

type RuleMatch = PhraseMatch & { name: keyof typeof WORDING_RULES };

const DANGER_RULES = { ...EMERGENCY_RULES, ...EMERGENCY_THEMES };

const matcher = createPhraseMatcher(
  [
    ...Object.entries(WORDING_RULES).map(([name, { phrases }]) => ({ name, phrases })),
    { name: "mention", phrases: MENTION_PHRASES },
    { name: "reportedSpeech", phrases: REPORTED_SPEECH_PHRASES },
    { name: "hypothetical", phrases: HYPOTHETICAL_PHRASES },
  ],
  TERMS,
);

export const RULE_WORDS = matcher.words;

function isRuleMatch(match: PhraseMatch): match is RuleMatch {
  return match.name in WORDING_RULES;
}

/** Returns every match of a wording rule that text neither negates nor merely mentions, in order. */
export function findWordingSignals(text: string, tokens: Token[]): Signal[] {
  const matches = matcher.findMatches(tokens);
  const findTokensAfter = (openerName: string): number[] =>
    findMentionedTokens(
      tokens,
      matches.filter(({ name }) => name === openerName),
    );

  const isWarning = matches.some(({ name }) => name === "scamWarning");
  const hypotheticalIndexes = new Set(findTokensAfter("hypothetical"));
  const mentionedIndexes = new Set([
    ...findTokensAfter("mention"),
    ...(isWarning ? [...findTokensAfter("reportedSpeech"), ...findQuotedTokens(text, tokens)] : []),
  ]);

  return (
    matches
      .filter(isRuleMatch)
      // In a long text, the loose words of several themes occur together by chance.
      .filter(({ name }) => !(isLongText(tokens) && name in THEME_RULES))
      .filter(({ name, startIndex }) => !mentionedIndexes.has(startIndex) || name in CONTEXT_RULES)
      .filter(
        ({ name, startIndex }) => !(hypotheticalIndexes.has(startIndex) && name in DANGER_RULES),
      )
      .filter(({ startIndex }) => !isNegated(tokens, startIndex))
      .map(({ name, startIndex, endIndex }) => ({
        type: name,
        range: { start: tokens[startIndex]?.start ?? 0, end: tokens[endIndex - 1]?.end ?? 0 },
      }))
  );
}

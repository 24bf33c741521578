import {
  CONDITION_WORDS,
  MENTION_END_WORDS,
  NEGATION_FILLERS,
  NEGATORS,
  SENTENCE_START_WORDS,
} from "../../data/messages/negation";
import type { PhraseMatch } from "./phraseMatcher";
import type { Token } from "./tokenizeText";

const MAX_FILLER_COUNT = 3;
const MAX_CONDITION_DISTANCE = 3;
/** Dictated text has no full stops, so a mention also ends after this many tokens. */
const MAX_MENTION_LENGTH = 30;
const QUOTATION_MARK = /["“”]/g;

/** Returns true if a negator governs the token at startIndex: "do not pay", "no need to pay". */
export function isNegated(tokens: Token[], startIndex: number): boolean {
  const precedingWords = tokens
    .slice(Math.max(0, startIndex - MAX_FILLER_COUNT - MAX_CONDITION_DISTANCE - 1), startIndex)
    .filter(({ clauseIndex }) => clauseIndex === tokens[startIndex]?.clauseIndex)
    .map(({ word }) => word);
  const governorIndex = precedingWords.findLastIndex((word) => !NEGATION_FILLERS.has(word));
  const isCondition = precedingWords
    .slice(Math.max(0, governorIndex - MAX_CONDITION_DISTANCE), governorIndex)
    .some((word) => CONDITION_WORDS.has(word));

  return NEGATORS.has(precedingWords[governorIndex] ?? "") && !isCondition;
}

/** Returns the indexes of the tokens from each of openers to the end of its mention. */
export function findMentionedTokens(tokens: Token[], openers: PhraseMatch[]): number[] {
  return openers.flatMap(({ startIndex, endIndex }) => {
    const followingTokens = tokens.slice(endIndex, endIndex + MAX_MENTION_LENGTH);
    const endOffset = followingTokens.findIndex(
      ({ word, sentenceIndex }, offset) =>
        sentenceIndex !== tokens[startIndex]?.sentenceIndex ||
        MENTION_END_WORDS.has(word) ||
        (word === "and" && SENTENCE_START_WORDS.has(tokens[endIndex + offset + 1]?.word ?? "")),
    );
    const length = endIndex - startIndex + (endOffset === -1 ? followingTokens.length : endOffset);
    return Array.from({ length }, (_, offset) => startIndex + offset);
  });
}

/** Returns the indexes of the tokens that follow an odd number of quotation marks. */
export function findQuotedTokens(text: string, tokens: Token[]): number[] {
  let markCount = 0;
  return tokens.flatMap(({ start }, index) => {
    markCount += text.slice(tokens[index - 1]?.end ?? 0, start).match(QUOTATION_MARK)?.length ?? 0;
    return markCount % 2 === 1 ? [index] : [];
  });
}

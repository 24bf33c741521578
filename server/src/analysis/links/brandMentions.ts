import type { TextRange } from "@scamlight/contract";

import { indexKeywords, MIN_KEYWORD_LENGTH, type BrandKeyword } from "./brandKeywords";
import { isDictionaryWord, splitIntoWords } from "./dictionary";
import type { Substitution } from "./linkSignal";
import { isGenericWord } from "./lureWords";
import { createSkeleton, getSourceRange, listSubstitutions } from "./skeleton";

/** A range of text that spells, disguises or misspells a brand's name. */
export type BrandMention = {
  keyword: BrandKeyword;
  range: TextRange;
  substitutions: Substitution[];
  /** The characters that differ from the keyword by an edit, or null if none do. */
  typoRange: TextRange | null;
};

/** A distinctive keyword of this length does not occur inside other text by chance. */
const MIN_UNBOUNDED_KEYWORD_LENGTH = 6;

const KEYWORDS_BY_PREFIX = indexKeywords(({ skeleton }) => [skeleton.slice(0, MIN_KEYWORD_LENGTH)]);

/** Returns the brand names in text, which is in lower case, including disguised ones. */
export function findBrandMentions(text: string): BrandMention[] {
  const skeleton = createSkeleton(text);
  const mentions: BrandMention[] = [];

  for (let index = 0; index < skeleton.text.length; index += 1) {
    const prefix = skeleton.text.slice(index, index + MIN_KEYWORD_LENGTH);
    for (const keyword of KEYWORDS_BY_PREFIX.get(prefix) ?? []) {
      if (skeleton.text.startsWith(keyword.skeleton, index)) {
        const range = getSourceRange(skeleton, index, index + keyword.skeleton.length);
        const substitutions = listSubstitutions(skeleton, index, keyword.text);
        mentions.push({ keyword, range, substitutions, typoRange: null });
      }
    }
  }
  return mentions
    .filter((mention) => !isCoincidence(mention, text))
    .filter(
      (mention, _index, realMentions) => !realMentions.some((other) => isPartOf(mention, other)),
    );
}

/** Returns whether mention lies within a longer name, as "citi" does in "citibank". */
function isPartOf(mention: BrandMention, other: BrandMention): boolean {
  return (
    other.keyword.text.length > mention.keyword.text.length &&
    other.range.start <= mention.range.start &&
    other.range.end >= mention.range.end
  );
}

/** Returns whether mention is part of other words, as "irs" is in "first". */
function isCoincidence({ keyword, range, substitutions }: BrandMention, text: string): boolean {
  const spelling = text.slice(range.start, range.end);
  const lettersBefore = text.slice(0, range.start).split(/\P{L}/u).at(-1) ?? "";
  const lettersAfter = text.slice(range.end).split(/\P{L}/u, 1)[0] ?? "";
  const words = splitIntoWords(lettersBefore + spelling + lettersAfter);

  const isOtherWord =
    substitutions.length > 0 ? isDictionaryWord(spelling) : keyword.kind === "generic";
  const isInsideWord = words.some((word) => word !== spelling && word.includes(spelling));
  if (isOtherWord || isInsideWord) {
    return true;
  }

  const adjacentWords = [splitIntoWords(lettersBefore).at(-1), splitIntoWords(lettersAfter)[0]];
  if (adjacentWords.every((word) => word === undefined || isGenericWord(word))) {
    return false;
  }

  // "columbusbank" contains "usbank", but reads better with its word breaks elsewhere.
  const wordsAroundMention = [lettersBefore, spelling, lettersAfter].flatMap(splitIntoWords);
  const hasBetterReading =
    words.every((word) => word.length >= 3) && words.join() !== wordsAroundMention.join();
  const isUnmistakable =
    keyword.kind === "distinctive" &&
    keyword.text.length >= MIN_UNBOUNDED_KEYWORD_LENGTH &&
    !/[-_.]/.test(spelling);
  return hasBetterReading || !isUnmistakable;
}
